import { AccessibilityInfo, StyleSheet } from "react-native";
import { AppText, Button, Icon, Notice, Row } from "../../../components";
import { hapticSuccess } from "../../../device/haptics";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import { useLocale } from "../../../state/locale";
import { setUnitDone } from "../../../state/training";

/** Marks a unit as done, and takes that back. */
const DoneControl = ({ unit: { key, isDone } }) => {
  const { t } = useLocale();
  const { mutate, isPending, error } = useGuardedMutation(async () => {
    await setUnitDone(key, !isDone);
    if (isDone) return;
    hapticSuccess();
    AccessibilityInfo.announceForAccessibility(t.training.done);
  });

  return (
    <>
      {error && <Notice isError>{t.common.saveFailed}</Notice>}
      <Row wrap spread>
        <Row role="status" style={!isDone && styles.unseen}>
          {isDone && (
            <>
              <Icon name="check-circle" tone="green" />
              <AppText variant="strong" testID="unit-is-done">
                {t.training.done}
              </AppText>
            </>
          )}
        </Row>
        {/* One button in both states, so that the keyboard's focus stays on it. */}
        <Button
          kind={isDone ? "quiet" : "primary"}
          icon={isDone ? "rotate-ccw" : "check"}
          label={isDone ? t.common.undo : t.training.markDone}
          busy={isPending}
          onPress={mutate}
          style={!isDone && styles.wide}
          testID={isDone ? "undo-unit" : "mark-done"}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ unseen: { position: "absolute" }, wide: { width: "100%" } });

export default DoneControl;
