import { Refusal } from "../errors.js";
import { lockSession } from "./session.js";
import { THREAD_COLUMNS, threadOf } from "./thread.js";

const PREVIEW_LENGTH = 120;
const PAGE_SIZE = 200;

const messageOf = (row) => ({
  id: row.id,
  threadId: row.thread_id,
  sender: row.sender,
  body: row.body,
  sentAt: new Date(row.sent_at).toISOString(),
  seq: row.seq,
});

const summaryOf = (body, at) => ({
  last_message_at: at,
  preview: [...body].slice(0, PREVIEW_LENGTH).join(""),
});

// Thrown to roll back what a resent message would change in its thread.
const ALREADY_STORED = new Error("The message is already stored.");

// An `author` is { role: "participant", id: <session id> } or { role: "expert", id }.
export const messageModel = ({ db, publish }, now) => {
  const updateOwnThread = async (trx, sessionId, { threadId, body }, at) => {
    const { hasChatConsent } = await lockSession(trx, sessionId, at);
    if (!hasChatConsent) throw new Refusal("noConsent");
    const summary = summaryOf(body, at);
    const [thread] = await trx("threads")
      .insert({ id: threadId, session_id: sessionId, waiting_since: at, ...summary })
      .onConflict("id")
      .merge({ ...summary, waiting_since: trx.raw("coalesce(threads.waiting_since, ?)", [at]) })
      .where("threads.session_id", sessionId)
      .returning("session_id");
    if (!thread) throw new Refusal("notYourThread");
    return thread;
  };

  const updateAnsweredThread = async (trx, { threadId, body }, at) => {
    const [thread] = await trx("threads")
      .where({ id: threadId })
      .update({ ...summaryOf(body, at), waiting_since: null }, ["session_id"]);
    if (!thread) throw new Refusal("unknownThread");
    return thread;
  };

  const insert = async (trx, author, draft) => {
    const at = now().getTime();
    // Holding the thread's row makes seq follow the order of commits within a thread.
    const thread =
      author.role === "expert"
        ? await updateAnsweredThread(trx, draft, at)
        : await updateOwnThread(trx, author.id, draft, at);
    const row = {
      id: draft.id,
      thread_id: draft.threadId,
      sender: author.role,
      body: draft.body,
      sent_at: at,
    };
    const [stored] = await trx("messages")
      .insert(row)
      .onConflict(["thread_id", "id"])
      .ignore()
      .returning("seq");
    if (!stored) throw ALREADY_STORED;
    await publish(trx, {
      type: "message",
      seq: stored.seq,
      sender: author.role,
      sessionId: thread.session_id,
    });
    return messageOf({ ...row, ...stored });
  };

  const readableBy = async (author, threadId) => {
    const thread = await db("threads").first("session_id").where({ id: threadId });
    if (thread && author.role !== "expert" && thread.session_id !== author.id)
      throw new Refusal("notYourThread");
    return Boolean(thread);
  };

  const findSent = async (author, { id, threadId }) => {
    if (!(await readableBy(author, threadId))) return undefined;
    const row = await db("messages").first().where({ thread_id: threadId, id, sender: author.role });
    return row && messageOf(row);
  };

  return {
    /** The author's earlier message with the draft's id, if any. */
    findSent,

    /** Stores the draft { id, threadId, body } once, however often it is sent, and returns the message. */
    store: async (author, draft) => {
      try {
        return await db.transaction((trx) => insert(trx, author, draft));
      } catch (error) {
        if (error !== ALREADY_STORED) throw error;
        const earlier = await findSent(author, draft);
        if (!earlier) throw new Refusal("invalidFrame", "id: is already used by the other side");
        return earlier;
      }
    },

    page: async (reader, { threadId, after }) => {
      if (!(await readableBy(reader, threadId))) return { messages: [], more: false };
      const rows = await db("messages")
        .where({ thread_id: threadId })
        .where("seq", ">", after)
        .orderBy("seq")
        .limit(PAGE_SIZE + 1);
      return { messages: rows.slice(0, PAGE_SIZE).map(messageOf), more: rows.length > PAGE_SIZE };
    },

    /** A message with the present state of its thread, unless it has been erased. */
    findWithThread: async (seq) => {
      const row = await db("messages")
        .join("threads", "threads.id", "messages.thread_id")
        .join("sessions", "sessions.id", "session_id")
        .first("seq", "messages.id", "sender", "body", "sent_at", ...THREAD_COLUMNS)
        .where({ seq });
      return row && { message: messageOf(row), thread: threadOf(row) };
    },
  };
};
