export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

// A date before the time is the day zero that some spreadsheets give a bare time.
const CLOCK =
  /^(?:(?:1899|1900|1970)-\d\d-\d\d[ t])?(\d{1,2}):(\d\d?)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?|uhr)?$/i;
// Four digits or more, because "0.30" may be a typed half past midnight.
const FRACTION_OF_A_DAY = /^0([.,]\d{4,})?$/;
const OFFSET = /^([-−+]?)(?:(\d{1,2}):(\d\d)(?::00)?|(0\d|1[0-4])(\d\d)|(\d{1,3}))$/;
const LARGEST_OFFSET_HOURS = 14;

/** Returns { value: milliseconds since midnight } or { error: "blank" | "notATime" }. */
export const readTimeCell = (text) => {
  if (text === "") return { error: "blank" };
  if (FRACTION_OF_A_DAY.test(text)) {
    // The last minute of the day must not round up into the next day.
    const minutes = Math.min(Math.round(Number(text.replace(",", ".")) * 24 * 60), 24 * 60 - 1);
    return { value: minutes * MINUTE_MS };
  }
  const [, hours, minutes, seconds = 0, half] = CLOCK.exec(text) ?? [];
  if (!hours || hours > (half ? 12 : 23) || minutes > 59 || seconds > 59) return { error: "notATime" };
  const hour = half ? (hours % 12) + (half.toLowerCase() === "p" ? 12 : 0) : Number(hours);
  return { value: (hour * 60 + Number(minutes)) * MINUTE_MS + seconds * 1000 };
};

/** "UTC+01:00". Without the letters a spreadsheet would see a formula or a time. */
export const writeOffset = (minutes) =>
  `UTC${minutes < 0 ? "-" : "+"}${new Date(Math.abs(minutes) * MINUTE_MS).toISOString().slice(11, 16)}`;

/** Returns { value: minutes east of UTC } or { error: "blank" | "notAnOffset" }. */
export const readOffsetCell = (text) => {
  if (text === "") return { error: "blank" };
  const match = OFFSET.exec(text.replace(/\s/g, "").replace(/^'?(utc|gmt|z$)?/i, "") || "0");
  if (!match) return { error: "notAnOffset" };
  const [, sign, , , , , bare] = match;
  const bareIsMinutes = bare > LARGEST_OFFSET_HOURS;
  const hours = Number(match[2] ?? match[4] ?? (bareIsMinutes ? Math.floor(bare / 60) : bare));
  const minutes = Number(match[3] ?? match[5] ?? (bareIsMinutes ? bare % 60 : 0));
  const total = hours * 60 + minutes;
  if (minutes > 59 || total % 15 !== 0 || total > LARGEST_OFFSET_HOURS * 60) return { error: "notAnOffset" };
  return { value: sign === "" || sign === "+" ? total : 0 - total };
};

/** Milliseconds since 1970 behind two letters. A spreadsheet would save the bare number as 1.79922E+12. */
export const writeInstant = (epochMs) => `ms${epochMs}`;

/** Returns { value: epoch milliseconds, or null for an empty cell } or { error: "notAnInstant" }. */
export const readInstantCell = (text) => {
  if (text === "") return { value: null };
  return /^ms\d{1,13}$/i.test(text) ? { value: Number(text.slice(2)) } : { error: "notAnInstant" };
};
