import { timeOf } from "@drinking-habit/core/days";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Icon, Notice, Row, useAsk } from "../../../components";
import { colors, radius, space } from "../../../constants/theme";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import { useLocale } from "../../../state/locale";

const STATUS_ICONS = { sending: "clock", sent: "check", failed: "alert-circle", withdrawn: "x" };

const FailedActions = ({ message, canRetry, onRetry, onDiscard }) => {
  const { t } = useLocale();
  const ask = useAsk();
  const reason = t.chat.refusal[message.error];

  const saving = useGuardedMutation((action) => action(message));

  const discard = async () => {
    const actions = [{ label: t.common.discard, value: true, kind: "danger", testID: "discard" }];
    if (await ask({ title: t.chat.discardTitle, message: t.chat.mayHaveArrived, actions }))
      saving.mutate(onDiscard);
  };

  return (
    <>
      {reason && (
        <AppText variant="caption" tone="muted">
          {reason}
        </AppText>
      )}
      {saving.error && <Notice isError>{t.common.saveFailed}</Notice>}
      <Row wrap gap="xs" style={styles.actions}>
        <Button kind="quiet" label={t.common.discard} onPress={discard} testID="discard-message" />
        <Button
          kind="quiet"
          icon="refresh-cw"
          label={t.chat.resend}
          disabled={!canRetry}
          onPress={() => saving.mutate(onRetry)}
          testID="retry-message"
        />
      </Row>
    </>
  );
};

const MessageBubble = ({ message, isOwn, author, ...actions }) => {
  const { t } = useLocale();
  const { body, sentAt } = message;
  const status = message.isWithdrawn ? "withdrawn" : message.status;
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
