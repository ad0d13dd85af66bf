import { addDays } from "../days.js";
import { groupBy } from "../drinks/intake.js";
import { volumesOf } from "../drinks/quality.js";
import { swapOffers } from "../drinks/swaps.js";
import { servingOf } from "../log/draft.js";
import { copyOfDrink } from "../log/entries.js";
import { countDays } from "../log/statistics.js";

// A swap is { oldDrinkId, oldName, amountMl, fromDay } with a copy of the better drink, like an entry.

const COMPARED_DAYS = 28;

const ofDrink = (entries, id) => entries.filter(({ drinkId }) => drinkId === id);

/** Swaps `drink` for `swap` in its usual amount. If today has seen the old drink already, it counts from tomorrow. */
export const newSwap = ({ drink, swap, entries, today, catalogue }) => {
  const old = ofDrink(entries, drink.id);
  const [usual] = [...groupBy(old, ({ amountMl }) => amountMl).values()].sort((a, b) => b.length - a.length);
  const usualMl = usual?.[0].amountMl ?? servingOf(drink);
  return {
    oldDrinkId: drink.id,
    oldName: drink.name,
    ...copyOfDrink(swap),
    amountMl:
      swapOffers(drink, usualMl, catalogue).find((offer) => offer.swap.id === swap.id)?.amountMl ?? usualMl,
    fromDay: old.some(({ day }) => day === today) ? addDays(today, 1) : today,
  };
};

export const weeksBefore = ({ fromDay }) => ({
  firstDay: addDays(fromDay, -COMPARED_DAYS),
  lastDay: addDays(fromDay, -1),
});

/** A drink's mean over the days with any entry, { dailyMl, loggedDays }, or null without such days. */
export const dailyAmountOf = (drinkId, entries) => {
  const loggedDays = countDays(entries);
  return loggedDays === 0
    ? null
    : { dailyMl: volumesOf(ofDrink(entries, drinkId)).total / loggedDays, loggedDays };
};
