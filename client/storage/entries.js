import { defineTable, selectRows } from "./table";

export const DRINK_COLUMNS = [
  "name",
  "sugarG100",
  "milkSugarG100",
  "caffeineMg100",
  "alcoholPct",
  "sweetener",
];

// Habits are read from the latest entries only, so the cost does not grow with the years.
const HABIT_WINDOW = 300;

const table = defineTable("entries", {
  columns: ["id", "drinkId", ...DRINK_COLUMNS, "amountMl", "takenAt", "utcOffsetMin", "day", "createdAt"],
  flags: ["sweetener"],
});

export const saveEntries = table.save;

export const readEntry = async (db, id) => (await table.select(db, "WHERE id = ?", [id]))[0];

export const deleteEntry = (db, id) => db.run("DELETE FROM entries WHERE id = ?", [id]);

/** Newest first. */
export const readEntries = (db, { firstDay, lastDay }) =>
  table.select(db, "WHERE day BETWEEN ? AND ? ORDER BY day DESC, takenAt DESC, createdAt DESC", [
    firstDay,
    lastDay,
  ]);

/** The entries that follow the given one, or the first ones, oldest first. */
export const readEntriesAfter = (db, entry, limit) =>
  table.select(db, "WHERE (day, takenAt, id) > (?, ?, ?) ORDER BY day, takenAt, id LIMIT ?", [
    ...(entry ? [entry.day, entry.takenAt, entry.id] : ["", 0, ""]),
    limit,
  ]);

export const countEntries = (db) => db.value("SELECT count(*) FROM entries");

/** { earlierDay, laterDay }: the nearest logged days outside a period, each null if there is none. */
export const readNearestDays = async (db, { firstDay, lastDay }) => {
  const [earlierDay, laterDay] = await Promise.all([
    db.value("SELECT max(day) FROM entries WHERE day < ?", [firstDay]),
    db.value("SELECT min(day) FROM entries WHERE day > ?", [lastDay]),
  ]);
  return { earlierDay, laterDay };
};

/** [{ day, daysAgo, totalMl }] for the latest logged days before `today`, newest first. */
export const readDayTotals = (db, today, limit) =>
  selectRows(
    db,
    ["day", "daysAgo", "totalMl"],
    `SELECT day, CAST(julianday(?) - julianday(day) AS INTEGER) AS daysAgo, sum(amountMl) AS totalMl
     FROM entries WHERE day < ? GROUP BY day ORDER BY day DESC LIMIT ?`,
    [today, today, limit],
  );

/** [{ drinkId, amountMl, hour, count, lastAt }] for each drink, amount and hour of the day in use. */
export const readUses = (db) =>
  selectRows(
    db,
    ["drinkId", "amountMl", "hour", "count", "lastAt"],
    `SELECT drinkId, amountMl, (takenAt / 60000 + utcOffsetMin) / 60 % 24 AS hour, count(*) AS count,
       max(createdAt) AS lastAt
     FROM (SELECT * FROM entries ORDER BY day DESC, takenAt DESC LIMIT ${HABIT_WINDOW})
     GROUP BY drinkId, amountMl, hour`,
  );

export const countEntriesOf = (db, drinkId) =>
  db.value("SELECT count(*) FROM entries WHERE drinkId = ?", [drinkId]);

/** Columns that `changes` does not name keep their values. */
export const correctEntriesOf = (db, drinkId, changes) =>
  db.run(
    `UPDATE entries SET ${DRINK_COLUMNS.map((column) => `${column} = coalesce(?, ${column})`).join(", ")} WHERE drinkId = ?`,
    [...DRINK_COLUMNS.map((column) => changes[column] ?? null), drinkId],
  );
