import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { addDays, dateAt, dayOf, timeOf } from "@drinking-habit/core/days";
import { Platform, Pressable, StyleSheet, Text } from "react-native";
import { colors, size } from "../constants/theme";

// iOS reuses a closed picker for the next one. It applies the new value under the old limits, so a time rides on a
// day that all limits include.
const hasClockChange = (day) =>
  dateAt(day, "00:00").getTimezoneOffset() !== dateAt(day, "23:59").getTimezoneOffset();

const momentWithTime = (time) => {
  const today = dayOf(new Date());
  return dateAt(hasClockChange(today) ? addDays(today, -1) : today, time);
};

/** The platform's picker for a day ("YYYY-MM-DD") or a time ("HH:MM"). `shown` is the value in words. */
const DateTimeInput = ({ mode, value, shown, min, max, onChange, label, language, style, testID }) => {
  const picker = {
    mode,
    value: mode === "date" ? dateAt(value) : momentWithTime(value),
    minimumDate: min && dateAt(min, "00:00"),
    maximumDate: max && dateAt(max, "23:59"),
    onValueChange: (event, date) => onChange(mode === "date" ? dayOf(date) : timeOf(date)),
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        themeVariant="dark"
        accentColor={colors.accent}
        locale={language === "de" ? "de-DE" : "en-GB"}
        accessibilityLabel={label}
        style={styles.compact}
        testID={testID}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${shown}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
      testID={testID}
    >
      <Text style={[style, styles.centred]}>{shown}</Text>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  compact: { alignSelf: "flex-start", minHeight: size.touch },
  centred: { textAlignVertical: "center" },
});

export default DateTimeInput;
