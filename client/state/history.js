import { weeksToCompare, withAdjoiningDays, within } from "@drinking-habit/core/log/statistics";
import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { readEntries, readNearestDays } from "../storage/entries";
import { useToday } from "./clock";
import { logQuery } from "./log";
import { useProfile } from "./profile";

const readHistory = async (db, period, weeks) => {
  const [nearbyEntries, nearestDays, firstWeek] = await Promise.all([
    readEntries(db, withAdjoiningDays(period)),
    readNearestDays(db, period),
    weeks && readEntries(db, weeks.first),
  ]);
  const entries = within(nearbyEntries, period);
  const comparison = weeks && {
    firstWeek,
    latestDays: within(entries, weeks.latest),
    dayCount: weeks.latest.length,
  };
  return { period, entries, nearbyEntries, ...nearestDays, comparison };
};

/**
 * { period, entries, nearbyEntries (with a day to either side), earlierDay, laterDay, comparison }. It keeps the
 * previous period until the next is read, and does no work while its screen is covered.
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
