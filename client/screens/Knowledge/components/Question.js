import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { AppText, Card, Icon, Notice, Row, Touchable } from "../../../components";
import { colors, qualityWash, radius, space } from "../../../constants/theme";
import { hapticSelection, hapticSuccess } from "../../../device/haptics";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import { useLocale } from "../../../state/locale";

const MarkedOption = ({ label, text, isCorrect }) => (
  <Row gap="md" accessible style={[styles.option, isCorrect ? styles.correct : styles.wrong]}>
    <View style={styles.text}>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <AppText variant="strong">{text}</AppText>
    </View>
    <Icon name={isCorrect ? "check" : "x"} tone={isCorrect ? "green" : "muted"} />
  </Row>
);

const Feedback = ({ question: { options, correctIndex, tip }, chosenIndex }) => {
  const { t } = useLocale();
  const isCorrect = chosenIndex === correctIndex;
  return (
    <>
      <MarkedOption label={t.quiz.yourAnswer} text={options[chosenIndex]} isCorrect={isCorrect} />
      {!isCorrect && <MarkedOption label={t.quiz.rightAnswer} text={options[correctIndex]} isCorrect />}
      <Card title={t.quiz.verdict(isCorrect)} style={styles.explanation} testID="quiz-feedback">
        <AppText>{tip}</AppText>
      </Card>
    </>
  );
};

/** A question with its options or, once `chosenIndex` is set, with the feedback. `onAnswer` saves the choice. */
const Question = ({ question, chosenIndex, onAnswer }) => {
  const { t } = useLocale();
  const { mutate, error } = useGuardedMutation(async (index) => {
    await onAnswer(index);
    const isCorrect = index === question.correctIndex;
    (isCorrect ? hapticSuccess : hapticSelection)();
    AccessibilityInfo.announceForAccessibility(t.quiz.verdict(isCorrect));
  });
  const isAnswered = chosenIndex !== null;

  return (
    <View style={styles.question}>
      <AppText variant="heading" testID="quiz-question">
        {question.text}
      </AppText>
      {error && <Notice isError>{t.common.saveFailed}</Notice>}
      <View>
        <View style={styles.options}>
          {!isAnswered &&
            question.options.map((text, index) => (
              <Touchable
                key={index}
                label={text}
                onPress={() => mutate(index)}
                style={styles.option}
                testID="quiz-option"
              >
                <AppText>{text}</AppText>
              </Touchable>
            ))}
        </View>
        <View role="status" style={styles.options}>
          {isAnswered && <Feedback question={question} chosenIndex={chosenIndex} />}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  question: { gap: space.lg },
  options: { gap: space.sm },
  option: {
    minHeight: 52,
    justifyContent: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  correct: { borderColor: colors.green, backgroundColor: qualityWash.green },
  wrong: { borderColor: colors.hairline },
  text: { flex: 1 },
  explanation: { gap: space.xs, marginTop: space.sm },
});

export default Question;
