import { Screen } from "../../components";
import MissingContent from "../../components/status/MissingContent";
import ReviewNote from "../../components/status/ReviewNote";
import { useLocale } from "../../state/locale";
import { useTraining } from "../../state/training";
import TrainingSummary from "./components/TrainingSummary";
import WeekCard from "./components/WeekCard";

const Weeks = () => {
  const training = useTraining();
  if (!training) return null;
  if (training.units.length === 0) return <MissingContent />;
  return (
    <>
      <TrainingSummary {...training} />
      {training.weeks.map(({ week, units }) => (
        <WeekCard key={week} week={week} units={units} isCurrent={week === training.currentWeek} />
      ))}
      <ReviewNote />
    </>
  );
};

const TrainingScreen = () => (
  <Screen isTab title={useLocale().t.common.tabs.Training}>
    <Weeks />
  </Screen>
);

export default TrainingScreen;
