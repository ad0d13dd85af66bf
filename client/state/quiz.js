import { dailyQuizOf, highestUnlocked, levelsOf } from "@drinking-habit/core/learning/quiz";
import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useMemo } from "react";
import { readDailyQuestions, saveDailyQuestion } from "../storage/dailyQuestions";
import { readQuizAnswers, saveQuizAnswer } from "../storage/quizAnswers";
import { keepLevel, readKeptLevel } from "../storage/unlockedLevels";
import { useToday } from "./clock";
import { useContent } from "./content";
import { commit, storedQuery } from "./queries";

const quizQuery = storedQuery(["quiz"], async (db) => {
  const [answers, keptLevel, dailyQuestions] = await Promise.all([
    readQuizAnswers(db),
    readKeptLevel(db),
    readDailyQuestions(db),
  ]);
  return { answers, keptLevel, dailyQuestions };
});

// What is only remembered can be worked out again, so a failed write needs no message.
const remember = (write) => void commit(["quiz"], write).catch(() => {});

/** With a `day`, it is the answer to that day's quiz. */
export const answerQuestion = ({ id: questionId, correctIndex }, chosenIndex, day) =>
  commit(["quiz"], async (db) => {
    const correct = chosenIndex === correctIndex;
    await saveQuizAnswer(db, { id: randomUUID(), questionId, chosenIndex, correct, answeredAt: Date.now() });
    if (day) await saveDailyQuestion(db, { day, questionId, chosenIndex });
  });

/** { questions, answers, levels, dailyQuestions }; undefined until the answers are read. */
export const useQuiz = () => {
  const stored = useQuery(quizQuery).data;
  const questions = useContent().quizQuestions;
  const quiz = useMemo(
    () => stored && { ...stored, questions, levels: levelsOf(questions, stored.answers, stored.keptLevel) },
    [stored, questions],
  );

  const highest = quiz ? highestUnlocked(quiz.levels) : 0;
  const isNewLevel = highest > Math.max(1, quiz?.keptLevel ?? 0);
  useEffect(() => {
    if (isNewLevel) remember((db) => keepLevel(db, highest));
  }, [isNewLevel, highest]);

  return quiz;
};

/** Today's `dailyQuizOf`; undefined until the answers are read. Showing its question fixes it for the day. */
export const useDailyQuiz = () => {
  const quiz = useQuiz();
  const day = useToday();
  const daily = useMemo(() => quiz && dailyQuizOf(day, quiz), [day, quiz]);

  const questionId = daily && !daily.isFixed ? daily.question.id : null;
  useEffect(() => {
    if (questionId) remember((db) => saveDailyQuestion(db, { day, questionId, chosenIndex: null }));
  }, [day, questionId]);

  return daily;
};

/** Undefined until it is read. Home asks this, so it reads none of the answers. */
export const useIsDailyQuizAnswered = () => {
  const today = useToday();
  const { data } = useQuery(storedQuery(["quiz", "daily"], readDailyQuestions));
  return data?.some(({ day, chosenIndex }) => day === today && chosenIndex !== null);
};
