import { QUALITIES, sharesOf, volumesOf } from "@drinking-habit/core/drinks/quality";
import { dailyMeans } from "@drinking-habit/core/log/statistics";
import { targetOn } from "@drinking-habit/core/log/targets";
import { StyleSheet, View } from "react-native";
import { AppText, Card, Fact, Figure, Note, QualityBadge, Row, ScoreFigure } from "../../../components";
import { colors, radius } from "../../../constants/theme";
import { useTextScale } from "../../../device/textScale";
import { useToday } from "../../../state/clock";
import { useLocale } from "../../../state/locale";
import { useStreak } from "../../../state/log";
import { useTargets } from "../../../state/profile";

const CurrentStreak = () => {
  const { t, format } = useLocale();
  const streak = useStreak();
  const value = streak === null ? "" : `${format.number(streak)} ${t.common.days(streak)}`;
  return <Fact variant="label" label={t.home.streak} value={value} testID="logbook-streak" />;
};

/** The volumes by class, as a bar that `wholeMl` fills and as figures. */
const Classes = ({ volumes, wholeMl }) => {
  const { t, format } = useLocale();
  const shares = sharesOf(volumes);
  const column = { flexGrow: 1, flexBasis: 76 * useTextScale() };
  return (
    <>
      <View style={styles.track}>
        {QUALITIES.map((quality) => (
          <View
            key={quality}
            style={{ width: `${(volumes[quality] * 100) / wholeMl}%`, backgroundColor: colors[quality] }}
          />
        ))}
      </View>
      <Row wrap>
        {QUALITIES.map((quality) => (
          <View key={quality} accessible style={column} testID={`share-${quality}`}>
            <QualityBadge quality={quality} />
            <AppText variant="strong">{`${volumes[quality] > 0 && shares[quality] === 0 ? "<\u00a01" : shares[quality]}\u00a0%`}</AppText>
            <Note variant="caption">{format.ml(volumes[quality])}</Note>
          </View>
        ))}
      </Row>
      <Note variant="caption">{t.quality.scoreRule}</Note>
    </>
  );
};

const SummaryCard = ({ history: { entries, period } }) => {
  const { t, format } = useLocale();
  const targetMl = targetOn(useTargets(), period.lastDay);
  const volumes = volumesOf(entries);
  const means = dailyMeans(entries);
  const isCurrent = period.lastDay === useToday();
  const half = { flexGrow: 1, flexBasis: 100 * useTextScale() };
  const isDay = period.length === 1;

  return (
    <Card hero>
      <Row wrap gap="md" style={styles.figures}>
        <Figure
          label={isDay ? t.logbook.amount : t.logbook.dailyMean}
          value={means || isDay ? format.number(means?.amountMl ?? 0) : "–"}
          unit={isDay ? `/ ${format.ml(targetMl)}` : means && "ml"}
          style={[half, styles.amount]}
          testID="period-amount"
        />
        <ScoreFigure score={volumes.score} style={half} testID="period-score" />
      </Row>
      {means && <Classes volumes={volumes} wholeMl={Math.max(isDay ? targetMl : 0, volumes.total)} />}
      {isCurrent && <CurrentStreak />}
      {!isDay && means?.loggedDays < period.length && <Note>{t.logbook.loggedDays(means.loggedDays)}</Note>}
    </Card>
  );
};

const styles = StyleSheet.create({
  figures: { alignItems: "flex-start" },
  amount: { flexGrow: 99 },
  track: {
    height: 10,
    flexDirection: "row",
    borderRadius: radius.pill,
    overflow: "hidden",
    backgroundColor: colors.hairline,
  },
});

export default SummaryCard;
