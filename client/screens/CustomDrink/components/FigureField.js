import { FIGURES, readIngredient } from "@drinking-habit/core/drinks/customDrink";
import { roundKeepingClass } from "@drinking-habit/core/drinks/quality";
import { readDecimal } from "@drinking-habit/core/numbers";
import { Field } from "../../../components";
import { useLocale } from "../../../state/locale";

/** An ingredient's amount in `perMl`. It shows what a typed unit or a serving comes to. `error` is a code. */
const FigureField = ({ ingredient, perMl = 100, error, ...field }) => {
  const { t, format } = useLocale();
  const { value } = readIngredient(field.value, ingredient, perMl);
  const isConverted = value !== undefined && value !== readDecimal(field.value).value;
  return (
    <Field
      numeric
      hint={isConverted && t.custom.comesTo[FIGURES[ingredient].unit](format.typed(roundKeepingClass(value)))}
      error={error && t.custom.figureError[error](format.number((FIGURES[ingredient].max * perMl) / 100, 2))}
      {...field}
    />
  );
};

export default FigureField;
