import { CATEGORIES } from "@drinking-habit/core/drinks/categories";
import { qualityOf } from "@drinking-habit/core/drinks/quality";
import { recentDrinks } from "@drinking-habit/core/log/usualDrinks";
import { memo, useCallback, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constants/theme";
import { useDrinkSearch, useDrinks } from "../../state/drinks";
import { useLocale } from "../../state/locale";
import { useUses } from "../../state/log";
import Button from "../controls/Button";
import ChipBar from "../controls/ChipBar";
import SearchField from "../controls/SearchField";
import Touchable from "../controls/Touchable";
import List from "../layout/List";
import EmptyState from "../status/EmptyState";
import AppText from "../text/AppText";
import DrinkPicture from "./DrinkPicture";
import QualityBadge from "./QualityBadge";

const RECENT_COUNT = 5;

// Rows are the search's matches, and plain strings for the headings between them.
const rowType = (row) => (typeof row === "string" ? "heading" : "drink");
const rowsOf = (drinks) => drinks.map((drink) => ({ drink }));
const section = (heading, drinks) => (drinks.length > 0 ? [heading, ...rowsOf(drinks)] : []);

/** The typed amount, and why the row matched if its name does not show that. */
const noteOf = ({ drink, amountMl, brand, alias, lacks = [] }, { t, format }) =>
  [
    amountMl && format.ml(amountMl),
    drink.isCustom && t.log.ownDrink,
    brand && t.log.likeBrand(brand),
    alias && t.log.alsoCalled(alias),
    lacks.length > 0 && t.log.ignores(lacks.join(", ")),
  ]
    .filter(Boolean)
    .join(" · ");

const DrinkOption = memo(function DrinkOption({ drink, amountMl, brand, note, onPick }) {
  const { t } = useLocale();
  const quality = qualityOf(drink);
  return (
    <Touchable
      label={[drink.name, note, t.quality.name[quality]].filter(Boolean).join(", ")}
      onPress={() => onPick(drink, { amountMl, brand })}
      style={styles.option}
      testID="drink-option"
    >
      <DrinkPicture drink={drink} />
      <AppText style={styles.name}>
        {drink.name}
        {note !== "" && <AppText variant="small" tone="accentLight">{`\n${note}`}</AppText>}
      </AppText>
      <QualityBadge quality={quality} />
    </Touchable>
  );
});

/**
 * Search, categories and the list of drinks, the recent ones first. `onPick(drink, { amountMl, brand })` must be
 * memoised. With `onCreate(name)` and `onManage()`, it offers to make and to look after the user's own drinks.
 */
const DrinkPicker = ({ query, onQueryChange, onPick, onCreate, onManage }) => {
  const locale = useLocale();
  const { t } = locale;
  const { catalogue, customDrinks, archivedDrinks, findDrink } = useDrinks();
  const search = useDrinkSearch();
  const uses = useUses();
  const [category, setCategory] = useState("all");
  const list = useRef(null);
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

  const renderRow = useCallback(
    ({ item }) =>
      rowType(item) === "heading" ? (
        <AppText variant="overline" tone="muted" role="heading" aria-level={2} style={styles.heading}>
          {item}
        </AppText>
      ) : (
        <DrinkOption
          drink={item.drink}
          amountMl={item.amountMl}
          brand={item.brand}
          note={noteOf(item, locale)}
          onPick={onPick}
        />
      ),
    [onPick, locale],
  );

  const chooseCategory = useCallback(
    (name) => {
      onQueryChange("");
      setCategory(name);
    },
    [onQueryChange],
  );

  const pickBest = () => {
    const [best] = found?.isSure ? found.matches : [];
    if (best) onPick(best.drink, { amountMl: best.amountMl, brand: best.brand });
  };

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [wanted, category]);

  return (
    <View style={styles.picker}>
      <SearchField
        autoFocus
        label={t.log.search}
        placeholder={t.log.searchExample}
        value={query}
        onChangeText={onQueryChange}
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
      <List ref={list} data={found?.matches ?? listed} renderItem={renderRow} getItemType={rowType} />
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
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
  unsure: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  option: {
    minHeight: 61,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    columnGap: space.sm,
    marginHorizontal: space.lg,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: "50%" },
  create: { paddingVertical: space.xs, borderTopWidth: 1, borderTopColor: colors.hairline },
});

export default DrinkPicker;
