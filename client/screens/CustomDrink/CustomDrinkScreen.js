import { readCustomDrink } from "@drinking-habit/core/drinks/customDrink";
import { DRINK_NAME_MAX } from "@drinking-habit/core/limits";
import { INGREDIENT_MAX } from "@drinking-habit/core/drinks/quality";
import { useState } from "react";
import { Button, Card, Field, Note, Notice, QualityVerdict, Screen, Toggle } from "../../components";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useParamChange from "../../hooks/useParamChange";
import useGuardedMutation from "../../hooks/useGuardedMutation";
import { useDraftDispatch } from "../../state/draft";
import { useLocale } from "../../state/locale";
import FigureField from "./components/FigureField";
import Helpers from "./components/Helpers";
import { formOf } from "./formOf";
import useCustomDrinkActions from "./useCustomDrinkActions";

// Sugar starts blank, so that a drink saved by its name alone cannot pass as green.
const NEW_DRINK = { sugarG100: null, caffeineMg100: 0, alcoholPct: 0, sweetener: false };
const FIGURE_IDS = {
  sugarG100: "custom-sugar",
  caffeineMg100: "custom-caffeine",
  alcoholPct: "custom-alcohol",
};

/** Params: `name` for a new drink, or `drink` to edit. */
const CustomDrinkScreen = ({ navigation, route }) => {
  const { name, drink: original, picked, filled } = route.params;
  const { t, format } = useLocale();
  const [initialForm] = useState(() => ({
    name: original?.name ?? name,
    ...formOf(original ?? NEW_DRINK, format),
  }));
  const [form, setForm] = useState(initialForm);
  const [wasTried, setWasTried] = useState(false);
  const actions = useCustomDrinkActions(original);
  const dispatchDraft = useDraftDispatch();
  const release = useDiscardGuard(JSON.stringify(form) !== JSON.stringify(initialForm));

  const change = (fields) => setForm((current) => ({ ...current, ...fields }));
  const fill = (fields) => change({ ...fields, name: form.name || (fields.name ?? "") });
  useParamChange(picked, () => fill({ name: picked.name, ...formOf(picked, format) }));
  useParamChange(filled, () => fill(filled));

  const read = readCustomDrink(form);
  const faultyFields = Object.keys(read.errors)
    .map((field) => t.quality.ingredient[field] ?? t.custom.name)
    .join(", ");
  const hasErrors = faultyFields !== "";

  const leaveWith = (type, drink) => {
    dispatchDraft({ type, drink });
    release();
    navigation.goBack();
  };

  const saving = useGuardedMutation(async () => {
    setWasTried(true);
    const saved = !hasErrors && (await actions.save({ name: read.name, ...read.ingredients }));
    if (saved) leaveWith(original ? "drinkEdited" : "picked", saved);
  });

  const archiving = useGuardedMutation(async () => {
    await actions.archive();
    leaveWith("drinkArchived", original);
  });

  const footer = (
    <>
      {(saving.error || archiving.error) && <Notice isError>{t.common.saveFailed}</Notice>}
      {wasTried && hasErrors && <Notice isError>{t.custom.checkFields(faultyFields)}</Notice>}
      <Button label={t.common.save} busy={saving.isPending} onPress={saving.mutate} testID="save-custom" />
    </>
  );

  return (
    <Screen title={original ? t.log.editCustomDrink : t.custom.title} footer={footer}>
      <Field
        label={t.custom.name}
        value={form.name}
        onChangeText={(text) => change({ name: text })}
        error={
          (wasTried || read.errors.name === "tooLong") &&
          t.custom.nameError[read.errors.name]?.(DRINK_NAME_MAX)
        }
        testID="custom-name"
      />
      <Helpers />
      {read.ingredients ? (
        <QualityVerdict drink={read.ingredients} testID="custom-class" />
      ) : (
        <Notice testID="custom-class">{t.custom.incomplete}</Notice>
      )}
      <Card>
        {Object.entries(FIGURE_IDS).map(([field, testID]) => (
          <FigureField
            key={field}
            label={t.custom.field[field]}
            value={form[field]}
            onChangeText={(text) => change({ [field]: text })}
            error={(wasTried || form[field] !== initialForm[field]) && read.errors[field]}
            max={INGREDIENT_MAX[field]}
            hint={
              field === "sugarG100" && read.ingredients?.milkSugarG100 > 0
                ? t.custom.milkSugar(format.grams(read.ingredients.milkSugarG100))
                : undefined
            }
            testID={testID}
          />
        ))}
        <Toggle
          label={t.custom.sweetener}
          value={form.sweetener}
          onChange={(sweetener) => change({ sweetener })}
          testID="custom-sweetener"
        />
      </Card>
      {original && (
        <>
          <Button
            kind="danger"
            icon="archive"
            label={t.custom.archive}
            onPress={archiving.mutate}
            testID="archive-custom"
          />
          <Note centred>{t.custom.archiveHint}</Note>
        </>
      )}
    </Screen>
  );
};

export default CustomDrinkScreen;
