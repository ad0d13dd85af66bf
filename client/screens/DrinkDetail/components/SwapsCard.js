import { qualityOf } from "@drinking-habit/core/quality";
import { savingOf, swapsFor } from "@drinking-habit/core/swaps";
import { StyleSheet } from "react-native";
import { Card, ListRow, Note, QualityBadge } from "../../../components";
import { space } from "../../../constants/theme";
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
          <ListRow
            key={swap.id}
            divided
            title={swap.name}
            subtitle={saving}
            label={`${swap.name}, ${saving}, ${t.quality.name[qualityOf(swap)]}`}
            trailing={<QualityBadge quality={qualityOf(swap)} />}
            onPress={() => onChoose(swap)}
            testID="swap"
          />
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({ intro: { paddingBottom: space.md } });

export default SwapsCard;
