import { useNavigation } from "@react-navigation/native";
import { RestoreButton } from "../../../components";
import { loadContent } from "../../../state/content";
import { useLocale } from "../../../state/locale";

/** Leads from a file to the consents, by way of a new code if its own does not load. Only they store the data. */
const RestoreBackup = ({ enteredCode }) => {
  const navigation = useNavigation();
  const { language, chooseLanguage } = useLocale();

  const proceed = async ({ file }) => {
    const { programmeCode, language: chosen } = file.profile;
    if (chosen) await chooseLanguage(chosen);
    const askForCode = (failure) => navigation.navigate("RestoreCode", { file, failure, enteredCode });
    if (programmeCode === "") return askForCode();
    await loadContent(programmeCode, chosen ?? language).then(
      () => navigation.navigate("Consent", { file }),
      ({ code }) => askForCode({ code }),
    );
  };

  return <RestoreButton kind="quiet" onConfirm={proceed} testID="restore-backup" />;
};

export default RestoreBackup;
