import { act, render, screen, waitFor } from "@testing-library/react-native";
import { AppRegistry } from "react-native";
import { request } from "./api/http";
import { ensureToken } from "./api/session";
import { wipeDatabase } from "./storage/database";
import { chooseDrink, expectText, fill, joinFresh, NOW, pickMoment, startApp, tap } from "./testing/app";
import { appDatabase } from "./testing/sqlite";

const storedAmounts = () => appDatabase.raw.prepare("SELECT amountMl FROM entries").pluck().all();

beforeEach(() => joinFresh());

test("acceptance check 1: 500 ml of still water gives 500 of 1,500 and a score of 100, also after a restart", async () => {
  await chooseDrink("still water");
  await fill("amount", 500);
  await tap("save-entry");
  await expectText("today-amount", "500 / 1,500 ml");

  screen.unmount();
  await startApp();
  await expectText("today-amount", "500 / 1,500 ml");
  await expectText("today-score", "100");
});

test("acceptance check 2: a custom drink with 8 g of sugar is red, and half the day's amount gives 50", async () => {
  await tap("add-drink");
  await tap("new-custom-drink");
  await fill("custom-name", "Syrup water");
  await fill("custom-sugar", 8);
  await expectText("custom-class", "Red");
  await tap("save-custom");
  await expectText("entry-class", "Red");
  await tap("save-entry");
  await expectText("today-score", "0");
  await chooseDrink("still water");
  await tap("save-entry");
  await expectText("today-score", "50");
});

test("acceptance check 3: a time one hour ahead is refused", async () => {
  await chooseDrink("still water");
  await pickMoment("taken-time", new Date(NOW.getTime() + 3_600_000));
  await tap("save-entry");
  expect(await screen.findByText("This time is in the future.")).toBeVisible();
  expect(storedAmounts()).toHaveLength(0);
});

test("acceptance check 4: an entry is edited to 400 ml and then deleted", async () => {
  await tap("quick-log");
  await tap("tab-logbook");
  await tap("entry-row");
  await fill("amount", 400);
  await tap("save-entry");
  await expectText("period-amount", "400");
  await tap("entry-row");
  await tap("delete-entry");
  await expectText("period-amount", "0");
  expect(storedAmounts()).toHaveLength(0);
});

test("a failed write keeps the form and says so, and saving again works", async () => {
  await chooseDrink("still water");
  await fill("amount", 675);
  appDatabase.raw.pragma("query_only = ON");
  await tap("save-entry");
  await screen.findByText(/could not be saved/);
  appDatabase.raw.pragma("query_only = OFF");
  expect(storedAmounts()).toHaveLength(0);
  await tap("save-entry");
  await expectText("today-amount", "675 / 1,500 ml");
});

test("a damaged content cache costs no entry, and is replaced from the server", async () => {
  await tap("quick-log");
  await expectText("today-amount", "250 / 1,500 ml");
  screen.unmount();
  appDatabase.raw.exec(`UPDATE content SET json = '{"half' WHERE section != 'etag'`);
  await startApp();
  await expectText("today-amount", "250 / 1,500 ml");
  expect(await screen.findByTestId("open-sponsor")).toBeVisible();
});

test("when Android recreates the activity, the registered root shows today's data", async () => {
  const register = jest.spyOn(AppRegistry, "registerComponent").mockImplementation(() => {});
  require("./index");
  const Root = register.mock.lastCall[1]();
  for (const total of [250, 500]) {
    await tap("quick-log");
    await expectText("today-amount", `${total} / 1,500 ml`);
    screen.unmount();
    render(<Root />);
    await act(async () => {});
    await expectText("today-amount", `${total} / 1,500 ml`);
  }
});

test("a session that an earlier install left in the keychain is erased on the server", async () => {
  const token = await ensureToken("Isar-4821");
  screen.unmount();
  await wipeDatabase();
  await startApp();
  await waitFor(() => expect(request("GET", "/workshops", { token })).rejects.toThrow("invalidToken"));
});

test("a failed read shows the fault page, from which the app starts again", async () => {
  const silenced = jest.spyOn(console, "error").mockImplementation(() => {});
  appDatabase.raw.exec("ALTER TABLE entries RENAME TO unreadable");
  await tap("tab-logbook");
  await screen.findByTestId("fault");
  appDatabase.raw.exec("ALTER TABLE unreadable RENAME TO entries");
  silenced.mockRestore();
  await tap("restart");
  await expectText("today-amount", "0 / 1,500 ml");
});
