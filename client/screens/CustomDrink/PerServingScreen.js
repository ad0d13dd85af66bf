import { readIngredient } from "@drinking-habit/core/drinks/customDrink";
import { roundKeepingClass } from "@drinking-habit/core/drinks/quality";
import { AMOUNT_ML } from "@drinking-habit/core/limits";
import { readMillilitres } from "@drinking-habit/core/numbers";
import { useState } from "react";
import { Card } from "../../components";
import { useLocale } from "../../state/locale";
import FigureField from "./components/FigureField";
import HelperScreen from "./components/HelperScreen";
import MillilitreField from "./components/MillilitreField";

const INGREDIENTS = ["sugarG100", "caffeineMg100"];

const PerServingScreen = () => {
  const { t, format } = useLocale();
  const [texts, setTexts] = useState({});

  const servingMl = readMillilitres(texts.servingMl ?? "", AMOUNT_ML);
  const perMl = servingMl.value ?? AMOUNT_ML.max;
  const read = {
    servingMl,
    ...Object.fromEntries(
      INGREDIENTS.map((field) => [field, readIngredient(texts[field] ?? "", field, perMl)]),
    ),
  };
  const fields = Object.keys(read);
  const faulty = fields.filter((field) => read[field].error).map((field) => t.custom.fieldName[field]);
  const inputFor = (field) => ({
    label: t.custom.servingField[field],
    value: texts[field] ?? "",
    onChangeText: (text) => setTexts({ ...texts, [field]: text }),
    error: field in texts && read[field].error,
  });

  return (
    <HelperScreen
      title={t.custom.helper.perServing}
      intro={t.custom.servingIntro}
      hasInput={Object.values(texts).some(Boolean)}
      missing={faulty.length > 0 && t.custom.checkFields(faulty.join(", "))}
      getFields={() => ({
        ...Object.fromEntries(
          fields.map((field) => [field, format.typed(roundKeepingClass(read[field].value))]),
        ),
        milkSugarG100: "0",
      })}
    >
      <Card>
        <MillilitreField {...inputFor("servingMl")} range={AMOUNT_ML} testID="serving-ml" />
        {INGREDIENTS.map((field) => (
          <FigureField
            key={field}
            ingredient={field}
            perMl={perMl}
            {...inputFor(field)}
            {...(servingMl.error && { hint: null })}
            testID={`serving-${field}`}
          />
        ))}
      </Card>
    </HelperScreen>
  );
};

export default PerServingScreen;
