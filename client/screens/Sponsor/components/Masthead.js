import { schemeOf } from "@drinking-habit/core/services/links";
import { shortcutsOf } from "@drinking-habit/core/services/sponsor";
import { StyleSheet } from "react-native";
import { AppText, Card, Icon, Row, SponsorBanner, Touchable } from "../../../components";
import { space } from "../../../constants/theme";
import useOpenLink from "../../../hooks/useOpenLink";
import { useLocale } from "../../../state/locale";
import { LINK_ICONS } from "./LinkRow";

const Shortcut = ({ link, brand }) => {
  const { t } = useLocale();
  const openLink = useOpenLink();
  const scheme = schemeOf(link.url);
  const label = t.sponsor.shortcut[scheme];
  return (
    <Touchable
      label={`${label}: ${link.text}`}
      onPress={() => openLink(link.url)}
      style={styles.shortcut}
      testID={`sponsor-${scheme}`}
    >
      <Icon name={LINK_ICONS[scheme]} size={18} color={brand.accent} />
      <AppText variant="label">{label}</AppText>
    </Touchable>
  );
};

/** Logo and name on the sponsor's own colour, above the quickest ways to reach it. */
const Masthead = ({ sponsor, brand }) => {
  const { t } = useLocale();
  const shortcuts = shortcutsOf(sponsor);
  return (
    <Card style={styles.card}>
      <SponsorBanner sponsor={sponsor} line={t.sponsor.tagline} />
      {shortcuts.length > 0 && (
        <Row wrap gap="xs" style={styles.shortcuts}>
          {shortcuts.map((link) => (
            <Shortcut key={link.url} link={link} brand={brand} />
          ))}
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  shortcuts: { paddingHorizontal: space.xs, paddingVertical: 2 },
  shortcut: { flexGrow: 1, flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
});

export default Masthead;
