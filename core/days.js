import { addDays as addDaysToDate } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

// A "day" is a local calendar day as "YYYY-MM-DD", a "time" is "HH:MM". Both sort as text.

const twoDigits = (number) => String(number).padStart(2, "0");

export const dayOf = (date) =>
  `${String(date.getFullYear()).padStart(4, "0")}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

export const timeOf = (date) => `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;

/** The moment that a day and time name in the device's zone. */
export const dateAt = (day, time = "12:00") => new Date(`${day}T${time}`);

export const isDay = (text) => /^\d{4}-\d{2}-\d{2}$/.test(text) && dayOf(dateAt(text)) === text;

export const isTime = (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export const addDays = (day, count) => dayOf(addDaysToDate(dateAt(day), count));

export const daysBetween = (from, to) => differenceInCalendarDays(dateAt(to), dateAt(from));

export const daysFrom = (first, count) => Array.from({ length: count }, (_, index) => addDays(first, index));

/** What an entry keeps of its moment, so that travel and clock changes never move it. */
export const stampOf = (date) => ({
  takenAt: date.getTime(),
  utcOffsetMin: 0 - date.getTimezoneOffset(),
  day: dayOf(date),
});

/** The time that the clock showed where the entry was logged. */
export const wallTimeOf = ({ takenAt, utcOffsetMin }) =>
  new Date(takenAt + utcOffsetMin * 60_000).toISOString().slice(11, 16);
