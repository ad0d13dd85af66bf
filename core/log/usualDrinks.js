import { groupBy } from "../drinks/intake.js";
import { qualityOf } from "../drinks/quality.js";

const CHIP_COUNT = 4;
const AMOUNTS_PER_DRINK = 2;
// How much a use counts at so many hours' distance from now.
const WEIGHT_BY_HOURS = [1, 1, 0.5, 0.2];
const GREEN_AT_ANY_HOUR = 0.1;
const MORNING = { from: 4, to: 12 };

const STARTERS = [
  { drinkId: "still-water", amountMl: 250 },
  { drinkId: "sparkling-water", amountMl: 500 },
  { drinkId: "herbal-tea", amountMl: 250 },
  { drinkId: "filter-coffee", amountMl: 150, hours: { from: 4, to: 16 } },
  { drinkId: "fruit-tea", amountMl: 250 },
];

// `uses` is [{ drinkId, amountMl, hour, count, lastAt }]. `findDrink` gives nothing for a drink that is gone.

const isWithin = (hour, { from, to }) => hour >= from && hour < to;

const latestFirst = (uses) => [...uses].sort((a, b) => b.lastAt - a.lastAt);

const weightOf = (drink, uses, hour) => {
  if (drink.alcoholPct > 0 && isWithin(hour, MORNING)) return 0;
  const least = qualityOf(drink) === "green" ? GREEN_AT_ANY_HOUR : 0;
  return uses.reduce((sum, use) => {
    const apart = Math.abs(use.hour - hour);
    return sum + use.count * (WEIGHT_BY_HOURS[Math.min(apart, 24 - apart)] ?? least);
  }, 0);
};

/**
 * Home's chips, [{ drink, amountMl }]: what the user drinks most around this `hour`, filled up with starters.
 * The plan's `swap`, a pair too, is always among them.
 */
export const usualPairs = (uses, findDrink, { hour, swap }) => {
  const habits = [...groupBy(latestFirst(uses), (use) => `${use.drinkId} ${use.amountMl}`).values()]
    .map((group) => ({ drink: findDrink(group[0].drinkId), amountMl: group[0].amountMl, group }))
    .map(({ drink, amountMl, group }) => ({
      drink,
      amountMl,
      weight: drink ? weightOf(drink, group, hour) : 0,
    }))
    .filter(({ weight }) => weight > 0)
    .sort((a, b) => b.weight - a.weight);

  const pairs = [];
  const countOf = (id) => pairs.filter(({ drink }) => drink.id === id).length;
  const offer = (drink, amountMl, most) => {
    if (drink && pairs.length < CHIP_COUNT && countOf(drink.id) < most) pairs.push({ drink, amountMl });
  };
  for (const { drink, amountMl } of habits) offer(drink, amountMl, AMOUNTS_PER_DRINK);
  for (const { drinkId, amountMl, hours } of STARTERS) {
    if (!hours || isWithin(hour, hours)) offer(findDrink(drinkId), amountMl, 1);
  }
  if (!swap || countOf(swap.drink.id) > 0) return pairs;
  return [...pairs.slice(0, CHIP_COUNT - 1), { drink: swap.drink, amountMl: swap.amountMl }];
};

export const recentDrinks = (uses, findDrink, count) =>
  [...new Set(latestFirst(uses).map(({ drinkId }) => drinkId))]
    .map(findDrink)
    .filter(Boolean)
    .slice(0, count);

export const lastAmountOf = (uses, id) => latestFirst(uses).find(({ drinkId }) => drinkId === id)?.amountMl;
