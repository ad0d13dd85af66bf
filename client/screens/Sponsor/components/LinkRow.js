import { schemeOf } from "@drinking-habit/core/services/links";
import { StyleSheet } from "react-native";
import { AppText, Icon, Touchable } from "../../../components";
import { space, unhyphenated } from "../../../constants/theme";
import useOpenLink from "../../../hooks/useOpenLink";

export const LINK_ICONS = { tel: "phone", mailto: "mail", https: "globe" };

/** A line that leads out of the app. `url` must be an allowed link. */
const LinkRow = ({ text, url, color, icon = LINK_ICONS[schemeOf(url)], label = text, testID }) => {
  const openLink = useOpenLink();
  return (
    <Touchable label={label} onPress={() => openLink(url)} style={styles.row} testID={testID}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="label" style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: space.xs },
  text: { flex: 1, minWidth: 0, ...unhyphenated },
});

export default LinkRow;
