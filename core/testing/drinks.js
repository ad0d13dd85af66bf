import fc from "fast-check";
import { CATEGORIES } from "../drinks/categories.js";
import { dateAt, stampOf } from "../days.js";
import { newEntry } from "../log/entries.js";

process.env.TZ = "Europe/Berlin";

export const drinkWith = (changes = {}) => ({
  id: "drink",
  name: changes.id ?? "Drink",
  sugarG100: 0,
  milkSugarG100: 0,
  caffeineMg100: 0,
  alcoholPct: 0,
  sweetener: false,
  ...changes,
});

/** An entry at a Berlin time such as "2027-01-06 08:00". */
export const entryOf = (drink, amountMl, moment = "2027-01-06 08:00") => {
  const now = dateAt(...moment.split(" "));
  return newEntry({ id: moment, drink, amountMl, stamp: stampOf(now), now });
};

// Mostly zero or near a threshold, where the classes change.
const figure = (threshold, max) =>
  fc.oneof(
    fc.constantFrom(0, 0, threshold),
    fc.integer({ min: 0, max: max * 100 }).map((hundredths) => hundredths / 100),
  );

export const anyDrink = fc
  .record({
    id: fc.uuid(),
    category: fc.constantFrom(...CATEGORIES),
    sugarG100: figure(5, 12),
    caffeineMg100: figure(32, 60),
    alcoholPct: figure(0, 40),
    sweetener: fc.boolean(),
  })
  .map(drinkWith);

export const anyAmount = fc.integer({ min: 10, max: 2000 });

export const holds = (...args) => fc.assert(fc.property(...args), { seed: 28, numRuns: 300 });
