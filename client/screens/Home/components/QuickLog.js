import { qualityOf } from "@drinking-habit/core/drinks/quality";
import { usualPairs } from "@drinking-habit/core/log/usualDrinks";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, QualityBadge, Row, Touchable } from "../../../components";
import { colors, radius, space } from "../../../constants/theme";
import { useTextScale } from "../../../device/textScale";
import useQuickLog from "../../../hooks/useQuickLog";
import { useNow } from "../../../state/clock";
import { useDrinks } from "../../../state/drinks";
import { useLocale } from "../../../state/locale";
import { useUses } from "../../../state/log";

const HELD_MS = 120_000;

const QuickLog = () => {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const quickLog = useQuickLog();
  const now = useNow();
  const usual = usualPairs(useUses(), useDrinks().findDrink);
  // After a tap the chips keep their places for a while, or until Home is left.
  const [held, setHeld] = useState(null);
  const pairs = held && now - held.since < HELD_MS ? held.pairs : usual;
  useEffect(() => navigation.addListener("blur", () => setHeld(null)), [navigation]);
  const isLargeText = useTextScale() > 1.2;

  return (
    <View style={styles.section}>
      <AppText variant="overline" tone="muted" role="heading" aria-level={2}>
        {t.home.quickLog}
      </AppText>
      <Row wrap style={styles.chips}>
        {pairs.map(({ drink, amountMl }) => (
          <Touchable
            key={`${drink.id} ${amountMl}`}
            label={t.home.logOf(drink.name, format.ml(amountMl), t.quality.name[qualityOf(drink)])}
            onPress={() => {
              setHeld({ pairs, since: now });
              quickLog({ drink, amountMl });
            }}
            style={[styles.chip, isLargeText && styles.wideChip]}
            testID="quick-log"
          >
            <AppText variant="label" numberOfLines={3}>
              {drink.name}
            </AppText>
            <Row wrap spread gap="xs">
              <AppText variant="label" tone="accentLight">{`+${format.ml(amountMl)}`}</AppText>
              <QualityBadge quality={qualityOf(drink)} variant="caption" />
            </Row>
          </Touchable>
        ))}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: space.sm },
  chips: { alignItems: "stretch" },
  chip: {
    flexGrow: 1,
    flexBasis: "45%",
    justifyContent: "space-between",
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.accentHalo,
    backgroundColor: colors.card,
  },
  wideChip: { flexBasis: "100%" },
});

export default QuickLog;
