import { DAYS_TO_COMPARE } from "@drinking-habit/core/coach/challenges";
import { StyleSheet, View } from "react-native";
import { AppText, Figure, Note, ProgressBar, Row } from "../../../components";
import { colors, radius, space } from "../../../constants/theme";
import useIsLargeText from "../../../hooks/useIsLargeText";
import { useLocale } from "../../../state/locale";
import useMeasureText from "./useMeasureText";

const Tile = ({ row }) => {
  const { t, format } = useLocale();
  const { valueText, unitOf } = useMeasureText();
  const { measure, before, after, change, isBetter } = row;
  const largest = Math.max(before, after) || 1;

  return (
    <View style={[styles.tile, useIsLargeText() && styles.wide]} testID={`week-${measure}`}>
      <Figure
        label={t.recap.measure[measure]}
        value={format.number(after)}
        unit={measure === "score" ? "/ 100" : unitOf(measure)}
      />
      {change !== null && (
        <>
          <View style={styles.bars}>
            <ProgressBar share={after / largest} />
            <ProgressBar share={before / largest} tone="outline" />
          </View>
          <AppText variant="caption" tone="muted">
            {t.recap.was(valueText(row, before))}
          </AppText>
          <AppText variant="label" tone={isBetter ? "accentLight" : "muted"}>
            {change === 0 ? t.recap.same : `${change > 0 ? "+" : "−"}${valueText(row, Math.abs(change))}`}
          </AppText>
        </>
      )}
    </View>
  );
};

/** What compareWeeks gives. The first week `standsAlone`: nothing is missing before it. */
const WeekComparison = ({ comparison: { rows, daysBefore, daysAfter, isComparable }, standsAlone }) => {
  const { t } = useLocale();
  if (daysAfter === 0) return <Note testID="week-basis">{t.recap.tooFew(DAYS_TO_COMPARE)}</Note>;
  return (
    <>
      <Row wrap style={styles.tiles}>
        {rows.map((row) => (
          <Tile key={row.measure} row={row} />
        ))}
      </Row>
      <Note testID="week-basis">
        {t.recap.basis(daysAfter)}
        {isComparable && t.recap.basisBefore(daysBefore)}.
        {!isComparable && !standsAlone && ` ${t.recap.tooFew(DAYS_TO_COMPARE)}`}
      </Note>
    </>
  );
};

const styles = StyleSheet.create({
  tiles: { alignItems: "stretch" },
  tile: {
    flexGrow: 1,
    flexBasis: "45%",
    gap: space.xs,
    paddingVertical: space.md,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.night,
  },
  bars: { gap: space.xs, paddingRight: space.sm },
  wide: { flexBasis: "100%" },
});

export default WeekComparison;
