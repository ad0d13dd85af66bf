import { ActivityIndicator } from "react-native";
import { colors } from "../../constants/theme";
import { useLocale } from "../../state/locale";
import Button from "../controls/Button";
import EmptyState from "./EmptyState";

/** Stands in for stored progress while it is read, or after that has failed. */
const PendingProgress = ({ hasFailed, reload }) => {
  const { t } = useLocale();
  if (!hasFailed) return <ActivityIndicator aria-label={t.common.loading} color={colors.accentLight} />;
  return (
    <EmptyState icon="alert-circle" title={t.common.fault.storageTitle} message={t.common.fault.storage}>
      <Button kind="secondary" label={t.common.retry} onPress={reload} />
    </EmptyState>
  );
};

export default PendingProgress;
