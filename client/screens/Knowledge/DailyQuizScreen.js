import { AppText, Card, MissingContent, ReviewNote, Screen } from "../../components";
import { useLocale } from "../../state/locale";
import { answerQuestion, useDailyQuiz } from "../../state/quiz";
import Question from "./components/Question";

const TipAndQuestion = ({ day, tip, question, chosenIndex }) => {
  const { t } = useLocale();
  return (
    <>
      {tip && (
        <Card hero>
          <AppText variant="overline" tone="accentLight" role="heading" aria-level={2}>
            {t.quiz.tip}
          </AppText>
          <AppText testID="daily-tip">{tip}</AppText>
        </Card>
      )}
      <Question
        key={day}
        question={question}
        chosenIndex={chosenIndex}
        onAnswer={(index) => answerQuestion(question, index, day)}
      />
      {chosenIndex !== null && (
        <AppText variant="small" centred>
          {t.quiz.tomorrow}
        </AppText>
      )}
      <ReviewNote />
    </>
  );
};

const DailyQuizScreen = () => {
  const { t } = useLocale();
  const daily = useDailyQuiz();
  return (
    <Screen title={t.quiz.daily}>
      {daily && <TipAndQuestion {...daily} />}
      {daily === null && <MissingContent />}
    </Screen>
  );
};

export default DailyQuizScreen;
