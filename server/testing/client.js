import { randomUUID } from "node:crypto";
import { openChatSocket } from "./chatSocket.js";

/** Speaks the protocol to the server at `url`, as the app does. */
export const clientOf = (url) => {
  /** Resolves to { status, headers, body }. `body` is sent as JSON, and `raw` as it is. */
  const request = async (method, path, { token, body, raw = JSON.stringify(body), headers } = {}) => {
    const response = await fetch(url + path, {
      method,
      body: raw,
      headers: {
        // A kept connection would be dead after a restart on the same port.
        Connection: "close",
        ...(raw !== undefined && { "Content-Type": "application/json" }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = response.headers.get("content-type")?.includes("json");
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  };

  const newSession = async ({ deviceKey = randomUUID(), pseudonym = "Calm Otter" } = {}) =>
    (await request("POST", "/sessions", { body: { deviceKey, pseudonym } })).body.token;

  const connect = async (token) => {
    const chat = await openChatSocket(url, token);
    await chat.next("ready");
    return chat;
  };

  return {
    request,
    newSession,
    connect,
    openSocket: (token) => openChatSocket(url, token),

    /** A new session with consent and a ready socket, plus its token and a threadId. */
    newParticipant: async (identity) => {
      const token = await newSession(identity);
      await request("PUT", "/chat/consent", { token });
      return { ...(await connect(token)), token, threadId: randomUUID() };
    },

    /** A ready expert's socket, plus the queue that it was sent. */
    signInExpert: async (code) => {
      const chat = await openChatSocket(url);
      chat.send({ type: "signIn", code });
      return { ...chat, queue: (await chat.next("queue")).threads };
    },

    book: (token, workshopId, nickname) =>
      request("POST", `/workshops/${workshopId}/registrations`, { token, body: { nickname } }),

    cancel: (token, workshopId, nickname) =>
      request("DELETE", `/workshops/${workshopId}/registrations/${encodeURIComponent(nickname)}`, { token }),
  };
};
