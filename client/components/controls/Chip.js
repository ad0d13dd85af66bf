import { StyleSheet } from "react-native";
import { colors, radius, space } from "../../constants/theme";
import AppText from "../text/AppText";
import Icon from "../text/Icon";
import Touchable from "./Touchable";

/** An outlined pill. With `selected` true or false it is one of a set of choices. */
const Chip = ({ label, icon, selected, style, ...props }) => (
  <Touchable
    label={label}
    {...(selected !== undefined && { role: "radio", "aria-checked": selected })}
    style={[styles.chip, selected && styles.selected, style]}
    {...props}
  >
    {icon && <Icon name={icon} size={16} tone="accentLight" />}
    <AppText variant="label" tone={selected ? "accentLight" : "text"} centred style={styles.label}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { borderColor: colors.accentLight, backgroundColor: colors.accentWash },
  label: { flexShrink: 1 },
});

export default Chip;
