import { DRINK_NAME_MAX } from "../limits.js";
import { readDecimal } from "../numbers.js";
import { INGREDIENT_MAX } from "./quality.js";

export const CUSTOM_ID_PREFIX = "custom-";

const UNITS = { sugarG100: "g", caffeineMg100: "mg", alcoholPct: "%" };

/** Reads a typed figure as readDecimal does, in the unit and the range of that ingredient. */
export const readIngredient = (text, ingredient, perMl) =>
  readDecimal(text, { unit: UNITS[ingredient], max: INGREDIENT_MAX[ingredient], perMl });

const readName = (text) => {
  // eslint-disable-next-line no-control-regex -- pasted names can hold control characters
  const value = text.replace(/[\s\u0000-\u001f]+/g, " ").trim();
  if (value === "") return { error: "blank" };
  return [...value].length > DRINK_NAME_MAX ? { error: "tooLong" } : { value };
};

/**
 * Reads the custom drink form. `errors` has a code for each faulty field; `ingredients` is null until all
 * three figures are valid.
 */
export const readCustomDrink = (form) => {
  const name = readName(form.name);
  const errors = name.error ? { name: name.error } : {};
  const figures = {};
  for (const field of Object.keys(UNITS)) {
    const { value, error } = readIngredient(form[field], field);
    if (error) errors[field] = error;
    figures[field] = value;
  }
  const ingredients = Object.values(figures).includes(undefined)
    ? null
    : {
        ...figures,
        milkSugarG100: Math.min(form.milkSugarG100, figures.sugarG100),
        sweetener: form.sweetener,
      };
  return { name: name.value, ingredients, errors };
};
