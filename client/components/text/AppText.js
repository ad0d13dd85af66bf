import { Children, useEffect } from "react";
import { AccessibilityInfo, Platform, StyleSheet, Text } from "react-native";
import { colors, type } from "../../constants/theme";

const HEADING_LEVELS = { title: 1, heading: 2 };

// A browser announces an alert by itself. A phone does not.
const AlertText = (props) => {
  const text = Children.toArray(props.children)
    .filter((child) => typeof child !== "object")
    .join("");
  useEffect(() => {
    if (Platform.OS !== "web") AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
  return <Text {...props} />;
};

/**
 * `variant` is a key of the theme's `type`, `tone` one of its `colors`. Titles and headings are announced as such.
 * With `role="alert"`, a screen reader speaks the text when it appears or changes.
 */
const AppText = ({ variant = "body", tone = "text", centred, style, ...props }) => {
  const Element = props.role === "alert" ? AlertText : Text;
  return (
    <Element
      {...(variant in HEADING_LEVELS && { role: "heading", "aria-level": HEADING_LEVELS[variant] })}
      style={[variants[variant], tones[tone], centred && styles.centred, style]}
      {...props}
    />
  );
};

const variants = StyleSheet.create(type);
const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const styles = StyleSheet.create({ centred: { textAlign: "center" } });

export default AppText;
