import assert from "node:assert/strict";
import { test } from "node:test";
import { weeksOver } from "../learning/programmeDay.js";
import { beer, coffee, cola, daily, logOf, water } from "../testing/coachLog.js";
import { finishOf, recapOf } from "./recap.js";

const [START, WEEK_2] = ["2027-01-04", "2027-01-11"];
const first = daily(START, 7, [water, 500], [cola, 500]);
const recap = (entries, changes) => recapOf(START, 2, logOf("2027-01-18", [first, ...entries], changes));
const rowsOf = ({ comparison }) => comparison.rows.map((row) => Object.values(row));

test("a week is over on the day after its seventh, also past the fourth and over a clock change", () => {
  const days = ["2026-12-01", "2027-01-10", "2027-01-11", "2027-02-01", "2027-03-28", "2027-03-29"];
  assert.deepEqual(
    days.map((day) => weeksOver(START, day)),
    [0, 0, 1, 4, 11, 12],
  );
});

test("a recap sets the means of logged days against the week before", () => {
  assert.deepEqual(rowsOf(recap(daily(WEEK_2, 4, [water, 1000], [cola, 250], [coffee, 200]))), [
    ["amountMl", 1000, 1450, 450, true],
    ["score", 50, 69, 19, true],
    ["freeSugarG", 50, 25, -25, true],
    ["caffeineMg", 50, 115, 65, false],
  ]);
});

test("it claims no change from three logged days, or from none", () => {
  const thin = recap(daily(WEEK_2, 3, [water, 1500]));
  assert.deepEqual(rowsOf(thin)[0], ["amountMl", 1000, 1500, null, false]);
  assert.equal(thin.nextStep.id, "log");
  assert.deepEqual([rowsOf(recap([]))[0], recap([]).bestDay], [["amountMl", 1000, null, null, false], null]);
});

test("more to drink is no progress if it is beer, or under a doctor's limit", () => {
  const isBetter = (...args) => recap(...args).comparison.rows[0].isBetter;
  assert.equal(isBetter(daily(WEEK_2, 4, [water, 1100], [beer, 330])), false);
  assert.equal(isBetter(daily(WEEK_2, 4, [water, 1500]), { conditions: { hasFluidLimit: true } }), false);
});

test("the best day is neither the one with most beer nor one glass of water", () => {
  const { bestDay } = recap([
    daily("2027-01-11", 1, [water, 250]),
    daily("2027-01-12", 1, [water, 1200], [cola, 300]),
    daily("2027-01-13", 1, [water, 1200], [beer, 1500]),
  ]);
  assert.deepEqual([bestDay.day, bestDay.amountMl, bestDay.score], ["2027-01-12", 1500, 80]);
  assert.equal(recap(daily(WEEK_2, 2, [beer, 500])).bestDay, null);
});

test("the next step is the largest shortfall, and never a sudden stop", () => {
  const step = (drinks, conditions) => recap(daily(WEEK_2, 5, ...drinks), { conditions }).nextStep;
  assert.equal(step([[water, 900]]).id, "amount");
  assert.equal(step([[water, 900]], { hasFluidLimit: true }).id, "keep");
  const { id, bound, value, source } = step([
    [water, 700],
    [cola, 700],
  ]);
  assert.deepEqual([id, bound, value, source.drinkId], ["sugar", 25, 70, "cola"]);
  assert.equal(
    step([
      [water, 1500],
      [coffee, 200, "18:00"],
    ]).id,
    "lateCaffeine",
  );
  assert.equal(
    step([
      [water, 1500],
      [beer, 330],
    ]).id,
    "alcohol",
  );
  assert.equal(
    step(
      [
        [water, 500],
        [beer, 100],
      ],
      { isPregnant: true },
    ).id,
    "noAlcohol",
  );
  assert.equal(
    step([
      [water, 1500],
      [beer, 500],
    ]).id,
    "advice",
  );
  assert.equal(step([[water, 1500]]).id, "keep");
});

test("the habits to keep are those gained, and three even without a log", () => {
  const habits = (entries) =>
    finishOf(START, [], logOf("2027-02-01", entries)).habits.map(({ id, daysKept }) => `${id} ${daysKept}`);
  assert.deepEqual(habits([first, daily("2027-01-25", 6, [water, 1500])]), [
    "amount 6",
    "sugar 6",
    "green 6",
  ]);
  const lateCoffee = daily(START, 7, [water, 1500], [coffee, 200, "20:00"]);
  assert.equal(habits([lateCoffee, daily("2027-01-25", 7, [water, 1500])])[0], "lateCaffeine 7");
  assert.deepEqual(habits([]), ["amount 0", "sugar 0", "green 0"]);
});
