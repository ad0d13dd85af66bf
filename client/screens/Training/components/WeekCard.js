import { countDone } from "@drinking-habit/core/learning/training";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Card, Icon, ListRow } from "../../../components";
import StepRow from "../../../components/controls/StepRow";
import { useLocale } from "../../../state/locale";

const statusOf = ({ isLocked, isDone, isToday }) => {
  if (isLocked) return "locked";
  if (isDone) return "done";
  return isToday ? "current" : "open";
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

export default WeekCard;
