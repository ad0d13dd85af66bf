import { heavyWeekG, LOOK_BACK_DAYS } from "@drinking-habit/core/coach/challenges";
import { dailyAmountOf, newSwap, weeksBefore } from "@drinking-habit/core/coach/mySwap";
import { addDays } from "@drinking-habit/core/days";
import { biggestLever } from "@drinking-habit/core/log/lever";
import { daysCovered } from "@drinking-habit/core/log/statistics";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import {
  AlcoholAdvice,
  AppText,
  Button,
  Card,
  EmptyState,
  Figure,
  Note,
  Notice,
  ProgressBar,
  Row,
  SwapPair,
  useAsk,
} from "../../../components";
import { space } from "../../../constants/theme";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import useSavingText from "../../../hooks/useSavingText";
import { useCoachLog, useRecentLog } from "../../../state/coachLog";
import { useDrinks } from "../../../state/drinks";
import { useLocale } from "../../../state/locale";
import { endSwap, takeSwap, useMySwap } from "../../../state/plan";

/** Offers the given { drink, swap }, or else the biggest lever of the last four weeks. */
const Offer = ({ log, given, current, isAlone }) => {
  const { t } = useLocale();
  const savingText = useSavingText();
  const drinks = useDrinks();
  const { catalogue } = drinks;
  const lever = useMemo(
    () => given ?? biggestLever({ ...log, lastDay: log.today, catalogue }),
    [given, log, catalogue],
  );
  const taking = useGuardedMutation(() => takeSwap(newSwap({ ...lever, ...log, catalogue })));

  if (!lever)
    return isAlone ? (
      <EmptyState icon="repeat" title={t.plan.swap.noneYet} message={t.plan.swap.none} />
    ) : (
      <Note>{t.plan.swap.none}</Note>
    );
  // For someone who drinks heavily, a sudden stop can be dangerous.
  const heavyG = lever.drink.alcoholPct > 0 && heavyWeekG(log);
  if (heavyG) return <AlcoholAdvice heavyG={heavyG} />;
  const isWeekly = lever.saving && daysCovered(log.entries, log.today) >= 7;
  return (
    <>
      <SwapPair
        testID="swap-pair"
        old={drinks.findDrink(lever.drink.id) ?? lever.drink}
        better={lever.swap}
      />
      {lever.saving && (
        <AppText variant="strong" tone="accentLight">
          {t.logbook[isWeekly ? "perWeek" : "soFar"](savingText(lever.saving, lever.drink, lever.swap))}
        </AppText>
      )}
      <Note>{t.plan.swap.becomesChip}</Note>
      {current && <Note>{t.plan.swap.replaces(t.plan.swap.instead(current.name, current.oldName))}</Note>}
      {taking.isError && <Notice isError>{t.common.saveFailed}</Notice>}
      <Button
        kind={isAlone ? "primary" : "secondary"}
        label={t.plan.swap.begin}
        onPress={taking.mutate}
        testID="begin-swap"
      />
    </>
  );
};

const Progress = ({ log, swap }) => {
  const { t, format } = useLocale();
  const ask = useAsk();
  const old = useDrinks().findDrink(swap.oldDrinkId);
  const oldName = old?.name ?? swap.oldName;
  const before = dailyAmountOf(swap.oldDrinkId, useCoachLog(weeksBefore(swap))?.entries ?? []);
  // An older swap is judged by the last four weeks, which is all that `log` holds.
  const sinceDay = [swap.fromDay, addDays(log.today, -LOOK_BACK_DAYS)].sort().at(-1);
  const since = dailyAmountOf(
    swap.oldDrinkId,
    log.entries.filter(({ day }) => day >= sinceDay),
  );
  const mostMl = Math.max(before?.dailyMl ?? 0, since?.dailyMl ?? 0, 1);
  const ending = useGuardedMutation(async () => {
    const actions = [{ label: t.plan.swap.end, value: true, kind: "danger", testID: "confirm-remove" }];
    if (await ask({ title: t.plan.swap.endTitle, actions })) await endSwap();
  });

  const mean = (label, amount, tone, testID) => (
    <View style={styles.mean}>
      <Figure
        label={label}
        value={amount ? format.number(amount.dailyMl) : "–"}
        unit={amount && "ml"}
        testID={testID}
      />
      <ProgressBar share={(amount?.dailyMl ?? 0) / mostMl} tone={tone} />
      <AppText variant="caption" tone="muted">
        {t.plan.swap.loggedDays(amount?.loggedDays ?? 0)}
      </AppText>
    </View>
  );

  return (
    <>
      <SwapPair testID="swap-pair" old={old} oldName={oldName} better={swap.drink} />
      <AppText variant="overline" tone="muted">
        {t.plan.swap.daily(oldName)}
      </AppText>
      <Row wrap gap="lg" style={styles.means}>
        {mean(t.plan.swap.before, before, "outline", "swap-before")}
        {mean(t.plan.swap.since(format.dayAndMonth(sinceDay)), since, "accent", "swap-since")}
      </Row>
      {ending.isError && <Notice isError>{t.common.saveFailed}</Notice>}
      <Button kind="quiet" label={t.plan.swap.end} onPress={ending.mutate} testID="end-swap" />
    </>
  );
};

/** The user's swap, or the offer of one. `offered` is a { drink, swap } that another screen hands over. */
const SwapCard = ({ title, offered }) => {
  const swap = useMySwap();
  const log = useRecentLog();
  const isTaken =
    swap && (!offered || (offered.drink.id === swap.oldDrinkId && offered.swap.id === swap.drinkId));
  return (
    <Card title={title} testID="my-swap">
      {log &&
        (isTaken ? (
          <Progress log={log} swap={swap} />
        ) : (
          <Offer log={log} given={offered} current={swap} isAlone={!title} />
        ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  means: { alignItems: "flex-start", marginTop: -space.xs },
  mean: { flexGrow: 1, gap: space.xs, minWidth: "45%" },
});

export default SwapCard;
