import { minutesOf, spansOf, wakingMinutes } from "@drinking-habit/core/coach/myDay";
import { StyleSheet, View } from "react-native";
import { AppText, Row } from "../../../components";
import { colors, radius } from "../../../constants/theme";

const DOT = 14;
const HOURS = [0, 6, 12, 18, 24];

const percent = (minutes) => `${minutes / 14.4}%`;

/**
 * The calendar day with its waking hours lit, a dot for each of the `marks`, [{ id, time, isKept }], and a needle at
 * the `time`. It only illustrates the text around it.
 */
const DayBar = ({ myDay, marks = [], time }) => (
  <View aria-hidden style={styles.bar}>
    <View style={styles.stage}>
      <View style={styles.track}>
        {spansOf(myDay.wakeTime, wakingMinutes(myDay)).map(([from, to]) => (
          <View key={from} style={[styles.awake, { left: percent(from), width: percent(to - from) }]} />
        ))}
      </View>
      {time && <View style={[styles.needle, { left: percent(minutesOf(time)) }]} />}
      {marks
        .filter((mark) => mark.time)
        .map((mark) => (
          <View
            key={mark.id}
            style={[styles.dot, mark.isKept && styles.kept, { left: percent(minutesOf(mark.time)) }]}
          />
        ))}
    </View>
    <Row spread>
      {HOURS.map((hour) => (
        <AppText key={hour} variant="caption" tone="muted">
          {String(hour).padStart(2, "0")}
        </AppText>
      ))}
    </Row>
  </View>
);

const styles = StyleSheet.create({
  bar: { gap: 2 },
  stage: { height: 28, justifyContent: "center", marginHorizontal: DOT / 2 },
  track: { height: 10, borderRadius: radius.pill, overflow: "hidden", backgroundColor: colors.hairline },
  awake: {
    position: "absolute",
    height: "100%",
    borderRadius: radius.pill,
    backgroundColor: colors.accentHalo,
  },
  needle: {
    position: "absolute",
    width: 2,
    height: 28,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
  dot: {
    position: "absolute",
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.accentLight,
    backgroundColor: colors.card,
  },
  kept: { backgroundColor: colors.accentLight },
});

export default DayBar;
