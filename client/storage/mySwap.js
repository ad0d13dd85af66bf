import { DRINK_COLUMNS } from "./entries";
import { defineTable } from "./table";

const table = defineTable("mySwap", {
  columns: ["id", "oldDrinkId", "oldName", "drinkId", ...DRINK_COLUMNS, "amountMl", "fromDay"],
  flags: ["sweetener"],
});

export const readMySwap = async (db) => (await table.select(db))[0] ?? null;

export const saveMySwap = (db, swap) => table.save(db, [{ ...swap, id: 1 }]);

export const deleteMySwap = (db) => db.run("DELETE FROM mySwap");
