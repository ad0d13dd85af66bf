import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays } from "../days.js";
import { intakeOf } from "../drinks/intake.js";
import { beer, coffee, cola, daily, logOf, water } from "../testing/coachLog.js";
import { anyAmount, anyDrink, drinkWith, entryOf, holds } from "../testing/drinks.js";
import {
  challengesFor,
  heavyWeekG,
  isLostToday,
  isStillAllowed,
  newRun,
  progressOf,
  proposeChallenge,
  weekBeforeRun,
} from "./challenges.js";
import { SHIFTS } from "./myDay.js";

const rule = (id, measure, bound, more) => ({ id, title: id, measure, bound, daysToWin: 5, ...more });
const ALL = [
  rule("target", "targetPct", 100),
  rule("morning", "amountMl", 500, { beforeTime: "12:00" }),
  rule("sugar", "freeSugarG", 25),
  rule("late", "lateCaffeineMg", 0),
  rule("caffeine", "caffeineMg", 300),
  rule("alcohol", "alcoholG", 0),
  rule("score", "score", 70),
];
const [target, morning, sugar, late] = ALL;

// The week holds the spring clock change.
const START = "2027-03-24";
const runOf = (challenge) => newRun(challenge, { id: "run", startDay: START, now: new Date(0) });
const statuses = (challenge, log) =>
  progressOf(runOf(challenge), log)
    .days.map(({ status }) => status)
    .join(" ");
const on = (index, ...drinks) => daily(addDays(START, index), 1, ...drinks);

test("a day is won on reaching its own target without alcohol, today at once", () => {
  const targets = [
    { fromDay: START, targetMl: 1500 },
    { fromDay: "2027-03-27", targetMl: 2000 },
  ];
  const entries = [
    on(0, [water, 1500]),
    on(1, [water, 1000], [beer, 500]),
    on(3, [water, 1999]),
    on(4, [cola, 2000]),
  ];
  assert.equal(
    statuses(target, logOf("2027-03-28", entries, { targets })),
    "won missed unlogged missed won ahead ahead",
  );
});

test("a limit is not won by today, nor by a day with less than half its target", () => {
  const entries = [
    on(0, [water, 500], [cola, 250]),
    on(1, [water, 749]),
    on(2, [water, 500], [beer, 500]),
    on(3, [cola, 260]),
    on(4, [water, 1500]),
  ];
  assert.equal(
    statuses(sugar, logOf("2027-03-28", entries)),
    "won unlogged unlogged missed open ahead ahead",
  );
  assert.equal(statuses(sugar, logOf("2027-03-29", entries)), "won unlogged unlogged missed won open ahead");
});

test("one glass of water wins no day by its score", () => {
  const entries = [
    on(0, [water, 250]),
    on(1, [water, 700], [cola, 300]),
    on(2, [cola, 250]),
    on(3, [water, 900]),
  ];
  assert.match(statuses(ALL.at(-1), logOf("2027-03-27", entries)), /^unlogged won missed open/);
});

test("a start is put off when today's limit is passed or its hour is over", () => {
  const log = logOf(START, on(0, [cola, 330]));
  const lost = (time) => [sugar, morning, target].map((challenge) => isLostToday(challenge, log, time));
  assert.deepEqual(
    [lost("11:59"), lost("12:00")],
    [
      [true, false, false],
      [true, true, false],
    ],
  );
});

test("someone who sleeps at noon is not proposed to drink before it", () => {
  const proposed = (myDays) =>
    proposeChallenge(ALL, logOf(START, daily("2027-03-19", 5, [water, 1500, "15:00"]), { myDays })).challenge
      .id;
  assert.deepEqual([proposed([]), proposed([{ fromDay: START, ...SHIFTS.night }])], ["morning", "target"]);
});

test("fractions that add up to the bound keep it", () => {
  const sips = Array(250).fill([drinkWith({ sugarG100: 1 }), 10]);
  assert.match(statuses(sugar, logOf("2027-03-25", on(0, ...sips))), /^won/);
});

test("a time of day ends before its minute", () => {
  const entries = [on(0, [water, 500, "11:59"]), on(1, [water, 500, "12:00"])];
  assert.match(statuses(morning, logOf("2027-03-26", entries)), /^won missed open/);
});

test("late caffeine goes by the user's bedtime, and after midnight belongs to the evening before", () => {
  const base = daily(START, 3, [water, 1000]);
  const entries = [base, on(0, [coffee, 200, "16:59"]), on(2, [coffee, 200, "00:30"])];
  assert.match(statuses(late, logOf("2027-03-27", entries)), /^won missed won/);

  const nights = [base, on(0, [coffee, 200, "23:00"]), on(1, [coffee, 200, "05:00"])];
  const myDays = [{ fromDay: START, ...SHIFTS.night }];
  assert.match(statuses(late, logOf("2027-03-27", nights, { myDays })), /^won missed won/);
});

