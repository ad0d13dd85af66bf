import { AppText, Button, Card, Notice } from "../../../components";
import useTask from "../../../hooks/useTask";
import { useLocale } from "../../../state/locale";
import { useProfile } from "../../../state/profile";

const ConsentGate = () => {
  const { t } = useLocale();
  const { updateProfile } = useProfile();
  const agreeing = useTask(() => updateProfile({ chatConsent: true }));
  return (
    <Card title={t.chat.consentTitle}>
      <AppText>{t.consent.chatDescription}</AppText>
      <AppText variant="small" tone="muted">
        {t.chat.withdrawal}
      </AppText>
      {agreeing.error && <Notice isError>{t.common.saveFailed}</Notice>}
      <Button label={t.chat.agree} busy={agreeing.isBusy} onPress={agreeing.run} testID="chat-agree" />
    </Card>
  );
};

export default ConsentGate;
