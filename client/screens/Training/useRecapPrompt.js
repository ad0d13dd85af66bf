import { weeksOver } from "@drinking-habit/core/learning/programmeDay";
import { useNavigation } from "@react-navigation/native";
import { useToday } from "../../state/clock";
import { useLocale } from "../../state/locale";
import { useProfile } from "../../state/profile";

/** Offers the recap of the week that ended last. */
const useRecapPrompt = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { startDate } = useProfile();
  const week = weeksOver(startDate, useToday());
  if (week === 0) return null;
  return {
    id: `recap-${startDate}-${week}`,
    icon: "bar-chart-2",
    text: t.recap.prompt(week),
    actions: [{ label: t.recap.open, onPress: () => navigation.navigate("Recap"), testID: "open-recap" }],
  };
};

export default useRecapPrompt;
