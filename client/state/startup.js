import { dayOf } from "@drinking-habit/core/days";
import { createContext, useContext } from "react";
import { loadFonts } from "../device/fonts";
import { readSetting } from "../device/settings";
import { contentQuery } from "./content";
import { customDrinksQuery } from "./drinks";
import { dayQuery, usesQuery } from "./log";
import { planQuery } from "./plan";
import { profileQuery } from "./profile";
import { loadTogether, queryClient } from "./queries";

/** Forgets what was read before, and reads what the first screen needs: these queries always have their data. */
export const loadStartup = async () => {
  queryClient.getQueryCache().clear();
  const queries = [
    profileQuery,
    contentQuery,
    customDrinksQuery,
    dayQuery(dayOf(new Date())),
    usesQuery,
    planQuery,
  ];
  const [chosenLanguage] = await Promise.all([readSetting("language"), loadFonts(), loadTogether(queries)]);
  return { chosenLanguage };
};

export const Restart = createContext(null);

/** `restart(whileStopped?)` unmounts the app, runs the optional async task, and starts again from what is stored. */
export const useRestart = () => useContext(Restart);
