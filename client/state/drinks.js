import { mergeCatalogues } from "@drinking-habit/core/drinks/catalogue";
import { CUSTOM_ID_PREFIX } from "@drinking-habit/core/drinks/customDrink";
import { createDrinkSearch } from "@drinking-habit/core/drinks/drinkSearch";
import { drinkOfEntry } from "@drinking-habit/core/log/entries";
import { randomUUID } from "expo-crypto";
import memoizeOne from "memoize-one";
import { useEffect } from "react";
import { readCustomDrinks, saveCustomDrinks } from "../storage/customDrinks";
import { withDatabase } from "../storage/database";
import { correctEntriesOf, countEntriesOf } from "../storage/entries";
import { useContent } from "./content";
import { useLocale } from "./locale";
import { commit, storedQuery, useSharedQueries } from "./queries";

const INDEXING_DELAY_MS = 150;

export const customDrinksQuery = storedQuery(["customDrinks"], readCustomDrinks);

const findIn = (drinks, id) => drinks.find((drink) => drink.id === id);

const drinksOf = memoizeOne((content, language, stored) => {
  const isSameLanguage = content.language === language;
  const catalogue = memoizeOne(() =>
    mergeCatalogues(require("../assets/catalogue.json")[language], content.drinks, isSameLanguage),
  );
  const own = stored.map((drink) => ({ ...drink, isCustom: true }));
  // The cache nearly always has the drink, so Home starts without evaluating the bundled catalogue.
  const findAny = (id) =>
    id.startsWith(CUSTOM_ID_PREFIX)
      ? findIn(own, id)
      : (isSameLanguage && findIn(content.drinks, id)) || findIn(catalogue(), id);

  return {
    get catalogue() {
      return catalogue();
    },
    customDrinks: own.filter(({ archived }) => !archived),
    archivedDrinks: own.filter(({ archived }) => archived),
    findDrink: (id) => [findAny(id)].find((drink) => !drink?.archived),
    drinkOf: (entry) => drinkOfEntry(entry, findAny(entry.drinkId)),
  };
});

/** { catalogue, customDrinks, archivedDrinks, findDrink(id) (nothing if gone or archived), drinkOf(entry) } */
export const useDrinks = () => drinksOf(useContent(), useLocale().language, useSharedQueries().customDrinks);

const searchOf = memoizeOne(({ customDrinks, catalogue }) =>
  createDrinkSearch([...customDrinks, ...catalogue]),
);

/** The search over custom and catalogue drinks. Its index is built after the list is drawn and before anyone types. */
export const useDrinkSearch = () => {
  const search = searchOf(useDrinks());
  useEffect(() => {
    const timer = setTimeout(search, INDEXING_DELAY_MS, "water");
    return () => clearTimeout(timer);
  }, [search]);
  return search;
};

export const countEntries = (drinkId) => withDatabase((db) => countEntriesOf(db, drinkId));

/** Resolves with the drink as saved. `pastChanges` are the fields to correct in its entries too. */
export const saveCustomDrink = (fields, { pastChanges } = {}) =>
  commit(["customDrinks", "entries"], async (db) => {
    const drink = { archived: false, ...fields, id: fields.id ?? CUSTOM_ID_PREFIX + randomUUID() };
    await saveCustomDrinks(db, [drink]);
    if (pastChanges) await correctEntriesOf(db, drink.id, pastChanges);
    return { ...drink, isCustom: true };
  });
