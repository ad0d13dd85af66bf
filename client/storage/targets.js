import { defineTable } from "./table";

const table = defineTable("targets", { columns: ["fromDay", "targetMl"] });

export const readTargets = (db) => table.select(db, "ORDER BY fromDay");

/** Needs a transaction. */
export const replaceTargets = async (db, targets) => {
  await db.run("DELETE FROM targets");
  await table.save(db, targets);
};
