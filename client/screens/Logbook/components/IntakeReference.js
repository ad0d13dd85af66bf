import { dailyReference } from "@drinking-habit/core/drinks/intake";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, Note, Row } from "../../../components";
import { colors, radius } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";
import { useConditions, useReferences } from "../../../state/plan";

// The reference is a mark on the way and not the bar's end, which would read as a goal.
const SCALE_BEYOND = 1.3;
const LETTER_WIDTH = 7;

const Gauge = ({ amount, bound, label }) => {
  const percent = (value) => `${(value * 100) / Math.max(amount, bound * SCALE_BEYOND)}%`;
  return (
    <View aria-hidden>
      <View style={styles.track}>
        <View style={{ width: percent(Math.min(amount, bound)), backgroundColor: colors.muted }} />
        <View style={{ width: percent(Math.max(0, amount - bound)), backgroundColor: colors.danger }} />
      </View>
      <View style={[styles.mark, { left: percent(bound) }]} />
      <AppText
        variant="caption"
        style={[styles.bound, { minWidth: percent(bound), marginLeft: (label.length * LETTER_WIDTH) / 2 }]}
      >
        {label}
      </AppText>
    </View>
  );
};

/** What the reference says about a day's `intake` of a substance. Alcohol has no bar, since no amount is safe. */
const IntakeReference = ({ substance, intake }) => {
  const { t, format } = useLocale();
  const references = useReferences();
  const { isPregnant } = useConditions();
  const reference = dailyReference(substance, references);
  if (!reference) {
    const advice = references.noAlcohol ? t.logbook.alcohol.none : t.logbook.alcohol.advice;
    return <AppText variant="small">{advice(references.alcoholRiskyWeekG.source)}</AppText>;
  }

  const text = (amount) => format.substance(substance, amount);
  const bound = text(reference.value);
  const isSugar = substance === "freeSugarG";
  return (
    <>
      <Gauge amount={intake[substance]} bound={reference.value} label={bound} />
      {intake[substance] > reference.value && (
        <Row gap="xs" testID="over-reference">
          <Icon name="arrow-up" size={16} tone="danger" />
          <AppText variant="label" tone="danger" style={styles.over}>
            {t.logbook.overReference}
          </AppText>
        </Row>
      )}
      <Note>
        {isSugar
          ? t.logbook.sugarReference(bound, text(references.freeSugarBetterDayG.value), reference.source)
          : t.logbook[isPregnant ? "caffeineInPregnancy" : "caffeineReference"](bound, reference.source)}
        {isSugar && intake.milkSugarG > 0 && ` ${t.logbook.milkSugar(text(intake.milkSugarG))}`}
      </Note>
    </>
  );
};

const styles = StyleSheet.create({
  track: {
    height: 10,
    flexDirection: "row",
    borderRadius: radius.pill,
    overflow: "hidden",
    backgroundColor: colors.hairline,
  },
  mark: { position: "absolute", top: -3, width: 2, height: 16, marginLeft: -1, backgroundColor: colors.text },
  bound: { alignSelf: "flex-start", paddingTop: 5, textAlign: "right" },
  over: { flexShrink: 1 },
});

export default IntakeReference;
