import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { dayOf, daysFrom, timeOf } from "../days.js";
import { volumesOf } from "../drinks/quality.js";
import { entryOf, holds } from "../testing/drinks.js";
import { anyLog, anyMoments, anyMyDay, anyTime, momentAt, WATER } from "../testing/plans.js";
import { weekdayOf } from "./moments.js";
import { isAsleep, SHIFTS } from "./myDay.js";
import { planNotifications } from "./notificationPlan.js";

const tipsAt = (time, firstDay = "2027-03-27") => ({
  time,
  schedule: daysFrom(firstDay, 60).map((date) => ({ date, tip: `Tip of ${date}` })),
});

const remindersOf = (moments, { myDay = SHIFTS.day, entries = [] } = {}) => ({
  moments,
  myDays: [{ fromDay: "2026-01-01", ...myDay }],
  targets: [{ fromDay: "2026-01-01", targetMl: 1500 }],
  entries,
});

const plan = (now, choices) =>
  planNotifications({ tips: null, reminders: null, booked: [], now: new Date(now), ...choices });

/** The first few that are still to come, as "27 10:00". */
const next = (count, now, choices) =>
  plan(now, choices)
    .notifications.map(({ at }) => new Date(at))
    .filter((at) => at > new Date(now))
    .slice(0, count)
    .map((at) => `${at.getDate()} ${timeOf(at)}`);

test("today's tip is planned only while its time is still to come", () => {
  assert.deepEqual(next(1, "2027-03-27T09:59", { tips: tipsAt("10:00") }), ["27 10:00"]);
  assert.deepEqual(next(1, "2027-03-27T10:00", { tips: tipsAt("10:00") }), ["28 10:00"]);
});

test("a later time moves today's tip until it has been shown, and never adds a second", () => {
  const { booked } = plan("2027-03-27T08:00", { tips: tipsAt("10:00") });
  assert.deepEqual(next(1, "2027-03-27T09:00", { tips: tipsAt("15:00"), booked }), ["27 15:00"]);
  assert.deepEqual(next(1, "2027-03-27T11:00", { tips: tipsAt("15:00"), booked }), ["28 15:00"]);
});

test("a skipped time comes an hour later, and a repeated one once", () => {
  const reminders = remindersOf([momentAt("02:30")], { myDay: SHIFTS.night });
  for (const choices of [{ reminders }, { tips: tipsAt("02:30") }]) {
    assert.deepEqual(next(3, "2027-03-27T00:00", choices), ["27 02:30", "28 03:30", "29 02:30"]);
  }
  assert.deepEqual(next(1, "2026-10-25T02:10+02:00", { reminders }), ["25 02:30"]);
  assert.deepEqual(next(1, "2026-10-25T02:10+01:00", { reminders }), ["26 02:30"]);
});

test("no reminder comes in the sleeping hours, for a kept moment, or once the target is met", () => {
  const moments = [momentAt("10:00"), momentAt("15:00"), momentAt(null)];
  const two = (changes) => next(2, "2027-01-06T09:30", { reminders: remindersOf(moments, changes) });
  assert.deepEqual(two(), ["6 10:00", "6 15:00"]);
  assert.deepEqual(two({ myDay: SHIFTS.night }), ["6 15:00", "7 15:00"]);
  assert.deepEqual(two({ entries: [entryOf(WATER, 250, "2027-01-06 09:15")] }), ["6 15:00", "7 10:00"]);
  assert.deepEqual(two({ entries: [entryOf(WATER, 1500, "2027-01-06 08:00")] }), ["7 10:00", "7 15:00"]);
});

test("a full plan keeps to 64, leaves four weeks of tips, and holds nothing that is off or out of place", () => {
  holds(
    anyLog,
    fc.option(anyMoments),
    anyMyDay,
    fc.option(anyTime),
    ({ now, entries }, moments, myDay, time) => {
      const { notifications } = plan(now, {
        tips: time && tipsAt(time, dayOf(now)),
        reminders: moments && remindersOf(moments, { myDay, entries }),
      });
      const [tips, reminders] = ["tip", "reminder"].map((kind) =>
        notifications.filter((one) => one.kind === kind),
      );
      assert.ok(notifications.length <= 64);
      assert.equal(new Set(notifications.map(({ id }) => id)).size, notifications.length);
      assert.ok(time ? tips.length >= 28 : tips.length === 0);
      assert.ok(moments || reminders.length === 0);
      for (const { at, moment } of reminders) {
        const day = dayOf(new Date(at));
        assert.ok(moment.weekdays.includes(weekdayOf(day)) && !isAsleep(myDay, timeOf(new Date(at))));
        assert.ok(volumesOf(entries.filter((entry) => entry.day === day)).total < 1500);
      }
    },
  );
});

test("however often it is replanned or switched, no day gets two tips and no moment two reminders", () => {
  const change = fc.record({ minutesLater: fc.nat(300), tipTime: fc.option(anyTime), reminds: fc.boolean() });
  const property = fc.property(
    anyLog,
    anyMoments,
    fc.array(change, { minLength: 8 }),
    (log, moments, changes) => {
      let { now } = log;
      let current = plan(now);
      const shown = [];
      for (const { minutesLater, tipTime, reminds } of changes) {
        const later = new Date(now.getTime() + minutesLater * 60_000);
        const due = current.notifications.filter(({ at }) => at > now && at <= later);
        shown.push(...due.map(({ at, moment }) => `${dayOf(new Date(at))} ${moment?.id ?? "tip"}`));
        now = later;
        current = plan(now, {
          tips: tipTime && tipsAt(tipTime, dayOf(now)),
          reminders: reminds ? remindersOf(moments, { myDay: SHIFTS.night }) : null,
          booked: current.booked,
        });
      }
      assert.equal(new Set(shown).size, shown.length);
    },
  );
  fc.assert(property, { seed: 7 });
});
