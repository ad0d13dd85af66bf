import { addDays } from "../days.js";
import { NOTE_MAX } from "../limits.js";
import { PROGRAMME_DAYS, programmeDayOf } from "./programmeDay.js";

const DAYS_A_WEEK = 7;

/**
 * The training as it stands today. Each unit gains its `key`, `dayNumber`, `date`, `isLocked`, `isToday` and
 * `isDone`. `currentWeek` is the first before the start and the last after the end.
 */
export const trainingOf = (trainingUnits, { startDate, today, doneKeys }) => {
  const position = programmeDayOf(startDate, today);
  const units = trainingUnits
    .map((unit) => {
      const key = `${unit.week}-${unit.day}`;
      const dayNumber = (unit.week - 1) * DAYS_A_WEEK + unit.day;
      const isLocked = dayNumber > position.dayNumber;
      return {
        ...unit,
        key,
        dayNumber,
        date: addDays(startDate, dayNumber - 1),
        isLocked,
        isToday: dayNumber === position.dayNumber,
        isDone: doneKeys.includes(key),
      };
    })
    .sort((a, b) => a.dayNumber - b.dayNumber);

  return {
    position,
    units,
    currentWeek: Math.ceil(Math.min(Math.max(position.dayNumber, 1), PROGRAMME_DAYS) / DAYS_A_WEEK),
    weeks: [...new Set(units.map(({ week }) => week))].map((week) => ({
      week,
      units: units.filter((unit) => unit.week === week),
    })),
  };
};

export const countDone = (units) => units.filter(({ isDone }) => isDone).length;

/** Checks a typed note, which may be empty. Returns { value } or { error: "tooLong" }. */
export const checkNote = (typed) => {
  const value = typed
    .replace(/\r\n?/g, "\n")
    .replace(/(?!\n)[\p{Cc}\p{Cs}]/gu, " ")
    .trim();
  return [...value].length > NOTE_MAX ? { error: "tooLong" } : { value };
};
