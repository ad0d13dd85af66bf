import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import { WebSocket } from "ws";
import { PATIENCE_MS } from "./eventually.js";

/** A chat socket that keeps what it receives. */
export const openChatSocket = async (url, token) => {
  const query = token === undefined ? "" : `?token=${encodeURIComponent(token)}`;
  const socket = new WebSocket(`${url.replace("http", "ws")}/chat${query}`);
  const received = [];
  const unread = [];
  const changes = new EventEmitter().setMaxListeners(0);
  socket.on("message", (data) => {
    const frame = JSON.parse(data);
    received.push(frame);
    unread.push(frame);
    changes.emit("change");
  });
  const closed = new Promise((resolve) => socket.on("close", resolve));
  closed.then(() => changes.emit("change"));
  await once(socket, "open");
  // A killed server resets the connection, and "close" follows.
  socket.on("error", () => {});

  /** Takes the first unread frame of one of these types, waiting for it if need be. */
  const next = async (...types) => {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const index = unread.findIndex(({ type }) => types.includes(type));
      if (index >= 0) return unread.splice(index, 1)[0];
      if (socket.readyState === WebSocket.CLOSED)
        throw new Error(`Closed before ${types}: ${JSON.stringify(unread)}`);
      await once(changes, "change", { signal });
    }
  };

  const send = (frame) => socket.send(JSON.stringify(frame));
  const ask = (frame, answerType) => {
    send(frame);
    return next(answerType, "error");
  };

  return {
    socket,
    received,
    /** Resolves to the close code. */
    closed,
    next,
    send,
    say: (threadId, body, id = randomUUID()) => ask({ type: "send", id, threadId, body }, "ack"),
    history: (threadId, after) => ask({ type: "history", threadId, after }, "history"),
    closeThread: (threadId, lastSeq) => ask({ type: "close", threadId, lastSeq }, "closed"),
    close: () => {
      socket.close();
      return closed;
    },
  };
};
