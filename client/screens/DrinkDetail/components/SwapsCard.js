import { qualityOf } from "@drinking-habit/core/drinks/quality";
import { savingOf, swapsFor } from "@drinking-habit/core/drinks/swaps";
import { StyleSheet } from "react-native";
import { AppText, Card, Note, QualityBadge, Row, Touchable } from "../../../components";
import { colors, space } from "../../../constants/theme";
import useSavingText from "../../../hooks/useSavingText";
import { useDrinks } from "../../../state/drinks";
import { useLocale } from "../../../state/locale";

const SwapsCard = ({ drink, amountMl, onChoose }) => {
  const { t, format } = useLocale();
  const savingText = useSavingText();
  const swaps = swapsFor(drink, useDrinks().catalogue);
  if (swaps.length === 0) return null;

  return (
    <Card flush title={t.detail.swaps}>
      <Note style={styles.intro}>{t.detail.swapsIntro(format.ml(amountMl))}</Note>
      {swaps.map((swap) => {
        const saving = savingText(savingOf(drink, swap, amountMl), drink, swap);
        return (
          <Touchable
            key={swap.id}
            label={`${swap.name}, ${t.quality.name[qualityOf(swap)]}, ${saving}`}
            onPress={() => onChoose(swap)}
            style={styles.swap}
            testID="swap"
          >
            <Row spread wrap gap="xs">
              <AppText variant="strong" style={styles.name}>
                {swap.name}
              </AppText>
              <QualityBadge quality={qualityOf(swap)} />
            </Row>
            <Note>{saving}</Note>
          </Touchable>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  intro: { paddingBottom: space.md },
  swap: { paddingVertical: 10, borderTopWidth: 1, borderTopColor: colors.hairline },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: "62%" },
});

export default SwapsCard;
