import { Screen } from "../../components";
import MoreLinks from "./components/MoreLinks";
import ProgrammeHeader from "./components/ProgrammeHeader";
import QuickLog from "./components/QuickLog";
import TodayCard from "./components/TodayCard";
import TodayEntries from "./components/TodayEntries";

const HomeScreen = () => (
  <Screen isTab>
    <ProgrammeHeader />
    <TodayCard />
    <QuickLog />
    <TodayEntries />
    <MoreLinks />
  </Screen>
);

export default HomeScreen;
