import { qualityOf } from "@drinking-habit/core/drinks/quality";
import { memo, useCallback } from "react";
import { StyleSheet } from "react-native";
import { colors, space } from "../../constants/theme";
import useIsLargeText from "../../hooks/useIsLargeText";
import { useLocale } from "../../state/locale";
import Touchable from "../controls/Touchable";
import ResultList from "../layout/ResultList";
import AppText from "../text/AppText";
import DrinkPicture from "./DrinkPicture";
import QualityBadge from "./QualityBadge";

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
  const isLargeText = useIsLargeText();
  const quality = qualityOf(drink);
  return (
    <Touchable
      label={[drink.name, note, t.quality.name[quality]].filter(Boolean).join(", ")}
      onPress={() => onPick(drink, { amountMl, brand })}
      style={styles.option}
      testID="drink-option"
    >
      {!isLargeText && <DrinkPicture drink={drink} />}
      <AppText variant={isLargeText ? "small" : "body"} style={isLargeText ? styles.ownLine : styles.name}>
        {drink.name}
        {note !== "" && <AppText variant="small" tone="accentLight">{`\n${note}`}</AppText>}
      </AppText>
      <QualityBadge quality={quality} />
    </Touchable>
  );
});

/** `rows` are the search's matches, with plain strings for headings. */
const DrinkList = ({ rows, onPick }) => {
  const locale = useLocale();
  const renderRow = useCallback(
    (row) =>
      typeof row === "string" ? (
        <AppText variant="overline" tone="muted" role="heading" aria-level={2} style={styles.heading}>
          {row}
        </AppText>
      ) : (
        <DrinkOption
          drink={row.drink}
          amountMl={row.amountMl}
          brand={row.brand}
          note={noteOf(row, locale)}
          onPick={onPick}
        />
      ),
    [locale, onPick],
  );
  return <ResultList rows={rows} renderRow={renderRow} />;
};

const styles = StyleSheet.create({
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
  ownLine: { width: "100%" },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: "50%", minWidth: 0 },
});

export default DrinkList;
