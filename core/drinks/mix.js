import { AMOUNT_ML } from "../limits.js";
import { pictureOf } from "./pictures.js";
import { roundKeepingClass } from "./quality.js";

const MEASURED = ["sugarG100", "milkSugarG100", "caffeineMg100", "alcoholPct"];

const spoonful = (amountMl, sugarG, milkSugarG = 0) => ({
  amountMl,
  drink: {
    sugarG100: (sugarG * 100) / amountMl,
    milkSugarG100: (milkSugarG * 100) / amountMl,
    caffeineMg100: 0,
    alcoholPct: 0,
    sweetener: false,
    colour: "water",
  },
});

/** One kitchen measure of each extra: the volume it adds when dissolved, and its sugar. */
export const EXTRAS = {
  sugar: spoonful(2.5, 4),
  honey: spoonful(5, 5),
  syrup: spoonful(10, 8),
  milk: spoonful(20, 1, 1),
};

export const extraPart = (extra, count) => ({ ...EXTRAS[extra], amountMl: EXTRAS[extra].amountMl * count });

/**
 * The drink that parts [{ drink, amountMl }] make when poured together, or null for an empty glass.
 * It looks like its first coloured part, and its serving is the whole mix, if one entry can hold that.
 */
export const mixOf = (parts) => {
  const poured = parts.filter(({ amountMl }) => amountMl > 0);
  const totalMl = poured.reduce((sum, { amountMl }) => sum + amountMl, 0);
  if (totalMl === 0) return null;
  const mean = (field) =>
    poured.reduce((sum, { drink, amountMl }) => sum + drink[field] * amountMl, 0) / totalMl;
  const pictures = poured.map(({ drink }) => pictureOf(drink));
  const servingMl = Math.round(totalMl);
  return {
    ...(pictures.find(({ colour }) => colour !== "water") ?? pictures[0]),
    servingMl: servingMl >= AMOUNT_ML.min && servingMl <= AMOUNT_ML.max ? servingMl : null,
    ...Object.fromEntries(MEASURED.map((field) => [field, roundKeepingClass(mean(field))])),
    sweetener: poured.some(({ drink }) => drink.sweetener),
  };
};
