import { QUALITIES } from "@drinking-habit/core/drinks/quality";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../constants/theme";

/** Volumes side by side by class, where `wholeMl` fills the bar. It illustrates the figures beside it. */
const ClassBar = ({ volumes, wholeMl }) => (
  <View style={styles.track}>
    {QUALITIES.filter((quality) => volumes[quality] > 0).map((quality) => (
      <View
        key={quality}
        style={{ width: `${(volumes[quality] * 100) / wholeMl}%`, backgroundColor: colors[quality] }}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  track: {
    height: 10,
    flexDirection: "row",
    borderRadius: radius.pill,
    overflow: "hidden",
    backgroundColor: colors.hairline,
  },
});

export default ClassBar;
