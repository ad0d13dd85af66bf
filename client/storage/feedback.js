import { defineTable } from "./table";

const table = defineTable("feedback", { columns: ["id", "rating", "text", "createdAt", "sentAt", "status"] });

/** Oldest first. `status` is "queued", "sent" or "refused". */
export const readFeedback = (db) => table.select(db, "ORDER BY createdAt");

export const saveFeedback = (db, item) => table.save(db, [item]);
