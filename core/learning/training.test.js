import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays, dayOf } from "../days.js";
import { checkNote, countDone, trainingOf } from "./training.js";

process.env.TZ = "Europe/Berlin";

const UNITS = [1, 2, 3, 4].flatMap((week) => [1, 2, 3, 4, 5, 6, 7].map((day) => ({ week, day })));

const on = (today, { startDate = "2027-01-06", doneKeys = [], units = UNITS } = {}) =>
  trainingOf(units, { startDate, today, doneKeys });

const openDays = ({ units }) => units.filter(({ isLocked }) => !isLocked).map(({ dayNumber }) => dayNumber);

test("on the start date only day 1 is open, and each locked day knows its date", () => {
  const training = on("2027-01-06");
  assert.deepEqual(openDays(training), [1]);
  assert.equal(training.units[1].date, "2027-01-07");
  assert.equal(training.units[27].date, "2027-02-02");
});

test("day 3 opens at midnight after the spring clock change, though only 47 hours have passed", () => {
  const at = (instant) => openDays(on(dayOf(new Date(instant)), { startDate: "2027-03-27" }));
  assert.deepEqual(at("2027-03-28T23:59:00+02:00"), [1, 2]);
  assert.deepEqual(at("2027-03-29T00:30:00+02:00"), [1, 2, 3]);
});

test("the programme runs through day 28 and is completed from day 29, with every unit open", () => {
  assert.equal(on("2027-02-02").position.phase, "running");
  const completed = on("2027-02-03");
  assert.equal(completed.position.phase, "completed");
  assert.equal(completed.currentWeek, 4);
  assert.equal(openDays(completed).length, 28);
});

test("a missing or misplaced unit moves no other unit's day or progress", () => {
  const units = UNITS.slice(1).reverse();
  const training = on("2027-01-13", { units, doneKeys: ["1-1", "2-1"] });
  assert.deepEqual(openDays(training), [2, 3, 4, 5, 6, 7, 8]);
  assert.deepEqual(
    training.weeks.map((week) => [week.week, week.units.length, countDone(week.units)]),
    [
      [1, 6, 0],
      [2, 7, 1],
      [3, 7, 0],
      [4, 7, 0],
    ],
  );
});

test("whatever the start date, a unit is open exactly from its date", () => {
  const property = fc.property(fc.nat(1500), fc.integer({ min: -60, max: 60 }), (offset, elapsed) => {
    const startDate = addDays("2026-01-01", offset);
    const today = addDays(startDate, elapsed);
    const { units, currentWeek } = on(today, { startDate });
    for (const { date, isLocked, isToday } of units) {
      assert.equal(isLocked, date > today);
      assert.equal(isToday, date === today);
    }
    assert.equal(currentWeek, units.findLast(({ isLocked }) => !isLocked)?.week ?? 1);
  });
  fc.assert(property, { seed: 28 });
});

test("a note keeps its lines and signs, and holds 1,000 characters", () => {
  assert.deepEqual(checkNote(' <b>"Tee"\r\nund\0Wasser \n'), { value: '<b>"Tee"\nund Wasser' });
  assert.equal(checkNote("💧".repeat(1000)).value.length, 2000);
  assert.deepEqual(checkNote("x".repeat(1001)), { error: "tooLong" });
});
