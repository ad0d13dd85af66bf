import assert from "node:assert/strict";
import { test } from "node:test";
import { portionOf, topSources } from "../drinks/intake.js";
import {
  alcoholRisk,
  dailyAmounts,
  dailyMeans,
  lateCaffeine,
  periodEnding,
  volumesByDayPart,
  weeksToCompare,
} from "./statistics.js";
import { drinkWith, entryOf } from "../testing/drinks.js";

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

test("top sources add up each drink and leave out those without the substance", () => {
  const entries = [entryOf(cocoa, 200), entryOf(coffee, 100), entryOf(water, 500), entryOf(coffee, 100)];
  assert.deepEqual(
    topSources(entries, "caffeineMg", 3).map(({ name, amount }) => [name, amount]),
    [
      ["coffee", 90],
      ["cocoa", 4],
    ],
  );
});

test("each time falls into one part of the day, and late caffeine includes the night", () => {
  const entries = ["04:59", "05:00", "16:59", "17:00", "22:00"].map((time) =>
    entryOf(coffee, 100, `2027-01-06 ${time}`),
  );
  assert.deepEqual(
    volumesByDayPart(entries).map(({ total }) => total),
    [100, 0, 200, 0, 200],
  );
  assert.deepEqual(lateCaffeine(entries, 100), { totalMg: 135, disturbingDays: 1 });
});

test("week 1 is compared with later days only", () => {
  assert.equal(weeksToCompare("2027-01-01", "2027-01-07"), null);
  assert.deepEqual(weeksToCompare("2027-01-01", "2027-01-09").latest, {
    firstDay: "2027-01-08",
    lastDay: "2027-01-09",
  });
  assert.equal(weeksToCompare("2027-01-01", "2027-01-28").latest.firstDay, "2027-01-22");
});

test("27 to 81 g of alcohol a week is the moderate range", () => {
  const references = { alcoholLowRiskWeekG: { value: 27 }, alcoholRiskyWeekG: { value: 81 } };
  assert.deepEqual(
    [26.9, 27, 81, 81.1].map((grams) => alcoholRisk(grams, references)),
    ["low", "moderate", "moderate", "risky"],
  );
});
