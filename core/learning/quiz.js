import { wordsOf } from "../search.js";
import { tipFor } from "./tips.js";

// `answers` are [{ questionId, correct }], oldest first.

export const UNLOCK_PERCENT = 80;

const solvedIds = (answers) =>
  new Set(answers.filter(({ correct }) => correct).map(({ questionId }) => questionId));

/** Each answered question's latest answer, with its place in the order of answering. */
const latestAnswers = (answers) =>
  new Map(answers.map(({ questionId, correct }, order) => [questionId, { correct, order }]));

const longestAgoFirst = (questions, latest) => {
  const orderOf = ({ id }) => latest.get(id)?.order ?? -1;
  return [...questions].sort((a, b) => orderOf(a) - orderOf(b));
};

/**
 * [{ level, total, solved, needed, isUnlocked }] for the levels that have questions, so that an empty level is no
 * dead end. Levels up to `keptLevel` were unlocked before and stay so, whatever the content has become.
 */
export const levelsOf = (questions, answers, keptLevel = 0) => {
  const everSolved = solvedIds(answers);
  const levels = [];
  for (const level of [...new Set(questions.map((question) => question.level))].sort((a, b) => a - b)) {
    const own = questions.filter((question) => question.level === level);
    const below = levels.at(-1);
    levels.push({
      level,
      total: own.length,
      solved: own.filter(({ id }) => everSolved.has(id)).length,
      needed: Math.ceil((own.length * UNLOCK_PERCENT) / 100),
      isUnlocked: !below || level <= keptLevel || (below.isUnlocked && below.solved >= below.needed),
    });
  }
  return levels;
};

/** 0 without questions. */
export const highestUnlocked = (levels) => levels.filter(({ isUnlocked }) => isUnlocked).at(-1)?.level ?? 0;

/** A round of a level: its unsolved questions, new ones first, or all of them once it is solved. */
export const roundOf = (questions, answers, level) => {
  const everSolved = solvedIds(answers);
  const own = questions.filter((question) => question.level === level);
  const unsolved = own.filter(({ id }) => !everSolved.has(id));
  return unsolved.length > 0 ? longestAgoFirst(unsolved, latestAnswers(answers)) : own;
};

/**
 * An unanswered question from the highest unlocked level that has one, else one whose latest answer was wrong,
 * else the one answered longest ago. Null without questions.
 */
export const pickDailyQuestion = (questions, answers, highestLevel) => {
  const latest = latestAnswers(answers);
  const open = questions.filter(({ level }) => level <= highestLevel);
  const unanswered = open.filter(({ id }) => !latest.has(id)).sort((a, b) => b.level - a.level);
  if (unanswered.length > 0) return unanswered[0];
  const answered = longestAgoFirst(open, latest);
  return answered.find(({ id }) => !latest.get(id).correct) ?? answered[0] ?? null;
};

const quotes = (text, phrase) => ` ${wordsOf(text).join(" ")} `.includes(` ${wordsOf(phrase).join(" ")} `);

/** Whether one question's tip tells the answer to another: it is the same tip, the editor says so, or it quotes it. */
const givesAway = ({ tip, tipAlsoAnswers }, question) =>
  tip === question.tip ||
  tipAlsoAnswers?.includes(question.id) ||
  quotes(tip, question.options[question.correctIndex]);

/**
 * { day, tip, question, isFixed, chosenIndex }, or null without questions. The tip is the date's and may have come
 * as a notification, so the question steps aside. Where it cannot, `tip` is null until the question is answered.
 */
export const dailyQuizOf = (day, { questions, answers, levels, dailyQuestions }) => {
  const source = tipFor(day, questions);
  if (!source) return null;
  const kept = dailyQuestions.find((row) => row.day === day);
  // An editor may have removed the question since it was chosen.
  const fixed = questions.find(({ id }) => id === kept?.questionId);
  const pick = (choice) => pickDailyQuestion(choice, answers, highestUnlocked(levels));
  const question = fixed ?? pick(questions.filter((other) => !givesAway(source, other))) ?? pick(questions);
  const chosenIndex = fixed ? kept.chosenIndex : null;
  const tip = chosenIndex === null && givesAway(source, question) ? null : source.tip;
  return { day, tip, question, isFixed: Boolean(fixed), chosenIndex };
};
