import { useId } from "react";
import { Platform, Pressable, StyleSheet } from "react-native";
import { size } from "../../constants/theme";
import { isStrayTap } from "./lastTap";

// react-native-web presses only buttons with the space bar, though people expect it of these roles too.
const pressOnSpace = (role, onPress) =>
  Platform.OS === "web" && ["switch", "radio", "checkbox", "tab"].includes(role)
    ? (event) => {
        if (event.key !== " ") return;
        event.preventDefault();
        onPress();
      }
    : undefined;

/** The base of every control: it needs a label, is large enough for a thumb, and shows that it is pressed. */
const Touchable = ({ label, role = "button", disabled, onPress, style, ...props }) => {
  const id = useId();
  if (!label) throw new Error("A control needs a label.");
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={(event) => isStrayTap(event, id + label) || onPress()}
      onKeyDown={disabled ? undefined : pressOnSpace(role, onPress)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
