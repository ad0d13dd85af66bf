import { StyleSheet, useWindowDimensions, View } from "react-native";
import { radius, space } from "../../constants/theme";
import { useTextScale } from "../../device/textScale";
import AppText from "../text/AppText";
import { brandOf } from "./brand";
import Logo from "./Logo";

// About what a letter takes in the title's size, and what the margins take of the window.
const [LETTER_WIDTH, MARGINS] = [13, 70];

/** Logo, name and one line on the sponsor's own colour. */
const SponsorBanner = ({ sponsor, line, style, testID }) => {
  const brand = brandOf(sponsor);
  const room = useWindowDimensions().width - MARGINS;
  const fitsAsTitle = sponsor.name.length * LETTER_WIDTH * useTextScale() <= room;
  const ink = { color: brand.ink };
  return (
    <View style={[styles.banner, { backgroundColor: brand.ground }, style]} testID={testID}>
      <View style={[styles.ripple, styles.outerRipple, { borderColor: brand.shade }]} />
      <View style={[styles.ripple, styles.innerRipple, { borderColor: brand.shade }]} />
      <Logo sponsor={sponsor} size="large" testID="sponsor-logo" />
      <View>
        <AppText variant={fitsAsTitle ? "title" : "heading"} aria-level={2} style={ink} testID="sponsor-name">
          {sponsor.name}
        </AppText>
        <AppText variant="small" style={ink}>
          {line}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { gap: space.md, padding: space.card, overflow: "hidden" },
  ripple: { position: "absolute", borderRadius: radius.pill, borderWidth: 26 },
  outerRipple: { top: -150, right: -140, width: 320, height: 320 },
  innerRipple: { top: -90, right: -80, width: 200, height: 200 },
});

export default SponsorBanner;
