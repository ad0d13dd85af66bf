import { FakeSocket } from "../testing/fakeSocket";
import { createChatSocket } from "./chatSocket";

const MESSAGE = { id: "m1", threadId: "t1", body: "Does tea count?" };
const SEND = { type: "send", ...MESSAGE };

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

let events;
const outcomes = () => events.filter(({ type }) => type === "ack" || type === "failed");

const connect = async (authorise = async () => ({ token: "a+b" })) => {
  const chat = createChatSocket({ authorise, onEvent: (event) => events.push(event) });
  chat.connect();
  await pass(0);
  return chat;
};

const connectAndAdmit = async () => {
  const chat = await connect();
  FakeSocket.latest.admit();
  return chat;
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(1);
  globalThis.WebSocket = FakeSocket;
  FakeSocket.all = [];
  events = [];
});

test("a participant's token is in the address, and an expert's code only in a frame", async () => {
  await connect();
  expect(FakeSocket.latest.url).toMatch(/^ws:.*\/chat\?token=a%2Bb$/);

  await connect(async () => ({ code: "secret" }));
  FakeSocket.latest.accept();
  expect(FakeSocket.latest.url).toMatch(/\/chat$/);
  expect(FakeSocket.latest.sent).toEqual([{ type: "signIn", code: "secret" }]);
});

test("a message waits for the connection, goes out once, and is settled by its ack", async () => {
  const chat = await connect();
  chat.send({ ...MESSAGE, status: "sending" });
  chat.send(MESSAGE);
  FakeSocket.latest.admit();
  FakeSocket.latest.deliver({ type: "ack", id: "m1" });
  await pass(60_000);
  expect(FakeSocket.all.map(({ sent }) => sent)).toEqual([[SEND]]);
  expect(outcomes()).toEqual([{ type: "ack", id: "m1" }]);
});

test("without an ack it fails after 8 s, and a retry takes the same id to a new socket", async () => {
  const chat = await connectAndAdmit();
  chat.send(MESSAGE);
  await pass(7999);
  expect(outcomes()).toEqual([]);
  await pass(1);
  expect(outcomes()).toEqual([{ type: "failed", id: "m1", threadId: "t1", error: "timeout" }]);
  expect(FakeSocket.latest.isClosed).toBe(true);

  chat.send(MESSAGE);
  await pass(0);
  FakeSocket.latest.admit();
  expect(FakeSocket.all.map(({ sent }) => sent)).toEqual([[SEND], [SEND]]);
});

test("a message that has failed is not sent when the connection comes after all", async () => {
  const chat = await connect();
  chat.send(MESSAGE);
  await pass(8000);
  FakeSocket.latest.admit();
  expect(outcomes()).toEqual([{ type: "failed", id: "m1", threadId: "t1", error: "timeout" }]);
  expect(FakeSocket.latest.sent).toEqual([]);
});

test.each([
  ["a closed socket", "unreachable", (socket) => socket.drop()],
  [
    "closing time",
    "chatClosed",
    (socket) => socket.deliver({ type: "error", error: "chatClosed", id: "m1" }),
  ],
  ["no consent", "noConsent", (socket) => socket.deliver({ type: "error", error: "noConsent" })],
])("%s fails a message at once, and only once", async (_, error, refuse) => {
  const chat = await connectAndAdmit();
  chat.send(MESSAGE);
  refuse(FakeSocket.latest);
  expect(outcomes()).toEqual([{ type: "failed", id: "m1", threadId: "t1", error }]);
  await pass(20_000);
  expect(outcomes()).toHaveLength(1);
});

test("the wait between attempts doubles up to a minute, and only a steady connection resets it", async () => {
  await connect();
  const expectWait = async (ms) => {
    const count = FakeSocket.all.length;
    FakeSocket.latest.drop();
    await pass(ms - 1);
    expect(FakeSocket.all).toHaveLength(count);
    await pass(1);
    expect(FakeSocket.all).toHaveLength(count + 1);
  };
  for (const seconds of [1, 2, 4, 8, 16, 32, 60]) await expectWait(seconds * 1000);
  FakeSocket.latest.admit();
  await expectWait(60_000);
  FakeSocket.latest.admit();
  await pass(10_000);
  await expectWait(1000);
});

test("an attempt that hangs or cannot be authorised is followed by another", async () => {
  await connect(jest.fn(async () => ({ token: "t" })).mockRejectedValueOnce({ code: "serverError" }));
  await pass(1000 + 15_000 + 2000);
  expect(events.map(({ error }) => error)).toEqual(["serverError", "timeout"]);
  expect(FakeSocket.all).toHaveLength(2);
});

test("history is fetched page by page, and a refused page costs the connection", async () => {
  const chat = await connectAndAdmit();
  const socket = FakeSocket.latest;
  chat.requestHistory("t1");
  socket.deliver({ type: "history", threadId: "t1", messages: [{ seq: 3 }, { seq: 9 }], more: true });
  expect(socket.sent).toEqual([
    { type: "history", threadId: "t1" },
    { type: "history", threadId: "t1", after: 9 },
  ]);
  socket.deliver({ type: "history", threadId: "t1", messages: [{ seq: 12 }], more: false });
  expect(events.filter(({ type }) => type === "history")).toEqual([
    { type: "history", threadId: "t1", messages: [{ seq: 3 }, { seq: 9 }, { seq: 12 }] },
  ]);
  socket.deliver({ type: "error", error: "serverError", threadId: "t1" });
  expect(events.at(-1)).toEqual({ type: "lost", error: "serverError" });
});

test("disconnecting leaves no timer and no socket, not even one that was still connecting", async () => {
  const chat = await connect();
  chat.send(MESSAGE);
  chat.disconnect();
  FakeSocket.latest.admit();
  chat.send({ ...MESSAGE, id: "m2" });
  expect(events.map(({ type, id }) => `${type} ${id}`)).toEqual(["failed m1", "failed m2"]);
  expect(FakeSocket.latest.isClosed).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});
