import { useNavigation } from "@react-navigation/native";
import { Card, StepRow } from "../../components";
import { useContent } from "../../state/content";
import { useLocale } from "../../state/locale";
import { useIsDailyQuizAnswered } from "../../state/quiz";

/** The way from Home to the daily quiz. */
const DailyQuizCard = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { quizQuestions } = useContent();
  const isAnswered = useIsDailyQuizAnswered();
  if (isAnswered === undefined || quizQuestions.length === 0) return null;

  return (
    <Card flush>
      <StepRow
        title={t.quiz.daily}
        subtitle={isAnswered ? t.quiz.answeredToday : t.quiz.invitation}
        status={isAnswered ? "done" : "open"}
        onPress={() => navigation.navigate("DailyQuiz")}
        testID="open-daily-quiz"
      />
    </Card>
  );
};

export default DailyQuizCard;
