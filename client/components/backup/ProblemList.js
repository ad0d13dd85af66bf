import { PROBLEMS_MAX } from "@drinking-habit/core/log/backup/readLog";
import { useState } from "react";
import { View } from "react-native";
import { AppText, Button } from "..";
import { useLocale } from "../../state/locale";
import { describeProblem } from "./describeProblem";

const SHOWN_AT_FIRST = 5;

const ProblemList = ({ problems }) => {
  const locale = useLocale();
  const { t } = locale;
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? problems : problems.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      {shown.map((problem, index) => {
        const { place, cause } = describeProblem(problem, locale);
        return (
          <View key={index} accessible testID="restore-problem">
            {place !== "" && <AppText variant="label">{place}</AppText>}
            <AppText variant="small">{cause}</AppText>
          </View>
        );
      })}
      {shown.length < problems.length && (
        <Button
          kind="quiet"
          label={t.backup.showMore(problems.length - shown.length)}
          onPress={() => setShowsAll(true)}
          testID="more-problems"
        />
      )}
      {shown.length === PROBLEMS_MAX && <AppText variant="small">{t.backup.furtherProblems}</AppText>}
    </>
  );
};

export default ProblemList;
