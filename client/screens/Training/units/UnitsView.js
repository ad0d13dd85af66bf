import { weeksOver } from "@drinking-habit/core/learning/programmeDay";
import { countDone } from "@drinking-habit/core/learning/training";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  Card,
  Icon,
  ListRow,
  MissingContent,
  Note,
  ReviewNote,
  Row,
  StepRow,
} from "../../../components";
import { colors } from "../../../constants/theme";
import useIsLargeText from "../../../hooks/useIsLargeText";
import { useToday } from "../../../state/clock";
import { useLocale } from "../../../state/locale";
import { useProfile } from "../../../state/profile";
import { useTraining } from "../../../state/training";

const statusOf = ({ isLocked, isDone, isToday }) => {
  if (isLocked) return "locked";
  if (isDone) return "done";
  return isToday ? "current" : "open";
};

/** Today's unit or the finish, over one tick for each day. */
const Summary = ({ position, units, weeks }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const unit = units.find(({ isToday }) => isToday);
  const phase = t.home.phase[position.phase](position);
  const isLargeText = useIsLargeText();
  const hint = t.training.phaseHint[position.phase];

  return (
    <Card hero testID="training-summary">
      <View>
        {unit && (
          <AppText variant="overline" tone="accentLight">
            {phase}
          </AppText>
        )}
        <AppText variant={isLargeText ? "button" : "title"} role="heading" aria-level={2}>
          {unit?.title ?? phase}
        </AppText>
      </View>
      {hint && <AppText variant="small">{hint}</AppText>}
      {unit && (
        <Button
          kind={unit.isDone ? "secondary" : "primary"}
          icon={unit.isDone ? "check" : undefined}
          label={t.training.openUnit}
          onPress={() => navigation.navigate("Unit", { unitKey: unit.key })}
          testID="open-todays-unit"
        />
      )}
      {position.phase === "completed" && (
        <Button
          icon="award"
          label={t.recap.finish.open}
          onPress={() => navigation.navigate("Finish")}
          testID="open-finish"
        />
      )}
      <Row>
        {weeks.map((week) => (
          <View key={week.week} style={styles.ticks}>
            {week.units.map((day) => (
              <View key={day.key} style={[styles.tick, styles[statusOf(day)]]} />
            ))}
          </View>
        ))}
      </Row>
      <Note testID="units-done">{t.training.unitsDone(countDone(units), units.length)}</Note>
    </Card>
  );
};

/** A week and its days. Only the current week is unfolded at first. */
const WeekCard = ({ week, units, isCurrent }) => {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const [choice, setChoice] = useState(null);
  const isUnfolded = choice ?? isCurrent;
  const [first] = units;

  return (
    <Card flush>
      <ListRow
        title={t.training.week(week)}
        subtitle={
          first.isLocked
            ? t.training.weekFrom(format.shortDay(first.date))
            : t.training.unitsDone(countDone(units), units.length)
        }
        trailing={<Icon name={isUnfolded ? "chevron-up" : "chevron-down"} tone="muted" />}
        aria-expanded={isUnfolded}
        onPress={() => setChoice(!isUnfolded)}
        testID="week-row"
      />
      {isUnfolded &&
        units.map((unit) => {
          const status = statusOf(unit);
          const words = t.training.status[status](unit.isLocked && format.shortDay(unit.date));
          return (
            <StepRow
              key={unit.key}
              divided
              title={unit.title}
              subtitle={`${t.training.day(unit.dayNumber)} · ${words}`}
              status={status}
              onPress={() => navigation.navigate("Unit", { unitKey: unit.key })}
              testID="unit-row"
            />
          );
        })}
    </Card>
  );
};

const UnitsView = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const training = useTraining();
  const lastWeek = weeksOver(useProfile().startDate, useToday());
  if (!training) return null;
  if (training.units.length === 0) return <MissingContent />;

  return (
    <>
      <Summary {...training} />
      {lastWeek > 0 && (
        <Card flush>
          <ListRow
            icon="bar-chart-2"
            title={t.recap.title(lastWeek)}
            onPress={() => navigation.navigate("Recap")}
            testID="open-recap"
          />
        </Card>
      )}
      {training.weeks.map(({ week, units }) => (
        <WeekCard key={week} week={week} units={units} isCurrent={week === training.currentWeek} />
      ))}
      <ReviewNote />
    </>
  );
};

const styles = StyleSheet.create({
  ticks: { flex: 1, flexDirection: "row", alignItems: "center", gap: 2, height: 18 },
  tick: { flex: 1, height: 10, borderRadius: 3 },
  locked: { backgroundColor: colors.hairline },
  open: { backgroundColor: colors.outline },
  current: { height: 18, backgroundColor: colors.text },
  done: { backgroundColor: colors.accentLight },
});

export default UnitsView;
