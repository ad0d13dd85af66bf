import { wallTimeOf } from "@drinking-habit/core/days";
import { qualityOf } from "@drinking-habit/core/drinks/quality";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { colors, space } from "../../constants/theme";
import useIsLargeText from "../../hooks/useIsLargeText";
import useQuickLog from "../../hooks/useQuickLog";
import { useOpenLogSheet } from "../../state/draft";
import { useDrinks } from "../../state/drinks";
import { useLocale } from "../../state/locale";
import IconButton from "../controls/IconButton";
import Touchable from "../controls/Touchable";
import Row from "../layout/Row";
import AppText from "../text/AppText";
import DrinkPicture from "./DrinkPicture";
import QualityBadge from "./QualityBadge";

/** A logged drink. Its picture shows what the drink holds, its text edits the entry, and its button logs it again. */
const EntryRow = ({ entry, testID }) => {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const openLogSheet = useOpenLogSheet();
  const quickLog = useQuickLog();
  const { drinkOf, findDrink } = useDrinks();
  const { amountMl } = entry;
  const drink = drinkOf(entry);
  const quality = qualityOf(entry);
  const time = wallTimeOf(entry);
  const amount = format.ml(amountMl);
  const isLargeText = useIsLargeText();
  const picture = (
    <Touchable
      label={t.log.detailsOf(drink.name)}
      onPress={() => navigation.navigate("DrinkDetail", { drink, amountMl })}
      style={styles.picture}
    >
      <DrinkPicture drink={drink} />
    </Touchable>
  );
  return (
    <Row spread wrap={isLargeText} gap="xs" style={styles.row}>
      {!isLargeText && picture}
      <Touchable
        label={t.log.editEntryOf(`${drink.name}, ${amount}, ${time}, ${t.quality.name[quality]}`)}
        onPress={() => openLogSheet({ entry, drink })}
        style={[styles.entry, isLargeText && styles.ownLine]}
        testID={testID}
      >
        <AppText variant="strong" style={styles.name}>
          {drink.name}
        </AppText>
        <AppText variant="small" tone="muted">{`${amount} · ${time}`}</AppText>
        <QualityBadge quality={quality} variant="small" />
      </Touchable>
      {isLargeText && picture}
      <IconButton
        icon="rotate-cw"
        tone="accentLight"
        label={t.log.againOf(drink.name, amount)}
        onPress={() => quickLog({ drink: findDrink(drink.id) ?? drink, amountMl })}
        style={styles.again}
        testID="log-again"
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: colors.hairline },
  picture: { justifyContent: "center", marginLeft: -space.xs },
  entry: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: space.sm, paddingVertical: 10 },
  ownLine: { minWidth: "100%", paddingBottom: 0 },
  name: { width: "100%" },
  again: { marginRight: -space.md },
});

export default memo(EntryRow);
