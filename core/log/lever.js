import { drinkOfEntry, ingredientsOf } from "./entries.js";
import { groupBy } from "../drinks/intake.js";
import { qualityOf, volumesOf } from "../drinks/quality.js";
import { weeksCovered } from "./statistics.js";
import { savingOf, swapOffers } from "../drinks/swaps.js";

// Shares of a week's reference values make grams of sugar, caffeine and alcohol comparable.
const weightOf = (saving, references) =>
  saving.freeSugarG / (7 * references.freeSugarDayG.value) +
  saving.caffeineMg / (7 * references.caffeineDayMg.value) +
  saving.alcoholG / references.alcoholRiskyWeekG.value;

/** The one swap that would change most in these entries: { drink, swap, weeklyMl, saving } a week, or null. */
export const biggestLever = ({ entries, lastDay, catalogue, references }) => {
  const weeks = weeksCovered(entries, lastDay);
  const improvable = entries.filter((entry) => qualityOf(entry) !== "green");
  const sameDrink = (entry) => JSON.stringify([entry.drinkId, ingredientsOf(entry)]);

  const levers = [...groupBy(improvable, sameDrink).values()].flatMap((group) => {
    const listed = catalogue.find(({ id }) => id === group[0].drinkId);
    const drink = drinkOfEntry(group[0], listed);
    const usualMl = volumesOf(group).total / group.length;
    const [offer] = swapOffers(drink, usualMl, catalogue);
    if (!offer) return [];
    const [weeklyMl, swapMl] = [usualMl, offer.amountMl].map((ml) => (ml * group.length) / weeks);
    return [{ drink, swap: offer.swap, weeklyMl, saving: savingOf(drink, offer.swap, weeklyMl, swapMl) }];
  });
  const weight = ({ saving }) => weightOf(saving, references);
  return levers.sort((a, b) => weight(b) - weight(a) || b.weeklyMl - a.weeklyMl)[0] ?? null;
};
