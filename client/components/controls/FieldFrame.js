import { StyleSheet, View } from "react-native";
import { colors, radius, space, type } from "../../constants/theme";
import AppText from "../text/AppText";

/** A field's label above it, and its error or hint below. */
const FieldFrame = ({ label, hint, error, style, children }) => (
  <View style={[styles.frame, style]}>
    {label && <AppText variant="label">{label}</AppText>}
    {children}
    {error ? (
      <AppText variant="small" tone="danger" role="alert">
        {error}
      </AppText>
    ) : (
      hint && (
        <AppText variant="small" tone="muted">
          {hint}
        </AppText>
      )
    )}
  </View>
);

export const inputStyles = StyleSheet.create({
  box: {
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    minHeight: 48,
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.night,
    color: colors.text,
  },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({ frame: { gap: 6 } });

export default FieldFrame;
