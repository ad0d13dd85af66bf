import { useState } from "react";
import { Button, Card, Field, Note, Notice } from "../../../components";
import { useLocale } from "../../../state/locale";

const SignInForm = ({ error, isBusy, onSignIn }) => {
  const { t } = useLocale();
  const [code, setCode] = useState("");
  const [wasBlank, setWasBlank] = useState(false);
  const isWrong = error === "invalidCode" || error === "invalidFrame";

  const submit = () => {
    if (isBusy) return;
    setWasBlank(code.trim() === "");
    if (code.trim() !== "") onSignIn(code.trim());
  };

  return (
    <Card>
      <Note>{t.expert.intro}</Note>
      <Field
        label={t.expert.code}
        hint={t.expert.codeHint}
        error={(wasBlank && t.expert.blankCode) || (isWrong && t.expert.wrongCode)}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submit}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        testID="expert-code"
      />
      {error && !isWrong && <Notice isError>{t.expert.failure[error] ?? t.expert.failure.other}</Notice>}
      <Button label={t.expert.signIn} busy={isBusy} onPress={submit} testID="expert-sign-in" />
    </Card>
  );
};

export default SignInForm;
