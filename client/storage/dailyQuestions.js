import { defineTable } from "./table";

const table = defineTable("dailyQuestions", { columns: ["day", "questionId", "chosenIndex"] });

// Travel or a corrected clock can bring back a recent day.
const RECENT_DAYS = 7;

/** `chosenIndex` is null until the day's question is answered. */
export const readDailyQuestions = (db) => table.select(db, `ORDER BY rowid DESC LIMIT ${RECENT_DAYS}`);

export const saveDailyQuestion = (db, daily) => table.save(db, [daily]);
