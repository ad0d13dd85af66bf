import { defineTable } from "./table";

const table = defineTable("myDays", { columns: ["fromDay", "wakeTime", "bedTime"] });

export const readMyDays = (db) => table.select(db, "ORDER BY fromDay");

/** The new day holds from its `fromDay` on. Needs a transaction. */
export const saveMyDay = async (db, myDay) => {
  await db.run("DELETE FROM myDays WHERE fromDay > ?", [myDay.fromDay]);
  await table.save(db, [myDay]);
};
