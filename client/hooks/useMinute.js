import { useEffect, useState } from "react";
import { AppState } from "react-native";

const MINUTE_MS = 60_000;

/** The time, refreshed on each full minute and when the app returns to the foreground. */
const useMinute = () => {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refresh = () => setNow(new Date());
    const timer = setTimeout(refresh, MINUTE_MS - (now.getTime() % MINUTE_MS));
    const subscription = AppState.addEventListener("change", (state) => state === "active" && refresh());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);

  return now;
};

export default useMinute;
