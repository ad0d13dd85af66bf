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
    const erased = await query.delete().returning("id");
    for (const { id } of erased) await publish(trx, { type: "threadErased", threadId: id });
    return erased.length;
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
      const expired = () =>
        trx("threads").where("last_message_at", "<=", date.getTime() - KEPT_MS.threadAfterLastMessage);
      // The outer condition spares a thread whose new message commits while this waits for its row.
      return erase(trx, expired().whereIn("id", expired().select("id").limit(limit)));
    },
  };
};
