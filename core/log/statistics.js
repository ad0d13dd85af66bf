import { isLateCaffeine, nightOf } from "../coach/myDay.js";
import { addDays, daysBetween, daysFrom, wallTimeOf } from "../days.js";
import { groupBy, intakeOf } from "../drinks/intake.js";
import { volumesOf } from "../drinks/quality.js";
import { isMet, targetOn } from "./targets.js";

export const PERIOD_DAYS = { day: 1, week: 7, fourWeeks: 28 };

export const periodEnding = (lastDay, length) => ({
  firstDay: addDays(lastDay, 1 - length),
  lastDay,
  length,
});

/**
 * The last days that paging leads to, or null, given the nearest logged days outside the period. Beyond today lie
 * only entries made with a wrong clock, so there it jumps from one to the next.
 */
export const adjacentLastDays = ({ period: { lastDay, length }, earlierDay, laterDay }, today) => {
  if (lastDay > today) return { earlier: earlierDay > today ? earlierDay : today, later: laterDay };
  return {
    earlier: earlierDay && addDays(lastDay, -length),
    later: lastDay === today ? laterDay : addDays(lastDay, Math.min(length, daysBetween(lastDay, today))),
  };
};

export const within = (entries, { firstDay, lastDay }) =>
  entries.filter(({ day }) => day >= firstDay && day <= lastDay);

const byDay = (entries) => groupBy(entries, (entry) => entry.day);

export const countDays = (entries) => byDay(entries).size;

/** One row for every day of the period, logged or not: its volumes, its own target and whether it was met. */
export const dailyAmounts = (entries, { firstDay, length }, targets) => {
  const groups = byDay(entries);
  return daysFrom(firstDay, length).map((day) => {
    const volumes = volumesOf(groups.get(day) ?? []);
    return { day, ...volumes, targetMl: targetOn(targets, day), met: isMet(targets, day, volumes.total) };
  });
};

/** Means over the days that have entries: a day without any is unknown, not a day without drinking. */
export const dailyMeans = (entries) => {
  const loggedDays = countDays(entries);
  if (loggedDays === 0) return null;
  const { total, score } = volumesOf(entries);
  const means = Object.entries({ amountMl: total, ...intakeOf(entries) }).map(([key, sum]) => [
    key,
    sum / loggedDays,
  ]);
  return { ...Object.fromEntries(means), score, loggedDays };
};

const DAY_PARTS = [
  { name: "morning", from: "05:00", to: "11:00" },
  { name: "midday", from: "11:00", to: "14:00" },
  { name: "afternoon", from: "14:00", to: "18:00" },
  { name: "evening", from: "18:00", to: "22:00" },
  { name: "night", from: "22:00", to: "05:00" },
];

const takenWithin = (entries, { from, to }) =>
  entries.filter((entry) => {
    const time = wallTimeOf(entry);
    return from < to ? time >= from && time < to : time >= from || time < to;
  });

export const volumesByDayPart = (entries) =>
  DAY_PARTS.map((part) => ({ ...part, ...volumesOf(takenWithin(entries, part)) }));

/** The days whose entries `lateNights` needs: a period's first and last night reach beyond it. */
export const withAdjoiningDays = ({ lastDay, length }) => periodEnding(addDays(lastDay, 1), length + 2);

/** The nights that got late caffeine in the period, each whole, oldest first: [{ night, caffeineMg }]. */
export const lateNights = (entries, period, myDays) => {
  const late = entries.filter((entry) => isLateCaffeine(entry, myDays));
  return [...groupBy(late, (entry) => nightOf(entry, myDays))]
    .filter(([, ofNight]) => within(ofNight, period).length > 0)
    .map(([night, ofNight]) => ({ night, caffeineMg: intakeOf(ofNight).caffeineMg }))
    .sort((a, b) => (a.night < b.night ? -1 : 1));
};

/** The periods of week 1 and of the latest days after it, seven at most; null while week 1 is still running. */
export const weeksToCompare = (startDate, today) => {
  const first = periodEnding(addDays(startDate, 6), 7);
  const daysSince = daysBetween(first.lastDay, today);
  return daysSince > 0 ? { first, latest: periodEnding(today, Math.min(7, daysSince)) } : null;
};

/**
 * The periods that weekly figures cover, oldest first. Weeks count back from `lastDay`. One without entries is unknown
 * and left out, and an unbroken log begins at its first entry.
 */
export const periodsCovered = (entries, lastDay) => {
  const runs = [];
  for (const day of [...byDay(entries).keys()].sort()) {
    const weeksBack = Math.floor(daysBetween(day, lastDay) / 7);
    if (runs.length > 0 && runs.at(-1).weeksBack - weeksBack <= 1) runs.at(-1).weeksBack = weeksBack;
    else runs.push({ firstDay: day, weeksBack });
  }
  return runs.map(({ firstDay, weeksBack }) => {
    const end = addDays(lastDay, -7 * weeksBack);
    const length = daysBetween(firstDay, end) + 1;
    return periodEnding(end, runs.length === 1 ? length : 7 * Math.ceil(length / 7));
  });
};

export const daysCovered = (entries, lastDay) =>
  periodsCovered(entries, lastDay).reduce((sum, { length }) => sum + length, 0);

/** Less than one week counts as one, so nothing is extrapolated. */
export const weeksCovered = (entries, lastDay) => Math.max(1, daysCovered(entries, lastDay) / 7);

export const alcoholRisk = (weeklyG, { alcoholLowRiskWeekG, alcoholRiskyWeekG }) => {
  if (weeklyG < alcoholLowRiskWeekG.value) return "low";
  return weeklyG > alcoholRiskyWeekG.value ? "risky" : "moderate";
};
