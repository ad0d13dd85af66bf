import { useEffect } from "react";
import { useIsOnline } from "../../device/connection";
import { useProfile } from "../profile";
import { createStore } from "../store";
import { createConsentSync } from "./consent";
import { createConversation } from "./conversation";

const store = createStore({
  consent: null,
  conversation: null,
  messages: null,
  isLost: false,
  hasLoadFailed: false,
});

/** { conversation, messages (null while loading), isLost, hasLoadFailed }, connected while the caller is mounted. */
export const useChat = () => {
  const chat = store.useStore();
  const { conversation } = chat;
  useEffect(() => conversation?.watch(), [conversation]);
  return chat;
};

/** Lives as long as the app, so that a withdrawal or a message gets through after its screen has closed. */
const ChatService = () => {
  const { id, pseudonym, chatConsent } = useProfile();
  const isOnline = useIsOnline();

  useEffect(() => {
    const consent = createConsentSync({ id, pseudonym });
    const conversation = createConversation({
      profileId: id,
      authorise: consent.authorise,
      publish: store.set,
    });
    store.set({ consent, conversation });
    return () => {
      conversation.stop();
      consent.stop();
      store.reset();
    };
  }, [id, pseudonym]);

  useEffect(() => {
    const { consent, conversation } = store.get();
    consent.choose(chatConsent);
    conversation.allow(chatConsent && isOnline);
  }, [id, pseudonym, chatConsent, isOnline]);

  return null;
};

export default ChatService;
