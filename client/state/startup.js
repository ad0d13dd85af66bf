import { dayOf } from "@drinking-habit/core/days";
import { loadFonts } from "../device/fonts";
import { readSetting } from "../device/settings";
import { readContentCache } from "../storage/content";
import { readCustomDrinks } from "../storage/customDrinks";
import { withDatabase } from "../storage/database";
import { readEntries, readUses } from "../storage/entries";
import { readProfile } from "../storage/profile";
import { readTargets } from "../storage/targets";

const readStored = async (db) => {
  const day = dayOf(new Date());
  const [profile, targets, contentCache, customDrinks, entries, uses] = await Promise.all([
    readProfile(db),
    readTargets(db),
    readContentCache(db),
    readCustomDrinks(db),
    readEntries(db, { firstDay: day, lastDay: day }),
    readUses(db),
  ]);
  return { profile, targets, contentCache, customDrinks, uses, log: { day, entries } };
};

/** Everything that the first screen needs. */
export const loadStartup = async () => {
  const [stored, chosenLanguage] = await Promise.all([
    withDatabase(readStored),
    readSetting("language"),
    loadFonts(),
  ]);
  return { ...stored, chosenLanguage };
};
