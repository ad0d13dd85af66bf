import { QUALITIES } from "@drinking-habit/core/drinks/quality";
import { StyleSheet, Text, View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { colors, fonts } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";

const RADIUS = 45;
const LENGTH = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: 50, cy: 50, r: RADIUS, fill: "none", strokeWidth: 9 };

/** Today's amount against the target, split by class. Past the target the full ring shows the shares. */
const AmountRing = ({ volumes, targetMl, diameter }) => {
  const { t, format } = useLocale();
  const whole = Math.max(targetMl, volumes.total);
  const classes = QUALITIES.map(
    (quality) => `${t.quality.name[quality]} ${format.ml(volumes[quality])}`,
  ).join(", ");

  // Each arc runs from the top to its class's end, and the better classes are drawn over the others.
  const arcs = QUALITIES.map((quality, index) => ({
    quality,
    endMl: QUALITIES.slice(0, index + 1).reduce((sum, earlier) => sum + volumes[earlier], 0),
  }))
    .filter(({ quality }) => volumes[quality] > 0)
    .reverse();

  return (
    <View
      accessible
      role="img"
      aria-label={t.home.ring(format.ml(volumes.total), format.ml(targetMl), classes)}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <View style={styles.drawing}>
        <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
          <Circle {...CIRCLE} stroke={colors.night} />
          {arcs.map(({ quality, endMl }) => (
            <Circle
              key={quality}
              {...CIRCLE}
              stroke={colors[quality]}
              strokeLinecap="round"
              strokeDasharray={`${(LENGTH * endMl) / whole} ${LENGTH}`}
            />
          ))}
        </Svg>
      </View>
      <View testID="today-amount">
        <Text
          allowFontScaling={false}
          style={[styles.amount, { fontSize: diameter / (volumes.total < 10_000 ? 4.5 : 5.4) }]}
        >
          {format.number(volumes.total)}
        </Text>
        <Text allowFontScaling={false} style={[styles.target, { fontSize: Math.max(13, diameter / 12) }]}>
          {` / ${format.ml(targetMl)}`}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  amount: { fontFamily: fonts.extrabold, letterSpacing: -1, textAlign: "center", color: colors.text },
  target: { fontFamily: fonts.semibold, textAlign: "center", color: colors.muted },
});

export default AmountRing;
