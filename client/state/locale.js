import { createContext, useContext, useEffect, useMemo, useReducer } from "react";
import { announceLanguage, deviceLanguage } from "../device/language";
import { saveSetting } from "../device/settings";
import { localeOf } from "../locales";

const Locale = createContext(null);

export const LocaleProvider = ({ initialChoice, children }) => {
  const [chosenLanguage, choose] = useReducer((_, language) => language, initialChoice);

  const value = useMemo(
    () => ({
      ...localeOf(chosenLanguage ?? deviceLanguage()),
      chosenLanguage,
      chooseLanguage: async (language) => {
        await saveSetting("language", language);
        choose(language);
      },
    }),
    [chosenLanguage],
  );

  useEffect(() => announceLanguage(value.language), [value.language]);

  return <Locale value={value}>{children}</Locale>;
};

/** { language, t (texts), format, chosenLanguage (null follows the device), chooseLanguage } */
export const useLocale = () => useContext(Locale);
