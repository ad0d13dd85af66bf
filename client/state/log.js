import { dayOf } from "@drinking-habit/core/days";
import { newEntry, newestFirst } from "@drinking-habit/core/log/entries";
import { streakToYesterday } from "@drinking-habit/core/log/streak";
import { randomUUID } from "expo-crypto";
import { useEffect, useMemo, useReducer } from "react";
import { withDatabase } from "../storage/database";
import { deleteEntry, readDayTotals, readEntries, readLastAmount, saveEntries } from "../storage/entries";
import { useToday } from "./clock";
import { useProfile } from "./profile";
import { createTopic } from "./topic";

const FIRST_STREAK_PAGE = 64;

/** { day, entries (that day's, newest first), toYesterday (the streak; null while loading), revision } */
const [Log, useLog] = createTopic();
const [LogActions, useLogActions] = createTopic();

const reducer = (state, action) => {
  switch (action.type) {
    case "written": {
      const { id, saved, touchedDays } = action;
      const others = state.entries.filter((entry) => entry.id !== id);
      return {
        ...state,
        entries: saved?.day === state.day ? [saved, ...others].sort(newestFirst) : others,
        revision: state.revision + 1,
        pastRevision: state.pastRevision + (touchedDays.some((day) => day !== state.day) ? 1 : 0),
      };
    }
    case "reloaded":
      return { ...state, ...action.log, revision: state.revision + 1, pastRevision: state.pastRevision + 1 };
    case "streakRead":
      return { ...state, toYesterday: action.toYesterday };
  }
};

/** Reads only as far back as the streak reaches. */
const readStreak = async (db, today, targets) => {
  for (let limit = FIRST_STREAK_PAGE; ; limit *= 64) {
    const streak = streakToYesterday(await readDayTotals(db, today, limit), targets);
    if (streak < limit) return streak;
  }
};

// Each action dispatches inside the database's queue, so the screen sees writes in their real order.
const actionsFor = (dispatch) => {
  const saveEntry = (entry, previous = entry) =>
    withDatabase(async (db) => {
      await saveEntries(db, [entry]);
      dispatch({ type: "written", id: entry.id, saved: entry, touchedDays: [entry.day, previous.day] });
      return entry;
    });

  return {
    saveEntry,
    addEntry: (fields) => saveEntry(newEntry({ ...fields, id: randomUUID(), now: new Date() })),
    removeEntry: (entry) =>
      withDatabase(async (db) => {
        await deleteEntry(db, entry.id);
        dispatch({ type: "written", id: entry.id, touchedDays: [entry.day] });
      }),
    reloadLog: () =>
      withDatabase(async (db) => {
        const day = dayOf(new Date());
        const entries = await readEntries(db, { firstDay: day, lastDay: day });
        dispatch({ type: "reloaded", log: { day, entries } });
      }),
    lastAmountOf: (drinkId) => withDatabase((db) => readLastAmount(db, drinkId)),
  };
};

export const LogProvider = ({ initialLog, children }) => {
  const [log, dispatch] = useReducer(reducer, {
    ...initialLog,
    toYesterday: null,
    revision: 0,
    pastRevision: 0,
  });
  const actions = useMemo(() => actionsFor(dispatch), []);
  const today = useToday();
  const { targets } = useProfile();
  const { day, pastRevision } = log;

  useEffect(() => {
    if (day !== today) actions.reloadLog();
  }, [day, today, actions]);

  useEffect(() => {
    if (targets.length === 0) return;
    withDatabase((db) => readStreak(db, day, targets)).then((toYesterday) =>
      dispatch({ type: "streakRead", toYesterday }),
    );
  }, [day, targets, pastRevision]);

  return (
    <LogActions value={actions}>
      <Log value={log}>{children}</Log>
    </LogActions>
  );
};

export { useLog, useLogActions };
