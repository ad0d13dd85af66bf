import { isAllowedStartDate, programmeDayOf } from "@drinking-habit/core/learning/programmeDay";
import { useState } from "react";
import { AppText, Button, Card, Notice, Screen, showToast, StartDateField } from "../../components";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useGuardedMutation from "../../hooks/useGuardedMutation";
import { useToday } from "../../state/clock";
import { useLocale } from "../../state/locale";
import { updateProfile, useProfile } from "../../state/profile";

const StartDateScreen = ({ navigation }) => {
  const { t, format } = useLocale();
  const texts = t.settings.startDate;
  const today = useToday();
  const stored = useProfile().startDate;
  const [startDate, setStartDate] = useState(stored);
  const release = useDiscardGuard(startDate !== stored);

  const isAllowed = startDate === stored || isAllowedStartDate(startDate, today);
  const standing = isAllowed && programmeDayOf(startDate, today);

  const saving = useGuardedMutation(async () => {
    if (!isAllowed) return;
    await updateProfile({ startDate });
    release();
    navigation.goBack();
    showToast(texts.saved(format.fullDate(startDate)));
  });

  return (
    <Screen title={t.consent.startDate}>
      <Card hero>
        <StartDateField
          label={texts.field}
          value={startDate}
          onChange={setStartDate}
          isRefused={!isAllowed}
        />
        {standing && (
          <AppText variant="strong" tone="accentLight" role="status" testID="start-date-effect">
            {texts[standing.phase](standing)}
          </AppText>
        )}
      </Card>
      <Notice icon="check-circle">{texts.kept}</Notice>
      {saving.error && <Notice isError>{t.common.saveFailed}</Notice>}
      <Button
        label={t.common.save}
        busy={saving.isPending}
        onPress={saving.mutate}
        testID="save-start-date"
      />
    </Screen>
  );
};

export default StartDateScreen;
