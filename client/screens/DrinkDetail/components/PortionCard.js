import { portionOf, SUGAR_CUBE_G } from "@drinking-habit/core/drinks/intake";
import { StyleSheet, View } from "react-native";
import { Card, Fact, Note, Row } from "../../../components";
import { colors } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";

const MOST_CUBES_DRAWN = 60;

const PortionCard = ({ drink, amountMl }) => {
  const { t, format } = useLocale();
  const portion = portionOf(drink, amountMl);
  const cubes = portion.sugarG / SUGAR_CUBE_G;
  const drawn = Math.min(MOST_CUBES_DRAWN, Math.round(cubes));

  return (
    <Card title={t.detail.portion(format.ml(amountMl))} testID="portion">
      <Fact label={t.quality.ingredient.sugarG100} value={format.grams(portion.sugarG)} />
      {drawn > 0 && (
        <>
          <Row wrap gap="xs">
            {Array.from({ length: drawn }, (_, index) => (
              <View key={index} style={styles.cube} />
            ))}
          </Row>
          <Note>{t.detail.cubes(Math.round(cubes), SUGAR_CUBE_G)}</Note>
        </>
      )}
      {portion.milkSugarG > 0 && <Note>{t.detail.milkSugar(format.grams(portion.milkSugarG))}</Note>}
      <Fact
        label={t.quality.ingredient.caffeineMg100}
        value={format.substance("caffeineMg", portion.caffeineMg)}
      />
      <Fact label={t.quality.ingredient.alcoholPct} value={format.grams(portion.alcoholG)} />
    </Card>
  );
};

const styles = StyleSheet.create({
  cube: {
    width: 18,
    height: 18,
    borderRadius: 4,
    borderBottomWidth: 3,
    borderColor: colors.muted,
    backgroundColor: colors.text,
  },
});

export default PortionCard;
