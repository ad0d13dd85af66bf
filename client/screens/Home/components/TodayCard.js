import { QUALITIES, volumesOf } from "@drinking-habit/core/drinks/quality";
import { targetOn } from "@drinking-habit/core/log/targets";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText, Card, Figure, QualityBadge, Row, ScoreFigure } from "../../../components";
import { colors, space } from "../../../constants/theme";
import { useTextScale } from "../../../device/textScale";
import { useLocale } from "../../../state/locale";
import { useStreak, useTodayEntries } from "../../../state/log";
import { useToday } from "../../../state/clock";
import { useTargets } from "../../../state/profile";
import AmountRing from "./AmountRing";

// The screen's and the card's margins, and the column of figures.
const BESIDE_RING = 182;
const LARGEST_RING = 200;

const TodayCard = () => {
  const { t, format } = useLocale();
  const entries = useTodayEntries();
  const volumes = volumesOf(entries);
  const targetMl = targetOn(useTargets(), useToday());
  const streak = useStreak();
  const met = volumes.total >= targetMl;
  const hasAlcohol = entries.some(({ alcoholPct }) => alcoholPct > 0);
  const room = useWindowDimensions().width - BESIDE_RING;
  // With large text the figures move below the ring.
  const diameter = useTextScale() > 1.3 ? LARGEST_RING : Math.max(132, Math.min(LARGEST_RING, room));
  const praise = hasAlcohol ? t.home.metPlainly : t.home.met;

  return (
    <Card hero>
      <Row wrap gap="lg" style={styles.top}>
        <AmountRing volumes={volumes} targetMl={targetMl} diameter={diameter} />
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
      <View style={styles.foot}>
        <AppText variant="label" testID="today-status">
          {met ? praise : t.home.toGo(format.ml(targetMl - volumes.total))}
        </AppText>
        <Row wrap spread>
          {QUALITIES.map((quality) => (
            <Row key={quality}>
              <QualityBadge quality={quality} variant="caption" />
              <AppText variant="caption">{format.number(volumes[quality])}</AppText>
            </Row>
          ))}
        </Row>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  top: { justifyContent: "space-around" },
  figures: { gap: space.lg, maxWidth: "100%" },
  foot: { gap: space.sm, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
});

export default TodayCard;
