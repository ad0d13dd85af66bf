import { randomUUID } from "node:crypto";
import { Refusal } from "../errors.js";
import { DAY_MS, KEPT_MS } from "../periods.js";
import { hashOf, newSecret } from "../secrets.js";

/** Marks the session as used and holds its row, so that an erasure comes wholly before or after trx. */
export const lockSession = async (trx, id, at) => {
  const [row] = await trx("sessions").where({ id }).update({ last_used_at: at }, ["chat_consent_at"]);
  if (!row) throw new Refusal("invalidToken");
  return { hasChatConsent: row.chat_consent_at !== null };
};

export const sessionModel = ({ db, publish, wipeDeleted }, now, { threads, seats }) => {
  const time = () => now().getTime();
  const expiredBefore = () => time() - KEPT_MS.sessionAfterLastUse;
  const update = (id, changes, trx = db) => trx("sessions").where({ id }).update(changes);

  const eraseLocked = async (trx, ids) => {
    await threads.eraseOfSessions(trx, ids);
    await seats.releaseOfSessions(trx, ids);
    await trx("sessions").whereIn("id", ids).delete();
    for (const sessionId of ids) await publish(trx, { type: "dismissed", sessionId, why: "invalidToken" });
  };

  return {
    /** Opens the device's session, or gives its existing one a new token. */
    open: async ({ deviceKey, pseudonym }) => {
      const token = newSecret(32);
      const renewed = { token_hash: hashOf(token), pseudonym, last_used_at: time() };
      await db("sessions")
        .insert({ id: randomUUID(), device_key_hash: hashOf(deviceKey), ...renewed })
        .onConflict("device_key_hash")
        .merge(Object.keys(renewed));
      return token;
    },

    authenticate: async (token) => {
      const row = await db("sessions")
        .first("id", "last_used_at", "chat_consent_at")
        .where({ token_hash: hashOf(token) })
        .where("last_used_at", ">", expiredBefore());
      if (!row) throw new Refusal("invalidToken");
      // Once a day is exact enough for the expiry, and keeps reads from writing.
      if (time() - row.last_used_at > DAY_MS) await update(row.id, { last_used_at: time() });
      return { id: row.id, hasChatConsent: row.chat_consent_at !== null };
    },

    setPushConsent: (id, isGiven) => update(id, { push_consent_at: isGiven ? time() : null }),

    giveChatConsent: (id) => update(id, { chat_consent_at: time() }).whereNull("chat_consent_at"),

    withdrawChatConsent: async (id) => {
      await db.transaction(async (trx) => {
        await update(id, { chat_consent_at: null }, trx);
        await threads.eraseOfSessions(trx, [id]);
        await publish(trx, { type: "dismissed", sessionId: id, why: "noConsent" });
      });
      await wipeDeleted();
    },

    erase: async (id) => {
      await db.transaction(async (trx) => {
        await update(id, { chat_consent_at: null }, trx);
        await eraseLocked(trx, [id]);
      });
      await wipeDeleted();
    },

    /** Erases up to `limit` sessions that have gone unused for too long, and returns how many. */
    eraseExpired: async (trx, limit) => {
      const ids = await trx("sessions")
        .where("last_used_at", "<=", expiredBefore())
        .limit(limit)
        .forUpdate()
        .pluck("id");
      await eraseLocked(trx, ids);
      return ids.length;
    },
  };
};
