import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../constants/theme";
import useIsLargeText from "../../hooks/useIsLargeText";
import AppText from "../text/AppText";
import Icon from "../text/Icon";

/** A calm hint or, with `isError`, a failure that is announced. `action` is an optional button. */
const Notice = ({ isError, icon = isError ? "alert-circle" : "info", action, children, testID }) => (
  <View style={[styles.notice, isError && styles.error]} testID={testID}>
    <View style={styles.line}>
      {!useIsLargeText() && <Icon name={icon} tone={isError ? "danger" : "accentLight"} />}
      <AppText variant="small" role={isError ? "alert" : undefined} style={styles.text}>
        {children}
      </AppText>
    </View>
    {action}
  </View>
);

const styles = StyleSheet.create({
  notice: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.accentWash,
  },
  error: { backgroundColor: colors.dangerWash },
  line: { flexDirection: "row", gap: space.sm },
  text: { flex: 1, minWidth: 0 },
});

export default Notice;
