import { EmptyState, Screen } from "../../components";
import { LocaleProvider, useLocale } from "../../state/locale";

const Page = ({ fault, children }) => {
  const { t } = useLocale();
  return (
    <Screen isRoot title={t.common.appName} footer={children(t)}>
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

export default FaultPage;
