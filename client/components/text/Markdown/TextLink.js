import { isAllowedLink } from "@drinking-habit/core/services/links";
import { StyleSheet, Text } from "react-native";
import { colors, unhyphenated } from "../../../constants/theme";
import useOpenLink from "../../../hooks/useOpenLink";

/** A link inside running text. With an address that the app may not open, it is only its words. */
const TextLink = ({ url, children }) => {
  const openLink = useOpenLink();
  if (!isAllowedLink(url)) return children;
  return (
    <Text
      role="link"
      onPress={() => openLink(url)}
      // On the web, text is pressed by pointer only.
      onKeyDown={(event) => {
        if (event.key !== "Enter") return;
        event.preventDefault();
        openLink(url);
      }}
      style={styles.link}
    >
      {children}
    </Text>
  );
};

const styles = StyleSheet.create({
  link: { color: colors.accentLight, textDecorationLine: "underline", ...unhyphenated },
});

export default TextLink;
