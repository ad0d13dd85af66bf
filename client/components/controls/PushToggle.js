import { Button, Notice, Toggle } from "..";
import { NEEDS_OPEN_PAGE, openNotificationSettings } from "../../device/notifications";
import { useLocale } from "../../state/locale";
import { useNotificationPermission, usePermissionRequest } from "../../state/push";

/** The consent to the daily push. Switching it on asks for the system's permission. */
const PushToggle = ({ value, onChange }) => {
  const { t } = useLocale();
  const permission = useNotificationPermission();
  const asking = usePermissionRequest();
  const ask = () => asking.mutate(t.push.title);

  const change = (isOn) => {
    // Browsers put the question only while the tap is being handled.
    if (isOn) ask();
    onChange(isOn);
  };

  const remedy = openNotificationSettings
    ? { hint: t.push.denied, label: t.push.openSettings, onPress: openNotificationSettings }
    : { hint: t.push.deniedInBrowser, label: t.push.checkAgain, onPress: ask };
  const obstacle = value && !asking.isPending && permission;

  return (
    <>
      <Toggle
        label={t.consent.push}
        description={[t.consent.pushDescription, ...(NEEDS_OPEN_PAGE ? [t.push.needsOpenPage] : [])].join(
          " ",
        )}
        value={value}
        onChange={change}
        testID="consent-push"
      />
      {obstacle === "denied" && (
        <Notice
          isError
          icon="bell-off"
          action={
            <Button kind="secondary" label={remedy.label} onPress={remedy.onPress} testID="push-remedy" />
          }
          testID="push-denied"
        >
          {remedy.hint}
        </Notice>
      )}
      {obstacle === "unsupported" && (
        <Notice icon="bell-off" testID="push-unsupported">
          {t.push.unsupported}
        </Notice>
      )}
    </>
  );
};

export default PushToggle;
