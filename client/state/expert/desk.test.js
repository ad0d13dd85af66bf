import { deskReducer, SIGNED_OUT, waitingOf } from "./desk";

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
  ].reduce(deskReducer, SIGNED_OUT);

const idsOf = (threads) => threads.map(({ threadId }) => threadId);

test("the queue is sorted by longest wait, and a colleague's answer spares only the threads opened here", () => {
  const asked = { type: "thread", ...summary("c", "08:00") };
  expect(idsOf(waitingOf(after(asked).threads))).toEqual(["c", "a", "b"]);

  const { threads } = after({ type: "thread", ...summary("a") }, { type: "thread", ...summary("b") });
  expect(threads).toMatchObject([{ threadId: "a", isOpen: false, draft: "half an answer" }]);
});

test("a reconnect keeps the draft, but not a thread that was erased meanwhile", () => {
  const reconnect = [
    { type: "lost", error: "unreachable" },
    { type: "queue", threads: [] },
  ];
  expect(after(...reconnect).threads).toMatchObject([{ draft: "half an answer", preview: "", messages: [] }]);
  expect(after(...reconnect, { type: "history", threadId: "a", messages: [] })).toMatchObject({
    threads: [],
    selectedId: null,
    wasErased: true,
  });
});

test("a reply fails in its own thread while another is selected", () => {
  const message = { id: "r", threadId: "a", sender: "expert", body: "answer", status: "sending" };
  const { threads } = after(
    { type: "sending", message },
    { type: "select", threadId: "b" },
    { type: "failed", id: "r", error: "timeout" },
  );
  expect(threads.map(({ messages }) => messages.map(({ status }) => status))).toEqual([
    ["sent", "failed"],
    [],
  ]);
});

test("a revoked code leaves nothing on the desk", () => {
  expect(after({ type: "lost", error: "invalidCode" })).toEqual({ ...SIGNED_OUT, error: "revoked" });
});
