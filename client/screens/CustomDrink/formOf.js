/** The form's fields for these ingredients. A null figure becomes a blank field, which the user has to fill. */
export const formOf = (ingredients, format) => {
  const typed = (value) => (value === null ? "" : format.typed(value));
  return {
    sugarG100: typed(ingredients.sugarG100),
    caffeineMg100: typed(ingredients.caffeineMg100),
    alcoholPct: typed(ingredients.alcoholPct),
    milkSugarG100: ingredients.milkSugarG100 ?? 0,
    sweetener: ingredients.sweetener,
  };
};
