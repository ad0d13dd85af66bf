import { qualityOf } from "@drinking-habit/core/drinks/quality";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../state/locale";
import Row from "../layout/Row";
import AppText from "../text/AppText";
import Icon from "../text/Icon";
import DrinkPicture from "./DrinkPicture";
import QualityBadge from "./QualityBadge";

const Side = ({ drink, name = drink.name }) => (
  <View style={styles.side}>
    {drink && <DrinkPicture drink={drink} size={64} />}
    <AppText variant="label" centred style={styles.name}>
      {name}
    </AppText>
    {drink && <QualityBadge quality={qualityOf(drink)} variant="small" />}
  </View>
);

/** A drink and the better one that takes its place. The `old` drink may be gone, and only its name left. */
const SwapPair = ({ old, oldName = old.name, better, testID }) => {
  const { t } = useLocale();
  return (
    <Row accessible role="img" aria-label={t.plan.swap.instead(better.name, oldName)} testID={testID}>
      <Side drink={old} name={oldName} />
      <Icon name="arrow-right" tone="accentLight" />
      <Side drink={better} />
    </Row>
  );
};

const styles = StyleSheet.create({
  side: { flex: 1, alignSelf: "flex-start", alignItems: "center", gap: 2 },
  name: { maxWidth: "100%" },
});

export default SwapPair;
