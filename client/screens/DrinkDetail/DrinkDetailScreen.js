import { CUSTOM_ID_PREFIX } from "@drinking-habit/core/drinks/customDrink";
import { hasSameIngredients } from "@drinking-habit/core/log/entries";
import { decidingIngredients, INGREDIENTS } from "@drinking-habit/core/drinks/quality";
import { Card, Note, QualityVerdict, Screen } from "../../components";
import { useOpenLogSheet } from "../../state/draft";
import { useDrinks } from "../../state/drinks";
import { useLocale } from "../../state/locale";
import IngredientScale from "./components/IngredientScale";
import PortionCard from "./components/PortionCard";
import SwapsCard from "./components/SwapsCard";

const sourceText = (t, drink, listed) => {
  if (drink.id.startsWith(CUSTOM_ID_PREFIX)) return t.detail.ownFigures;
  return listed && hasSameIngredients(drink, listed)
    ? t.detail.source(listed.source)
    : t.detail.figuresAsLogged;
};

/** Params: `drink` and `amountMl`. */
const DrinkDetailScreen = ({ route }) => {
  const { drink, amountMl } = route.params;
  const { t } = useLocale();
  const listed = useDrinks().findDrink(drink.id);
  const deciding = decidingIngredients(drink);
  const openLogSheet = useOpenLogSheet();
  const logInstead = (swap) => openLogSheet({ drink: swap });

  return (
    <Screen title={drink.name}>
      <QualityVerdict drink={drink} testID="detail-class" />
      <PortionCard drink={drink} amountMl={amountMl} />
      <SwapsCard drink={{ ...drink, category: listed?.category }} amountMl={amountMl} onChoose={logInstead} />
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

export default DrinkDetailScreen;
