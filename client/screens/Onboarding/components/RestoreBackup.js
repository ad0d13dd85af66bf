import { useNavigation } from "@react-navigation/native";
import RestoreButton from "../../../components/backup/RestoreButton";
import { loadContent } from "../../../state/content";
import { useLocale } from "../../../state/locale";

/** Leads from a file to the consents, by way of a new code if its own does not load. Only they store the data. */
const RestoreBackup = () => {
  const navigation = useNavigation();
  const { language, chooseLanguage } = useLocale();

  const proceed = async ({ file }) => {
    const { programmeCode, language: chosen } = file.profile;
    if (chosen) await chooseLanguage(chosen);
    if (programmeCode === "") return navigation.navigate("RestoreCode", { file });
    await loadContent(programmeCode, chosen ?? language).then(
      () => navigation.navigate("Consent", { file }),
      ({ code }) => navigation.navigate("RestoreCode", { file, failure: { code } }),
    );
  };

  return <RestoreButton kind="quiet" onConfirm={proceed} testID="restore-backup" />;
};

export default RestoreBackup;
