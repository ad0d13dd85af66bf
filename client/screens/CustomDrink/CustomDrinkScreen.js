import { readCustomDrink } from "@drinking-habit/core/drinks/customDrink";
import { AMOUNT_ML, DRINK_NAME_MAX } from "@drinking-habit/core/limits";
import { changedFields } from "@drinking-habit/core/log/entries";
import { useNavigationState } from "@react-navigation/native";
import { useState } from "react";
import {
  Button,
  Card,
  Deferred,
  Field,
  Note,
  Notice,
  QualityVerdict,
  Screen,
  showToast,
  Toggle,
} from "../../components";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useGuardedMutation from "../../hooks/useGuardedMutation";
import useParamChange from "../../hooks/useParamChange";
import { useDraft, useDraftDispatch } from "../../state/draft";
import { useDrinks } from "../../state/drinks";
import { useLocale } from "../../state/locale";
import FigureField from "./components/FigureField";
import Helpers from "./components/Helpers";
import MillilitreField from "./components/MillilitreField";
import PictureChoice from "./components/PictureChoice";
import { formOf } from "./formOf";
import useCustomDrinkActions from "./useCustomDrinkActions";

// Sugar starts blank, so that a drink saved by its name alone cannot pass as green.
const NEW_DRINK = { name: "", sugarG100: null, sweetener: false };
const FIGURE_IDS = {
  sugarG100: "custom-sugar",
  milkSugarG100: "custom-milk-sugar",
  caffeineMg100: "custom-caffeine",
  alcoholPct: "custom-alcohol",
};

/**
 * Params: a `drink` to edit, or for a new one any of `name`, `amountMl` and a `template` to take the values from.
 * The helper screens hand over a `picked` drink or `filled` fields.
 */
const CustomDrinkScreen = ({ navigation, route }) => {
  const { name, amountMl, template, drink: original, picked, filled } = route.params ?? {};
  const { t, format } = useLocale();
  const [initialForm] = useState(() => ({
    ...formOf(original ?? template ?? NEW_DRINK, format),
    ...(name && { name }),
    ...(amountMl && { servingMl: String(amountMl) }),
  }));
  const [form, setForm] = useState({ ...initialForm, ...filled });
  const [hasOwnName, setHasOwnName] = useState(Boolean(original ?? name));
  const isForSheet = useNavigationState(
    ({ routes }) => routes[routes.findIndex(({ key }) => key === route.key) - 1]?.name === "LogDrink",
  );
  const [wasTried, setWasTried] = useState(false);
  const { customDrinks, archivedDrinks } = useDrinks();
  // As they were on opening: once the drink is stored, its own name would show as taken while the screen slides away.
  const [others] = useState(customDrinks.filter(({ id }) => id !== original?.id));
  const actions = useCustomDrinkActions();
  const draft = useDraft();
  const dispatchDraft = useDraftDispatch();
  const release = useDiscardGuard(JSON.stringify(form) !== JSON.stringify(initialForm));

  const change = (fields) => setForm((current) => ({ ...current, ...fields }));
  const fill = (fields) => change(hasOwnName ? { ...fields, name: form.name } : fields);
  useParamChange(picked, () => fill(formOf(picked, format)));
  useParamChange(filled, () => fill(filled));

  const rename = (text) => {
    setHasOwnName(text !== "");
    change({ name: text });
  };

  const { errors, ingredients, drink } = readCustomDrink(form, others);
  const errorAt = (field) => (wasTried || form[field] !== initialForm[field]) && errors[field];
  const inputFor = (field) => ({
    label: t.custom.field[field],
    value: form[field],
    onChangeText: (text) => change({ [field]: text }),
    error: errorAt(field),
  });
  const faultyFields = Object.keys(errors).map((field) => t.custom.fieldName[field]);

  const leave = () => {
    release();
    navigation.goBack();
  };

  const saving = useGuardedMutation(async () => {
    setWasTried(true);
    const saved = drink && (await actions.save(drink, original));
    if (!saved) return null;
    if (original) {
      // The sheet may hold an entry with an older recipe, which takes over only what was changed.
      dispatchDraft({
        type: "drinkEdited",
        drink: { ...draft.drink, ...changedFields(original, saved), id: saved.id },
      });
    } else if (isForSheet) {
      dispatchDraft({ type: "picked", drink: saved });
    }
    leave();
    if (!isForSheet) showToast(t.custom.saved(saved.name));
    return saved;
  });

  const archiving = useGuardedMutation(async () => {
    await actions.archive(original);
    dispatchDraft({ type: "drinkArchived", drink: original });
    leave();
  });

  const footer = (
    <>
      {(saving.error || archiving.error) && <Notice isError>{t.common.saveFailed}</Notice>}
      {wasTried && !drink && <Notice isError>{t.custom.checkFields(faultyFields.join(", "))}</Notice>}
      <Button
        label={t.common.save}
        busy={saving.isPending || Boolean(saving.data)}
        onPress={saving.mutate}
        testID="save-custom"
      />
    </>
  );

  return (
    <Screen title={original ? t.custom.editTitle : t.custom.title} footer={footer}>
      <Field
        label={t.custom.fieldName.name}
        value={form.name}
        onChangeText={rename}
        error={(wasTried || errors.name !== "blank") && t.custom.nameError[errors.name]?.(DRINK_NAME_MAX)}
        testID="custom-name"
      />
      {template && <Notice>{t.custom.typicalValues(template.name)}</Notice>}
      <Helpers />
      {ingredients ? (
        <QualityVerdict drink={ingredients} testID="custom-class" />
      ) : (
        <Notice testID="custom-class">{t.custom.incomplete}</Notice>
      )}
      <Card>
        {Object.entries(FIGURE_IDS).map(([field, testID]) => (
          <FigureField key={field} ingredient={field} {...inputFor(field)} testID={testID} />
        ))}
        <Toggle
          label={t.custom.sweetener}
          value={form.sweetener}
          onChange={(sweetener) => change({ sweetener })}
          testID="custom-sweetener"
        />
      </Card>
      <Card>
        <MillilitreField
          {...inputFor("servingMl")}
          range={AMOUNT_ML}
          hint={t.custom.servingHint}
          testID="custom-serving"
        />
        <Deferred>
          {() => (
            <PictureChoice
              drink={{ ...ingredients, vessel: form.vessel, colour: form.colour }}
              onChange={change}
            />
          )}
        </Deferred>
      </Card>
      {isForSheet && !original && archivedDrinks.length > 0 && (
        <Button
          kind="quiet"
          icon="archive"
          label={t.custom.fromArchive}
          onPress={() => navigation.replace("MyDrinks")}
          testID="open-archive"
        />
      )}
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
