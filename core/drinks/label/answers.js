import { readDecimal, readMillilitres } from "../../numbers.js";
import { readIngredient } from "../customDrink.js";
import { roundKeepingClass } from "../quality.js";

export const LABEL_ML = { min: 1, max: 5000 };
export const WATER_PARTS_MAX = 100;

/**
 * Reads the user's answer about a figure that readLabel left open: the volume that its amount is for, the parts
 * of water that are added to one part, or else the figure itself. Returns { value } per 100 ml, or { error }.
 */
export const readAnswer = (text, ingredient, { reason, amount }) => {
  const share = ({ value, error }, of) =>
    error ? { error } : { value: roundKeepingClass(amount * of(value)) };
  if (reason === "volumeMissing") return share(readMillilitres(text, LABEL_ML), (ml) => 100 / ml);
  if (reason === "toBeMixed")
    return share(readDecimal(text, { max: WATER_PARTS_MAX }), (parts) => 1 / (1 + parts));
  return readIngredient(text, ingredient);
};
