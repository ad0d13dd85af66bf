import { checkNote } from "@drinking-habit/core/learning/training";
import { FIGURES } from "@drinking-habit/core/learning/unitTools";
import { NOTE_MAX } from "@drinking-habit/core/limits";
import { useState } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { AppText, Button, Card, Field, Icon, Notice, Row } from "../../../components";
import { hapticSuccess } from "../../../device/haptics";
import useDiscardGuard from "../../../hooks/useDiscardGuard";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import { useLocale } from "../../../state/locale";
import { useConditions } from "../../../state/plan";
import { setUnitDone, writeNote } from "../../../state/training";
import ToolButton from "../components/ToolButton";
import UnitFigure from "./UnitFigure";

const DoneControl = ({ isDone, isBusy, onPress }) => {
  const { t } = useLocale();
  return (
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
        busy={isBusy}
        onPress={onPress}
        style={!isDone && styles.wide}
        testID={isDone ? "undo-unit" : "mark-done"}
      />
    </Row>
  );
};

/** A unit's task with its figure, tool and note. Marking it as done saves the note too. */
const TaskCard = ({ unit, savedNote }) => {
  const { t, format } = useLocale();
  const { hasFluidLimit } = useConditions();
  const [typed, setTyped] = useState(savedNote);
  const note = checkNote(typed);
  const isUnsaved = note.value !== savedNote;
  useDiscardGuard(isUnsaved);

  const saving = useGuardedMutation(async (isDone) => {
    if (note.error) return;
    if (isUnsaved) await writeNote(unit.key, note.value);
    if (isDone === unit.isDone) return;
    await setUnitDone(unit.key, isDone);
    if (!isDone) return;
    hapticSuccess();
    AccessibilityInfo.announceForAccessibility(t.training.done);
  });

  return (
    <Card hero title={t.training.yourTask}>
      <AppText testID="unit-task">{unit.task}</AppText>
      {hasFluidLimit && <Notice>{t.training.fluidLimit}</Notice>}
      {FIGURES.includes(unit.figure) && <UnitFigure name={unit.figure} />}
      <ToolButton tool={unit.tool} />
      {unit.note && (
        <Field
          multiline
          label={unit.note}
          value={typed}
          onChangeText={setTyped}
          hint={savedNote && !isUnsaved ? t.training.note.saved : t.training.note.hint}
          error={note.error && t.training.note.tooLong(format.number(NOTE_MAX))}
          testID="unit-note"
        />
      )}
      {isUnsaved && (
        <Button
          kind="secondary"
          label={t.training.note.save}
          onPress={() => saving.mutate(unit.isDone)}
          testID="save-note"
        />
      )}
      {saving.error && <Notice isError>{t.common.saveFailed}</Notice>}
      <DoneControl
        isDone={unit.isDone}
        isBusy={saving.isPending}
        onPress={() => saving.mutate(!unit.isDone)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ unseen: { position: "absolute" }, wide: { width: "100%" } });

export default TaskCard;
