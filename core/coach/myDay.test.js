import assert from "node:assert/strict";
import { test } from "node:test";
import { drinkWith, entryOf } from "../testing/drinks.js";
import {
  betterTipTime,
  checkMyDay,
  isAsleep,
  isLateCaffeine,
  myDayOn,
  nightOf,
  paceAt,
  referencesFor,
  SHIFTS,
} from "./myDay.js";

const coffeeAt = (moment) => entryOf(drinkWith({ caffeineMg100: 45 }), 150, moment);
const NIGHTS = [{ fromDay: "2027-01-06", ...SHIFTS.night }];

test("the pace runs evenly from waking to an hour before bed", () => {
  const at = (time) => paceAt(SHIFTS.day, 1500, time);
  assert.deepEqual(["03:00", "07:00", "10:30", "22:00", "23:59"].map(at), [0, 0, 350, 1500, 1500]);
});

test("across midnight the pace follows the calendar day, and rests during sleep", () => {
  const at = (time) => paceAt(SHIFTS.night, 1600, time);
  assert.deepEqual(["00:00", "03:00", "06:30", "14:00", "23:00"].map(at), [0, 300, 600, 600, 1500]);
  assert.equal(paceAt({ wakeTime: "08:30", bedTime: "00:30" }, 1500, "00:15"), 0);
});

test("sleep starts at bedtime and ends on waking", () => {
  const at = (time) => isAsleep(SHIFTS.night, time);
  assert.deepEqual(["06:59", "07:00", "13:59", "14:00"].map(at), [false, true, true, false]);
});

test("on a night shift coffee at 05:00 is late and at 23:00 is not; earlier days keep their hours", () => {
  const isLate = (moment) => isLateCaffeine(coffeeAt(moment), NIGHTS);
  assert.deepEqual(["2027-01-05 23:00", "2027-01-06 23:00", "2027-01-07 05:00"].map(isLate), [
    true,
    false,
    true,
  ]);
  assert.equal(myDayOn(NIGHTS, "2027-01-05"), SHIFTS.day);
  assert.equal(isLateCaffeine(entryOf(drinkWith(), 250, "2027-01-07 05:00"), NIGHTS), false);
});

test("the hours on both sides of midnight are one night", () => {
  const moments = ["2027-01-06 16:59", "2027-01-06 17:00", "2027-01-07 04:59", "2027-01-07 05:00"];
  assert.deepEqual(
    moments.map((moment) => nightOf(coffeeAt(moment), [])),
    [null, "2027-01-06", "2027-01-06", null],
  );
});

test("a day needs both times and four waking hours", () => {
  assert.equal(checkMyDay({ wakeTime: "", bedTime: "23:00" }).error, "incomplete");
  assert.equal(checkMyDay({ wakeTime: "07:00", bedTime: "07:00" }).error, "tooShort");
  assert.deepEqual(checkMyDay(SHIFTS.night), { value: SHIFTS.night });
});

test("a daily tip in the sleeping hours is offered a waking time", () => {
  assert.equal(betterTipTime(SHIFTS.night, "10:00"), "17:00");
  assert.equal(betterTipTime(SHIFTS.late, "10:00"), null);
});

test("pregnancy lowers the caffeine reference and allows no alcohol", () => {
  const references = { caffeineDayMg: { value: 400 } };
  assert.equal(referencesFor(references, { isPregnant: false }), references);
  const { caffeineDayMg, noAlcohol } = referencesFor(references, { isPregnant: true });
  assert.deepEqual([caffeineDayMg.value, noAlcohol], [200, true]);
});
