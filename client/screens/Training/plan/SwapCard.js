import { heavyWeekG } from "@drinking-habit/core/coach/challenges";
import { dailyAmountOf, newSwap, weeksBefore } from "@drinking-habit/core/coach/mySwap";
import { qualityOf } from "@drinking-habit/core/drinks/quality";
import { biggestLever } from "@drinking-habit/core/log/lever";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  Card,
  DrinkPicture,
  Figure,
  Icon,
  Note,
  Notice,
  ProgressBar,
  QualityBadge,
  Row,
  useAsk,
} from "../../../components";
import AlcoholAdvice from "../../../components/status/AlcoholAdvice";
import { space } from "../../../constants/theme";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import { useCoachLog, useRecentLog } from "../../../state/coachLog";
import { useDrinks } from "../../../state/drinks";
import { useLocale } from "../../../state/locale";
import { endSwap, takeSwap, useMySwap } from "../../../state/plan";

const Side = ({ drink, name = drink.name }) => (
  <View style={styles.side}>
    {drink && <DrinkPicture drink={drink} size={56} />}
    <AppText variant="label" centred style={styles.name}>
      {name}
    </AppText>
    {drink && <QualityBadge quality={qualityOf(drink)} variant="caption" />}
  </View>
);

/** The `old` drink may be gone, and only its name left. */
const Pair = ({ old, oldName = old.name, better }) => {
  const { t } = useLocale();
  return (
    <Row accessible role="img" aria-label={t.plan.swap.instead(better.name, oldName)} testID="swap-pair">
      <Side drink={old} name={oldName} />
      <Icon name="arrow-right" size={24} tone="accentLight" />
      <Side drink={better} />
    </Row>
  );
};

/** Offers the given { drink, swap }, or else the biggest lever of the last four weeks. */
const Offer = ({ log, given, current }) => {
  const { t } = useLocale();
  const drinks = useDrinks();
  const { catalogue } = drinks;
  const lever = useMemo(
    () => given ?? biggestLever({ ...log, lastDay: log.today, catalogue }),
    [given, log, catalogue],
  );
  const taking = useGuardedMutation(() => takeSwap(newSwap({ ...lever, ...log, catalogue })));

  if (!lever) return <Note>{t.plan.swap.none}</Note>;
  // For someone who drinks heavily, a sudden stop can be dangerous.
  const heavyG = lever.drink.alcoholPct > 0 && heavyWeekG(log);
  if (heavyG) return <AlcoholAdvice heavyG={heavyG} />;
  return (
    <>
      <Pair old={drinks.findDrink(lever.drink.id) ?? lever.drink} better={lever.swap} />
      <Note>{t.plan.swap.becomesChip}</Note>
      {current && <Note>{t.plan.swap.replaces(t.plan.swap.instead(current.name, current.oldName))}</Note>}
      {taking.isError && <Notice isError>{t.common.saveFailed}</Notice>}
      <Button
        kind={given ? "primary" : "secondary"}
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
  const since = dailyAmountOf(
    swap.oldDrinkId,
    log.entries.filter(({ day }) => day >= swap.fromDay),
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
      <Pair old={old} oldName={oldName} better={swap.drink} />
      <AppText variant="overline" tone="muted">
        {t.plan.swap.daily(oldName)}
      </AppText>
      <Row wrap gap="lg" style={styles.means}>
        {mean(t.plan.swap.before, before, "outline", "swap-before")}
        {mean(t.plan.swap.since(format.dayAndMonth(swap.fromDay)), since, "accent", "swap-since")}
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
        (isTaken ? <Progress log={log} swap={swap} /> : <Offer log={log} given={offered} current={swap} />)}
    </Card>
  );
};

const styles = StyleSheet.create({
  side: { flex: 1, alignSelf: "flex-start", alignItems: "center", gap: 2 },
  name: { maxWidth: "100%" },
  means: { alignItems: "flex-start", marginTop: -space.xs },
  mean: { flexGrow: 1, gap: space.xs, minWidth: "45%" },
});

export default SwapCard;
