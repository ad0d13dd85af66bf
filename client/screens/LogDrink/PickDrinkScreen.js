import { useCallback, useState } from "react";
import { Sheet } from "../../components";
import { useLocale } from "../../state/locale";
import DrinkPicker from "../../components/drinks/DrinkPicker";

/** Hands the chosen drink to the screen `returnTo` as its `picked` param. */
const PickDrinkScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  const [query, setQuery] = useState("");
  const { returnTo } = route.params;
  // A copy, so that picking the same drink again is a change too.
  const pick = useCallback(
    (drink) => navigation.popTo(returnTo, { picked: { ...drink } }, { merge: true }),
    [navigation, returnTo],
  );
  return (
    <Sheet title={t.log.chooseDrink}>
      <DrinkPicker query={query} onQueryChange={setQuery} onPick={pick} />
    </Sheet>
  );
};

export default PickDrinkScreen;
