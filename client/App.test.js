import { screen } from "@testing-library/react-native";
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

test("acceptance check 3: a time one hour ahead is refused", async () => {
  await chooseDrink("still water");
  await pickMoment("taken-time", new Date(NOW.getTime() + 3_600_000));
  await tap("save-entry");
  expect(await screen.findByText("This time is in the future.")).toBeVisible();
  expect(storedAmounts()).toHaveLength(0);
});
