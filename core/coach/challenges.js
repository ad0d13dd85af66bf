import { addDays, daysFrom } from "../days.js";
import { groupBy, intakeOf } from "../drinks/intake.js";
import { appliesTo, judgeDay, judgeWeek, meanOf, MEASURES, shortfallOf } from "./dayRules.js";
import { isAsleep, myDayOn } from "./myDay.js";

// A challenge is a day's rule (see dayRules.js) with an id, a title, a text and `daysToWin`.
// A run is one attempt at it, with its own copy of the rule.

export const CHALLENGE_DAYS = 7;

/** A week with fewer logged days says too little to be compared with another. */
export const DAYS_TO_COMPARE = 4;

/** How far back a heavy week of alcohol is remembered. */
export const LOOK_BACK_DAYS = 28;

const RESULT_SHOWN_DAYS = 3;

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

/** Whether the user's switches still allow the rule that a run was started with. */
export const isStillAllowed = (run, user) => challengesFor([run], user)[0]?.bound === run.bound;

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

const lastDayOf = (run) => addDays(run.startDay, CHALLENGE_DAYS - 1);

export const isRunning = (run, today) => run.stopDay === null && today <= lastDayOf(run);

/** The run to show first: the latest, while it runs and for three days after its end. Otherwise null. */
export const currentRun = ([latest], today) =>
  latest && isRunning(latest, addDays(today, -RESULT_SHOWN_DAYS)) ? latest : null;

/** Whether a challenge started at `time` would begin with a day that cannot be won any more. */
export const isLostToday = (challenge, log, time) => {
  const { status } = judgeDay(challenge, log.today, log);
  const isTooLate = !MEASURES[challenge.measure].isLimit && time >= (challenge.beforeTime ?? "24:00");
  return status === "missed" || (status === "open" && isTooLate);
};

/** The days whose entries decide a run. Its last night reaches into the day after. */
export const periodOfRun = (run) => ({ firstDay: run.startDay, lastDay: addDays(lastDayOf(run), 1) });

const outcomeOf = (run, isWon, today) => {
  if (isWon) return "won";
  if (isRunning(run, today)) return "running";
  return run.stopDay ? "stopped" : "ended";
};

/** The run's week (see judgeWeek) and how it stands. A run that was given up stays as it was on that day. */
export const progressOf = (run, log) => {
  const week = judgeWeek(run, run.startDay, { ...log, today: run.stopDay ?? log.today });
  const daysLeft = week.days.filter(({ status }) => status === "open" || status === "ahead").length;
  const isWon = week.daysWon >= run.daysToWin;
  return {
    ...week,
    isRunning: isRunning(run, log.today),
    isWon,
    outcome: outcomeOf(run, isWon, log.today),
    canBeWon: week.daysWon + daysLeft >= run.daysToWin,
  };
};

/** The seven days before a run by the run's rule, or null if either week has too few judged days. */
export const weekBeforeRun = (run, log) => {
  const week = judgeWeek(run, addDays(run.startDay, -CHALLENGE_DAYS), log);
  return [week, progressOf(run, log)].every(({ judged }) => judged.length >= DAYS_TO_COMPARE) ? week : null;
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

/** The seven days before today by a challenge's rule. */
export const lastWeekBy = (challenge, log) => judgeWeek(challenge, addDays(log.today, -CHALLENGE_DAYS), log);

/**
 * The challenge that the last seven days fall furthest short of, or null if there is none to offer:
 * { challenge, week, reason: "gap" | "keep" | "start" }. It is not the one just won, nor one due while the user sleeps.
 */
export const proposeChallenge = (challenges, log, lastRun) => {
  const justWonId = lastRun && progressOf(lastRun, log).isWon && lastRun.challengeId;
  const myDay = myDayOn(log.myDays, log.today);
  const candidates = safeToPropose(challenges, log)
    .filter(({ id, beforeTime }) => id !== justWonId && !(beforeTime && isAsleep(myDay, beforeTime)))
    .map((challenge) => {
      const week = lastWeekBy(challenge, log);
      if (week.judged.length === 0) return { challenge, week, reason: "start", gap: -1 };
      if (week.daysWon * CHALLENGE_DAYS >= challenge.daysToWin * week.judged.length)
        return { challenge, week, reason: "keep", gap: 0 };
      const gap = meanOf(week.judged.map(({ value }) => shortfallOf(challenge, value, log.references)));
      return { challenge, week, reason: "gap", gap };
    });
  return candidates.reduce((best, next) => (best && best.gap >= next.gap ? best : next), null);
};
