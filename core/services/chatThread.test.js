import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { changedBy, mayGetReply, unansweredOf, withMessages } from "./chatThread.js";

const SENT_AT = "2027-01-06T09:00:00.000Z";

const threadOf = (...senders) =>
  senders.map((sender, seq) => ({
    id: `m${seq}`,
    threadId: "t",
    sender,
    body: `Text ${seq}`,
    sentAt: SENT_AT,
    seq,
    status: "sent",
  }));

test("acks, failures, live messages and history give the server's thread in any order", () => {
  const thread = threadOf("participant", "expert", "participant");
  const unsent = [{ ...thread[2], sentAt: "2020-01-01T00:00:00.000Z", seq: null, status: "sending" }];
  const history = { type: "history", messages: thread };
  const anyEvents = fc.array(
    fc.constantFrom(
      history,
      { ...thread[1], type: "message" },
      { ...thread[2], type: "ack" },
      { type: "failed", id: "m2", error: undefined },
    ),
  );
  const settles = (before, after) => {
    const messages = [...before, history, ...after].reduce(
      (known, event) => withMessages(known, changedBy(event, known)),
      unsent,
    );
    assert.equal(JSON.stringify(messages), JSON.stringify(thread));
  };
  fc.assert(fc.property(anyEvents, anyEvents, settles), { seed: 1 });
});

test("the unanswered questions are the sent ones since the last reply", () => {
  const [first, reply, second, third] = threadOf("participant", "expert", "participant", "participant");
  assert.deepEqual(unansweredOf([first]), [first]);
  assert.deepEqual(unansweredOf([first, reply]), []);
  assert.deepEqual(unansweredOf([first, reply, second, { ...third, status: "failed" }]), [second]);
});

test("a reply can come for 30 days after the last message", () => {
  const thread = threadOf("participant", "expert");
  assert.equal(mayGetReply([], Date.parse(SENT_AT)), false);
  assert.equal(mayGetReply(thread, Date.parse("2027-02-05T08:59Z")), true);
  assert.equal(mayGetReply(thread, Date.parse("2027-02-05T09:00Z")), false);
});
