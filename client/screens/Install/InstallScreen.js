import { Button, Card, InstallSteps, Note, Screen } from "../../components";
import { useLocale } from "../../state/locale";

/** For someone who has logged in a browser on iOS, whose data does not follow into the installed app. */
const InstallScreen = ({ navigation }) => {
  const { t } = useLocale();
  const backUp = (
    <Button
      icon="download"
      label={t.install.backUp}
      onPress={() => navigation.navigate("Backup")}
      testID="install-backup"
    />
  );
  return (
    <Screen title={t.install.moveTitle} footer={backUp}>
      <Note>{t.install.move}</Note>
      <Card hero testID="install-steps">
        <InstallSteps steps={["backUp", "share", "restore"]} />
      </Card>
    </Screen>
  );
};

export default InstallScreen;
