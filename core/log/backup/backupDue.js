import { addDays } from "../../days.js";
import { PROGRAMME_DAYS } from "../../learning/programmeDay.js";

const PAUSE_DAYS = 31;

/** A backup is suggested at the finish, and then a month after the last one or the last closed suggestion. */
export const isBackupDue = ({ startDate, today, lastBackup, closedDays }) => {
  const finish = addDays(startDate, PROGRAMME_DAYS);
  // A day in the future comes from a wrong clock, and must not silence the suggestion for years.
  const isRecent = (day) => day >= finish && day > addDays(today, -PAUSE_DAYS) && day <= addDays(today, 1);
  return today >= finish && ![lastBackup ?? "", ...closedDays].some(isRecent);
};
