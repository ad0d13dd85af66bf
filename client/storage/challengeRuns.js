import { defineTable } from "./table";

const table = defineTable("challengeRuns", {
  columns: [
    "id",
    "challengeId",
    "title",
    "measure",
    "bound",
    "fromTime",
    "beforeTime",
    "daysToWin",
    "startDay",
    "stopDay",
    "createdAt",
  ],
});

/** Newest first. */
export const readRuns = (db) => table.select(db, "ORDER BY createdAt DESC, rowid DESC");

export const saveRuns = table.save;
