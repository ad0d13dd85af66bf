import { judgeWeek, meanOf } from "../coach/dayRules.js";
import { isLateCaffeine, lateHoursOf, minutesBetween, myDayOn } from "../coach/myDay.js";
import { drySpellOf } from "../coach/proposedPlan.js";
import { bestDayOf, compareWeeks } from "../coach/recap.js";
import { addDays, dateAt, wallTimeOf } from "../days.js";
import { groupBy, intakeOf, topSources } from "../drinks/intake.js";
import { alcoholFreeMl, volumesOf } from "../drinks/quality.js";
import { AMOUNT_ML } from "../limits.js";
import { biggestLever } from "../log/lever.js";
import { periodEnding, weeksToCompare, within } from "../log/statistics.js";
import { targetOn } from "../log/targets.js";

// `log` is that of coach/dayRules.js, with the `startDate`, the `catalogue`, and the entries of the `firstWeek`,
// which may lie before its own.

const today = (log) => periodEnding(log.today, 1);
const week = (log) => periodEnding(log.today, 7);
const fourWeeks = (log) => periodEnding(log.today, 28);
const wholeDays = (count) => (log) => periodEnding(addDays(log.today, -1), count);
const yesterday = wholeDays(1);

const groupsOf = (entries, key) => [...groupBy(entries, (entry) => entry[key]).values()];
const mostFrequent = (entries, key) => groupsOf(entries, key).sort((a, b) => b.length - a.length);

const amount = (entries, { targets, conditions }) => {
  const amountMl = volumesOf(entries).total;
  const targetMl = targetOn(targets, entries[0].day);
  const missingMl = conditions.hasFluidLimit ? 0 : Math.max(0, targetMl - amountMl);
  return {
    amountMl,
    targetMl,
    missingGlasses: Math.ceil(missingMl / AMOUNT_ML.default),
    isMet: !conditions.hasFluidLimit && alcoholFreeMl(entries) >= targetMl,
  };
};

/** The middle one of the days' first drinks. One in the two hours before waking counts: people get up early. */
const firstDrink = (entries, { myDays }) => {
  const minutesOf = (entry) =>
    (minutesBetween(myDayOn(myDays, entry.day).wakeTime, wallTimeOf(entry)) + 120) % 1440;
  const earliestFirst = (list) => [...list].sort((a, b) => minutesOf(a) - minutesOf(b));
  const firsts = earliestFirst(groupsOf(entries, "day").map((day) => earliestFirst(day)[0]));
  return { time: wallTimeOf(firsts[Math.floor((firsts.length - 1) / 2)]) };
};

const drySpell = (entries, log) => ({ spell: drySpellOf({ ...log, entries }) });

const weekend = (entries) => {
  const meanMl = (isWeekend) =>
    meanOf(
      groupsOf(entries, "day")
        .filter(([{ day }]) => [0, 6].includes(dateAt(day).getDay()) === isWeekend)
        .map((day) => volumesOf(day).total),
    );
  const [weekdayMl, weekendMl] = [meanMl(false), meanMl(true)];
  return weekdayMl && weekendMl && { weekdayMl, weekendMl };
};

const isSweet = ({ sweetener, sugarG100, milkSugarG100 }) => sweetener || sugarG100 > milkSugarG100;

const change = (_, log) => {
  const weeks = weeksToCompare(log.startDate, addDays(log.today, -1));
  if (!weeks) return null;
  const entries = [...log.firstWeek, ...within(log.entries, weeks.latest)];
  return { ...weeks, comparison: compareWeeks(weeks.first, weeks.latest, { ...log, entries }) };
};

/** For each name in FIGURES, the days that it is about and what it makes of their entries. */
const WORKINGS = {
  amountToday: [today, amount],
  amountYesterday: [yesterday, amount],
  usualAmount: [week, (entries) => ({ amountMl: mostFrequent(entries, "amountMl")[0][0].amountMl })],
  firstDrink: [week, firstDrink],
  drySpell: [wholeDays(14), drySpell],
  bestDay: [week, (_, log) => bestDayOf(week(log), log)],
  daysMet: [week, (_, log) => judgeWeek({ measure: "targetPct", bound: 100 }, week(log).firstDay, log)],
  weekend: [wholeDays(28), weekend],
  score: [week, volumesOf],
  usualDrinks: [
    week,
    (entries) => ({
      uses: mostFrequent(entries, "drinkId")
        .slice(0, 3)
        .map((group) => ({ entry: group[0], count: group.length })),
    }),
  ],
  sugarYesterday: [yesterday, intakeOf],
  sugarSource: [week, (entries) => ({ source: topSources(entries, "freeSugarG", 1)[0] ?? null })],
  sweetDrinks: [
    week,
    (entries) => ({ sweetMl: volumesOf(entries.filter(isSweet)).total, totalMl: volumesOf(entries).total }),
  ],
  lever: [fourWeeks, (entries, log) => ({ lever: biggestLever({ ...log, entries, lastDay: log.today }) })],
  caffeineToday: [today, intakeOf],
  lateCaffeine: [
    week,
    (entries, { myDays, today: day }) => ({
      caffeineMg: intakeOf(entries.filter((entry) => isLateCaffeine(entry, myDays))).caffeineMg,
      fromTime: lateHoursOf(myDayOn(myDays, day)).from,
    }),
  ],
  alcoholWeek: [week, intakeOf],
  change: [week, change],
};

/** One of the user's own figures, or null if the log holds nothing to work it out from. */
export const figureOf = (name, log) => {
  const [periodOf, workOut] = WORKINGS[name];
  const entries = within(log.entries, periodOf(log));
  return entries.length > 0 ? workOut(entries, log) : null;
};
