import { backoffMs } from "./backoff";
import { serverUrl } from "./serverUrl";

const ACK_TIMEOUT_MS = 8000;
const CONNECT_TIMEOUT_MS = 15_000;
// A server that admits a socket and drops it at once must not be asked again every second.
const STEADY_MS = 10_000;
// After these refusals the server closes the socket, or never admits it.
const ENDING_REFUSALS = ["invalidToken", "invalidCode", "noConsent", "flooded"];

const addressFor = (token) =>
  serverUrl(token ? `/chat?token=${encodeURIComponent(token)}` : "/chat").replace(/^http/, "ws");

const parseFrame = (data) => {
  try {
    return JSON.parse(data) ?? {};
  } catch {
    return {};
  }
};

/**
 * The chat's socket, which stays connected between `connect()` and `disconnect()`.
 * `authorise()` resolves with { token } for a participant or { code } for an expert, before each attempt.
 * `onEvent` gets the server's frames, and also:
 *   { type: "failed", id, threadId, error }   this message was not acked; send it again with the same id
 *   { type: "lost", error }                   an attempt or a connection ended; another follows
 */
export const createChatSocket = ({ authorise, onEvent }) => {
  const unacked = new Map();
  let attempt = null;
  let isWanted = false;
  let failures = 0;
  let timer;

  const transmit = (frame) => attempt.socket.send(JSON.stringify(frame));

  const settle = (id) => {
    const message = unacked.get(id);
    clearTimeout(message?.timer);
    unacked.delete(id);
    return message?.frame;
  };

  const fail = (id, error) => {
    const frame = settle(id);
    if (frame) onEvent({ type: "failed", id, threadId: frame.threadId, error });
  };

  const endAttempt = (error) => {
    const socket = attempt?.socket;
    attempt = null;
    clearTimeout(timer);
    socket?.close();
    for (const id of [...unacked.keys()]) fail(id, error);
  };

  const lose = (error) => {
    endAttempt(error);
    if (!isWanted) return;
    timer = setTimeout(startAttempt, backoffMs(failures++));
    onEvent({ type: "lost", error });
  };

  const receivePage = ({ type, threadId, messages: page, more }) => {
    const messages = [...(attempt.histories.get(threadId) ?? []), ...page];
    attempt.histories.set(threadId, messages);
    if (more) return transmit({ type, threadId, after: page.at(-1).seq });
    attempt.histories.delete(threadId);
    onEvent({ type, threadId, messages });
  };

  const receive = (frame) => {
    const { type, id, error } = frame;
    if (type === "ready") {
      attempt.isReady = true;
      clearTimeout(timer);
      timer = setTimeout(() => (failures = 0), STEADY_MS);
      for (const message of unacked.values()) transmit(message.frame);
    }
    if (type === "ack") settle(id);
    if (type === "history") receivePage(frame);
    else if (type !== "error") onEvent(frame);
    else if (id && !ENDING_REFUSALS.includes(error)) fail(id, error);
    // A refused history would leave a gap in the thread, and the next connection asks again.
    else lose(error);
  };

  const open = (current, { token, code }) => {
    const socket = new WebSocket(addressFor(token));
    current.socket = socket;
    socket.onopen = () => {
      // Android ignores close() on a socket that is still connecting.
      if (attempt !== current) socket.close();
      else if (code) transmit({ type: "signIn", code });
    };
    socket.onmessage = ({ data }) => attempt === current && receive(parseFrame(data));
    socket.onclose = () => attempt === current && lose("unreachable");
  };

  const startAttempt = async () => {
    if (attempt) return;
    const current = (attempt = { histories: new Map() });
    clearTimeout(timer);
    timer = setTimeout(lose, CONNECT_TIMEOUT_MS, "timeout");
    try {
      const credentials = await authorise();
      if (attempt === current) open(current, credentials);
    } catch (error) {
      if (attempt === current) lose(error.code ?? "unreachable");
    }
  };

  const onAckTimeout = (id) => {
    // A socket that swallows a message is dead, though it may take minutes to say so.
    if (attempt?.isReady) lose("timeout");
    else fail(id, "timeout");
  };

  return {
    /** Connects now, without waiting for the backoff. */
    connect: () => {
      isWanted = true;
      startAttempt();
    },

    disconnect: () => {
      isWanted = false;
      failures = 0;
      endAttempt("unreachable");
    },

    /** Ends in exactly one "ack" or "failed" within 8 seconds. */
    send: ({ id, threadId, body }) => {
      if (!isWanted) return onEvent({ type: "failed", id, threadId, error: "unreachable" });
      if (unacked.has(id)) return;
      const frame = { type: "send", id, threadId, body };
      unacked.set(id, { frame, timer: setTimeout(onAckTimeout, ACK_TIMEOUT_MS, id) });
      if (attempt?.isReady) transmit(frame);
      else startAttempt();
    },

    /** If connected, fetches every page of the thread as one "history" event. Ask again after each "ready". */
    requestHistory: (threadId) => {
      if (!attempt?.isReady || attempt.histories.has(threadId)) return;
      attempt.histories.set(threadId, []);
      transmit({ type: "history", threadId });
    },

    /** For experts, if connected. `lastSeq` is the last message that they have seen. */
    closeThread: (threadId, lastSeq) => attempt?.isReady && transmit({ type: "close", threadId, lastSeq }),
  };
};
