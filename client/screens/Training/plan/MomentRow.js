import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppText, DrinkPicture, Icon, IconButton, Note, Row, Touchable } from "../../../components";
import { colors, radius, size, space } from "../../../constants/theme";
import useIsLargeText from "../../../hooks/useIsLargeText";
import useQuickLog from "../../../hooks/useQuickLog";
import { useOpenLogSheet } from "../../../state/draft";
import { useLocale } from "../../../state/locale";

/** A tick once it is kept. Until then it logs the drink: at once within its hour, and afterwards through the sheet. */
const TodayMark = ({ moment, status, timing }) => {
  const { t } = useLocale();
  const quickLog = useQuickLog();
  const openLogSheet = useOpenLogSheet();
  const { drink, amountMl, time } = moment;

  if (status === "open" && timing !== "coming") {
    return (
      <IconButton
        icon="plus"
        tone="accentLight"
        label={t.plan.moments.log(moment.cue)}
        onPress={() =>
          timing === "now" ? quickLog({ drink, amountMl }) : openLogSheet({ drink, amountMl, time })
        }
        style={[styles.button, timing === "now" && styles.now]}
        testID="log-moment"
      />
    );
  }
  return (
    <View style={styles.slot}>
      {status === "open" && <Icon name="clock" tone="muted" />}
      {status === "kept" && (
        <View style={styles.tick}>
          <Icon name="check" size={18} tone="onAccent" />
        </View>
      )}
    </View>
  );
};

/** One of `momentWeeks`: when, what and how much, its last seven days, and how it stands today. */
const MomentRow = ({ moment, days, keptCount, dueCount, timing }) => {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { status } = days.at(-1);
  const when = `${moment.time ?? t.plan.moments.anyTime} · ${t.plan.moments.status[status]}`;
  const what = `${format.ml(moment.amountMl)} ${moment.name}`;

  return (
    <Row style={styles.row}>
      <Touchable
        label={[when, moment.cue, what, t.plan.moments.keptInWeek(keptCount, dueCount)].join(", ")}
        onPress={() => navigation.navigate("Moment", { moment })}
        style={styles.body}
        testID="moment-row"
      >
        {!isLargeText && <DrinkPicture drink={moment.drink} size={36} />}
        <View style={styles.text}>
          <AppText variant="label" tone={status === "kept" ? "accentLight" : "muted"} testID="moment-status">
            {when}
          </AppText>
          <AppText variant="strong">{moment.cue}</AppText>
          <Note>{what}</Note>
          {dueCount > 0 && (
            <Row wrap style={styles.week}>
              <Row gap="xs">
                {days.map((day) => (
                  <View key={day.day} style={[styles.dot, styles[day.status]]} />
                ))}
              </Row>
              <AppText variant="caption" tone="muted" testID="moment-week">
                {t.plan.moments.keptOf(keptCount, dueCount)}
              </AppText>
            </Row>
          )}
        </View>
      </Touchable>
      <TodayMark moment={moment} status={status} timing={timing} />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: colors.hairline },
  body: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.sm, paddingVertical: 10 },
  text: { flex: 1 },
  week: { marginTop: space.xs },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  kept: { backgroundColor: colors.accentLight },
  open: { borderWidth: 1.5, borderColor: colors.outline },
  free: { height: 2, backgroundColor: colors.outline },
  slot: { width: size.touch, alignItems: "center" },
  tick: { padding: 7, borderRadius: radius.pill, backgroundColor: colors.accentLight },
  button: { borderWidth: 1, borderColor: colors.outline },
  now: { borderColor: colors.accentLight, backgroundColor: colors.accentWash },
});

export default MomentRow;
