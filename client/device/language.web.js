export const deviceLanguage = () => (/^de\b/i.test(navigator.language) ? "de" : "en");

/** Screen readers and hyphenation follow the page's language. */
export const announceLanguage = (language) => {
  document.documentElement.lang = language;
};
