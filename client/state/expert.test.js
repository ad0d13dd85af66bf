import { expertReducer, SIGNED_OUT, waitingOf } from "./expert";

const summary = (threadId, time) => ({
  threadId,
  pseudonym: threadId,
  isOpen: Boolean(time),
  waitingSince: time ? `2027-01-06T${time}:00.000Z` : null,
  preview: "question",
});

const QUESTION = { id: "q", threadId: "a", sender: "participant", body: "question", seq: 1 };

const after = (...actions) =>
  [
    { type: "signIn", code: "code" },
    { type: "queue", threads: [summary("a", "09:00"), summary("b", "09:05")] },
    { type: "select", threadId: "a" },
    { type: "history", threadId: "a", messages: [QUESTION] },
    { type: "type", threadId: "a", draft: "half an answer" },
    ...actions,
  ].reduce(expertReducer, SIGNED_OUT);

const idsOf = (threads) => threads.map(({ threadId }) => threadId);

test("the queue is sorted by longest wait, and a colleague's answer spares only the threads opened here", () => {
  const asked = { type: "thread", ...summary("c", "08:00") };
  expect(idsOf(waitingOf(after(asked).threads))).toEqual(["c", "a", "b"]);

  const { threads } = after({ type: "thread", ...summary("a") }, { type: "thread", ...summary("b") });
  expect(threads).toMatchObject([{ threadId: "a", isOpen: false, draft: "half an answer" }]);
});

test("a reconnect keeps an opened thread with its draft, unless it was erased meanwhile", () => {
  const reconnect = [
    { type: "lost", error: "unreachable" },
    { type: "queue", threads: [] },
  ];
  expect(after(...reconnect).threads).toMatchObject([
    { draft: "half an answer", messages: [QUESTION], isStale: true },
  ]);
  expect(idsOf(after({ type: "select", threadId: null }, ...reconnect).threads)).toEqual(["a"]);
  const messages = [{ ...QUESTION, id: "begun-again", seq: 7 }];
  expect(after(...reconnect, { type: "history", threadId: "a", messages }).threads).toMatchObject([
    { messages },
  ]);
  expect(after(...reconnect, { type: "history", threadId: "a", messages: [] })).toMatchObject({
    threads: [],
    selectedId: null,
    notice: "erased",
  });
});

test("a reply fails in its own thread while another is selected", () => {
  const message = { id: "r", threadId: "a", sender: "expert", body: "answer", status: "sending" };
  const { threads } = after(
    { type: "sending", message },
    { type: "select", threadId: "b" },
    { type: "failed", id: "r", threadId: "a", error: "timeout" },
  );
  expect(threads.map(({ messages }) => messages.map(({ status }) => status))).toEqual([
    ["sent", "failed"],
    [],
  ]);
});

test("a revoked code leaves nothing behind", () => {
  expect(after({ type: "lost", error: "invalidCode" })).toEqual({ ...SIGNED_OUT, error: "revoked" });
});

test("closing leads back to the queue, unless a new message came first", () => {
  const closed = (isClosed) => after({ type: "closed", threadId: "a", isClosed });
  expect(closed(true).selectedId).toBeNull();
  expect(closed(false)).toMatchObject({ selectedId: "a", notice: "stillOpen" });
});
