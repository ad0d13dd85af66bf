import { fireEvent, screen } from "@testing-library/react-native";
import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { WebSocket } from "ws";
import { expectText, fill, joinFresh, startApp, tap } from "../testing/app";
import { appDatabase } from "../testing/sqlite";

globalThis.WebSocket = WebSocket;

const admin = (...args) =>
  execFileSync(process.execPath, [join(__dirname, "../../server/cli/admin.js"), ...args], {
    env: { DATA_DIR: process.env.TEST_SERVER_DATA_DIR },
    cwd: process.env.TEST_SERVER_DATA_DIR,
    encoding: "utf8",
  });

const pseudonym = () => appDatabase.raw.prepare("SELECT pseudonym FROM profile").pluck().get();

beforeEach(() => joinFresh());

test("a question reaches the expert view, and its answer is in the chat after a restart", async () => {
  await tap("open-chat");
  await tap("chat-agree");
  await fill("chat-input", "Does tea count?");
  await tap("chat-send");
  await expectText("message-status", "Sent");
  await tap("back");

  await tap("open-settings");
  await tap("open-expert");
  await fill("expert-code", admin("expert", "add", pseudonym()).trim().split("\n").at(-1));
  await tap("expert-sign-in");
  fireEvent.press(await screen.findByText(pseudonym()));
  await expectText("message-body", "Does tea count?");
  await fill("chat-input", "Yes, it does.");
  await tap("chat-send");
  await expectText("message-status", "Sent");

  screen.unmount();
  await startApp();
  await expectText("open-chat", /1 new reply/);
  await tap("open-chat");
  expect(await screen.findByText("Yes, it does.")).toBeOnTheScreen();
});

test("a message that cannot be stored stays in the field", async () => {
  await tap("open-chat");
  await tap("chat-agree");
  await fill("chat-input", "Does tea count?");
  appDatabase.raw.exec(
    "CREATE TRIGGER full BEFORE INSERT ON chatMessages BEGIN SELECT RAISE(FAIL, 'full'); END",
  );
  await tap("chat-send");
  await screen.findByText(/could not be saved/);
  appDatabase.raw.exec("DROP TRIGGER full");
  expect(screen.getByTestId("chat-input")).toHaveDisplayValue("Does tea count?");
  expect(screen.queryByTestId("message")).toBeNull();
});

test("a seat is booked and given up, and feedback is sent", async () => {
  await tap("open-workshops");
  await tap("register");
  await fill("nickname", "Kim / K?");
  await tap("confirm-registration");
  await expectText("own-seat", /registered as Kim \/ K\?/);
  await screen.findByText("Your seat is booked.");
  // tap() would wait for the answer to the dialog.
  fireEvent.press(screen.getByTestId("cancel-registration"));
  await tap("confirm-cancel");
  await screen.findByText("Your seat is free for someone else.");
  expect(screen.queryByTestId("own-seat")).not.toBeOnTheScreen();
  await tap("back");

  await tap("open-feedback");
  await tap("rating-5");
  await fill("feedback-text", "Easy to use");
  await tap("send-feedback");
  await expectText("feedback-outcome", /has been sent/);
  expect(admin("feedback", "export")).toContain("Easy to use");
});
