import { useState } from "react";
import { AppText, Notice, Screen } from "../../components";
import { useIsOnline } from "../../device/connection";
import { useTextScale } from "../../device/textScale";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import { useChat } from "../../state/chat/ChatService";
import { useChatStatus } from "../../state/chat/hours";
import { useLocale } from "../../state/locale";
import { useProfile } from "../../state/profile";
import ChatFacts from "./components/ChatFacts";
import ClosedNotice from "./components/ClosedNotice";
import ConsentGate from "./components/ConsentGate";
import MessageInput from "./components/MessageInput";
import MessageList from "./components/MessageList";

// The draft lives here, so that typing does not draw the thread again.
const Composer = ({ isOpen, onSend }) => {
  const { t } = useLocale();
  const [draft, setDraft] = useState("");
  useDiscardGuard(draft.trim() !== "");
  return (
    <MessageInput label={t.chat.input} value={draft} onChange={setDraft} onSend={onSend} disabled={!isOpen} />
  );
};

const ChatScreen = () => {
  const { t } = useLocale();
  const { chatConsent } = useProfile();
  const { conversation, messages, isLost, hasLoadFailed } = useChat();
  const { isOpen, nextSlot } = useChatStatus();
  const isOnline = useIsOnline();

  // At the end of the thread, large text would push the latest message out of view.
  const isLargeText = useTextScale() > 1.3;
  const emergency = (
    <AppText variant="caption" tone="muted" centred testID="chat-emergency">
      {t.chat.emergency}
    </AppText>
  );

  if (messages === null) {
    return (
      <Screen title={t.home.chat}>
        <Notice isError={hasLoadFailed}>{hasLoadFailed ? t.chat.loadFailed : t.common.loading}</Notice>
      </Screen>
    );
  }

  return (
    <Screen title={t.home.chat} scrolls={false}>
      <MessageList
        messages={messages}
        viewer="participant"
        names={{ participant: t.chat.you, expert: t.chat.expert }}
        header={
          <>
            {isLargeText && emergency}
            <ChatFacts />
            {!chatConsent && messages.length === 0 && <ConsentGate />}
          </>
        }
        canRetry={chatConsent && isOpen}
        onRetry={conversation.retry}
        onDiscard={conversation.discard}
      >
        {!chatConsent && messages.length > 0 && <ConsentGate />}
        {chatConsent && isOpen && messages.length === 0 && (
          <AppText tone="muted" centred>
            {t.chat.empty}
          </AppText>
        )}
        {!isOpen && <ClosedNotice nextSlot={nextSlot} />}
        {chatConsent && (isLost || !isOnline) && (
          <Notice icon="wifi-off" testID="no-connection">
            {t.common.noConnection}
          </Notice>
        )}
        {!isLargeText && emergency}
      </MessageList>
      {chatConsent && <Composer isOpen={isOpen} onSend={conversation.send} />}
    </Screen>
  );
};

export default ChatScreen;
