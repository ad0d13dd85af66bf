import { dayOf, timeOf } from "@drinking-habit/core/days";
import { chatStatus } from "@drinking-habit/core/services/chatHours";
import { useMemo, useState } from "react";
import { AppText, Button, Card, Note, Notice, Screen } from "../../components";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useGuardedMutation from "../../hooks/useGuardedMutation";
import useIsLargeText from "../../hooks/useIsLargeText";
import { useChat } from "../../state/chat";
import { useIsErasurePending } from "../../state/chatConsent";
import { useNow } from "../../state/clock";
import { useContent } from "../../state/content";
import { useLocale } from "../../state/locale";
import { updateProfile, useProfile } from "../../state/profile";
import { useIsOnline } from "../../state/queries";
import ChatFacts from "./components/ChatFacts";
import MessageInput from "./components/MessageInput";
import MessageList from "./components/MessageList";

// Without the programme's hours the server's answer decides.
const UNKNOWN_HOURS = { isOpen: true, nextSlot: null };

const ConsentGate = () => {
  const { t } = useLocale();
  const agreeing = useGuardedMutation(() => updateProfile({ chatConsent: true }));
  return (
    <Card title={t.chat.consentTitle}>
      <AppText>{t.consent.chatDescription}</AppText>
      <Note>{t.chat.withdrawal}</Note>
      {agreeing.error && <Notice isError>{t.common.saveFailed}</Notice>}
      <Button label={t.chat.agree} busy={agreeing.isPending} onPress={agreeing.mutate} testID="chat-agree" />
    </Card>
  );
};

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
  const { t, format } = useLocale();
  const { chatConsent } = useProfile();
  const { messages, isLost, hasSaveFailed, send, discard } = useChat();
  const { programme } = useContent();
  const now = useNow();
  const { isOpen, nextSlot } = useMemo(
    () => (programme ? chatStatus(programme, now) : UNKNOWN_HOURS),
    [programme, now],
  );
  const isErasurePending = useIsErasurePending();
  const isOnline = useIsOnline();

  // At the end of the thread, large text would push the latest message out of view.
  const isLargeText = useIsLargeText();
  const emergency = (
    <AppText variant="caption" tone="muted" centred testID="chat-emergency">
      {t.chat.emergency}
    </AppText>
  );

  if (!messages) return <Screen title={t.home.chat} />;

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
        onRetry={send}
        onDiscard={discard}
      >
        {isErasurePending && (
          <Notice icon="clock" testID="erasure-pending">
            {t.chat.erasurePending}
          </Notice>
        )}
        {!chatConsent && messages.length > 0 && <ConsentGate />}
        {chatConsent && isOpen && messages.length === 0 && (
          <AppText tone="muted" centred>
            {t.chat.empty}
          </AppText>
        )}
        {!isOpen && (
          <Notice icon="moon" testID="chat-closed">
            {nextSlot
              ? t.chat.closedUntil(
                  format.longDay(dayOf(nextSlot.from)),
                  timeOf(nextSlot.from),
                  timeOf(nextSlot.to),
                )
              : t.chat.closed}
          </Notice>
        )}
        {hasSaveFailed && <Notice isError>{t.chat.saveFailed}</Notice>}
        {chatConsent && (isLost || !isOnline) && (
          <Notice icon="wifi-off" testID="no-connection">
            {t.common.noConnection}
          </Notice>
        )}
        {!isLargeText && emergency}
      </MessageList>
      {chatConsent && <Composer isOpen={isOpen} onSend={send} />}
    </Screen>
  );
};

export default ChatScreen;
