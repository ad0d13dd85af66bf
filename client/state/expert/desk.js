import { changedBy, withMessages } from "../chat/thread";

/**
 * What an expert sees, in memory only. `threads` holds the server's summaries, each with its `draft`, and with
 * `messages` once it has been opened here. `error` says why the last sign-in failed or ended.
 */
export const SIGNED_OUT = {
  code: null,
  isSignedIn: false,
  isLost: false,
  error: null,
  threads: [],
  selectedId: null,
  wasErased: false,
};

const unsentOf = ({ messages }) => messages?.filter(({ status }) => status !== "sent");

export const hasUnsentText = (thread) => thread.draft.trim() !== "" || unsentOf(thread)?.length > 0;

const longestWaitFirst = (a, b) => Date.parse(a.waitingSince) - Date.parse(b.waitingSince);

export const waitingOf = (threads) => threads.filter(({ isOpen }) => isOpen).sort(longestWaitFirst);

const withThreads = (desk, threads) => {
  const kept = threads.filter(({ isOpen, messages }) => isOpen || messages);
  const isGone = desk.selectedId !== null && !kept.some(({ threadId }) => threadId === desk.selectedId);
  return { ...desk, threads: kept, ...(isGone && { selectedId: null, wasErased: true }) };
};

const without = (desk, id) =>
  withThreads(
    desk,
    desk.threads.filter(({ threadId }) => threadId !== id),
  );

const changing = (desk, id, change) => ({
  ...desk,
  threads: desk.threads.map((thread) => (thread.threadId === id ? { ...thread, ...change(thread) } : thread)),
});

const withSummaries = (threads, summaries) => {
  const byId = new Map(threads.map((thread) => [thread.threadId, thread]));
  for (const { threadId, pseudonym, isOpen, waitingSince, preview } of summaries) {
    byId.set(threadId, {
      draft: "",
      ...byId.get(threadId),
      threadId,
      pseudonym,
      isOpen,
      waitingSince,
      preview,
    });
  }
  return [...byId.values()];
};

const withEvent = (desk, event, threadId = event.threadId) =>
  changing(
    desk,
    threadId,
    ({ messages }) => messages && { messages: withMessages(messages, changedBy(event, messages)) },
  );

const REDUCERS = {
  signIn: (desk, { code }) => ({ ...SIGNED_OUT, code }),
  signOut: () => SIGNED_OUT,
  select: (desk, { threadId }) => ({
    ...changing(desk, threadId, ({ messages = [] }) => ({ messages })),
    selectedId: threadId,
    wasErased: false,
  }),
  type: (desk, { threadId, draft }) => changing(desk, threadId, () => ({ draft })),
  sending: (desk, { message }) =>
    changing(desk, message.threadId, ({ messages }) => ({ messages: withMessages(messages, [message]) })),
  discard: (desk, { message }) =>
    changing(desk, message.threadId, ({ messages }) => ({
      messages: messages.filter(({ id }) => id !== message.id),
    })),

  lost: (desk, { error }) => {
    if (!desk.isSignedIn) return { ...SIGNED_OUT, error };
    return error === "invalidCode" ? { ...SIGNED_OUT, error: "revoked" } : { ...desk, isLost: true };
  },
  // A thread may have been erased while the socket was down, so nothing from before is trusted but unsent text.
  queue: (desk, { threads }) => {
    const own = desk.threads
      .filter((thread) => thread.threadId === desk.selectedId || hasUnsentText(thread))
      .map((thread) => ({ ...thread, isOpen: false, preview: "", messages: unsentOf(thread) }));
    return withThreads({ ...desk, isSignedIn: true, isLost: false }, withSummaries(own, threads));
  },
  thread: (desk, summary) => withThreads(desk, withSummaries(desk.threads, [summary])),
  threadErased: (desk, { threadId }) => without(desk, threadId),
  history: (desk, event) =>
    event.messages.length === 0 ? without(desk, event.threadId) : withEvent(desk, event),
  message: withEvent,
  ack: withEvent,
  failed: (desk, event) => {
    const thread = desk.threads.find(({ messages }) => messages?.some(({ id }) => id === event.id));
    return withEvent(desk, event, thread?.threadId);
  },
};

/** Takes the expert's actions and the socket's events alike. */
export const deskReducer = (desk, action) => REDUCERS[action.type]?.(desk, action) ?? desk;
