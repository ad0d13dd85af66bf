import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { onBothEngines } from "../testing/engines.js";
import { serverFor } from "../testing/forTest.js";
import { OFFICE_HOURS } from "../testing/smallContent.js";
import { withDatabase } from "../testing/testServer.js";

const bodiesOf = ({ messages }) => messages.map(({ body }) => body);

onBothEngines((newDatabase) => {
  it("carries a question to the expert's queue and the reply back", async (t) => {
    const sentAt = "2027-01-06T09:00:00.000Z";
    const server = await serverFor(t, newDatabase, { time: sentAt });
    const expert = await server.signInExpert(await server.addExpert());
    const anna = await server.newParticipant({ pseudonym: "Ruhiger Otter" });
    const bystander = await server.newParticipant();
    const { threadId } = anna;
    const body = "Zählt Tee? 🍵\n'; drop table messages; --";

    const ack = await anna.say(threadId, ` ${body} `, "first");
    assert.deepEqual(ack, { type: "ack", id: "first", threadId, sentAt, seq: 1 });
    assert.deepEqual(await expert.next("message"), { ...ack, type: "message", sender: "participant", body });
    const thread = { type: "thread", threadId, pseudonym: "Ruhiger Otter" };
    assert.deepEqual(await expert.next("thread"), {
      ...thread,
      isOpen: true,
      waitingSince: sentAt,
      preview: body,
    });

    await expert.say(threadId, "Ja.");
    const reply = await anna.next("message");
    assert.deepEqual([reply.sender, reply.body], ["expert", "Ja."]);
    assert.deepEqual(await expert.next("thread"), {
      ...thread,
      isOpen: false,
      waitingSince: null,
      preview: "Ja.",
    });

    await bystander.history(bystander.threadId);
    assert.deepEqual(
      bystander.received.map(({ type }) => type),
      ["ready", "history"],
    );
  });

  it("sorts the queue by longest wait, and leaves answered threads out", async (t) => {
    const server = await serverFor(t, newDatabase);
    const code = await server.addExpert();
    const [first, second, third] = await Promise.all(
      ["First", "Second", "Third"].map((pseudonym) => server.newParticipant({ pseudonym })),
    );
    for (const [minute, participant] of [first, second, third, first].entries()) {
      server.setTime(Date.now() + minute * 60_000);
      await participant.say(participant.threadId, `Minute ${minute}`);
    }
    await (await server.signInExpert(code)).say(second.threadId, "Answered");

    const { queue } = await server.signInExpert(code);
    assert.deepEqual(
      queue.map(({ pseudonym, preview }) => `${pseudonym}: ${preview}`),
      ["First: Minute 3", "Third: Minute 2"],
    );
  });

  it("lets an expert close a thread that was read to its end, until the participant writes again", async (t) => {
    const server = await serverFor(t, newDatabase);
    const code = await server.addExpert();
    const queueLength = async () => (await server.signInExpert(code)).queue.length;
    const { threadId, ...anna } = await server.newParticipant();
    const [question, thanks] = [await anna.say(threadId, "Frage"), await anna.say(threadId, "Danke")];
    const [expert, colleague] = [await server.signInExpert(code), await server.signInExpert(code)];

    assert.equal((await anna.closeThread(threadId, thanks.seq)).error, "invalidFrame");
    assert.equal((await expert.closeThread("gone", 0)).isClosed, false);
    assert.equal((await expert.closeThread(threadId, question.seq)).isClosed, false);
    assert.equal(await queueLength(), 1);

    assert.equal((await expert.closeThread(threadId, thanks.seq)).isClosed, true);
    while ((await colleague.next("thread")).isOpen);
    await anna.say(threadId, "Danke", thanks.id);
    assert.equal(await queueLength(), 0);
    assert.deepEqual(bodiesOf(await anna.history(threadId)), ["Frage", "Danke"]);

    await anna.say(threadId, "Noch etwas");
    assert.equal(await queueLength(), 1);
  });

  it("stores a resent message once, and does not reopen an answered thread for it", async (t) => {
    const server = await serverFor(t, newDatabase);
    const expert = await server.signInExpert(await server.addExpert());
    const anna = await server.newParticipant();
    const sockets = [anna, await server.connect(anna.token), await server.connect(anna.token)];

    const acks = await Promise.all(sockets.map((chat) => chat.say(anna.threadId, "Hello", "same-id")));
    await expert.say(anna.threadId, "Hi");
    acks.push(await anna.say(anna.threadId, "Hello", "same-id"));

    assert.equal(acks[0].type, "ack");
    for (const ack of acks) assert.deepEqual(ack, acks[0]);
    assert.deepEqual(bodiesOf(await anna.history(anna.threadId)), ["Hello", "Hi"]);
    assert.equal((await server.dump()).threads[0].waiting_since, null);
  });

  it("never acks a message away because someone else used its id", async (t) => {
    const server = await serverFor(t, newDatabase);
    const expert = await server.signInExpert(await server.addExpert());
    const [anna, ben] = [await server.newParticipant(), await server.newParticipant()];
    await anna.say(anna.threadId, "From Anna", "1");
    await ben.say(ben.threadId, "From Ben", "1");
    assert.deepEqual(bodiesOf(await ben.history(ben.threadId)), ["From Ben"]);
    assert.equal((await expert.say(anna.threadId, "Reply", "1")).error, "invalidFrame");
  });

  it("refuses new messages outside the hours, but acks a resent one and lets experts finish", async (t) => {
    const lastMinute = "2027-01-06T16:59:59+01:00";
    const server = await serverFor(t, newDatabase, {
      time: lastMinute,
      content: { chatHours: OFFICE_HOURS },
    });
    const expert = await server.signInExpert(await server.addExpert());
    const anna = await server.newParticipant();
    const ack = await anna.say(anna.threadId, "In time");

    server.setTime("2027-01-06T17:00:00+01:00");
    const { error, id } = await anna.say(anna.threadId, "Too late", "late");
    assert.deepEqual([error, id], ["chatClosed", "late"]);
    assert.deepEqual(await anna.say(anna.threadId, "In time", ack.id), ack);
    await expert.say(anna.threadId, "Reply");
    assert.deepEqual(bodiesOf(await anna.history(anna.threadId)), ["In time", "Reply"]);

    server.setTime("2027-01-07T09:00:00+01:00");
    assert.equal((await anna.say(anna.threadId, "Too late", "late")).type, "ack");
    server.setTime("2027-01-07T08:00:00+01:00");
    assert.equal((await anna.say(anna.threadId, "The clock was set back")).error, "chatClosed");
  });

  it("hands over the replies that came while away, in pages", async (t) => {
    const server = await serverFor(t, newDatabase);
    const anna = await server.newParticipant();
    const { threadId } = anna;
    const { seq } = await anna.say(threadId, "Question");
    await anna.close();
    const replies = Array.from({ length: 205 }, (_, index) => `Reply ${index}`);
    const rows = replies.map((body) => ({
      id: randomUUID(),
      thread_id: threadId,
      sender: "expert",
      body,
      sent_at: 1,
    }));
    await withDatabase(server.env, (models, db) => db("messages").insert(rows));

    const again = await server.connect(anna.token);
    const first = await again.history(threadId, seq);
    const second = await again.history(threadId, first.messages.at(-1).seq);
    assert.deepEqual([first.more, second.more], [true, false]);
    assert.deepEqual([...bodiesOf(first), ...bodiesOf(second)], replies);
  });

  it("lets nobody read or write another's thread, or pose as an expert", async (t) => {
    const server = await serverFor(t, newDatabase);
    const [anna, ben] = [await server.newParticipant(), await server.newParticipant()];
    await anna.say(anna.threadId, "Private", "anna-1");
    const before = (await server.dump()).threads;

    assert.equal((await ben.history(anna.threadId)).error, "notYourThread");
    assert.equal((await ben.say(anna.threadId, "Intruding")).error, "notYourThread");
    assert.equal((await ben.say(anna.threadId, "Private", "anna-1")).error, "notYourThread");
    assert.deepEqual((await server.dump()).threads, before);

    ben.send({ type: "send", id: "posing", threadId: ben.threadId, body: "Trust me", sender: "expert" });
    await ben.next("ack");
    assert.equal((await ben.history(ben.threadId)).messages[0].sender, "participant");
    assert.doesNotMatch(JSON.stringify(ben.received), /Private/);
  });

  it("admits nobody without a valid token and consent, or a valid expert code", async (t) => {
    const server = await serverFor(t, newDatabase);
    const code = await server.addExpert();
    const anna = await server.newParticipant();
    await anna.say(anna.threadId, "Private");
    const read = { type: "history", threadId: anna.threadId };

    const attempts = [
      ["unknown", read, "invalidToken", 4401],
      ["", read, "invalidToken", 4401],
      [code, read, "invalidToken", 4401],
      [await server.newSession(), read, "noConsent", 4403],
      [undefined, read, "invalidCode", 4401],
      [undefined, { type: "signIn", code: "" }, "invalidCode", 4401],
      [undefined, { type: "signIn", code: anna.token }, "invalidCode", 4401],
    ];
    for (const [token, frame, error, closeCode] of attempts) {
      const chat = await server.openSocket(token);
      chat.send(frame);
      chat.send({ type: "send", id: "x", threadId: anna.threadId, body: "Intruding" });
      assert.equal(await chat.closed, closeCode);
      assert.deepEqual(
        chat.received.map((answer) => answer.error),
        [error],
      );
    }
    assert.equal((await server.dump()).messages.length, 1);
  });

  it("refuses a revoked expert's very next frame", async (t) => {
    const server = await serverFor(t, newDatabase);
    const expert = await server.signInExpert(` ${(await server.addExpert("Kim")).toUpperCase()} `);
    const anna = await server.newParticipant();
    await anna.say(anna.threadId, "Question");

    await withDatabase(server.env, ({ experts }) => experts.revoke("Kim"));
    assert.equal((await expert.say(anna.threadId, "Reply")).error, "invalidCode");
    assert.equal(await expert.closed, 4401);
    assert.equal((await server.dump()).messages.length, 1);
  });
});
