import { CHALLENGE_DAYS } from "@drinking-habit/core/coach/challenges";
import { finishOf } from "@drinking-habit/core/coach/recap";
import { addDays } from "@drinking-habit/core/days";
import { PROGRAMME_DAYS } from "@drinking-habit/core/learning/programmeDay";
import { countDone } from "@drinking-habit/core/learning/training";
import { certificateStatus } from "@drinking-habit/core/services/certificate";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Card, EmptyState, MissingContent, Note, Row, Screen } from "../../components";
import { colors, space } from "../../constants/theme";
import useIsLargeText from "../../hooks/useIsLargeText";
import { useRuns } from "../../state/challenges";
import { useCoachLog } from "../../state/coachLog";
import { useContent } from "../../state/content";
import { useLocale } from "../../state/locale";
import { useProfile } from "../../state/profile";
import { useNotes, useTraining } from "../../state/training";
import RunHistory from "./challenges/RunHistory";
import Badge from "./components/Badge";
import BadgeLine from "./components/BadgeLine";
import ToolButton from "./components/ToolButton";
import WeekComparison from "./components/WeekComparison";

const Count = ({ label, value, of, testID }) => (
  <View accessible style={[styles.count, useIsLargeText() && styles.wide]} testID={testID}>
    <AppText variant="figure">
      {value}
      {of && <Note>{`\u00a0/\u00a0${of}`}</Note>}
    </AppText>
    <Note centred>{label}</Note>
  </View>
);

const Notes = ({ units }) => {
  const { t } = useLocale();
  const notes = useNotes() ?? {};
  const noted = units.filter(({ key }) => notes[key]);
  if (noted.length === 0) return null;
  return (
    <Card title={t.recap.finish.notes}>
      {noted.map((unit) => (
        <View key={unit.key} style={styles.note}>
          <Note>{`${t.training.day(unit.dayNumber)} · ${unit.note ?? unit.title}`}</Note>
          <AppText selectable testID="finish-note">
            {notes[unit.key]}
          </AppText>
        </View>
      ))}
    </Card>
  );
};

const FinishScreen = ({ navigation }) => {
  const { t, format } = useLocale();
  const texts = t.recap.finish;
  const { startDate } = useProfile();
  const { programme, references } = useContent();
  const training = useTraining();
  const runs = useRuns();
  const lastDay = addDays(startDate, PROGRAMME_DAYS - 1);
  // A challenge begun on the last day runs on for a week.
  const log = useCoachLog({ firstDay: startDate, lastDay: addDays(lastDay, CHALLENGE_DAYS) });

  if (!training || !runs || !log)
    return <Screen title={texts.title}>{!references && <MissingContent />}</Screen>;
  if (log.today <= lastDay) {
    return (
      <Screen title={texts.title}>
        <EmptyState icon="award" title={texts.notYet(format.fullDate(addDays(lastDay, 1)))} />
      </Screen>
    );
  }

  const finish = finishOf(startDate, runs, log);
  const unitsDone = countDone(training.units);
  return (
    <Screen title={texts.title}>
      <Card hero>
        <View style={styles.headline}>
          <Badge icon="award" isWon size={96} />
          <AppText variant="title" aria-level={2} centred>
            {texts.headline}
          </AppText>
          <Note centred>{`${format.dayAndMonth(startDate)} – ${format.fullDate(lastDay)}`}</Note>
        </View>
        <Row wrap style={styles.counts}>
          <Count label={texts.units} value={unitsDone} of={PROGRAMME_DAYS} testID="finish-units" />
          <Count
            label={texts.loggedDays}
            value={finish.loggedDays}
            of={PROGRAMME_DAYS}
            testID="finish-days"
          />
          <Count label={texts.badges(finish.badges)} value={finish.badges} testID="finish-badges" />
        </Row>
        {programme && certificateStatus(programme, unitsDone) && (
          <Button
            kind="secondary"
            label={texts.certificate}
            onPress={() => navigation.navigate("Certificate")}
            testID="open-certificate"
          />
        )}
      </Card>
      <Card title={texts.comparison}>
        <WeekComparison comparison={finish.comparison} />
      </Card>
      <Card title={texts.habits}>
        {finish.habits.map(({ id, measure, daysKept }) => (
          <BadgeLine
            key={id}
            measure={measure}
            title={texts.habit[id]}
            subtitle={texts.kept(daysKept)}
            testID="finish-habit"
          />
        ))}
      </Card>
      <RunHistory runs={finish.runs} />
      <Notes units={training.units} />
      <Card title={texts.next}>
        <AppText variant="small">{t.training.phaseHint.completed}</AppText>
        <ToolButton kind="primary" tool="challenges" />
        <ToolButton tool="plan" />
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  headline: { alignItems: "center", gap: space.xs },
  counts: { alignItems: "flex-start" },
  wide: { flexBasis: "100%" },
  count: { flexGrow: 1, flexBasis: 0, alignItems: "center" },
  note: { paddingLeft: space.md, borderLeftWidth: 2, borderLeftColor: colors.accent },
});

export default FinishScreen;
