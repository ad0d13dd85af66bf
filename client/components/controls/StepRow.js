import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../constants/theme";
import AppText from "../text/AppText";
import Icon from "../text/Icon";
import Touchable from "./Touchable";

const MARKS = {
  locked: { icon: "lock", tone: "muted" },
  open: { icon: "chevron-right", tone: "accentLight" },
  current: { icon: "chevron-right", tone: "onAccent" },
  done: { icon: "check", tone: "green" },
};

/** A step of a course, whose `status` is locked, open, current or done. The subtitle says it in words. */
const StepRow = ({ title, subtitle, status, divided, onPress, testID, children }) => {
  const isLocked = status === "locked";
  const label = `${title}, ${subtitle}`;
  // A disabled control would be dimmed, but a locked step must stay readable: it says when it opens.
  const Frame = isLocked ? View : Touchable;
  const control = isLocked
    ? { accessible: true, role: "button", "aria-disabled": true, "aria-label": label }
    : { label, onPress };

  return (
    <Frame {...control} style={[styles.row, divided && styles.divided]} testID={testID}>
      <View style={styles.text}>
        <AppText variant="strong" tone={isLocked ? "muted" : "text"}>
          {title}
        </AppText>
        <AppText variant="small" tone={status === "current" ? "accentLight" : "muted"}>
          {subtitle}
        </AppText>
        {children}
      </View>
      <View style={[styles.mark, styles[status]]}>
        <Icon name={MARKS[status].icon} size={18} tone={MARKS[status].tone} />
      </View>
    </Frame>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: space.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  text: { flex: 1, gap: 2 },
  mark: { padding: space.sm, borderRadius: radius.pill, backgroundColor: colors.raised },
  open: { backgroundColor: colors.accentWash },
  current: { backgroundColor: colors.accentLight },
});

export default StepRow;
