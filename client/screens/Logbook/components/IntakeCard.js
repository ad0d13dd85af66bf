import { intakeOf, topSources } from "@drinking-habit/core/drinks/intake";
import { alcoholRisk, dailyMeans, periodsCovered, weeksCovered } from "@drinking-habit/core/log/statistics";
import { AlcoholAdvice, AppText, Card, Note, Row } from "../../../components";
import { useLocale } from "../../../state/locale";
import { useReferences } from "../../../state/plan";
import IntakeReference from "./IntakeReference";
import Sources from "./Sources";

const SOURCES_SHOWN = 3;

const WeeklyAlcohol = ({ history: { entries, period }, weeklyG, heavyG }) => {
  const { t, format } = useLocale();
  const references = useReferences();
  const risk = alcoholRisk(weeklyG, references);
  const bounds = [references.alcoholLowRiskWeekG, references.alcoholRiskyWeekG].map(({ value }) =>
    format.grams(value),
  );
  const covered = periodsCovered(entries, period.lastDay).map(({ firstDay, lastDay }) =>
    [...new Set([firstDay, lastDay])].map(format.dayAndMonth).join(" – "),
  );
  return (
    <>
      {period.length > 7 && <Note>{t.logbook.alcohol.covers(covered.join(", "))}</Note>}
      <IntakeReference substance="alcoholG" />
      {!references.noAlcohol && <Note testID="alcohol-band">{t.logbook.alcohol.band[risk](...bounds)}</Note>}
      {heavyG > 0 && <AlcoholAdvice heavyG={risk === "risky" ? null : heavyG} />}
    </>
  );
};

/** A substance on one day. Over several, sugar and caffeine are means per day, and alcohol is one per week. */
const IntakeCard = ({ history, substance, heavyG }) => {
  const { t, format } = useLocale();
  const references = useReferences();
  const { entries, period } = history;
  const means = dailyMeans(entries);
  const isDay = period.length === 1;
  const isWeekly = !isDay && substance === "alcoholG";
  const amount = isWeekly
    ? intakeOf(entries).alcoholG / weeksCovered(entries, period.lastDay)
    : means[substance];

  return (
    <Card testID={`intake-${substance}`}>
      <Row spread wrap gap="xs">
        <AppText variant="heading">{t.logbook.intake[substance]}</AppText>
        <AppText variant="strong">
          {format.substance(substance, amount, references)}
          {!isDay && amount > 0 && <Note>{` ${isWeekly ? t.logbook.aWeek : t.logbook.aDay}`}</Note>}
        </AppText>
      </Row>
      {amount > 0 && (
        <>
          {isWeekly ? (
            <WeeklyAlcohol history={history} weeklyG={amount} heavyG={heavyG} />
          ) : (
            <IntakeReference substance={substance} intake={means} />
          )}
          {isDay && substance === "alcoholG" && heavyG > 0 && <AlcoholAdvice heavyG={heavyG} />}
          {!isDay && <Note variant="overline">{t.logbook.sourcesInTotal}</Note>}
          <Sources sources={topSources(entries, substance, SOURCES_SHOWN)} substance={substance} />
        </>
      )}
      {amount === 0 && substance === "freeSugarG" && means.milkSugarG > 0 && (
        <Note>{t.logbook.milkSugar(format.grams(means.milkSugarG))}</Note>
      )}
    </Card>
  );
};

export default IntakeCard;
