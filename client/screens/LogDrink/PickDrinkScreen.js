import { useCallback } from "react";
import { DrinkPicker, Sheet } from "../../components";
import { useLocale } from "../../state/locale";

/** Hands the chosen drink to the screen `returnTo` as its `picked` param. */
const PickDrinkScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  const { returnTo } = route.params;
  // A copy, so that picking the same drink again is a change too.
  const pick = useCallback(
    (drink) => navigation.popTo(returnTo, { picked: { ...drink } }, { merge: true }),
    [navigation, returnTo],
  );
  return (
    <Sheet title={t.log.chooseDrink}>
      <DrinkPicker onPick={pick} />
    </Sheet>
  );
};

export default PickDrinkScreen;
