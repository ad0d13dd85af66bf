import { servingOf } from "@drinking-habit/core/log/draft";
import { copyOfDrink } from "@drinking-habit/core/log/entries";
import { daysCovered } from "@drinking-habit/core/log/statistics";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Card, Note, SwapPair } from "../../../components";
import useSavingText from "../../../hooks/useSavingText";
import { useDrinks } from "../../../state/drinks";
import { useLocale } from "../../../state/locale";
import { useMySwap } from "../../../state/plan";

const LeverCard = ({ history: { entries, period }, lever }) => {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const savingText = useSavingText();
  const { swap, weeklyMl, saving } = lever;
  const drink = useDrinks().drinkOf(copyOfDrink(lever.drink));
  const isWeekly = daysCovered(entries, period.lastDay) >= 7;
  const isTaken = useMySwap()?.oldDrinkId === drink.id;

  return (
    <Card title={t.logbook.lever} testID="lever">
      <SwapPair old={drink} better={swap} />
      <View>
        <AppText centred variant="strong" tone="accentLight">
          {t.logbook[isWeekly ? "perWeek" : "soFar"](savingText(saving, drink, swap))}
        </AppText>
        <Note centred>{t.logbook[isWeekly ? "leverBasis" : "leverBasisSoFar"](format.ml(weeklyMl))}</Note>
      </View>
      <Button
        kind="secondary"
        label={isTaken ? t.plan.swap.show : t.plan.swap.take}
        onPress={() => navigation.navigate("MySwap", isTaken ? undefined : { drink, swap })}
        testID="take-swap"
      />
      <Button
        kind="quiet"
        label={t.logbook.moreSwaps}
        onPress={() => navigation.navigate("DrinkDetail", { drink, amountMl: servingOf(drink) })}
        style={styles.more}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ more: { marginVertical: -8 } });

export default LeverCard;
