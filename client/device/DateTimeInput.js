import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { dateAt, dayOf, timeOf } from "@drinking-habit/core/days";
import { Platform, Pressable, StyleSheet, Text } from "react-native";
import { colors, size } from "../constants/theme";

// Any day without a clock change serves to carry a time.
const TIME_CARRIER_DAY = "2000-01-15";

/** The platform's picker for a day ("YYYY-MM-DD") or a time ("HH:MM"). `shown` is the value in words. */
const DateTimeInput = ({ mode, value, shown, min, max, onChange, label, language, style, testID }) => {
  const picker = {
    mode,
    value: mode === "date" ? dateAt(value) : dateAt(TIME_CARRIER_DAY, value),
    minimumDate: min && dateAt(min, "00:00"),
    maximumDate: max && dateAt(max, "23:59"),
    onChange: (event, date) => {
      if (event.type === "set") onChange(mode === "date" ? dayOf(date) : timeOf(date));
    },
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
