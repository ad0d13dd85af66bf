import { AccessibilityInfo } from "react-native";

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;

// ToastHost loads after Home, and a toast that comes sooner waits for it.
let host = null;
let waiting = null;

export const attachToastHost = (toast) => {
  host = toast;
  if (waiting) host.show(waiting);
  waiting = null;
  return () => {
    host = null;
  };
};

/** A short message. `action` is { label, onPress, testID }. */
export const showToast = (message, { action, isError } = {}) => {
  AccessibilityInfo.announceForAccessibility(message);
  const toast = {
    text1: message,
    props: { action, isError },
    visibilityTime: action || isError ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
  };
  if (host) host.show(toast);
  else waiting = toast;
};

export const hideToast = () => {
  waiting = null;
  host?.hide();
};
