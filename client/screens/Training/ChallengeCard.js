import { currentRun } from "@drinking-habit/core/coach/challenges";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { AppText, Card, ListRow } from "../../components";
import { space } from "../../constants/theme";
import { useProgress, useRestingRun, useRuns } from "../../state/challenges";
import { useToday } from "../../state/clock";
import { useLocale } from "../../state/locale";
import Badge from "./components/Badge";
import DayStrip from "./components/DayStrip";
import useMeasureText from "./components/useMeasureText";

const Summary = memo(function Summary({ run, progress }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { dayRuleText } = useMeasureText();

  return (
    <Card style={styles.card} testID="challenge-card">
      <ListRow
        leading={<Badge measure={run.measure} isWon={progress.isWon} />}
        title={run.title}
        subtitle={progress.isRunning ? dayRuleText(run) : t.challenges.seeResult}
        onPress={() => navigation.navigate("Training", { view: "challenges" })}
        testID="open-challenge"
      />
      <DayStrip days={progress.days} />
      <AppText variant="label" centred testID="challenge-progress">
        {t.challenges.progress(progress.daysWon, run.daysToWin)}
      </AppText>
    </Card>
  );
});

const Run = ({ run }) => {
  const progress = useProgress(run);
  return progress && <Summary run={run} progress={progress} />;
};

const Resting = ({ run }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Card flush>
      <ListRow
        icon="pause-circle"
        title={run.title}
        subtitle={t.challenges.restsInShort}
        onPress={() => navigation.navigate("Training", { view: "challenges" })}
        testID="open-resting-challenge"
      />
    </Card>
  );
};

/** The seven days of the challenge that runs or has just ended, for Home. */
const ChallengeCard = () => {
  const run = currentRun(useRuns() ?? [], useToday());
  const resting = useRestingRun();
  if (resting) return <Resting run={resting} />;
  return run && <Run key={run.id} run={run} />;
};

const styles = StyleSheet.create({ card: { gap: space.sm, paddingTop: space.xs } });

export default ChallengeCard;
