import { defineTable } from "./table";

const table = defineTable("chatMessages", {
  columns: ["id", "threadId", "sender", "body", "sentAt", "seq", "status"],
});

export const readChatMessages = table.select;

export const saveChatMessages = table.save;

export const deleteChatMessage = (db, id) => db.run("DELETE FROM chatMessages WHERE id = ?", [id]);
