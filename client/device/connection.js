import NetInfo from "@react-native-community/netinfo";

// By default NetInfo polls a Google address on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells `listener` false only when the device knows that it has no network. Returns the way to stop. */
export const onConnectionChange = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
