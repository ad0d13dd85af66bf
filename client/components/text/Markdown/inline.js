import { decodeHTMLStrict } from "entities/decode";
import { Platform, StyleSheet, Text } from "react-native";
import { colors, fonts } from "../../../constants/theme";
import TextLink from "./TextLink";

export const isComment = ({ type, text }) => type === "html" && /^<!--(?:(?!-->)[^])*-->$/.test(text.trim());

// marked completes a bare "www." address with http, which the app does not open.
const addressOf = ({ raw, href }) => (raw.startsWith("www.") ? `https://${raw}` : decodeHTMLStrict(href));

const draw = (token, key) => {
  switch (token.type) {
    case "strong":
    case "em":
    case "del":
      return (
        <Text key={key} style={styles[token.type]}>
          {inline(token.tokens)}
        </Text>
      );
    case "codespan":
      return (
        <Text key={key} style={styles.code}>
          {token.text}
        </Text>
      );
    case "link":
      return (
        <TextLink key={key} url={addressOf(token)}>
          {inline(token.tokens)}
        </TextLink>
      );
    case "br":
      return "\n";
    case "checkbox":
      return null;
    default:
      // A single line break in the file is a space on screen.
      return isComment(token) ? null : decodeHTMLStrict(token.text).replaceAll("\n", " ");
  }
};

/** The children of a Text for marked's inline tokens. */
export const inline = (tokens) => tokens.map(draw);

const styles = StyleSheet.create({
  strong: { fontFamily: fonts.bold },
  // Browsers slant the app's typeface themselves. Phones do not, so they lend their own italics.
  em: {
    fontStyle: "italic",
    ...Platform.select({ ios: { fontFamily: "System" }, android: { fontFamily: "sans-serif" } }),
  },
  del: { textDecorationLine: "line-through" },
  code: { backgroundColor: colors.raised },
});
