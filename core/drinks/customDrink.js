import { AMOUNT_ML, DRINK_NAME_MAX } from "../limits.js";
import { changedFields, ingredientsOf } from "../log/entries.js";
import { readTypedName } from "../names.js";
import { readDecimal, readMillilitres } from "../numbers.js";
import { INGREDIENT_MAX } from "./quality.js";

export const CUSTOM_ID_PREFIX = "custom-";

/** The form's figures, each with its unit and upper limit. */
export const FIGURES = {
  sugarG100: { unit: "g", max: INGREDIENT_MAX.sugarG100 },
  milkSugarG100: { unit: "g", max: INGREDIENT_MAX.sugarG100 },
  caffeineMg100: { unit: "mg", max: INGREDIENT_MAX.caffeineMg100 },
  alcoholPct: { unit: "%", max: INGREDIENT_MAX.alcoholPct },
};

/** Reads a typed figure as readDecimal does, in the unit and the range of that ingredient. */
export const readIngredient = (text, ingredient, perMl) =>
  readDecimal(text, { ...FIGURES[ingredient], perMl });

export const shortName = (name, max = DRINK_NAME_MAX) => [...name].slice(0, max).join("").trim();

const isTaken = (name, drinks) => drinks.some((drink) => drink.name.toLowerCase() === name.toLowerCase());

/** The name, with a number after it if one of the drinks has it already. */
export const freeName = (name, drinks) => {
  let free = name;
  for (let number = 2; isTaken(free, drinks); number++) {
    const suffix = ` (${number})`;
    free = shortName(name, DRINK_NAME_MAX - suffix.length) + suffix;
  }
  return free;
};

const readName = (text, others) => {
  const name = readTypedName(text, DRINK_NAME_MAX);
  return name.value && isTaken(name.value, others) ? { error: "taken" } : name;
};

const readMilkSugar = (text, sugar) => {
  const milkSugar = readIngredient(text, "milkSugarG100");
  return milkSugar.value > sugar ? { error: "moreThanSugar" } : milkSugar;
};

const mapValues = (object, map) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(value)]));

/**
 * Reads the custom drink form; `others` are the user's other drinks. `errors` has a code for each faulty field.
 * `ingredients` is null until all figures are valid, and `drink` until everything is.
 */
export const readCustomDrink = (form, others) => {
  const sugar = readIngredient(form.sugarG100, "sugarG100");
  const fields = {
    name: readName(form.name, others),
    sugarG100: sugar,
    milkSugarG100: readMilkSugar(form.milkSugarG100, sugar.value),
    caffeineMg100: readIngredient(form.caffeineMg100, "caffeineMg100"),
    alcoholPct: readIngredient(form.alcoholPct, "alcoholPct"),
    servingMl: form.servingMl.trim() === "" ? { value: null } : readMillilitres(form.servingMl, AMOUNT_ML),
  };
  const faulty = Object.keys(fields).filter((field) => fields[field].error);
  const { sweetener, vessel, colour } = form;
  const drink = { ...mapValues(fields, ({ value }) => value), sweetener, vessel, colour };
  return {
    errors: Object.fromEntries(faulty.map((field) => [field, fields[field].error])),
    ingredients: faulty.some((field) => field in FIGURES) ? null : ingredientsOf(drink),
    drink: faulty.length > 0 ? null : drink,
  };
};

/** What an edit offers to correct in past entries: only what it changed, since they may hold an older recipe. */
export const pastChangesOf = (original, edited) => {
  const changes = changedFields(original, { name: edited.name, ...ingredientsOf(edited) });
  // The two sugars go together, so that the part never exceeds the whole.
  const { sugarG100, milkSugarG100 } = edited;
  return "sugarG100" in changes || "milkSugarG100" in changes
    ? { ...changes, sugarG100, milkSugarG100 }
    : changes;
};
