import { StyleSheet, View } from "react-native";
import { Fact, ProgressBar } from "../../../components";
import { space } from "../../../constants/theme";

/** Two values on one scale, the second in the accent colour. `bars` is [{ label, value, text }]. */
const BarPair = ({ bars }) => {
  const largest = Math.max(...bars.map(({ value }) => value)) || 1;
  return bars.map(({ label, value, text }, index) => (
    <View key={label} style={styles.bar}>
      <Fact variant="label" label={label} value={text} />
      <ProgressBar share={value / largest} tone={index === 0 ? "outline" : "accent"} />
    </View>
  ));
};

const styles = StyleSheet.create({ bar: { gap: space.xs } });

export default BarPair;
