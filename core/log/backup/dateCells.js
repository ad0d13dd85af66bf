import { monthNamed, wordsIn } from "../../csv/months.js";
import { isDay } from "../../days.js";
import { DAY_MS } from "./timeCells.js";

const MIDNIGHT = /[ t](0?0:00(:00([.,]0+)?)?z?|12:00(:00)?\sam)$/i;
const THREE_NUMBERS = /^(\d{1,4})([./-]) ?(\d{1,2})\2 ?(\d{1,4})$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const SERIAL = /^\d{5}$/;
const SERIAL_OF_1970 = 25_569;
const LONGEST_DATE = 50;

/** The UTC calendar day of an instant. */
export const utcDayOf = (epochMs) => new Date(epochMs).toISOString().slice(0, 10);

const dayFrom = (year, month, date) => {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const day = `${fullYear}-${String(month).padStart(2, "0")}-${date.padStart(2, "0")}`;
  return day >= "1970" && isDay(day) ? day : undefined;
};

const spelledDay = (text) => {
  const months = wordsIn(text).map(monthNamed).filter(Boolean);
  const numbers = text.match(/\d+/g) ?? [];
  if (months.length !== 1 || numbers.length !== 2) return undefined;
  const [date, year] = numbers[0].length === 4 ? numbers.reverse() : numbers;
  return dayFrom(year, months[0], date);
};

const readingsOf = (text) => {
  if (SERIAL.test(text)) {
    return { certain: text >= SERIAL_OF_1970 ? utcDayOf((text - SERIAL_OF_1970) * DAY_MS) : undefined };
  }
  if (COMPACT.test(text)) return { certain: dayFrom(...COMPACT.exec(text).slice(1)) };
  const [, first, separator, second, third] = THREE_NUMBERS.exec(text) ?? [];
  if (!first) return { certain: spelledDay(text) };
  if (first.length === 4) return { certain: dayFrom(first, second, third) };
  // No region that writes dots puts the month first.
  if (separator === ".") return { certain: dayFrom(third, second, first) };
  return {
    dayFirst: dayFrom(third, second, first),
    monthFirst: dayFrom(third, first, second),
    yearFirst: separator === "-" ? dayFrom(first, second, third) : undefined,
  };
};

/**
 * Reads a date as far as the cell alone allows. Returns { error: "blank" | "notADate" } or { value }, which is
 * { certain: day }, or the day that each order of its numbers would mean: { dayFirst?, monthFirst?, yearFirst? }.
 */
export const readDateCell = (text) => {
  if (text === "") return { error: "blank" };
  const value = text.length > LONGEST_DATE ? {} : readingsOf(text.replace(MIDNIGHT, ""));
  return Object.values(value).some(Boolean) ? { value } : { error: "notADate" };
};

const ORDERS = ["dayFirst", "monthFirst", "yearFirst"];

/** Works out from all of a file's dates in which order it writes day, month and year. */
export const createDateOrder = () => {
  let possible = ORDERS;
  return {
    /** Takes readings that are not certain. `exportedDay` is the day by the row's exact instant, if it has one. */
    learnFrom: (readings, exportedDay) => {
      const confirmed = ORDERS.filter((order) => readings[order] && readings[order] === exportedDay);
      possible = possible.filter((order) => (confirmed.length ? confirmed.includes(order) : readings[order]));
    },
    /** The one day that the readings can mean in this file, or undefined. */
    dayFor: (readings) => {
      if (readings.certain) return readings.certain;
      // A file that contradicts itself says nothing about order.
      const days = (possible.length ? possible : ORDERS).map((order) => readings[order]).filter(Boolean);
      return days.every((day) => day === days[0]) ? days[0] : undefined;
    },
  };
};
