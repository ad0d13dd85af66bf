import { Button, EmptyState, Notice } from "../../../components";
import { useContentRefresh } from "../../../state/content";
import { useLocale } from "../../../state/locale";

/** Stands in for the page while the cached content is damaged. */
const SponsorMissing = () => {
  const { t } = useLocale();
  const loading = useContentRefresh();
  return (
    <EmptyState icon="download-cloud" title={t.sponsor.missing.title} message={t.sponsor.missing.text}>
      <Button
        label={t.common.retry}
        busy={loading.isFetching}
        onPress={loading.refetch}
        testID="reload-sponsor"
      />
      {loading.error && <Notice isError>{t.sponsor.missing.failed}</Notice>}
    </EmptyState>
  );
};

export default SponsorMissing;
