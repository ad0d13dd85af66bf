import { UNLOCK_PERCENT } from "@drinking-habit/core/learning/quiz";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppText, Card, MissingContent, ProgressBar, StepRow } from "../../../components";
import { space } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";
import { useQuiz } from "../../../state/quiz";

const statusOf = ({ isUnlocked, solved, needed, total }) => {
  if (!isUnlocked) return "locked";
  if (solved === total) return "done";
  return solved >= needed ? "open" : "current";
};

const LevelList = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const quiz = useQuiz();
  if (!quiz) return null;
  if (quiz.levels.length === 0) return <MissingContent />;

  return (
    <>
      <AppText variant="small" tone="muted">
        {t.quiz.rule(UNLOCK_PERCENT)}
      </AppText>
      <Card flush>
        {quiz.levels.map((standing, index) => (
          <StepRow
            key={standing.level}
            divided={index > 0}
            title={t.quiz.level(standing.level)}
            subtitle={standing.isUnlocked ? t.quiz.solved(standing) : t.quiz.locked(quiz.levels[index - 1])}
            status={statusOf(standing)}
            onPress={() => navigation.navigate("QuizLevel", { level: standing.level })}
            testID="level-row"
          >
            {standing.isUnlocked && (
              <View style={styles.progress}>
                <ProgressBar share={standing.solved / standing.total} />
              </View>
            )}
          </StepRow>
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({ progress: { paddingTop: space.xs } });

export default LevelList;
