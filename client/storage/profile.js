import { defineTable } from "./table";

const table = defineTable("profile", {
  columns: ["id", "programmeCode", "startDate", "pushConsent", "pushTime", "chatConsent", "pseudonym"],
  flags: ["pushConsent", "chatConsent"],
});

export const readProfile = async (db) => (await table.select(db))[0] ?? null;

export const saveProfile = (db, profile) => table.save(db, [profile]);
