import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;

/** A short message. `action` is { label, onPress, testID }. */
export const showToast = (message, { action, isError } = {}) => {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    text1: message,
    props: { action, isError },
    visibilityTime: action || isError ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
  });
};

export const hideToast = () => Toast.hide();
