import { isAllowedLink } from "@drinking-habit/core/services/links";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components";
import { colors, space } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";
import LinkRow from "./LinkRow";

/** The sponsor's own legal pages. The line above them keeps them apart from the app's. */
const LegalLinks = ({ name, links }) => (
  <View style={styles.legal}>
    <AppText variant="small" tone="muted">
      {useLocale().t.sponsor.legalOf(name)}
    </AppText>
    {links
      .filter(({ url }) => isAllowedLink(url))
      .map(({ label, url }, index) => (
        <LinkRow key={index} text={label} url={url} icon="external-link" color={colors.muted} />
      ))}
  </View>
);

const styles = StyleSheet.create({ legal: { paddingHorizontal: space.card, paddingTop: space.sm } });

export default LegalLinks;
