import { defineTable } from "./table";

const table = defineTable("chatConsent", { columns: ["id", "onServer"] });

/** What the server holds: "nothing", "unsure" (consent was sent, but not confirmed), "consent" or "toErase". */
export const readConsentOnServer = async (db) => (await table.select(db))[0]?.onServer ?? "nothing";

export const saveConsentOnServer = (db, onServer) => table.save(db, [{ id: 1, onServer }]);
