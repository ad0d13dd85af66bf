import { AccessibilityInfo, Dimensions } from "react-native";
import Toast from "react-native-toast-message";
import { lastTapY } from "../controls/lastTap";

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;

// Below this height the foot is where Home's chips are.
const SHORT_WINDOW = 800;
// How far from the window's edge a toast can reach, with the largest safe area.
const REACH = { near: 80, far: 210 };

let mayCoverTitle = false;

/** A focus effect for a screen whose figures begin right below its title: toasts at the top cover the title instead. */
export const raiseToasts = () => {
  mayCoverTitle = true;
  return () => {
    mayCoverTitle = false;
  };
};

/** Undo must never land under the finger. */
const freeEdge = () => {
  const { height } = Dimensions.get("window");
  const isTaken = (distance) => distance > REACH.near && distance < REACH.far;
  if (height < SHORT_WINDOW) return lastTapY() < REACH.far ? "bottom" : "top";
  return isTaken(height - lastTapY()) ? "top" : "bottom";
};

/** A short message. `action` is { label, onPress, testID }. */
export const showToast = (message, { action, isError } = {}) => {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    position: freeEdge(),
    text1: message,
    props: { action, isError, mayCoverTitle },
    visibilityTime: action || isError ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
  });
};

export const hideToast = () => Toast.hide();
