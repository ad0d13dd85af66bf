import { defineTable } from "./table";

const ALL_OFF = { isPregnant: false, hasFluidLimit: false, wantsReminders: false };
const flags = Object.keys(ALL_OFF);

const table = defineTable("planSwitches", { columns: ["id", ...flags], flags });

export const readPlanSwitches = async (db) => (await table.select(db))[0] ?? ALL_OFF;

export const updatePlanSwitches = async (db, changes) =>
  table.save(db, [{ ...(await readPlanSwitches(db)), ...changes, id: 1 }]);
