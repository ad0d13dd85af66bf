import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../constants/theme";
import { hapticSelection } from "../../device/haptics";
import { useTextScale } from "../../device/textScale";
import useAnimatedNumber from "../../hooks/useAnimatedNumber";
import AppText from "../text/AppText";
import Touchable from "./Touchable";

const TRAVEL = 26;
const SLIDE_MS = 160;
const LABEL_WIDTH_MIN = 110;

/** A switch with its label; the whole row can be tapped. */
const Toggle = ({ leading, label, description, value, onChange, ...props }) => {
  const flexBasis = LABEL_WIDTH_MIN * useTextScale();
  const offset = useAnimatedNumber(value ? TRAVEL : 0, SLIDE_MS);

  const flip = () => {
    hapticSelection();
    onChange(!value);
  };

  return (
    <View>
      <Touchable
        role="switch"
        label={label}
        aria-checked={value}
        onPress={flip}
        style={styles.row}
        {...props}
      >
        {leading}
        <AppText variant="strong" style={[styles.label, { flexBasis }]}>
          {label}
        </AppText>
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, { transform: [{ translateX: offset }] }]} />
        </View>
      </Touchable>
      {description && (
        <AppText variant="small" tone="muted">
          {description}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    columnGap: space.md,
  },
  label: { flexGrow: 1, flexShrink: 1, minWidth: 0, paddingVertical: space.xs },
  track: {
    width: 58,
    height: 32,
    marginVertical: space.xs,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.paper },
});

export default Toggle;
