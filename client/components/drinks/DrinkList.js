import { qualityOf } from "@drinking-habit/core/drinks/quality";
import { memo, useDeferredValue, useState } from "react";
import { Platform, ScrollView, StyleSheet } from "react-native";
import { colors, space } from "../../constants/theme";
import { useLocale } from "../../state/locale";
import Touchable from "../controls/Touchable";
import AppText from "../text/AppText";
import DrinkPicture from "./DrinkPicture";
import QualityBadge from "./QualityBadge";

// As many as show above a phone's keyboard.
const FIRST_ROWS = 5;
const PAGE = 20;
const NONE = [];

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

// Keyed by place, so that a keystroke changes the rows' texts and builds no views.
const Rows = memo(function Rows({ rows, from, to, onPick }) {
  const locale = useLocale();
  return rows.slice(from, to).map((row, place) =>
    typeof row === "string" ? (
      <AppText
        key={place}
        variant="overline"
        tone="muted"
        role="heading"
        aria-level={2}
        style={styles.heading}
      >
        {row}
      </AppText>
    ) : (
      <DrinkOption
        key={place}
        drink={row.drink}
        amountMl={row.amountMl}
        brand={row.brand}
        note={noteOf(row, locale)}
        onPick={onPick}
      />
    ),
  );
});

/**
 * `rows` are the search's matches, with plain strings for headings. The first ones answer a keystroke at once; the
 * others follow, a page at a time as the list is scrolled.
 */
const DrinkList = ({ rows, onPick, ref }) => {
  const later = useDeferredValue(rows, NONE);
  const [grown, setGrown] = useState(null);
  const count = grown?.rows === later ? grown.count : PAGE;

  const growNearEnd = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    const isNearEnd = contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
    if (isNearEnd && count < later.length) setGrown({ rows: later, count: count + PAGE });
  };

  return (
    <ScrollView
      ref={ref}
      onScroll={growNearEnd}
      scrollEventThrottle={100}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      style={styles.list}
    >
      <Rows rows={rows} from={0} to={FIRST_ROWS} onPick={onPick} />
      <Rows rows={later} from={FIRST_ROWS} to={Math.min(count, rows.length)} onPick={onPick} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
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
  name: { flexGrow: 1, flexShrink: 1, flexBasis: "50%", minWidth: 0 },
});

export default DrinkList;
