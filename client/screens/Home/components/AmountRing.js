import { QUALITIES } from "@drinking-habit/core/drinks/quality";
import { memo } from "react";
import { StyleSheet, Text, View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";
import { Icon } from "../../../components";
import { colors, fonts, qualityWash, radius } from "../../../constants/theme";
import useAnimatedNumber from "../../../hooks/useAnimatedNumber";
import { useLocale } from "../../../state/locale";

const RADIUS = 44;
const LENGTH = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: 50, cy: 50, r: RADIUS, fill: "none", strokeWidth: 9 };
const MOVE_MS = 450;
const GLOW_MS = 900;

const Arc = memo(function Arc({ share, quality }) {
  const length = LENGTH * useAnimatedNumber(share, MOVE_MS);
  if (length === 0) return null;
  return (
    <Circle
      {...CIRCLE}
      stroke={colors[quality]}
      strokeLinecap="round"
      strokeDasharray={`${length} ${LENGTH}`}
    />
  );
});

const markAt = (share) => {
  const point = (distance) => [Math.cos, Math.sin].map((axis) => 50 + distance * axis(2 * Math.PI * share));
  return `M${point(RADIUS - 5)}L${point(RADIUS + 5)}`;
};

/** The calm moment of a met target: the ring's inside turns green, and a tick appears. */
const Praise = memo(function Praise({ isShown }) {
  const opacity = useAnimatedNumber(isShown ? 1 : 0, GLOW_MS);
  const scale = 0.7 + 0.3 * opacity;
  if (opacity === 0) return null;
  return (
    <View style={[styles.praise, { opacity, transform: [{ scale }] }]} testID="target-met">
      <Icon name="check" size={18} tone="green" />
    </View>
  );
});

/** Today's amount against the target, split by class. Past the target the full ring shows the shares. */
const AmountRing = ({ volumes, targetMl, paceMl, isPraised, diameter }) => {
  const { t, format } = useLocale();
  const whole = Math.max(targetMl, volumes.total);
  const showsPace = paceMl !== null && volumes.total < targetMl;
  const classes = QUALITIES.map((quality) => `${t.quality.name[quality]} ${format.ml(volumes[quality])}`);
  const details = [...classes, ...(showsPace ? [t.home.paceNow(format.ml(paceMl))] : [])].join(", ");

  // Each arc runs from the top to its class's end, and the better classes are drawn over the others.
  const arcs = QUALITIES.map((quality, index) => {
    const endMl = QUALITIES.slice(0, index + 1).reduce((sum, earlier) => sum + volumes[earlier], 0);
    return <Arc key={quality} quality={quality} share={volumes[quality] > 0 ? endMl / whole : 0} />;
  }).reverse();

  return (
    <View
      accessible
      role="img"
      aria-label={t.home.ring(format.ml(volumes.total), format.ml(targetMl), details)}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Praise isShown={isPraised} />
      <View style={styles.drawing}>
        <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
          <Circle {...CIRCLE} stroke={colors.night} />
          {arcs}
          {showsPace && (
            <Path
              d={markAt(paceMl / whole)}
              stroke={colors.paper}
              strokeWidth={1.8}
              strokeLinecap="round"
              testID="pace-mark"
            />
          )}
        </Svg>
      </View>
      <View testID="today-amount">
        <Text
          allowFontScaling={false}
          style={[styles.amount, { fontSize: diameter / (volumes.total < 10_000 ? 4.6 : 5.6) }]}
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
  praise: {
    position: "absolute",
    width: "82%",
    height: "82%",
    alignItems: "center",
    paddingTop: "7%",
    borderRadius: radius.pill,
    backgroundColor: qualityWash.green,
  },
  amount: { fontFamily: fonts.extrabold, letterSpacing: -1, textAlign: "center", color: colors.text },
  target: { fontFamily: fonts.semibold, textAlign: "center", color: colors.muted },
});

export default AmountRing;
