import { CATEGORIES } from "@drinking-habit/core/drinks/categories";
import { recentDrinks } from "@drinking-habit/core/log/usualDrinks";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constants/theme";
import { useDrinkSearch, useDrinks } from "../../state/drinks";
import { useLocale } from "../../state/locale";
import { useUses } from "../../state/log";
import Button from "../controls/Button";
import ChipBar from "../controls/ChipBar";
import SearchField from "../controls/SearchField";
import EmptyState from "../status/EmptyState";
import AppText from "../text/AppText";
import DrinkList from "./DrinkList";

const RECENT_COUNT = 5;

const rowsOf = (drinks) => drinks.map((drink) => ({ drink }));
const section = (heading, drinks) => (drinks.length > 0 ? [heading, ...rowsOf(drinks)] : []);

/**
 * Search, categories and the list of drinks, the recent ones first. `onPick(drink, { amountMl, brand, query })` must be
 * memoised. With `onCreate(name)` and `onManage()`, it offers to make and to look after the user's own drinks.
 */
const DrinkPicker = ({ initialQuery = "", onPick, onCreate, onManage }) => {
  const { t } = useLocale();
  const { catalogue, customDrinks, archivedDrinks, findDrink } = useDrinks();
  const search = useDrinkSearch();
  const uses = useUses();
  const [category, setCategory] = useState("all");
  const [query, setQuery] = useState(initialQuery);
  const wanted = query.trim();
  const hasOwn = customDrinks.length + archivedDrinks.length > 0;

  const categories = useMemo(() => ["all", ...(hasOwn ? ["custom"] : []), ...CATEGORIES], [hasOwn]);

  const found = useMemo(
    () => (wanted ? search(wanted, { ownIds: uses.map(({ drinkId }) => drinkId) }) : null),
    [wanted, search, uses],
  );

  const listed = useMemo(() => {
    const drinksIn = (name) =>
      name === "custom" ? customDrinks : catalogue.filter((drink) => drink.category === name);
    if (category !== "all") return rowsOf(drinksIn(category));
    const recent = recentDrinks(uses, findDrink, RECENT_COUNT);
    const others = (name) => drinksIn(name).filter((drink) => !recent.includes(drink));
    return [
      ...section(t.log.recent, recent),
      ...categories.flatMap((name) => section(t.log.category[name], others(name))),
    ];
  }, [category, categories, catalogue, customDrinks, uses, findDrink, t]);

  // Through a ref, or each key would draw every row again.
  const typed = useRef(query);
  useEffect(() => {
    typed.current = query;
  }, [query]);
  const pick = useCallback((drink, match) => onPick(drink, { ...match, query: typed.current }), [onPick]);

  const chooseCategory = useCallback((name) => {
    setQuery("");
    setCategory(name);
  }, []);

  const pickBest = () => {
    const [best] = found?.isSure ? found.matches : [];
    if (best) pick(best.drink, { amountMl: best.amountMl, brand: best.brand });
  };

  return (
    <View style={styles.picker}>
      <SearchField
        autoFocus
        label={t.log.search}
        placeholder={t.log.searchExample}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={pickBest}
        style={styles.search}
        testID="drink-search"
      />
      <ChipBar
        label={t.log.categories}
        values={categories}
        labels={t.log.category}
        value={wanted ? "all" : category}
        onChange={chooseCategory}
      />
      {found?.matches.length === 0 && (
        <EmptyState icon="search" title={t.log.noMatch} message={t.log.noMatchHint} />
      )}
      {found?.isSure === false && found.matches.length > 0 && (
        <AppText variant="small" role="status" style={styles.unsure} testID="search-unsure">
          {found.missingVariant ? t.log.noVariant(found.missingVariant) : t.log.onlySimilar}
        </AppText>
      )}
      <DrinkList rows={found?.matches ?? listed} onPick={pick} />
      {onManage && category === "custom" && !found && (
        <Button
          kind="quiet"
          icon="edit-2"
          label={t.log.manageOwn}
          onPress={onManage}
          testID="open-my-drinks"
        />
      )}
      {onCreate && (
        <Button
          kind="quiet"
          icon="plus"
          label={found?.name ? t.log.create(found.name) : t.log.newCustomDrink}
          onPress={() => onCreate(found?.name ?? "")}
          style={styles.create}
          testID="new-custom-drink"
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { flex: 1, overflow: "hidden" },
  search: { paddingHorizontal: space.lg, paddingTop: space.xs },
  unsure: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  create: { paddingVertical: space.xs, borderTopWidth: 1, borderTopColor: colors.hairline },
});

export default DrinkPicker;
