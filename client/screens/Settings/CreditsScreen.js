import { Screen } from "../../components";
import { useLocale } from "../../state/locale";
import TextSection from "./components/TextSection";

const CreditsScreen = () => {
  const { t } = useLocale();
  return (
    <Screen title={t.credits.title} testID="credits">
      {t.credits.sections.map((section) => (
        <TextSection key={section.title} {...section} />
      ))}
    </Screen>
  );
};

export default CreditsScreen;
