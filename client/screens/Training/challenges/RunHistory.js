import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button, Card, ListRow } from "../../../components";
import { useProgress } from "../../../state/challenges";
import { useLocale } from "../../../state/locale";
import Badge from "../components/Badge";

// Each row is judged from its own week of the log, so years of them come a few at a time.
const PAGE = 6;

const RunRow = ({ run, divided }) => {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const progress = useProgress(run);
  if (!progress) return null;
  return (
    <ListRow
      divided={divided}
      leading={<Badge measure={run.measure} isWon={progress.isWon} />}
      title={run.title}
      subtitle={`${t.challenges.outcome[progress.outcome]} · ${progress.daysWon} ${t.common.days(progress.daysWon)}\n${format.fullDate(run.startDay)}`}
      onPress={() => navigation.navigate("ChallengeRun", { runId: run.id })}
      testID="run-row"
    />
  );
};

const RunHistory = ({ runs }) => {
  const { t } = useLocale();
  const [count, setCount] = useState(PAGE);
  if (runs.length === 0) return null;
  return (
    <Card flush title={t.challenges.history}>
      {runs.slice(0, count).map((run, index) => (
        <RunRow key={run.id} run={run} divided={index > 0} />
      ))}
      {runs.length > count && (
        <Button kind="quiet" label={t.challenges.earlier} onPress={() => setCount(count + PAGE)} />
      )}
    </Card>
  );
};

export default RunHistory;
