import { entryAt, exported } from "@drinking-habit/core/log/backup/testing/logs";
import { RESTORE_MAX } from "@drinking-habit/core/limits";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { keychain } from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { request } from "../../api/http";
import { localeOf } from "../../locales";
import { expectText, joinFresh, startApp, tap } from "../../testing/app";
import { disk, File } from "../../testing/fileSystem";
import { centre } from "../../testing/notificationCentre";
import { appDatabase } from "../../testing/sqlite";
import { describeProblem } from "../../components/backup/describeProblem";

jest.mock("expo-file-system", () => require("../../testing/fileSystem"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("./CreditsScreen", () => ({
  __esModule: true,
  default: () => {
    throw new Error("A screen crashed.");
  },
}));

const { raw } = appDatabase;

// More than one page of the database, with every entry of a day at the same instant.
const LOG = exported(
  Array.from({ length: 4100 }, (_, index) =>
    entryAt(index, "2027-01-05T08:00", { name: "Käfir", drinkId: "custom-kefir" }),
  ),
  { targets: [{ fromDay: "2027-01-01", targetMl: 1800 }] },
);

const filledTables = () =>
  raw
    .prepare("SELECT name FROM sqlite_master WHERE type = 'table'")
    .pluck()
    .all()
    .filter((name) => raw.prepare(`SELECT 1 FROM "${name}"`).get());

const pick = async (content) => {
  const uri = "file:///cache/DocumentPicker/copy.csv";
  disk.set(uri, Buffer.from(content));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: "log.csv" }] });
  await tap("restore-csv");
};

const restoreLog = async () => {
  await pick(LOG);
  await tap("restore-confirm");
  await screen.findByTestId("restore-result");
};

const exportLog = async () => {
  await tap("export-csv");
  await expectText("export-result", /4,100 entries/);
  return disk.get(shareAsync.mock.lastCall[0]).toString();
};

const openSettings = async (toggles) => {
  await joinFresh(toggles);
  await tap("open-settings");
};

const silenceExpectedErrors = () => jest.spyOn(console, "error").mockImplementation(() => {});

afterEach(() => {
  jest.restoreAllMocks();
  disk.clear();
});

test("a restore is all or nothing, and the crash page still exports what was restored", async () => {
  await openSettings();
  const readBytes = jest.spyOn(File.prototype, "bytes");
  await pick(Buffer.alloc(RESTORE_MAX.bytes + 1));
  await expectText("restore-problem", /larger than 40 MB/);
  expect(readBytes).not.toHaveBeenCalled();
  readBytes.mockRestore();

  raw.exec("CREATE TRIGGER diskFull BEFORE INSERT ON targets BEGIN SELECT RAISE(ABORT, 'full'); END");
  await restoreLog();
  raw.exec("DROP TRIGGER diskFull");
  await expectText("restore-result", /Nothing was restored/);
  expect(filledTables()).toContain("targets");
  expect(filledTables()).not.toContain("entries");
  expect(filledTables()).not.toContain("customDrinks");

  await restoreLog();
  await expectText("restore-result", /4,100 entries restored/);
  expect([...disk.keys()]).toEqual([]);

  silenceExpectedErrors();
  await tap("open-credits");
  await screen.findByTestId("fault");
  expect(await exportLog()).toBe(LOG);
});

test("acceptance check 12: delete-all empties every store, even when it is cut short", async () => {
  await openSettings(["consent-push"]);
  await waitFor(() => expect(centre.pending()).not.toHaveLength(0));
  const token = keychain.get("token");
  await restoreLog();
  await exportLog();

  silenceExpectedErrors();
  jest.spyOn(keychain, "delete").mockImplementationOnce(() => {
    throw new Error("The app was closed here.");
  });
  await tap("delete-all");
  await tap("delete-all-confirm");
  await screen.findByTestId("fault");
  screen.unmount();
  await startApp();

  await waitFor(() => expect([...keychain.keys()]).toEqual([]));
  await screen.findByTestId("programme-code");
  expect(filledTables()).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect([...disk.keys()]).toEqual([]);
  expect(centre.pending()).toEqual([]);
  await expect(request("GET", "/workshops", { token })).rejects.toMatchObject({ code: "invalidToken" });
});

test.each(["de", "en"])("every documented problem has a text in %s", (language) => {
  const manual = readFileSync(join(__dirname, "../../../docs/csv-format.md"), "utf8");
  const codeCells = manual.split("## Limits and problems")[1].match(/^\| `[^|]+/gm);
  const codes = codeCells.join("").match(/\w+/g);
  const locale = localeOf(language);
  expect(Object.keys(locale.t.backup.problem).sort()).toEqual(codes.sort());
  for (const code of codes) {
    const { place, cause } = describeProblem({ line: 7, column: "amount_ml", code, value: "x" }, locale);
    expect(place).toMatch(/7.*amount_ml.*x/);
    expect(cause).not.toMatch(/undefined/);
  }
});
