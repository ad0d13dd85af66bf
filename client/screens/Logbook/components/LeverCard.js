import { useNavigation } from "@react-navigation/native";
import { AMOUNT_ML } from "@drinking-habit/core/limits";
import { AppText, Button, Card, Note } from "../../../components";
import useSavingText from "../../../hooks/useSavingText";
import { useDrinks } from "../../../state/drinks";
import { useLocale } from "../../../state/locale";

const LeverCard = ({ lever: { drink, swap, weeklyMl, saving }, isWeekly }) => {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const savingText = useSavingText();
  const amountMl = useDrinks().findDrink(drink.id)?.servingMl ?? AMOUNT_ML.default;

  return (
    <Card title={t.logbook.lever} testID="lever">
      <AppText>{t.logbook.leverSwap(swap.name, drink.name)}</AppText>
      <AppText variant="strong" tone="accentLight">
        {t.logbook[isWeekly ? "perWeek" : "soFar"](savingText(saving, drink, swap))}
      </AppText>
      <Note>{t.logbook[isWeekly ? "leverBasis" : "leverBasisSoFar"](format.ml(weeklyMl))}</Note>
      <Button
        kind="secondary"
        label={t.logbook.moreSwaps}
        onPress={() => navigation.navigate("DrinkDetail", { drink, amountMl })}
      />
    </Card>
  );
};

export default LeverCard;
