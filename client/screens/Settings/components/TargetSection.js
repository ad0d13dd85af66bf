import { TARGET_ML } from "@drinking-habit/core/limits";
import { readMillilitres } from "@drinking-habit/core/numbers";
import { targetOn } from "@drinking-habit/core/log/targets";
import { useState } from "react";
import { Keyboard } from "react-native";
import { AppText, Button, Card, Notice, showToast, TargetField } from "../../../components";
import { hapticSuccess } from "../../../device/haptics";
import useDiscardGuard from "../../../hooks/useDiscardGuard";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import { useToday } from "../../../state/clock";
import { useLocale } from "../../../state/locale";
import { changeTarget, useTargets } from "../../../state/profile";

const TargetSection = () => {
  const { t, format } = useLocale();
  const targets = useTargets();
  const current = targetOn(targets, useToday());
  const [typed, setTyped] = useState(null);
  const [wasTried, setWasTried] = useState(false);

  const text = typed ?? String(current);
  const target = readMillilitres(text, TARGET_ML);
  const hasChanged = Boolean(target.error) || target.value !== current;
  useDiscardGuard(hasChanged);

  const saving = useGuardedMutation(async () => {
    setWasTried(Boolean(target.error));
    if (target.error) return;
    await changeTarget(target.value);
    setTyped(null);
    Keyboard.dismiss();
    hapticSuccess();
    showToast(t.settings.targetSaved(format.ml(target.value)));
  });

  return (
    <Card title={t.settings.target}>
      <AppText variant="small" tone="muted">
        {t.settings.targetFromToday}
      </AppText>
      <TargetField
        value={text}
        onChangeText={setTyped}
        onSubmitEditing={() => saving.mutate()}
        error={wasTried && target.error}
      />
      {saving.error && <Notice isError>{t.common.saveFailed}</Notice>}
      {hasChanged && (
        <Button label={t.common.save} busy={saving.isPending} onPress={saving.mutate} testID="save-target" />
      )}
    </Card>
  );
};

export default TargetSection;
