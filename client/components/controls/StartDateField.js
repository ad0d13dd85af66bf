import { startDateRange } from "@drinking-habit/core/learning/programmeDay";
import { useToday } from "../../state/clock";
import { useLocale } from "../../state/locale";
import DateTimeField from "./DateTimeField";

/** With `isRefused`, it names the days that can be chosen. */
const StartDateField = ({ isRefused, ...input }) => {
  const { t, format } = useLocale();
  const range = startDateRange(useToday());
  return (
    <DateTimeField
      mode="date"
      label={t.consent.startDate}
      error={isRefused && t.consent.startDateError(format.fullDate(range.min), format.fullDate(range.max))}
      testID="start-date"
      {...range}
      {...input}
    />
  );
};

export default StartDateField;
