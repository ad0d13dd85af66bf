import { Card, Notice, Toggle } from "../../../components";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import { useLocale } from "../../../state/locale";
import { updateProfile, useProfile } from "../../../state/profile";
import PushSettings from "./PushSettings";

const ConsentSection = () => {
  const { t } = useLocale();
  const profile = useProfile();
  const saving = useGuardedMutation((chatConsent) => updateProfile({ chatConsent }));
  return (
    <Card title={t.settings.consents}>
      <PushSettings />
      <Toggle
        label={t.consent.chat}
        description={`${t.consent.chatDescription} ${t.settings.chatWithdrawal}`}
        value={profile.chatConsent}
        onChange={saving.mutate}
        testID="consent-chat"
      />
      {saving.error && <Notice isError>{t.common.saveFailed}</Notice>}
    </Card>
  );
};

export default ConsentSection;
