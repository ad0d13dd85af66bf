import { StyleSheet } from "react-native";
import { AppText, EmptyState, Screen } from "../../components";
import { space } from "../../constants/theme";
import { LocaleProvider, useLocale } from "../../state/locale";

const Page = ({ fault, children }) => {
  const { t } = useLocale();
  return (
    <Screen footer={children(t)}>
      <AppText variant="heading" aria-level={1} centred style={styles.name}>
        {t.common.appName}
      </AppText>
      <EmptyState
        icon="alert-circle"
        title={t.common.fault[`${fault}Title`]}
        message={t.common.fault[fault]}
        testID="fault"
      />
    </Screen>
  );
};

/** A page that needs none of the stored state. `children(t)` gives its buttons. */
const FaultPage = (props) => (
  <LocaleProvider initialChoice={null}>
    <Page {...props} />
  </LocaleProvider>
);

const styles = StyleSheet.create({ name: { paddingTop: space.xl } });

export default FaultPage;
