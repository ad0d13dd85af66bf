import { IANAZone, Info } from "luxon";
import { z } from "zod";
import { isDay, isTime } from "../../../core/days.js";
import { createDateOrder, readDateCell } from "../../../core/log/backup/dateCells.js";
import { DEFAULT_TIME_ZONE } from "../../../core/services/chatHours.js";
import { isAllowedLink } from "../../../core/services/links.js";
import { MARKDOWN_MAX } from "../limits.js";
import { quoted } from "../problems.js";

// The schemas that the YAML files share. Every value arrives as text. A message continues the key's name.

/** The arguments of a zod refinement that fails with this message and remedy. */
export const fault = (message, remedy) => ({ message, params: { remedy } });

/** Text that `read` turns into a value, or refuses by returning null. */
export const field = (read, what, remedy) =>
  z
    .string()
    .trim()
    .transform((text, context) => {
      const value = text === "" ? null : read(text);
      if (value !== null) return value;
      context.addIssue({ code: "custom", ...fault(`is ${quoted(text)}, which is not ${what}`, remedy) });
      return z.NEVER;
    });

export const fieldWhere = (isValid, what, remedy) =>
  field((text) => (isValid(text) ? text : null), what, remedy);

export const matching = (pattern, what, remedy) => fieldWhere((text) => pattern.test(text), what, remedy);

export const oneOf = (names, what) =>
  field(
    (text) => names.find((name) => name.toLowerCase() === text.toLowerCase()) ?? null,
    what,
    `Use one of these: ${names.join(", ")}.`,
  );

/** A group with exactly these keys. The message for any other key lists them. */
export const group = (shape) => z.strictObject(shape, { error: () => Object.keys(shape).join(", ") });

export const isBlank = (value) => value == null || value === "" || value === "null" || value === "~";

export const optional = (schema, fallback = null) =>
  z.preprocess(
    (value) => (isBlank(value) ? undefined : value),
    schema.optional().transform((value) => value ?? fallback),
  );

export const optionalList = (schema) => optional(z.array(schema), []);

export const text = z
  .string()
  .trim()
  .refine((value) => value !== "", fault("is empty", "Fill it in."))
  .refine(
    (value) => value.length <= MARKDOWN_MAX,
    fault(`is longer than ${MARKDOWN_MAX.toLocaleString("en")} characters`, "Shorten it."),
  );

export const TRANSLATIONS = { de: text, en: optional(text) };

export const withGermanFallback = ({ de, en }) => ({ de, en: en ?? de });

/** Text in both languages, or one plain text for both. */
export const translated = z.preprocess(
  (value) => (typeof value === "string" ? { de: value, en: value } : value),
  group(TRANSLATIONS).transform(withGermanFallback),
);

export const ID = {
  pattern: /^(?=.{1,80}$)[a-z0-9]+(-[a-z0-9]+)*$/,
  remedy: "Use lower-case letters without umlauts, digits and hyphens, such as green-tea.",
};

export const id = matching(ID.pattern, "a valid id", ID.remedy);

export const wholeNumber = (min, max) =>
  field(
    (value) => (/^\d+$/.test(value) && Number(value) >= min && Number(value) <= max ? Number(value) : null),
    min === max ? String(min) : `a whole number from ${min} to ${max}`,
    min === max ? `Write ${min}.` : "Write a number in that range, in digits and without a unit.",
  );

// "1.000" is a thousand to a German reader and one to an English reader, so three decimals are refused.
export const positiveNumber = field(
  (value) => (/^\d{1,6}([.,]\d{1,2})?$/.test(value) && Number(value.replace(",", "."))) || null,
  "a plain number above 0",
  "Write it like 400 or 2.5, without a unit or a thousands separator.",
);

export const yesOrNo = field(
  (value) => (/^(true|yes|ja)$/i.test(value) ? true : /^(false|no|nein)$/i.test(value) ? false : null),
  "true or false",
  "Write true or false.",
);

/** Any other spelling that has a full year and can mean only one day. */
const spelledDay = (value) => {
  const readings = /\b\d{4}\b/.test(value) && readDateCell(value).value;
  return (readings && createDateOrder().dayFor(readings)) || null;
};

export const day = field(
  (value) => (isDay(value) ? value : spelledDay(value)),
  "a date with one meaning",
  "Write it as year-month-day, such as 2027-03-31.",
);

const paddedTime = (value) => value.padStart(5, "0");
const TIME_REMEDY = "Write hours and minutes, such as 09:00 or 17:30.";

export const time = field(
  (value) => (isTime(paddedTime(value)) ? paddedTime(value) : null),
  "a time",
  TIME_REMEDY,
);

export const endTime = field(
  (value) => (value === "24:00" || isTime(paddedTime(value)) ? paddedTime(value) : null),
  "a time",
  TIME_REMEDY,
);

const WEEKDAYS = new Map(
  [
    ["1", "2", "3", "4", "5", "6", "7"],
    Info.weekdays("long", { locale: "en" }),
    Info.weekdays("long", { locale: "de" }),
  ].flatMap((names) => names.map((name, index) => [name.toLowerCase(), index + 1])),
);

export const weekday = field(
  (value) => WEEKDAYS.get(value.toLowerCase()) ?? null,
  "a weekday",
  "Write its name, such as Monday or Montag, or 1 for Monday to 7 for Sunday.",
);

export const timeZone = optional(
  fieldWhere((name) => IANAZone.create(name).isValid, "a time zone", "Write it like Europe/Berlin."),
  DEFAULT_TIME_ZONE,
);

export const LINK_REMEDY =
  "Write the full address without spaces, starting with https://, mailto: or tel:. Copy it from the browser.";

export const link = fieldWhere(isAllowedLink, "a link that the app may open", LINK_REMEDY);
