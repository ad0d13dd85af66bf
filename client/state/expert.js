import { changedBy, isSent, newMessage, withMessages } from "@drinking-habit/core/services/chatThread";
import { randomUUID } from "expo-crypto";
import { createContext, useContext, useEffect, useMemo, useReducer } from "react";
import { createChatSocket } from "../api/chatSocket";
import { useIsOnline } from "./queries";

// Each thread that is kept over a reconnect costs one request, and those are limited.
const MAX_KEPT_THREADS = 100;

/**
 * `threads` holds the server's summaries, each with its `draft`, and with `messages` once it has been opened here.
 * One that `isStale` needs its history fetched. `error` says why the last sign-in failed or ended, and `notice`
 * what became of the selected thread.
 */
export const SIGNED_OUT = {
  code: null,
  connections: 0,
  isLost: false,
  error: null,
  threads: [],
  selectedId: null,
  notice: null,
};

export const hasUnsentText = ({ draft, messages = [] }) => draft.trim() !== "" || !messages.every(isSent);

const longestWaitFirst = (a, b) => Date.parse(a.waitingSince) - Date.parse(b.waitingSince);

export const waitingOf = (threads) => threads.filter(({ isOpen }) => isOpen).sort(longestWaitFirst);

const withoutThread = (state, { threadId }) => ({
  ...state,
  threads: state.threads.filter((thread) => thread.threadId !== threadId),
  ...(state.selectedId === threadId && { selectedId: null, notice: "erased" }),
});

const withThread = (state, id, change) => ({
  ...state,
  threads: state.threads.map((thread) =>
    thread.threadId === id ? { ...thread, ...change(thread) } : thread,
  ),
});

const withSummaries = (threads, summaries) => {
  const byId = new Map(threads.map((thread) => [thread.threadId, thread]));
  for (const summary of summaries)
    byId.set(summary.threadId, { draft: "", ...byId.get(summary.threadId), ...summary });
  return [...byId.values()].filter(({ isOpen, messages }) => isOpen || messages);
};

const changeMessages = (state, id, change) =>
  withThread(state, id, ({ messages }) => messages && { messages: change(messages) });

const withEvent = (state, event) =>
  changeMessages(state, event.threadId, (messages) => withMessages(messages, changedBy(event, messages)));

const REDUCERS = {
  signIn: (state, { code }) => ({ ...SIGNED_OUT, code }),
  signOut: () => SIGNED_OUT,
  select: (state, { threadId }) => ({
    ...withThread(state, threadId, ({ messages }) => !messages && { messages: [], isStale: true }),
    selectedId: threadId,
    notice: null,
  }),
  type: (state, { threadId, draft }) => withThread(state, threadId, () => ({ draft })),
  sending: (state, { message }) =>
    changeMessages(state, message.threadId, (all) => withMessages(all, [message])),
  discard: (state, { message }) =>
    changeMessages(state, message.threadId, (all) => all.filter(({ id }) => id !== message.id)),

  lost: (state, { error }) => {
    if (state.connections === 0) return { ...SIGNED_OUT, error };
    return error === "invalidCode" ? { ...SIGNED_OUT, error: "revoked" } : { ...state, isLost: true };
  },
  // The opened threads stay on screen. Their history then tells whether they were erased while the socket was down.
  queue: (state, { threads }) => {
    const opened = state.threads.filter(({ messages }) => messages);
    const recent = opened.slice(-MAX_KEPT_THREADS);
    const kept = opened
      .filter(
        (thread) => recent.includes(thread) || thread.threadId === state.selectedId || hasUnsentText(thread),
      )
      .map((thread) => ({ ...thread, isOpen: false, isStale: true }));
    return {
      ...state,
      connections: state.connections + 1,
      isLost: false,
      threads: withSummaries(kept, threads),
    };
  },
  history: (state, event) => {
    if (event.messages.length === 0) return withoutThread(state, event);
    // A thread can be erased and then begun again under the same id.
    const isHeld = (message) => !isSent(message) || message.seq >= event.messages[0].seq;
    const change = ({ messages }) => ({ messages: messages?.filter(isHeld), isStale: false });
    return withThread(withEvent(state, event), event.threadId, change);
  },
  closed: (state, { threadId, isClosed }) =>
    threadId === state.selectedId && {
      ...state,
      ...(isClosed ? { selectedId: null, notice: null } : { notice: "stillOpen" }),
    },
  thread: (state, summary) => ({ ...state, threads: withSummaries(state.threads, [summary]) }),
  threadErased: withoutThread,
  message: withEvent,
  ack: withEvent,
  failed: withEvent,
};

/** Takes the expert's actions and the socket's events alike. */
export const expertReducer = (state, action) => REDUCERS[action.type]?.(state, action) || state;

const Expert = createContext(null);

/** Keeps an expert signed in, with their drafts, until the app ends. Neither the code nor a thread is stored. */
export const ExpertProvider = ({ children }) => (
  <Expert value={useReducer(expertReducer, SIGNED_OUT)}>{children}</Expert>
);

/** What the expert sees and can do. The socket is connected while the caller is mounted. */
export const useExpert = () => {
  const [state, dispatch] = useContext(Expert);
  const { code, connections, threads, selectedId } = state;
  const isOnline = useIsOnline();
  const socket = useMemo(
    () => createChatSocket({ authorise: async () => ({ code }), onEvent: dispatch }),
    [code, dispatch],
  );
  const selected = threads.find(({ threadId }) => threadId === selectedId);
  const staleId = [selected, ...threads].find((thread) => thread?.isStale)?.threadId;

  useEffect(() => {
    if (code === null) return;
    if (!isOnline) return dispatch({ type: "lost", error: "unreachable" });
    socket.connect();
    return socket.disconnect;
  }, [socket, code, isOnline, dispatch]);

  useEffect(() => {
    if (staleId) socket.requestHistory(staleId);
  }, [socket, staleId, connections]);

  return {
    ...state,
    selected,
    isSignedIn: connections > 0,
    signIn: (typed) => dispatch({ type: "signIn", code: typed }),
    signOut: () => dispatch({ type: "signOut" }),
    select: (threadId) => dispatch({ type: "select", threadId }),
    setDraft: (draft) => dispatch({ type: "type", threadId: selectedId, draft }),
    /** Sends a new { body } or a failed message. */
    send: ({ id = randomUUID(), body }) => {
      const message = newMessage({ id, threadId: selectedId, sender: "expert", body }, new Date());
      dispatch({ type: "sending", message });
      socket.send(message);
    },
    discard: (message) => dispatch({ type: "discard", message }),
    close: () => socket.closeThread(selectedId, Math.max(0, ...selected.messages.map(({ seq }) => seq))),
  };
};
