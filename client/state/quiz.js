import { highestUnlocked, levelsOf, pickDailyQuestion } from "@drinking-habit/core/learning/quiz";
import { tipFor } from "@drinking-habit/core/learning/tips";
import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useMemo } from "react";
import { readDailyQuestions, saveDailyQuestion } from "../storage/dailyQuestions";
import { readQuizAnswers, saveQuizAnswer } from "../storage/quizAnswers";
import { keepLevel, readKeptLevel } from "../storage/unlockedLevels";
import { useToday } from "./clock";
import { useContent } from "./content";
import { commit, storedQuery } from "./queries";

const quizQuery = storedQuery(["quiz"], async (db) => ({
  answers: await readQuizAnswers(db),
  keptLevel: await readKeptLevel(db),
  dailyQuestions: await readDailyQuestions(db),
}));

const change = (write) => commit(["quiz"], write);

// What is only remembered can be worked out again, so a failed write needs no message.
const remember = (write) => void change(write).catch(() => {});

const saveAnswer = (db, question, chosenIndex) =>
  saveQuizAnswer(db, {
    id: randomUUID(),
    questionId: question.id,
    chosenIndex,
    correct: chosenIndex === question.correctIndex,
    answeredAt: Date.now(),
  });

export const answerQuestion = (question, chosenIndex) =>
  change((db) => saveAnswer(db, question, chosenIndex));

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

/** { day, tip, question (null without content), chosenIndex, isFixed, answer }. */
export const useDailyQuiz = () => {
  const quiz = useQuiz();
  const day = useToday();

  return useMemo(() => {
    if (!quiz) return null;
    const { questions, answers, levels, dailyQuestions } = quiz;
    const kept = dailyQuestions.find((row) => row.day === day);
    // An editor may have removed the question since it was chosen.
    const fixed = questions.find(({ id }) => id === kept?.questionId);
    const question = fixed ?? pickDailyQuestion(questions, answers, highestUnlocked(levels));
    const tips = questions.map(({ tip }) => tip);
    return {
      day,
      question,
      tip: tipFor(day, tips),
      isFixed: Boolean(fixed),
      chosenIndex: fixed ? kept.chosenIndex : null,
      answer: (chosenIndex) =>
        change(async (db) => {
          await saveAnswer(db, question, chosenIndex);
          await saveDailyQuestion(db, { day, questionId: question.id, chosenIndex });
        }),
    };
  }, [quiz, day]);
};

/** Fixes the question for its day once it has been shown. */
export const useFixedQuestion = ({ day, question, isFixed }) => {
  useEffect(() => {
    if (!isFixed)
      remember((db) => saveDailyQuestion(db, { day, questionId: question.id, chosenIndex: null }));
  }, [day, question.id, isFixed]);
};
