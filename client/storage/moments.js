import { addDays } from "@drinking-habit/core/days";
import { DRINK_COLUMNS } from "./entries";
import { defineTable } from "./table";

// A row is one version of a moment. Its weekdays are stored as digits, such as "12345".
const table = defineTable("moments", {
  columns: ["id", "fromDay", "lastDay", "cue", "drinkId", ...DRINK_COLUMNS, "amountMl", "weekdays", "time"],
  flags: ["sweetener"],
});

/** The versions that hold on `firstDay` or later. */
export const readMoments = async (db, firstDay) => {
  const rows = await table.select(db, "WHERE lastDay IS NULL OR lastDay >= ? ORDER BY cue, id", [firstDay]);
  return rows.map((row) => ({ ...row, weekdays: [...row.weekdays].map(Number) }));
};

/** The moment ends before `today`; earlier days keep it. Needs a transaction. */
export const endMoment = async (db, id, today) => {
  await db.run("DELETE FROM moments WHERE id = ? AND fromDay >= ?", [id, today]);
  await db.run("UPDATE moments SET lastDay = ? WHERE id = ? AND (lastDay IS NULL OR lastDay >= ?)", [
    addDays(today, -1),
    id,
    today,
  ]);
};

/** New versions that hold from `today`. Needs a transaction. */
export const saveMoments = async (db, moments, today) => {
  for (const { id } of moments) await endMoment(db, id, today);
  await table.save(
    db,
    moments.map((moment) => ({
      ...moment,
      weekdays: moment.weekdays.join(""),
      fromDay: today,
      lastDay: null,
    })),
  );
};
