import { LOOK_BACK_DAYS } from "@drinking-habit/core/coach/challenges";
import { recapOf, weekPeriod } from "@drinking-habit/core/coach/recap";
import { addDays } from "@drinking-habit/core/days";
import { weeksOver } from "@drinking-habit/core/learning/programmeDay";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  AlcoholAdvice,
  AppText,
  Card,
  EmptyState,
  IconButton,
  MissingContent,
  Note,
  Row,
  Screen,
} from "../../components";
import { useToday } from "../../state/clock";
import { useCoachLog } from "../../state/coachLog";
import { useDrinks } from "../../state/drinks";
import { useLocale } from "../../state/locale";
import { useReferences } from "../../state/plan";
import { useProfile } from "../../state/profile";
import BestDay from "./components/BestDay";
import ToolButton from "./components/ToolButton";
import useMeasureText from "./components/useMeasureText";
import WeekComparison from "./components/WeekComparison";

const STEP_TOOLS = {
  log: "log",
  amount: "moment",
  sugar: "swap",
  green: "moment",
  lateCaffeine: "challenges",
  caffeine: "challenges",
  alcohol: "challenges",
  keep: "challenges",
};

const NextStep = ({ step }) => {
  const { t } = useLocale();
  const { valueText } = useMeasureText();
  const { drinkOf } = useDrinks();
  if (step.id === "advice") return <AlcoholAdvice heavyG={step.value} />;
  return (
    <>
      <AppText testID="next-step">
        {t.recap.step[step.id](
          step.measure && valueText(step, step.value),
          step.source && drinkOf(step.source).name,
        )}
      </AppText>
      <ToolButton kind="primary" tool={STEP_TOOLS[step.id]} />
    </>
  );
};

const RecapScreen = () => {
  const { t, format } = useLocale();
  const { startDate } = useProfile();
  const references = useReferences();
  const lastWeek = Math.max(1, weeksOver(startDate, useToday()));
  const [week, setWeek] = useState(lastWeek);
  const { firstDay, lastDay } = weekPeriod(startDate, week);
  const dayAfter = addDays(lastDay, 1);
  const log = useCoachLog({ firstDay: addDays(dayAfter, -LOOK_BACK_DAYS), lastDay: dayAfter });
  const recap = log && recapOf(startDate, week, log);

  return (
    <Screen title={t.recap.screenTitle}>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t.recap.earlier}
          disabled={week === 1}
          onPress={() => setWeek(week - 1)}
          testID="earlier-recap"
        />
        <View style={styles.week}>
          <AppText variant="title" aria-level={2} centred testID="recap-week">
            {t.training.week(week)}
          </AppText>
          <Note centred>{`${format.dayAndMonth(firstDay)} – ${format.fullDate(lastDay)}`}</Note>
        </View>
        <IconButton
          icon="chevron-right"
          label={t.recap.later}
          disabled={week === lastWeek}
          onPress={() => setWeek(week + 1)}
          testID="later-recap"
        />
      </Row>
      {!references && <MissingContent />}
      {recap && (
        <>
          <Card hero>
            {recap.comparison.daysAfter > 0 ? (
              <WeekComparison comparison={recap.comparison} standsAlone={week === 1} />
            ) : (
              <EmptyState icon="calendar" title={t.recap.empty} />
            )}
          </Card>
          {recap.bestDay && (
            <Card title={t.recap.bestDay}>
              <BestDay {...recap.bestDay} />
            </Card>
          )}
          <Card title={t.recap.nextStep}>
            <NextStep step={recap.nextStep} />
          </Card>
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ week: { flex: 1 } });

export default RecapScreen;
