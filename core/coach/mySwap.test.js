import assert from "node:assert/strict";
import { test } from "node:test";
import { entryOf } from "../testing/drinks.js";
import { COLA, WATER } from "../testing/plans.js";
import { dailyAmountOf, newSwap } from "./mySwap.js";

const ENTRIES = [
  entryOf(COLA, 330, "2027-01-03 12:00"),
  entryOf(WATER, 500, "2027-01-05 12:00"),
  entryOf(COLA, 330, "2027-01-06 09:00"),
  entryOf(COLA, 540, "2027-01-06 12:00"),
];

test("a swap takes the old drink's usual amount, and counts from the first day without it", () => {
  const swapOn = (today) => newSwap({ drink: COLA, swap: WATER, entries: ENTRIES, today, catalogue: [] });
  const { oldDrinkId, drinkId, amountMl, fromDay } = swapOn("2027-01-06");
  assert.deepEqual([oldDrinkId, drinkId, amountMl, fromDay], ["cola", "water", 330, "2027-01-07"]);
  assert.equal(swapOn("2027-01-08").fromDay, "2027-01-08");
});

test("the mean counts logged days only", () => {
  assert.deepEqual(dailyAmountOf("cola", ENTRIES), { dailyMl: 400, loggedDays: 3 });
  assert.equal(dailyAmountOf("cola", []), null);
});
