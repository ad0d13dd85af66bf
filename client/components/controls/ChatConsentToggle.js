import useGuardedMutation from "../../hooks/useGuardedMutation";
import { useIsErasurePending, withdrawChatConsent } from "../../state/chatConsent";
import { useLocale } from "../../state/locale";
import { updateProfile, useProfile } from "../../state/profile";
import { useAsk } from "../status/DialogProvider";
import Notice from "../status/Notice";
import Toggle from "./Toggle";

/** Gives the consent to chat, or withdraws it after a question. */
const ChatConsentToggle = (props) => {
  const { t } = useLocale();
  const ask = useAsk();
  const { chatConsent } = useProfile();
  const isErasurePending = useIsErasurePending();

  const saving = useGuardedMutation(async (isGiven) => {
    if (isGiven) return updateProfile({ chatConsent: true });
    const actions = [{ label: t.chat.withdraw, value: true, kind: "danger", testID: "confirm-withdrawal" }];
    if (await ask({ title: t.chat.withdrawTitle, message: t.chat.withdrawMessage, actions }))
      await withdrawChatConsent();
  });

  return (
    <>
      <Toggle
        label={t.consent.chat}
        description={t.consent.chatDescription}
        value={chatConsent}
        onChange={saving.mutate}
        testID="consent-chat"
        {...props}
      />
      {isErasurePending && (
        <Notice icon="clock" testID="erasure-pending">
          {t.chat.erasurePending}
        </Notice>
      )}
      {saving.error && <Notice isError>{t.common.saveFailed}</Notice>}
    </>
  );
};

export default ChatConsentToggle;
