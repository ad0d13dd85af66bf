import { memo } from "react";
import { Platform, ScrollView, StyleSheet } from "react-native";
import { space } from "../../constants/theme";
import useDrawnValue from "../../hooks/useDrawnValue";
import Chip from "./Chip";

// The chips beyond the edge are drawn a moment later.
const IN_VIEW = 5;

/** One of many, in a line that scrolls sideways. `labels` names the `values` that do not name themselves. */
const ChipBar = ({ label, values, labels, value, onChange, chipTestID }) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label={label}
    // With a mouse, the scroll bar is the only way to the further chips.
    showsHorizontalScrollIndicator={Platform.OS === "web"}
    keyboardShouldPersistTaps="handled"
    style={styles.bar}
    contentContainerStyle={styles.chips}
  >
    {useDrawnValue(values, values.slice(0, IN_VIEW)).map((choice) => (
      <Chip
        key={choice}
        label={labels[choice] ?? choice}
        selected={choice === value}
        onPress={() => onChange(choice)}
        testID={chipTestID}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});

export default memo(ChipBar);
