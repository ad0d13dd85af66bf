import { challengesFor, lastWeekBy } from "@drinking-habit/core/coach/challenges";
import { MEASURES } from "@drinking-habit/core/coach/dayRules";
import { lateHoursOf, myDayOn } from "@drinking-habit/core/coach/myDay";
import { AppText, Card, MissingContent, Note, Screen } from "../../components";
import { useRecentLog } from "../../state/coachLog";
import { useContent } from "../../state/content";
import { useLocale } from "../../state/locale";
import StartButtons from "./challenges/StartButtons";
import BadgeLine from "./components/BadgeLine";
import DayStrip from "./components/DayStrip";
import useMeasureText from "./components/useMeasureText";

/** A challenge before it is started: its rule, and how the last days would have done. */
const ChallengeScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  const { ruleText } = useMeasureText();
  const { challenges } = useContent();
  const log = useRecentLog();
  const challenge = log && challengesFor(challenges, log).find(({ id }) => id === route.params.challengeId);
  if (!challenge) return <Screen title={t.challenges.one}>{log && <MissingContent />}</Screen>;

  const { measure } = challenge;
  const week = lastWeekBy(challenge, log);
  const showRun = () => navigation.popTo("Tabs", { screen: "Training", params: { view: "challenges" } });

  return (
    <Screen title={t.challenges.one}>
      <Card hero>
        <BadgeLine
          variant="heading"
          size={56}
          measure={measure}
          title={challenge.title}
          subtitle={ruleText(challenge)}
        />
        <AppText>{challenge.text}</AppText>
        {measure === "lateCaffeineMg" && (
          <Note>{t.challenges.counting.late(lateHoursOf(myDayOn(log.myDays, log.today)).from)}</Note>
        )}
        <Note>{MEASURES[measure].isMore ? t.challenges.counting.amount : t.challenges.counting.limit}</Note>
        <StartButtons challenge={challenge} log={log} onStarted={showRun} />
      </Card>
      {week.judged.length > 0 && (
        <Card title={t.challenges.lastDays}>
          <DayStrip days={week.days} rule={challenge} />
        </Card>
      )}
    </Screen>
  );
};

export default ChallengeScreen;
