import { qualityOf } from "@drinking-habit/core/drinks/quality";
import { usualPairs } from "@drinking-habit/core/log/usualDrinks";
import { useNavigation } from "@react-navigation/native";
import { memo, useEffect, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText, DrinkPicture, QualityBadge, Row, Touchable } from "../../../components";
import { colors, fonts, radius, size, space } from "../../../constants/theme";
import { useTextScale } from "../../../device/textScale";
import useIsLargeText from "../../../hooks/useIsLargeText";
import useQuickLog from "../../../hooks/useQuickLog";
import { useNow } from "../../../state/clock";
import { useDrinks } from "../../../state/drinks";
import { useLocale } from "../../../state/locale";
import { useUses } from "../../../state/log";
import { useMySwap } from "../../../state/plan";

const SETTLE_MS = 120_000;

// A name is set smaller if its longest word would not fit beside the picture.
const SCREEN_MARGINS = 40;
const CHIP_MARGINS = 12;
const LETTER_WIDTH = 7.8;

/** The uses and the hour, held still after a drink is logged until Home is left or the finger is surely gone. */
const useSettledHabits = () => {
  const navigation = useNavigation();
  const now = useNow();
  const uses = useUses();
  const hour = now.getHours();
  const habits = useMemo(() => ({ uses, hour }), [uses, hour]);
  const [settled, setSettled] = useState(habits);
  const isQuiet = uses.every(({ lastAt }) => Math.abs(now - lastAt) > SETTLE_MS);
  if (isQuiet && settled !== habits) setSettled(habits);
  useEffect(() => navigation.addListener("focus", () => setSettled(habits)), [navigation, habits]);
  return settled;
};

const QuickChip = memo(function QuickChip({ drink, amountMl }) {
  const { t, format } = useLocale();
  const quickLog = useQuickLog();
  const isLargeText = useIsLargeText();
  const width = Math.min(useWindowDimensions().width, size.column);
  const pictureSize = width < 380 ? 28 : 36;
  const nameRoom = (width - SCREEN_MARGINS) / (isLargeText ? 1 : 2) - CHIP_MARGINS - pictureSize;
  const longestWord = Math.max(...drink.name.split(/[ -]/).map((word) => word.length));
  const isTight = longestWord * LETTER_WIDTH * useTextScale() > nameRoom;
  const quality = qualityOf(drink);
  return (
    <Touchable
      label={t.home.logOf(drink.name, format.ml(amountMl), t.quality.name[quality])}
      onPress={() => quickLog({ drink, amountMl })}
      style={[styles.chip, isLargeText && styles.wideChip]}
      testID="quick-log"
    >
      <View style={styles.drink}>
        <DrinkPicture drink={drink} size={pictureSize} />
        <AppText
          variant={isTight ? "caption" : "label"}
          numberOfLines={isLargeText ? undefined : 2}
          style={styles.name}
        >
          {drink.name}
        </AppText>
      </View>
      <Row wrap spread gap="xs" style={styles.facts}>
        <AppText variant="label" tone="accentLight">{`+${format.ml(amountMl)}`}</AppText>
        <QualityBadge quality={quality} variant="caption" />
      </Row>
    </Touchable>
  );
});

const QuickLog = () => {
  const { t } = useLocale();
  const { uses, hour } = useSettledHabits();
  const pairs = usualPairs(uses, useDrinks().findDrink, { hour, swap: useMySwap() });
  return (
    <Row wrap role="group" aria-label={t.home.quickLog} style={styles.chips}>
      {pairs.map((pair) => (
        <QuickChip key={`${pair.drink.id} ${pair.amountMl}`} {...pair} />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  chips: { alignItems: "stretch" },
  chip: {
    flexGrow: 1,
    flexBasis: "45%",
    justifyContent: "space-between",
    paddingHorizontal: space.xs,
    paddingVertical: 6,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.accentHalo,
    backgroundColor: colors.card,
  },
  wideChip: { flexBasis: "100%" },
  drink: { minHeight: 40, flexDirection: "row", alignItems: "center", gap: 2 },
  name: { flex: 1, minWidth: 0, fontFamily: fonts.semibold },
  facts: { paddingHorizontal: 6 },
});

export default QuickLog;
