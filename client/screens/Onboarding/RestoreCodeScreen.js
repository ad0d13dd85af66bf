import { useState } from "react";
import { AppText, Notice, ProgrammeCodeForm, Screen } from "../../components";
import { loadContent } from "../../state/content";
import { useLocale } from "../../state/locale";

/** For a file that has no programme code, or whose code ended in this `failure`. */
const RestoreCodeScreen = ({ navigation, route }) => {
  const { file, failure, enteredCode } = route.params;
  const { t, language } = useLocale();
  const texts = t.backup.code;
  const { programmeCode } = file.profile;
  const isRetired = failure?.code === "unknownCode";
  const [code, setCode] = useState((!isRetired && programmeCode) || enteredCode || "");

  const join = async (typed) => {
    await loadContent(typed, language);
    navigation.navigate("Consent", { file });
  };

  const reason = isRetired ? texts.retired(programmeCode) : texts.notLoaded;

  return (
    <Screen title={t.onboarding.code}>
      <AppText testID="restore-code-reason">{failure ? reason : texts.missing}</AppText>
      <ProgrammeCodeForm
        code={code}
        onChangeCode={setCode}
        error={code === programmeCode ? failure : null}
        action={texts.action}
        onSubmit={join}
        testID="join"
      />
      <Notice icon="check-circle">{texts.kept}</Notice>
    </Screen>
  );
};

export default RestoreCodeScreen;
