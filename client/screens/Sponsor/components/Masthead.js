import { schemeOf } from "@drinking-habit/core/services/links";
import { shortcutsOf } from "@drinking-habit/core/services/sponsor";
import { StyleSheet, View } from "react-native";
import { AppText, Card, Icon, Row, Touchable } from "../../../components";
import { radius, space } from "../../../constants/theme";
import { useTextScale } from "../../../device/textScale";
import useOpenLink from "../../../hooks/useOpenLink";
import { useLocale } from "../../../state/locale";
import { LINK_ICONS } from "./LinkRow";
import Logo from "../../../components/sponsor/Logo";

// Such as "Betriebskrankenkasse", which does not fit a small phone in the title's size.
const LONG_WORD = /\S{18}/;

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
      <Icon name={LINK_ICONS[scheme]} color={brand.accent} />
      <AppText variant="label">{label}</AppText>
    </Touchable>
  );
};

/** Logo and name on the sponsor's own colour, above the quickest ways to reach it. */
const Masthead = ({ sponsor, brand }) => {
  const { t } = useLocale();
  const isNameCramped = useTextScale() > 1.3 || LONG_WORD.test(sponsor.name);
  const shortcuts = shortcutsOf(sponsor);
  const ink = { color: brand.ink };
  return (
    <Card style={styles.card}>
      <View style={[styles.banner, { backgroundColor: brand.ground }]}>
        <View style={[styles.ripple, styles.outerRipple, { borderColor: brand.shade }]} />
        <View style={[styles.ripple, styles.innerRipple, { borderColor: brand.shade }]} />
        <Logo sponsor={sponsor} size="large" testID="sponsor-logo" />
        <View style={styles.words}>
          <AppText
            variant={isNameCramped ? "heading" : "title"}
            aria-level={2}
            style={ink}
            testID="sponsor-name"
          >
            {sponsor.name}
          </AppText>
          <AppText variant="small" style={ink}>
            {t.sponsor.tagline}
          </AppText>
        </View>
      </View>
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
  banner: { gap: space.lg, paddingHorizontal: space.card, paddingVertical: space.xl, overflow: "hidden" },
  ripple: { position: "absolute", borderRadius: radius.pill, borderWidth: 26 },
  outerRipple: { top: -140, right: -140, width: 320, height: 320 },
  innerRipple: { top: -80, right: -80, width: 200, height: 200 },
  words: { gap: space.xs },
  shortcuts: { padding: space.xs },
  shortcut: { flexGrow: 1, alignItems: "center", gap: 6, padding: space.md },
});

export default Masthead;
