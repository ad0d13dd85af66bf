import { addDays } from "@drinking-habit/core/days";
import { volumesOf } from "@drinking-habit/core/drinks/quality";
import { changedFields, newEntry } from "@drinking-habit/core/log/entries";
import { streakOf, streakToYesterday } from "@drinking-habit/core/log/streak";
import { isMet } from "@drinking-habit/core/log/targets";
import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { afterNextFrame } from "../device/frames";
import { withDatabase } from "../storage/database";
import {
  deleteEntry,
  readDayTotals,
  readEntries,
  readEntry,
  readUses,
  saveEntries,
} from "../storage/entries";
import { useToday } from "./clock";
import { useTargets } from "./profile";
import { queryClient, storedQuery } from "./queries";

const FIRST_STREAK_PAGE = 64;
const UNUSED_KEPT_MS = 60_000;
const URGENT = "urgent";
const NONE = [];

/**
 * The options for any query on the log. It is read again when an entry changes from `firstDay` to `lastDay`;
 * leave either out for an open end. `details` tell it from other queries on the same days.
 */
export const logQuery = ({ firstDay, lastDay }, details, read) => ({
  ...storedQuery(["entries", { firstDay, lastDay }, details], read),
  gcTime: UNUSED_KEPT_MS,
});

/** The entries from `firstDay` to `lastDay`, newest first. */
export const entriesQuery = (period) => logQuery(period, "list", (db) => readEntries(db, period));

export const dayQuery = (day) => entriesQuery({ firstDay: day, lastDay: day });

export const useTodayEntries = () => useQuery(dayQuery(useToday())).data ?? NONE;

export const urgentDayQuery = (day) => {
  const period = { firstDay: day, lastDay: day };
  return logQuery(period, URGENT, (db) => readEntries(db, period));
};

/** Today's entries for the figures that answer a tap. They show a change one frame before all else. */
export const useUrgentEntries = () => useQuery(urgentDayQuery(useToday())).data ?? NONE;

export const usesQuery = logQuery({}, "uses", readUses);

/** What the user has logged lately, as core/log/usualDrinks.js takes it. */
export const useUses = () => useQuery(usesQuery).data ?? NONE;

/** The streak up to yesterday. It reads only as far back as that reaches. */
const streakQuery = (today, targets) =>
  logQuery({ lastDay: addDays(today, -1) }, ["streak", targets], async (db) => {
    for (let limit = FIRST_STREAK_PAGE; ; limit *= 64) {
      const streak = streakToYesterday(await readDayTotals(db, today, limit), targets);
      if (streak < limit) return streak;
    }
  });

/** Null while it loads. */
export const useStreak = () => {
  const today = useToday();
  const targets = useTargets();
  const totalMl = volumesOf(useUrgentEntries()).total;
  const { data } = useQuery(streakQuery(today, targets));
  return data === undefined ? null : streakOf(data, isMet(targets, today, totalMl));
};

const refreshDays = async (...days) => {
  const refresh = (isUrgent) =>
    queryClient.invalidateQueries({
      queryKey: ["entries"],
      predicate: ({ queryKey: [, { firstDay, lastDay }, details] }) =>
        isUrgent === (details === URGENT) &&
        days.some((day) => day >= (firstDay ?? day) && day <= (lastDay ?? day)),
    });
  await refresh(true);
  await new Promise(afterNextFrame);
  await refresh(false);
};

// Each of these writes is one statement, and so needs no transaction.

export const saveEntry = async (entry) => {
  await withDatabase((db) => saveEntries(db, [entry]));
  await refreshDays(entry.day);
  return entry;
};

/** `fields` is { drink, amountMl }, with a `stamp` unless it is for now. The same `id` twice makes one entry. */
export const addEntry = (fields) => saveEntry(newEntry({ id: randomUUID(), now: new Date(), ...fields }));

/** Resolves with { entry, previous }: the entry as it is now, and the values that the change replaced. */
export const changeEntry = async (id, changes) => {
  const stored = await withDatabase(async (db) => {
    const entry = await readEntry(db, id);
    await saveEntries(db, [{ ...entry, ...changes }]);
    return entry;
  });
  const entry = { ...stored, ...changes };
  await refreshDays(stored.day, entry.day);
  return { entry, previous: changedFields(entry, stored) };
};

/** Resolves with the entry as it was stored. */
export const removeEntry = async (id) => {
  const stored = await withDatabase(async (db) => {
    const entry = await readEntry(db, id);
    await deleteEntry(db, id);
    return entry;
  });
  await refreshDays(stored.day);
  return stored;
};
