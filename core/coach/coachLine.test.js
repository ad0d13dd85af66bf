import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { dateAt, dayOf, timeOf } from "../days.js";
import { qualityOf, volumesOf } from "../drinks/quality.js";
import { entryOf } from "../testing/drinks.js";
import {
  anyLog,
  anyMoments,
  anyMyDay,
  anyTarget,
  BEER,
  COFFEE,
  COLA,
  momentAt,
  TEA,
  WATER,
} from "../testing/plans.js";
import { coachLine, firstMissedDay, usualGreenDrink } from "./coachLine.js";
import { isAsleep, NO_CONDITIONS, paceAt, referencesFor, SHIFTS } from "./myDay.js";

const USUAL = {
  targetMl: 1500,
  myDay: SHIFTS.day,
  conditions: NO_CONDITIONS,
  moments: [],
  references: { caffeineDayMg: { value: 400 }, freeSugarDayG: { value: 50 } },
  usual: { drink: WATER, amountMl: 250 },
};

const drank = (time, amountMl, drink = WATER) => entryOf(drink, amountMl, `2027-01-06 ${time}`);

/** The line's kind and figures, and after a plus the millilitres that it offers. */
const lineAt = (time, entries, changes) => {
  const { offer, ...line } = coachLine({ ...USUAL, now: dateAt("2027-01-06", time), entries, ...changes });
  return Object.values(line).join(" ") + (offer ? ` +${offer.amountMl}` : "");
};

test("an office day", () => {
  assert.equal(lineAt("06:30", []), "asleep 07:00");
  assert.equal(lineAt("07:10", []), "firstGlass +250");
  assert.equal(lineAt("10:00", [drank("07:10", 250)]), "onPace");
  assert.equal(lineAt("13:00", [drank("07:10", 250)]), "behind 350 +250");
  assert.equal(lineAt("16:00", [drank("15:30", 330)]), "behind 550 +170");
  assert.equal(lineAt("16:00", [drank("15:30", 500)]), "noHurry 400");
  assert.equal(lineAt("20:00", [drank("12:00", 1500)]), "targetMet");
  assert.equal(lineAt("22:00", [drank("12:00", 500)]), "bedtime");
});

test("a planned glass is announced, then offered, until it is kept or its hour has passed", () => {
  const plan = { moments: [momentAt("10:00", { amountMl: 320 })] };
  const morning = [drank("07:10", 400)];
  assert.equal(lineAt("09:00", morning, plan), "next Cue 10:00 10:00");
  assert.equal(lineAt("09:30", morning, plan), "moment Cue 10:00 +320");
  assert.equal(lineAt("10:05", [...morning, drank("10:01", 320)], plan), "onPace");
  assert.equal(lineAt("11:01", morning, plan), "onPace");
  assert.equal(lineAt("10:00", morning, { moments: [momentAt("10:00", { drink: TEA })] }), "onPace");
});

test("caffeine comes first while it is fresh, and then gives way to the pace", () => {
  const coffees = [drank("08:00", 400, COFFEE), drank("11:00", 300, COFFEE)];
  assert.equal(lineAt("11:05", coffees), "caffeine 315 400");
  assert.equal(lineAt("16:00", coffees), "behind 200 +250");
  const references = referencesFor(USUAL.references, { isPregnant: true });
  assert.equal(lineAt("08:05", coffees.slice(0, 1), { references }), "caffeine 180 200");
});

test("on a night shift, coffee at 05:00 is close to bedtime and at 23:00 is not", () => {
  const night = { myDay: SHIFTS.night };
  assert.equal(lineAt("05:00", [drank("05:00", 150, COFFEE)], night), "lateCaffeine 07:00");
  assert.equal(lineAt("23:00", [drank("15:00", 1200), drank("23:00", 150, COFFEE)], night), "onPace");
  assert.equal(lineAt("10:00", [], night), "asleep 14:00");
});

test("the last hour reaches back across midnight", () => {
  const entries = [entryOf(WATER, 400, "2027-01-05 23:40")];
  assert.equal(lineAt("00:10", entries, { myDay: SHIFTS.night }), "freshDay +100");
});

test("neither beer nor a day's worth of sugar is told that all is well", () => {
  assert.equal(lineAt("21:00", [drank("12:00", 1000), drank("19:00", 500, BEER)]), "alcohol 1000");
  assert.equal(lineAt("19:05", [drank("12:00", 1000), drank("19:00", 330, BEER)]), "waterBetween 1000 +170");
  assert.equal(lineAt("12:00", [drank("10:00", 500, COLA)]), "sugar 53");
  assert.equal(lineAt("12:00", [drank("10:00", 500, COLA), drank("11:00", 250)]), "onPace");
});

test("whatever the day, the line keeps its limits, also when the clocks change", () => {
  const kinds = new Set();
  const situation = fc.record({
    targetMl: anyTarget,
    myDay: anyMyDay,
    conditions: fc.record({
      isPregnant: fc.boolean(),
      hasFluidLimit: fc.constantFrom(true, false, false, false),
    }),
    moments: anyMoments,
    usual: fc.record({
      drink: fc.constantFrom(WATER, WATER, WATER, COLA),
      amountMl: fc.constantFrom(250, 1000),
    }),
  });
  const property = fc.property(anyLog, situation, ({ now, entries }, given) => {
    const { kind, offer } = coachLine({ ...USUAL, now, entries, ...given });
    kinds.add(kind);
    const ml = (isWanted) => volumesOf(entries.filter(isWanted)).total;
    const soberMl = ml(({ day, alcoholPct }) => day === dayOf(now) && alcoholPct === 0);

    if (isAsleep(given.myDay, timeOf(now))) assert.deepEqual([kind, offer], ["asleep", undefined]);
    if (given.conditions.hasFluidLimit) {
      assert.ok(!offer && ["asleep", "caffeine", "lateCaffeine", "fluidLimit"].includes(kind));
    }
    if (kind === "targetMet") assert.ok(soberMl >= given.targetMl);
    if (kind === "onPace") assert.ok(soberMl > paceAt(given.myDay, given.targetMl, timeOf(now)) - 200);
    if (!offer) return;
    assert.equal(qualityOf(offer.drink), "green");
    assert.ok(offer.amountMl >= 10);
    assert.ok(offer.amountMl + ml(({ takenAt }) => now - takenAt <= 3_600_000) <= 500);
    assert.ok(offer.amountMl + ml(({ day }) => day === dayOf(now)) <= given.targetMl);
  });
  fc.assert(property, { seed: 28, numRuns: 3000 });
  assert.equal(kinds.size, 16, `The runs reach every line, not only ${[...kinds]}`);
});

test("the drink on offer is the user's commonest green glass, or else water", () => {
  const findDrink = (id) => ({ "still-water": { ...WATER, id }, water: WATER, cola: COLA })[id];
  const use = (drinkId, amountMl, count) => ({ drinkId, amountMl, count, hour: 9, lastAt: 0 });
  const unfit = [use("cola", 330, 9), use("gone", 250, 8), use("water", 20, 7)];
  assert.equal(usualGreenDrink(unfit, findDrink, 15).drink.id, "still-water");
  assert.deepEqual(usualGreenDrink([...unfit, use("water", 320, 1)], findDrink, 15), {
    drink: WATER,
    amountMl: 320,
  });
});

test("three days away earn a welcome back, with the first day that can be filled in", () => {
  const missed = ["2027-01-18", "2027-01-17", "2026-11-01"].map((day) => firstMissedDay(day, "2027-01-20"));
  assert.deepEqual(missed, [null, "2027-01-18", "2027-01-14"]);
});
