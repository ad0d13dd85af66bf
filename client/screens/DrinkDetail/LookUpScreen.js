import { useCallback } from "react";
import { DrinkPicker, IconButton, Screen } from "../../components";
import { useLocale } from "../../state/locale";

/** Any drink's detail, without logging it. */
const LookUpScreen = ({ navigation }) => {
  const { t } = useLocale();
  const openDetail = useCallback(
    (drink, match) => navigation.navigate("DrinkDetail", { drink, amountMl: match?.amountMl }),
    [navigation],
  );
  const compareButton = (
    <IconButton
      icon="columns"
      label={t.detail.compare}
      onPress={() => navigation.navigate("Compare")}
      testID="open-compare"
    />
  );
  return (
    <Screen title={t.detail.lookUp} action={compareButton} scrolls={false}>
      <DrinkPicker onPick={openDetail} />
    </Screen>
  );
};

export default LookUpScreen;
