import { KEPT_MS } from "../periods.js";

export const THREAD_COLUMNS = ["threads.id as thread_id", "pseudonym", "waiting_since", "preview"];

export const threadOf = (row) => ({
  threadId: row.thread_id,
  pseudonym: row.pseudonym,
  isOpen: row.waiting_since !== null,
  waitingSince: row.waiting_since === null ? null : new Date(row.waiting_since).toISOString(),
  preview: row.preview,
});

export const threadModel = ({ db, publish }) => {
  const erase = async (trx, query) => {
    // Locking spares a thread from expiry when its new message commits first.
    const ids = await query.forUpdate().pluck("id");
    for (const id of ids) {
      await trx("threads").where({ id }).delete();
      await publish(trx, { type: "threadErased", threadId: id });
    }
    return ids.length;
  };

  return {
    /** The open threads, longest wait first. */
    queue: async () => {
      const rows = await db("threads")
        .join("sessions", "sessions.id", "session_id")
        .select(THREAD_COLUMNS)
        .whereNotNull("waiting_since")
        .orderBy(["waiting_since", "threads.id"]);
      return rows.map(threadOf);
    },

    eraseOfSessions: (trx, sessionIds) => erase(trx, trx("threads").whereIn("session_id", sessionIds)),

    /** Erases up to `limit` threads that have been quiet for too long, and returns how many. */
    eraseExpired: (trx, limit, date) => {
      const quietSince = date.getTime() - KEPT_MS.threadAfterLastMessage;
      return erase(trx, trx("threads").where("last_message_at", "<=", quietSince).limit(limit));
    },
  };
};
