import { initialsOf, isEmbeddedPicture } from "@drinking-habit/core/services/sponsor";
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { colors, fonts, radius, space } from "../../constants/theme";
import { useLocale } from "../../state/locale";
import { brandOf } from "./brand";

const PLATES = {
  large: { height: 68, maxWidth: 212, padding: 10, borderRadius: radius.control },
  small: { height: 44, maxWidth: 104, padding: 6, borderRadius: 10 },
  bare: { height: 40, maxWidth: 160, padding: 0, borderWidth: 0 },
};

const Plate = ({ sponsor, size, testID }) => {
  const { t } = useLocale();
  const [proportion, setProportion] = useState(1);
  const [isBroken, setIsBroken] = useState(false);
  const plate = PLATES[size];
  const inside = plate.height - 2 * plate.padding;
  const showsLogo = isEmbeddedPicture(sponsor.logoUrl) && !isBroken;
  const initials = initialsOf(sponsor.name);
  // Beside a smaller plate the name says it all.
  const announced =
    size === "large"
      ? { accessible: true, role: "img", "aria-label": t.sponsor.logoOf(sponsor.name) }
      : { "aria-hidden": true };

  return (
    <View
      style={[styles.plate, plate, { width: inside * proportion + 2 * plate.padding }]}
      testID={testID}
      {...announced}
    >
      {showsLogo ? (
        <Image
          source={{ uri: sponsor.logoUrl }}
          accessibilityLabel=""
          contentFit="contain"
          // The database holds the logo. A copy on disk would outlive "delete all".
          cachePolicy="none"
          onLoad={({ source }) =>
            setProportion(source.height > 0 ? Math.max(1, source.width / source.height) : 1)
          }
          onError={() => setIsBroken(true)}
          style={styles.picture}
        />
      ) : (
        <Text
          allowFontScaling={false}
          style={[
            styles.initials,
            { fontSize: inside / Math.max(2, initials.length), color: brandOf(sponsor).onPaper },
          ]}
        >
          {initials}
        </Text>
      )}
    </View>
  );
};

/** The logo on a white plate that takes its proportions, or initials if it is missing or broken. */
const Logo = (props) => <Plate key={props.sponsor.logoUrl} {...props} />;

const styles = StyleSheet.create({
  // The edge sets the plate off from a brand colour that is nearly white.
  plate: {
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.text,
    backgroundColor: colors.paper,
  },
  picture: { flex: 1 },
  initials: { marginHorizontal: -space.xs, fontFamily: fonts.extrabold, textAlign: "center" },
});

export default Logo;
