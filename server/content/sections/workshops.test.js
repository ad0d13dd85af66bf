import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { DateTime } from "luxon";
import { upcomingSessions } from "./workshops.js";

const SERIES = {
  id: "desk",
  every: 2,
  time: "12:15",
  timeZone: "Europe/Berlin",
  from: null,
  until: null,
  except: [],
};

const startsOf = (changes, now) =>
  upcomingSessions([{ ...SERIES, ...changes }], new Date(now)).map(({ id, startsAt }) => `${id} ${startsAt}`);

test("a series keeps its local time when the clocks change", () => {
  assert.deepEqual(startsOf({}, "2027-03-17T00:00Z").slice(0, 2), [
    "desk-2027-03-23 2027-03-23T11:15:00.000Z",
    "desk-2027-03-30 2027-03-30T10:15:00.000Z",
  ]);
});

test("a series honours its first day, last day and exceptions", () => {
  assert.deepEqual(
    startsOf({ from: "2027-02-03", until: "2027-02-23", except: ["2027-02-16"] }, "2027-01-01T00:00Z"),
    ["desk-2027-02-09 2027-02-09T11:15:00.000Z", "desk-2027-02-23 2027-02-23T11:15:00.000Z"],
  );
});

test("a single session is listed until it starts", () => {
  const single = { every: null, date: "2027-07-01" };
  assert.deepEqual(startsOf(single, "2027-07-01T10:14:59Z"), ["desk 2027-07-01T10:15:00.000Z"]);
  assert.deepEqual(startsOf(single, "2027-07-01T10:15:00Z"), []);
});

test("an open series always has its next four sessions, which stay the same until the first starts", () => {
  const series = fc.record({
    every: fc.integer({ min: 1, max: 7 }),
    time: fc.constantFrom("00:00", "02:30", "23:59"),
    timeZone: fc.constantFrom("Europe/Berlin", "Pacific/Auckland", "America/Los_Angeles"),
  });
  const moments = fc.date({ min: new Date("2027-01-01"), max: new Date("2032-01-01") });
  fc.assert(
    fc.property(series, moments, (changes, now) => {
      const entries = [{ ...SERIES, ...changes }];
      const sessions = upcomingSessions(entries, now);
      const first = DateTime.fromISO(sessions[0].startsAt, { zone: changes.timeZone });
      assert.equal(sessions.length, 4);
      assert.equal(first.weekday, changes.every);
      assert.ok(first > now && first.minus({ weeks: 1, hours: 1 }) <= now);
      assert.deepEqual(upcomingSessions(entries, new Date(first - 1)), sessions);
      assert.deepEqual(upcomingSessions(entries, first.toJSDate()).slice(0, 3), sessions.slice(1));
    }),
    { seed: 2, numRuns: 60 },
  );
});
