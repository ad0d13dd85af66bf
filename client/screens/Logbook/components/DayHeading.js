import { volumesOf } from "@drinking-habit/core/drinks/quality";
import { StyleSheet } from "react-native";
import { AppText, Touchable } from "../../../components";
import { space } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";

const DayHeading = ({ entries, onOpenDay }) => {
  const { format } = useLocale();
  const { day } = entries[0];
  const total = format.ml(volumesOf(entries).total);
  return (
    <Touchable
      label={`${format.longDay(day)}, ${total}`}
      onPress={() => onOpenDay(day)}
      style={styles.heading}
      testID="day-heading"
    >
      <AppText variant="label" tone="accentLight">
        {format.longDay(day)}
      </AppText>
      <AppText variant="label" tone="muted">
        {total}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-between",
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
});

export default DayHeading;
