import { qualityOf } from "@drinking-habit/core/drinks/quality";
import { StyleSheet, View } from "react-native";
import { AppText, QualityBadge, Row, Touchable } from "../../../components";
import { colors, radius, space } from "../../../constants/theme";
import { useTextScale } from "../../../device/textScale";
import useLogFeedback from "../../../hooks/useLogFeedback";
import { useLocale } from "../../../state/locale";
import { useLogActions } from "../../../state/log";
import { useUsualPairs } from "../../../state/usualDrinks";

const QuickLog = () => {
  const { t, format } = useLocale();
  const { addEntry } = useLogActions();
  const { confirmAdded, reportFailure } = useLogFeedback();
  const pairs = useUsualPairs();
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
            onPress={() => addEntry({ drink, amountMl }).then(confirmAdded, reportFailure)}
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
