import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { SHIFTS } from "../coach/myDay.js";
import { intakeOf, portionOf, roundIntake, topSources } from "../drinks/intake.js";
import {
  adjacentLastDays,
  alcoholRisk,
  dailyAmounts,
  dailyMeans,
  lateNights,
  periodEnding,
  periodsCovered,
  weeksCovered,
  volumesByDayPart,
  weeksToCompare,
} from "./statistics.js";
import { drinkWith, entryOf, holds } from "../testing/drinks.js";

const water = drinkWith({ id: "water" });
const coffee = drinkWith({ id: "coffee", caffeineMg100: 45 });
const cocoa = drinkWith({ id: "cocoa", sugarG100: 9, milkSugarG100: 4, caffeineMg100: 2 });

test("a portion's sugar keeps milk's own apart, and its alcohol is in grams", () => {
  assert.deepEqual(portionOf(cocoa, 200), {
    sugarG: 18,
    milkSugarG: 8,
    freeSugarG: 10,
    caffeineMg: 4,
    alcoholG: 0,
  });
  assert.equal(portionOf(drinkWith({ alcoholPct: 5 }), 500).alcoholG.toFixed(1), "19.7");
});

test("the chart has every day across the spring clock change, each with its own target", () => {
  const targets = [
    { fromDay: "2027-03-27", targetMl: 1500 },
    { fromDay: "2027-03-29", targetMl: 2000 },
  ];
  const entries = [entryOf(water, 1500, "2027-03-27 09:00"), entryOf(water, 1500, "2027-03-29 00:30")];
  assert.deepEqual(
    dailyAmounts(entries, periodEnding("2027-03-29", 3), targets).map(({ day, total, met }) => [
      day,
      total,
      met,
    ]),
    [
      ["2027-03-27", 1500, true],
      ["2027-03-28", 0, false],
      ["2027-03-29", 1500, false],
    ],
  );
});

test("a period's score is by volume, not a mean of days, and means skip days without entries", () => {
  const means = dailyMeans([
    entryOf(water, 1800, "2027-01-01 09:00"),
    entryOf(coffee, 200, "2027-01-06 09:00"),
  ]);
  assert.deepEqual([means.score, means.amountMl, means.caffeineMg], [90, 1000, 45]);
  assert.equal(dailyMeans([]), null);
});

test("sources add up each drink and leave out those without the substance", () => {
  const entries = [entryOf(cocoa, 200), entryOf(coffee, 100), entryOf(water, 500), entryOf(coffee, 100)];
  assert.deepEqual(
    topSources(entries, "caffeineMg").map(({ name, totalMl, amount }) => [name, totalMl, amount]),
    [
      ["coffee", 200, 90],
      ["cocoa", 200, 4],
    ],
  );
});

test("each time falls into one part of the day", () => {
  const entries = ["04:59", "05:00", "16:59", "17:00", "22:00"].map((time) =>
    entryOf(coffee, 100, `2027-01-06 ${time}`),
  );
  assert.deepEqual(
    volumesByDayPart(entries).map(({ total }) => total),
    [100, 0, 200, 0, 200],
  );
});

test("late caffeine adds up across midnight, and both days show the whole night", () => {
  const entries = ["06 16:59", "06 23:30", "07 00:30", "07 05:00"].map((at) =>
    entryOf(coffee, 200, `2027-01-${at}`),
  );
  const nightsOn = (day, length = 1) => lateNights(entries, periodEnding(day, length), []);
  const night = [{ night: "2027-01-06", caffeineMg: 180 }];
  assert.deepEqual(
    [nightsOn("2027-01-06"), nightsOn("2027-01-07"), nightsOn("2027-01-07", 7)],
    [night, night, night],
  );
  assert.deepEqual(nightsOn("2027-01-08"), []);
});

test("a day's small hours and its evening are different nights", () => {
  const entries = ["22:00", "01:00"].map((time) => entryOf(coffee, 200, `2027-01-06 ${time}`));
  assert.deepEqual(lateNights(entries, periodEnding("2027-01-06", 1), []), [
    { night: "2027-01-05", caffeineMg: 90 },
    { night: "2027-01-06", caffeineMg: 90 },
  ]);
});

