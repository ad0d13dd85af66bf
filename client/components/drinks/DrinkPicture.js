import { pictureOf } from "@drinking-habit/core/drinks/pictures";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Path, Svg } from "react-native-svg";
import { glass, liquids } from "../../constants/theme";
import { vesselPaths, VIEW_BOX } from "./vesselPaths";

const USUAL_FILL = 0.85;

// Lists draw the same few vessels again at every keystroke.
const usualPaths = {};

const Vessel = memo(function Vessel({ vessel, colour, size, fill }) {
  const paths =
    fill === undefined ? (usualPaths[vessel] ??= vesselPaths(vessel, USUAL_FILL)) : vesselPaths(vessel, fill);
  const [liquid, light] = liquids[colour];
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX} style={styles.picture}>
      <Path d={paths.body} fill={glass.body} />
      {paths.liquid && <Path d={paths.liquid} fill={liquid} />}
      {paths.light && <Path d={paths.light} fill={light} />}
      <Path
        d={paths.lines}
        fill="none"
        stroke={glass.line}
        // Small pictures need a bolder line.
        strokeWidth={0.9 + 36 / size}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});

/** A drink in its vessel, as decoration beside its name. `fill` runs from 0 to 1. */
const DrinkPicture = ({ drink, size = 40, fill }) => <Vessel {...pictureOf(drink)} size={size} fill={fill} />;

const styles = StyleSheet.create({ picture: { flexShrink: 0, pointerEvents: "none" } });

export default DrinkPicture;
