import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";
import { followTimeZone } from "./timeZone";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn(), registerRootComponent: () => {} }));
jest.mock("../App", () => () => null);
jest.mock("./splash", () => ({ holdSplash: () => {} }));

const travelTo = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  travelTo("Europe/Berlin");
  reloadAppAsync.mockClear();
  jest.clearAllTimers();
});

test("a zone that changes between the start and joining reloads the app too", () => {
  require("../index");
  travelTo("Europe/London");
  followTimeZone()();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("a new time zone reloads the app: on return to it, within a minute, or once a form is closed", () => {
  const stop = followTimeZone();
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  onAppState("active");
  expect(reloadAppAsync).not.toHaveBeenCalled();

  travelTo("America/New_York");
  onAppState("active");
  jest.advanceTimersByTime(60_000);
  stop();
  jest.advanceTimersByTime(60_000);
  expect(reloadAppAsync).toHaveBeenCalledTimes(2);

  followTimeZone()();
  expect(reloadAppAsync).toHaveBeenCalledTimes(3);
});