test("on a night shift coffee is late at 05:00 and not at 23:00, but earlier days keep their bedtime", () => {
  const entries = ["03 23:00", "06 23:00", "07 05:00"].map((at) => entryOf(coffee, 200, `2027-01-${at}`));
  assert.deepEqual(
    lateNights(entries, periodEnding("2027-01-07", 7), [{ fromDay: "2027-01-05", ...SHIFTS.night }]),
    [
      { night: "2027-01-03", caffeineMg: 90 },
      { night: "2027-01-07", caffeineMg: 90 },
    ],
  );
});

test("week 1 is compared with later days only, and the comparison knows how many they are", () => {
  assert.equal(weeksToCompare("2027-01-01", "2027-01-07"), null);
  assert.deepEqual(
    ["08", "13", "14", "28"]
      .map((day) => weeksToCompare("2027-01-01", `2027-01-${day}`).latest)
      .map(({ firstDay, length }) => [firstDay, length]),
    [
      ["2027-01-08", 1],
      ["2027-01-08", 6],
      ["2027-01-08", 7],
      ["2027-01-22", 7],
    ],
  );
});

test("weekly figures name the days they cover, and leave out a break wherever it lies", () => {
  const covered = (...days) => {
    const entries = days.map((day) => entryOf(water, 500, `2027-01-${day} 09:00`));
    const spans = periodsCovered(entries, "2027-01-28").map(
      ({ firstDay, lastDay }) => `${firstDay.slice(8)}-${lastDay.slice(8)}`,
    );
    return [weeksCovered(entries, "2027-01-28"), ...spans];
  };
  assert.deepEqual(covered("22", "27"), [1, "22-28"]);
  assert.deepEqual(covered("01", "05"), [1, "01-07"]);
  assert.deepEqual(covered("28", "24", "07"), [2, "01-07", "22-28"]);
  assert.deepEqual(covered("01", "09", "20", "23"), [4, "01-28"]);
  assert.deepEqual(covered("27"), [1, "27-28"]);
});

test("a shown amount lies on the same side of every reference value as the true one", () => {
  const references = { alcoholLowRiskWeekG: { value: 27 }, alcoholRiskyWeekG: { value: 81 } };
  const shown = (grams) => roundIntake("alcoholG", grams, references);
  assert.deepEqual(
    [0, 0.02, 3.14, 19.7, 26.8, 26.99, 27, 81.01].map(shown),
    [0, 0.1, 3.1, 20, 26.8, 26.9, 27, 81.1],
  );
  holds(fc.constantFrom(1, 27, 81), fc.integer({ min: -1000, max: 1000 }), (near, thousandths) => {
    const grams = near + thousandths / 1000;
    assert.equal(alcoholRisk(shown(grams), references), alcoholRisk(grams, references));
    assert.ok(Math.abs(shown(grams) - grams) <= 0.5);
  });
});

test("a sum that is exactly a reference value is not above it", () => {
  const tenSips = Array.from({ length: 10 }, () => entryOf(drinkWith({ sugarG100: 1.1 }), 100));
  assert.equal(intakeOf([...tenSips, entryOf(drinkWith({ sugarG100: 10 }), 390)]).freeSugarG, 50);
  assert.equal(intakeOf(tenSips).freeSugarG, 11);
});

test("paging stops at today and at the first entry, and jumps to entries that a wrong clock put into the future", () => {
  const from = (lastDay, earlierDay, laterDay) =>
    adjacentLastDays({ period: periodEnding(lastDay, 7), earlierDay, laterDay }, "2027-01-20");
  assert.deepEqual(from("2027-01-20", null, null), { earlier: null, later: null });
  assert.deepEqual(from("2027-01-18", "2026-05-01", null), { earlier: "2027-01-11", later: "2027-01-20" });
  assert.deepEqual(from("2027-01-20", null, "2028-01-20"), { earlier: null, later: "2028-01-20" });
  assert.deepEqual(from("2028-01-20", null, null), { earlier: "2027-01-20", later: null });
  assert.equal(from("2028-01-20", "2027-06-01", null).earlier, "2027-06-01");
});

test("27 to 81 g of alcohol a week is the moderate range", () => {
  const references = { alcoholLowRiskWeekG: { value: 27 }, alcoholRiskyWeekG: { value: 81 } };
  assert.deepEqual(
    [26.9, 27, 81, 81.1].map((grams) => alcoholRisk(grams, references)),
    ["low", "moderate", "moderate", "risky"],
  );
});
