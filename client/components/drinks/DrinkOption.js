import { qualityOf } from "@drinking-habit/core/drinks/quality";
import { memo } from "react";
import { StyleSheet } from "react-native";
import Touchable from "../controls/Touchable";
import AppText from "../text/AppText";
import QualityBadge from "./QualityBadge";
import { colors, space } from "../../constants/theme";
import { useLocale } from "../../state/locale";

const DrinkOption = ({ drink, onPick }) => {
  const { t } = useLocale();
  const quality = qualityOf(drink);
  return (
    <Touchable
      label={`${drink.name}, ${t.quality.name[quality]}`}
      onPress={() => onPick(drink)}
      style={styles.option}
      testID="drink-option"
    >
      <AppText style={styles.name}>{drink.name}</AppText>
      <QualityBadge quality={quality} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    columnGap: space.md,
    marginHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: "62%" },
});

export default memo(DrinkOption);
