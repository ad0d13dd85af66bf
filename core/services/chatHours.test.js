import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { chatStatus, weeklyHours } from "./chatHours.js";

const slots = (weekdays, from, to) => weekdays.map((weekday) => ({ weekday, from, to }));
const OFFICE = [...slots([1, 2, 3, 4, 5], "09:00", "12:00"), ...slots([1, 2, 3, 4, 5], "14:00", "17:00")];

const statusAt = (chatHours, instant, timeZone) => chatStatus({ chatHours, timeZone }, new Date(instant));
const slot = (from, to) => ({ from: new Date(from), to: new Date(to) });

test("a slot includes its start and excludes its end", () => {
  const afternoon = slot("2027-01-06T14:00+01:00", "2027-01-06T17:00+01:00");
  assert.deepEqual(statusAt(OFFICE, "2027-01-06T09:00+01:00"), {
    isOpen: true,
    closesAt: new Date("2027-01-06T12:00+01:00"),
    nextSlot: afternoon,
  });
  assert.deepEqual(statusAt(OFFICE, "2027-01-06T12:00+01:00"), {
    isOpen: false,
    closesAt: null,
    nextSlot: afternoon,
  });
});

test("the next slot keeps its wall time across a clock change", () => {
  assert.deepEqual(
    statusAt(OFFICE, "2027-03-26T17:00+01:00").nextSlot,
    slot("2027-03-29T09:00+02:00", "2027-03-29T12:00+02:00"),
  );
});

test("a slot may cross midnight, also from Sunday into Monday", () => {
  const { isOpen, closesAt, nextSlot } = statusAt(slots([7], "22:00", "02:00"), "2027-01-11T01:00+01:00");
  assert.deepEqual([isOpen, closesAt], [true, new Date("2027-01-11T02:00+01:00")]);
  assert.deepEqual(nextSlot, slot("2027-01-17T22:00+01:00", "2027-01-18T02:00+01:00"));
});

test("touching slots are one", () => {
  const hours = [
    ...slots([3], "20:00", "24:00"),
    ...slots([4], "00:00", "06:00"),
    ...slots([4], "01:00", "02:00"),
  ];
  assert.deepEqual(statusAt(hours, "2027-01-06T21:00+01:00").closesAt, new Date("2027-01-07T06:00+01:00"));
});

test("a chat that is open around the clock never closes, even on the longest and shortest day", () => {
  const always = slots([1, 2, 3, 4, 5, 6, 7], "00:00", "24:00");
  for (const instant of ["2026-10-25T23:30+01:00", "2027-03-28T03:00+02:00"]) {
    assert.deepEqual(statusAt(always, instant), { isOpen: true, closesAt: null, nextSlot: null });
  }
});

test("a chat without hours never opens", () =>
  assert.deepEqual(statusAt([], "2027-01-06T10:00Z"), { isOpen: false, closesAt: null, nextSlot: null }));

test("the hours are in the programme's time zone", () => {
  assert.equal(statusAt(OFFICE, "2027-01-08T21:00Z", "America/New_York").isOpen, true);
  assert.equal(statusAt(OFFICE, "2027-01-08T21:00Z").isOpen, false);
});

test("the chat closes and opens exactly when it says", () => {
  const time = fc.constantFrom("00:00", "02:30", "03:00", "12:00", "23:30");
  const hours = fc.array(fc.record({ weekday: fc.integer({ min: 1, max: 7 }), from: time, to: time }), {
    minLength: 1,
    maxLength: 5,
  });
  const instant = fc.integer({ min: Date.parse("2027-03-20"), max: Date.parse("2027-04-03") });
  const keepsItsWord = (chatHours, now) => {
    const { isOpen, closesAt, nextSlot } = statusAt(chatHours, now);
    const change = (isOpen ? closesAt : nextSlot.from).getTime();
    assert.ok(change > now);
    assert.equal(statusAt(chatHours, change - 1).isOpen, isOpen);
    assert.equal(statusAt(chatHours, change).isOpen, !isOpen);
  };
  fc.assert(fc.property(hours, instant, keepsItsWord), { seed: 1, numRuns: 100 });
});

test("neighbouring days with the same hours share a line, and a closed day splits it", () => {
  const mornings = [1, 2, 4].map((weekday) => ({ weekday, from: "09:00", to: "12:00" }));
  assert.deepEqual(weeklyHours([{ weekday: 4, from: "14:00", to: "17:00" }, ...mornings]), [
    { first: 1, last: 2, times: "09:00–12:00" },
    { first: 4, last: 4, times: "09:00–12:00, 14:00–17:00" },
  ]);
});
