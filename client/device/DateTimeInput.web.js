import { unstable_createElement as createElement } from "react-native";

const DateTimeInput = ({ mode, value, min, max, onChange, label, style, testID }) =>
  createElement("input", {
    type: mode,
    value,
    min,
    max,
    onChange: (event) => onChange(event.target.value),
    "aria-label": label,
    style: [
      style,
      { boxSizing: "border-box", width: "100%", paddingLeft: 8, paddingRight: 4, borderStyle: "solid" },
    ],
    testID,
  });

export default DateTimeInput;
