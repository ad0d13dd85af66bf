import { programmeDayOf } from "@drinking-habit/core/learning/programmeDay";
import { useNavigation } from "@react-navigation/native";
import { useToday } from "../../state/clock";
import { useLocale } from "../../state/locale";
import { useProfile } from "../../state/profile";

/** Offers the finish screen from day 29. */
const useFinishPrompt = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { startDate } = useProfile();
  if (programmeDayOf(startDate, useToday()).phase !== "completed") return null;
  return {
    id: `finish-${startDate}`,
    icon: "award",
    text: t.recap.finish.prompt,
    actions: [
      { label: t.recap.finish.open, onPress: () => navigation.navigate("Finish"), testID: "open-finish" },
    ],
  };
};

export default useFinishPrompt;
