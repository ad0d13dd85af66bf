import {
  CHALLENGE_DAYS,
  periodOfRun,
  progressOf,
  weekBeforeRun,
} from "@drinking-habit/core/coach/challenges";
import { appliesTo, MEASURES } from "@drinking-habit/core/coach/dayRules";
import { addDays, daysBetween } from "@drinking-habit/core/days";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import {
  AlcoholAdvice,
  AppText,
  Button,
  Card,
  Note,
  Notice,
  ProgressBar,
  Row,
  useAsk,
} from "../../../components";
import { colors, space } from "../../../constants/theme";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import { giveUpChallenge } from "../../../state/challenges";
import { useCoachLog } from "../../../state/coachLog";
import { useContent } from "../../../state/content";
import { useLocale } from "../../../state/locale";
import BadgeLine from "../components/BadgeLine";
import BarPair from "../components/BarPair";
import DayStrip from "../components/DayStrip";
import useMeasureText from "../components/useMeasureText";

const Running = ({ run, progress, challenge, today }) => {
  const { t } = useLocale();
  const { valueText } = useMeasureText();
  const ask = useAsk();
  const day = progress.days.find((judged) => judged.day === today);
  const { isLimit, isMore } = MEASURES[run.measure];
  const hasUnlogged = progress.days.some(({ status }) => status === "unlogged");

  const givingUp = useGuardedMutation(async () => {
    const agrees = await ask({
      title: t.challenges.giveUpTitle,
      message: progress.isWon ? t.challenges.alreadyWon : t.challenges.giveUpHint,
      actions: [{ label: t.challenges.giveUp, value: true, kind: "danger", testID: "confirm-give-up" }],
      cancelLabel: t.challenges.carryOn,
    });
    if (agrees) await giveUpChallenge();
  });

  return (
    <View style={styles.foot}>
      {day && (
        <AppText variant="strong" testID="challenge-today">
          {t.challenges.today[day.status](valueText(run, day.value))}
        </AppText>
      )}
      {day?.status === "open" && !isLimit && <ProgressBar share={day.value / run.bound} />}
      {day?.status === "open" && !isMore && <Note>{t.challenges.counting.limit}</Note>}
      {hasUnlogged && <Note>{t.challenges.unloggedHint}</Note>}
      {progress.isWon && <AppText variant="small">{t.challenges.alreadyWon}</AppText>}
      {!progress.canBeWon && !hasUnlogged && <AppText variant="small">{t.challenges.outOfReach}</AppText>}
      {challenge && !progress.isWon && <Notice icon="compass">{challenge.text}</Notice>}
      {run.measure === "alcoholG" && <AlcoholAdvice />}
      {givingUp.error && <Notice isError>{t.common.saveFailed}</Notice>}
      <Button kind="quiet" label={t.challenges.giveUp} onPress={givingUp.mutate} testID="give-up-challenge" />
    </View>
  );
};

const Result = ({ run, progress, challenge, before }) => {
  const { t } = useLocale();
  const { valueText } = useMeasureText();
  const navigation = useNavigation();
  const barOf = (label, { daysWon, mean }) => ({
    label: label(daysWon),
    value: mean,
    text: valueText(run, mean),
  });

  return (
    <View style={styles.foot} testID="challenge-result">
      <Note>{before ? t.challenges.mean : t.challenges.noComparison}</Note>
      {before && (
        <BarPair bars={[barOf(t.challenges.weekBefore, before), barOf(t.challenges.during, progress)]} />
      )}
      {challenge && (
        <Button
          kind="quiet"
          icon="repeat"
          label={t.challenges.repeat}
          onPress={() => navigation.navigate("Challenge", { challengeId: challenge.id })}
          testID="repeat-challenge"
        />
      )}
    </View>
  );
};

/** A run in full: how today stands while it runs, and its result once it has ended. */
const RunCard = ({ run }) => {
  const { t } = useLocale();
  const { ruleText } = useMeasureText();
  const { challenges } = useContent();
  const log = useCoachLog({ ...periodOfRun(run), firstDay: addDays(run.startDay, -CHALLENGE_DAYS) });
  if (!log) return null;

  const progress = progressOf(run, log);
  const challenge = challenges.find((item) => item.id === run.challengeId && appliesTo(item, log.conditions));
  const dayNumber = daysBetween(run.startDay, log.today) + 1;
  const position = dayNumber < 1 ? t.challenges.fromTomorrow : t.challenges.dayOf(dayNumber);

  return (
    <Card hero testID="challenge-run">
      <AppText variant="overline" tone="accentLight" testID="challenge-state">
        {progress.isRunning ? position : t.challenges.outcome[progress.outcome]}
      </AppText>
      <BadgeLine
        variant="heading"
        size={progress.isWon ? 72 : 56}
        measure={run.measure}
        isWon={progress.isWon}
        title={run.title}
        subtitle={ruleText(run)}
      />
      <Row wrap accessible style={styles.count} testID="challenge-days-won">
        <AppText variant="hero">{progress.daysWon}</AppText>
        <AppText tone="muted" style={styles.words}>
          {t.challenges.wonOf(progress.daysWon, run.daysToWin)}
        </AppText>
      </Row>
      <DayStrip days={progress.days} rule={run} />
      {progress.isRunning ? (
        <Running run={run} progress={progress} challenge={challenge} today={log.today} />
      ) : (
        <Result run={run} progress={progress} challenge={challenge} before={weekBeforeRun(run, log)} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  count: { alignItems: "baseline", rowGap: 0 },
  words: { flexShrink: 1 },
  foot: { gap: space.sm, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
});

export default RunCard;
