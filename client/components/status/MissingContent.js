import { useContentRefresh } from "../../state/content";
import { useLocale } from "../../state/locale";
import Button from "../controls/Button";
import EmptyState from "./EmptyState";
import Notice from "./Notice";

/** Stands in for content that the cache lacks, and offers to fetch it again. */
const MissingContent = () => {
  const { t } = useLocale();
  const { refetch, isFetching, error } = useContentRefresh();
  return (
    <EmptyState
      icon="download-cloud"
      title={t.knowledge.missing}
      message={t.knowledge.missingHint}
      testID="missing-content"
    >
      {error && <Notice isError>{t.common.noConnection}</Notice>}
      <Button
        kind="secondary"
        label={t.common.retry}
        busy={isFetching}
        onPress={refetch}
        testID="reload-content"
      />
    </EmptyState>
  );
};

export default MissingContent;
