import DateTimeInput from "../../device/DateTimeInput";
import { useLocale } from "../../state/locale";
import FieldFrame, { inputStyles } from "./FieldFrame";

/** `mode` "date" edits a "YYYY-MM-DD", "time" an "HH:MM". On the web the value is "" while it is incomplete. */
const DateTimeField = ({ label, error, style, ...input }) => {
  const { language, format } = useLocale();
  return (
    <FieldFrame label={label} error={error} style={style}>
      <DateTimeInput
        {...input}
        label={label}
        language={language}
        shown={input.mode === "date" && input.value ? format.shortDay(input.value) : input.value}
        style={inputStyles.box}
      />
    </FieldFrame>
  );
};

export default DateTimeField;
