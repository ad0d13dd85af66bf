import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { dateAt, daysFrom, timeOf } from "../days.js";
import { planPush } from "./pushPlan.js";

process.env.TZ = "Europe/Berlin";

const scheduleFrom = (day) => daysFrom(day, 5).map((date) => ({ date, tip: `Tip of ${date}` }));

const plan = (time, now, booked = []) =>
  planPush({ schedule: scheduleFrom("2027-03-27"), time, booked, now: new Date(now) });

test("today's is planned only while its time is still to come", () => {
  assert.equal(plan("10:00", "2027-03-27T09:59").upcoming[0].date, "2027-03-27");
  assert.deepEqual(plan("10:00", "2027-03-27T10:00").upcoming[0], {
    date: "2027-03-28",
    tip: "Tip of 2027-03-28",
    at: Date.parse("2027-03-28T10:00+02:00"),
  });
});

test("the time of day holds across a clock change, and a skipped time comes an hour later", () => {
  const times = (time) => plan(time, "2027-03-27T00:00").upcoming.map(({ at }) => timeOf(new Date(at)));
  assert.deepEqual(times("10:00"), Array(5).fill("10:00"));
  assert.deepEqual(times("02:30").slice(0, 3), ["02:30", "03:30", "02:30"]);
});

test("a later time moves today's until it has fired, and never adds a second", () => {
  const { booked } = plan("10:00", "2027-03-27T08:00");
  assert.equal(plan("15:00", "2027-03-27T09:00", booked).upcoming[0].date, "2027-03-27");
  assert.equal(plan("15:00", "2027-03-27T11:00", booked).upcoming[0].date, "2027-03-28");
});

test("whatever is changed and when, no day gets two", () => {
  const change = fc.record({ minutesLater: fc.nat(600), hour: fc.nat(23), isOn: fc.boolean() });
  const property = fc.property(fc.array(change, { maxLength: 30 }), (changes) => {
    let now = dateAt("2027-03-27", "00:00");
    let { upcoming, booked } = plan("10:00", now);
    const fired = [];
    for (const { minutesLater, hour, isOn } of changes) {
      now = new Date(now.getTime() + minutesLater * 60_000);
      fired.push(...upcoming.filter(({ at }) => at <= now).map(({ date }) => date));
      const schedule = isOn ? scheduleFrom("2027-03-27") : [];
      ({ upcoming, booked } = planPush({
        schedule,
        time: `${String(hour).padStart(2, "0")}:00`,
        booked,
        now,
      }));
    }
    assert.equal(new Set(fired).size, fired.length);
  });
  fc.assert(property, { seed: 7 });
});
