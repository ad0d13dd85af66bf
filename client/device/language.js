import { getLocales } from "expo-localization";

export const deviceLanguage = () => (getLocales()[0]?.languageCode === "de" ? "de" : "en");

/** Phones take the spoken language from the system. */
export const announceLanguage = () => {};
