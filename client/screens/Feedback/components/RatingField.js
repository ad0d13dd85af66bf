import { RATINGS } from "@drinking-habit/core/services/messages";
import { StyleSheet } from "react-native";
import { Chip, FieldFrame, Row } from "../../../components";
import { useLocale } from "../../../state/locale";

const RatingField = ({ value, error, onChange }) => {
  const { t } = useLocale();
  return (
    <FieldFrame label={t.feedback.rating} hint={t.feedback.ratingHint} error={error}>
      <Row wrap gap="xs" role="radiogroup" aria-label={t.feedback.rating}>
        {RATINGS.map((rating) => (
          <Chip
            key={rating}
            label={String(rating)}
            aria-label={t.feedback.outOfFive(rating)}
            selected={rating === value}
            onPress={() => onChange(rating)}
            style={styles.choice}
            testID={`rating-${rating}`}
          />
        ))}
      </Row>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });

export default RatingField;
