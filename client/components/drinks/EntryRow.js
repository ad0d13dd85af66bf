import { wallTimeOf } from "@drinking-habit/core/days";
import { qualityOf } from "@drinking-habit/core/drinks/quality";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { colors, space } from "../../constants/theme";
import { useOpenLogSheet } from "../../state/draft";
import { useDrinks } from "../../state/drinks";
import { useLocale } from "../../state/locale";
import AppText from "../text/AppText";
import IconButton from "../controls/IconButton";
import QualityBadge from "./QualityBadge";
import Row from "../layout/Row";
import Touchable from "../controls/Touchable";

/** A logged drink. Tapping it edits the entry; the button beside it shows what the drink holds. */
const EntryRow = ({ entry, testID }) => {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const openLogSheet = useOpenLogSheet();
  const drink = useDrinks().drinkOf(entry);
  const quality = qualityOf(entry);
  const time = wallTimeOf(entry);
  const amount = format.ml(entry.amountMl);
  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        label={t.log.editEntryOf(`${drink.name}, ${amount}, ${t.quality.name[quality]}, ${time}`)}
        onPress={() => openLogSheet({ entry, drink })}
        style={styles.entry}
        testID={testID}
      >
        <Row spread wrap gap="xs">
          <AppText variant="strong" style={styles.name}>
            {drink.name}
          </AppText>
          <AppText variant="strong">{amount}</AppText>
        </Row>
        <Row spread wrap>
          <QualityBadge quality={quality} variant="small" />
          <AppText variant="small" tone="muted">
            {time}
          </AppText>
        </Row>
      </Touchable>
      <IconButton
        icon="info"
        tone="muted"
        label={t.log.detailsOf(drink.name)}
        onPress={() => navigation.navigate("DrinkDetail", { drink, amountMl: entry.amountMl })}
        style={styles.details}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: colors.hairline },
  entry: { flex: 1, paddingVertical: 10 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: "60%" },
  details: { marginRight: -space.md },
});

export default memo(EntryRow);
