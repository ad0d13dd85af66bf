import { usualGreenDrink } from "@drinking-habit/core/coach/coachLine";
import { myDayOn, paceAt, referencesFor } from "@drinking-habit/core/coach/myDay";
import { addDays, dayOf, timeOf } from "@drinking-habit/core/days";
import { copyOfDrink } from "@drinking-habit/core/log/entries";
import { targetOn } from "@drinking-habit/core/log/targets";
import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useMemo } from "react";
import { readDayTotals } from "../storage/entries";
import { deleteGlass, readGlasses, saveGlasses } from "../storage/glasses";
import { endMoment, readMoments, saveMoments } from "../storage/moments";
import { readMyDays, saveMyDay } from "../storage/myDays";
import { deleteMySwap, readMySwap, saveMySwap } from "../storage/mySwap";
import { readPlanSwitches, updatePlanSwitches } from "../storage/planSwitches";
import { readProfile, saveProfile } from "../storage/profile";
import { useNow, useToday } from "./clock";
import { useContent } from "./content";
import { useDrinks } from "./drinks";
import { dayQuery, logQuery, useTodayEntries, useUses } from "./log";
import { useTargets } from "./profile";
import { commit, storedQuery, useSharedQueries } from "./queries";

const today = () => dayOf(new Date());

const withId = (item) => ({ id: randomUUID(), ...item });

export const planQuery = storedQuery(["plan"], async (db) => {
  const [myDays, switches, glasses, swap, moments] = await Promise.all([
    readMyDays(db),
    readPlanSwitches(db),
    readGlasses(db),
    readMySwap(db),
    readMoments(db, addDays(today(), -7)),
  ]);
  return { myDays, switches, glasses, swap, moments };
});

const usePlan = () => useSharedQueries().plan;

/** [{ fromDay, wakeTime, bedTime }], oldest first, and empty while the default holds. */
export const useMyDays = () => usePlan().myDays;

export const useMyDay = () => myDayOn(useMyDays(), useToday());

/** { isPregnant, hasFluidLimit } */
export const useConditions = () => usePlan().switches;

export const useWantsReminders = () => usePlan().switches.wantsReminders;

/** The content's references as they apply to this user; null while the content is missing. */
export const useReferences = () => {
  const { references } = useContent();
  const conditions = useConditions();
  return useMemo(() => references && referencesFor(references, conditions), [references, conditions]);
};

/** [{ id, name, amountMl }], smallest first. */
export const useGlasses = () => usePlan().glasses;

// An entry's copy of its drink is history. A plan's copy only stands in for a drink that is gone or has gained alcohol.
const withCurrentDrink = (item, { findDrink, drinkOf }) => {
  const found = findDrink(item.drinkId);
  const drink = found?.alcoholPct === 0 ? found : drinkOf(item);
  return { ...item, ...copyOfDrink(drink), drink };
};

/** Null, or the swap of core/coach/mySwap.js with the better `drink`. */
export const useMySwap = () => {
  const { swap } = usePlan();
  const drinks = useDrinks();
  return useMemo(() => swap && withCurrentDrink(swap, drinks), [swap, drinks]);
};

/** The moments' versions since a week ago, as core/coach/moments.js takes them, each with its `drink`. */
export const useMoments = () => {
  const { moments } = usePlan();
  const drinks = useDrinks();
  return useMemo(() => moments.map((moment) => withCurrentDrink(moment, drinks)), [moments, drinks]);
};

export const useTargetMl = () => targetOn(useTargets(), useToday());

/** The millilitres that an even pace has reached by now; null if a doctor limits the user's fluids. */
export const usePace = () => {
  const paceMl = paceAt(useMyDay(), useTargetMl(), timeOf(useNow()));
  return useConditions().hasFluidLimit ? null : paceMl;
};

/** Today's entries and, once read, yesterday's: the coach's hours reach across midnight. */
export const useLatestEntries = () => {
  const todays = useTodayEntries();
  const yesterdays = useQuery(dayQuery(addDays(useToday(), -1))).data;
  return useMemo(() => [...todays, ...(yesterdays ?? [])], [todays, yesterdays]);
};

/** The latest day before today that has an entry, if there is one. */
export const useLastLoggedDay = () => {
  const day = useToday();
  const query = logQuery({ lastDay: addDays(day, -1) }, "lastLoggedDay", (db) => readDayTotals(db, day, 1));
  return useQuery(query).data?.[0]?.day;
};

export const useUsualGreenDrink = () => {
  const uses = useUses();
  const { findDrink } = useDrinks();
  const hour = useNow().getHours();
  return useMemo(() => usualGreenDrink(uses, findDrink, hour), [uses, findDrink, hour]);
};

/** From today on, with the `moments` that move along and, if it moves too, the daily tip's `pushTime`. */
export const changeMyDay = ({ myDay, conditions, moments, pushTime }) =>
  commit(["plan", "profile"], async (db) => {
    await saveMyDay(db, { ...myDay, fromDay: today() });
    await updatePlanSwitches(db, conditions);
    await saveMoments(db, moments, today());
    if (pushTime) await saveProfile(db, { ...(await readProfile(db)), pushTime });
  });

export const switchReminders = (wantsReminders) =>
  commit(["plan"], (db) => updatePlanSwitches(db, { wantsReminders }));

export const planMoments = (moments) =>
  commit(["plan"], (db) => saveMoments(db, moments.map(withId), today()));

export const removeMoment = (id) => commit(["plan"], (db) => endMoment(db, id, today()));

export const saveGlass = (glass) => commit(["plan"], (db) => saveGlasses(db, [withId(glass)]));

export const removeGlass = (id) => commit(["plan"], (db) => deleteGlass(db, id));

export const takeSwap = (swap) => commit(["plan"], (db) => saveMySwap(db, swap));

export const endSwap = () => commit(["plan"], deleteMySwap);
