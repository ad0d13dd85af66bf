import { DRINK_COLUMNS } from "./entries";
import { defineTable } from "./table";

const table = defineTable("customDrinks", {
  columns: ["id", ...DRINK_COLUMNS, "archived", "servingMl", "vessel", "colour"],
  flags: ["sweetener", "archived"],
});

export const readCustomDrinks = (db) => table.select(db, "ORDER BY name");

export const saveCustomDrinks = table.save;
