import { defineTable } from "./table";

const table = defineTable("seats", {
  columns: ["id", "topic", "startsAt", "joinInfo", "nickname", "link", "movedFrom", "isRemoved"],
  flags: ["isRemoved"],
});

export const readSeats = (db) => table.select(db, "ORDER BY startsAt");

/** Needs a transaction. */
export const replaceSeats = async (db, seats) => {
  await db.run("DELETE FROM seats");
  await table.save(db, seats);
};
