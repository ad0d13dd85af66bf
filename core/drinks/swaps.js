import { AMOUNT_ML } from "../limits.js";
import { likelyCategory } from "./categories.js";
import { portionOf, SUBSTANCES } from "./intake.js";
import { INGREDIENTS, qualityOf } from "./quality.js";

export const MAX_SWAPS = 3;

// Where to look when the editor names no swap, nearest first. Energy drinks are in no list.
const SAME_NEED = {
  water: ["water", "tea"],
  tea: ["tea", "water"],
  coffee: ["coffee", "tea"],
  spritzer: ["spritzer", "water"],
  juice: ["spritzer", "water"],
  soft: ["spritzer", "water"],
  energy: ["water", "tea"],
  milk: ["milk", "water"],
  plant: ["plant", "water"],
  beer: ["beer", "spritzer", "water"],
  wine: ["wine", "spritzer", "water"],
  spirits: ["spritzer", "water"],
};

// Nobody replaces an espresso or a schnaps with the same few millilitres of tea.
const SMALL_SERVING_ML = 100;

/** What `swapMl` of `swap` holds less than `amountMl` of `drink`; negative where it holds more. */
export const savingOf = (drink, swap, amountMl, swapMl = amountMl) => {
  const before = portionOf(drink, amountMl);
  const after = portionOf(swap, swapMl);
  return Object.fromEntries(SUBSTANCES.map((substance) => [substance, before[substance] - after[substance]]));
};

// A little sugar is a fair price only for getting rid of alcohol.
const addsNothing = ({ freeSugarG, caffeineMg, alcoholG }) =>
  caffeineMg >= 0 && (freeSugarG >= 0 || alcoholG > 0);

/** A swap is never red, has less of some ingredient, and has no more caffeine or free sugar. */
export const isLighter = (swap, drink) =>
  qualityOf(swap) !== "red" &&
  INGREDIENTS.some((ingredient) => swap[ingredient] < drink[ingredient]) &&
  addsNothing(savingOf(drink, swap, 100));

/** From each category that fills the same need, its first green drink, or else its first lighter one. */
const plainSwaps = (drink, category, catalogue) =>
  SAME_NEED[category].flatMap(
    (need) =>
      catalogue.find((other) => other.category === need && qualityOf(other) === "green") ??
      catalogue.find((other) => other.category === need && isLighter(other, drink)) ??
      [],
  );

const listingOf = (drink, catalogue) => catalogue.find(({ id }) => id === drink.id) ?? drink;

/**
 * The lighter drinks that the editor names for this one, or else plain ones by category. `drink` may be an
 * entry's copy: its own figures count, and the rest is looked up by its id.
 */
export const swapsFor = (drink, catalogue) => {
  if (qualityOf(drink) === "green") return [];
  const { swapIds = [], category } = listingOf(drink, catalogue);
  const named = swapIds
    .flatMap((swapId) => catalogue.find(({ id }) => id === swapId) ?? [])
    .filter((swap) => isLighter(swap, drink));
  const swaps = named.length > 0 ? named : plainSwaps(drink, category ?? likelyCategory(drink), catalogue);
  return swaps.slice(0, MAX_SWAPS);
};

/**
 * The swaps for an amount of a drink: [{ swap, amountMl, saving }]. `amountMl` is what to log of the swap, and
 * `saving` holds for exactly that. It is the same amount, or for a small drink as many of the swap's servings.
 */
export const swapOffers = (drink, amountMl, catalogue) => {
  const servingMl = listingOf(drink, catalogue).servingMl ?? amountMl;
  const servings = Math.max(1, Math.round(amountMl / servingMl));
  return swapsFor(drink, catalogue)
    .map((swap) => {
      const isByServing = servingMl <= SMALL_SERVING_ML && swap.servingMl > SMALL_SERVING_ML;
      const swapMl = isByServing ? Math.min(servings * swap.servingMl, AMOUNT_ML.max) : amountMl;
      return { swap, amountMl: swapMl, saving: savingOf(drink, swap, amountMl, swapMl) };
    })
    .filter(({ saving }) => addsNothing(saving));
};
