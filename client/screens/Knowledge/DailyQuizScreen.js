import { AppText, Card, Screen } from "../../components";
import MissingContent from "../../components/status/MissingContent";
import ReviewNote from "../../components/status/ReviewNote";
import { useLocale } from "../../state/locale";
import { useDailyQuiz, useFixedQuestion } from "../../state/quiz";
import Question from "./components/Question";

const TipAndQuestion = ({ daily }) => {
  const { t } = useLocale();
  useFixedQuestion(daily);
  return (
    <>
      <Card hero>
        <AppText variant="overline" tone="accentLight" role="heading" aria-level={2}>
          {t.quiz.tip}
        </AppText>
        <AppText testID="daily-tip">{daily.tip}</AppText>
      </Card>
      <Question
        key={daily.day}
        question={daily.question}
        chosenIndex={daily.chosenIndex}
        onAnswer={daily.answer}
      />
      {daily.chosenIndex !== null && (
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
      {daily && (daily.question ? <TipAndQuestion daily={daily} /> : <MissingContent />)}
    </Screen>
  );
};

export default DailyQuizScreen;
