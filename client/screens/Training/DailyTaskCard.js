import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { AppText, Card, Note, StepRow } from "../../components";
import { space } from "../../constants/theme";
import { useLocale } from "../../state/locale";
import { useConditions } from "../../state/plan";
import { useTraining } from "../../state/training";

/** Today's task, for Home, where only its start is in view. There is none before the start or after the end. */
const DailyTaskCard = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { hasFluidLimit } = useConditions();
  const unit = useTraining()?.units.find(({ isToday }) => isToday);
  if (!unit) return null;

  return (
    <Card flush>
      <AppText variant="overline" tone="accentLight" role="heading" aria-level={2} style={styles.label}>
        {t.training.todaysTask}
      </AppText>
      <AppText testID="daily-task" style={styles.task}>
        {unit.task}
      </AppText>
      {hasFluidLimit && <Note style={styles.task}>{t.training.fluidLimit}</Note>}
      <StepRow
        divided
        title={unit.title}
        subtitle={unit.isDone ? t.training.done : t.training.openUnit}
        status={unit.isDone ? "done" : "current"}
        onPress={() => navigation.navigate("Unit", { unitKey: unit.key })}
        testID="open-daily-task"
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  label: { paddingTop: space.sm },
  task: { paddingTop: space.xs, paddingBottom: space.md },
});

export default DailyTaskCard;
