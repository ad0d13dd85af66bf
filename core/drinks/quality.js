export const QUALITIES = ["green", "yellow", "red"];

/** A value above its threshold, per 100 ml, makes a drink red. */
export const RED_ABOVE = { alcoholPct: 0, sugarG100: 5, caffeineMg100: 32 };

export const INGREDIENT_MAX = { sugarG100: 100, caffeineMg100: 1000, alcoholPct: 100 };

const MEASURED = Object.keys(RED_ABOVE);

/** The class that one ingredient alone would give the drink. */
export const ingredientQuality = (drink, ingredient) => {
  if (ingredient === "sweetener") return drink.sweetener ? "yellow" : "green";
  if (drink[ingredient] > RED_ABOVE[ingredient]) return "red";
  return drink[ingredient] > 0 ? "yellow" : "green";
};

export const INGREDIENTS = [...MEASURED, "sweetener"];

export const qualityOf = (drink) => {
  let worst = "green";
  for (const ingredient of INGREDIENTS) {
    const quality = ingredientQuality(drink, ingredient);
    if (quality === "red") return quality;
    if (quality === "yellow") worst = quality;
  }
  return worst;
};

/** The ingredients that gave the drink its class; none for a green drink. */
export const decidingIngredients = (drink) => {
  const quality = qualityOf(drink);
  if (quality === "green") return [];
  return INGREDIENTS.filter((ingredient) => ingredientQuality(drink, ingredient) === quality);
};

/** Millilitres by class, their total, and the score: the green share in per cent, or null without drinks. */
export const volumesOf = (entries) => {
  const volumes = { green: 0, yellow: 0, red: 0, total: 0 };
  for (const entry of entries) {
    volumes[qualityOf(entry)] += entry.amountMl;
    volumes.total += entry.amountMl;
  }
  return { ...volumes, score: volumes.total ? Math.round((volumes.green * 100) / volumes.total) : null };
};

export const withoutAlcohol = (entries) => entries.filter(({ alcoholPct }) => alcoholPct === 0);

/** Praise counts only drinks without alcohol. */
export const alcoholFreeMl = (entries) => volumesOf(withoutAlcohol(entries)).total;

/** Each class's share in whole per cent. Rounded one by one, so equal volumes get equal shares and green's is the score. */
export const sharesOf = (volumes) =>
  Object.fromEntries(
    QUALITIES.map((quality) => [quality, Math.round((volumes[quality] * 100) / volumes.total)]),
  );

/** Two decimals, rounded up: 5.001 must not be shown or stored as 5, which is another class. */
export const roundKeepingClass = (value) => Math.ceil(Number((value * 100).toFixed(8))) / 100;
