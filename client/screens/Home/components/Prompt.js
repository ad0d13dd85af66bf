import { useMutation } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Icon, IconButton, Row, showToast } from "../../../components";
import { colors, radius, space } from "../../../constants/theme";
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

  return (
    <View style={styles.prompt} testID="home-prompt">
      <Row>
        <Icon name={prompt.icon} tone="accentLight" />
        <AppText variant="small" style={styles.text}>
          {prompt.text}
        </AppText>
        <IconButton
          icon="x"
          tone="muted"
          label={t.home.dismiss}
          onPress={() => dismiss(prompt.id)}
          testID="dismiss-prompt"
        />
      </Row>
      <Row wrap gap="xs" style={styles.actions}>
        {prompt.actions.map((action) => (
          <Button
            key={action.label}
            {...action}
            kind="quiet"
            onPress={() => follow(action)}
            style={styles.action}
          />
        ))}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  prompt: { paddingLeft: space.md, borderRadius: radius.control, backgroundColor: colors.accentWash },
  text: { flex: 1, paddingVertical: space.sm },
  actions: { rowGap: 0, marginTop: -space.md, paddingLeft: 20, paddingRight: space.xs },
  action: { maxWidth: "100%" },
});

export default Prompt;
