import assert from "node:assert/strict";
import { test } from "node:test";
import { daysFrom } from "../days.js";
import { tipFor } from "./tips.js";

const TIPS = ["a", "b", "c", "d", "e"];

test("every tip comes once before any repeats, across clock changes and before the first day", () => {
  for (const first of ["2027-03-26", "2026-10-23", "2023-12-30", "2028-02-27"]) {
    const shown = daysFrom(first, TIPS.length).map((day) => tipFor(day, TIPS));
    assert.deepEqual(shown.sort(), TIPS);
  }
});

test("a date has the same tip in every time zone", (t) => {
  const { TZ } = process.env;
  t.after(() => (TZ === undefined ? delete process.env.TZ : (process.env.TZ = TZ)));
  for (const zone of ["Europe/Berlin", "Pacific/Kiritimati", "America/Los_Angeles"]) {
    process.env.TZ = zone;
    assert.equal(tipFor("2027-01-06", TIPS), "b");
  }
});

test("without tips there is none", () => assert.equal(tipFor("2027-01-06", []), null));
