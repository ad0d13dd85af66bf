import { countDone } from "@drinking-habit/core/learning/training";
import { AppText, Card, ProgressBar } from "../../../components";
import { useLocale } from "../../../state/locale";

const TrainingSummary = ({ position, units }) => {
  const { t } = useLocale();
  const done = countDone(units);
  const hint = t.training.phaseHint[position.phase];
  return (
    <Card hero title={t.home.phase[position.phase](position)} testID="training-summary">
      {hint && <AppText variant="small">{hint}</AppText>}
      <ProgressBar share={done / units.length} />
      <AppText variant="small" tone="muted" testID="units-done">
        {t.training.unitsDone(done, units.length)}
      </AppText>
    </Card>
  );
};

export default TrainingSummary;
