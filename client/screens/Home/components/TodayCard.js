import { alcoholFreeMl, QUALITIES, volumesOf } from "@drinking-habit/core/drinks/quality";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText, Card, Deferred, Figure, QualityBadge, Row, ScoreFigure } from "../../../components";
import { colors, radius, size, space } from "../../../constants/theme";
import useIsLargeText from "../../../hooks/useIsLargeText";
import { useLocale } from "../../../state/locale";
import { useStreak, useUrgentEntries } from "../../../state/log";
import { useConditions, usePace, useTargetMl } from "../../../state/plan";
import CoachLineCard from "../../Training/CoachLineCard";
import AmountRing from "./AmountRing";
import IntakeRow from "./IntakeRow";

// The screen's and the card's margins, and the column of figures.
const BESIDE_RING = 188;
const RING = { min: 132, max: 168, withLargeText: 200 };

const RingAndFigures = () => {
  const { t, format } = useLocale();
  const entries = useUrgentEntries();
  const targetMl = useTargetMl();
  const streak = useStreak();
  const volumes = volumesOf(entries);
  const { hasFluidLimit } = useConditions();
  const room = useWindowDimensions().width - BESIDE_RING;
  // With large text the figures move below the ring.
  const diameter = useIsLargeText() ? RING.withLargeText : Math.max(RING.min, Math.min(RING.max, room));

  return (
    <Row wrap gap="lg" style={styles.top}>
      <AmountRing
        volumes={volumes}
        targetMl={targetMl}
        paceMl={usePace()}
        isPraised={!hasFluidLimit && alcoholFreeMl(entries) >= targetMl}
        diameter={diameter}
      />
      <View style={styles.figures}>
        <ScoreFigure score={volumes.score} testID="today-score" />
        <Figure
          label={t.home.streak}
          value={streak === null ? "\u00a0" : format.number(streak)}
          unit={t.common.days(streak)}
          testID="streak"
        />
      </View>
    </Row>
  );
};

const Legend = () => {
  const { t } = useLocale();
  return (
    <Row wrap gap="md" style={styles.legend}>
      {QUALITIES.map((quality) => (
        <QualityBadge key={quality} quality={quality} variant="caption" />
      ))}
      {!useConditions().hasFluidLimit && (
        <Row gap="xs">
          <View style={styles.paceMark} />
          <AppText variant="caption" tone="muted">
            {t.home.pace}
          </AppText>
        </Row>
      )}
    </Row>
  );
};

const TodayCard = () => (
  <Card hero style={styles.card}>
    <RingAndFigures />
    <Legend />
    <IntakeRow />
    <View style={styles.coach}>
      <Deferred>{() => <CoachLineCard />}</Deferred>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: space.md, paddingBottom: space.sm },
  top: { justifyContent: "space-around" },
  figures: { gap: space.md, maxWidth: "100%" },
  legend: { justifyContent: "center", rowGap: 0, marginBottom: space.xs },
  paceMark: { width: 3, height: 12, borderRadius: radius.pill, backgroundColor: colors.paper },
  coach: {
    minHeight: size.touch + space.sm + 1,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});

export default TodayCard;
