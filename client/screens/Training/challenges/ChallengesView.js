import {
  challengesFor,
  currentRun,
  heavyWeekG,
  isRunning,
  proposeChallenge,
} from "@drinking-habit/core/coach/challenges";
import { useNavigation } from "@react-navigation/native";
import {
  AlcoholAdvice,
  AppText,
  Card,
  EmptyState,
  ListRow,
  MissingContent,
  Notice,
} from "../../../components";
import { useRestingRun, useRuns } from "../../../state/challenges";
import { useRecentLog } from "../../../state/coachLog";
import { useContent } from "../../../state/content";
import { useLocale } from "../../../state/locale";
import Badge from "../components/Badge";
import BadgeLine from "../components/BadgeLine";
import DayStrip from "../components/DayStrip";
import ToolButton from "../components/ToolButton";
import useMeasureText from "../components/useMeasureText";
import RunCard from "./RunCard";
import RunHistory from "./RunHistory";
import StartButtons from "./StartButtons";

const Proposal = ({ challenge, week, reason, log }) => {
  const { t } = useLocale();
  const { ruleText, valueText } = useMeasureText();
  return (
    <Card hero testID="proposed-challenge">
      <AppText variant="overline" tone="accentLight">
        {t.challenges.proposed}
      </AppText>
      <BadgeLine
        variant="heading"
        size={56}
        measure={challenge.measure}
        title={challenge.title}
        subtitle={ruleText(challenge)}
      />
      <AppText variant="small" testID="challenge-reason">
        {t.challenges.reason[reason](week.daysWon, week.judged.length, valueText(challenge, week.mean))}
      </AppText>
      {reason !== "start" && <DayStrip days={week.days} rule={challenge} />}
      <StartButtons challenge={challenge} log={log} />
    </Card>
  );
};

const ChallengesView = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { ruleText } = useMeasureText();
  const content = useContent();
  const runs = useRuns();
  const resting = useRestingRun();
  const log = useRecentLog();
  if (!content.references) return <MissingContent />;
  if (!runs || !log) return null;

  const challenges = challengesFor(content.challenges, log);
  const current = currentRun(runs, log.today);
  const past = runs.filter((run) => !isRunning(run, log.today));
  const proposal = past.length === runs.length && proposeChallenge(challenges, log, current);
  const heavyG = heavyWeekG(log);

  return (
    <>
      {resting && (
        <Notice
          icon="pause-circle"
          action={<ToolButton kind="quiet" tool="myDay" />}
          testID="challenge-rests"
        >
          {t.challenges.rests(resting.title)}
        </Notice>
      )}
      {current && <RunCard run={current} />}
      {proposal && <Proposal {...proposal} log={log} />}
      {heavyG && <AlcoholAdvice heavyG={heavyG} />}
      {challenges.length === 0 ? (
        <EmptyState icon="flag" title={t.challenges.none} message={t.challenges.noneHint} />
      ) : (
        <Card flush title={t.challenges.all}>
          {challenges.map((challenge, index) => (
            <ListRow
              key={challenge.id}
              divided={index > 0}
              leading={<Badge measure={challenge.measure} />}
              title={challenge.title}
              subtitle={
                heavyG && challenge.measure === "alcoholG"
                  ? t.challenges.alcohol.askFirst
                  : ruleText(challenge)
              }
              onPress={() => navigation.navigate("Challenge", { challengeId: challenge.id })}
              testID="challenge-row"
            />
          ))}
        </Card>
      )}
      <RunHistory runs={past} />
    </>
  );
};

export default ChallengesView;
