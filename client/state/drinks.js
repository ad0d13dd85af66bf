import { mergeCatalogues } from "@drinking-habit/core/drinks/catalogue";
import { CUSTOM_ID_PREFIX } from "@drinking-habit/core/drinks/customDrink";
import { createSearch } from "@drinking-habit/core/search";
import { randomUUID } from "expo-crypto";
import { useMemo, useReducer } from "react";
import bundled from "../assets/catalogue.json";
import { readCustomDrinks, saveCustomDrinks } from "../storage/customDrinks";
import { withDatabase, withTransaction } from "../storage/database";
import { correctEntriesOf, countEntriesOf } from "../storage/entries";
import { useContent } from "./content";
import { useLocale } from "./locale";
import { useLogActions } from "./log";
import { createTopic, merge } from "./topic";

/** { catalogue, customDrinks, findDrink, saveCustomDrink, countEntries, reloadCustomDrinks } */
const [Drinks, useDrinks] = createTopic();

export const DrinksProvider = ({ initialCustomDrinks, children }) => {
  const [{ stored }, update] = useReducer(merge, { stored: initialCustomDrinks });
  const { content } = useContent();
  const { language } = useLocale();
  const { reloadLog } = useLogActions();

  const value = useMemo(() => {
    const isSameLanguage = content.language === language;
    let merged;
    const catalogue = () => (merged ??= mergeCatalogues(bundled[language], content.drinks, isSameLanguage));
    const customDrinks = stored
      .filter(({ archived }) => !archived)
      .map((drink) => ({ ...drink, isCustom: true }));
    // The cache nearly always has the drink, so Home starts without evaluating the bundled catalogue.
    const findIn = (drinks, id) => drinks.find((drink) => drink.id === id);
    const findDrink = (id) =>
      id.startsWith(CUSTOM_ID_PREFIX)
        ? findIn(customDrinks, id)
        : (isSameLanguage && findIn(content.drinks, id)) || findIn(catalogue(), id);
    const reloadCustomDrinks = async () => update({ stored: await withDatabase(readCustomDrinks) });

    return {
      get catalogue() {
        return catalogue();
      },
      customDrinks,
      reloadCustomDrinks,
      findDrink,
      countEntries: (drinkId) => withDatabase((db) => countEntriesOf(db, drinkId)),
      saveCustomDrink: async (fields, { correctPast = false } = {}) => {
        const drink = { archived: false, ...fields, id: fields.id ?? CUSTOM_ID_PREFIX + randomUUID() };
        await withTransaction(async (db) => {
          await saveCustomDrinks(db, [drink]);
          if (correctPast) await correctEntriesOf(db, drink);
        });
        await reloadCustomDrinks();
        if (correctPast) await reloadLog();
        return drink;
      },
    };
  }, [content, language, stored, reloadLog]);

  return <Drinks value={value}>{children}</Drinks>;
};

const searches = new WeakMap();

/** `search(query)` over custom and catalogue drinks. Its index is built once, and not before it is needed. */
export const useDrinkSearch = () => {
  const drinks = useDrinks();
  if (!searches.has(drinks)) {
    searches.set(
      drinks,
      createSearch([...drinks.customDrinks, ...drinks.catalogue], ({ name }) => name),
    );
  }
  return searches.get(drinks);
};

export { useDrinks };
