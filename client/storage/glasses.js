import { defineTable } from "./table";

const table = defineTable("glasses", { columns: ["id", "name", "amountMl"] });

export const readGlasses = (db) => table.select(db, "ORDER BY amountMl, name");

export const saveGlasses = table.save;

export const deleteGlass = (db, id) => db.run("DELETE FROM glasses WHERE id = ?", [id]);
