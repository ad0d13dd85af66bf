import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays, dateAt, dayOf, daysFrom } from "../days.js";
import { entryOf, holds } from "../testing/drinks.js";
import { anyLog, anyMoments, anyMyDay, BEER, COFFEE, momentAt, TEA, WATER } from "../testing/plans.js";
import {
  calendarEventsOf,
  checkGlass,
  checkMoment,
  markKept,
  momentWeeks,
  movedMoments,
  occasionsOn,
} from "./moments.js";
import { isAsleep, SHIFTS } from "./myDay.js";

const kept = (moments, ...entries) =>
  markKept(occasionsOn(moments, ["2027-01-06"]), entries).map(({ isKept }) => isKept);
const drank = (time, drink = WATER, amountMl = 250) => entryOf(drink, amountMl, `2027-01-06 ${time}`);

test("a moment is kept within an hour, by half its amount, in its class or better", () => {
  const tea = [momentAt("10:00", { drink: TEA })];
  const verdicts = [
    [drank("09:00"), true],
    [drank("11:00", TEA, 125), true],
    [drank("08:59"), false],
    [drank("11:01"), false],
    [drank("10:00", TEA, 124), false],
    [drank("10:00", COFFEE), false],
  ];
  for (const [entry, isKept] of verdicts) assert.deepEqual(kept(tea, entry), [isKept], entry.id);
});

test("alcohol keeps no moment, not even a red one", () => {
  assert.deepEqual(kept([momentAt("18:00", { drink: COFFEE })], drank("18:00", BEER)), [false]);
});

test("one entry keeps the nearest moment, and makes way if another entry fits only that one", () => {
  const two = [momentAt("09:00"), momentAt("10:00")];
  assert.deepEqual(kept(two, drank("09:50")), [false, true]);
  assert.deepEqual(kept(two, drank("09:50"), drank("10:30")), [true, true]);
});

test("an entry after midnight keeps a moment before it, and one logged abroad goes by its own clock", () => {
  assert.deepEqual(kept([momentAt("23:30")], entryOf(WATER, 250, "2027-01-07 00:20")), [true]);
  const inNewYork = { ...drank("16:00"), utcOffsetMin: -300 };
  assert.deepEqual(kept([momentAt("10:00"), momentAt("16:00")], inNewYork), [true, false]);
});

test("a moment without a time is kept by its own drink, unless a timed one needs that entry", () => {
  const both = [momentAt(null, { drink: TEA }), momentAt("10:00", { drink: TEA })];
  assert.deepEqual(kept(both, drank("15:00")), [false, false]);
  assert.deepEqual(kept(both, drank("15:00", TEA)), [true, false]);
  assert.deepEqual(kept(both, drank("10:30", TEA)), [false, true]);
});

test("each day of the week is judged by the version it had, and today only once it is decided", () => {
  const versions = [
    momentAt("10:00", { id: "break", weekdays: [1, 2, 3, 4, 5], lastDay: "2027-01-04" }),
    momentAt("17:00", { id: "break", fromDay: "2027-01-05" }),
    momentAt("12:00", { id: "removed", lastDay: "2027-01-05" }),
  ];
  const entries = ["2027-01-04 10:00", "2027-01-05 10:00"].map((moment) => entryOf(WATER, 250, moment));
  const [week, ...others] = momentWeeks(versions, entries, dateAt("2027-01-06", "18:00"));
  assert.deepEqual(others, []);
  assert.equal(week.days.map(({ status }) => status).join(" "), "open open free free kept open open");
  assert.deepEqual([week.keptCount, week.dueCount], [1, 4]);
  assert.equal(momentWeeks(versions, entries, dateAt("2027-01-06", "18:01"))[0].dueCount, 5);
});

test("an entry keeps at most one moment, and a further entry never lowers the count", () => {
  holds(anyLog, anyMoments, ({ now, entries }, moments) => {
    const occasions = occasionsOn(moments, daysFrom(addDays(dayOf(now), -1), 3));
    const count = (some) => markKept(occasions, some).filter(({ isKept }) => isKept).length;
    assert.ok([0, 1].includes(count(entries) - count(entries.slice(1))));
  });
});

test("moments follow a new shift, and close ranks in a shorter day", () => {
  const moments = [momentAt("07:15"), momentAt("21:00"), momentAt(null), momentAt("03:00")];
  const times = (newDay) => movedMoments(moments, SHIFTS.day, newDay).map(({ time }) => time);
  assert.deepEqual(times(SHIFTS.night), ["14:15", "04:00"]);
  assert.deepEqual(times({ wakeTime: "07:00", bedTime: "22:00" }), []);
  assert.deepEqual(times({ wakeTime: "07:00", bedTime: "20:00" }), ["07:10", "19:00"]);
});

test("a moment that is moved across midnight takes its weekdays along, and back", () => {
  const atNight = movedMoments([momentAt("19:00", { weekdays: [1, 5, 7] })], SHIFTS.day, SHIFTS.night);
  assert.deepEqual([atNight[0].time, atNight[0].weekdays], ["02:00", [1, 2, 6]]);
  assert.deepEqual(movedMoments(atNight, SHIFTS.night, SHIFTS.day)[0].weekdays, [1, 5, 7]);
});

test("a calendar gets the timed moments of the waking hours, each from its next weekday", () => {
  const moments = [momentAt("10:00", { weekdays: [1, 5] }), momentAt("03:00"), momentAt(null)];
  const events = calendarEventsOf(moments, { myDay: SHIFTS.day, today: "2027-01-06", title: "Break" });
  assert.deepEqual(
    events.map(({ start }) => start),
    [{ day: "2027-01-08", time: "10:00" }],
  );
});

test("no moment is moved into the sleeping hours", () => {
  holds(anyMoments, anyMyDay, anyMyDay, (moments, oldDay, newDay) =>
    movedMoments(moments, oldDay, newDay).every(({ time }) => !isAsleep(newDay, time)),
  );
});

test("a typed moment or glass gets an error for each wrong field", () => {
  const { errors } = checkMoment({ cue: " \n", drink: BEER, amount: "5", weekdays: [], time: "" });
  assert.deepEqual(errors, {
    cue: "blank",
    drink: "alcohol",
    amountMl: "outOfRange",
    weekdays: "none",
    time: "incomplete",
  });
  assert.equal(checkGlass({ name: "x".repeat(61), amount: "320" }).errors.name, "tooLong");
  assert.deepEqual(checkGlass({ name: " Große\tTasse ", amount: "0,32 l" }), {
    value: { name: "Große Tasse", amountMl: 320 },
  });
});
