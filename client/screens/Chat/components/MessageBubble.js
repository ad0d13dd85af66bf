import { timeOf } from "@drinking-habit/core/days";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Icon, Row, showToast, useAsk } from "../../../components";
import { colors, radius, space } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";

const STATUS_ICONS = { sending: "clock", sent: "check", failed: "alert-circle" };

const FailedActions = ({ message, canRetry, onRetry, onDiscard }) => {
  const { t } = useLocale();
  const ask = useAsk();
  const reason = t.chat.refusal[message.error];

  const discard = async () => {
    const actions = [{ label: t.common.discard, value: true, kind: "danger", testID: "discard" }];
    try {
      if (await ask({ title: t.chat.discardTitle, actions })) await onDiscard(message);
    } catch {
      showToast(t.common.saveFailed, { isError: true });
    }
  };

  return (
    <>
      {reason && (
        <AppText variant="caption" tone="muted">
          {reason}
        </AppText>
      )}
      <Row wrap gap="xs" style={styles.actions}>
        <Button kind="quiet" label={t.common.discard} onPress={discard} testID="discard-message" />
        <Button
          kind="quiet"
          icon="refresh-cw"
          label={t.chat.resend}
          disabled={!canRetry}
          onPress={() => onRetry(message)}
          testID="retry-message"
        />
      </Row>
    </>
  );
};

const MessageBubble = ({ message, isOwn, author, ...actions }) => {
  const { t } = useLocale();
  const { body, sentAt, status } = message;
  const tone = status === "failed" ? "danger" : "muted";
  return (
    <View style={[styles.message, isOwn && styles.own]} testID="message">
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
        <AppText selectable testID="message-body">
          {body}
        </AppText>
      </View>
      <Row wrap gap="xs">
        <AppText variant="caption" tone="muted">
          {`${author} · ${timeOf(new Date(sentAt))}`}
        </AppText>
        {isOwn && (
          <Row gap="xs">
            <Icon name={STATUS_ICONS[status]} size={14} tone={tone} />
            <AppText variant="caption" tone={tone} aria-live="polite" testID="message-status">
              {t.chat.status[status]}
            </AppText>
          </Row>
        )}
      </Row>
      {status === "failed" && <FailedActions message={message} {...actions} />}
    </View>
  );
};

const styles = StyleSheet.create({
  message: { alignItems: "flex-start", gap: space.xs },
  own: { alignItems: "flex-end" },
  bubble: {
    maxWidth: "88%",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  ownBubble: {
    borderBottomRightRadius: space.xs,
    borderColor: colors.accentHalo,
    backgroundColor: colors.accentWash,
  },
  otherBubble: {
    borderBottomLeftRadius: space.xs,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  actions: { maxWidth: "100%", justifyContent: "flex-end" },
});

export default MessageBubble;
