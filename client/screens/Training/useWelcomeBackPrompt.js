import { firstMissedDay } from "@drinking-habit/core/coach/coachLine";
import { useNavigation } from "@react-navigation/native";
import { useToday } from "../../state/clock";
import { useLocale } from "../../state/locale";
import { useLastLoggedDay } from "../../state/plan";
import { useTraining } from "../../state/training";

/** Home's prompt for someone who has been away. It stays for the day, also once something is logged. */
const useWelcomeBackPrompt = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const today = useToday();
  const lastDay = useLastLoggedDay();
  const unit = useTraining()?.units.find(({ isToday, isDone }) => isToday && !isDone);
  const day = lastDay && firstMissedDay(lastDay, today);
  if (!day) return null;

  const openUnit = unit && {
    label: t.coach.todaysUnit,
    onPress: () => navigation.navigate("Unit", { unitKey: unit.key }),
    testID: "welcome-unit",
  };
  const fillIn = {
    label: t.coach.fillIn,
    onPress: () => navigation.navigate("Logbook", { view: "day", day }),
    testID: "welcome-fill-in",
  };
  return {
    id: `welcome-back-${lastDay}`,
    icon: "sun",
    staysOpen: true,
    text: t.coach.welcomeBack,
    actions: [openUnit, fillIn].filter(Boolean),
  };
};

export default useWelcomeBackPrompt;
