const AMOUNTS_PER_DRINK = 2;

const STARTERS = [
  { drinkId: "still-water", amountMl: 250 },
  { drinkId: "sparkling-water", amountMl: 500 },
  { drinkId: "herbal-tea", amountMl: 250 },
  { drinkId: "filter-coffee", amountMl: 150 },
];

// `uses` is [{ drinkId, amountMl, count, lastAt }]. `findDrink` gives nothing for a drink that is gone.

const withDrinks = (pairs, findDrink) =>
  pairs
    .map(({ drinkId, amountMl }) => ({ drink: findDrink(drinkId), amountMl }))
    .filter(({ drink }) => drink);

/** The most used drink-and-amount pairs, filled up with starters for drinks the user has not tried. */
export const usualPairs = (uses, findDrink) => {
  const mostUsed = [...uses].sort((a, b) => b.count - a.count || b.lastAt - a.lastAt);
  const varied = mostUsed.filter(
    (use) => mostUsed.filter(({ drinkId }) => drinkId === use.drinkId).indexOf(use) < AMOUNTS_PER_DRINK,
  );
  const starters = STARTERS.filter(({ drinkId }) => !uses.some((use) => use.drinkId === drinkId));
  return withDrinks([...varied, ...starters], findDrink).slice(0, STARTERS.length);
};

const latestFirst = (uses) => [...uses].sort((a, b) => b.lastAt - a.lastAt);

export const recentDrinks = (uses, findDrink, count) =>
  [...new Set(withDrinks(latestFirst(uses), findDrink).map(({ drink }) => drink))].slice(0, count);

export const lastAmountOf = (uses, id) => latestFirst(uses).find(({ drinkId }) => drinkId === id)?.amountMl;
