import { View } from "react-native";
import { AppText, Card } from "../../../components";

/** A card of short paragraphs. `facts` is [[label, text]]. */
const TextSection = ({ title, facts }) => (
  <Card title={title}>
    {facts.map(([label, text]) => (
      <View key={label}>
        <AppText variant="label" tone="accentLight">
          {label}
        </AppText>
        <AppText variant="small">{text}</AppText>
      </View>
    ))}
  </Card>
);

export default TextSection;
