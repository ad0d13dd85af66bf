import { weeksToCompare } from "@drinking-habit/core/log/statistics";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { withDatabase } from "../storage/database";
import { readEntries, readFirstDay } from "../storage/entries";
import { useToday } from "./clock";
import { useLog } from "./log";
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
 * { period, entries, firstDay (of the whole log), comparison } for a memoised period, or { error }. It keeps the
 * previous period until the next is read, and does no work while its screen is covered.
 */
export const useHistory = (period) => {
  const [history, setHistory] = useState(null);
  const { revision } = useLog();
  const { startDate } = useProfile().profile;
  const today = useToday();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    const weeks = period.length > 1 && period.lastDay === today ? weeksToCompare(startDate, today) : null;
    withDatabase((db) => readHistory(db, period, weeks)).then(setHistory, (error) => setHistory({ error }));
  }, [period, revision, startDate, today, isFocused]);

  return history;
};
