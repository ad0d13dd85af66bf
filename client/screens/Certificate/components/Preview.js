import { WAVES } from "@drinking-habit/core/services/certificatePage";
import { paperColoursOf } from "@drinking-habit/core/services/letterhead";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { AppText, Logo } from "../../../components";
import { colors, radius, space, type } from "../../../constants/theme";
import useIsLargeText from "../../../hooks/useIsLargeText";
import { useLocale } from "../../../state/locale";

/** The certificate in small, with the name as it is typed. Until it is earned it has no figures. */
const Preview = ({ sponsor, name, from, to, doneCount, unitCount }) => {
  const texts = useLocale().t.certificate;
  const paper = paperColoursOf(sponsor);
  // In large text it would push the form several screens down.
  if (useIsLargeText()) return null;
  return (
    <View style={styles.sheet} testID="certificate-preview">
      <View style={styles.words}>
        <View style={styles.logo}>
          <Logo sponsor={sponsor} size="bare" />
        </View>
        <AppText variant="button" centred style={{ color: paper.accent }}>
          {texts.page.title}
        </AppText>
        <AppText
          centred
          style={[styles.name, { color: name ? paper.text : paper.muted, borderColor: paper.accent }]}
        >
          {name ?? texts.name}
        </AppText>
        {from && (
          <AppText variant="caption" centred style={{ color: paper.muted }}>
            {`${texts.page.countOf(doneCount, unitCount)}\n${from} – ${to}`}
          </AppText>
        )}
      </View>
      <Svg width="100%" height={44} viewBox="0 242 200 32" preserveAspectRatio="none" aria-hidden>
        {WAVES.map(({ d, opacity }) => (
          <Path key={d} d={d} opacity={opacity} fill={paper.brand} />
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  sheet: { borderRadius: radius.card, overflow: "hidden", backgroundColor: colors.paper },
  words: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.card, paddingBottom: space.sm },
  logo: { alignItems: "center" },
  name: { ...type.title, fontFamily: type.body.fontFamily, paddingVertical: space.xs, borderBottomWidth: 1 },
});

export default Preview;
