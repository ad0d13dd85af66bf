import { addDays } from "../days.js";
import { groupBy } from "../drinks/intake.js";
import { volumesOf } from "../drinks/quality.js";
import { AMOUNT_ML } from "../limits.js";
import { copyOfDrink } from "../log/entries.js";

// A swap is { oldDrinkId, oldName, amountMl, fromDay } with a copy of the better drink, like an entry.

const COMPARED_DAYS = 28;

const ofDrink = (entries, id) => entries.filter(({ drinkId }) => drinkId === id);

/** Swaps `drink` for `swap` in its usual amount. If today has seen the old drink already, it counts from tomorrow. */
export const newSwap = ({ drink, swap, entries, today }) => {
  const old = ofDrink(entries, drink.id);
  const [usual] = [...groupBy(old, ({ amountMl }) => amountMl).values()].sort((a, b) => b.length - a.length);
  return {
    oldDrinkId: drink.id,
    oldName: drink.name,
    ...copyOfDrink(swap),
    // A shot's 20 ml would be no drink of tea.
    amountMl: Math.max(usual?.[0].amountMl ?? 0, swap.servingMl ?? AMOUNT_ML.default),
    fromDay: old.some(({ day }) => day === today) ? addDays(today, 1) : today,
  };
};

/** The four weeks before a swap, and the latest four since. */
export const swapPeriods = ({ fromDay }, today) => {
  const fourWeeksAgo = addDays(today, 1 - COMPARED_DAYS);
  return {
    before: { firstDay: addDays(fromDay, -COMPARED_DAYS), lastDay: addDays(fromDay, -1) },
    since: { firstDay: fromDay > fourWeeksAgo ? fromDay : fourWeeksAgo, lastDay: today },
  };
};

/** A drink's mean over the days with any entry, { dailyMl, loggedDays }, or null without such days. */
export const dailyAmountOf = (drinkId, entries) => {
  const loggedDays = new Set(entries.map(({ day }) => day)).size;
  return loggedDays === 0
    ? null
    : { dailyMl: volumesOf(ofDrink(entries, drinkId)).total / loggedDays, loggedDays };
};
