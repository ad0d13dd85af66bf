import { useMutation } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Icon, IconButton, Row, showToast, Touchable } from "../../../components";
import { colors, radius, space } from "../../../constants/theme";
import useIsLargeText from "../../../hooks/useIsLargeText";
import { useLocale } from "../../../state/locale";
import { dismissPrompt, useDismissedPrompts } from "../../../state/prompts";
import useInstallPrompt from "../../Install/useInstallPrompt";
import useNewVersionPrompt from "../../Install/useNewVersionPrompt";
import useBackupPrompt from "../../Settings/useBackupPrompt";
import useFinishPrompt from "../../Training/useFinishPrompt";
import useRecapPrompt from "../../Training/useRecapPrompt";
import useWelcomeBackPrompt from "../../Training/useWelcomeBackPrompt";

/**
 * The first prompt that the user has not closed. Each is null or { id, icon, text, actions }, with a button's props
 * for each action. Following one closes it too, unless it `staysOpen`.
 */
const Prompt = () => {
  const { t } = useLocale();
  const prompts = [
    useNewVersionPrompt(),
    useFinishPrompt(),
    useWelcomeBackPrompt(),
    useRecapPrompt(),
    useBackupPrompt(),
    useInstallPrompt(),
  ];
  const isLargeText = useIsLargeText();
  const dismissed = useDismissedPrompts();
  const { mutate: dismiss } = useMutation({
    mutationFn: dismissPrompt,
    onError: () => showToast(t.common.saveFailed, { isError: true }),
  });
  const prompt = dismissed && prompts.find((offered) => offered && !dismissed.includes(offered.id));
  if (!prompt) return null;

  const follow = (action) => {
    action.onPress();
    if (!prompt.staysOpen) dismiss(prompt.id);
  };

  const [action, ...otherActions] = prompt.actions;
  // A single action follows in the sentence's own line, which keeps the day's task in view.
  const isCompact = otherActions.length === 0;

  return (
    <View style={styles.prompt} testID="home-prompt">
      <Row style={styles.line}>
        {!isLargeText && <Icon name={prompt.icon} tone="accentLight" />}
        {isCompact ? (
          <Touchable
            label={`${prompt.text} ${action.label}`}
            onPress={() => follow(action)}
            style={styles.text}
            testID={action.testID}
          >
            <AppText variant="small">
              {`${prompt.text} `}
              <AppText variant="label" tone="accentLight">
                {isLargeText ? action.label : action.label.replaceAll(" ", "\u00a0")}
              </AppText>
            </AppText>
          </Touchable>
        ) : (
          <AppText variant="small" style={styles.text}>
            {prompt.text}
          </AppText>
        )}
        <IconButton
          icon="x"
          tone="muted"
          label={t.home.dismiss}
          onPress={() => dismiss(prompt.id)}
          testID="dismiss-prompt"
        />
      </Row>
      {!isCompact && (
        <Row wrap style={styles.actions}>
          {prompt.actions.map((offered) => (
            <Button
              key={offered.label}
              {...offered}
              kind="quiet"
              onPress={() => follow(offered)}
              style={styles.action}
            />
          ))}
        </Row>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  prompt: { marginVertical: -space.xs, borderRadius: radius.control, backgroundColor: colors.accentWash },
  line: { paddingLeft: space.md },
  text: { flex: 1, justifyContent: "center", marginRight: -space.sm, paddingVertical: space.sm },
  actions: { gap: 0, justifyContent: "space-evenly", marginTop: -space.md },
  action: { maxWidth: "100%" },
});

export default Prompt;
