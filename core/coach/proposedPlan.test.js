import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { daysFrom } from "../days.js";
import { entryOf, holds } from "../testing/drinks.js";
import { anyLog, anyMoments, anyMyDay, anyTarget, BEER, momentAt, WATER } from "../testing/plans.js";
import { EVERY_DAY } from "./moments.js";
import { isAsleep, SHIFTS } from "./myDay.js";
import { drySpellOf, plannedMl, proposePlan } from "./proposedPlan.js";

const daily = (times, drink = WATER) =>
  daysFrom("2027-01-04", 4).flatMap((day) => times.map((time) => entryOf(drink, 250, `${day} ${time}`)));

const drySpell = (entries, myDay, fromDay = "2026-01-01") =>
  drySpellOf({ entries, myDays: [{ fromDay, ...myDay }], today: "2027-01-09" });

const propose = (changes) =>
  proposePlan({ myDay: SHIFTS.day, targetMl: 1500, moments: [], drySpell: null, ...changes });

test("the dry spell is the longest usual gap; one odd day or a beer does not close it", () => {
  const entries = [
    ...daily(["07:30", "10:00", "12:30", "19:00"]),
    ...daily(["17:00"], BEER),
    entryOf(WATER, 250, "2027-01-05 15:00"),
  ];
  assert.deepEqual(drySpell(entries, SHIFTS.day), { from: "13:00", to: "19:00" });
});

test("a dry spell may cross midnight, and is not claimed without days on this shift or a gap", () => {
  const nights = daily(["14:30", "17:00", "20:00", "04:00"]);
  assert.deepEqual(drySpell(nights, SHIFTS.night), { from: "21:00", to: "04:00" });
  assert.equal(drySpell(nights, SHIFTS.night, "2027-01-09"), null);
  assert.equal(drySpell(daily(["08:00", "11:00", "14:00", "17:00", "20:00"]), SHIFTS.day), null);
});

test("the plan starts in the middle of the dry spell", () => {
  const plan = propose({ drySpell: { from: "13:00", to: "19:00" } });
  assert.equal(
    plan.map(({ time, amountMl }) => `${time} ${amountMl}`).join(", "),
    "16:00 250, 07:15 250, 12:30 250, 19:00 250, 10:00 250, 15:00 250",
  );
});

test("it adds only what the user's own moments leave open", () => {
  const moments = [momentAt("12:00", { amountMl: 1000 }), momentAt("09:00", { weekdays: [1, 2, 3, 4, 5] })];
  assert.deepEqual(propose({ moments }), [
    { anchor: "gettingUp", time: "07:15", amountMl: 250, weekdays: EVERY_DAY },
    { anchor: "lastMeal", time: "19:00", amountMl: 250, weekdays: [6, 7] },
  ]);
  assert.deepEqual(propose({ moments, targetMl: 1000 }), []);
});

test("on every shift the plan reaches any target, and passes it by less than 50 ml", () => {
  holds(fc.constantFrom(...Object.values(SHIFTS)), anyTarget, anyLog, (myDay, targetMl, { entries }) => {
    const totalMl = plannedMl(propose({ myDay, targetMl, drySpell: drySpell(entries, myDay) }), 1);
    assert.ok(totalMl >= targetMl && totalMl < targetMl + 50, `${totalMl} for ${targetMl}`);
  });
});

test("it keeps to twelve moments, 500 ml at a time and the waking hours", () => {
  holds(anyMyDay, anyTarget, anyMoments, (myDay, targetMl, moments) => {
    const plan = propose({ myDay, targetMl, moments });
    assert.ok(plan.length + moments.length <= 12);
    for (const { time, amountMl, weekdays } of plan) {
      assert.ok(!isAsleep(myDay, time) && amountMl >= 100 && amountMl <= 500 && weekdays.length > 0);
    }
  });
});
