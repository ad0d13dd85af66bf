import { LOOK_BACK_DAYS } from "@drinking-habit/core/coach/challenges";
import { periodEnding, weeksToCompare, withAdjoiningDays, within } from "@drinking-habit/core/log/statistics";
import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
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
  const hasAlcohol = entries.some(({ alcoholPct }) => alcoholPct > 0);
  const lookBack = hasAlcohol ? await readEntries(db, periodEnding(period.lastDay, LOOK_BACK_DAYS + 1)) : [];
  return { period, entries, nearbyEntries, lookBack, comparison, ...nearestDays };
};

/**
 * { period, entries, nearbyEntries (with a day to either side), lookBack (the weeks that tell whether the period's
 * alcohol is part of heavy drinking), comparison, earlierDay, laterDay }. It keeps the previous period until the next
 * is read, and does no work while its screen is covered.
 */
export const useHistory = (period) => {
  const { startDate } = useProfile();
  const today = useToday();
  const weeks = period.length > 1 && period.lastDay === today ? weeksToCompare(startDate, today) : null;
  const isFocused = useIsFocused();
  const { data } = useQuery({
    ...logQuery({}, ["history", period, weeks], (db) => readHistory(db, period, weeks)),
    placeholderData: keepPreviousData,
    subscribed: isFocused,
  });
  // Even unsubscribed, a query hands over what another screen has read.
  const [shown, setShown] = useState();
  if (isFocused && shown !== data) setShown(data);
  return isFocused ? data : shown;
};
