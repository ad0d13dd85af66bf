import { changedBy, isSent, mayGetReply, newMessage } from "@drinking-habit/core/services/chatThread";
import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { createContext, useContext, useEffect, useMemo, useReducer, useState } from "react";
import { createChatSocket } from "../api/chatSocket";
import { existingToken } from "../api/session";
import * as stored from "../storage/chat";
import { withDatabase } from "../storage/database";
import { syncChatConsent } from "./chatConsent";
import { useNow } from "./clock";
import { useProfile } from "./profile";
import { commit, storedQuery, useIsOnline } from "./queries";

const chatQuery = storedQuery(["chat"], async (db) => {
  const [threadId, messages] = await Promise.all([stored.readThreadId(db), stored.readChatMessages(db)]);
  return { threadId, messages };
});

// `attempts` holds { status, error } by message id, for what was sent since the app started.
const IDLE = { isOnScreen: false, isLost: false, hasSaveFailed: false, attempts: {} };
const STATUS_AFTER = { sending: "sending", ack: "sent", failed: "failed" };

const connectionReducer = (state, { type, id, error }) => {
  if (type in STATUS_AFTER) {
    return { ...state, attempts: { ...state.attempts, [id]: { status: STATUS_AFTER[type], error } } };
  }
  if (type === "opened" || type === "left") return { ...state, isOnScreen: type === "opened", isLost: false };
  if (type === "ready") return { ...state, isLost: false, hasSaveFailed: false };
  if (type === "lost") return { ...state, isLost: true };
  return type === "saveFailed" ? { ...state, hasSaveFailed: true } : state;
};

const saveEvent = (event) =>
  commit(["chat"], async (db) => {
    // The device's key was lost, and the old thread with it.
    if (event.error === "notYourThread") await stored.deleteThreadId(db);
    const marked = (message) => ({ ...message, isUnread: message.sender === "expert" });
    await stored.saveChatMessages(db, changedBy(event, await stored.readChatMessages(db)).map(marked));
  });

const createSocket = (dispatch) => {
  const catchUp = () => withDatabase(stored.readThreadId).then((id) => id && socket.requestHistory(id));
  const socket = createChatSocket({
    // Repeating the consent also renews an expired session.
    authorise: () =>
      syncChatConsent({ isRepeated: true }).then(async () => ({ token: await existingToken() })),
    onEvent: (event) => {
      dispatch(event);
      (event.type === "ready" ? catchUp() : saveEvent(event)).catch(() => dispatch({ type: "saveFailed" }));
    },
  });
  return socket;
};

const Connection = createContext(null);

/** The participant's socket. It outlives the screen, so that a message gets through and a reply shows on Home. */
export const ChatProvider = ({ children }) => {
  const [state, dispatch] = useReducer(connectionReducer, IDLE);
  const [socket] = useState(() => createSocket(dispatch));
  const value = useMemo(() => ({ ...state, dispatch, socket }), [state, socket]);
  return <Connection value={value}>{children}</Connection>;
};

const useThread = () => {
  const connection = useContext(Connection);
  const { threadId, messages } = useQuery(chatQuery).data ?? {};
  // What was on its way when the app last ended has no ack to wait for.
  const withStatus = (message) =>
    isSent(message) ? message : { ...message, status: "failed", ...connection.attempts[message.id] };
  return { ...connection, threadId, messages: messages?.map(withStatus) };
};

/** Keeps the socket connected while the chat is on screen or a reply may come. */
export const useChatConnection = () => {
  const { socket, isOnScreen, threadId, messages } = useThread();
  const [{ chatConsent }, isOnline, now] = [useProfile(), useIsOnline(), useNow()];
  const isNeeded =
    chatConsent && isOnline && (isOnScreen || (Boolean(threadId) && mayGetReply(messages, now)));
  // Opening the chat connects again at once, without waiting for the backoff.
  useEffect(() => (isNeeded ? socket.connect() : socket.disconnect()), [socket, isNeeded, isOnScreen]);
  useEffect(() => socket.disconnect, [socket]);
};

export const useUnreadCount = () =>
  useQuery(chatQuery).data?.messages.filter(({ isUnread }) => isUnread).length ?? 0;

/** For the chat's screen, where replies count as read. `messages` is undefined for a moment. */
export const useChat = () => {
  const { socket, dispatch, messages, isLost, hasSaveFailed } = useThread();
  const unreadCount = useUnreadCount();

  useEffect(() => {
    dispatch({ type: "opened" });
    return () => dispatch({ type: "left" });
  }, [dispatch]);

  useEffect(() => {
    if (unreadCount > 0) commit(["chat"], stored.clearUnread).catch(() => dispatch({ type: "saveFailed" }));
  }, [dispatch, unreadCount]);

  /** Sends a new { body } or a failed message. Resolves once it is safe on the phone. */
  const send = async ({ id = randomUUID(), body }) => {
    dispatch({ type: "sending", id });
    const saving = commit(["chat"], async (db) => {
      const threadId = (await stored.readThreadId(db)) ?? randomUUID();
      const message = newMessage({ id, threadId, sender: "participant", body }, new Date());
      await stored.saveThreadId(db, threadId);
      await stored.saveChatMessages(db, [message]);
      return message;
    });
    saving.catch(() => dispatch({ type: "failed", id }));
    socket.send(await saving);
  };

  const discard = ({ id }) => commit(["chat"], (db) => stored.deleteChatMessage(db, id));

  return { messages, isLost, hasSaveFailed, send, discard };
};
