import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json";
import { memo } from "react";
import { StyleSheet, Text } from "react-native";
import { colors } from "../../constants/theme";

/** A Feather icon. It is decoration: the control around it carries the label. */
const Icon = ({ name, size = 20, tone = "text", color = colors[tone] }) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    style={[styles.glyph, { fontSize: size, lineHeight: size, width: size, color }]}
  >
    {String.fromCodePoint(glyphs[name])}
  </Text>
);

const styles = StyleSheet.create({ glyph: { fontFamily: "feather", userSelect: "none" } });

export default memo(Icon);
