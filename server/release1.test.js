import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { gunzipSync } from "node:zlib";
import { isContent } from "../core/contentShape.js";
import { CATEGORIES as CATEGORIES_OF_1 } from "../fixtures/1.0/app/categories.js";
import { isContent as isContentFor1 } from "../fixtures/1.0/app/contentShape.js";
import { tempDir } from "./testing/tempDir.js";
import { startTestServer } from "./testing/testServer.js";

const FIXTURES = fileURLToPath(new URL("../fixtures/1.0", import.meta.url));
const NOW = "2027-01-06T09:30:00.000Z";

const fixture = (name) => readFileSync(join(FIXTURES, name));
const { access, tables } = JSON.parse(fixture("server.json"));

/** `actual` without the keys that `expected` lacks, at any depth. Lists keep their length. */
const cutTo = (actual, expected) => {
  if (!(actual instanceof Object && expected instanceof Object)) return actual;
  if (Array.isArray(actual)) return actual.map((item, index) => cutTo(item, expected[index]));
  return Object.fromEntries(Object.keys(expected).map((key) => [key, cutTo(actual[key], expected[key])]));
};

const assertHolds = (actual, expected) => assert.deepEqual(cutTo(actual, expected), expected);

const serverWith = async (t, env) => {
  const server = await startTestServer({
    env: { CONTENT_DIR: join(FIXTURES, "content"), ...env },
    time: NOW,
  });
  t.after(server.stop);
  return server;
};

const dataFolderOf1 = () => {
  const folder = tempDir();
  writeFileSync(join(folder, "server.sqlite"), gunzipSync(fixture("data/server.sqlite.gz")));
  writeFileSync(join(folder, "last-good-content.v1.json"), fixture("data/last-good-content.v1.json"));
  return folder;
};

const assertServesContentOf1 = async (server) => {
  for (const language of ["de", "en"]) {
    const { body } = await server.request("GET", `/content?code=ALPHA&lang=${language}`);
    assertHolds(body, JSON.parse(fixture(`content.${language}.json`)));
    assert.ok(isContent(body));
  }
};

test("1.0's content folder gives every value that it gave then", async (t) =>
  assertServesContentOf1(await serverWith(t)));

test("1.0's last good content stays live when the folder is broken at the update", async (t) =>
  assertServesContentOf1(await serverWith(t, { DATA_DIR: dataFolderOf1(), CONTENT_DIR: tempDir() })));

test("a content file cached by 1.0 has the shape that the app needs", () => {
  for (const language of ["de", "en"]) assert.ok(isContent(JSON.parse(fixture(`content.${language}.json`))));
});

test("1.0's database keeps every value, and its token and expert code still work", async (t) => {
  const server = await serverWith(t, { DATA_DIR: dataFolderOf1() });
  assertHolds(await server.dump(), tables);

  const [{ id: threadId, preview }] = tables.threads;
  assertHolds(
    (await (await server.connect(access.token)).history(threadId)).messages,
    tables.messages.map(({ id, seq, sender, body }) => ({ id, seq, sender, body, threadId, sentAt: NOW })),
  );
  assertHolds((await server.signInExpert(access.expertCode)).queue, [
    { threadId, preview, pseudonym: "Ruhiger Otter 42", isOpen: true, waitingSince: NOW },
  ]);
  const { body } = await server.request("GET", "/workshops?lang=de", { token: access.token });
  assertHolds(body[0], { id: "desk-2027-01-12", registered: 1, nickname: "Kim Ö" });
});

test("a 1.0 app accepts today's sample content, and knows all its categories", async (t) => {
  const server = await serverWith(t, { CONTENT_DIR: undefined });
  for (const query of ["DEMO&lang=de", "DEMO&lang=en", "MUSTER&lang=de", "MUSTER&lang=en"]) {
    const path = `/content?code=${query}`;
    const { body, headers } = await server.request("GET", path);
    assert.ok(isContentFor1(body), query);
    assert.deepEqual(
      body.drinks.filter(({ category }) => !CATEGORIES_OF_1.includes(category)),
      [],
    );
    const again = { "If-None-Match": headers.get("ETag"), "Cache-Control": "no-store" };
    assert.equal((await server.request("GET", path, { headers: again })).status, 304);
  }
});

// The next two tests spell out requests and frames, because the helpers for them follow today's app.

