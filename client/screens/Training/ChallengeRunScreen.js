import { Screen } from "../../components";
import { useRuns } from "../../state/challenges";
import { useLocale } from "../../state/locale";
import RunCard from "./challenges/RunCard";

const ChallengeRunScreen = ({ route }) => {
  const { t, format } = useLocale();
  const run = useRuns()?.find(({ id }) => id === route.params.runId);
  return (
    <Screen title={run ? `${t.challenges.one} · ${format.fullDate(run.startDay)}` : t.challenges.one}>
      {run && <RunCard run={run} />}
    </Screen>
  );
};

export default ChallengeRunScreen;
