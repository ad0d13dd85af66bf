import { StyleSheet } from "react-native";
import { space } from "../../constants/theme";
import Chip from "./Chip";
import Row from "../layout/Row";

/** One of a few: `options` is [{ value, label, testID? }]. The chips share the width and wrap when they must. */
const Choices = ({ label, options, value, onChange }) => (
  <Row wrap role="radiogroup" aria-label={label}>
    {options.map((option) => (
      <Chip
        key={`${option.value} ${option.label}`}
        label={option.label}
        testID={option.testID}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
        style={styles.choice}
      />
    ))}
  </Row>
);

const styles = StyleSheet.create({ choice: { flexGrow: 1, paddingHorizontal: space.sm } });

export default Choices;
