import { TARGET_ML } from "@drinking-habit/core/limits";
import { readMillilitres } from "@drinking-habit/core/numbers";
import { isAllowedStartDate } from "@drinking-habit/core/learning/programmeDay";
import { useState } from "react";
import {
  AppText,
  Button,
  Card,
  Choices,
  FundedBy,
  Note,
  Notice,
  Progress,
  PushToggle,
  Screen,
  StartDateField,
  TargetField,
  Toggle,
} from "../../components";
import useGuardedMutation from "../../hooks/useGuardedMutation";
import { useToday } from "../../state/clock";
import { useContent } from "../../state/content";
import { useLocale } from "../../state/locale";
import { joinProgramme } from "../../state/profile";
import { useRestore } from "../../state/restore";
import AccentTitle from "./components/AccentTitle";

const readTarget = (text) =>
  text.trim() === "" ? { value: TARGET_ML.default } : readMillilitres(text, TARGET_ML);

/** With a `file` to restore, target and start date come from that. */
const ConsentScreen = ({ route }) => {
  const file = route.params?.file;
  const { joinWith } = useRestore();
  const { t } = useLocale();
  const content = useContent();
  const today = useToday();
  const [pushConsent, setPushConsent] = useState(false);
  const [chatConsent, setChatConsent] = useState(false);
  const [targetText, setTargetText] = useState(String(TARGET_ML.default));
  const [pickedDate, setPickedDate] = useState(null);
  const [wasTried, setWasTried] = useState(false);
  const [restoredShare, setRestoredShare] = useState(0);

  const target = readTarget(targetText);
  const startDate = pickedDate ?? today;
  const isDateAllowed = isAllowedStartDate(startDate, today);

  const joining = useGuardedMutation(async () => {
    const choices = { programmeCode: content.programme.code, pushConsent, chatConsent };
    if (file) return joinWith(file, choices, setRestoredShare);
    setWasTried(true);
    if (target.error || !isDateAllowed) return;
    await joinProgramme({ ...choices, startDate, dailyTargetMl: target.value });
  });

  return (
    <Screen title={t.onboarding.step(2, 2)}>
      {content.sponsor && <FundedBy sponsor={content.sponsor} />}
      <AccentTitle parts={t.consent.title} aria-level={2} />
      <Note>{file ? t.backup.consentIntro : t.consent.intro}</Note>
      <Card>
        <PushToggle value={pushConsent} onChange={setPushConsent} />
        <Toggle
          label={t.consent.chat}
          description={t.consent.chatDescription}
          value={chatConsent}
          onChange={setChatConsent}
          testID="consent-chat"
        />
      </Card>
      {file ? (
        <Note>{t.settings.targetFromDoctor}</Note>
      ) : (
        <Card>
          <TargetField value={targetText} onChangeText={setTargetText} error={wasTried && target.error} />
          <AppText variant="label">{t.consent.start}</AppText>
          <Choices
            label={t.consent.start}
            options={[
              { value: false, label: t.common.today },
              { value: true, label: t.consent.pickDate, testID: "pick-start-date" },
            ]}
            value={pickedDate !== null}
            onChange={(picks) => setPickedDate(picks ? startDate : null)}
          />
          {pickedDate !== null && (
            <StartDateField
              value={pickedDate}
              onChange={setPickedDate}
              isRefused={wasTried && !isDateAllowed}
            />
          )}
        </Card>
      )}
      {file && joining.isPending && (
        <Progress label={t.backup.restoring} share={restoredShare} testID="restore-progress" />
      )}
      {joining.error && <Notice isError>{t.common.saveFailed}</Notice>}
      <Button
        label={t.consent.continue}
        busy={joining.isPending}
        onPress={joining.mutate}
        testID="consent-continue"
      />
    </Screen>
  );
};

export default ConsentScreen;
