import { useEffect, useMemo, useReducer } from "react";
import { announceLanguage, deviceLanguage } from "../device/language";
import { saveSetting } from "../device/settings";
import { localeOf } from "../locales";
import { createTopic, merge } from "./topic";

/** { language, t (texts), format, chosenLanguage (null follows the device), chooseLanguage } */
const [Locale, useLocale] = createTopic();

export const LocaleProvider = ({ initialChoice, children }) => {
  const [{ chosenLanguage }, update] = useReducer(merge, { chosenLanguage: initialChoice });

  const value = useMemo(
    () => ({
      ...localeOf(chosenLanguage ?? deviceLanguage()),
      chosenLanguage,
      chooseLanguage: async (language) => {
        await saveSetting("language", language);
        update({ chosenLanguage: language });
      },
    }),
    [chosenLanguage],
  );

  useEffect(() => announceLanguage(value.language), [value.language]);

  return <Locale value={value}>{children}</Locale>;
};

export { useLocale };
