import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { onBothEngines } from "./testing/engines.js";
import { serverFor } from "./testing/forTest.js";
import { bytesOnDisk, withDatabase } from "./testing/testServer.js";

const activeParticipant = async (server, name) => {
  const participant = await server.newParticipant({ pseudonym: `Pseudonym of ${name}` });
  await participant.say(participant.threadId, `Question of ${name}`);
  await server.book(participant.token, "sugar", `Nickname of ${name}`);
  await server.request("PUT", "/push/registration", { token: participant.token });
  return participant;
};

onBothEngines((newDatabase) => {
  it("erases the thread when consent is withdrawn, and nothing else", async (t) => {
    const server = await serverFor(t, newDatabase);
    const [anna] = [await activeParticipant(server, "Anna"), await activeParticipant(server, "Ben")];
    const expert = await server.signInExpert(await server.addExpert());

    assert.equal((await server.request("DELETE", "/chat/consent", { token: anna.token })).status, 204);
    assert.equal(await anna.closed, 4403);
    assert.equal((await expert.next("threadErased")).threadId, anna.threadId);
    assert.equal((await expert.say(anna.threadId, "Reply")).error, "unknownThread");
    assert.doesNotMatch(bytesOnDisk(server), /Question of Anna/);

    const { messages, threads, seats } = await server.dump();
    assert.deepEqual(
      [messages.map(({ body }) => body), threads.length, seats.length],
      [["Question of Ben"], 1, 2],
    );

    await server.request("PUT", "/chat/consent", { token: anna.token });
    assert.equal((await (await server.connect(anna.token)).say(anna.threadId, "Back again")).type, "ack");
  });

  it("leaves nothing of a session after delete-all, and frees its seat", async (t) => {
    const server = await serverFor(t, newDatabase);
    await activeParticipant(server, "Ben");
    const withoutAnna = await server.dump();
    const anna = await activeParticipant(server, "Anna");

    assert.equal((await server.request("DELETE", "/sessions/current", { token: anna.token })).status, 204);
    assert.equal(await anna.closed, 4401);
    assert.doesNotMatch(bytesOnDisk(server), /of Anna/);
    assert.deepEqual(await server.dump(), withoutAnna);
    assert.equal((await server.request("DELETE", "/sessions/current", { token: anna.token })).status, 401);
  });

  it("leaves nothing behind when messages and bookings race with delete-all", async (t) => {
    const server = await serverFor(t, newDatabase);
    const race = async () => {
      const { token, threadId, send, closed } = await server.newParticipant();
      for (let id = 0; id < 20; id += 1) send({ type: "send", id: String(id), threadId, body: "Racing" });
      await Promise.all([
        server.book(token, "sugar", "Kim"),
        server.request("DELETE", "/sessions/current", { token }),
        closed,
      ]);
    };
    await Promise.all(Array.from({ length: 8 }, race));

    const { sessions, threads, messages, seats, workshops } = await server.dump();
    assert.deepEqual([sessions, threads, messages, seats], [[], [], [], []]);
    assert.equal(workshops[0]?.registered ?? 0, 0);
    assert.doesNotMatch(server.logs.join(""), /failed/);
  });

  it("logs no secret, address or text, and stores secrets only as hashes", async (t) => {
    const server = await serverFor(t, newDatabase);
    const [deviceKey, feedbackKey, code] = [randomUUID(), randomUUID(), await server.addExpert()];
    const unasked = { drinks: [{ name: "Unasked cola" }], answers: ["Unasked answer"] };

    await server.request("GET", "/content?code=DEMO");
    await server.request("GET", "/content?code=Private-code");
    await server.request("GET", "/Private-path");
    await server.request("POST", "/sessions", {
      body: { deviceKey, pseudonym: "Private otter", ...unasked },
    });
    const { token, threadId, say } = await server.newParticipant({ deviceKey, pseudonym: "Private otter" });
    await server.request("PUT", "/push/registration", { token, body: unasked });
    await say(threadId, "Private question");
    await (await server.signInExpert(code)).say(threadId, "Private reply");
    await server.book(token, "sugar", "Private nickname");
    await server.cancel(token, "sugar", "Private nickname");
    await server.request("POST", "/feedback", { raw: '{"text": Private and broken' });
    const headers = { "Idempotency-Key": feedbackKey };
    await server.request("POST", "/feedback", { headers, body: { rating: 5, text: "Private praise" } });
    const stored = JSON.stringify(await server.dump());

    await withDatabase(server.env, (models, db) => db.schema.dropTable("feedback").dropTable("messages"));
    assert.equal((await say(threadId, "Private and failing")).error, "serverError");
    const failed = await server.request("POST", "/feedback", {
      body: { rating: 1, text: "Private and failing" },
    });
    assert.deepEqual([failed.status, failed.body.error], [500, "serverError"]);

    const logs = server.logs.join("");
    for (const secret of [deviceKey, feedbackKey, code, token, "Unasked", "DEMO", "127.0.0.1"]) {
      assert.ok(!logs.includes(secret), `${secret} is in the logs`);
      assert.ok(!stored.includes(secret), `${secret} is in the database`);
    }
    assert.doesNotMatch(logs, /Private/);
    assert.match(logs, /chat frame failed/);
    const cancellation = server.logs
      .map((line) => JSON.parse(line))
      .find(({ method }) => method === "DELETE");
    assert.deepEqual(Object.keys(cancellation), ["level", "time", "method", "route", "status", "ms"]);
    assert.equal(cancellation.route, "/workshops/:id/registrations/:nickname");
  });

  it("stores feedback once per key, with its day and nothing that identifies anyone", async (t) => {
    const server = await serverFor(t, newDatabase, { time: "2027-01-06T23:30:00Z" });
    const sent = {
      token: await server.newSession(),
      headers: { "Idempotency-Key": randomUUID() },
      body: { rating: 4, text: "Gut", pseudonym: "Calm Otter" },
    };
    const answers = await Promise.all([1, 2, 3].map(() => server.request("POST", "/feedback", sent)));
    assert.deepEqual(
      answers.map(({ status }) => status),
      [201, 201, 201],
    );
    const [{ key_hash: keyHash, ...row }, ...others] = (await server.dump()).feedback;
    assert.deepEqual([row, others], [{ day: "2027-01-07", rating: 4, text: "Gut" }, []]);
    assert.match(keyHash, /^[0-9a-f]{64}$/);

    await server.request("POST", "/feedback", { body: { rating: 4 } });
    await server.request("POST", "/feedback", { body: { rating: 4 } });
    assert.equal((await server.dump()).feedback.length, 3);
  });
});
