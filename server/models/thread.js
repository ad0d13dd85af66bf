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

  const select = () => db("threads").join("sessions", "sessions.id", "session_id").select(THREAD_COLUMNS);

  return {
    /** The open threads, longest wait first. */
    queue: async () => {
      const rows = await select().whereNotNull("waiting_since").orderBy(["waiting_since", "threads.id"]);
      return rows.map(threadOf);
    },

    find: async (id) => (await select().where("threads.id", id)).map(threadOf)[0],

    /** Takes the thread out of the queue, unless it is gone or has a message after lastSeq. Tells whether it did. */
    close: (id, lastSeq) =>
      db.transaction(async (trx) => {
        const update = (changes) => trx("threads").where({ id }).update(changes);
        // Holds the row, so that a new message comes wholly before or after.
        if ((await update({ preview: trx.ref("preview") })) === 0) return false;
        if (await trx("messages").first("seq").where({ thread_id: id }).where("seq", ">", lastSeq))
          return false;
        await update({ waiting_since: null });
        await publish(trx, { type: "threadClosed", threadId: id });
        return true;
      }),

    eraseOfSessions: (trx, sessionIds) => erase(trx, trx("threads").whereIn("session_id", sessionIds)),

    /** Erases up to `limit` threads that have been quiet for too long, and returns how many. */
    eraseExpired: (trx, limit, date) => {
      const quietSince = date.getTime() - KEPT_MS.threadAfterLastMessage;
      return erase(trx, trx("threads").where("last_message_at", "<=", quietSince).limit(limit));
    },
  };
};
