import { QUALITIES } from "@drinking-habit/core/drinks/quality";
import { StyleSheet, Text } from "react-native";
import { Path, Svg } from "react-native-svg";
import { colors, fonts } from "../../../constants/theme";

const SLOT = 10;
const BAR = 6.4;

/** A label on an axis. It keeps its size, since the chart has a text alternative. */
export const Tick = ({ style, children }) => (
  <Text allowFontScaling={false} style={[styles.tick, style]}>
    {children}
  </Text>
);

/** A bar by class for each of `bars`, with `topMl` at the top edge, hairlines at `gridMl` and a line through `targetsMl`. */
const StackedBars = ({ bars, height, topMl, gridMl = [], targetsMl }) => {
  const width = bars.length * SLOT;
  const y = (ml) => (height - (ml * height) / topMl).toFixed(1);
  const paths = { green: "", yellow: "", red: "" };
  bars.forEach((bar, index) => {
    let base = 0;
    for (const quality of QUALITIES.filter((name) => bar[name] > 0)) {
      paths[quality] +=
        `M${index * SLOT + (SLOT - BAR) / 2} ${y(base)}h${BAR}V${y(base + bar[quality])}h${-BAR}z`;
      base += bar[quality];
    }
  });

  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="none"
      pointerEvents="none"
    >
      <Path d={gridMl.map((ml) => `M0 ${y(ml)}h${width}`).join("")} stroke={colors.hairline} />
      {QUALITIES.map((quality) => (
        <Path key={quality} d={paths[quality]} fill={colors[quality]} />
      ))}
      <Path d={`M0 ${height - 0.5}h${width}`} stroke={colors.outline} />
      {targetsMl && (
        <Path
          d={targetsMl.map((ml, index) => `${index === 0 ? "M0 " : "V"}${y(ml)}h${SLOT}`).join("")}
          fill="none"
          stroke={colors.text}
          strokeWidth={1.5}
          vectorEffect="non-scaling-stroke"
        />
      )}
    </Svg>
  );
};

const styles = StyleSheet.create({
  tick: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, color: colors.muted },
});

export default StackedBars;
