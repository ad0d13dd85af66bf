import { addDays, isTime, wallTimeOf } from "../days.js";

// "My day" is { wakeTime, bedTime } and may cross midnight. All of it goes by the clock on the wall.

const DAY_MIN = 24 * 60;
const WIND_DOWN_MIN = 60;
const SHORTEST_DAY_MIN = 4 * 60;
const TIP_AFTER_WAKING_MIN = 3 * 60;
const PREGNANCY_CAFFEINE_DAY_MG = { value: 200, source: "EFSA 2015" };

export const LATE_CAFFEINE_MIN = 6 * 60;

export const SHIFTS = {
  day: { wakeTime: "07:00", bedTime: "23:00" },
  early: { wakeTime: "04:30", bedTime: "21:00" },
  late: { wakeTime: "09:00", bedTime: "01:00" },
  night: { wakeTime: "14:00", bedTime: "07:00" },
};

export const NO_CONDITIONS = { isPregnant: false, hasFluidLimit: false };

export const CONDITIONS = Object.keys(NO_CONDITIONS);

export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const withinDay = (minutes) => ((minutes % DAY_MIN) + DAY_MIN) % DAY_MIN;

export const addMinutes = (time, minutes) =>
  new Date(withinDay(minutesOf(time) + minutes) * 60_000).toISOString().slice(11, 16);

/** From one time forward to the next occurrence of another: 0 to 1,439. */
export const minutesBetween = (from, to) => withinDay(minutesOf(to) - minutesOf(from));

/** `myDays` is [{ fromDay, wakeTime, bedTime }], oldest first. Days before the first have the default. */
export const myDayOn = (myDays, day) => myDays.findLast(({ fromDay }) => fromDay <= day) ?? SHIFTS.day;

export const isSameMyDay = (a, b) => a.wakeTime === b.wakeTime && a.bedTime === b.bedTime;

/** The name of the shift with these times, if there is one. */
export const shiftOf = (myDay) => Object.keys(SHIFTS).find((name) => isSameMyDay(SHIFTS[name], myDay));

export const wakingMinutes = ({ wakeTime, bedTime }) => minutesBetween(wakeTime, bedTime);

/** The waking minutes up to an hour before bed. */
export const drinkingMinutes = (myDay) => wakingMinutes(myDay) - WIND_DOWN_MIN;

export const isAsleep = (myDay, time) => minutesBetween(myDay.wakeTime, time) >= wakingMinutes(myDay);

/** Returns { value: myDay } or { error: "incomplete" | "tooShort" }. */
export const checkMyDay = ({ wakeTime, bedTime }) => {
  if (!isTime(wakeTime) || !isTime(bedTime)) return { error: "incomplete" };
  const value = { wakeTime, bedTime };
  return wakingMinutes(value) < SHORTEST_DAY_MIN ? { error: "tooShort" } : { value };
};

/** The parts of a calendar day that `length` minutes from `time` cover: one or two [from, to], in minutes. */
export const spansOf = (time, length) => {
  const start = minutesOf(time);
  const end = start + length;
  return [...(end > DAY_MIN ? [[0, end - DAY_MIN]] : []), [start, Math.min(end, DAY_MIN)]];
};

/** The millilitres that an even pace has reached at `time`, counted from midnight like the day's amount. */
export const paceAt = (myDay, targetMl, time) => {
  const length = drinkingMinutes(myDay);
  const passed = spansOf(myDay.wakeTime, length).reduce(
    (sum, [from, to]) => sum + Math.max(0, Math.min(to, minutesOf(time)) - from),
    0,
  );
  return Math.round((targetMl * passed) / length);
};

/** The hours in which caffeine is late; `to` is not part of them. */
export const lateHoursOf = ({ bedTime }) => ({
  from: addMinutes(bedTime, -LATE_CAFFEINE_MIN),
  to: addMinutes(bedTime, LATE_CAFFEINE_MIN),
});

/** The night whose late hours an entry falls into, named by the day on which they begin; otherwise null. */
export const nightOf = (entry, myDays) => {
  const { from } = lateHoursOf(myDayOn(myDays, entry.day));
  const time = wallTimeOf(entry);
  if (minutesBetween(from, time) >= 2 * LATE_CAFFEINE_MIN) return null;
  return time >= from ? entry.day : addDays(entry.day, -1);
};

export const isLateCaffeine = (entry, myDays) => entry.caffeineMg100 > 0 && nightOf(entry, myDays) !== null;

/** A waking time for the daily tip if `time` lies in the sleeping hours; otherwise null. */
export const betterTipTime = (myDay, time) =>
  isAsleep(myDay, time) ? addMinutes(myDay.wakeTime, TIP_AFTER_WAKING_MIN) : null;

/** The content's references as they apply to this user. With `noAlcohol`, "none" replaces the alcohol bands. */
export const referencesFor = (references, { isPregnant }) =>
  isPregnant ? { ...references, caffeineDayMg: PREGNANCY_CAFFEINE_DAY_MG, noAlcohol: true } : references;
