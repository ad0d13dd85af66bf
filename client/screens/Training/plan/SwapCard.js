import { dailyAmountOf, newSwap, swapPeriods } from "@drinking-habit/core/coach/mySwap";
import { addDays } from "@drinking-habit/core/days";
import { qualityOf } from "@drinking-habit/core/drinks/quality";
import { biggestLever } from "@drinking-habit/core/log/lever";
import { useQuery } from "@tanstack/react-query";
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
import { space } from "../../../constants/theme";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import { useToday } from "../../../state/clock";
import { useDrinks } from "../../../state/drinks";
import { useLocale } from "../../../state/locale";
import { entriesQuery } from "../../../state/log";
import { endSwap, takeSwap, useMySwap, useReferences } from "../../../state/plan";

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
const Offer = ({ given, current }) => {
  const { t } = useLocale();
  const today = useToday();
  const drinks = useDrinks();
  const references = useReferences();
  const entries = useQuery(entriesQuery({ firstDay: addDays(today, -27), lastDay: today })).data;
  const lever = useMemo(
    () =>
      given ??
      (entries &&
        references &&
        biggestLever({ entries, lastDay: today, catalogue: drinks.catalogue, references })),
    [given, entries, today, drinks, references],
  );
  const taking = useGuardedMutation(() => takeSwap(newSwap({ ...lever, entries, today })));

  if (!entries) return null;
  if (!lever) return <Note>{t.plan.swap.none}</Note>;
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

const Progress = ({ swap }) => {
  const { t, format } = useLocale();
  const ask = useAsk();
  const old = useDrinks().findDrink(swap.oldDrinkId);
  const oldName = old?.name ?? swap.oldName;
  const periods = swapPeriods(swap, useToday());
  const before = dailyAmountOf(swap.oldDrinkId, useQuery(entriesQuery(periods.before)).data ?? []);
  const since = dailyAmountOf(swap.oldDrinkId, useQuery(entriesQuery(periods.since)).data ?? []);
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
  const isTaken =
    swap && (!offered || (offered.drink.id === swap.oldDrinkId && offered.swap.id === swap.drinkId));
  return (
    <Card title={title} testID="my-swap">
      {isTaken ? <Progress swap={swap} /> : <Offer given={offered} current={swap} />}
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
