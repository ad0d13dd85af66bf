import { memo } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "./AppText";

/** A large number under its label, with a small unit after it. */
const Figure = ({ label, value, unit, style, testID }) => (
  <View accessible style={[styles.figure, style]}>
    <AppText variant="small" tone="muted">
      {label}
    </AppText>
    <View style={styles.line}>
      <AppText variant="figure" testID={testID}>
        {value}
      </AppText>
      {unit && (
        <AppText variant="small" tone="muted">
          {unit}
        </AppText>
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  figure: { maxWidth: "100%" },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 4 },
});

export default memo(Figure);
