import { useNavigation } from "@react-navigation/native";
import { AppText, Button, Card, ProgressBar } from "../../../components";
import { useLocale } from "../../../state/locale";

/** Where a level stands after a round, and the ways on from there. `next` is the level above, if there is one. */
const RoundResult = ({ standing, next, onRepeat }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { solved, needed, total } = standing;
  const isPassed = solved >= needed;

  return (
    <>
      <Card hero title={t.quiz.solved(standing)} testID="quiz-result">
        <ProgressBar share={solved / total} />
        <AppText>
          {next?.isUnlocked
            ? t.quiz.unlocked(next.level)
            : isPassed
              ? t.quiz.passed
              : t.quiz.toGo(needed - solved)}
        </AppText>
      </Card>
      {next?.isUnlocked && (
        <Button
          label={t.quiz.onTo(next.level)}
          onPress={() => navigation.setParams({ level: next.level })}
          testID="next-level"
        />
      )}
      {solved < total && (
        <Button
          kind={next?.isUnlocked ? "secondary" : "primary"}
          label={t.quiz.retry(total - solved)}
          onPress={onRepeat}
          testID="retry-level"
        />
      )}
      <Button kind="quiet" label={t.quiz.allLevels} onPress={navigation.goBack} testID="leave-level" />
    </>
  );
};

export default RoundResult;
