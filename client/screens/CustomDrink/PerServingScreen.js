import { AMOUNT_ML } from "@drinking-habit/core/limits";
import { per100Ml } from "@drinking-habit/core/drinks/mix";
import { readDecimal, readMillilitres } from "@drinking-habit/core/numbers";
import { INGREDIENT_MAX } from "@drinking-habit/core/drinks/quality";
import { useState } from "react";
import { Card, Field } from "../../components";
import { useLocale } from "../../state/locale";
import FigureField from "./components/FigureField";
import HelperScreen from "./components/HelperScreen";

const UNITS = { sugarG100: "g", caffeineMg100: "mg" };

const PerServingScreen = () => {
  const { t, format } = useLocale();
  const [texts, setTexts] = useState({});
  const inputOf = (field) => ({
    value: texts[field] ?? "",
    onChangeText: (text) => setTexts({ ...texts, [field]: text }),
  });

  const serving = readMillilitres(texts.serving ?? "", AMOUNT_ML);
  const figures = Object.keys(UNITS).map((field) => {
    const max = (INGREDIENT_MAX[field] * (serving.value ?? AMOUNT_ML.max)) / 100;
    const { value, error } = readDecimal(texts[field] ?? "", { max });
    return {
      field,
      max,
      error,
      per100: error || serving.error ? null : format.typed(per100Ml(value, serving.value)),
    };
  });
  const isComplete = figures.every(({ per100 }) => per100 !== null);

  return (
    <HelperScreen
      title={t.custom.helper.perServing}
      intro={t.custom.servingIntro}
      hasInput={Object.values(texts).some(Boolean)}
      fields={
        isComplete
          ? { milkSugarG100: 0, ...Object.fromEntries(figures.map(({ field, per100 }) => [field, per100])) }
          : null
      }
    >
      <Card>
        <Field
          numeric
          label={t.custom.serving}
          {...inputOf("serving")}
          error={
            "serving" in texts &&
            serving.error &&
            t.common.millilitreError[serving.error](format.range(AMOUNT_ML))
          }
          testID="serving-ml"
        />
        {figures.map(({ field, max, error, per100 }) => (
          <FigureField
            key={field}
            label={t.custom.servingField[field]}
            {...inputOf(field)}
            max={max}
            error={field in texts && error}
            hint={per100 && t.custom.per100(`${per100} ${UNITS[field]}`)}
            testID={`serving-${field}`}
          />
        ))}
      </Card>
    </HelperScreen>
  );
};

export default PerServingScreen;
