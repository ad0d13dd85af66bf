import { useNavigation } from "@react-navigation/native";
import { installsWithoutData, useInstallDialog } from "../../device/install";
import { useLocale } from "../../state/locale";
import { useUses } from "../../state/log";

/** Offers to install the web app, once there is a log to keep. */
const useInstallPrompt = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const openDialog = useInstallDialog();
  const hasLogged = useUses().length > 0;
  if (!hasLogged || !(openDialog || installsWithoutData())) return null;

  const action = openDialog
    ? { label: t.install.install, onPress: openDialog }
    : { label: t.install.showHow, onPress: () => navigation.navigate("Install") };
  return {
    id: "install",
    icon: "smartphone",
    text: openDialog ? t.install.offer : t.install.offerIos,
    staysOpen: true,
    actions: [{ ...action, testID: "install-app" }],
  };
};

export default useInstallPrompt;
