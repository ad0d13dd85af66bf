import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { onBothEngines } from "./testing/engines.js";
import { serverFor } from "./testing/forTest.js";

const ONE_HOUR = 3_600_000;
const SEATS = "/workshops/sugar/registrations";
const deviceKey = randomUUID();

const badFields = (method, path, bodies) =>
  bodies.map((body) => [method, path, { body }, 400, "invalidRequest"]);

const BAD_REQUESTS = [
  ["POST", "/sessions", { raw: "{" }, 400, "invalidJson"],
  ["POST", "/sessions", { raw: "null" }, 400, "invalidJson"],
  ["POST", "/feedback", { body: { rating: 1, text: "x".repeat(33_000) } }, 413, "tooLarge"],
  ["POST", "/feedback", { raw: "{}", headers: { "Content-Encoding": "gzip" } }, 400, "invalidRequest"],
  ["POST", "/feedback", { body: { rating: 1 }, headers: { "Idempotency-Key": "1" } }, 400, "invalidRequest"],
  ["POST", "/workshops/%00/registrations", { body: { nickname: "Kim" } }, 404, "unknownWorkshop"],
  ["DELETE", "/workshops/%00/registrations/Kim", {}, 404, "notRegistered"],
  ["DELETE", `${SEATS}/%00`, {}, 400, "invalidRequest"],
  ["DELETE", `${SEATS}/%E0%A4%A`, {}, 400, "invalidRequest"],
  ["GET", "/workshops?lang=de&lang=en", {}, 400, "invalidRequest"],
  ["GET", "/content?code=%00", {}, 404, "unknownCode"],
  ["GET", "/%E0%A4%A", {}, 400, "invalidRequest"],
  ["GET", "/%00", {}, 404, "notFound"],
  ["GET", "/chat", {}, 404, "notFound"],
  ["PATCH", "/sessions", {}, 404, "notFound"],
  ...badFields("POST", "/sessions", [
    undefined,
    [],
    { deviceKey: "short", pseudonym: "Otter" },
    { deviceKey: 7, pseudonym: "Otter" },
    { deviceKey, pseudonym: "a\0b" },
    { deviceKey, pseudonym: { $ne: "" } },
  ]),
  ...badFields("POST", "/feedback", [
    ...[0, 6, 2.5, "3", null].map((rating) => ({ rating })),
    ...["a\0b", "x".repeat(1001), 5].map((text) => ({ rating: 3, text })),
  ]),
  ...badFields(
    "POST",
    SEATS,
    [undefined, " ", "a\0b", "x".repeat(31), ["Kim"], ".."].map((nickname) => ({ nickname })),
  ),
  ...badFields("PUT", "/push/registration", [
    { lang: "fr" },
    { from: "2027-02-30" },
    { from: "9999-12-31" },
    [],
  ]),
];

const NEED_A_TOKEN = [
  ["DELETE", "/sessions/current"],
  ["PUT", "/push/registration"],
  ["DELETE", "/push/registration"],
  ["PUT", "/chat/consent"],
  ["DELETE", "/chat/consent"],
  ["POST", SEATS],
  ["DELETE", `${SEATS}/Kim`],
];

const send = (changes) => JSON.stringify({ type: "send", id: "m", threadId: "t", body: "Hello", ...changes });

const BAD_FRAMES = [
  ...["", "{", "null", "7", "[]", "{}", Buffer.from([0xff, 0x00])],
  ...["constructor", "__proto__", 1].map((type) => send({ type })),
  ...[undefined, "", " ", 7, "a\0b", "\ud83c", "x".repeat(2001)].map((body) => send({ body })),
  ...[undefined, {}, "a\0b", "x".repeat(65)].flatMap((id) => [send({ id }), send({ threadId: id })]),
  ...[-1, 1e30, "1"].map((after) => send({ type: "history", after })),
  send({ type: "signIn", code: "x" }),
];

onBothEngines((newDatabase) => {
  it("answers each bad request with a clear error, and changes nothing", async (t) => {
    const server = await serverFor(t, newDatabase);
    const token = await server.newSession();
    await server.book(token, "sugar", "Kim");
    const before = await server.dump();

    for (const [method, path, options, status, error] of BAD_REQUESTS) {
      const answer = await server.request(method, path, { token, ...options });
      const what = `${method} ${path} ${JSON.stringify(options).slice(0, 80)}`;
      assert.deepEqual([answer.status, answer.body.error], [status, error], what);
      assert.ok(answer.body.message, what);
    }
    for (const [method, path] of NEED_A_TOKEN) {
      for (const Authorization of ["", "Bearer", "Bearer unknown", `Basic ${token}`]) {
        const { status, body } = await server.request(method, path, { headers: { Authorization } });
        assert.deepEqual([status, body.error], [401, "invalidToken"], `${method} ${path}`);
      }
    }
    assert.deepEqual(await server.dump(), before);
  });

  it("answers each bad frame with an error, and keeps the socket", async (t) => {
    const server = await serverFor(t, newDatabase);
    const anna = await server.newParticipant();
    for (const frame of BAD_FRAMES) {
      anna.socket.send(frame);
      assert.equal((await anna.next("error", "ack", "history")).error, "invalidFrame", String(frame));
    }
    const { id, message } = await anna.say(anna.threadId, "x".repeat(2001), "long-one");
    assert.deepEqual([id, message], ["long-one", "body: must have at most 2000 characters"]);
    assert.equal((await anna.say(anna.threadId, "🍵".repeat(2000))).type, "ack");
    assert.equal((await server.dump()).messages.length, 1);
  });

  it("closes only the socket that sends an oversized frame, broken UTF-8 or a flood", async (t) => {
    const server = await serverFor(t, newDatabase);
    const anna = await server.newParticipant();
    const [large, broken, flood] = await Promise.all([1, 2, 3].map(() => server.newParticipant()));

    large.socket.send("x".repeat(32 * 1024 + 1));
    broken.socket.send(Buffer.from([0xff]), { binary: false });
    for (let id = 0; id < 2000; id += 1) flood.socket.send(send({ id: String(id) }));

    assert.deepEqual(await Promise.all([large.closed, broken.closed, flood.closed]), [1009, 1007, 4429]);
    assert.equal(await (await server.openSocket("\0")).closed, 4401);
    assert.equal((await anna.say(anna.threadId, "Still here")).type, "ack");
  });

  it("limits one session's requests, frames and sockets without touching its neighbour", async (t) => {
    const rates = {
      sessionRequests: { limit: 2, windowMs: ONE_HOUR },
      participantFrames: { limit: 3, windowMs: ONE_HOUR },
    };
    const server = await serverFor(t, newDatabase, { rates });
    const [anna, ben] = [await server.newParticipant(), await server.newParticipant()];

    await server.book(anna.token, "sugar", "Anna");
    const refused = await server.request("GET", "/workshops", { token: anna.token });
    assert.deepEqual([refused.status, refused.body.error], [429, "tooManyRequests"]);
    assert.ok(Number(refused.headers.get("retry-after")) > 0);
    assert.equal((await server.book(ben.token, "sugar", "Ben")).status, 201);

    await anna.say(anna.threadId, "One");
    await anna.say(anna.threadId, "Two");
    const { error, id } = await anna.say(anna.threadId, "Three", "third");
    assert.deepEqual([error, id], ["tooManyRequests", "third"]);
    assert.equal(await (await server.openSocket(anna.token)).closed, 4429);
    assert.equal((await ben.say(ben.threadId, "One")).type, "ack");
  });
});
