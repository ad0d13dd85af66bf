import { useNavigation } from "@react-navigation/native";
import { Button, EmptyState } from "../../../components";
import { useLocale } from "../../../state/locale";

const NoEntries = ({ isLogEmpty }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="droplet"
      title={isLogEmpty ? t.logbook.empty : t.logbook.emptyPeriod}
      message={isLogEmpty ? t.logbook.emptyHint : t.logbook.emptyPeriodHint}
      testID="logbook-empty"
    >
      <Button
        kind="secondary"
        icon="plus"
        label={t.log.addDrink}
        onPress={() => navigation.navigate("LogDrink")}
      />
    </EmptyState>
  );
};

export default NoEntries;
