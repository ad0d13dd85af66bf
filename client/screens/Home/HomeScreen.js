import { useFocusEffect } from "@react-navigation/native";
import { Deferred, LanguageNotice, Screen } from "../../components";
import { raiseToasts } from "../../components/status/toast";
import DailyQuizCard from "../Knowledge/DailyQuizCard";
import SponsorCard from "../Sponsor/SponsorCard";
import ChallengeCard from "../Training/ChallengeCard";
import DailyTaskCard from "../Training/DailyTaskCard";
import MoreLinks from "./components/MoreLinks";
import ProgrammeHeader from "./components/ProgrammeHeader";
import Prompt from "./components/Prompt";
import QuickLog from "./components/QuickLog";
import TodayCard from "./components/TodayCard";
import TodayEntries from "./components/TodayEntries";

const HomeScreen = () => {
  useFocusEffect(raiseToasts);
  return (
    <Screen isTab>
      <ProgrammeHeader />
      <TodayCard />
      <QuickLog />
      <Deferred>
        {() => (
          <>
            <Prompt />
            <LanguageNotice />
            <DailyTaskCard />
            <ChallengeCard />
            <TodayEntries />
            <DailyQuizCard />
            <MoreLinks />
            <SponsorCard />
          </>
        )}
      </Deferred>
    </Screen>
  );
};

export default HomeScreen;
