import { COLOURS, pictureOf, VESSELS } from "@drinking-habit/core/drinks/pictures";
import { StyleSheet, View } from "react-native";
import { AppText, DrinkPicture, Touchable } from "../../../components";
import { colors, liquids, radius, space } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";

const Swatch = ({ colour }) => {
  const [backgroundColor, borderColor] = liquids[colour];
  return <View style={[styles.swatch, { backgroundColor, borderColor }]} />;
};

/** Calls `onChange({ vessel })` or `onChange({ colour })`. Until then the drink's ingredients suggest both. */
const PictureChoice = ({ drink, onChange }) => {
  const { t } = useLocale();
  const picture = pictureOf(drink);

  return Object.entries({ vessel: VESSELS, colour: COLOURS }).map(([part, options]) => (
    <View key={part} style={styles.part}>
      <AppText variant="label">{t.custom.picture[part]}</AppText>
      <View role="radiogroup" aria-label={t.custom.picture[part]} style={styles.options}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            label={t.custom[part][option]}
            aria-checked={option === picture[part]}
            onPress={() => onChange({ [part]: option })}
            style={[styles.option, styles[part], option === picture[part] && styles.chosen]}
            testID={`${part}-${option}`}
          >
            {part === "vessel" ? (
              <DrinkPicture drink={{ ...picture, vessel: option }} />
            ) : (
              <Swatch colour={option} />
            )}
          </Touchable>
        ))}
      </View>
    </View>
  ));
};

const styles = StyleSheet.create({
  part: { gap: space.xs },
  options: { flexDirection: "row", flexWrap: "wrap" },
  option: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: "transparent",
  },
  vessel: { width: "16.6%", height: 54 },
  colour: { width: "14.2%" },
  chosen: { borderColor: colors.accentLight, backgroundColor: colors.accentWash },
  swatch: { width: 28, height: 28, borderRadius: radius.pill, borderWidth: 1.5 },
});

export default PictureChoice;
