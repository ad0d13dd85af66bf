import * as de from "./de";
import * as en from "./en";
import { formatFor } from "./format";

// Functions, so that only the language in use is evaluated.
const LOCALES = {
  de: () => ({ t: de, format: formatFor("de-DE") }),
  en: () => ({ t: en, format: formatFor("en-GB") }),
};

export const localeOf = (language) => ({ language, ...LOCALES[language]() });
