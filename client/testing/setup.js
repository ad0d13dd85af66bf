import "react-native-gesture-handler/jestSetup";

// What only a phone has is replaced here; SQLite and the server are real.

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: async () => require("./sqlite").appDatabase }));

jest.mock("expo-crypto", () => {
  const { randomUUID, randomFillSync } = require("node:crypto");
  return { randomUUID, getRandomValues: randomFillSync };
});

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

for (const picker of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"]) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${picker}`, () => ({}));
}

jest.mock("expo-notifications", () => require("./notificationCentre"));

jest.mock("expo-video", () => {
  const player = Object.assign(new (require("expo").EventEmitter)(), { play: jest.fn(), pause: jest.fn() });
  return { useVideoPlayer: jest.fn(() => player), VideoView: require("react-native").View };
});

jest.mock("expo-font", () => ({ loadAsync: async () => {} }));

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en", regionCode: "GB", decimalSeparator: "." }],
  getCalendars: jest.fn(() => [{ timeZone: "Europe/Berlin" }]),
}));

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Lists measure themselves natively; these sizes let them show a screenful of rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(52),
  };
});

// The real server answers and animations run outside act(), and React warns of each such update.
const reportError = console.error;
console.error = (...args) => /not wrapped in act/.test(args[0]) || reportError(...args);

// The cache's timers would keep Jest from ending.
afterAll(() => require("../state/queries").queryClient.clear());

// Jest's window has text at 200 %, where pictures and icons make way.
const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
require("react-native").Dimensions.set({ window: PHONE, screen: PHONE });
