import { StyleSheet, View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";
import { Icon } from "../../../components";
import { colors, radius } from "../../../constants/theme";

const ICONS = {
  targetPct: "target",
  amountMl: "sunrise",
  greenMl: "droplet",
  score: "pie-chart",
  freeSugarG: "box",
  caffeineMg: "coffee",
  lateCaffeineMg: "moon",
  alcoholG: "feather",
};

const SCALLOPS = 12;
const pointAt = (index) =>
  [Math.cos, Math.sin].map((turn) => (50 + 43 * turn((index * 2 * Math.PI) / SCALLOPS)).toFixed(1)).join(" ");
const ROSETTE = `M${pointAt(0)}${Array.from({ length: SCALLOPS }, (_, index) => `A13 13 0 0 1 ${pointAt(index + 1)}`).join("")}Z`;

/** A measure's sign, or an `icon`, as decoration. Once it `isWon`, it sits on a rosette. */
const Badge = ({ measure, icon = ICONS[measure], isWon, size = 44 }) => (
  <View
    style={[styles.badge, !isWon && styles.plain, { width: size, height: size }]}
    testID={isWon ? "badge" : undefined}
  >
    {isWon && (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path d={ROSETTE} fill={colors.accent} />
        <Circle cx={50} cy={50} r={34} fill={colors.accentLight} stroke={colors.onAccent} strokeWidth={1.5} />
      </Svg>
    )}
    <Icon name={icon} size={Math.round(size * 0.42)} tone={isWon ? "onAccent" : "accentLight"} />
  </View>
);

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center" },
  plain: { borderRadius: radius.pill, backgroundColor: colors.accentWash },
});

export default Badge;
