import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { AppText, Button, Card, EntryRow } from "../../../components";
import { space } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";
import { useTodayEntries } from "../../../state/log";

const SHOWN = 3;

const TodayEntries = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const entries = useTodayEntries();
  return (
    <Card flush title={t.home.entries}>
      {entries.length === 0 && (
        <AppText variant="small" tone="muted" style={styles.empty}>
          {t.home.noEntries}
        </AppText>
      )}
      {entries.slice(0, SHOWN).map((entry) => (
        <EntryRow key={entry.id} entry={entry} testID="today-entry" />
      ))}
      {entries.length > SHOWN && (
        <Button
          kind="quiet"
          label={t.home.allEntries(entries.length)}
          onPress={() => navigation.navigate("Logbook", { view: "day" })}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ empty: { paddingBottom: space.md } });

export default TodayEntries;
