import { roundOf } from "@drinking-habit/core/learning/quiz";
import { useState } from "react";
import { AppText, Button, MissingContent, ProgressBar, Screen } from "../../components";
import { useLocale } from "../../state/locale";
import { answerQuestion, useQuiz } from "../../state/quiz";
import Question from "./components/Question";
import RoundResult from "./components/RoundResult";

const Rounds = ({ quiz, standing, title }) => {
  const { t } = useLocale();
  // A round keeps its questions, while answers are saved and the content may be refreshed.
  const newRound = () => ({
    questions: roundOf(quiz.questions, quiz.answers, standing.level),
    wasPassed: standing.solved >= standing.needed,
    outcomes: [],
    chosenIndex: null,
  });
  const [round, setRound] = useState(newRound);
  const { questions, outcomes, chosenIndex } = round;
  const place = outcomes.length;
  const question = questions[place];

  if (!question) {
    const next = quiz.levels.find(({ level }) => level > standing.level);
    return (
      <Screen title={title}>
        <RoundResult round={round} standing={standing} next={next} onRepeat={() => setRound(newRound())} />
      </Screen>
    );
  }

  const answer = async (index) => {
    await answerQuestion(question, index);
    setRound({ ...round, chosenIndex: index });
  };
  const goOn = () =>
    setRound({ ...round, outcomes: [...outcomes, chosenIndex === question.correctIndex], chosenIndex: null });

  // The key scrolls each question to its top.
  return (
    <Screen key={question.id} title={title}>
      <ProgressBar share={(chosenIndex === null ? place : place + 1) / questions.length} />
      <AppText variant="overline" tone="muted" testID="quiz-place">
        {t.quiz.place(place + 1, questions.length)}
      </AppText>
      <Question question={question} chosenIndex={chosenIndex} onAnswer={answer} />
      {chosenIndex !== null && (
        <Button
          label={place + 1 < questions.length ? t.quiz.next : t.quiz.toResult}
          onPress={goOn}
          testID="quiz-next"
        />
      )}
    </Screen>
  );
};

const QuizLevelScreen = ({ route }) => {
  const quiz = useQuiz();
  const title = useLocale().t.quiz.level(route.params.level);
  const standing = quiz?.levels.find(({ level }) => level === route.params.level);
  if (standing) return <Rounds key={standing.level} quiz={quiz} standing={standing} title={title} />;
  return <Screen title={title}>{quiz && <MissingContent />}</Screen>;
};

export default QuizLevelScreen;
