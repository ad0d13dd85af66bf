import { isMet } from "./targets.js";

/** The met days in a row that end yesterday. `totals` is [{ day, daysAgo, totalMl }] before today, newest first. */
export const streakToYesterday = (totals, targets) => {
  const gap = totals.findIndex(
    ({ day, daysAgo, totalMl }, index) => daysAgo !== index + 1 || !isMet(targets, day, totalMl),
  );
  return gap === -1 ? totals.length : gap;
};

/** Today extends the streak once it is met, and does not break it before. */
export const streakOf = (toYesterday, isTodayMet) => toYesterday + (isTodayMet ? 1 : 0);
