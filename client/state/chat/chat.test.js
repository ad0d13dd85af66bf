import { keychain } from "expo-secure-store";
import { wipeDatabase, withDatabase } from "../../storage/database";
import { saveProfile } from "../../storage/profile";
import { FakeSocket } from "../../testing/fakeSocket";
import { appDatabase } from "../../testing/sqlite";
import { createConsentSync } from "./consent";
import { createConversation } from "./conversation";
import { weeklyHours } from "./hours";

const PROFILE = {
  id: "p1",
  programmeCode: "DEMO",
  startDate: "2027-01-06",
  pushConsent: false,
  pushTime: "10:00",
  chatConsent: true,
  pseudonym: "Isar-4821",
};

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  jest.clearAllTimers();
  globalThis.WebSocket = FakeSocket;
  FakeSocket.all = [];
  keychain.clear();
  await wipeDatabase();
  await withDatabase((db) => saveProfile(db, PROFILE));
});

describe("the conversation", () => {
  const open = async () => {
    const shown = {};
    const conversation = createConversation({
      profileId: PROFILE.id,
      authorise: async () => ({ token: "t" }),
      publish: (changes) => Object.assign(shown, changes),
    });
    conversation.allow(true);
    const leave = conversation.watch();
    await pass();
    const socket = FakeSocket.latest;
    socket.admit();
    const lines = () => shown.messages.map(({ body, status }) => `${body} ${status}`);
    return { ...conversation, leave, socket, shown, lines };
  };

  const stored = (frame, seq, sender = "participant") => ({
    ...frame,
    sender,
    seq,
    sentAt: "2027-01-06T09:00:00.000Z",
  });

  test("sending becomes failed on a restart, and history settles what had arrived after all", async () => {
    const before = await open();
    await before.send("one");
    await before.send("two");
    expect(before.lines()).toEqual(["one sending", "two sending"]);
    before.stop();
    const [{ threadId }, one] = before.socket.sent;

    const after = await open();
    expect(after.lines()).toEqual(["one failed", "two failed"]);
    expect(after.socket.sent).toEqual([{ type: "history", threadId }]);
    const reply = stored({ id: "r", threadId, body: "reply" }, 2, "expert");
    after.socket.deliver({ type: "message", ...reply });
    after.socket.deliver({ type: "history", threadId, messages: [stored(one, 1), reply] });
    after.stop();
    expect((await open()).lines()).toEqual(["one sent", "reply sent", "two failed"]);
  });

  test("leaving the screen closes the socket, but only once the last message is acked", async () => {
    const chat = await open();
    await chat.send("one");
    chat.leave();
    expect(chat.socket.isClosed).toBe(false);
    chat.socket.deliver({ ...stored(chat.socket.sent[1], 1), type: "ack" });
    expect(chat.lines()).toEqual(["one sent"]);
    expect(chat.socket.isClosed).toBe(true);
  });

  test("a thread that belongs to a lost session is replaced by a new one", async () => {
    const chat = await open();
    await chat.send("one");
    const { id, threadId } = chat.socket.sent[1];
    chat.socket.deliver({ type: "error", error: "notYourThread", id, threadId });
    chat.retry(chat.shown.messages[0]);
    expect(chat.socket.sent[2].id).toBe(id);
    expect(chat.socket.sent[2].threadId).not.toBe(threadId);
  });

  test("a reply that arrives after the wipe leaves no row, and stopping leaves no timer", async () => {
    const chat = await open();
    await wipeDatabase();
    chat.socket.deliver({
      type: "message",
      ...stored({ id: "r", threadId: "t", body: "late" }, 1, "expert"),
    });
    chat.stop();
    await pass();
    expect(
      appDatabase.raw.prepare("SELECT id FROM chatMessages UNION SELECT id FROM chatThread").all(),
    ).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("consent", () => {
  let received;
  let network;

  beforeEach(() => {
    received = [];
    network = "up";
    jest.spyOn(globalThis, "fetch").mockImplementation(async (url, { method }) => {
      if (network !== "down") received.push(method);
      if (network === "down" || (network === "losesAnswers" && method !== "POST"))
        throw new TypeError("offline");
      return { ok: true, status: method === "POST" ? 201 : 204, text: async () => '{"token":"t"}' };
    });
  });

  const start = async (...choices) => {
    const sync = createConsentSync(PROFILE);
    for (const choice of choices) {
      sync.choose(choice);
      await pass();
    }
    return sync;
  };

  test("consent that never reached the server is withdrawn without a request", async () => {
    network = "down";
    await start(false, true, false);
    network = "up";
    await pass(120_000);
    expect(received).toEqual([]);
  });

  test("it is recorded once, and not again at the next start", async () => {
    (await start(true)).stop();
    await start(true);
    expect(received).toEqual(["POST", "PUT"]);
  });

  test("a failed withdrawal is retried, also when the consent's answer was lost", async () => {
    network = "losesAnswers";
    const sync = await start(true);
    network = "down";
    sync.choose(false);
    await pass(5000);
    network = "up";
    await pass(120_000);
    expect(received).toEqual(["POST", "PUT", "DELETE"]);
  });

  test("off and on again while offline still erases, across a restart, and ends with consent", async () => {
    const sync = await start(true);
    network = "down";
    sync.choose(false);
    sync.choose(true);
    await pass();
    sync.stop();
    expect(jest.getTimerCount()).toBe(0);
    network = "up";
    await start(true);
    expect(received).toEqual(["POST", "PUT", "DELETE", "PUT"]);
  });
});

test("neighbouring days with the same hours share a line, and a closed day splits it", () => {
  const mornings = [1, 2, 4].map((weekday) => ({ weekday, from: "09:00", to: "12:00" }));
  expect(weeklyHours([{ weekday: 4, from: "14:00", to: "17:00" }, ...mornings])).toEqual([
    { first: 1, last: 2, times: "09:00–12:00" },
    { first: 4, last: 4, times: "09:00–12:00, 14:00–17:00" },
  ]);
});
