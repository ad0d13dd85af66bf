import { weeksToCompare } from "@drinking-habit/core/log/statistics";
import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { readEntries, readFirstDay } from "../storage/entries";
import { useToday } from "./clock";
import { logQuery } from "./log";
import { useProfile } from "./profile";

const readHistory = async (db, period, weeks) => {
  const [entries, firstDay, firstWeek, latestWeek] = await Promise.all([
    readEntries(db, period),
    readFirstDay(db),
    weeks && readEntries(db, weeks.first),
    weeks && readEntries(db, weeks.latest),
  ]);
  return { period, entries, firstDay, comparison: weeks && { firstWeek, latestWeek } };
};

/**
 * { period, entries, firstDay (of the whole log), comparison }. It keeps the previous period until the next is
 * read, and does no work while its screen is covered.
 */
export const useHistory = (period) => {
  const { startDate } = useProfile();
  const today = useToday();
  const weeks = period.length > 1 && period.lastDay === today ? weeksToCompare(startDate, today) : null;
  return useQuery({
    ...logQuery({}, ["history", period, weeks], (db) => readHistory(db, period, weeks)),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  }).data;
};
