import { StyleSheet, View } from "react-native";
import { space } from "../../constants/theme";

/** Children side by side. `spread` pushes them apart; `wrap` lets them break onto new lines. */
const Row = ({ gap = "sm", spread, wrap, style, ...props }) => (
  <View style={[styles.row, gaps[gap], spread && styles.spread, wrap && styles.wrap, style]} {...props} />
);

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap" },
});

export default Row;
