import { portionOf } from "@drinking-habit/core/drinks/intake";
import { qualityOf } from "@drinking-habit/core/drinks/quality";
import { servingOf } from "@drinking-habit/core/log/draft";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  Card,
  Choices,
  DrinkPicture,
  Note,
  QualityBadge,
  Row,
  Screen,
  Touchable,
} from "../../components";
import { colors, radius, space } from "../../constants/theme";
import useIsLargeText from "../../hooks/useIsLargeText";
import useParamChange from "../../hooks/useParamChange";
import { useLocale } from "../../state/locale";
import { ingredientText, PORTION_OF } from "./ingredients";
import useLogFromHere from "./useLogFromHere";

const BASES = ["per100", "perServing"];
const SIDES = ["left", "right"];
const EMPTY_GLASS = { category: "water" };

const Slot = ({ drink, onPress, style }) => {
  const { t } = useLocale();
  const action = drink ? t.detail.change : t.log.chooseDrink;
  return (
    <Touchable
      label={drink ? `${drink.name}, ${t.quality.name[qualityOf(drink)]}, ${action}` : action}
      onPress={onPress}
      style={[styles.slot, !drink && styles.emptySlot, style]}
      testID="compare-slot"
    >
      <DrinkPicture drink={drink ?? EMPTY_GLASS} size={88} fill={drink ? undefined : 0} />
      {drink && (
        <>
          <AppText variant="label" centred style={[styles.text, styles.name]}>
            {drink.name}
          </AppText>
          <QualityBadge quality={qualityOf(drink)} />
        </>
      )}
      <AppText variant="label" tone="accentLight" centred style={styles.text}>
        {action}
      </AppText>
    </Touchable>
  );
};

/** One ingredient of both drinks, with bars that grow from the middle. `sides` is two of { name, value, text }. */
const Line = ({ label, sides, testID }) => {
  const most = Math.max(...sides.map(({ value = 0 }) => value));
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${sides.map(({ name, text }) => `${name} ${text}`).join(", ")}`}
      testID={testID}
    >
      <Note centred>{label}</Note>
      <Row gap="xl">
        {sides.map(({ value, text }, side) => (
          <View key={side} style={styles.half}>
            <AppText variant="strong" centred>
              {text}
            </AppText>
            {most > 0 && (
              <View style={[styles.track, side === 0 && styles.mirrored]}>
                <View style={[styles.bar, { width: `${(value * 100) / most}%` }]} />
              </View>
            )}
          </View>
        ))}
      </Row>
    </View>
  );
};

const Figures = ({ drinks }) => {
  const locale = useLocale();
  const { t, format } = locale;
  const logFromHere = useLogFromHere();
  const [basis, setBasis] = useState("per100");
  const sidesOf = (figureOf) => drinks.map((drink) => ({ name: drink.name, ...figureOf(drink) }));
  const measured = (drink, ingredient) => {
    if (basis === "per100")
      return { value: drink[ingredient], text: ingredientText(locale, drink, ingredient) };
    const value = portionOf(drink, servingOf(drink))[PORTION_OF[ingredient]];
    return { value, text: format.substance(PORTION_OF[ingredient], value) };
  };

  return (
    <>
      <Choices
        label={t.detail.basis}
        options={BASES.map((value) => ({ value, label: t.detail[value], testID: `compare-${value}` }))}
        value={basis}
        onChange={setBasis}
      />
      <Card>
        {basis === "perServing" && (
          <Line
            label={t.detail.serving}
            sides={sidesOf((drink) => ({ text: format.ml(servingOf(drink)) }))}
          />
        )}
        {Object.keys(PORTION_OF).map((ingredient) => (
          <Line
            key={ingredient}
            label={t.quality.ingredient[ingredient]}
            sides={sidesOf((drink) => measured(drink, ingredient))}
            testID={`compare-${ingredient}`}
          />
        ))}
        <Line
          label={t.quality.ingredient.sweetener}
          sides={sidesOf((drink) => ({ text: ingredientText(locale, drink, "sweetener") }))}
        />
      </Card>
      <Row gap="xs" style={styles.buttons}>
        {drinks.map((drink, side) => (
          <Button
            key={side}
            kind="quiet"
            icon="plus"
            label={t.detail.logThis}
            aria-label={`${t.detail.logThis}: ${drink.name}`}
            onPress={() => logFromHere({ drink, amountMl: servingOf(drink) })}
            style={styles.half}
            testID="log-this"
          />
        ))}
      </Row>
    </>
  );
};

/** Two drinks side by side. Params, both optional: the first `drink`, and the one just `picked`. */
const CompareScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  const { drink = null, picked } = route.params ?? {};
  const [drinks, setDrinks] = useState([drink, null]);
  const isLargeText = useIsLargeText();
  const [openSide, setOpenSide] = useState(0);

  useParamChange(picked, () => setDrinks(drinks.map((kept, side) => (side === openSide ? picked : kept))));

  const choose = (side) => {
    setOpenSide(side);
    navigation.navigate("PickDrink", { returnTo: "Compare" });
  };

  return (
    <Screen title={t.detail.compare}>
      <Row gap="md" style={[styles.slots, isLargeText && styles.stacked]}>
        {drinks.map((shown, side) => (
          <Slot
            key={side}
            drink={shown}
            onPress={() => choose(side)}
            style={isLargeText ? styles[SIDES[side]] : styles.half}
          />
        ))}
      </Row>
      {drinks.includes(null) ? <Note centred>{t.detail.compareHint}</Note> : <Figures drinks={drinks} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  slots: { alignItems: "stretch" },
  // Stacked, each drink still leans to the side of its figures.
  stacked: { flexDirection: "column" },
  left: { marginRight: space.xl },
  right: { marginLeft: space.xl },
  slot: {
    alignItems: "center",
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  emptySlot: { justifyContent: "center", borderStyle: "dashed", borderColor: colors.outline },
  text: { maxWidth: "100%" },
  name: { flexGrow: 1 },
  buttons: { marginHorizontal: -space.sm },
  half: { flex: 1, gap: space.xs },
  track: { height: 8, flexDirection: "row", borderRadius: radius.pill, backgroundColor: colors.hairline },
  mirrored: { flexDirection: "row-reverse" },
  bar: { borderRadius: radius.pill, backgroundColor: colors.accentLight },
});

export default CompareScreen;
