import { qualityOf } from "@drinking-habit/core/drinks/quality";
import { swapOffers } from "@drinking-habit/core/drinks/swaps";
import { StyleSheet, View } from "react-native";
import { AppText, Card, DrinkPicture, Icon, Note, QualityBadge, Row, Touchable } from "../../../components";
import { colors, space } from "../../../constants/theme";
import useIsLargeText from "../../../hooks/useIsLargeText";
import useSavingText from "../../../hooks/useSavingText";
import { useDrinks } from "../../../state/drinks";
import { useLocale } from "../../../state/locale";

/** Lighter drinks. `onChoose` gets { drink, amountMl }, the amount that the row's saving is for. */
const SwapsCard = ({ drink, amountMl, onChoose }) => {
  const { t, format } = useLocale();
  const savingText = useSavingText();
  const isLargeText = useIsLargeText();
  const offers = swapOffers(drink, amountMl, useDrinks().catalogue);
  if (offers.length === 0) return null;

  return (
    <Card flush title={t.detail.swaps}>
      {offers.map(({ swap, ...offer }) => {
        const saving = savingText(offer.saving, drink, swap);
        const amount = format.ml(offer.amountMl);
        return (
          <Touchable
            key={swap.id}
            label={`${t.detail.logThis}: ${swap.name}, ${amount}, ${t.quality.name[qualityOf(swap)]}, ${saving}`}
            onPress={() => onChoose({ drink: swap, amountMl: offer.amountMl })}
            style={styles.swap}
            testID="swap"
          >
            {!isLargeText && <DrinkPicture drink={swap} />}
            <View style={styles.text}>
              <AppText variant={isLargeText ? "label" : "strong"}>{swap.name}</AppText>
              <Row wrap>
                <Note>{amount}</Note>
                <QualityBadge quality={qualityOf(swap)} variant="small" />
              </Row>
              <AppText variant="small">{saving}</AppText>
            </View>
            <Icon name="plus-circle" tone="accentLight" />
          </Touchable>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  swap: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  text: { flex: 1 },
});

export default SwapsCard;
