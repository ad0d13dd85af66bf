import { defineTable } from "./table";

const table = defineTable("customDrinks", {
  columns: [
    "id",
    "name",
    "sugarG100",
    "milkSugarG100",
    "caffeineMg100",
    "alcoholPct",
    "sweetener",
    "archived",
    "servingMl",
    "vessel",
    "colour",
  ],
  flags: ["sweetener", "archived"],
});

export const readCustomDrinks = (db) => table.select(db, "ORDER BY name");

export const saveCustomDrinks = table.save;
