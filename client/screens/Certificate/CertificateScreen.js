import { countDone } from "@drinking-habit/core/learning/training";
import {
  certificatePeriod,
  certificateStatus,
  NAME_MAX,
  readName,
} from "@drinking-habit/core/services/certificate";
import { certificatePage } from "@drinking-habit/core/services/certificatePage";
import { useEffect, useState } from "react";
import {
  AppText,
  Button,
  Card,
  EmptyState,
  Field,
  MissingContent,
  Notice,
  ProgressBar,
  Screen,
} from "../../components";
import { discardPrint, printPage } from "../../device/print";
import useGuardedMutation from "../../hooks/useGuardedMutation";
import { useToday } from "../../state/clock";
import { useContent } from "../../state/content";
import { useLocale } from "../../state/locale";
import { useProfile } from "../../state/profile";
import { useTraining } from "../../state/training";
import Preview from "./components/Preview";

/** The name lives in this component's state and nowhere else. */
const CertificateForm = ({ facts }) => {
  const { t, language } = useLocale();
  const texts = t.certificate;
  const [typed, setTyped] = useState("");
  const name = readName(typed);
  useEffect(() => discardPrint, []);

  const making = useGuardedMutation(async () => {
    if (name.error) return;
    await printPage(certificatePage({ ...facts, name: name.value }, texts.page, language), texts.title);
  });

  return (
    <>
      <Preview {...facts} name={name.value} />
      <Field
        label={texts.name}
        hint={texts.nameHint}
        error={!making.isIdle && name.error && texts.nameError[name.error](NAME_MAX)}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="words"
        // Keyboards and spell checkers would keep the name, or send it to their makers.
        autoCorrect={false}
        spellCheck={false}
        testID="certificate-name"
      />
      <Notice icon="eye">{texts.disclosure}</Notice>
      {making.error && <Notice isError>{texts.failed}</Notice>}
      <Button
        icon="printer"
        label={texts.make}
        busy={making.isPending}
        onPress={making.mutate}
        testID="make-certificate"
      />
    </>
  );
};

const Certificate = ({ programme, sponsor, units, navigation }) => {
  const { t, format } = useLocale();
  const texts = t.certificate;
  const today = useToday();
  const { from, to } = certificatePeriod(useProfile().startDate, today);
  const doneCount = countDone(units);
  const status = certificateStatus(programme, doneCount);

  if (!status) return <EmptyState icon="award" title={texts.notOffered} message={texts.askSponsor} />;
  if (status.isEarned) {
    const days = { from: format.fullDate(from), to: format.fullDate(to), today: format.fullDate(today) };
    return (
      <CertificateForm
        facts={{ ...days, sponsor, code: programme.code, doneCount, unitCount: units.length }}
      />
    );
  }
  return (
    <>
      <Preview sponsor={sponsor} />
      <Card title={texts.missing(status.missingUnits)} testID="certificate-progress">
        <ProgressBar share={doneCount / status.minUnits} />
        <AppText variant="small" tone="muted">
          {texts.progress(doneCount, status.minUnits)}
        </AppText>
        <Button
          kind="secondary"
          label={texts.toTraining}
          onPress={() => navigation.popTo("Tabs", { screen: "Training", params: { view: "units" } })}
          testID="to-training"
        />
      </Card>
    </>
  );
};

const CertificateScreen = ({ navigation }) => {
  const { t } = useLocale();
  const { programme, sponsor } = useContent();
  const training = useTraining();
  return (
    <Screen title={t.certificate.title}>
      {programme && sponsor ? (
        training && (
          <Certificate
            programme={programme}
            sponsor={sponsor}
            units={training.units}
            navigation={navigation}
          />
        )
      ) : (
        <MissingContent />
      )}
    </Screen>
  );
};

export default CertificateScreen;
