import { Card, Choices, Notice } from "../../../components";
import useTask from "../../../hooks/useTask";
import { useLocale } from "../../../state/locale";

const LanguageSection = () => {
  const { t, chosenLanguage, chooseLanguage } = useLocale();
  const saving = useTask(chooseLanguage);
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
        onChange={saving.run}
      />
      {saving.error && <Notice isError>{t.common.saveFailed}</Notice>}
    </Card>
  );
};

export default LanguageSection;
