import { defineTable } from "./table";

const table = defineTable("quizAnswers", {
  columns: ["id", "questionId", "chosenIndex", "correct", "answeredAt"],
  flags: ["correct"],
});

/** In the order of answering, even if the clock was set back in between. */
export const readQuizAnswers = (db) => table.select(db, "ORDER BY rowid");

export const saveQuizAnswer = (db, answer) => table.save(db, [answer]);
