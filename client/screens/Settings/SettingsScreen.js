import { View } from "react-native";
import {
  AppText,
  ChatConsentToggle,
  Choices,
  ExportButton,
  LanguageNotice,
  Note,
  Notice,
  Screen,
  useAsk,
} from "../../components";
import { installsWithoutData, useInstallDialog } from "../../device/install";
import useGuardedMutation from "../../hooks/useGuardedMutation";
import { useLastBackup } from "../../state/backup";
import { deleteAll } from "../../state/deleteAll";
import { useDrinks } from "../../state/drinks";
import { useLocale } from "../../state/locale";
import { useProfile } from "../../state/profile";
import { useRestart } from "../../state/startup";
import PushSettings from "./components/PushSettings";
import RestoreRow from "./components/RestoreRow";
import Section from "./components/Section";
import SettingRow, { ActionRow, FoldingRow, RowIcon } from "./components/SettingRow";
import TargetRow from "./components/TargetRow";

const LanguageRow = () => {
  const { t, chosenLanguage, chooseLanguage } = useLocale();
  const saving = useGuardedMutation(chooseLanguage);
  const options = [
    { value: null, label: t.settings.deviceLanguage, testID: "language-device" },
    { value: "de", label: "Deutsch", testID: "language-de" },
    { value: "en", label: "English", testID: "language-en" },
  ];
  const chosen = options.find(({ value }) => value === chosenLanguage);
  return (
    <FoldingRow icon="globe" label={t.settings.language} value={chosen.label} testID="open-language">
      <Choices
        label={t.settings.language}
        options={options}
        value={chosenLanguage}
        onChange={saving.mutate}
      />
      <LanguageNotice />
      {saving.error && <Notice isError>{t.common.saveFailed}</Notice>}
    </FoldingRow>
  );
};

const WordingRow = () => {
  const { t } = useLocale();
  const consents = [
    [t.consent.push, t.consent.pushDescription],
    [t.consent.chat, t.consent.chatDescription],
  ];
  return (
    <FoldingRow icon="info" label={t.settings.wording} testID="open-consent-wording">
      {consents.map(([title, text]) => (
        <View key={title}>
          <AppText variant="label">{title}</AppText>
          <Note>{text}</Note>
        </View>
      ))}
      <Note>{t.settings.withdrawal}</Note>
    </FoldingRow>
  );
};

const DeleteRow = () => {
  const texts = useLocale().t.settings.deletion;
  const ask = useAsk();
  const restart = useRestart();

  const confirm = async () => {
    const isSure = await ask({
      title: texts.question,
      message: texts.warning,
      actions: [{ label: texts.confirm, value: true, kind: "danger", testID: "delete-all-confirm" }],
    });
    if (isSure) restart(deleteAll);
  };

  return (
    <ActionRow icon="trash-2" tone="danger" label={texts.button} onPress={confirm} testID="delete-all" />
  );
};

const SettingsScreen = ({ navigation }) => {
  const { t, format } = useLocale();
  const { startDate, programmeCode } = useProfile();
  const ownDrinkCount = useDrinks().customDrinks.length;
  const lastBackup = useLastBackup();
  const install = useInstallDialog() ?? (installsWithoutData() && (() => navigation.navigate("Install")));

  const link = (route, testID, icon, label, value) => (
    <SettingRow {...{ testID, icon, label, value }} onPress={() => navigation.navigate(route)} />
  );

  return (
    <Screen title={t.settings.title}>
      <Section title={t.settings.training}>
        <TargetRow />
        {link("StartDate", "open-start-date", "calendar", t.consent.startDate, format.fullDate(startDate))}
        {link("ChangeCode", "open-change-code", "hash", t.onboarding.code, programmeCode)}
        {link("MyDrinks", "open-my-drinks", "coffee", t.custom.myDrinks, format.number(ownDrinkCount))}
        <LanguageRow />
      </Section>
      <Section title={t.settings.consents}>
        <PushSettings />
        <ChatConsentToggle leading={<RowIcon name="message-circle" />} description={t.settings.chatInShort} />
        <WordingRow />
      </Section>
      <Section title={t.settings.data}>
        <ExportButton
          file="backup"
          as={ActionRow}
          note={lastBackup ? t.backup.last(format.fullDate(lastBackup)) : t.backup.never}
        />
        <RestoreRow />
        <ExportButton file="csv" as={ActionRow} />
        <SettingRow
          icon="info"
          label={t.backup.contents}
          note={t.backup.leftOutInShort}
          onPress={() => navigation.navigate("Backup")}
          testID="open-backup"
        />
      </Section>
      <Section title={t.settings.app}>
        {install && (
          <SettingRow icon="smartphone" label={t.install.moveTitle} onPress={install} testID="open-install" />
        )}
        {link("Privacy", "open-privacy", "lock", t.privacy.title)}
        {link("Legal", "open-legal", "file-text", t.legal.title)}
        {link("Credits", "open-credits", "book", t.credits.title)}
        {link("Expert", "open-expert", "user-check", t.onboarding.expert)}
      </Section>
      <Section>
        <DeleteRow />
      </Section>
    </Screen>
  );
};

export default SettingsScreen;
