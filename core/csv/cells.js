import { readDecimal, readMillilitres } from "../numbers.js";
import { monthNamed, wordsIn } from "./months.js";

const YES = ["yes", "y", "ja", "j", "true", "wahr", "1"];
const NO = ["no", "n", "nein", "false", "falsch", "0"];

const NUMERIC_DATE = /^\d{1,4}([./-])\d{1,2}\1(\d{1,2}|\d{4})?($|[ T])|^\d{1,2}[/-]\d{1,4}$|^\d{1,2}:\d\d/;
// Days since 1900, as a date of this century shows once its cell is formatted as a number.
const DATE_SERIAL = /^[3-7]\d{4}([.,]0+)?$/;
const SCIENTIFIC = /^\d+([.,]\d+)?e[-+]?\d+$/i;
const ONE_GROUP_OF_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}(?!\d)/;
const SPACE_BETWEEN_DIGITS = /\d\s+(?!\d{3}(?!\d))\d/;
const LONGEST_NUMBER = 400;

const looksLikeDate = (text) =>
  NUMERIC_DATE.test(text) || (/\d/.test(text) && wordsIn(text).some(monthNamed));

const readNumberCell = (text, read) => {
  if (text.length > LONGEST_NUMBER) return { error: "notANumber" };
  if (looksLikeDate(text)) return { error: "becameDate" };
  if (SPACE_BETWEEN_DIGITS.test(text)) return { error: "notANumber" };
  const result = read(SCIENTIFIC.test(text) ? decimalText(Number(text.replace(",", "."))) : text);
  return result.error === "outOfRange" && DATE_SERIAL.test(text) ? { error: "becameDate" } : result;
};

/** A number with all its digits and no exponent. */
const decimalText = (number) => {
  const [digits, exponent] = String(number).split("e-");
  return exponent ? `0.${"0".repeat(exponent - 1)}${digits.replace(".", "")}` : digits;
};

/** Returns { value: boolean } or { error: "blank" | "notYesNo" }. */
export const readYesNoCell = (text) => {
  const word = text.toLowerCase();
  if (YES.includes(word)) return { value: true };
  if (NO.includes(word)) return { value: false };
  return { error: word === "" ? "blank" : "notYesNo" };
};

/**
 * Reads a cell as readDecimal does, with its options. "1.000" is ambiguous only where the range allows a thousand.
 * Returns what readDecimal does, or { error: "becameDate" | "ambiguousNumber" }.
 */
export const readDecimalCell = (text, options) =>
  readNumberCell(text, (number) => {
    const result = readDecimal(number, options);
    const couldBeThousands =
      ONE_GROUP_OF_THOUSANDS.test(number) && !readDecimal(number.replace(/[.,]/, ""), options).error;
    return couldBeThousands && !result.error ? { error: "ambiguousNumber" } : result;
  });

/** Returns what readMillilitres does, or { error: "becameDate" }. */
export const readMillilitresCell = (text, range) =>
  // A spreadsheet's number format gives "1.500,00" and "1,500.00".
  readNumberCell(text, (number) => readMillilitres(number.replace(/([.,]\d{3})[.,]00?$/, "$1"), range));
