/** German comes first: it stands in wherever a translation is missing. */
export const LANGUAGES = ["de", "en"];

export const supportedLanguage = (wanted) => (LANGUAGES.includes(wanted) ? wanted : LANGUAGES[0]);

/** The search aliases of an entry, which include its name in the other language. */
export const aliasesIn = (language, name, aliases) =>
  [...new Set([...aliases, name.de, name.en])].filter((alias) => alias !== name[language]);
