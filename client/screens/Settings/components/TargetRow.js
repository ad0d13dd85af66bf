import { TARGET_ML } from "@drinking-habit/core/limits";
import { readMillilitres } from "@drinking-habit/core/numbers";
import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { AppText, Button, Note, Notice, Row, showToast, TargetField } from "../../../components";
import { hapticSuccess } from "../../../device/haptics";
import { useTextScale } from "../../../device/textScale";
import useDiscardGuard from "../../../hooks/useDiscardGuard";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import { useLocale } from "../../../state/locale";
import { useTargetMl } from "../../../state/plan";
import { changeTarget } from "../../../state/profile";
import { RowIcon } from "./SettingRow";

const FIELD_WIDTH = 76;

const TargetRow = () => {
  const { t, format } = useLocale();
  const current = useTargetMl();
  const width = FIELD_WIDTH * useTextScale();
  const [typed, setTyped] = useState(null);
  const [wasTried, setWasTried] = useState(false);

  const text = typed ?? String(current);
  const target = readMillilitres(text, TARGET_ML);
  const hasChanged = Boolean(target.error) || target.value !== current;
  const isRefused = wasTried && Boolean(target.error);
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
    <>
      <Row spread wrap>
        <Row gap="md" style={styles.shrinking}>
          <RowIcon name="target" />
          <AppText variant="strong" style={styles.shrinking}>
            {t.settings.target}
          </AppText>
        </Row>
        <Row>
          <TargetField
            hideLabel
            hint={null}
            aria-invalid={isRefused}
            value={text}
            onChangeText={setTyped}
            onSubmitEditing={() => saving.mutate()}
            style={{ width }}
          />
          <Note aria-hidden>ml</Note>
        </Row>
      </Row>
      {isRefused && (
        <Notice isError>{t.common.millilitreError[target.error](format.range(TARGET_ML))}</Notice>
      )}
      {saving.error && <Notice isError>{t.common.saveFailed}</Notice>}
      {hasChanged && (
        <Button
          label={t.settings.saveTarget}
          busy={saving.isPending}
          onPress={saving.mutate}
          testID="save-target"
        />
      )}
      <Note>{t.settings.targetFromDoctor}</Note>
    </>
  );
};

const styles = StyleSheet.create({ shrinking: { flexShrink: 1, minWidth: 0 } });

export default TargetRow;
