import NetInfo from "@react-native-community/netinfo";
import { useEffect, useState } from "react";

// By default NetInfo polls a Google address on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** False only when the device knows that it has no network. A request can still fail when it is true. */
export const useIsOnline = () => {
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => NetInfo.addEventListener(({ isConnected }) => setIsOnline(isConnected !== false)), []);
  return isOnline;
};
