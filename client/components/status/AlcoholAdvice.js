import useOpenLink from "../../hooks/useOpenLink";
import { useLocale } from "../../state/locale";
import { useReferences } from "../../state/plan";
import Button from "../controls/Button";
import Notice from "./Notice";

// The addiction helpline of the BIÖG.
const HELPLINE = { number: "0221\u00a0892031", link: "tel:+49221892031" };

/** To stop only with a doctor, and whom to call. `heavyG` is the user's own risky week, if there is one. */
const AlcoholAdvice = ({ heavyG }) => {
  const { t, format } = useLocale();
  const references = useReferences();
  const openLink = useOpenLink();
  const call = (
    <Button
      kind="quiet"
      icon="phone"
      label={t.challenges.alcohol.call(HELPLINE.number)}
      onPress={() => openLink(HELPLINE.link)}
    />
  );
  return (
    <Notice icon="heart" action={call} testID="alcohol-advice">
      {heavyG
        ? t.challenges.alcohol.heavy(format.substance("alcoholG", heavyG, references))
        : t.challenges.alcohol.always}
    </Notice>
  );
};

export default AlcoholAdvice;
