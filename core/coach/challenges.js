import { addDays, daysFrom } from "../days.js";
import { groupBy, intakeOf } from "../drinks/intake.js";
import { appliesTo, judgeWeek, meanOf, MEASURES, shortfallOf } from "./dayRules.js";

// A challenge is a day's rule (see dayRules.js) with an id, a title, a text and `daysToWin`.
// A run is one attempt at it, with its own copy of the rule.

export const CHALLENGE_DAYS = 7;

/** A week with fewer logged days says too little to be compared with another. */
export const DAYS_TO_COMPARE = 4;

/** How far back a heavy week of alcohol is remembered. */
export const LOOK_BACK_DAYS = 28;

/** No challenge allows more than the user's own references do. */
const withinReferences = (challenge, references) => {
  if (challenge.measure === "caffeineMg")
    return { ...challenge, bound: Math.min(challenge.bound, references.caffeineDayMg.value) };
  if (challenge.measure === "alcoholG" && references.noAlcohol)
    return { ...challenge, bound: 0, fromTime: null, beforeTime: null, daysToWin: CHALLENGE_DAYS };
  return challenge;
};

/** The content's challenges as they apply to this user. One with a measure of a later release is left out. */
export const challengesFor = (challenges, { references, conditions }) =>
  challenges
    .filter((challenge) => Object.hasOwn(MEASURES, challenge.measure) && appliesTo(challenge, conditions))
    .map((challenge) => withinReferences(challenge, references));

export const newRun = (challenge, { id, startDay, now }) => ({
  id,
  challengeId: challenge.id,
  title: challenge.title,
  measure: challenge.measure,
  bound: challenge.bound,
  fromTime: challenge.fromTime ?? null,
  beforeTime: challenge.beforeTime ?? null,
  daysToWin: challenge.daysToWin,
  startDay,
  stopDay: null,
  createdAt: now.getTime(),
});

export const lastDayOf = (run) => addDays(run.startDay, CHALLENGE_DAYS - 1);

export const isRunning = (run, today) => run.stopDay === null && today <= lastDayOf(run);

/** The days whose entries decide a run. Its last night reaches into the day after. */
export const periodOfRun = (run) => ({ firstDay: run.startDay, lastDay: addDays(lastDayOf(run), 1) });

/** The run's week (see judgeWeek) with `isRunning`, `isWon` and `canBeWon`. A stopped run stays at its stop day. */
export const progressOf = (run, log) => {
  const week = judgeWeek(run, run.startDay, { ...log, today: run.stopDay ?? log.today });
  const daysLeft = week.days.filter(({ status }) => status === "open" || status === "ahead").length;
  return {
    ...week,
    isRunning: isRunning(run, log.today),
    isWon: week.daysWon >= run.daysToWin,
    canBeWon: week.daysWon + daysLeft >= run.daysToWin,
  };
};

/** The seven days before a run by the run's rule, or null if too few of them were logged. */
export const weekBeforeRun = (run, log) => {
  const week = judgeWeek(run, addDays(run.startDay, -CHALLENGE_DAYS), log);
  return week.judged.length >= DAYS_TO_COMPARE ? week : null;
};

/** The most alcohol in any seven days of the last four weeks, in g, if that is a risky amount; otherwise null. */
export const heavyWeekG = ({ entries, today, references }) => {
  const byDay = groupBy(entries, ({ day }) => day);
  const grams = daysFrom(addDays(today, -LOOK_BACK_DAYS), LOOK_BACK_DAYS + 1).map(
    (day) => intakeOf(byDay.get(day) ?? []).alcoholG,
  );
  const most = Math.max(...grams.map((_, index) => grams.slice(index, index + 7).reduce((a, b) => a + b)));
  return most > references.alcoholRiskyWeekG.value ? most : null;
};

/** Without the rules on alcohol for someone who drinks heavily, for whom a sudden stop can be dangerous. */
export const safeToPropose = (rules, log) =>
  heavyWeekG(log) === null ? rules : rules.filter(({ measure }) => measure !== "alcoholG");

/**
 * The challenge that the last seven days fall furthest short of, or null if there is none to offer:
 * { challenge, week, reason: "gap" | "keep" | "start" }. The one just won makes way for another.
 */
export const proposeChallenge = (challenges, log, justWonId = null) => {
  const candidates = safeToPropose(challenges, log)
    .filter(({ id }) => id !== justWonId)
    .map((challenge) => {
      const week = judgeWeek(challenge, addDays(log.today, -CHALLENGE_DAYS), log);
      if (week.judged.length === 0) return { challenge, week, reason: "start", gap: -1 };
      if (week.daysWon * CHALLENGE_DAYS >= challenge.daysToWin * week.judged.length)
        return { challenge, week, reason: "keep", gap: 0 };
      const gap = meanOf(week.judged.map(({ value }) => shortfallOf(challenge, value, log.references)));
      return { challenge, week, reason: "gap", gap };
    });
  return candidates.reduce((best, next) => (best && best.gap >= next.gap ? best : next), null);
};
