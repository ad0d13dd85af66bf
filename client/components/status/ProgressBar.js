import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../constants/theme";

/** `share` runs from 0 to 1. Without a `label` the bar only illustrates the text beside it. */
const ProgressBar = ({ share, label, tone = "accent" }) => {
  const percent = Math.round(Math.min(1, share) * 100);
  const announced = {
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": percent,
  };
  return (
    <View style={styles.track} {...(label && { accessible: true, ...announced })}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, overflow: "hidden", backgroundColor: colors.hairline },
  fill: { height: "100%", borderRadius: radius.pill },
});

export default ProgressBar;
