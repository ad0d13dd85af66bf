import { dateAt, dayOf, timeOf } from "@drinking-habit/core/days";
import { roundIntake } from "@drinking-habit/core/drinks/intake";

/** Numbers and dates for one locale. Formatters are costly to make, so each is made on first use. */
export const formatFor = (tag) => {
  const made = new Map();
  const formatter = (Kind, options) => {
    const key = JSON.stringify(options);
    if (!made.has(key)) made.set(key, new Kind(tag, options));
    return made.get(key);
  };
  const number = (value, digits = 0, useGrouping = true) =>
    formatter(Intl.NumberFormat, { maximumFractionDigits: digits, useGrouping }).format(value);
  // A line that ended after the "6." of a German date would read as a sentence's end.
  const day = (options) => (value) =>
    formatter(Intl.DateTimeFormat, options)
      .format(dateAt(value))
      .replace(/(\d\.) /, "$1\u00a0");
  const wholeDay = day({ weekday: "short", day: "numeric", month: "short", year: "numeric" });

  const measure = (unit) => (value) => `${number(value, Math.abs(value) < 10 ? 1 : 0)}\u00a0${unit}`;

  return {
    number,
    /** A number as it goes into a text field. */
    typed: (value) => number(value, 10, false),
    ml: (value) => `${number(value)}\u00a0ml`,
    grams: measure("g"),
    /** An amount of "freeSugarG", "caffeineMg" or "alcoholG" with its unit, never rounded onto one of `references`. */
    substance: (name, value, references) =>
      `${number(roundIntake(name, value, references), 1)}\u00a0${name === "caffeineMg" ? "mg" : "g"}`,
    score: (score) => String(score ?? "–"),
    range: ({ min = 0, max }) => ({ min: number(min), max: number(max) }),
    longDay: day({ weekday: "long", day: "numeric", month: "long" }),
    shortDay: day({ weekday: "short", day: "numeric", month: "short" }),
    dayAndMonth: day({ day: "numeric", month: "short" }),
    fullDate: day({ day: "numeric", month: "short", year: "numeric" }),
    /** An instant in the device's time zone. */
    dateAndTime: (instant) => `${wholeDay(dayOf(new Date(instant)))}, ${timeOf(new Date(instant))}`,
    weekday: day({ weekday: "short" }),
  };
};
