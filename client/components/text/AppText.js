import { StyleSheet, Text } from "react-native";
import { colors, type } from "../../constants/theme";

const HEADING_LEVELS = { title: 1, heading: 2 };

/** `variant` is a key of the theme's `type`, `tone` one of its `colors`. Titles and headings are announced as such. */
const AppText = ({ variant = "body", tone = "text", centred, style, ...props }) => (
  <Text
    {...(variant in HEADING_LEVELS && { role: "heading", "aria-level": HEADING_LEVELS[variant] })}
    style={[variants[variant], tones[tone], centred && styles.centred, style]}
    {...props}
  />
);

const variants = StyleSheet.create(type);
const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const styles = StyleSheet.create({ centred: { textAlign: "center" } });

export default AppText;
