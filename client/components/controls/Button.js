import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../constants/theme";
import useIsLargeText from "../../hooks/useIsLargeText";
import AppText from "../text/AppText";
import Gradient from "../layout/Gradient";
import Icon from "../text/Icon";
import Touchable from "./Touchable";

const TONES = { primary: "onAccent", secondary: "text", quiet: "accentLight", danger: "danger" };

/** `kind` is primary, secondary, quiet or danger. While `busy` it shows a spinner and ignores presses. */
const Button = ({ label, kind = "primary", icon, busy = false, onPress, ...props }) => {
  const isLargeText = useIsLargeText();
  const tone = TONES[kind];
  const Face = kind === "primary" ? Gradient : View;
  return (
    <Touchable label={label} aria-busy={busy} onPress={() => !busy && onPress()} {...props}>
      <Face
        {...(kind === "primary" && { name: "accent" })}
        style={[styles.face, styles[kind], isLargeText && styles.slim]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[tone]} />
        ) : (
          icon && !isLargeText && <Icon name={icon} size={18} tone={tone} />
        )}
        <AppText variant={kind === "quiet" ? "label" : "button"} tone={tone} centred style={styles.label}>
          {label}
        </AppText>
      </Face>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  face: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1, minWidth: 0 },
  slim: { paddingHorizontal: 6 },
  secondary: { borderWidth: 1, borderColor: colors.outline },
  quiet: { minHeight: 44, paddingHorizontal: space.sm },
  danger: { borderWidth: 1, borderColor: colors.danger },
});

export default Button;
