import { randomUUID } from "expo-crypto";
import { createChatSocket } from "../../api/chatSocket";
import { deleteChatMessage, readChatMessages, saveChatMessages } from "../../storage/chatMessages";
import { readThreadId, replaceThreadId } from "../../storage/chatThread";
import { withDataOf } from "../ownData";
import { changedBy, newMessage, withMessages } from "./thread";

// What was on its way when the app ended has no ack to wait for.
const afterRestart = (message) => (message.status === "sending" ? { ...message, status: "failed" } : message);

/**
 * A participant's thread, kept on the phone. The socket is open only while the thread is on screen or a message
 * is on its way. `publish` gets changes to { messages, isLost, hasLoadFailed }.
 */
export const createConversation = ({ profileId, authorise, publish }) => {
  let messages = null;
  let threadId;
  let isAllowed = false;
  let isWatched = false;
  let isConnecting = false;
  let isStopped = false;

  const save = (changed) =>
    withDataOf(profileId, async (db) => {
      await replaceThreadId(db, threadId);
      await saveChatMessages(db, changed);
    });

  const steerSocket = () => {
    const isNeeded = messages !== null && (isWatched || messages.some(({ status }) => status === "sending"));
    if (isConnecting === (isAllowed && isNeeded)) return;
    isConnecting = !isConnecting;
    publish({ isLost: false });
    if (isConnecting) socket.connect();
    else socket.disconnect();
  };

  const show = (next) => {
    if (isStopped) return;
    messages = next;
    publish({ messages });
    steerSocket();
  };

  const onEvent = (event) => {
    if (isStopped) return;
    if (event.type === "ready") socket.requestHistory(threadId);
    if (event.type === "ready" || event.type === "lost") publish({ isLost: event.type === "lost" });
    // The device's key was lost, and the old thread with it.
    if (event.error === "notYourThread") threadId = randomUUID();
    const changed = changedBy(event, messages);
    if (changed.length === 0) return;
    // Should this fail, the next start takes the same changes from the server's history.
    save(changed).catch(() => {});
    show(withMessages(messages, changed));
  };

  const socket = createChatSocket({ authorise, onEvent });

  const dispatch = (message) => {
    show(withMessages(messages, [message]));
    socket.send(message);
  };

  const load = async () => {
    try {
      const [storedId, stored] = await withDataOf(profileId, async (db) => [
        await readThreadId(db),
        await readChatMessages(db),
      ]);
      if (messages !== null) return;
      threadId = storedId ?? randomUUID();
      show(withMessages([], stored.map(afterRestart)));
    } catch {
      if (!isStopped) publish({ hasLoadFailed: true });
    }
  };

  return {
    /** Whether there is both consent and a network. */
    allow: (value) => {
      isAllowed = value;
      steerSocket();
    },
    /** Call while the thread is on screen; it returns the function that ends this. */
    watch: () => {
      isWatched = true;
      if (messages === null) load();
      steerSocket();
      return () => {
        isWatched = false;
        steerSocket();
      };
    },
    /** Resolves once the message is safe on the phone. */
    send: async (body) => {
      const message = newMessage(threadId, "participant", body);
      await save([message]);
      dispatch(message);
    },
    retry: (message) => dispatch({ ...message, threadId, status: "sending" }),
    discard: async ({ id }) => {
      await withDataOf(profileId, (db) => deleteChatMessage(db, id));
      show(messages.filter((message) => message.id !== id));
    },
    stop: () => {
      isStopped = true;
      isAllowed = false;
      steerSocket();
    },
  };
};
