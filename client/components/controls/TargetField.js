import { TARGET_ML } from "@drinking-habit/core/limits";
import { useLocale } from "../../state/locale";
import Field from "./Field";

/** The daily target, with the note on who should ask their doctor. `error` is a code from readMillilitres. */
const TargetField = ({ error, ...input }) => {
  const { t, format } = useLocale();
  return (
    <Field
      numeric
      label={t.consent.target}
      hint={t.consent.targetHint}
      error={error && t.common.millilitreError[error](format.range(TARGET_ML))}
      testID="daily-target"
      {...input}
    />
  );
};

export default TargetField;
