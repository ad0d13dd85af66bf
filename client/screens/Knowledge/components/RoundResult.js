import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Card, Icon, Row } from "../../../components";
import { colors, qualityWash } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";

const standingText = (texts, { outcomes, wasPassed }, { solved, needed }, next) => {
  if (solved < needed) return texts.toGo(needed - solved);
  if (wasPassed) return outcomes.every(Boolean) ? texts.allSolved : texts.staysPassed;
  return next ? texts.unlocked(next.level) : texts.passed;
};

/** How a round went, where its level stands, and the ways on. `next` is the level above, if there is one. */
const RoundResult = ({ round, standing, next, onRepeat }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { outcomes } = round;
  const unsolved = standing.total - standing.solved;
  const result = { solved: outcomes.filter(Boolean).length, total: outcomes.length };

  return (
    <>
      <Card hero title={t.quiz.solved(result)} testID="quiz-result">
        <Row wrap gap="xs">
          {outcomes.map((isCorrect, place) => (
            <View key={place} style={[styles.mark, isCorrect && styles.correct]}>
              <Icon name={isCorrect ? "check" : "x"} size={14} tone={isCorrect ? "green" : "muted"} />
            </View>
          ))}
        </Row>
        <AppText>{standingText(t.quiz, round, standing, next)}</AppText>
      </Card>
      {next?.isUnlocked && (
        <Button
          label={t.quiz.onTo(next.level)}
          onPress={() => navigation.setParams({ level: next.level })}
          testID="next-level"
        />
      )}
      <Button
        kind={next?.isUnlocked || unsolved === 0 ? "secondary" : "primary"}
        label={unsolved > 0 ? t.quiz.retry(unsolved) : t.quiz.again}
        onPress={onRepeat}
        testID="retry-level"
      />
      <Button kind="quiet" label={t.quiz.allLevels} onPress={navigation.goBack} testID="leave-level" />
    </>
  );
};

const styles = StyleSheet.create({
  mark: { padding: 2, borderRadius: 10, borderWidth: 1, borderColor: colors.outline },
  correct: { borderColor: colors.green, backgroundColor: qualityWash.green },
});

export default RoundResult;
