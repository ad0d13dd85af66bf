import assert from "node:assert/strict";
import { test } from "node:test";
import { SHIFTS } from "../coach/myDay.js";
import { beer, coffee, cola, daily, logOf, water } from "../testing/coachLog.js";
import { figureOf } from "./unitFigures.js";
import { FIGURES } from "./unitTools.js";

const entries = [
  daily("2027-01-04", 12, [coffee, 200, "08:30"], [cola, 330, "12:00"], [cola, 330, "19:00"]),
  daily("2027-01-09", 2, [water, 700, "11:00"]),
];
const figure = (name, logged = entries, changes = {}) =>
  figureOf(
    name,
    logOf("2027-01-16", logged, { startDate: "2027-01-04", firstWeek: [], catalogue: [], ...changes }),
  );

test("every figure that an editor can name is null without a log, and there with one", () => {
  for (const name of FIGURES) {
    assert.equal(figure(name, []), null, name);
    assert.ok(figure(name, [...entries, daily("2027-01-16", 1, [water, 250])]), name);
  }
});

test("figures equal a calculation by hand", () => {
  assert.deepEqual(figure("amountYesterday"), {
    amountMl: 860,
    targetMl: 1500,
    missingGlasses: 3,
    isMet: false,
  });
  assert.equal(figure("amountToday"), null);
  assert.equal(figure("sugarYesterday").freeSugarG, 66);
  assert.deepEqual(figure("usualAmount"), { amountMl: 330 });
  assert.deepEqual(figure("weekend"), { weekdayMl: 860, weekendMl: 1560 });
  assert.deepEqual(figure("sweetDrinks"), { sweetMl: 3960, totalMl: 5860 });
  assert.deepEqual(figure("lateCaffeine"), { caffeineMg: 198, fromTime: "17:00" });
  assert.equal(figure("daysMet").daysWon, 1);
});

test("the first drink is the first after waking, not after midnight", () => {
  const night = daily("2027-01-12", 3, [water, 250, "00:30"], [coffee, 200, "13:45"], [water, 250, "20:00"]);
  const myDays = [{ fromDay: "2027-01-04", ...SHIFTS.night }];
  assert.deepEqual(figure("firstDrink", night, { myDays }), { time: "13:45" });
});

test("the amount neither praises beer nor urges against a doctor's limit", () => {
  assert.equal(figure("amountYesterday", daily("2027-01-15", 1, [beer, 1500])).isMet, false);
  assert.equal(figure("amountYesterday", entries, { conditions: { hasFluidLimit: true } }).missingGlasses, 0);
});

test("the change is against the whole first week, however long ago that was", () => {
  const firstWeek = daily("2026-10-05", 7, [water, 500]);
  const { comparison } = figure("change", entries, { startDate: "2026-10-05", firstWeek });
  assert.deepEqual([comparison.daysBefore, comparison.rows[0].change], [7, 860 + 1400 / 7 - 500]);
});
