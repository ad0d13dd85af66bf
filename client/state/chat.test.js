import { QueryClientProvider } from "@tanstack/react-query";
import { act, render, screen } from "@testing-library/react-native";
import { keychain } from "expo-secure-store";
import { wipeDatabase, withDatabase } from "../storage/database";
import { saveProfile } from "../storage/profile";
import { FakeSocket } from "../testing/fakeSocket";
import { appDatabase } from "../testing/sqlite";
import { ChatProvider, useChat, useChatConnection, useUnreadCount } from "./chat";
import { useChatConsentSync, useIsErasurePending, withdrawChatConsent } from "./chatConsent";
import { ClockProvider } from "./clock";
import { updateProfile } from "./profile";
import { queryClient } from "./queries";
import { loadStartup, SharedQueriesProvider } from "./startup";

const PROFILE = {
  id: "p1",
  programmeCode: "DEMO",
  startDate: "2027-01-06",
  pushConsent: false,
  pushTime: "10:00",
  chatConsent: true,
  pseudonym: "Isar-4821",
};

const shown = {};
let received;
let network;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-01-06T09:00Z"), doNotFake: ["nextTick", "setImmediate"] });
  globalThis.WebSocket = FakeSocket;
  FakeSocket.all = [];
  keychain.clear();
  await wipeDatabase();
  await withDatabase((db) => saveProfile(db, PROFILE));
  received = [];
  network = "up";
  jest.spyOn(globalThis, "fetch").mockImplementation(async (url, { method }) => {
    if (network !== "down") received.push(method);
    if (network === "down" || (network === "losesAnswers" && method !== "POST"))
      throw new TypeError("offline");
    const status = method === "POST" ? 201 : 204;
    return { ok: true, status, headers: new Map(), text: async () => '{"token":"t"}' };
  });
});

const Background = () => {
  useChatConsentSync();
  useChatConnection();
  Object.assign(shown, { unreadCount: useUnreadCount(), isErasurePending: useIsErasurePending() });
};

const Chat = () => void Object.assign(shown, useChat());

const App = ({ isInChat }) => (
  <QueryClientProvider client={queryClient}>
    <SharedQueriesProvider>
      <ClockProvider>
        <ChatProvider>
          <Background />
          {isInChat && <Chat />}
        </ChatProvider>
      </ClockProvider>
    </SharedQueriesProvider>
  </QueryClientProvider>
);

const wait = (ms = 1) => act(() => jest.advanceTimersByTimeAsync(ms));

const run = async (action) => {
  await act(async () => action());
  await wait();
};

const start = async (props) => {
  await loadStartup();
  render(<App {...props} />);
  await wait();
  await wait();
};

const restart = (props) => {
  screen.unmount();
  return start(props);
};

const admitSocket = async () => {
  await run(() => FakeSocket.latest.admit());
  return FakeSocket.latest;
};

const say = (body) => run(() => shown.send({ body }));
const deliver = (frame) => run(() => FakeSocket.latest.deliver(frame));
const giveConsent = () => run(() => updateProfile({ chatConsent: true }));
const lines = () =>
  shown.messages.map(({ body, status, isWithdrawn }) => `${body} ${isWithdrawn ? "withdrawn" : status}`);

const onServer = (frame, seq, sender = "participant") => ({
  ...frame,
  sender,
  seq,
  sentAt: "2027-01-06T09:00:00.000Z",
});
const replyTo = ({ threadId }, seq) =>
  onServer({ type: "message", id: "r", threadId, body: "reply" }, seq, "expert");

describe("the thread", () => {
  let socket;
  beforeEach(async () => {
    await start({ isInChat: true });
    socket = await admitSocket();
    await say("one");
  });

  test("sending becomes failed on a restart, and history settles what had arrived after all", async () => {
    await say("two");
    expect(lines()).toEqual(["one sending", "two sending"]);
    const [one] = socket.sent;

    await restart({ isInChat: true });
    expect(lines()).toEqual(["one failed", "two failed"]);
    expect((await admitSocket()).sent).toEqual([{ type: "history", threadId: one.threadId }]);
    await deliver(replyTo(one, 2));
    await deliver({ type: "history", threadId: one.threadId, messages: [onServer(one, 1), replyTo(one, 2)] });
    await restart({ isInChat: true });
    expect(lines()).toEqual(["one sent", "reply sent", "two failed"]);
  });

  test("a reply that comes outside the chat is unread until the chat is opened, for 30 days", async () => {
    screen.rerender(<App />);
    await deliver({ ...onServer(socket.sent[0], 1), type: "ack" });
    await deliver(replyTo(socket.sent[0], 2));
    await restart();
    expect([shown.unreadCount, FakeSocket.all.length]).toEqual([1, 2]);
    await run(() => screen.rerender(<App isInChat />));

    jest.setSystemTime(new Date("2027-02-05T09:00Z"));
    await restart();
    expect([shown.unreadCount, FakeSocket.all.length]).toEqual([0, 2]);
  });

  test("a thread that belongs to a lost session is replaced by a new one", async () => {
    const [{ id, threadId }] = socket.sent;
    await deliver({ type: "error", error: "notYourThread", id, threadId });
    await run(() => shown.send(shown.messages[0]));
    expect(socket.sent[1].id).toBe(id);
    expect(socket.sent[1].threadId).not.toBe(threadId);
  });

  test("a withdrawal closes the socket and marks the unanswered questions", async () => {
    await say("two");
    const [one, two] = socket.sent;
    await deliver({ type: "history", messages: [onServer(one, 1), replyTo(one, 2), onServer(two, 3)] });
    await run(withdrawChatConsent);
    expect(lines()).toEqual(["one sent", "reply sent", "two withdrawn"]);
    expect([socket.isClosed, shown.isErasurePending]).toEqual([true, false]);
  });

  test("a reply that arrives after delete-all leaves no row", async () => {
    screen.unmount();
    await wipeDatabase();
    await deliver(replyTo(socket.sent[0], 2));
    await wait(120_000);
    const rows = appDatabase.raw.prepare("SELECT id FROM chatMessages UNION SELECT id FROM chatThread").all();
    expect([rows, FakeSocket.all.length, socket.isClosed]).toEqual([[], 1, true]);
  });
});

describe("consent", () => {
  test("that never reached the server is withdrawn without a request", async () => {
    network = "down";
    await start();
    await run(withdrawChatConsent);
    expect(shown.isErasurePending).toBe(false);
    network = "up";
    await wait(120_000);
    expect(received).toEqual([]);
  });

  test("is recorded once, and opens no socket by itself", async () => {
    await start();
    await restart();
    expect([received, FakeSocket.all]).toEqual([["POST", "PUT"], []]);
  });

  test("is withdrawn until that succeeds, also when the consent's answer was lost", async () => {
    network = "losesAnswers";
    await start();
    network = "down";
    await run(withdrawChatConsent);
    await wait(5000);
    expect(shown.isErasurePending).toBe(true);
    network = "up";
    await wait(120_000);
    expect([received, shown.isErasurePending]).toEqual([["POST", "PUT", "DELETE"], false]);
  });

  test("off and on again while offline still erases, across a restart, and ends with consent", async () => {
    await start();
    network = "down";
    await run(withdrawChatConsent);
    await giveConsent();
    network = "up";
    await restart();
    expect(received).toEqual(["POST", "PUT", "DELETE", "PUT"]);
  });
});
