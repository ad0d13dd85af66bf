import { Screen } from "../../components";
import { later } from "../../navigation/later";
import MoreLinks from "./components/MoreLinks";
import ProgrammeHeader from "./components/ProgrammeHeader";
import QuickLog from "./components/QuickLog";
import TodayCard from "./components/TodayCard";
import TodayEntries from "./components/TodayEntries";

const SponsorCard = later("SponsorCard", { isSilent: true });
const DailyTaskCard = later("DailyTaskCard", { isSilent: true });
const DailyQuizCard = later("DailyQuizCard", { isSilent: true });

const HomeScreen = () => (
  <Screen isTab>
    <ProgrammeHeader />
    <TodayCard />
    <QuickLog />
    <DailyTaskCard />
    <TodayEntries />
    <DailyQuizCard />
    <MoreLinks />
    <SponsorCard />
  </Screen>
);

export default HomeScreen;
