/** The server erases a thread this long after its last message. */
export const KEPT_ON_SERVER_MS = 30 * 24 * 3_600_000;

export const isSent = ({ status }) => status === "sent";

// The phone's clock and the server's may differ, so unsent messages stay below the rest.
export const inOrder = (a, b) =>
  isSent(b) - isSent(a) || Date.parse(a.sentAt) - Date.parse(b.sentAt) || a.seq - b.seq;

/** The thread in order, with these messages added or replacing those with the same id. */
export const withMessages = (messages, changed) =>
  [...new Map([...messages, ...changed].map((message) => [message.id, message])).values()].sort(inOrder);

/** An unsent message from { id, threadId, sender, body }. */
export const newMessage = (fields, now) => ({
  ...fields,
  sentAt: now.toISOString(),
  seq: null,
  status: "sending",
});

const newlySent = (messages, arrived) => {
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
      return newlySent(messages, [event]);
    case "history":
      return newlySent(messages, event.messages);
    case "ack":
      return unsent.map((message) => ({ ...message, sentAt: event.sentAt, seq: event.seq, status: "sent" }));
    case "failed":
      return unsent.map((message) => ({ ...message, status: "failed", error: event.error }));
    default:
      return [];
  }
};

/** The participant's sent messages since the last reply. */
export const unansweredOf = (messages) => {
  const sent = messages.filter(isSent);
  return sent.slice(sent.map(({ sender }) => sender).lastIndexOf("expert") + 1);
};

/** Whether the server may still hold the thread. A message that failed may have arrived all the same. */
export const mayGetReply = (messages, now) =>
  messages.some(({ sentAt }) => now < Date.parse(sentAt) + KEPT_ON_SERVER_MS);
