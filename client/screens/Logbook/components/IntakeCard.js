import { intakeOf, topSources } from "@drinking-habit/core/drinks/intake";
import { alcoholRisk, dailyMeans, weeksCovered } from "@drinking-habit/core/log/statistics";
import { Card, Fact, Note, ProgressBar } from "../../../components";
import { useLocale } from "../../../state/locale";

const SOURCES_SHOWN = 3;

/** Sugar or caffeine as a daily figure, alcohol as a weekly one, each against its reference value. */
const gaugeOf = ({ substance, entries, period, references, t, format }) => {
  const isDay = period.length === 1;
  const amount = (reference) => format.substance(substance, reference.value);
  const means = dailyMeans(entries);
  const daily = { label: isDay ? t.logbook.onThisDay : t.logbook.dailyMean, value: means[substance] };

  if (substance === "freeSugarG") {
    const { freeSugarDayG: limit, freeSugarBetterDayG: better } = references;
    const milk = means.milkSugarG > 0 ? ` ${t.logbook.milkSugar(format.grams(means.milkSugarG))}` : "";
    return {
      ...daily,
      limit,
      note: t.logbook.sugarReference(amount(limit), amount(better), limit.source) + milk,
    };
  }
  if (substance === "caffeineMg") {
    const limit = references.caffeineDayMg;
    return { ...daily, limit, note: t.logbook.caffeineReference(amount(limit), limit.source) };
  }
  const { alcoholLowRiskWeekG: low, alcoholRiskyWeekG: limit } = references;
  const value = intakeOf(entries).alcoholG / weeksCovered(entries, period.lastDay);
  const verdict = isDay || value === 0 ? "" : `${t.logbook.alcoholRisk[alcoholRisk(value, references)]} `;
  return {
    label: isDay ? t.logbook.onThisDay : t.logbook.weeklyMean,
    value,
    limit,
    note: verdict + t.logbook.alcoholReference(amount(low), amount(limit), limit.source),
  };
};

const IntakeCard = (props) => {
  const { t, format } = useLocale();
  const { substance, entries, period } = props;
  const { label, value, limit, note } = gaugeOf({ ...props, t, format });
  const sources = topSources(entries, substance, SOURCES_SHOWN);

  return (
    <Card title={t.logbook.intake[substance]} testID={`intake-${substance}`}>
      <Fact label={label} value={format.substance(substance, value)} />
      <ProgressBar share={value / limit.value} />
      <Note>{note}</Note>
      {sources.length > 0 && (
        <Note variant="overline">{period.length === 1 ? t.logbook.sources : t.logbook.sourcesInTotal}</Note>
      )}
      {sources.map(({ drinkId, name, amount }) => (
        <Fact key={drinkId} variant="small" label={name} value={format.substance(substance, amount)} />
      ))}
    </Card>
  );
};

export default IntakeCard;
