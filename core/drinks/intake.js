export const SUGAR_CUBE_G = 3;
const ALCOHOL_G_PER_ML = 0.789;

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
  return totals;
};

export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

/** The drinks that brought most of a substance: [{ drinkId, name, amount }], largest first. */
export const topSources = (entries, substance, count) =>
  [...groupBy(entries, (entry) => entry.drinkId)]
    .map(([drinkId, group]) => ({ drinkId, name: group[0].name, amount: intakeOf(group)[substance] }))
    .filter(({ amount }) => amount > 0)
    .sort((a, b) => b.amount - a.amount)
    .slice(0, count);
