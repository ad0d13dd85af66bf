import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { bringToFront, expectText, joinFresh, reopenAt, startApp, tap } from "../../../testing/app";
import { centre } from "../../../testing/notificationCentre";

const january = (day, time) => new Date(`2027-01-${String(day).padStart(2, "0")}T${time}`);

const expectNext = (...moments) =>
  waitFor(() => expect(centre.pending().slice(0, moments.length)).toEqual(moments));
const expectPending = (count) => waitFor(() => expect(centre.pending()).toHaveLength(count));

// The toast takes no tap while it slides in.
const undo = () =>
  waitFor(() => {
    fireEvent.press(screen.getByTestId("undo"));
    expect(screen.queryAllByTestId("undo").length).toBe(0);
  });

// 250 ml of water at 07:15, 10:00, 12:30, 15:00, 17:00 and 19:00. At 10:30, that of 10:00 still takes one of the 64.
const takeProposedPlan = async () => {
  for (const id of ["tab-training", "view-plan", "propose-plan", "take-plan"]) await tap(id);
  await screen.findAllByTestId("moment-row");
};

beforeEach(async () => {
  centre.reset();
  await AsyncStorage.clear();
});

test("a reminder opens the sheet, and its button logs the drink once, with undo", async () => {
  await joinFresh();
  await takeProposedPlan();
  expect(centre.pending()).toEqual([]);
  await tap("reminders");
  await expectPending(63);

  screen.unmount();
  jest.setSystemTime(january(6, "12:35"));
  expect(centre.delivered()).toMatchObject([{ title: "With my meal", body: "250\u00a0ml Still water" }]);
  centre.tap("Drank it");
  await startApp();
  await expectText("today-amount", /^250/);
  expect(centre.titlesOnShow()).toEqual([]);
  await act(async () => centre.tap("Drank it"));
  await undo();
  await expectText("today-amount", /^0/);
  await expectPending(63);

  // An entry before its time keeps the moment, and costs one new notification at the far end.
  await reopenAt(january(6, "14:30"));
  await expectPending(64);
  const { writes } = centre;
  await tap("coach-offer");
  await expectNext(january(6, "17:00"));
  await expectPending(64);
  expect(centre.writes).toBe(writes + 1);
  await undo();
  await expectNext(january(6, "15:00"));

  jest.setSystemTime(january(6, "15:01"));
  await bringToFront();
  await act(async () => centre.tap());
  expect(await screen.findByTestId("amount")).toHaveDisplayValue("250");
  await tap("save-entry");
  await expectText("today-amount", /^250/);
});

test("reminders share the 64 with the daily tip, follow a night shift, and stop for a doctor's limit", async () => {
  await joinFresh(["consent-push"]);
  await takeProposedPlan();
  await expectPending(59);
  await tap("reminders");
  await expectPending(63);
  expect(centre.pending().at(-1)).toEqual(new Date("2027-02-04T10:00"));

  for (const id of ["open-my-day", "shift-night", "save-plan"]) await tap(id);
  await expectNext(january(6, "14:15"), january(6, "17:00"), january(6, "17:00"), january(6, "19:30"));

  for (const id of ["open-my-day", "condition-hasFluidLimit", "save-plan"]) await tap(id);
  await expectNext(january(6, "17:00"), january(7, "17:00"));
  await expectPending(60);
});

test("a denied permission gets the daily push's hint, and reminders begin once it is given", async () => {
  centre.answer = "denied";
  await joinFresh();
  await takeProposedPlan();
  await tap("reminders");
  await tap("push-remedy");
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(centre.pending()).toEqual([]);

  centre.status = "granted";
  await bringToFront();
  await expectNext(january(6, "12:30"));
  await tap("reminders");
  await expectPending(0);
});
