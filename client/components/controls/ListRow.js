import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constants/theme";
import useIsLargeText from "../../hooks/useIsLargeText";
import AppText from "../text/AppText";
import Icon from "../text/Icon";
import Touchable from "./Touchable";

/** A tappable line with `icon` or `leading` before its text, and a chevron or `trailing` after it. With `hasNews`, a dot. */
const ListRow = ({ title, subtitle, icon, leading, trailing, divided, hasNews, style, ...props }) => {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      style={[styles.row, isLargeText && styles.wrapping, divided && styles.divided, style]}
      {...props}
    >
      {!isLargeText && (icon ? <Icon name={icon} tone="accentLight" /> : leading)}
      <View style={isLargeText ? styles.wideText : styles.text}>
        <AppText variant="strong">{title}</AppText>
        {subtitle ? (
          <AppText variant="small" tone={hasNews ? "accentLight" : "muted"}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {hasNews ? (
        <View style={styles.dot} />
      ) : trailing === undefined ? (
        <Icon name="chevron-right" tone="muted" />
      ) : (
        trailing
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: 10 },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  text: { flex: 1 },
  wrapping: { flexWrap: "wrap", gap: 0 },
  // It leaves room for an icon. Anything wider moves below.
  wideText: { flexGrow: 1, flexShrink: 1, flexBasis: "85%" },
  dot: { width: 10, height: 10, margin: 5, borderRadius: 5, backgroundColor: colors.accentLight },
});

export default ListRow;
