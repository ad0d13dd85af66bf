import { Card, Notice, Toggle } from "../../../components";
import useTask from "../../../hooks/useTask";
import { useLocale } from "../../../state/locale";
import { useProfile } from "../../../state/profile";
import PushSettings from "./PushSettings";

const ConsentSection = () => {
  const { t } = useLocale();
  const { profile, updateProfile } = useProfile();
  const saving = useTask((chatConsent) => updateProfile({ chatConsent }));
  return (
    <Card title={t.settings.consents}>
      <PushSettings />
      <Toggle
        label={t.consent.chat}
        description={`${t.consent.chatDescription} ${t.settings.chatWithdrawal}`}
        value={profile.chatConsent}
        onChange={saving.run}
        testID="consent-chat"
      />
      {saving.error && <Notice isError>{t.common.saveFailed}</Notice>}
    </Card>
  );
};

export default ConsentSection;
