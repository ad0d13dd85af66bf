import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays, daysBetween, isDay, stampOf, wallTimeOf } from "./days.js";
import { readTakenAt } from "./log/entries.js";
import { isAllowedStartDate, programmeDayOf } from "./learning/programmeDay.js";
import { holds } from "./testing/drinks.js";

test("a drink at 00:30 counts for the new day, and keeps its day and time after travel", (t) => {
  const stamp = stampOf(new Date("2027-01-05T23:30:00Z"));
  t.after(() => (process.env.TZ = "Europe/Berlin"));
  process.env.TZ = "America/New_York";
  assert.deepEqual([stamp.day, stamp.utcOffsetMin, wallTimeOf(stamp)], ["2027-01-06", 60, "00:30"]);
});

test("adding days and counting them agree across clock changes", () =>
  holds(fc.integer({ min: -4000, max: 4000 }), (count) => {
    const day = addDays("2027-03-27", count);
    assert.ok(isDay(day));
    assert.equal(daysBetween("2027-03-27", day), count);
  }));

test("the programme counts down, runs for 28 days and is then completed", () => {
  assert.equal(programmeDayOf("2027-03-27", "2027-03-25").daysToGo, 2);
  assert.deepEqual(programmeDayOf("2027-03-27", "2027-03-29"), { phase: "running", dayNumber: 3, week: 1 });
  assert.deepEqual(programmeDayOf("2027-03-27", "2027-04-23"), { phase: "running", dayNumber: 28, week: 4 });
  assert.equal(programmeDayOf("2027-03-27", "2027-04-24").phase, "completed");
});

test("the start may lie 27 days back to 60 ahead", () => {
  const allowed = [-28, -27, 60, 61].map((days) =>
    isAllowedStartDate(addDays("2027-01-06", days), "2027-01-06"),
  );
  assert.deepEqual(allowed, [false, true, true, false]);
});

test("an entry's time lies between the same clock time seven days ago and now", () => {
  const now = new Date("2027-03-30T10:30:20+02:00");
  const errorAt = (day, time) => readTakenAt({ day, time }, now).error;
  assert.equal(errorAt("2027-03-30", "10:30"), undefined);
  assert.equal(errorAt("2027-03-30", "10:31"), "future");
  assert.equal(errorAt("2027-03-23", "10:30"), undefined);
  assert.equal(errorAt("2027-03-23", "10:29"), "tooOld");
  assert.equal(errorAt("2027-03-28", "02:30"), "skippedByClockChange");
  assert.equal(errorAt("2027-02-30", "10:00"), "incomplete");
  assert.equal(errorAt("2027-03-29", ""), "incomplete");
});
