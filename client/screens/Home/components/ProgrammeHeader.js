import { PROGRAMME_DAYS, programmeDayOf } from "@drinking-habit/core/learning/programmeDay";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText, IconButton, Row } from "../../../components";
import { colors, radius, space } from "../../../constants/theme";
import useIsLargeText from "../../../hooks/useIsLargeText";
import { useToday } from "../../../state/clock";
import { useLocale } from "../../../state/locale";
import { useProfile } from "../../../state/profile";

const WEEK_STARTS = Array.from({ length: PROGRAMME_DAYS / 7 }, (_, week) => week * 7);

const ProgrammeHeader = () => {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const today = useToday();
  const position = programmeDayOf(useProfile().startDate, today);
  const isNarrow = useWindowDimensions().width < 380;
  const variant = useIsLargeText() ? "label" : isNarrow ? "heading" : "title";
  const shareOf = (weekStart) => Math.max(0, Math.min(1, (position.dayNumber - weekStart) / 7));

  return (
    <View style={styles.header}>
      <Row gap="xs">
        <View style={styles.titles}>
          <AppText variant="small" tone="muted">
            {format.longDay(today)}
          </AppText>
          <AppText variant={variant} role="heading" aria-level={1} testID="programme-day">
            {t.home.phase[position.phase](position)}
          </AppText>
        </View>
        <IconButton
          icon="settings"
          tone="muted"
          label={t.home.settings}
          onPress={() => navigation.navigate("Settings")}
          style={styles.settings}
          testID="open-settings"
        />
      </Row>
      <Row gap="xs">
        {WEEK_STARTS.map((weekStart) => (
          <View key={weekStart} style={styles.week}>
            <View style={[styles.done, { width: `${shareOf(weekStart) * 100}%` }]} />
          </View>
        ))}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingTop: space.md },
  titles: { flex: 1 },
  settings: { marginRight: -space.sm },
  week: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.hairline },
  done: { height: 4, borderRadius: radius.pill, backgroundColor: colors.accent },
});

export default ProgrammeHeader;
