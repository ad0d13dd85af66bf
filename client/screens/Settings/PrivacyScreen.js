import { LegalTexts, Notice, Screen } from "../../components";
import { useLocale } from "../../state/locale";
import TextSection from "./components/TextSection";

const PrivacyScreen = () => {
  const { t } = useLocale();
  return (
    <Screen title={t.privacy.title} testID="privacy-notice">
      <Notice icon="lock">{t.privacy.summary}</Notice>
      <LegalTexts names={["controller", "dataProtectionOfficer"]} />
      {t.privacy.sections.map((section) => (
        <TextSection key={section.title} {...section} />
      ))}
    </Screen>
  );
};

export default PrivacyScreen;
