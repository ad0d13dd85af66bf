import { currentMoments, inDayOrder } from "@drinking-habit/core/coach/moments";
import { drySpellOf, proposePlan } from "@drinking-habit/core/coach/proposedPlan";
import { copyOfDrink } from "@drinking-habit/core/log/entries";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  Card,
  EmptyState,
  Figure,
  MissingContent,
  Note,
  Notice,
  Row,
  Screen,
} from "../../../components";
import { colors } from "../../../constants/theme";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import { useRecentLog } from "../../../state/coachLog";
import { useLocale } from "../../../state/locale";
import {
  planMoments,
  useConditions,
  useMoments,
  useMyDay,
  useReferences,
  useTargetMl,
  useUsualGreenDrink,
} from "../../../state/plan";
import DayBar from "./DayBar";

const ProposedMoment = ({ moment: { anchor, time, cue, amountMl, name, weekdays } }) => {
  const { t, format } = useLocale();
  const days = weekdays.map((weekday) => t.plan.moment.weekdayNames[weekday - 1].slice(0, 2)).join(", ");
  const tone = anchor === "drySpell" ? "accentLight" : "text";
  return (
    <Row accessible wrap gap="md" style={styles.row} testID="proposed-moment">
      <AppText variant="button" tone={tone} style={styles.time}>
        {time}
      </AppText>
      <View style={styles.text}>
        <AppText variant="strong" tone={tone}>
          {cue}
        </AppText>
        <Note>{`${format.ml(amountMl)} ${name}${weekdays.length < 7 ? ` · ${days}` : ""}`}</Note>
      </View>
    </Row>
  );
};

const ProposedPlanScreen = ({ navigation }) => {
  const { t, format } = useLocale();
  const myDay = useMyDay();
  const targetMl = useTargetMl();
  const { drink } = useUsualGreenDrink();
  const { hasFluidLimit } = useConditions();
  const references = useReferences();
  const log = useRecentLog();
  const drySpell = log && drySpellOf(log);
  // As they were on opening: once the proposal is stored, it would otherwise vanish while the screen slides away.
  const [moments] = useState(currentMoments(useMoments()));

  const proposed = proposePlan({ myDay, targetMl, moments, drySpell }).map((moment) => ({
    ...moment,
    ...copyOfDrink(drink),
    cue: t.plan.proposal.cues[moment.anchor],
  }));
  const taking = useGuardedMutation(() => planMoments(proposed).then(() => navigation.goBack()));

  if (!log) return <Screen title={t.plan.proposal.title}>{!references && <MissingContent />}</Screen>;
  if (hasFluidLimit || proposed.length === 0) {
    return (
      <Screen title={t.plan.proposal.title}>
        <EmptyState
          icon={hasFluidLimit ? "heart" : "check"}
          title={t.plan.proposal.nothing}
          message={hasFluidLimit ? t.plan.proposal.fluidLimit : t.plan.proposal.noRoom}
        >
          <Button
            kind="secondary"
            label={t.plan.open}
            onPress={() => navigation.popTo("Tabs", { screen: "Training", params: { view: "plan" } })}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={t.plan.proposal.title}
      footer={
        <>
          {taking.isError && <Notice isError>{t.common.saveFailed}</Notice>}
          <Button
            label={t.plan.proposal.take}
            busy={taking.isPending || taking.isSuccess}
            onPress={taking.mutate}
            testID="take-plan"
          />
        </>
      }
    >
      <Card hero>
        <Row wrap gap="lg">
          <Figure label={t.plan.proposal.count} value={proposed.length} style={styles.half} />
          <Figure
            label={t.plan.proposal.daily}
            value={format.number(proposed.reduce((sum, { amountMl }) => sum + amountMl, 0))}
            unit="ml"
            style={styles.half}
            testID="proposed-amount"
          />
        </Row>
        <DayBar myDay={myDay} marks={proposed.map(({ anchor, time }) => ({ id: anchor, time }))} />
        <AppText variant="small" testID="dry-spell">
          {proposed[0].anchor === "drySpell" ? t.plan.proposal.drySpell(drySpell) : t.plan.proposal.even}
        </AppText>
        <View>
          {inDayOrder(proposed, myDay.wakeTime).map((moment) => (
            <ProposedMoment key={moment.anchor} moment={moment} />
          ))}
        </View>
      </Card>
      <Note centred>{t.plan.proposal.editable}</Note>
    </Screen>
  );
};

const styles = StyleSheet.create({
  half: { flexGrow: 1 },
  row: { paddingVertical: 10, borderTopWidth: 1, borderTopColor: colors.hairline },
  time: { fontVariant: ["tabular-nums"] },
  text: { flexGrow: 1, flexBasis: 170 },
});

export default ProposedPlanScreen;
