import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { AppText, Chip, Row } from "../../../components";
import { useTextScale } from "../../../device/textScale";
import { useLocale } from "../../../state/locale";

const HELPERS = [
  {
    name: "fromCatalogue",
    icon: "list",
    route: ["PickDrink", { returnTo: "CustomDrink" }],
    testID: "open-catalogue-start",
  },
  { name: "mix", icon: "droplet", route: ["Mix"], testID: "open-mix" },
  { name: "perServing", icon: "coffee", route: ["PerServing"], testID: "open-per-serving" },
  { name: "label", icon: "file-text", route: ["LabelReader"], testID: "open-label-reader" },
];

const Helpers = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const width = { flexBasis: 130 * useTextScale() };
  return (
    <>
      <AppText variant="overline" tone="muted" style={styles.heading}>
        {t.custom.helpers}
      </AppText>
      <Row wrap>
        {HELPERS.map(({ name, icon, route, testID }) => (
          <Chip
            key={name}
            icon={icon}
            label={t.custom.helper[name]}
            onPress={() => navigation.navigate(...route)}
            style={[styles.chip, width]}
            testID={testID}
          />
        ))}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ heading: { marginBottom: -8 }, chip: { flexGrow: 1 } });

export default Helpers;
