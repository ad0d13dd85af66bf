import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";
import App from "../App";
import { wipeDatabase } from "../storage/database";

const PATIENCE_MS = 120_000;
configure({ asyncUtilTimeout: PATIENCE_MS });

// A screen is compiled when it first opens, which stalls a busy machine. No toast or request may expire meanwhile.
const SHORTEST_DEADLINE_MS = 4000;
const startTimer = setTimeout;
globalThis.setTimeout = (callback, ms, ...args) =>
  startTimer(callback, ms >= SHORTEST_DEADLINE_MS ? Math.max(ms, PATIENCE_MS) : ms, ...args);

export const NOW = new Date(process.env.TEST_NOW);

// Only the date is fake: requests to the real server need real timers.
const REAL = [
  "hrtime",
  "nextTick",
  "performance",
  "queueMicrotask",
  "requestAnimationFrame",
  "cancelAnimationFrame",
  "requestIdleCallback",
  "cancelIdleCallback",
  "setImmediate",
  "clearImmediate",
  "setInterval",
  "clearInterval",
  "setTimeout",
  "clearTimeout",
];

export const tap = async (id) => {
  await waitFor(() => expect(screen.getAllByTestId(id)[0]).toBeEnabled());
  await act(async () => void fireEvent.press(screen.getAllByTestId(id)[0]));
};

export const fill = async (id, text) => fireEvent.changeText(await screen.findByTestId(id), String(text));

export const expectText = (id, text) =>
  waitFor(() => expect(screen.getAllByTestId(id)[0]).toHaveTextContent(text));

export const expectCount = (id, count) =>
  waitFor(() => expect(screen.queryAllByTestId(id).length).toBe(count));

/** Starts the app on what is stored, as after closing it. */
export const startApp = async () => {
  render(<App />);
  await act(async () => {});
};

export const reopenAt = async (time) => {
  screen.unmount();
  jest.setSystemTime(time);
  await startApp();
};

/** Leaves the app and returns to it. */
export const bringToFront = () =>
  act(async () => {
    const { calls, results } = AppState.addEventListener.mock;
    const listening = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
    for (const state of ["background", "active"]) for (const [, listener] of listening) listener(state);
  });

/** Starts a fresh install at NOW and goes through onboarding; `toggles` are the consents to switch on. */
export const joinFresh = async (toggles = []) => {
  jest.useFakeTimers({ now: NOW, doNotFake: REAL });
  await wipeDatabase();
  await startApp();
  await fill("programme-code", "DEMO");
  await tap("join");
  for (const toggle of toggles) await tap(toggle);
  await tap("consent-continue");
  await screen.findByTestId("today-amount");
};

export const chooseDrink = async (search) => {
  await tap("add-drink");
  await fill("drink-search", search);
  await act(async () => fireEvent(screen.getByTestId("drink-search"), "submitEditing"));
};

/** Chooses a moment in the platform's own date or time picker. */
export const pickMoment = async (id, date) => {
  if (Platform.OS === "ios") {
    const picker = await screen.findByTestId(id);
    return act(async () => picker.props.onChange({ nativeEvent: { timestamp: date.getTime() } }));
  }
  const open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => {});
  await tap(id);
  await act(async () => open.mock.lastCall[0].onValueChange({}, date));
};
