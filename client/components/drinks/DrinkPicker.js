import { CATEGORIES } from "@drinking-habit/core/drinks/categories";
import { recentDrinks } from "@drinking-habit/core/log/usualDrinks";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import SearchField from "../controls/SearchField";
import EmptyState from "../status/EmptyState";
import AppText from "../text/AppText";
import ChipBar from "../controls/ChipBar";
import List from "../layout/List";
import { space } from "../../constants/theme";
import { useDrinkSearch, useDrinks } from "../../state/drinks";
import { useLocale } from "../../state/locale";
import { useUses } from "../../state/log";
import DrinkOption from "./DrinkOption";

// Rows are drinks, and plain strings for the headings between them.
const rowType = (row) => (typeof row === "string" ? "heading" : "drink");
const section = (heading, drinks) => (drinks.length > 0 ? [heading, ...drinks] : []);

/** Search, categories and the list of drinks, the recent ones first. */
const DrinkPicker = ({ query, onQueryChange, onPick }) => {
  const { t } = useLocale();
  const { catalogue, customDrinks, findDrink } = useDrinks();
  const search = useDrinkSearch();
  const uses = useUses();
  const recent = useMemo(() => recentDrinks(uses, findDrink, 5), [uses, findDrink]);
  const [category, setCategory] = useState("all");
  const list = useRef(null);
  const wanted = query.trim();

  const categories = useMemo(
    () => ["all", ...(customDrinks.length > 0 ? ["custom"] : []), ...CATEGORIES],
    [customDrinks],
  );

  const rows = useMemo(() => {
    if (wanted) return search(wanted);
    const drinksIn = (name) =>
      name === "custom" ? customDrinks : catalogue.filter((drink) => drink.category === name);
    if (category !== "all") return drinksIn(category);
    const others = (name) => drinksIn(name).filter((drink) => !recent.includes(drink));
    return [
      ...section(t.log.recent, recent),
      ...categories.flatMap((name) => section(t.log.category[name], others(name))),
    ];
  }, [wanted, search, category, categories, catalogue, customDrinks, recent, t]);

  const renderRow = useCallback(
    ({ item }) =>
      rowType(item) === "heading" ? (
        <AppText variant="overline" tone="muted" role="heading" aria-level={2} style={styles.heading}>
          {item}
        </AppText>
      ) : (
        <DrinkOption drink={item} onPick={onPick} />
      ),
    [onPick],
  );

  const chooseCategory = useCallback(
    (name) => {
      onQueryChange("");
      setCategory(name);
    },
    [onQueryChange],
  );

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [wanted, category]);

  return (
    <View style={styles.picker}>
      <SearchField
        autoFocus
        label={t.log.search}
        value={query}
        onChangeText={onQueryChange}
        onSubmitEditing={() => {
          const best = query.trim() && search(query)[0];
          if (best) onPick(best);
        }}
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
      {wanted !== "" && rows.length === 0 && (
        <EmptyState icon="search" title={t.log.noMatch} message={t.log.noMatchHint} />
      )}
      <List ref={list} data={rows} renderItem={renderRow} getItemType={rowType} />
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { flex: 1, overflow: "hidden" },
  search: { paddingHorizontal: space.lg, paddingTop: space.xs },
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
});

export default DrinkPicker;
