import { Button, Notice, Toggle } from "..";
import { NEEDS_OPEN_PAGE, openNotificationSettings } from "../../device/notifications";
import { useLocale } from "../../state/locale";
import { useNotificationPermission, usePermissionRequest } from "../../state/push";

/** The switch for one `kind` of notification, "tip" or "reminder". Switching it on asks for the system's permission. */
const PushToggle = ({ kind = "tip", value, onChange, ...overrides }) => {
  const { t } = useLocale();
  const permission = useNotificationPermission();
  const asking = usePermissionRequest(kind);
  const usual = {
    tip: { label: t.consent.push, description: t.consent.pushDescription, testID: "consent-push" },
    reminder: { label: t.plan.reminders.toggle, description: t.plan.reminders.rule, testID: "reminders" },
  }[kind];
  const { description, ...toggle } = { ...usual, ...overrides };

  const change = (isOn) => {
    // Browsers put the question only while the tap is being handled.
    if (isOn) asking.mutate();
    onChange(isOn);
  };

  const remedy = openNotificationSettings
    ? { hint: t.push.denied, label: t.push.openSettings, onPress: openNotificationSettings }
    : { hint: t.push.deniedInBrowser, label: t.push.checkAgain, onPress: asking.mutate };
  const obstacle = value && !asking.isPending && permission;

  return (
    <>
      <Toggle
        {...toggle}
        description={[description, NEEDS_OPEN_PAGE && t.push.needsOpenPage].filter(Boolean).join(" ") || null}
        value={value}
        onChange={change}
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
          {t.push.unsupported[kind]}
        </Notice>
      )}
    </>
  );
};

export default PushToggle;
