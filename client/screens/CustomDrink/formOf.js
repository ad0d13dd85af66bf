import { FIGURES } from "@drinking-habit/core/drinks/customDrink";
import { pictureOf } from "@drinking-habit/core/drinks/pictures";

/** The form's fields for these ingredients. A null figure becomes a blank field, which the user has to fill. */
export const figuresOf = (ingredients, format) => ({
  ...Object.fromEntries(
    Object.keys(FIGURES).map((field) => [
      field,
      ingredients[field] === null ? "" : format.typed(ingredients[field] ?? 0),
    ]),
  ),
  sweetener: ingredients.sweetener,
});

/** The whole form for a drink. An own drink that has chosen no picture keeps following its ingredients. */
export const formOf = (drink, format) => ({
  name: drink.name,
  ...figuresOf(drink, format),
  servingMl: String(drink.servingMl ?? ""),
  ...(drink.category ? pictureOf(drink) : { vessel: drink.vessel ?? null, colour: drink.colour ?? null }),
});
