import { addDays, dateAt, dayOf, isDay, isTime, stampOf, timeOf } from "../days.js";
import { BACKFILL_DAYS } from "../limits.js";

export const AMOUNT_PRESETS_ML = [150, 250, 500];

export const ingredientsOf = ({ sugarG100, milkSugarG100, caffeineMg100, alcoholPct, sweetener }) => ({
  sugarG100,
  milkSugarG100,
  caffeineMg100,
  alcoholPct,
  sweetener,
});

/** An entry keeps its own copy of the drink, so later edits to the drink do not rewrite history. */
export const copyOfDrink = (drink) => ({ drinkId: drink.id, name: drink.name, ...ingredientsOf(drink) });

/**
 * The drink with the ingredients that it had when the entry was logged. `listed`, the drink of that id today, gives
 * its picture and serving, and a catalogue drink's name in the current language.
 */
export const drinkOfEntry = (entry, listed) => ({
  ...listed,
  id: entry.drinkId,
  name: listed && !listed.isCustom ? listed.name : entry.name,
  ...ingredientsOf(entry),
});

/** The fields in which `to` differs from `from`, with the values of `to`. */
export const changedFields = (from, to) =>
  Object.fromEntries(Object.entries(to).filter(([field, value]) => value !== from[field]));

export const newEntry = ({ id, drink, amountMl, stamp, now }) => ({
  id,
  ...copyOfDrink(drink),
  amountMl,
  ...(stamp ?? stampOf(now)),
  createdAt: now.getTime(),
});

export const earliestEntryDay = (today) => addDays(today, -BACKFILL_DAYS);

/** Checks a chosen day and time. Returns { value: stamp } or { error }. */
export const readTakenAt = ({ day, time }, now) => {
  if (!isDay(day) || !isTime(time)) return { error: "incomplete" };
  const date = dateAt(day, time);
  if (date > now) return { error: "future" };
  if (`${day} ${time}` < `${earliestEntryDay(dayOf(now))} ${timeOf(now)}`) return { error: "tooOld" };
  if (timeOf(date) !== time) return { error: "skippedByClockChange" };
  return { value: stampOf(date) };
};

export const hasSameIngredients = (a, b) =>
  JSON.stringify(ingredientsOf(a)) === JSON.stringify(ingredientsOf(b));
