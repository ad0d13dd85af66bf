import { addDays } from "../days.js";
import { groupBy, intakeOf, topSources } from "../drinks/intake.js";
import { alcoholFreeMl, volumesOf } from "../drinks/quality.js";
import { dailyMeans, periodEnding, within } from "../log/statistics.js";
import { targetOn } from "../log/targets.js";
import { DAYS_TO_COMPARE, heavyWeekG, progressOf, safeToPropose } from "./challenges.js";
import { appliesTo, judgeWeek, meanOf, shortfallOf } from "./dayRules.js";

// Weeks count from the start date and go on after the fourth. For `log`, see dayRules.js.

export const weekPeriod = (startDate, week) => periodEnding(addDays(startDate, week * 7 - 1), 7);

const NEAR_TARGET_PCT = 95;
const COMPARED = ["amountMl", "score", "freeSugarG", "caffeineMg"];

const meansOf = (period, log) => {
  const entries = within(log.entries, period);
  const means = dailyMeans(entries);
  return means && { ...means, alcoholFreeMl: alcoholFreeMl(entries) / means.loggedDays };
};

/**
 * Two weeks by their means over logged days, as whole numbers: { daysBefore, daysAfter, isComparable, rows }.
 * A row is { measure, before, after, change, isBetter }. Without enough logged days there is no `change`.
 */
export const compareWeeks = (earlier, later, log) => {
  const [before, after] = [earlier, later].map((period) => meansOf(period, log));
  const [daysBefore, daysAfter] = [before, after].map((means) => means?.loggedDays ?? 0);
  const isComparable = Math.min(daysBefore, daysAfter) >= DAYS_TO_COMPARE;

  const isBetter = (measure, change) => {
    if (measure !== "amountMl") return measure === "score" ? change > 0 : change < 0;
    const wasShort = before.alcoholFreeMl < targetOn(log.targets, earlier.lastDay);
    const hasMoreAlcohol = after.alcoholG > before.alcoholG;
    return (
      change > 0 &&
      wasShort &&
      !hasMoreAlcohol &&
      after.alcoholFreeMl > before.alcoholFreeMl &&
      !log.conditions.hasFluidLimit
    );
  };
  const rows = COMPARED.map((measure) => {
    const [from, to] = [before, after].map((means) => means && Math.round(means[measure]));
    const change = isComparable ? to - from : null;
    return { measure, before: from, after: to, change, isBetter: isComparable && isBetter(measure, change) };
  });
  return { daysBefore, daysAfter, isComparable, rows };
};

/**
 * The day that came closest to a target met with green drinks, or null: { day, amountMl, score, hasAlcohol }.
 * `amountMl` leaves alcohol out. Under a doctor's limit only the score counts.
 */
export const bestDayOf = (period, { entries, targets, conditions }) =>
  [...groupBy(within(entries, period), ({ day }) => day)]
    .map(([day, logged]) => {
      const { score, total } = volumesOf(logged);
      const amountMl = alcoholFreeMl(logged);
      const reached = conditions.hasFluidLimit ? 1 : Math.min(1, amountMl / targetOn(targets, day));
      return { day, amountMl, score, hasAlcohol: amountMl < total, rank: reached * (100 + score) };
    })
    .filter(({ amountMl }) => amountMl > 0)
    .sort((a, b) => b.rank - a.rank || a.hasAlcohol - b.hasAlcohol || (a.day < b.day ? 1 : -1))[0] ?? null;

/** What the training teaches, as rules for a day. */
const habitsFor = (log) =>
  safeToPropose(
    [
      { id: "amount", measure: "targetPct", bound: 100 },
      { id: "sugar", measure: "freeSugarG", bound: log.references.freeSugarBetterDayG.value },
      { id: "green", measure: "score", bound: 50 },
      { id: "lateCaffeine", measure: "lateCaffeineMg", bound: 0 },
      { id: "alcohol", measure: "alcoholG", bound: 0 },
      { id: "caffeine", measure: "caffeineMg", bound: log.references.caffeineDayMg.value },
    ].filter((habit) => appliesTo(habit, log.conditions)),
    log,
  );

/**
 * One thing to do after a week: { id, measure?, bound?, value?, source? }. The id is that of the habit that the week
 * fell furthest short of, with its mean `value`, or else "advice", "noAlcohol", "log" or "keep".
 */
const nextStepOf = (period, log) => {
  const entries = within(log.entries, period);
  const asItEnded = { ...log, today: addDays(period.lastDay, 1) };
  const heavyG = heavyWeekG(asItEnded);
  if (heavyG !== null) return { id: "advice", value: heavyG };
  if (log.references.noAlcohol && intakeOf(entries).alcoholG > 0) return { id: "noAlcohol" };
  if ((dailyMeans(entries)?.loggedDays ?? 0) < DAYS_TO_COMPARE) return { id: "log" };

  const steps = habitsFor(asItEnded).map((habit) => {
    const logged = judgeWeek(habit, period.firstDay, asItEnded).days.filter(({ isLogged }) => isLogged);
    const value =
      habit.measure === "score" ? volumesOf(entries).score : meanOf(logged.map((day) => day.value));
    return { ...habit, value, gap: shortfallOf(habit, value, log.references) };
  });
  const { id, measure, bound, value, gap } = steps.reduce((best, next) =>
    next.gap > best.gap ? next : best,
  );
  if (gap === 0 || (id === "amount" && value >= NEAR_TARGET_PCT)) return { id: "keep" };
  return { id, measure, bound, value, ...(id === "sugar" && { source: topSources(entries, measure, 1)[0] }) };
};

export const recapOf = (startDate, week, log) => {
  const period = weekPeriod(startDate, week);
  return {
    comparison: compareWeeks(weekPeriod(startDate, week - 1), period, log),
    bestDay: bestDayOf(period, log),
    nextStep: nextStepOf(period, log),
  };
};

/**
 * Three habits to keep: [{ id, measure, daysKept }], by the last week. A habit gained since the first week goes
 * before one that was always there, and one never kept comes last.
 */
const habitsToKeep = (first, last, log) =>
  habitsFor(log)
    .map((habit) => {
      const [before, { daysWon, judged }] = [first, last].map(({ firstDay }) =>
        judgeWeek(habit, firstDay, log),
      );
      const isComparable = Math.min(before.judged.length, judged.length) >= DAYS_TO_COMPARE;
      const gain = isComparable ? daysWon / judged.length - before.daysWon / before.judged.length : 0;
      return { ...habit, daysKept: daysWon, rank: daysWon / 7 + Math.max(0, gain) };
    })
    .sort((a, b) => b.rank - a.rank)
    .slice(0, 3);

/** The four weeks as a whole, with the runs that began in them. */
export const finishOf = (startDate, allRuns, log) => {
  const [first, last] = [1, 4].map((week) => weekPeriod(startDate, week));
  const whole = { firstDay: first.firstDay, lastDay: last.lastDay };
  const runs = allRuns.filter(({ startDay }) => startDay >= whole.firstDay && startDay <= whole.lastDay);
  return {
    loggedDays: dailyMeans(within(log.entries, whole))?.loggedDays ?? 0,
    comparison: compareWeeks(first, last, log),
    habits: habitsToKeep(first, last, { ...log, today: addDays(last.lastDay, 1) }),
    runs,
    badges: runs.filter((run) => progressOf(run, log).isWon).length,
  };
};
