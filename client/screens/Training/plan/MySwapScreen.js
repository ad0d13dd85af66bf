import { Screen } from "../../../components";
import { useLocale } from "../../../state/locale";
import SwapCard from "./SwapCard";

/** Its params may offer a { drink, swap }. */
const MySwapScreen = ({ route }) => {
  const { t } = useLocale();
  return (
    <Screen title={t.plan.swap.title}>
      <SwapCard offered={route.params} />
    </Screen>
  );
};

export default MySwapScreen;
