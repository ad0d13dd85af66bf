import useGuardedMutation from "../../hooks/useGuardedMutation";
import { useLocale } from "../../state/locale";
import Button from "./Button";
import Field from "./Field";

/**
 * The code's field and its button. A rejection of `onSubmit(code)` shows at the field until the code is edited.
 * `error` is a failure from before the button was pressed.
 */
const ProgrammeCodeForm = ({ label, code, onChangeCode, action, onSubmit, error: earlierError, testID }) => {
  const { t } = useLocale();
  const submitting = useGuardedMutation(async (typed) => typed.trim() !== "" && onSubmit(typed));
  const submit = () => submitting.mutate(code);

  const wasSubmitted = submitting.variables === code;
  const error = wasSubmitted ? submitting.error : earlierError;
  const isUnknown = error?.code === "unknownCode";
  const failure = error && !isUnknown && (t.onboarding.failure[error.code] ?? t.onboarding.failure.other);
  const isBlank = wasSubmitted && code.trim() === "";

  return (
    <>
      <Field
        label={label ?? t.onboarding.code}
        hint={t.onboarding.codeHint}
        error={(isBlank && t.onboarding.blankCode) || (isUnknown && t.onboarding.unknownCode) || failure}
        value={code}
        onChangeText={onChangeCode}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        testID="programme-code"
      />
      <Button
        label={failure ? t.common.retry : action}
        busy={submitting.isPending}
        onPress={submit}
        testID={testID}
      />
    </>
  );
};

export default ProgrammeCodeForm;
