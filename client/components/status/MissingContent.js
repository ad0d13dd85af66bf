import useTask from "../../hooks/useTask";
import { useContent } from "../../state/content";
import { useLocale } from "../../state/locale";
import { useProfile } from "../../state/profile";
import Button from "../controls/Button";
import EmptyState from "./EmptyState";
import Notice from "./Notice";

/** Stands in for content that the cache lacks, and offers to fetch it again. */
const MissingContent = () => {
  const { t, language } = useLocale();
  const { programmeCode } = useProfile().profile;
  const { loadContent } = useContent();
  const { run, isBusy, error } = useTask(() => loadContent(programmeCode, language));
  return (
    <EmptyState
      icon="download-cloud"
      title={t.knowledge.missing}
      message={t.knowledge.missingHint}
      testID="missing-content"
    >
      {error && <Notice isError>{t.common.noConnection}</Notice>}
      <Button kind="secondary" label={t.common.retry} busy={isBusy} onPress={run} testID="reload-content" />
    </EmptyState>
  );
};

export default MissingContent;
