import { heavyWeekG, isLostToday, isRunning } from "@drinking-habit/core/coach/challenges";
import { addDays, timeOf } from "@drinking-habit/core/days";
import { AlcoholAdvice, Button, Note, Notice, useAsk } from "../../../components";
import { hapticSuccess } from "../../../device/haptics";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import { startChallenge, useRuns } from "../../../state/challenges";
import { useNow } from "../../../state/clock";
import { useLocale } from "../../../state/locale";

/** The one way to start a challenge, so that one about alcohol never comes without its advice. */
const StartButtons = ({ challenge, log, onStarted }) => {
  const { t } = useLocale();
  const ask = useAsk();
  const running = useRuns()?.find((run) => isRunning(run, log.today));
  const isLost = isLostToday(challenge, log, timeOf(useNow()));
  const isAboutAlcohol = challenge.measure === "alcoholG";
  const heavyG = isAboutAlcohol && heavyWeekG(log);

  const askToReplace = () =>
    ask({
      title: t.challenges.replaceTitle(running.title),
      message: t.challenges.replaceHint,
      actions: [{ label: t.challenges.replace, value: true, testID: "replace-challenge" }],
    });
  const starting = useGuardedMutation(async (startDay) => {
    if (running && !(await askToReplace())) return;
    await startChallenge(challenge, startDay);
    hapticSuccess();
    onStarted?.();
  });

  return (
    <>
      {isAboutAlcohol && <AlcoholAdvice heavyG={heavyG} />}
      {starting.error && <Notice isError>{t.common.saveFailed}</Notice>}
      {isLost && !heavyG && (
        <>
          <Note>{t.challenges.lostToday}</Note>
          <Button
            label={t.challenges.startTomorrow}
            onPress={() => starting.mutate(addDays(log.today, 1))}
            testID="start-challenge-tomorrow"
          />
        </>
      )}
      <Button
        kind={isLost || heavyG ? "secondary" : "primary"}
        label={heavyG ? t.challenges.alcohol.start : t.challenges.start}
        onPress={() => starting.mutate(log.today)}
        testID="start-challenge"
      />
    </>
  );
};

export default StartButtons;
