import { randomUUID } from "expo-crypto";

const isSent = ({ status }) => status === "sent";

// The phone's clock and the server's may differ, so unsent messages stay below the rest.
const inOrder = (a, b) =>
  isSent(b) - isSent(a) || Date.parse(a.sentAt) - Date.parse(b.sentAt) || a.seq - b.seq;

/** The thread with these messages added, or replacing those with the same id. */
export const withMessages = (messages, changed) =>
  [...new Map([...messages, ...changed].map((message) => [message.id, message])).values()].sort(inOrder);

export const newMessage = (threadId, sender, body) => ({
  id: randomUUID(),
  threadId,
  sender,
  body,
  sentAt: new Date().toISOString(),
  seq: null,
  status: "sending",
});

const delivered = (messages, arrived) => {
  const known = new Set(messages.filter(isSent).map(({ id }) => id));
  return arrived
    .filter(({ id }) => !known.has(id))
    .map(({ id, threadId, sender, body, sentAt, seq }) => ({
      id,
      threadId,
      sender,
      body,
      sentAt,
      seq,
      status: "sent",
    }));
};

/** The messages that an event of the socket adds to this thread or changes in it. */
export const changedBy = (event, messages) => {
  const unsent = messages.filter((message) => message.id === event.id && !isSent(message));
  switch (event.type) {
    case "message":
      return delivered(messages, [event]);
    case "history":
      return delivered(messages, event.messages);
    case "ack":
      return delivered(
        messages,
        unsent.map((message) => ({ ...message, ...event })),
      );
    case "failed":
      return unsent.map((message) => ({ ...message, status: "failed", error: event.error }));
    default:
      return [];
  }
};
