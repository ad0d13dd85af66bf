import { daysBetween } from "../days.js";

const FIRST_DAY = "2024-01-01";

/** The tip of a day. It depends on the date alone, so that push and screen agree. Null without tips. */
export const tipFor = (day, tips) => {
  if (tips.length === 0) return null;
  return tips.at(daysBetween(FIRST_DAY, day) % tips.length);
};
