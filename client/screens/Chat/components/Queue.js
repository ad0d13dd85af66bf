import { StyleSheet, View } from "react-native";
import { AppText, EmptyState, List, ListRow } from "../../../components";
import { colors, radius, space } from "../../../constants/theme";
import { useNow } from "../../../state/clock";
import { hasUnsentText, waitingOf } from "../../../state/expert";
import { useLocale } from "../../../state/locale";

const Queue = ({ threads, selectedId, onSelect, notice }) => {
  const { t } = useLocale();
  const now = useNow();
  const waiting = waitingOf(threads);

  const renderThread = ({ item: thread }) => {
    const { threadId, pseudonym, isOpen, waitingSince, preview, messages } = thread;
    const minutes = Math.max(0, Math.floor((now - Date.parse(waitingSince)) / 60_000));
    const outcome = messages?.at(-1)?.sender === "participant" ? t.expert.closed : t.expert.answered;
    const state = [isOpen ? t.expert.waiting(minutes) : outcome, hasUnsentText(thread) && t.expert.unsent];
    return (
      <ListRow
        icon={isOpen ? "message-circle" : "check"}
        title={pseudonym}
        subtitle={`${state.filter(Boolean).join(" · ")}\n${preview.replace(/\s+/g, " ")}`.trim()}
        aria-current={threadId === selectedId ? "true" : undefined}
        onPress={() => onSelect(threadId)}
        style={[styles.row, threadId === selectedId && styles.selected]}
        testID={isOpen ? "queue-row" : "answered-row"}
      />
    );
  };

  return (
    <List
      data={[...waiting, ...threads.filter(({ isOpen }) => !isOpen)]}
      keyExtractor={({ threadId }) => threadId}
      renderItem={renderThread}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {notice}
          {waiting.length === 0 ? (
            <EmptyState
              icon="inbox"
              title={t.expert.empty}
              message={t.expert.emptyHint}
              testID="queue-empty"
            />
          ) : (
            <AppText variant="heading" aria-live="polite">
              {t.expert.queue(waiting.length)}
            </AppText>
          )}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.xl },
  header: { gap: space.md, paddingBottom: space.md },
  row: {
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accentLight },
});

export default Queue;
