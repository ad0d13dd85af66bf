import { dayOf } from "@drinking-habit/core/days";
import { useQuery } from "@tanstack/react-query";
import { createContext, useContext, useMemo } from "react";
import { loadFonts } from "../device/fonts";
import { readSetting } from "../device/settings";
import { contentQuery } from "./content";
import { customDrinksQuery } from "./drinks";
import { dayQuery, urgentDayQuery, usesQuery } from "./log";
import { planQuery } from "./plan";
import { profileQuery } from "./profile";
import { queryClient, SharedQueries } from "./queries";

/** Forgets what was read before, and reads what the first screen needs: these queries always have their data. */
export const loadStartup = async () => {
  queryClient.getQueryCache().clear();
  const today = dayOf(new Date());
  const reads = [
    profileQuery,
    contentQuery,
    customDrinksQuery,
    urgentDayQuery(today),
    dayQuery(today),
    usesQuery,
    planQuery,
  ].map((query) => queryClient.fetchQuery(query));
  const [chosenLanguage] = await Promise.all([readSetting("language"), loadFonts(), ...reads]);
  return { chosenLanguage };
};

/** Needs loadStartup to have finished. */
export const SharedQueriesProvider = ({ children }) => {
  const { profile, targets } = useQuery(profileQuery).data;
  const content = useQuery(contentQuery).data;
  const customDrinks = useQuery(customDrinksQuery).data;
  const plan = useQuery(planQuery).data;
  const value = useMemo(
    () => ({ profile, targets, content, customDrinks, plan }),
    [profile, targets, content, customDrinks, plan],
  );
  return <SharedQueries value={value}>{children}</SharedQueries>;
};

export const Restart = createContext(null);

/** `restart(whileStopped?)` unmounts the app, runs the optional async task, and starts again from what is stored. */
export const useRestart = () => useContext(Restart);
