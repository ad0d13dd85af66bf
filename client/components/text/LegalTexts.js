import { useLocale } from "../../state/locale";
import { useLegal } from "../../state/programme";
import Button from "../controls/Button";
import Card from "../layout/Card";
import Notice from "../status/Notice";
import Markdown from "./Markdown";

/** A card for each of the operator's legal texts with these `names`, or the reason why there is none. */
const LegalTexts = ({ names }) => {
  const { t } = useLocale();
  const { legal, fetching } = useLegal();

  if (!legal && !fetching.error) return <Notice icon="download-cloud">{t.common.loading}</Notice>;
  if (!legal) {
    const retry = (
      <Button kind="secondary" label={t.common.retry} onPress={fetching.refetch} testID="reload-legal" />
    );
    return (
      <Notice icon="wifi-off" action={retry}>
        {t.legal.notLoaded}
      </Notice>
    );
  }
  const given = names.filter((name) => legal[name]);
  if (given.length === 0) return <Notice>{t.legal.notGiven}</Notice>;
  return given.map((name) => (
    <Card key={name} title={t.legal.names[name]}>
      <Markdown text={legal[name]} keepsLines isUnderHeading testID={`legal-${name}`} />
    </Card>
  ));
};

export default LegalTexts;
