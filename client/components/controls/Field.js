import { StyleSheet, TextInput } from "react-native";
import { colors } from "../../constants/theme";
import FieldFrame, { inputStyles } from "./FieldFrame";

/** A labelled text input. `numeric` brings the decimal keypad; `hideLabel` keeps the label for screen readers only. */
const Field = ({ label, hideLabel, hint, error, numeric, style, ...input }) => (
  <FieldFrame label={hideLabel ? null : label} hint={hint} error={error} style={style}>
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      placeholderTextColor={colors.muted}
      keyboardAppearance="dark"
      autoComplete="off"
      {...(numeric && { inputMode: "decimal", selectTextOnFocus: true })}
      style={[inputStyles.box, input.multiline && styles.multiline, Boolean(error) && inputStyles.invalid]}
      {...input}
    />
  </FieldFrame>
);

const styles = StyleSheet.create({ multiline: { minHeight: 132, textAlignVertical: "top" } });

export default Field;
