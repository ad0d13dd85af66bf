import Papa from "papaparse";
import { monthNamed, wordsIn } from "./months.js";

const BYTE_ORDER_MARK = "\uFEFF";
const LINE_END = "\r\n";

const SEPARATOR = /[,;\t]/;
const RISKY_START = /^[=+\-@＝＋－＠'#\s]/;
const TRUTH_VALUE = /^(true|false|wahr|falsch)$/i;
const PART_OF_A_VALUE = /^(e|t|am?|pm?)$/i;
// A spreadsheet that expects another separator would start a new cell here.
const INNER_FORMULA = /([,;\t\n])(?=['"]*[=+\-@])/g;
const GUARDED_INNER_FORMULA = /([,;\t\n])'(?=['"]*[=+\-@])/g;

const looksLikeValue = (text) =>
  TRUTH_VALUE.test(text) ||
  (/\d/.test(text) && wordsIn(text).every((word) => monthNamed(word) || PART_OF_A_VALUE.test(word)));

const needsGuard = (text) => RISKY_START.test(text) || looksLikeValue(text);

/** Puts an apostrophe before what a spreadsheet would take for a formula, a number or a date. */
const guardText = (text) => (needsGuard(text) ? "'" : "") + text.replace(INNER_FORMULA, "$1'");

/** The text that writeTable was given for this cell. */
export const unguardText = (cell) => {
  const text = cell.replace(GUARDED_INNER_FORMULA, "$1");
  return text.startsWith("'") && needsGuard(text.slice(1)) ? text.slice(1) : text;
};

/** Marks a cell that the program made, such as a date, to be written as it is. Never for users' text. */
export const literal = (text) => ({ literal: text });

const cellText = (cell, decimalMark) => {
  if (typeof cell === "number") return String(cell).replace(".", decimalMark);
  return typeof cell === "string" ? guardText(cell) : cell.literal;
};

/** CSV lines, each with its line end. A cell is a string, a number or a literal(). */
export const writeRows = (rows, { delimiter = ",", decimalMark = "." } = {}) => {
  if (rows.length === 0) return "";
  const texts = rows.map((row) => row.map((cell) => cellText(cell, decimalMark)));
  // Some spreadsheets split at every common separator at once.
  return (
    Papa.unparse(texts, { delimiter, newline: LINE_END, quotes: (text) => SEPARATOR.test(text) }) + LINE_END
  );
};

/** A whole CSV file. The byte order mark tells Excel that it is UTF-8. */
export const writeTable = (header, rows, format) => BYTE_ORDER_MARK + writeRows([header, ...rows], format);
