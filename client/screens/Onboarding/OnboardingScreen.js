import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Field, Notice, Row, Screen } from "../../components";
import { space } from "../../constants/theme";
import useGuardedMutation from "../../hooks/useGuardedMutation";
import { loadContent } from "../../state/content";
import { useLocale } from "../../state/locale";
import IntroCards from "./components/IntroCards";

const OnboardingScreen = ({ navigation }) => {
  const { t, language } = useLocale();
  const [code, setCode] = useState("");
  const [wasBlank, setWasBlank] = useState(false);

  const joining = useGuardedMutation(async () => {
    setWasBlank(code.trim() === "");
    if (code.trim() === "") return;
    await loadContent(code, language);
    navigation.navigate("Consent");
  });

  const isUnknown = joining.error?.code === "unknownCode";
  const failure =
    joining.error && !isUnknown && (t.onboarding.failure[joining.error.code] ?? t.onboarding.failure.other);

  return (
    <Screen>
      <View style={styles.page}>
        <AppText variant="overline" tone="muted" role="heading" aria-level={1} centred>
          {t.common.appName}
        </AppText>
        <IntroCards />
        <Field
          label={t.onboarding.code}
          hint={t.onboarding.codeHint}
          error={(wasBlank && t.onboarding.blankCode) || (isUnknown && t.onboarding.unknownCode) || failure}
          value={code}
          onChangeText={setCode}
          onSubmitEditing={() => joining.mutate()}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="go"
          testID="programme-code"
        />
        <Button
          label={failure ? t.common.retry : t.onboarding.join}
          busy={joining.isPending}
          onPress={joining.mutate}
          testID="join"
        />
        <Notice icon="lock">{t.onboarding.privacy}</Notice>
        <Row wrap style={styles.links}>
          <Button
            kind="quiet"
            label={t.onboarding.readPrivacy}
            onPress={() => navigation.navigate("Privacy")}
            testID="open-privacy"
          />
          <Button
            kind="quiet"
            label={t.onboarding.expert}
            onPress={() => navigation.navigate("Expert")}
            testID="open-expert"
          />
        </Row>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: "center", gap: space.lg, paddingTop: space.md },
  links: { justifyContent: "center" },
});

export default OnboardingScreen;
