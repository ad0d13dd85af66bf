import {
  decidingIngredients,
  qualityOf,
  RED_ABOVE,
  roundKeepingClass,
} from "@drinking-habit/core/drinks/quality";
import { StyleSheet, View } from "react-native";
import { qualityWash, radius, space } from "../../constants/theme";
import { useLocale } from "../../state/locale";
import AppText from "../text/AppText";
import QualityBadge from "./QualityBadge";
import Row from "../layout/Row";

/** A drink's class with the values that decided it, each against its threshold. */
const QualityVerdict = ({ drink, action, testID }) => {
  const { t, format } = useLocale();
  const quality = qualityOf(drink);
  const reasons = decidingIngredients(drink).map((ingredient) =>
    ingredient === "sweetener"
      ? t.quality.hasSweetener
      : t.quality.reason[quality][ingredient](
          format.number(roundKeepingClass(drink[ingredient]), 2),
          RED_ABOVE[ingredient],
        ),
  );
  return (
    <View style={[styles.verdict, { backgroundColor: qualityWash[quality] }]}>
      <Row spread wrap>
        <QualityBadge quality={quality} variant="button" testID={testID} />
        {action}
      </Row>
      <AppText variant="small" aria-live="polite">
        {reasons.join(" ") || t.quality.isPure}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  verdict: { gap: space.xs, padding: space.md, borderRadius: radius.control },
});

export default QualityVerdict;
