import { QUALITIES, sharesOf, volumesOf } from "@drinking-habit/core/drinks/quality";
import { dailyMeans } from "@drinking-habit/core/log/statistics";
import { targetOn } from "@drinking-habit/core/log/targets";
import { StyleSheet } from "react-native";
import { AppText, Card, Fact, Figure, Note, QualityBadge, Row, ScoreFigure } from "../../../components";
import { useTextScale } from "../../../device/textScale";
import { useToday } from "../../../state/clock";
import { useLocale } from "../../../state/locale";
import { useTargets } from "../../../state/profile";
import { useStreak } from "../../../state/log";
import ClassBar from "./ClassBar";

const CurrentStreak = () => {
  const { t, format } = useLocale();
  const streak = useStreak();
  const value = streak === null ? "" : `${format.number(streak)} ${t.common.days(streak)}`;
  return <Fact variant="label" label={t.home.streak} value={value} testID="logbook-streak" />;
};

const SummaryCard = ({ entries, period }) => {
  const { t, format } = useLocale();
  const targetMl = targetOn(useTargets(), period.lastDay);
  const volumes = volumesOf(entries);
  const means = dailyMeans(entries);
  const shares = sharesOf(volumes);
  const isCurrent = period.lastDay === useToday();
  const half = { flexGrow: 1, flexBasis: 100 * useTextScale() };
  const isDay = period.length === 1;

  return (
    <Card hero>
      <Row wrap gap="md" style={styles.figures}>
        <Figure
          label={isDay ? t.logbook.amount : t.logbook.dailyMean}
          value={format.number(means?.amountMl ?? 0)}
          unit={isDay ? `/ ${format.ml(targetMl)}` : "ml"}
          style={[half, styles.amount]}
          testID="period-amount"
        />
        <ScoreFigure score={volumes.score} style={half} testID="period-score" />
      </Row>
      {volumes.total > 0 && (
        <>
          <ClassBar volumes={volumes} wholeMl={isDay ? Math.max(targetMl, volumes.total) : volumes.total} />
          {QUALITIES.map((quality) => (
            <Row key={quality} spread wrap accessible>
              <QualityBadge quality={quality} />
              <AppText variant="small">{`${format.ml(volumes[quality])} · ${shares[quality]}\u00a0%`}</AppText>
            </Row>
          ))}
        </>
      )}
      {isCurrent && <CurrentStreak />}
      {!isDay && means?.loggedDays < period.length && <Note>{t.logbook.loggedDays(means.loggedDays)}</Note>}
    </Card>
  );
};

const styles = StyleSheet.create({ figures: { alignItems: "flex-start" }, amount: { flexGrow: 4 } });

export default SummaryCard;
