import { QUALITIES, volumesOf } from "@drinking-habit/core/quality";
import { dailyMeans } from "@drinking-habit/core/statistics";
import { targetOn } from "@drinking-habit/core/targets";
import { AppText, Card, Figure, QualityBadge, Row, ScoreFigure, StreakFigure } from "../../../components";
import { useLocale } from "../../../state/locale";
import { useProfile } from "../../../state/profile";
import { useTodayFigures } from "../../../state/todayFigures";
import ClassBar from "./ClassBar";

const CurrentStreak = () => <StreakFigure streak={useTodayFigures().streak} testID="logbook-streak" />;

const SummaryCard = ({ entries, period }) => {
  const { t, format } = useLocale();
  const targetMl = targetOn(useProfile().targets, period.lastDay);
  const volumes = volumesOf(entries);
  const isDay = period.length === 1;

  return (
    <Card hero>
      <Row wrap spread gap="md">
        <Figure
          label={isDay ? t.logbook.amount : t.logbook.dailyMean}
          value={format.number(dailyMeans(entries)?.amountMl ?? 0)}
          unit={isDay ? `/ ${format.ml(targetMl)}` : "ml"}
          testID="period-amount"
        />
        <ScoreFigure score={volumes.score} testID="period-score" />
        <CurrentStreak />
      </Row>
      {volumes.total > 0 && (
        <>
          <ClassBar volumes={volumes} wholeMl={isDay ? Math.max(targetMl, volumes.total) : volumes.total} />
          {QUALITIES.map((quality) => (
            <Row key={quality} spread wrap accessible>
              <QualityBadge quality={quality} />
              <AppText variant="small">{`${format.ml(volumes[quality])} · ${Math.round((volumes[quality] * 100) / volumes.total)}\u00a0%`}</AppText>
            </Row>
          ))}
        </>
      )}
    </Card>
  );
};

export default SummaryCard;
