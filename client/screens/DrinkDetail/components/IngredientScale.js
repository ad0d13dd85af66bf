import { ingredientQuality, RED_ABOVE } from "@drinking-habit/core/drinks/quality";
import { StyleSheet, View } from "react-native";
import { AppText, Note, QualityBadge, Row } from "../../../components";
import { colors, radius, space } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";
import { ingredientText } from "../ingredients";

const USUAL_MAX = { sugarG100: 12, caffeineMg100: 80, alcoholPct: 15 };

// Green is exactly zero, which needs some width to be seen.
const GREEN_WIDTH = 12;
const REST = 100 - GREEN_WIDTH;

/** In per cent of the bar: where yellow ends, and where the drink stands. */
const positionsOf = (drink, ingredient) => {
  const value = Number(drink[ingredient]);
  if (ingredient === "sweetener")
    return { yellowEnd: 100, marker: value ? GREEN_WIDTH + REST / 2 : GREEN_WIDTH / 2 };
  const at = (amount) => GREEN_WIDTH + (REST * amount) / Math.max(USUAL_MAX[ingredient], value * 1.05);
  return { yellowEnd: at(RED_ABOVE[ingredient]), marker: value ? at(value) : GREEN_WIDTH / 2 };
};

const IngredientScale = ({ drink, ingredient, isDeciding }) => {
  const { t, format } = useLocale();
  const { yellowEnd, marker } = positionsOf(drink, ingredient);
  const zones = { green: GREEN_WIDTH, yellow: yellowEnd - GREEN_WIDTH, red: 100 - yellowEnd };
  const value = ingredientText({ t, format }, drink, ingredient);

  return (
    <View accessible style={styles.scale} testID={`scale-${ingredient}`}>
      <Row spread wrap>
        <AppText
          variant="strong"
          style={styles.name}
        >{`${t.quality.ingredient[ingredient]}: ${value}`}</AppText>
        <QualityBadge quality={ingredientQuality(drink, ingredient)} />
      </Row>
      <View style={styles.bar}>
        {Object.entries(zones).map(
          ([quality, width]) =>
            width > 0 && (
              <View
                key={quality}
                style={[styles.zone, { width: `${width}%`, backgroundColor: colors[quality] }]}
              />
            ),
        )}
        <View style={[styles.marker, { left: `${marker}%` }]} />
      </View>
      <Note>{t.detail.thresholds[ingredient](RED_ABOVE[ingredient])}</Note>
      {isDeciding && (
        <AppText variant="label" tone="accentLight">
          {t.detail.decides}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  scale: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
  name: { flexShrink: 1 },
  bar: { height: 20, flexDirection: "row", alignItems: "center" },
  zone: { height: 8, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.card },
  marker: {
    position: "absolute",
    width: 8,
    height: 22,
    marginLeft: -4,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.paper,
  },
});

export default IngredientScale;
