import { checkGlass } from "@drinking-habit/core/coach/moments";
import { AMOUNT_ML, PLAN_MAX } from "@drinking-habit/core/limits";
import { readMillilitres } from "@drinking-habit/core/numbers";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyState, Field, Screen } from "../../../components";
import { useLocale } from "../../../state/locale";
import { removeGlass, saveGlass, useGlasses } from "../../../state/plan";
import GlassPicture from "./GlassPicture";
import PlanForm from "./PlanForm";

const GlassScreen = ({ route }) => {
  const { t, format } = useLocale();
  const glass = route.params?.glass;
  const saved = { name: glass?.name ?? "", amount: String(glass?.amountMl ?? "") };
  const [form, setForm] = useState(saved);
  const [isFull] = useState(useGlasses().length >= PLAN_MAX.glasses && !glass);
  const { value, errors = {} } = checkGlass(form);

  if (isFull) {
    return (
      <Screen title={t.plan.glasses.new}>
        <EmptyState icon="coffee" title={t.plan.glasses.full(PLAN_MAX.glasses)} />
      </Screen>
    );
  }

  const nameErrors = { blank: t.plan.glasses.nameBlank, tooLong: t.plan.nameTooLong(PLAN_MAX.name) };
  return (
    <PlanForm
      title={glass ? t.plan.glasses.edit : t.plan.glasses.new}
      isValid={Boolean(value)}
      hasChanges={form.name !== saved.name || form.amount !== saved.amount}
      onSave={() => saveGlass({ ...glass, ...value })}
      removal={glass && { question: t.plan.glasses.removeTitle, run: () => removeGlass(glass.id) }}
    >
      {(showsErrors) => (
        <>
          <View style={styles.picture}>
            <GlassPicture amountMl={readMillilitres(form.amount).value ?? AMOUNT_ML.default} size={96} />
          </View>
          <Field
            label={t.plan.glasses.name}
            placeholder={t.plan.glasses.nameExample}
            value={form.name}
            onChangeText={(name) => setForm({ ...form, name })}
            error={showsErrors && nameErrors[errors.name]}
            testID="glass-name"
          />
          <Field
            numeric
            label={t.plan.amount}
            value={form.amount}
            onChangeText={(amount) => setForm({ ...form, amount })}
            error={showsErrors && t.common.millilitreError[errors.amountMl]?.(format.range(AMOUNT_ML))}
            testID="glass-amount"
          />
        </>
      )}
    </PlanForm>
  );
};

const styles = StyleSheet.create({ picture: { alignItems: "center" } });

export default GlassScreen;
