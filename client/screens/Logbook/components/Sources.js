import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppText, DrinkPicture, Icon, Note, Touchable } from "../../../components";
import { space } from "../../../constants/theme";
import useIsLargeText from "../../../hooks/useIsLargeText";
import { useDrinks } from "../../../state/drinks";
import { useLocale } from "../../../state/locale";
import { useReferences } from "../../../state/plan";

/** The drinks that brought a substance. Each opens its detail, which has its swaps. */
const Sources = ({ sources, substance }) => {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const references = useReferences();
  const { drinkOf } = useDrinks();
  const isLargeText = useIsLargeText();
  return (
    <View>
      {sources.map((source) => {
        const drink = drinkOf(source);
        const amount = format.substance(substance, source.amount, references);
        const volume = format.ml(source.totalMl);
        return (
          <Touchable
            key={drink.id}
            label={t.log.detailsOf(`${drink.name}, ${volume}, ${amount}`)}
            onPress={() => navigation.navigate("DrinkDetail", { drink, amountMl: source.amountMl })}
            style={styles.source}
            testID="intake-source"
          >
            {!isLargeText && <DrinkPicture drink={drink} size={36} />}
            <View style={isLargeText ? styles.ownLine : styles.name}>
              <AppText variant="label">{drink.name}</AppText>
              <Note variant="caption">{volume}</Note>
            </View>
            <AppText variant="label">{amount}</AppText>
            <Icon name="chevron-right" size={16} tone="muted" />
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  source: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.xs,
    paddingVertical: 6,
  },
  name: { flex: 1 },
  ownLine: { width: "100%" },
});

export default Sources;
