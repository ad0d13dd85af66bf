import { AppText, Button, Card, ListRow, Screen } from "../../components";
import { useLocale } from "../../state/locale";
import ConsentSection from "./components/ConsentSection";
import DeleteSection from "./components/DeleteSection";
import ExportButton from "../../components/controls/ExportButton";
import LanguageSection from "./components/LanguageSection";
import RestoreButton from "./components/RestoreButton";
import TargetSection from "./components/TargetSection";

const SettingsScreen = ({ navigation }) => {
  const { t } = useLocale();
  return (
    <Screen title={t.settings.title}>
      <TargetSection />
      <ConsentSection />
      <LanguageSection />
      <Card title={t.backup.title}>
        <AppText variant="small" tone="muted">
          {t.backup.intro}
        </AppText>
        <ExportButton />
        <RestoreButton />
      </Card>
      <Card flush>
        <ListRow
          icon="lock"
          title={t.privacy.title}
          onPress={() => navigation.navigate("Privacy")}
          testID="open-privacy"
        />
        <ListRow
          divided
          icon="file-text"
          title={t.legal.title}
          onPress={() => navigation.navigate("Legal")}
          testID="open-legal"
        />
        <ListRow
          divided
          icon="key"
          title={t.sponsor.changeCode.title}
          onPress={() => navigation.navigate("ChangeCode")}
          testID="open-change-code"
        />
        <ListRow
          divided
          icon="book"
          title={t.credits.title}
          onPress={() => navigation.navigate("Credits")}
          testID="open-credits"
        />
      </Card>
      <DeleteSection />
      <Button
        kind="quiet"
        label={t.onboarding.expert}
        onPress={() => navigation.navigate("Expert")}
        testID="open-expert"
      />
    </Screen>
  );
};

export default SettingsScreen;
