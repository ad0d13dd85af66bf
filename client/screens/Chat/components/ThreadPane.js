import { AppText } from "../../../components";
import { useLocale } from "../../../state/locale";
import MessageInput from "./MessageInput";
import MessageList from "./MessageList";

const ThreadPane = ({ desk, notice }) => {
  const { t } = useLocale();
  const { pseudonym, messages, draft } = desk.selected;
  return (
    <>
      <MessageList
        messages={messages}
        viewer="expert"
        names={{ participant: pseudonym, expert: t.chat.expert }}
        canRetry
        onRetry={desk.retry}
        onDiscard={desk.discard}
      >
        {messages.length === 0 && !desk.isLost && (
          <AppText tone="muted" centred>
            {t.common.loading}
          </AppText>
        )}
        {notice}
      </MessageList>
      <MessageInput
        label={t.expert.replyTo(pseudonym)}
        value={draft}
        onChange={desk.setDraft}
        onSend={desk.send}
      />
    </>
  );
};

export default ThreadPane;
