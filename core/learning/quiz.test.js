import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { daysFrom } from "../days.js";
import { dailyQuizOf, highestUnlocked, levelsOf, pickDailyQuestion, roundOf } from "./quiz.js";
import { tipFor } from "./tips.js";

const levelOf = (level, count) =>
  Array.from({ length: count }, (_, index) => ({ id: `${level}.${index + 1}`, level }));
const QUESTIONS = [1, 2, 3, 4, 5].flatMap((level) => levelOf(level, 10));

const right = (questions) => questions.map(({ id }) => ({ questionId: id, correct: true }));
const wrong = (questions) => questions.map(({ id }) => ({ questionId: id, correct: false }));
const idsOf = (questions) => questions.map(({ id }) => id);
const highest = (answers, questions = QUESTIONS, kept = 0) =>
  highestUnlocked(levelsOf(questions, answers, kept));

test("8 of 10 unlock the next level, and 7 do not", () => {
  assert.equal(highest([]), 1);
  assert.equal(highest(right(levelOf(1, 7))), 1);
  assert.equal(highest(right(levelOf(1, 8))), 2);
});

test("80 % is rounded up to whole questions", () => {
  const needed = [1, 4, 5, 11, 15].map((count) => levelsOf(levelOf(1, count), [])[0].needed);
  assert.deepEqual(needed, [1, 4, 4, 9, 12]);
});

test("a question counts once, keeps counting after a later slip, and stops when it is removed", () => {
  const [first] = QUESTIONS;
  const answers = [...right([first, first, { id: "removed" }]), ...wrong([first])];
  assert.equal(levelsOf(QUESTIONS, answers)[0].solved, 1);
});

test("three wrong answers are no dead end", () => {
  const missed = levelOf(1, 10).slice(7);
  const answers = [...right(levelOf(1, 7)), ...wrong(missed)];
  assert.deepEqual(roundOf(QUESTIONS, answers, 1), missed);
  assert.equal(highest([...answers, ...right([missed[0]])]), 2);
});

test("a round asks new questions before missed ones, and a solved level can be played again", () => {
  const questions = levelOf(1, 3);
  assert.deepEqual(idsOf(roundOf(questions, wrong([questions[0]]), 1)), ["1.2", "1.3", "1.1"]);
  assert.deepEqual(roundOf(questions, right(questions), 1), questions);
});

test("a kept level stays unlocked when the level below gains questions", () => {
  const grown = [...levelOf(1, 20), ...levelOf(2, 10), ...levelOf(3, 10)];
  const answers = right(levelOf(1, 8));
  assert.equal(highest(answers, grown), 1);
  assert.equal(highest(answers, grown, 2), 2);
});

test("an empty level is skipped, and no content unlocks nothing", () => {
  assert.equal(highest(right(levelOf(1, 2)), [...levelOf(1, 2), ...levelOf(3, 2)]), 3);
  assert.equal(highest([], []), 0);
  assert.equal(pickDailyQuestion([], [], 0), null);
});

test("a question moved into a locked level does not unlock the one above it", () => {
  assert.equal(highest(right(levelOf(2, 10))), 1);
});

test("the daily question: unanswered from the top, then from below, then a wrong one, then the oldest", () => {
  const [a, b, c, d] = [...levelOf(1, 2), ...levelOf(2, 2)];
  const pick = (answers) => pickDailyQuestion([a, b, c, d, ...levelOf(3, 2)], answers, 2);
  assert.equal(pick([]), c);
  assert.equal(pick(wrong([c])), d);
  assert.equal(pick(wrong([c, d])), a);
  assert.equal(pick([...right([a, b]), ...wrong([d, c])]), d);
  assert.equal(pick([...wrong([d]), ...right([b, a, c, d])]), b);
});

test("however the daily questions are answered, day 100 has one and no level closes again", () => {
  const property = fc.property(fc.array(fc.boolean(), { minLength: 100, maxLength: 100 }), (outcomes) => {
    const answers = [];
    let reached = 1;
    for (const correct of outcomes) {
      assert.ok(highest(answers) >= reached);
      reached = highest(answers);
      const question = pickDailyQuestion(QUESTIONS, answers, reached);
      assert.ok(question.level <= reached);
      answers.push({ questionId: question.id, correct });
    }
  });
  fc.assert(property, { seed: 80, numRuns: 30 });
});

const worded = (question) => ({
  options: ["yes", "no"],
  correctIndex: 0,
  tip: `Tip ${question.id}`,
  ...question,
});
const dailyOn = (day, questions, answers = [], dailyQuestions = []) =>
  dailyQuizOf(day, { questions, answers, levels: levelsOf(questions, answers), dailyQuestions });
const DAY_OF_FIRST_TIP = "2024-01-01";

test("from any start date and after any answers, the day has its own tip, which never answers its question", () => {
  const questions = QUESTIONS.map((question, place) =>
    worded({ ...question, tipAlsoAnswers: [QUESTIONS.at(place - 1).id] }),
  );
  const tips = questions.map(({ tip }) => tip);
  // Null is a day without an answer.
  const history = fc.array(fc.constantFrom(true, true, false, null), { minLength: 80, maxLength: 80 });
  const property = fc.property(history, (outcomes) => {
    for (const start of daysFrom("2027-01-01", questions.length)) {
      const answers = [];
      daysFrom(start, outcomes.length).forEach((day, place) => {
        const { tip, question } = dailyOn(day, questions, answers);
        assert.equal(tip, tipFor(day, tips));
        const source = questions[tips.indexOf(tip)];
        assert.ok(![source.id, ...source.tipAlsoAnswers].includes(question.id));
        if (outcomes[place] !== null) answers.push({ questionId: question.id, correct: outcomes[place] });
      });
    }
  });
  fc.assert(property, { seed: 57, numRuns: 3 });
});

test("a question also steps aside for a tip that quotes its answer, but not for a part of a number", () => {
  const questions = [
    { tip: "Six glasses make 1.5 litres." },
    { options: ["1.5 Litres"] },
    { options: ["5 litres"] },
  ].map((question, place) => worded({ ...QUESTIONS[place], ...question }));
  assert.equal(dailyOn(DAY_OF_FIRST_TIP, questions).question, questions[2]);
});

test("the tip waits for the answer where no other question is open, or new content meets a fixed one", () => {
  const [first, second] = QUESTIONS.map(worded);
  const alone = dailyOn(DAY_OF_FIRST_TIP, [first, { ...second, level: 2 }]);
  assert.deepEqual([alone.question, alone.tip], [first, null]);

  const tipWith = (chosenIndex) =>
    dailyOn(
      DAY_OF_FIRST_TIP,
      [first, second],
      [],
      [{ day: DAY_OF_FIRST_TIP, questionId: first.id, chosenIndex }],
    ).tip;
  assert.deepEqual([tipWith(null), tipWith(0)], [null, first.tip]);
  assert.equal(dailyOn(DAY_OF_FIRST_TIP, []), null);
});
