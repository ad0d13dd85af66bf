import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../constants/theme";
import AppText from "../text/AppText";
import Gradient from "./Gradient";

/** `hero` marks a screen's main card. `flush` drops the vertical spacing, for rows that bring their own. */
const Card = ({ title, hero, flush, style, children, ...props }) => {
  const Surface = hero ? Gradient : View;
  return (
    <Surface {...(hero && { name: "hero" })} style={[styles.card, flush && styles.flush, style]} {...props}>
      {title && (
        <AppText variant="heading" style={flush && styles.flushTitle}>
          {title}
        </AppText>
      )}
      {children}
    </Surface>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  flush: { gap: 0, paddingVertical: space.xs },
  flushTitle: { paddingTop: space.card - space.xs, paddingBottom: space.sm },
});

export default Card;
