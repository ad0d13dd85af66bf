import { CHAT_BODY_MAX } from "@drinking-habit/core/limits";
import { readChatBody } from "@drinking-habit/core/services/messages";
import { Platform, StyleSheet, TextInput } from "react-native";
import { IconButton, Row } from "../../../components";
import FieldFrame, { inputStyles } from "../../../components/controls/FieldFrame";
import { colors, radius, space } from "../../../constants/theme";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import { useLocale } from "../../../state/locale";

const IS_WEB = Platform.OS === "web";

/** The composer. Its text comes back if `onSend({ body })` fails. */
const MessageInput = ({ label, value, onChange, onSend, disabled }) => {
  const { t, format } = useLocale();
  const body = readChatBody(value);
  const sending = useGuardedMutation(async () => {
    // Emptied first, or what is typed during the save would be wiped with it.
    onChange("");
    try {
      await onSend({ body: body.value });
    } catch (error) {
      onChange(value);
      throw error;
    }
  });

  const problem =
    body.error && body.error !== "blank" && t.chat.textError[body.error](format.number(CHAT_BODY_MAX));

  return (
    <FieldFrame error={problem || (sending.error && t.common.saveFailed)} style={styles.bar}>
      <Row style={styles.line}>
        <TextInput
          multiline
          {...(IS_WEB && { rows: 1, disabled })}
          editable={!disabled}
          aria-label={label}
          aria-invalid={Boolean(problem)}
          placeholder={disabled ? t.chat.closedShort : label}
          placeholderTextColor={colors.muted}
          keyboardAppearance="dark"
          autoComplete="off"
          value={value}
          onChangeText={onChange}
          style={[inputStyles.box, styles.input, disabled && styles.closed]}
          testID="chat-input"
        />
        <IconButton
          icon="send"
          tone="onAccent"
          label={t.chat.send}
          disabled={disabled || Boolean(body.error)}
          onPress={sending.mutate}
          style={styles.send}
          testID="chat-send"
        />
      </Row>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  bar: { padding: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
  line: { alignItems: "flex-end" },
  input: {
    flex: 1,
    maxHeight: 140,
    paddingHorizontal: space.lg,
    paddingTop: 13,
    paddingBottom: 13,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    // Phones grow the field with its text by themselves.
    ...(IS_WEB && { fieldSizing: "content" }),
  },
  closed: { borderColor: colors.hairline, backgroundColor: colors.night },
  send: { width: 48, height: 48, backgroundColor: colors.accentLight },
});

export default MessageInput;
