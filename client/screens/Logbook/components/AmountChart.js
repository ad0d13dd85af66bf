import { dailyAmounts } from "@drinking-habit/core/log/statistics";
import { useRef } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Card, Note, Row } from "../../../components";
import { isStrayTap } from "../../../components/controls/lastTap";
import { colors, space } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";
import { useTargets } from "../../../state/profile";
import StackedBars, { Tick } from "./StackedBars";

const HEIGHT = 140;
const MOST_STEPS = 4;

/** Round amounts from the first step up to one that holds `mostMl`. */
const scaleOf = (mostMl) => {
  const stepMl = 500 * 2 ** Math.max(0, Math.ceil(Math.log2(mostMl / MOST_STEPS / 500)));
  return Array.from({ length: Math.ceil(mostMl / stepMl) }, (_, index) => (index + 1) * stepMl);
};

/** Each day's amount by class against that day's target. Tapping a bar opens its day. */
const AmountChart = ({ history: { entries, period, earlierDay }, onOpenDay }) => {
  const { t, format } = useLocale();
  const width = useRef(0);
  const days = dailyAmounts(entries, period, useTargets());
  const targetsMl = days.map(({ targetMl }) => targetMl);
  const scale = scaleOf(Math.max(...targetsMl, ...days.map(({ total }) => total)));
  const topMl = scale.at(-1) * 1.04;
  const isWeek = days.length === 7;
  const daysPerDate = useWindowDimensions().width < 360 ? 14 : 7;
  // Days before the log began were not missed.
  const counted = earlierDay ? days : days.slice(days.findIndex(({ total }) => total > 0));
  const summary = t.logbook.metDays(counted.filter(({ met }) => met).length, counted.length);
  const described = counted.map(
    (day) =>
      `${format.dayAndMonth(day.day)}: ${day.total ? format.number(day.total) : "–"} / ${format.ml(day.targetMl)}`,
  );

  // Four weeks of bars are too narrow to be controls of their own; the list's day headings open the same days.
  const openTapped = (event) => {
    const { locationX, offsetX } = event.nativeEvent;
    const tapped = days[Math.floor(((locationX ?? offsetX) / width.current) * days.length)];
    if (!isStrayTap(event, "chart") && tapped) onOpenDay(tapped.day);
  };

  return (
    <Card title={t.logbook.perDay}>
      <View style={styles.plot}>
        <View aria-hidden style={styles.scale} testID="chart-scale">
          {scale.map((ml) => (
            <Tick key={ml} style={[styles.step, { bottom: (ml * HEIGHT) / topMl - 8 }]}>
              {format.ml(ml)}
            </Tick>
          ))}
        </View>
        <Pressable
          role="img"
          aria-label={`${summary} ${described.join("; ")}`}
          tabIndex={-1}
          onLayout={({ nativeEvent }) => {
            width.current = nativeEvent.layout.width;
          }}
          onPress={openTapped}
          testID="amount-chart"
        >
          <StackedBars bars={days} height={HEIGHT} topMl={topMl} gridMl={scale} targetsMl={targetsMl} />
        </Pressable>
        <View aria-hidden style={styles.axis}>
          {days
            .filter((_, index) => isWeek || index % daysPerDate === 0)
            .map(({ day }) => (
              <Tick key={day} style={isWeek ? styles.weekday : styles.week}>
                {isWeek ? format.weekday(day) : format.dayAndMonth(day)}
              </Tick>
            ))}
        </View>
      </View>
      <Row>
        <View style={styles.targetKey} />
        <Note style={styles.summary}>{summary}</Note>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  plot: { paddingLeft: 56 },
  scale: { position: "absolute", left: -space.lg, width: 50 + space.lg, height: HEIGHT },
  step: { position: "absolute", right: 0 },
  axis: { flexDirection: "row", paddingTop: space.xs },
  week: { flex: 1 },
  weekday: { flex: 1, textAlign: "center" },
  targetKey: { width: 18, height: 2, backgroundColor: colors.text },
  summary: { flex: 1 },
});

export default AmountChart;
