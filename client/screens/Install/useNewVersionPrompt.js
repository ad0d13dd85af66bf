import { useNewVersion } from "../../device/offline";
import { useLocale } from "../../state/locale";

/** Only Home offers the new version, so it never starts in the middle of a form. */
const useNewVersionPrompt = () => {
  const { t } = useLocale();
  const version = useNewVersion();
  return (
    version && {
      id: `newVersion-${version.arrivedAt}`,
      icon: "refresh-cw",
      text: t.install.newVersion,
      staysOpen: true,
      actions: [{ label: t.install.update, onPress: version.start, testID: "start-new-version" }],
    }
  );
};

export default useNewVersionPrompt;
