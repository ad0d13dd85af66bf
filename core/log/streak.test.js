import assert from "node:assert/strict";
import { test } from "node:test";
import { streakOf, streakToYesterday } from "./streak.js";
import { targetOn, withTarget } from "./targets.js";

const TARGETS = [{ fromDay: "2027-01-03", targetMl: 1500 }];
const totals = (byDaysAgo) =>
  Object.entries(byDaysAgo).map(([daysAgo, totalMl]) => ({
    day: `2027-01-0${6 - daysAgo}`,
    daysAgo: Number(daysAgo),
    totalMl,
  }));

test("two met days are a streak of 2 before today's target, and 3 after it", () => {
  const toYesterday = streakToYesterday(totals({ 1: 1500, 2: 2000 }), TARGETS);
  assert.deepEqual([streakOf(toYesterday, false), streakOf(toYesterday, true)], [2, 3]);
});

test("a missed day or a day without entries ends the streak", () => {
  assert.equal(streakToYesterday(totals({ 1: 1500, 2: 1499, 3: 1500 }), TARGETS), 1);
  assert.equal(streakToYesterday(totals({ 2: 1500, 3: 1500 }), TARGETS), 0);
});

test("a new target counts from today, and yesterday stays met", () => {
  const targets = withTarget(withTarget(TARGETS, "2027-01-06", 3000), "2027-01-06", 2000);
  assert.deepEqual(
    ["2027-01-01", "2027-01-05", "2027-01-06"].map((day) => targetOn(targets, day)),
    [1500, 1500, 2000],
  );
  assert.equal(streakToYesterday(totals({ 1: 1500 }), targets), 1);
});

test("a target that is changed on the day of joining leaves backfilled days alone", () => {
  const targets = withTarget(withTarget([], "2027-01-06", 1500), "2027-01-06", 2000);
  assert.deepEqual(
    ["2027-01-01", "2027-01-05", "2027-01-06"].map((day) => targetOn(targets, day)),
    [1500, 1500, 2000],
  );
});
