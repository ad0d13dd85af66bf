import { ALCOHOL_G_PER_ML } from "../numbers.js";

export const SUGAR_CUBE_G = 3;

export const SUBSTANCES = ["freeSugarG", "caffeineMg", "alcoholG"];

/** What an amount of a drink holds. Milk's own sugar is part of the sugar, but not of the free sugar. */
export const portionOf = (drink, amountMl) => {
  const hundreds = amountMl / 100;
  return {
    sugarG: drink.sugarG100 * hundreds,
    milkSugarG: drink.milkSugarG100 * hundreds,
    freeSugarG: (drink.sugarG100 - drink.milkSugarG100) * hundreds,
    caffeineMg: drink.caffeineMg100 * hundreds,
    alcoholG: drink.alcoholPct * hundreds * ALCOHOL_G_PER_ML,
  };
};

export const intakeOf = (entries) => {
  const totals = { sugarG: 0, milkSugarG: 0, freeSugarG: 0, caffeineMg: 0, alcoholG: 0 };
  for (const entry of entries) {
    const portion = portionOf(entry, entry.amountMl);
    for (const substance in totals) totals[substance] += portion[substance];
  }
  // Binary fractions must not lift a sum of exactly 50 above 50.
  for (const substance in totals) totals[substance] = Math.round(totals[substance] * 1e6) / 1e6;
  return totals;
};

const BOUNDS = {
  freeSugarG: ["freeSugarBetterDayG", "freeSugarDayG"],
  caffeineMg: ["caffeineNearBedtimeMg", "caffeineDayMg"],
  alcoholG: ["alcoholLowRiskWeekG", "alcoholRiskyWeekG"],
};

/**
 * An amount as it is shown: whole from 10 upwards, but never rounded onto or across zero or one of the substance's
 * reference values. 26.8 g of alcohol is under 27 g, and so must not read "27 g".
 */
export const roundIntake = (substance, amount, references) => {
  const bounds = [0, ...(references ? BOUNDS[substance].map((name) => references[name].value) : [])];
  const tenths = [Math.round, Math.floor, Math.ceil].map((round) => round(amount * 10) / 10);
  const isFaithful = (shown) =>
    bounds.every((bound) => Math.sign(shown - bound) === Math.sign(amount - bound));
  return [...(Math.abs(amount) < 10 ? [] : [Math.round(amount)]), ...tenths].find(isFaithful) ?? amount;
};

/** The { value, source } that a day's amount is held against. Alcohol has none: no amount is free of risk. */
export const dailyReference = (substance, references) =>
  ({ freeSugarG: references.freeSugarDayG, caffeineMg: references.caffeineDayMg })[substance] ?? null;

export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

/** The drinks that brought most of a substance, largest first: each one's first entry, with `amount` and `totalMl`. */
export const topSources = (entries, substance, count = Infinity) =>
  [...groupBy(entries, (entry) => entry.drinkId).values()]
    .map((group) => ({
      ...group[0],
      totalMl: group.reduce((sum, { amountMl }) => sum + amountMl, 0),
      amount: intakeOf(group)[substance],
    }))
    .filter(({ amount }) => amount > 0)
    .sort((a, b) => b.amount - a.amount)
    .slice(0, count);
