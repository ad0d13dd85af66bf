import { qualityOf } from "@drinking-habit/core/drinks/quality";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../constants/theme";
import useIsLargeText from "../../hooks/useIsLargeText";
import { useLocale } from "../../state/locale";
import Row from "../layout/Row";
import AppText from "../text/AppText";
import Icon from "../text/Icon";
import DrinkPicture from "./DrinkPicture";
import QualityBadge from "./QualityBadge";

const Tile = ({ drink, name = drink.name }) => {
  const isLargeText = useIsLargeText();
  return (
    <Row style={styles.tile}>
      {drink && !isLargeText && <DrinkPicture drink={drink} size={52} />}
      <View style={styles.text}>
        <AppText variant={isLargeText ? "label" : "strong"}>{name}</AppText>
        {drink && <QualityBadge quality={qualityOf(drink)} variant="small" />}
      </View>
    </Row>
  );
};

/** A drink and the better one that takes its place. The `old` drink may be gone, and only its name left. */
const SwapPair = ({ old, oldName = old.name, better, testID }) => {
  const { t } = useLocale();
  return (
    <View accessible role="img" aria-label={t.plan.swap.instead(better.name, oldName)} testID={testID}>
      <Tile drink={old} name={oldName} />
      <View style={styles.arrow}>
        <Icon name="arrow-down" size={16} tone="accentLight" />
      </View>
      <Tile drink={better} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.night },
  text: { flex: 1 },
  arrow: {
    zIndex: 1,
    alignSelf: "center",
    marginVertical: -10,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
});

export default SwapPair;
