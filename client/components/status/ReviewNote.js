import { useContent } from "../../state/content";
import { useLocale } from "../../state/locale";
import AppText from "../text/AppText";

/** Says whether an expert has reviewed the programme's content. */
const ReviewNote = ({ style }) => {
  const { t, format } = useLocale();
  const { programme } = useContent();
  if (!programme) return null;
  const { review } = programme;
  return (
    <AppText variant="caption" tone="muted" centred style={style} testID="review-note">
      {review ? t.knowledge.reviewed(review.by, format.fullDate(review.on)) : t.knowledge.notReviewed}
    </AppText>
  );
};

export default ReviewNote;