test("a run lasts seven days, and one that was given up gains no later day", () => {
  const entries = daily(START, 9, [water, 1500]);
  const outcome = (run, today) => {
    const { daysWon, isRunning, isWon } = progressOf(run, logOf(today, entries));
    return [daysWon, isRunning, isWon];
  };
  assert.deepEqual(outcome(runOf(sugar), "2027-03-30"), [6, true, true]);
  assert.deepEqual(outcome(runOf(sugar), "2027-03-31"), [7, false, true]);
  assert.deepEqual(outcome({ ...runOf(sugar), stopDay: "2027-03-28" }, "2027-04-02"), [4, false, false]);
  assert.equal(progressOf(runOf(sugar), logOf("2027-03-27", [])).canBeWon, false);
});

test("the week before is compared only from four judged days", () => {
  const before = (days) =>
    weekBeforeRun(
      runOf(sugar),
      logOf("2027-03-31", [daily("2027-03-17", days, [cola, 500]), daily(START, 7, [water, 1500])]),
    );
  assert.equal(before(3), null);
  assert.deepEqual([before(4).daysWon, before(4).mean], [0, 50]);
});

test("the proposal is what the last seven days fall furthest short of", () => {
  const proposal = (drinks, lastRun) => {
    const { challenge, reason } = proposeChallenge(
      ALL,
      logOf(START, daily("2027-03-19", 5, ...drinks)),
      lastRun,
    );
    return `${challenge.id} ${reason}`;
  };
  assert.equal(proposal([]), "target start");
  assert.equal(proposal([[water, 800]]), "target gap");
  assert.equal(
    proposal([
      [water, 400],
      [cola, 1000],
    ]),
    "sugar gap",
  );
  assert.equal(
    proposal([
      [water, 1500],
      [coffee, 200, "20:00"],
    ]),
    "late gap",
  );
  assert.equal(
    proposal([
      [water, 1500],
      [beer, 330],
    ]),
    "alcohol gap",
  );
  assert.equal(proposal([[water, 1500]]), "target keep");
  assert.equal(proposal([[water, 1500]], { ...runOf(target), startDay: "2027-03-17" }), "morning keep");
  assert.equal(proposeChallenge([], logOf(START, [])), null);
});

test("the two switches take challenges away or tighten them, and an unknown measure is left out", () => {
  const offered = (conditions) =>
    challengesFor([...ALL, rule("new", "saltG", 1)], logOf(START, [], { conditions }));
  assert.deepEqual(
    offered({ hasFluidLimit: true }).map(({ id }) => id),
    ["sugar", "late", "caffeine", "alcohol", "score"],
  );
  const [caffeine, alcohol] = offered({ isPregnant: true }).slice(4);
  assert.deepEqual([caffeine.bound, alcohol.daysToWin], [200, 7]);
});

test("a heavy week is remembered for four weeks", () => {
  const entries = daily(START, 5, [beer, 500]);
  assert.equal(heavyWeekG(logOf("2027-03-27", entries)), null);
  assert.equal(Math.round(heavyWeekG(logOf("2027-04-21", entries))), 99);
  assert.equal(heavyWeekG(logOf("2027-04-22", entries)), null);
});

const anyEntryOf = (drinks) =>
  fc
    .tuple(drinks, anyAmount, fc.nat(6), fc.constantFrom("00:30", "08:00", "12:00", "21:00"))
    .map(([drink, ml, index, time]) => entryOf(drink, ml, `${addDays(START, index)} ${time}`));
const anyWeek = fc.array(anyEntryOf(fc.oneof(anyDrink, fc.constant(water))), { maxLength: 25 });

test("no alcoholic drink ever wins a day", () => {
  const alcoholic = anyEntryOf(anyDrink.map((drink) => ({ ...drink, alcoholPct: 0.3 })));
  holds(anyWeek, alcoholic, fc.constantFrom(...ALL), (entries, extra, challenge) => {
    const daysWon = (logged) => progressOf(runOf(challenge), logOf("2027-03-31", logged)).daysWon;
    return daysWon([...entries, extra]) <= daysWon(entries);
  });
});

test("above 81 g a week, a stop is never proposed", () => {
  holds(anyWeek, fc.constantFrom("2027-03-30", "2027-03-31"), (entries, today) => {
    const { challenge } = proposeChallenge(ALL, logOf(today, entries));
    return intakeOf(entries).alcoholG <= 81 || challenge.id !== "alcohol";
  });
});

test("a switch rules out a run that asks for more fluid, or allows more caffeine than its reference", () => {
  const ruledOut = (conditions) =>
    ALL.filter((run) => !isStillAllowed(run, logOf("2027-01-11", [], { conditions }))).map(({ id }) => id);
  assert.deepEqual(ruledOut({}), []);
  assert.deepEqual(ruledOut({ hasFluidLimit: true }), ["target", "morning"]);
  assert.deepEqual(ruledOut({ isPregnant: true }), ["caffeine"]);
});
