import { addDays } from "@drinking-habit/core/days";
import { LOOK_BACK_DAYS } from "@drinking-habit/core/coach/challenges";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useToday } from "./clock";
import { dayQuery, entriesQuery } from "./log";
import { useConditions, useMyDays, useReferences } from "./plan";
import { useTargets } from "./profile";

/** A period of the log as core/coach/dayRules.js takes it. Undefined while it loads. */
export const useCoachLog = ({ firstDay, lastDay }) => {
  const today = useToday();
  const targets = useTargets();
  const myDays = useMyDays();
  const conditions = useConditions();
  const references = useReferences();
  const hasToday = lastDay >= today;
  // Today is read apart and only for a screen in view, so that logging a drink costs no further read.
  const past = useQuery(entriesQuery({ firstDay, lastDay: hasToday ? addDays(today, -1) : lastDay })).data;
  const latest = useQuery({ ...dayQuery(today), subscribed: useIsFocused() && hasToday }).data;
  const todays = hasToday ? latest : null;

  return useMemo(() => {
    if (!past || todays === undefined || !references) return undefined;
    return { entries: [...(todays ?? []), ...past], today, targets, myDays, conditions, references };
  }, [past, todays, today, targets, myDays, conditions, references]);
};

/** Today and the four weeks before. */
export const useRecentLog = () => {
  const today = useToday();
  return useCoachLog({ firstDay: addDays(today, -LOOK_BACK_DAYS), lastDay: today });
};
