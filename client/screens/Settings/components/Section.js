import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Card } from "../../../components";
import { colors, space } from "../../../constants/theme";

/** A card of rows with lines between them. Each child is one row, with whatever it shows below itself. */
const Section = ({ title, children }) => (
  <View style={styles.section}>
    {title && (
      <AppText variant="overline" tone="muted" role="heading" aria-level={2} style={styles.title}>
        {title}
      </AppText>
    )}
    <Card flush>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={[styles.item, index > 0 && styles.divided]}>
          {child}
        </View>
      ))}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  section: { gap: space.sm },
  title: { paddingHorizontal: space.xs },
  item: { gap: space.sm, paddingVertical: space.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
});

export default Section;
