import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { setItemAsync } from "expo-secure-store";
import { AccessibilityInfo, DeviceEventEmitter, Platform } from "react-native";
import { request } from "../api/http";
import { Field, Notice } from "../components";
import AboveKeyboard from "../components/layout/AboveKeyboard";
import "./connection";
import DateTimeInput from "./DateTimeInput";
import { saveSecret } from "./secrets";

jest.mock("expo-secure-store", () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: "this device only",
}));

afterEach(() => jest.useRealTimers());

test("keys stay on this phone", () => {
  saveSecret("deviceKey", "key");
  expect(setItemAsync).toHaveBeenCalledWith("deviceKey", "key", { keychainAccessible: "this device only" });
});

test("NetInfo probes no address", () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test("requests ask the phone not to cache their answers", async () => {
  const send = jest.spyOn(globalThis, "fetch");
  await request("GET", "/health");
  expect(send.mock.lastCall[1].headers).toEqual({ "Cache-Control": "no-store" });
});

test.each([
  ["2027-01-06T10:30:00+01:00", "2027-01-06T02:30:00+01:00"],
  ["2027-03-28T10:30:00+02:00", "2027-03-27T02:30:00+01:00"],
])("on %s the time picker shows 02:30 on a day close by", (now, shown) => {
  jest.useFakeTimers({ now: new Date(now) });
  const open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => {});
  render(<DateTimeInput mode="time" value="02:30" label="Time" testID="time" />);
  if (Platform.OS === "android") fireEvent.press(screen.getByTestId("time"));
  const picker = Platform.OS === "ios" ? screen.getByTestId("time").props : open.mock.lastCall[0];
  expect(Number(picker.date ?? picker.value)).toBe(Date.parse(shown));
});

test("an error is announced when it appears or changes, and icons are skipped", () => {
  const form = (error) => (
    <>
      <Notice>A hint.</Notice>
      <Notice isError>Not saved: {2} entries.</Notice>
      <Field label="Amount" error={error} />
    </>
  );
  render(form());
  for (const error of ["Too much.", "Too much.", "Too little."]) screen.rerender(form(error));
  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual(
    ["Not saved: 2 entries.", "Too much.", "Too little."].map((text) => [text, { queue: true }]),
  );
  const glyph = /[\uE000-\uF8FF]/;
  expect(screen.getAllByText(glyph, { includeHiddenElements: true })).toHaveLength(2);
  expect(screen.queryByText(glyph)).toBeNull();
});

test("content makes way for the keyboard, and no gap stays behind", async () => {
  const phase = Platform.OS === "ios" ? "Will" : "Did";
  const keyboard = (change, screenY) =>
    act(async () => DeviceEventEmitter.emit(`keyboard${phase}${change}`, { endCoordinates: { screenY } }));
  render(<AboveKeyboard testID="page" />);
  const page = screen.getByTestId("page");
  await act(async () =>
    page.props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } }),
  );

  await keyboard("Show", 500);
  expect(page).toHaveStyle({ paddingBottom: 300 });
  // Android sends the window's height less both system bars.
  await keyboard("Hide", 728);
  expect(page).toHaveStyle({ paddingBottom: 0 });
});
