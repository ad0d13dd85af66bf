import { defineTable } from "./table";

const table = defineTable("unitProgress", { columns: ["unitKey", "doneAt"] });

export const readDoneKeys = async (db) => (await table.select(db)).map(({ unitKey }) => unitKey);

export const saveUnitProgress = (db, progress) => table.save(db, [progress]);

export const deleteUnitProgress = (db, unitKey) =>
  db.run("DELETE FROM unitProgress WHERE unitKey = ?", [unitKey]);
