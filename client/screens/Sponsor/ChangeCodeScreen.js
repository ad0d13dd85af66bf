import { useState } from "react";
import { AppText, Card, FundedBy, Notice, ProgrammeCodeForm, Screen, showToast } from "../../components";
import { useContent } from "../../state/content";
import { useLocale } from "../../state/locale";
import { useProfile } from "../../state/profile";
import { changeProgramme } from "../../state/programme";

const ChangeCodeScreen = () => {
  const { t, language } = useLocale();
  const texts = t.sponsor.changeCode;
  const { sponsor } = useContent();
  const { programmeCode } = useProfile();
  const [code, setCode] = useState("");

  const change = async (typed) => {
    const { name } = await changeProgramme(typed, language);
    setCode("");
    showToast(texts.done(name));
  };

  return (
    <Screen title={texts.title}>
      <Card hero>
        {sponsor && <FundedBy sponsor={sponsor} />}
        <AppText variant="small" tone="muted" testID="current-code">
          {texts.current(programmeCode)}
        </AppText>
      </Card>
      <ProgrammeCodeForm
        label={texts.field}
        code={code}
        onChangeCode={setCode}
        action={texts.action}
        onSubmit={change}
        testID="change-code"
      />
      <Notice icon="check-circle">{texts.kept}</Notice>
    </Screen>
  );
};

export default ChangeCodeScreen;
