import { betterTipTime } from "@drinking-habit/core/coach/myDay";
import { isTime } from "@drinking-habit/core/days";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, DateTimeField, Notice, PushToggle } from "../../../components";
import { space } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";
import { useMyDay } from "../../../state/plan";
import { updateProfile, useProfile } from "../../../state/profile";
import { useNotificationPermission, usePushSync } from "../../../state/push";
import { RowIcon } from "./SettingRow";

/** The daily push's consent and time, for a row in Settings. Each change is saved at once. */
const PushSettings = () => {
  const { t } = useLocale();
  const profile = useProfile();
  const permission = useNotificationPermission();
  const hasFailed = usePushSync().failureCount > 0;
  const [time, setTime] = useState(profile.pushTime);
  const betterTime = betterTipTime(useMyDay(), profile.pushTime);
  const { mutate: save, isError: isUnsaved } = useMutation({
    mutationFn: (changes) => updateProfile(changes),
  });

  const changeTime = (pushTime) => {
    setTime(pushTime);
    if (isTime(pushTime)) save({ pushTime });
  };

  return (
    <View style={styles.section}>
      <PushToggle
        leading={<RowIcon name="bell" />}
        description={null}
        value={profile.pushConsent}
        onChange={(pushConsent) => save({ pushConsent })}
      />
      {profile.pushConsent && permission === "granted" && (
        <>
          <DateTimeField
            mode="time"
            label={t.push.time}
            value={time}
            onChange={changeTime}
            error={!isTime(time) && t.push.timeIncomplete(profile.pushTime)}
            testID="push-time"
          />
          {betterTime && (
            <Notice
              icon="moon"
              action={
                <Button
                  kind="secondary"
                  label={t.push.moveTo(betterTime)}
                  onPress={() => changeTime(betterTime)}
                  testID="move-tip"
                />
              }
            >
              {t.push.asleep(profile.pushTime)}
            </Notice>
          )}
          {hasFailed && (
            <Notice icon="wifi-off" testID="push-waiting">
              {t.push.waiting}
            </Notice>
          )}
        </>
      )}
      {isUnsaved && <Notice isError>{t.common.saveFailed}</Notice>}
    </View>
  );
};

const styles = StyleSheet.create({ section: { gap: space.md } });

export default PushSettings;
