import { QUALITIES } from "@drinking-habit/core/drinks/quality";
import { dailyAmounts } from "@drinking-habit/core/log/statistics";
import { useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { Card, Note } from "../../../components";
import { Path, Svg } from "react-native-svg";
import { colors, fonts, space } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";
import { useTargets } from "../../../state/profile";

const HEIGHT = 140;
const SLOT = 10;
const BAR = 6.4;

/** One path per class and one for the targets, in a box SLOT wide for each day. */
const pathsOf = (days, topMl) => {
  const y = (ml) => (HEIGHT - (ml * HEIGHT) / topMl).toFixed(1);
  const paths = { green: "", yellow: "", red: "", target: "" };
  days.forEach((day, index) => {
    let base = 0;
    for (const quality of QUALITIES.filter((name) => day[name] > 0)) {
      paths[quality] +=
        `M${index * SLOT + (SLOT - BAR) / 2} ${y(base)}h${BAR}V${y(base + day[quality])}h${-BAR}z`;
      base += day[quality];
    }
    paths.target += `${index === 0 ? "M0 " : "V"}${y(day.targetMl)}h${SLOT}`;
  });
  return paths;
};

/** Each day's amount by class against that day's target. Tapping a bar opens its day. */
const AmountChart = ({ entries, period, firstLoggedDay, onOpenDay }) => {
  const { t, format } = useLocale();
  const days = dailyAmounts(entries, period, useTargets());
  const [width, setWidth] = useState(0);
  const paths = pathsOf(days, 1.08 * Math.max(...days.flatMap(({ total, targetMl }) => [total, targetMl])));
  const isWeek = days.length === 7;
  // Days before the log began were not missed.
  const counted = days.filter(({ day }) => day >= firstLoggedDay);
  const summary = t.logbook.metDays(counted.filter(({ met }) => met).length, counted.length);
  const described = counted.map(
    (day) => `${format.dayAndMonth(day.day)}: ${format.number(day.total)} / ${format.ml(day.targetMl)}`,
  );

  // Four weeks of bars are too narrow to be controls of their own; the list's day headings open the same days.
  const openTapped = ({ nativeEvent }) => {
    const day = days[Math.floor(((nativeEvent.locationX ?? nativeEvent.offsetX) / width) * days.length)];
    if (day) onOpenDay(day.day);
  };

  return (
    <Card title={t.logbook.perDay}>
      <View>
        <Pressable
          role="img"
          aria-label={`${summary} ${described.join("; ")}`}
          tabIndex={-1}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onPress={openTapped}
          style={styles.plot}
          testID="amount-chart"
        >
          <Svg
            width="100%"
            height={HEIGHT}
            viewBox={`0 0 ${days.length * SLOT} ${HEIGHT}`}
            preserveAspectRatio="none"
            pointerEvents="none"
          >
            {QUALITIES.map((quality) => (
              <Path key={quality} d={paths[quality]} fill={colors[quality]} />
            ))}
            <Path
              d={paths.target}
              fill="none"
              stroke={colors.text}
              strokeWidth={1.5}
              vectorEffect="non-scaling-stroke"
            />
          </Svg>
        </Pressable>
        <View aria-hidden style={styles.axis}>
          {days
            .filter((_, index) => isWeek || index % 7 === 0)
            .map(({ day }) => (
              <Text key={day} allowFontScaling={false} style={[styles.tick, isWeek && styles.centred]}>
                {isWeek ? format.weekday(day) : format.dayAndMonth(day)}
              </Text>
            ))}
        </View>
      </View>
      <Note>{`${summary} ${t.logbook.chartHint(format.ml(days.at(-1).targetMl))}`}</Note>
    </Card>
  );
};

const styles = StyleSheet.create({
  plot: { borderBottomWidth: 1, borderBottomColor: colors.outline },
  axis: { flexDirection: "row", paddingTop: space.xs },
  tick: { flex: 1, fontFamily: fonts.regular, fontSize: 12, color: colors.muted },
  centred: { textAlign: "center" },
});

export default AmountChart;
