import { dayOf } from "@drinking-habit/core/days";
import { View } from "react-native";
import { AppText, Card } from "../../../components";
import { useLocale } from "../../../state/locale";

const EarlierFeedback = ({ items }) => {
  const { t, format } = useLocale();
  return (
    <Card title={t.feedback.earlier}>
      {[...items].reverse().map(({ id, rating, text, createdAt, status }) => (
        <View key={id} testID="feedback-item">
          <AppText variant="label">
            {[
              format.fullDate(dayOf(new Date(createdAt))),
              t.feedback.outOfFive(rating),
              t.feedback.status[status],
            ].join(" · ")}
          </AppText>
          {text !== "" && (
            <AppText variant="small" tone="muted" selectable>
              {text}
            </AppText>
          )}
        </View>
      ))}
    </Card>
  );
};

export default EarlierFeedback;
