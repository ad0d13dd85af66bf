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
