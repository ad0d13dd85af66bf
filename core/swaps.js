import { portionOf, SUBSTANCES } from "./intake.js";
import { qualityOf, qualityRank } from "./quality.js";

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
const isImprovement = (drink, other) =>
  qualityRank(qualityOf(other)) < qualityRank(qualityOf(drink)) &&
  other.alcoholPct <= drink.alcoholPct &&
  other.caffeineMg100 <= drink.caffeineMg100 &&
  (other.sugarG100 <= drink.sugarG100 || drink.alcoholPct > 0);

/** The candidate whose id shares most words with the wanted ones; the catalogue's order breaks ties. */
const closest = (candidates, wanted) => {
  const likeness = (candidate) => candidate.id.split("-").filter((word) => wanted.includes(word)).length;
  return candidates.reduce((best, next) => (likeness(next) > likeness(best) ? next : best), candidates[0]);
};

/** Up to three catalogue drinks that fill the same need and rate better, a green one among them if any fits. */
export const swapsFor = (drink, catalogue) => {
  const category = categoryOf(drink);
  const wanted = [...drink.id.split("-"), ...(FIZZY.includes(category) ? ["sparkling"] : [])];
  const picks = SAME_NEED[category].flatMap((need) => {
    const better = catalogue.filter((other) => other.category === need && isImprovement(drink, other));
    const ofQuality = (quality) => better.filter((other) => qualityOf(other) === quality);
    return [closest(ofQuality("yellow"), wanted), closest(ofQuality("green"), wanted)].filter(Boolean);
  });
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
