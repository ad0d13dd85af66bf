import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { highestUnlocked, levelsOf, pickDailyQuestion, roundOf } from "./quiz.js";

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
