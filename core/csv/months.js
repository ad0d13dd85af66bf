const MONTH_NAMES = [
  "jan januar january jän jänner",
  "feb februar february",
  "mar march mär märz mrz",
  "apr april",
  "may mai",
  "jun june juni",
  "jul july juli",
  "aug august",
  "sep sept september",
  "oct october okt oktober",
  "nov november",
  "dec december dez dezember",
];

const MONTHS = new Map(
  MONTH_NAMES.flatMap((names, index) => names.split(" ").map((name) => [name, index + 1])),
);

/** 1 to 12 for a month as German and English spreadsheets spell it, else undefined. */
export const monthNamed = (word) => MONTHS.get(word.toLowerCase());

export const wordsIn = (text) => text.match(/\p{L}+/gu) ?? [];
