import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Card, FundedBy, Icon, ListRow, Touchable } from "../../components";
import { space } from "../../constants/theme";
import { useContent } from "../../state/content";
import { useLocale } from "../../state/locale";

/** The way to the sponsor from Home. It is the same for everyone, whatever they log. */
const SponsorCard = () => {
  const { t } = useLocale();
  const { sponsor } = useContent();
  const navigation = useNavigation();
  const control = { onPress: () => navigation.navigate("Sponsor"), testID: "open-sponsor" };
  return (
    <Card flush style={styles.card}>
      {sponsor ? (
        <Touchable label={`${t.sponsor.fundedBy} ${sponsor.name}`} style={styles.row} {...control}>
          <FundedBy sponsor={sponsor} style={styles.credit} />
          <Icon name="chevron-right" tone="muted" />
        </Touchable>
      ) : (
        <ListRow icon="heart" title={t.sponsor.title} {...control} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { backgroundColor: "transparent" },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingVertical: space.md },
  credit: { flex: 1 },
});

export default SponsorCard;
