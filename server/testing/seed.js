import { randomUUID } from "node:crypto";
import { hashOf, newSecret } from "../secrets.js";

// SQLite takes at most 500 rows in one of Knex's inserts.
const insertAll = (db, table, rows) => db.batchInsert(table, rows, 400);

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

export const SAMPLE_TEXT =
  "Ich arbeite im Schichtdienst und trinke nachts viel Kaffee. Was kann ich stattdessen trinken? ";

/** Writes sessions with chat consent straight into the database. Resolves to [{ id, token, threadId }]. */
export const seedSessions = async (db, count, at = Date.now()) => {
  const sessions = times(count, () => ({ id: randomUUID(), token: newSecret(32), threadId: randomUUID() }));
  const rowOf = ({ id, token }, index) => ({
    id,
    device_key_hash: hashOf(id),
    token_hash: hashOf(token),
    pseudonym: `Otter ${index}`,
    last_used_at: at,
    chat_consent_at: at,
  });
  await insertAll(db, "sessions", sessions.map(rowOf));
  return sessions;
};

/** Gives each session an open thread of `length` messages. */
export const seedThreads = async (db, sessions, length, at = Date.now()) => {
  const threadOf = ({ id, threadId }) => ({
    id: threadId,
    session_id: id,
    last_message_at: at,
    waiting_since: at,
    preview: SAMPLE_TEXT,
  });
  const messagesOf = ({ threadId }) =>
    times(length, () => ({
      id: randomUUID(),
      thread_id: threadId,
      sender: "participant",
      body: SAMPLE_TEXT,
      sent_at: at,
    }));
  await insertAll(db, "threads", sessions.map(threadOf));
  await insertAll(db, "messages", sessions.flatMap(messagesOf));
};

export const seedFeedback = (db, count) =>
  insertAll(
    db,
    "feedback",
    times(count, (index) => ({
      key_hash: newSecret(32),
      day: "2027-01-06",
      rating: 1 + (index % 5),
      text: SAMPLE_TEXT,
    })),
  );
