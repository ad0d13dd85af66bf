import { addDays, daysFrom, wallTimeOf } from "../days.js";
import { intakeOf } from "../drinks/intake.js";
import { alcoholFreeMl, volumesOf } from "../drinks/quality.js";
import { within } from "../log/statistics.js";
import { targetOn } from "../log/targets.js";
import { nightOf } from "./myDay.js";

// A day's rule is { measure, bound, fromTime?, beforeTime? }. Challenges and habits are judged by such rules.
// `log` is { entries, today, targets, myDays, references, conditions }.

const sumOf = (substance) => (entries) => intakeOf(entries)[substance];

/**
 * What a rule can measure. A limit is kept by staying at or below its bound, any other by reaching it.
 * `isMore` asks for more fluid. `dayOf` names the day that an entry counts for, where that may be the one before.
 * `scale` is a day's reference amount, which makes grams and milligrams above a limit comparable.
 */
export const MEASURES = {
  targetPct: { isMore: true, of: (entries, targetMl) => (alcoholFreeMl(entries) * 100) / targetMl },
  amountMl: { isMore: true, of: alcoholFreeMl },
  greenMl: { isMore: true, of: (entries) => volumesOf(entries).green },
  score: { of: (entries) => volumesOf(entries).score ?? 0 },
  freeSugarG: { isLimit: true, of: sumOf("freeSugarG"), scale: ({ freeSugarDayG }) => freeSugarDayG.value },
  caffeineMg: { isLimit: true, of: sumOf("caffeineMg"), scale: ({ caffeineDayMg }) => caffeineDayMg.value },
  lateCaffeineMg: {
    isLimit: true,
    of: sumOf("caffeineMg"),
    scale: ({ caffeineNearBedtimeMg }) => caffeineNearBedtimeMg.value,
    dayOf: (entry, myDays) => entry.caffeineMg100 > 0 && nightOf(entry, myDays),
  },
  alcoholG: {
    isLimit: true,
    of: sumOf("alcoholG"),
    scale: ({ alcoholRiskyWeekG }) => alcoholRiskyWeekG.value / 7,
  },
};

const isInHours = ({ fromTime, beforeTime }, entry) => {
  const time = wallTimeOf(entry);
  return (!fromTime || time >= fromTime) && (!beforeTime || time < beforeTime);
};

const statusOf = ({ measure, bound }, { day, value, isHalfLogged, isLogged }, today) => {
  const { isLimit, isMore } = MEASURES[measure];
  const isKept = isLimit ? value <= bound : value >= bound;
  if (day > today) return "ahead";
  // No further drink can undo either of these.
  if (isMore && isKept) return "won";
  if (isLimit && !isKept) return "missed";
  if (day === today) return "open";
  if (isKept) return isHalfLogged ? "won" : "unlogged";
  return isLogged ? "missed" : "unlogged";
};

/** { day, value, targetMl, isLogged, status: "won" | "missed" | "unlogged" | "open" | "ahead" } */
export const judgeDay = (rule, day, { entries, today, targets, myDays }) => {
  const { of, dayOf } = MEASURES[rule.measure];
  const targetMl = targetOn(targets, day);
  const logged = entries.filter((entry) => entry.day === day);
  const counted = dayOf
    ? within(entries, { firstDay: day, lastDay: addDays(day, 1) }).filter(
        (entry) => dayOf(entry, myDays) === day,
      )
    : logged;
  const inHours = counted.filter((entry) => isInHours(rule, entry));
  const figures = {
    day,
    targetMl,
    value: of(inHours, targetMl),
    isLogged: logged.length > 0,
    isHalfLogged: alcoholFreeMl(logged) * 2 >= targetMl,
  };
  return { ...figures, status: statusOf(rule, figures, today) };
};

export const meanOf = (values) =>
  values.length > 0 ? values.reduce((sum, value) => sum + value, 0) / values.length : null;

/** Seven days by one rule. `judged` are those won or missed, and `mean` is their mean value. */
export const judgeWeek = (rule, firstDay, log) => {
  const days = daysFrom(firstDay, 7).map((day) => judgeDay(rule, day, log));
  const judged = days.filter(({ status }) => status === "won" || status === "missed");
  return {
    days,
    judged,
    daysWon: judged.filter(({ status }) => status === "won").length,
    mean: meanOf(judged.map(({ value }) => value)),
  };
};

/** How far a value falls short of a rule: 0 if it keeps it, 1 for all of a bound or a day's reference amount. */
export const shortfallOf = ({ measure, bound }, value, references) => {
  const { isLimit, scale } = MEASURES[measure];
  return Math.max(0, isLimit ? (value - bound) / scale(references) : (bound - value) / bound);
};

/** A doctor's limit on fluids rules out whatever asks for more. */
export const appliesTo = (rule, { hasFluidLimit }) => !(hasFluidLimit && MEASURES[rule.measure].isMore);
