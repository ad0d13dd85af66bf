import { AppText, Button, Card, Notice } from "../../../components";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import { useLocale } from "../../../state/locale";
import { updateProfile } from "../../../state/profile";

const ConsentGate = () => {
  const { t } = useLocale();
  const agreeing = useGuardedMutation(() => updateProfile({ chatConsent: true }));
  return (
    <Card title={t.chat.consentTitle}>
      <AppText>{t.consent.chatDescription}</AppText>
      <AppText variant="small" tone="muted">
        {t.chat.withdrawal}
      </AppText>
      {agreeing.error && <Notice isError>{t.common.saveFailed}</Notice>}
      <Button label={t.chat.agree} busy={agreeing.isPending} onPress={agreeing.mutate} testID="chat-agree" />
    </Card>
  );
};

export default ConsentGate;
