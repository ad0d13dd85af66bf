import { addDays, daysBetween, isDay } from "../days.js";
import { START_DAYS } from "../limits.js";

export const PROGRAMME_DAYS = 28;

/** Where the participant stands: before the start, on day 1-28, or past it. */
export const programmeDayOf = (startDate, today) => {
  const dayNumber = daysBetween(startDate, today) + 1;
  if (dayNumber < 1) return { phase: "upcoming", dayNumber, daysToGo: 1 - dayNumber };
  if (dayNumber > PROGRAMME_DAYS) return { phase: "completed", dayNumber };
  return { phase: "running", dayNumber, week: Math.ceil(dayNumber / 7) };
};

/** The whole weeks since the start. They go on after the fourth. */
export const weeksOver = (startDate, today) => Math.max(0, Math.floor(daysBetween(startDate, today) / 7));

export const startDateRange = (today) => ({
  min: addDays(today, -START_DAYS.back),
  max: addDays(today, START_DAYS.ahead),
});

export const isAllowedStartDate = (day, today) => {
  const { min, max } = startDateRange(today);
  return isDay(day) && day >= min && day <= max;
};
