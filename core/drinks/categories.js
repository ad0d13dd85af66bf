export const CATEGORIES = [
  "water",
  "tea",
  "coffee",
  "spritzer",
  "juice",
  "soft",
  "energy",
  "milk",
  "plant",
  "beer",
  "wine",
  "spirits",
];

/** Custom drinks have no category, so their ingredients tell what they stand in for. */
export const likelyCategory = ({ alcoholPct, caffeineMg100, sugarG100, milkSugarG100, sweetener }) => {
  if (alcoholPct > 15) return "spirits";
  if (alcoholPct > 8) return "wine";
  if (alcoholPct > 0) return "beer";
  if (caffeineMg100 > 32) return "coffee";
  if (milkSugarG100 > 0) return caffeineMg100 > 0 ? "coffee" : "milk";
  if (sugarG100 > 0 || sweetener) return "soft";
  return caffeineMg100 > 0 ? "tea" : "water";
};
