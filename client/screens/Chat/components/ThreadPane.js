import { AppText, Button, Notice } from "../../../components";
import { useLocale } from "../../../state/locale";
import MessageInput from "./MessageInput";
import MessageList from "./MessageList";

const ThreadPane = ({ expert, notice }) => {
  const { t } = useLocale();
  const { pseudonym, messages, draft, isOpen, isStale } = expert.selected;
  return (
    <>
      <MessageList
        // It starts afresh, at its last page, once the history has come.
        key={messages.length > 0}
        messages={messages}
        viewer="expert"
        names={{ participant: pseudonym, expert: t.chat.expert }}
        canRetry
        onRetry={expert.send}
        onDiscard={expert.discard}
      >
        {messages.length === 0 && !expert.isLost && (
          <AppText tone="muted" centred>
            {t.common.loading}
          </AppText>
        )}
        {isOpen && expert.notice === "stillOpen" && <Notice>{t.expert.stillOpen}</Notice>}
        {isOpen && (
          <Button
            kind="quiet"
            icon="check"
            label={t.expert.close}
            disabled={expert.isLost || isStale}
            onPress={expert.close}
            testID="close-thread"
          />
        )}
        {notice}
      </MessageList>
      <MessageInput
        label={t.expert.replyTo(pseudonym)}
        value={draft}
        onChange={expert.setDraft}
        onSend={expert.send}
      />
    </>
  );
};

export default ThreadPane;
