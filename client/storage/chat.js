import { inOrder } from "@drinking-habit/core/services/chatThread";
import { defineTable } from "./table";

const messages = defineTable("chatMessages", {
  columns: ["id", "threadId", "sender", "body", "sentAt", "seq", "status", "isUnread", "isWithdrawn"],
  flags: ["isUnread", "isWithdrawn"],
});
const thread = defineTable("chatThread", { columns: ["id"] });
const consent = defineTable("chatConsent", { columns: ["id", "onServer"] });

export const readChatMessages = async (db) => (await messages.select(db)).sort(inOrder);
export const saveChatMessages = messages.save;
export const deleteChatMessage = (db, id) => db.run("DELETE FROM chatMessages WHERE id = ?", [id]);
export const clearUnread = (db) => db.run("UPDATE chatMessages SET isUnread = 0 WHERE isUnread");

export const readThreadId = async (db) => (await thread.select(db))[0]?.id ?? null;
export const saveThreadId = (db, id) => thread.save(db, [{ id }]);
export const deleteThreadId = (db) => db.run("DELETE FROM chatThread");

/** What the server holds: "nothing", "unsure" (consent was sent, but not confirmed), "consent" or "toErase". */
export const readConsentOnServer = async (db) => (await consent.select(db))[0]?.onServer ?? "nothing";
export const saveConsentOnServer = (db, onServer) => consent.save(db, [{ id: 1, onServer }]);
export const deleteConsentOnServer = (db) => db.run("DELETE FROM chatConsent");
