import { StyleSheet } from "react-native";
import { AppText, Card, ExportButton, Icon, Note, Row, Screen } from "../../components";
import { useLastBackup } from "../../state/backup";
import { useLocale } from "../../state/locale";

const Lines = ({ lines, icon, tone }) =>
  lines.map((line) => (
    <Row key={line} gap="md">
      <Icon name={icon} tone={tone} />
      <AppText style={styles.line}>{line}</AppText>
    </Row>
  ));

const BackupScreen = () => {
  const { t, format } = useLocale();
  const lastBackup = useLastBackup();
  return (
    <Screen title={t.backup.title}>
      <Card hero title={lastBackup ? t.backup.last(format.fullDate(lastBackup)) : t.backup.never}>
        <Note>{t.backup.intro}</Note>
        <ExportButton file="backup" />
      </Card>
      <Card title={t.backup.includedTitle}>
        <Lines lines={t.backup.included} icon="check" tone="accentLight" />
      </Card>
      <Card title={t.backup.leftOutTitle} testID="backup-left-out">
        <Lines lines={t.backup.leftOut} icon="minus" tone="muted" />
        <Note>{t.backup.leftOutReason}</Note>
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({ line: { flex: 1, minWidth: 0 } });

export default BackupScreen;
