import { StyleSheet, View } from "react-native";
import { AppText, Icon } from "../../../components";
import { colors, fonts, radius, space } from "../../../constants/theme";
import useIsLargeText from "../../../hooks/useIsLargeText";
import { useToday } from "../../../state/clock";
import { useLocale } from "../../../state/locale";
import useMeasureText from "./useMeasureText";

const Mark = ({ status }) => (
  <View style={[styles.mark, styles[status]]}>
    {status === "won" && <Icon name="check" size={18} tone="onAccent" />}
    {status === "missed" && <Icon name="minus" size={16} tone="muted" />}
    {status === "unlogged" && (
      <AppText tone="muted" allowFontScaling={false} style={styles.question}>
        ?
      </AppText>
    )}
  </View>
);

/** Seven judged days. With their `rule`, each shows its value too. */
const DayStrip = ({ days, rule }) => {
  const { t, format } = useLocale();
  const { numberText, valueText } = useMeasureText();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const describe = ({ day, status, isLogged, value }) =>
    `${format.weekday(day)}: ${t.challenges.status[status]}${rule && isLogged ? `, ${valueText(rule, value)}` : ""}`;

  return (
    <View
      accessible
      role="img"
      aria-label={days.map(describe).join("; ")}
      style={styles.strip}
      testID="day-strip"
    >
      {days.map(({ day, status, isLogged, value }) => (
        <View key={day} style={styles.day}>
          <AppText variant="caption" tone={day === today ? "accentLight" : "muted"}>
            {format.weekday(day).slice(0, isLargeText ? 1 : 2)}
          </AppText>
          <Mark status={status} />
          {rule && isLogged && !isLargeText && (
            <AppText variant="caption" tone={status === "won" ? "text" : "muted"} numberOfLines={1}>
              {numberText(rule, value)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: "row", marginHorizontal: -space.xs },
  day: { flex: 1, alignItems: "center", gap: space.xs },
  mark: { width: 32, height: 32, alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  won: { backgroundColor: colors.accentLight },
  missed: { backgroundColor: colors.hairline },
  unlogged: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.outline },
  open: { borderWidth: 2, borderColor: colors.accentLight, backgroundColor: colors.accentWash },
  ahead: { borderWidth: 1, borderColor: colors.outline },
  question: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18 },
});

export default DayStrip;
