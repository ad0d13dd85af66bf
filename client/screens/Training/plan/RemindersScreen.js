import { Screen } from "../../../components";
import { useLocale } from "../../../state/locale";
import MomentsCard from "./MomentsCard";
import RemindersCard from "./RemindersCard";

const RemindersScreen = () => {
  const { t } = useLocale();
  return (
    <Screen title={t.plan.reminders.title}>
      <RemindersCard />
      <MomentsCard />
    </Screen>
  );
};

export default RemindersScreen;
