import { Card, LegalTexts, ListRow, Screen } from "../../components";
import { useLocale } from "../../state/locale";

const LegalScreen = ({ navigation }) => {
  const { t } = useLocale();
  return (
    <Screen title={t.legal.title} testID="legal">
      <LegalTexts names={Object.keys(t.legal.names)} />
      <Card flush>
        <ListRow icon="lock" title={t.privacy.title} onPress={() => navigation.navigate("Privacy")} />
      </Card>
    </Screen>
  );
};

export default LegalScreen;