const openSession = async ({ request }) => {
  const { status, body } = await request("POST", "/sessions", {
    body: { deviceKey: randomUUID(), pseudonym: "Calm Otter 7" },
  });
  assert.equal(status, 201);
  return body.token;
};

test("a 1.0 app's requests get the answers that it relies on", async (t) => {
  const server = await serverWith(t);
  const token = await openSession(server);
  const answers = async (line, options, status, body) =>
    assertHolds(await server.request(...line.split(" "), options), { status, ...(body && { body }) });

  await answers("GET /content?code=NONE&lang=de", {}, 404, { error: "unknownCode" });
  await answers("GET /media/intro.en.mp4", { headers: { Range: "bytes=4-7" } }, 206, "ftyp");

  const push = await server.request("PUT", "/push/registration", {
    token,
    body: { lang: "en", from: "2027-01-06" },
  });
  assert.equal(push.body[27].date, "2027-02-02");
  for (const { tip } of push.body) assert.match(tip, /^Tip \d$/);
  await answers("DELETE /push/registration", { token }, 204);

  const listed = JSON.parse(fixture("content.en.json")).workshops;
  const free = listed.map((workshop) => ({ ...workshop, registered: 0, nickname: null, link: null }));
  const booked = { ...listed[0], registered: 1, nickname: "Kim Ö", link: "https://meet.example/registrants" };
  const seats = `/workshops/${booked.id}/registrations`;
  await answers("GET /workshops?lang=en", {}, 200, free);
  await answers(`POST ${seats}?lang=en`, { token, body: { nickname: "Kim Ö" } }, 201, booked);
  await answers("GET /workshops?lang=en", { token }, 200, [booked, ...free.slice(1)]);
  await answers(`DELETE ${seats}/Kim%20%C3%96`, { token }, 204);
  await answers(`DELETE ${seats}/Kim%20%C3%96`, { token }, 404, { error: "notRegistered" });

  const feedback = { body: { rating: 4, text: "" }, headers: { "Idempotency-Key": randomUUID() } };
  await answers("POST /feedback", feedback, 201, { status: "sent" });
  await answers("POST /feedback", { ...feedback, body: { rating: 9 } }, 400, { error: "invalidRequest" });

  await answers("DELETE /sessions/current", { token }, 204);
  await answers("DELETE /sessions/current", { token }, 401, { error: "invalidToken" });
});

test("a 1.0 participant and a 1.0 expert chat in the frames that they know", async (t) => {
  const server = await serverWith(t, { DATA_DIR: dataFolderOf1() });
  const token = await openSession(server);
  assert.equal((await server.request("PUT", "/chat/consent", { token })).status, 204);
  const participant = await server.openSocket(token);
  assertHolds(await participant.next("ready"), { role: "participant" });
  const expert = await server.openSocket();
  expert.send({ type: "signIn", code: access.expertCode });
  assertHolds(await expert.next("ready"), { role: "expert" });
  assertHolds(await expert.next("queue"), { threads: [{ isOpen: true }] });

  const threadId = randomUUID();
  const say = async (from, to, sender, body) => {
    const id = randomUUID();
    from.send({ type: "send", id, threadId, body });
    const ack = await from.next("ack", "error");
    assertHolds(ack, { type: "ack", id, threadId, sentAt: NOW });
    assert.ok(Number.isInteger(ack.seq));
    const message = { id, threadId, sender, body, sentAt: NOW, seq: ack.seq };
    assertHolds(await to.next("message"), message);
    return message;
  };
  const question = await say(participant, expert, "participant", "Does tea count?");
  assertHolds(await expert.next("thread"), {
    threadId,
    pseudonym: "Calm Otter 7",
    isOpen: true,
    waitingSince: NOW,
    preview: "Does tea count?",
  });
  const answer = await say(expert, participant, "expert", "Yes.");
  assertHolds(await expert.next("thread"), { threadId, isOpen: false, waitingSince: null });
  participant.send({ type: "history", threadId });
  assertHolds(await participant.next("history"), { threadId, messages: [question, answer], more: false });

  server.setTime("2027-01-07T09:30:00Z");
  participant.send({ type: "send", id: "late", threadId, body: "Hello?" });
  assertHolds(await participant.next("ack", "error"), { id: "late", error: "chatClosed" });

  assert.equal((await server.request("DELETE", "/chat/consent", { token })).status, 204);
  assert.equal(await participant.closed, 4403);
  assertHolds(await expert.next("threadErased"), { threadId });
  assert.equal(await (await server.openSocket("unknown")).closed, 4401);
});
