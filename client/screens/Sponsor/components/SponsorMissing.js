import { Button, EmptyState, Notice } from "../../../components";
import useTask from "../../../hooks/useTask";
import { useContent } from "../../../state/content";
import { useLocale } from "../../../state/locale";
import { useProfile } from "../../../state/profile";

/** Stands in for the page while the cached content is damaged. */
const SponsorMissing = () => {
  const { t, language } = useLocale();
  const { loadContent } = useContent();
  const { profile } = useProfile();
  const loading = useTask(() => loadContent(profile.programmeCode, language));
  return (
    <EmptyState icon="download-cloud" title={t.sponsor.missing.title} message={t.sponsor.missing.text}>
      <Button label={t.common.retry} busy={loading.isBusy} onPress={loading.run} testID="reload-sponsor" />
      {loading.error && <Notice isError>{t.sponsor.missing.failed}</Notice>}
    </EmptyState>
  );
};

export default SponsorMissing;
