import { Card, Choices, Notice } from "../../../components";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import { useLocale } from "../../../state/locale";

const LanguageSection = () => {
  const { t, chosenLanguage, chooseLanguage } = useLocale();
  const saving = useGuardedMutation(chooseLanguage);
  return (
    <Card title={t.settings.language}>
      <Choices
        label={t.settings.language}
        options={[
          { value: null, label: t.settings.deviceLanguage, testID: "language-device" },
          { value: "de", label: "Deutsch", testID: "language-de" },
          { value: "en", label: "English", testID: "language-en" },
        ]}
        value={chosenLanguage}
        onChange={saving.mutate}
      />
      {saving.error && <Notice isError>{t.common.saveFailed}</Notice>}
    </Card>
  );
};

export default LanguageSection;
