import { portionOf } from "@drinking-habit/core/drinks/intake";
import { fillOf } from "@drinking-habit/core/drinks/pictures";
import { AMOUNT_ML } from "@drinking-habit/core/limits";
import { servingOf } from "@drinking-habit/core/log/draft";
import { StyleSheet, View } from "react-native";
import { Card, Choices, DrinkPicture, Fact, Note, Row, SugarCubes } from "../../../components";
import { space } from "../../../constants/theme";
import { useTextScale } from "../../../device/textScale";
import { useLocale } from "../../../state/locale";
import { PORTION_OF } from "../ingredients";

/** The given amount, the serving, and one larger or smaller for contrast. */
const amountsOf = (givenMl, servingMl) => {
  const others = servingMl < AMOUNT_ML.default ? [2 * servingMl] : [500, AMOUNT_ML.default];
  return [...new Set([givenMl, servingMl, ...others])].slice(0, 3).sort((a, b) => a - b);
};

/** The drink in its vessel, and what an amount of it holds. */
const PortionCard = ({ drink, givenMl, amountMl, onChangeAmount }) => {
  const { t, format } = useLocale();
  const portion = portionOf(drink, amountMl);
  const textScale = useTextScale();

  return (
    <Card hero testID="portion">
      <Row wrap gap="md" style={styles.top}>
        <DrinkPicture drink={drink} size={112} fill={fillOf(drink, amountMl)} />
        <View style={[styles.facts, { flexBasis: 124 * textScale }]}>
          <Note>{t.detail.portion(format.ml(amountMl))}</Note>
          {Object.entries(PORTION_OF).map(([ingredient, name]) => (
            <Fact
              key={name}
              label={t.quality.ingredient[ingredient]}
              value={format.substance(name, portion[name])}
            />
          ))}
        </View>
      </Row>
      <Choices
        label={t.logbook.amount}
        options={amountsOf(givenMl, servingOf(drink)).map((value) => ({
          value,
          label: format.ml(value),
          testID: `portion-${value}`,
        }))}
        value={amountMl}
        onChange={onChangeAmount}
      />
      <SugarCubes grams={portion.sugarG} />
      {portion.milkSugarG > 0 && <Note>{t.detail.milkSugar(format.grams(portion.milkSugarG))}</Note>}
    </Card>
  );
};

const styles = StyleSheet.create({
  top: { justifyContent: "center" },
  facts: { flexGrow: 1, flexShrink: 1, gap: space.xs },
});

export default PortionCard;
