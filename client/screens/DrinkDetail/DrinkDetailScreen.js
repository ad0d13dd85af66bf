import { CUSTOM_ID_PREFIX } from "@drinking-habit/core/drinks/customDrink";
import { decidingIngredients, INGREDIENTS } from "@drinking-habit/core/drinks/quality";
import { servingOf } from "@drinking-habit/core/log/draft";
import { hasSameIngredients } from "@drinking-habit/core/log/entries";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, Card, Note, Notice, QualityVerdict, Screen } from "../../components";
import { space } from "../../constants/theme";
import { useDrinks } from "../../state/drinks";
import { useLocale } from "../../state/locale";
import IngredientScale from "./components/IngredientScale";
import PortionCard from "./components/PortionCard";
import SwapsCard from "./components/SwapsCard";
import useLogFromHere from "./useLogFromHere";

const sourceText = (t, drink, listed) => {
  if (drink.id.startsWith(CUSTOM_ID_PREFIX)) return t.detail.ownFigures;
  return listed && hasSameIngredients(drink, listed)
    ? t.detail.source(listed.source)
    : t.detail.figuresAsLogged;
};

/** Params: `drink`, and `amountMl` unless it is the drink's serving. */
const DrinkDetailScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  const { drink } = route.params;
  const givenMl = route.params.amountMl ?? servingOf(drink);
  const [amountMl, setAmountMl] = useState(givenMl);
  const listed = useDrinks().findDrink(drink.id);
  const logFromHere = useLogFromHere();
  const deciding = decidingIngredients(drink);
  // An old entry's figures are history; what is logged or compared from here takes today's.
  const current = listed ?? drink;

  const logButton = (
    <Button
      icon="plus"
      label={t.detail.logThis}
      onPress={() => logFromHere({ drink: current, amountMl })}
      testID="log-this"
    />
  );
  const compareButton = (
    <Button
      kind="quiet"
      icon="columns"
      label={t.detail.compare}
      onPress={() => navigation.navigate("Compare", { drink: current })}
      style={styles.compare}
      testID="open-compare"
    />
  );

  return (
    <Screen title={drink.name} footer={logButton}>
      <PortionCard drink={drink} givenMl={givenMl} amountMl={amountMl} onChangeAmount={setAmountMl} />
      <QualityVerdict drink={drink} action={compareButton} testID="detail-class" />
      {drink.varies && <Notice testID="varies">{t.detail.varies}</Notice>}
      <SwapsCard drink={drink} amountMl={amountMl} onChoose={logFromHere} />
      <Card title={t.detail.per100}>
        {[...new Set([...deciding, ...INGREDIENTS])].map((ingredient) => (
          <IngredientScale
            key={ingredient}
            drink={drink}
            ingredient={ingredient}
            isDeciding={deciding.includes(ingredient)}
          />
        ))}
      </Card>
      <Note testID="drink-source">{sourceText(t, drink, listed)}</Note>
    </Screen>
  );
};

const styles = StyleSheet.create({ compare: { maxWidth: "100%", marginVertical: -space.sm } });

export default DrinkDetailScreen;
