import { fillOf } from "@drinking-habit/core/drinks/pictures";
import { AMOUNT_ML } from "@drinking-habit/core/limits";
import { nextServing, servingOf } from "@drinking-habit/core/log/draft";
import { AMOUNT_PRESETS_ML } from "@drinking-habit/core/log/entries";
import { readMillilitres } from "@drinking-habit/core/numbers";
import { StyleSheet, View } from "react-native";
import { AppText, Choices, DrinkPicture, Field, IconButton, Row } from "..";
import { useTextScale } from "../../device/textScale";
import useAnimatedNumber from "../../hooks/useAnimatedNumber";
import { useLocale } from "../../state/locale";
import { useGlasses } from "../../state/plan";

const POUR_MS = 300;

const FillingPicture = ({ fill, ...props }) => (
  <DrinkPicture {...props} fill={useAnimatedNumber(fill, POUR_MS)} />
);

/** The amount, typed, stepped by servings or chosen, beside a picture of the drink that fills with it. */
const AmountField = ({ drink, text, offeredMl, error, onChange, onSubmit }) => {
  const { t, format } = useLocale();
  const glasses = useGlasses();
  const amountMl = readMillilitres(text, AMOUNT_ML).value ?? 0;
  const servings = amountMl / servingOf(drink);

  const isOffered = offeredMl <= AMOUNT_ML.max && !glasses.some((glass) => glass.amountMl === offeredMl);
  const amounts = [...new Set([...AMOUNT_PRESETS_ML, ...(isOffered ? [offeredMl] : [])])].sort(
    (a, b) => a - b,
  );
  const options = [
    ...amounts.map((value) => ({ value, label: format.number(value), testID: "amount-preset" })),
    ...glasses.map(({ name, amountMl: value }) => ({
      value,
      label: `${name}, ${format.ml(value)}`,
      testID: "amount-glass",
    })),
  ];

  const step = (direction, icon, name) => {
    const next = nextServing(drink, amountMl, direction);
    return (
      <IconButton
        icon={icon}
        tone="accentLight"
        label={t.log[name]}
        disabled={next === null}
        onPress={() => onChange(String(next))}
        testID={`serving-${name}`}
      />
    );
  };

  return (
    <>
      <Row wrap style={styles.top}>
        <FillingPicture drink={drink} size={96} fill={fillOf(drink, amountMl)} />
        <View style={[styles.amount, { flexBasis: 150 * useTextScale() }]}>
          <Field
            numeric
            label={t.log.amount}
            value={text}
            onChangeText={onChange}
            onSubmitEditing={onSubmit}
            error={error && t.common.millilitreError[error](format.range(AMOUNT_ML))}
            testID="amount"
          />
          <Row gap="xs">
            {step(-1, "minus-circle", "fewer")}
            <AppText variant="small" centred aria-live="polite" style={styles.servings} testID="servings">
              {t.log.servings(amountMl > 0 ? format.number(servings, 1) : "–")}
            </AppText>
            {step(1, "plus-circle", "more")}
          </Row>
        </View>
      </Row>
      <Choices
        label={t.log.usualAmounts}
        options={options}
        value={amountMl}
        onChange={(value) => onChange(String(value))}
      />
    </>
  );
};

const styles = StyleSheet.create({
  top: { justifyContent: "center" },
  amount: { flexGrow: 1, flexShrink: 1 },
  servings: { flex: 1 },
});

export default AmountField;
