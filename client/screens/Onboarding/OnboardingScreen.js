import { ActivityIndicator, StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  Card,
  InstallFirst,
  Notice,
  ProgrammeCodeForm,
  Row,
  Screen,
  SponsorBanner,
} from "../../components";
import { colors, radius, space } from "../../constants/theme";
import { loadContent } from "../../state/content";
import { useLocale } from "../../state/locale";
import { useJoinCode } from "../../state/programme";
import IntroCards from "./components/IntroCards";
import RestoreBackup from "./components/RestoreBackup";

/** Holds its place while it loads, so that the button below does not move under a finger. */
const Invitation = ({ invitation: { data, isLoading } }) => {
  const { t } = useLocale();
  if (isLoading) {
    return (
      <Card style={styles.invitation}>
        <ActivityIndicator aria-label={t.common.loading} color={colors.accentLight} />
      </Card>
    );
  }
  if (!data) return null;
  return (
    <SponsorBanner
      sponsor={data.sponsor}
      line={t.onboarding.invites}
      style={styles.invitation}
      testID="invitation"
    />
  );
};

const OnboardingScreen = ({ navigation }) => {
  const { t, language } = useLocale();
  const { code, setCode, wasInvited, invitation } = useJoinCode();

  const join = async (typed) => {
    await loadContent(typed, language);
    navigation.navigate("Consent");
  };

  const link = (route, label, testID) => (
    <Button kind="quiet" label={label} onPress={() => navigation.navigate(route)} testID={testID} />
  );

  return (
    <Screen>
      <View style={styles.page}>
        <AppText variant="overline" tone="muted" role="heading" aria-level={1} centred>
          {t.common.appName}
        </AppText>
        {wasInvited ? <Invitation invitation={invitation} /> : <IntroCards />}
        <InstallFirst code={code} />
        <ProgrammeCodeForm
          code={code}
          onChangeCode={setCode}
          error={invitation.error}
          action={t.onboarding.join}
          onSubmit={join}
          testID="join"
        />
        <RestoreBackup enteredCode={code} />
        {wasInvited && <IntroCards />}
        <Notice icon="lock">{t.onboarding.privacy}</Notice>
        <Row wrap style={styles.links}>
          {link("Privacy", t.onboarding.readPrivacy, "open-privacy")}
          {link("Legal", t.legal.link, "open-legal")}
          {link("Expert", t.onboarding.expert, "open-expert")}
        </Row>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: "center", gap: space.lg, paddingTop: space.md },
  invitation: { minHeight: 166, justifyContent: "center", borderRadius: radius.sheet },
  links: { justifyContent: "center", rowGap: 0 },
});

export default OnboardingScreen;
