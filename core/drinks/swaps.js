import { groupBy, portionOf, SUBSTANCES } from "./intake.js";
import { qualityOf } from "./quality.js";

const MAX_SWAPS = 3;

// Where to look for a drink that fills the same need, nearest first. Energy drinks are in no list.
const SAME_NEED = {
  water: ["water", "tea"],
  tea: ["tea", "water"],
  coffee: ["coffee", "tea"],
  spritzer: ["spritzer", "water", "tea"],
  juice: ["spritzer", "water", "tea"],
  soft: ["spritzer", "soft", "water"],
  energy: ["tea", "spritzer", "water"],
  milk: ["milk", "plant", "tea"],
  plant: ["plant", "tea"],
  beer: ["beer", "spritzer", "water"],
  wine: ["wine", "spritzer", "water"],
  spirits: ["spirits", "spritzer", "water"],
};
const FIZZY = ["spritzer", "soft", "energy", "beer", "wine", "spirits"];

/** Custom drinks have no category, so their ingredients tell what they stand in for. */
const categoryOf = (drink) => {
  if (drink.category) return drink.category;
  if (drink.alcoholPct > 0) return drink.alcoholPct < 9 ? "beer" : drink.alcoholPct < 20 ? "wine" : "spirits";
  if (drink.caffeineMg100 > 32) return "coffee";
  if (drink.milkSugarG100 > 0) return "milk";
  return drink.caffeineMg100 > 0 && drink.sugarG100 <= 5 && !drink.sweetener ? "tea" : "soft";
};

// A little sugar is a fair price only for getting rid of alcohol.
const addsNothing = (drink, other) =>
  other.caffeineMg100 <= drink.caffeineMg100 && (other.sugarG100 <= drink.sugarG100 || drink.alcoholPct > 0);

// No yellow or green drink has alcohol.
const BETTER_THAN = { green: [], yellow: ["green"], red: ["yellow", "green"] };

const shelves = new WeakMap();

/** The catalogue's drinks of one category and class, sorted out once for each catalogue. */
const shelfOf = (catalogue, category, quality) => {
  if (!shelves.has(catalogue)) {
    shelves.set(
      catalogue,
      groupBy(catalogue, (drink) => `${drink.category} ${qualityOf(drink)}`),
    );
  }
  return shelves.get(catalogue).get(`${category} ${quality}`) ?? [];
};

/** The candidate whose id shares most words with the wanted ones; the catalogue's order breaks ties. */
const closest = (candidates, wanted) => {
  const likeness = candidates.map(({ id }) => id.split("-").filter((word) => wanted.includes(word)).length);
  return candidates[likeness.indexOf(Math.max(...likeness))];
};

/** Up to three catalogue drinks that fill the same need and rate better, a green one among them if any fits. */
export const swapsFor = (drink, catalogue) => {
  const category = categoryOf(drink);
  const wanted = [...drink.id.split("-"), ...(FIZZY.includes(category) ? ["sparkling"] : [])];
  const picks = SAME_NEED[category]
    .flatMap((need) => BETTER_THAN[qualityOf(drink)].map((quality) => shelfOf(catalogue, need, quality)))
    .map((shelf) =>
      closest(
        shelf.filter((other) => addsNothing(drink, other)),
        wanted,
      ),
    )
    .filter(Boolean);
  const green = picks.find((pick) => qualityOf(pick) === "green");
  const leadsWithGreen = !green || picks.indexOf(green) < MAX_SWAPS;
  return leadsWithGreen ? picks.slice(0, MAX_SWAPS) : [...picks.slice(0, MAX_SWAPS - 1), green];
};

/** What the same amount of `swap` holds less than `drink`; negative where it holds more. */
export const savingOf = (drink, swap, amountMl) => {
  const before = portionOf(drink, amountMl);
  const after = portionOf(swap, amountMl);
  return Object.fromEntries(SUBSTANCES.map((substance) => [substance, before[substance] - after[substance]]));
};
