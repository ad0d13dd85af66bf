import { StyleSheet } from "react-native";
import AppText from "./AppText";
import Row from "../layout/Row";

/** A label and its value on one line. */
const Fact = ({ label, value, variant = "strong", testID }) => (
  <Row spread wrap gap="xs" accessible testID={testID}>
    <AppText
      variant={variant === "strong" ? "body" : variant}
      tone={variant === "strong" ? "text" : "muted"}
      style={styles.label}
    >
      {label}
    </AppText>
    <AppText variant={variant}>{value}</AppText>
  </Row>
);

const styles = StyleSheet.create({ label: { flexShrink: 1 } });

export default Fact;
