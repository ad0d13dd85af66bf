import { ScrollView, StyleSheet, View } from "react-native";
import { Choices, LanguageNotice, Screen } from "../../components";
import { space } from "../../constants/theme";
import { useRuns } from "../../state/challenges";
import { useLocale } from "../../state/locale";
import ChallengesView from "./challenges/ChallengesView";
import PlanView from "./plan/PlanView";
import UnitsView from "./units/UnitsView";

const VIEWS = ["units", "plan", "challenges"];

const TrainingScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  const view = route.params?.view ?? "units";
  const latestRunId = useRuns()?.[0]?.id;

  return (
    <Screen isTab scrolls={false} title={t.common.tabs.Training}>
      <View style={styles.switch}>
        <Choices
          label={t.training.viewsLabel}
          options={VIEWS.map((value) => ({ value, label: t.training.views[value], testID: `view-${value}` }))}
          value={view}
          onChange={(value) => navigation.setParams({ view: value })}
        />
      </View>
      <ScrollView
        // Another view begins at the top, and so does a challenge that was just started.
        key={view === "challenges" ? latestRunId : view}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <LanguageNotice />
        {view === "units" && <UnitsView />}
        {view === "plan" && <PlanView />}
        {view === "challenges" && <ChallengesView />}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  switch: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm, paddingBottom: 40 },
});

export default TrainingScreen;
