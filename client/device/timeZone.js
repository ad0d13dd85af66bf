import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";

const CHECK_EVERY_MS = 60_000;

const systemZone = () => getCalendars()[0].timeZone;

const zoneAtStart = systemZone();

/**
 * Hermes keeps the offset that it started with, and JavaScript cannot reset it. So this reloads the app when the
 * phone's zone has changed; run it only while no form is open. Returns the function that stops it.
 */
export const followTimeZone = () => {
  const check = () => systemZone() !== zoneAtStart && reloadAppAsync("The time zone has changed");
  const subscription = AppState.addEventListener("change", (state) => state === "active" && check());
  const timer = setInterval(check, CHECK_EVERY_MS);
  check();
  return () => {
    subscription.remove();
    clearInterval(timer);
  };
};
