import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./support/app.js";
import { openExpertView, say } from "./support/chat.js";
import {
  byId,
  expectCount,
  expectText,
  fill,
  join,
  logDrink,
  saveEntry,
  tap,
  press,
} from "./support/steps.js";

const DRINK = "Grandma’s rosehip brew";
const START_DATE = "2026-12-29";
const QUESTION = "My kidneys worry me";
const REPLY = "Please ask your doctor";
const NICKNAME = "Sprudelkim";
const FEEDBACK = "The ring is lovely";

// The app's own files are the same for everyone.
const APP_FILE = /^\/($|_expo\/|assets\/|fonts\/|favicon\.ico$|sw\.js$)/;
const BROWSER_HEADER =
  /^(accept.*|cache-control|connection|content-length|host|origin|pragma|referer|sec-.*|user-agent)$/;

const describe = async (request) => {
  const { pathname, search } = new URL(request.url());
  const headers = Object.entries(await request.allHeaders()).filter(([name]) => !BROWSER_HEADER.test(name));
  return {
    route: `${request.method()} ${pathname}${search}`,
    headers: Object.fromEntries(headers),
    body: request.postDataJSON(),
  };
};

const callsOf = ({ requests }) =>
  Promise.all(
    requests
      .filter((request) => request.url().startsWith("http"))
      .filter((request) => {
        const { pathname, search } = new URL(request.url());
        return !(request.method() === "GET" && APP_FILE.test(pathname) && search === "");
      })
      .map(describe),
  );

const recordSockets = (page) => {
  const record = { urls: [], sent: [], received: [] };
  page.on("websocket", (socket) => {
    record.urls.push(socket.url());
    socket.on("framesent", ({ payload }) => record.sent.push(JSON.parse(payload)));
    socket.on("framereceived", ({ payload }) => record.received.push(JSON.parse(payload)));
  });
  return record;
};

// A call by the names of everything in it.
const shapeOf = ({ route, headers, body }) =>
  [route, ...Object.keys(headers).sort(), ...Object.keys(body ?? {})].join(" ");

const distinct = (list) => [...new Set(list)].sort();

const expectAbsent = (where, record, secrets) => {
  const text = JSON.stringify(record);
  for (const secret of secrets) assert.ok(!text.includes(secret), `${where} must not hold "${secret}"`);
};

const logAndLearn = async (page, drink) => {
  await tap(page, "add-drink");
  await tap(page, "new-custom-drink");
  await fill(page, "custom-name", drink);
  await fill(page, "custom-sugar", "7");
  await tap(page, "save-custom");
  await saveEntry(page, { amount: 675 });
  await logDrink(page, "cola", { amount: 330 });
  await tap(page, "tab-training");
  await press(byId(page, "unit-row").filter({ hasNotText: "Done" }).first());
  await tap(page, "mark-done");
  await byId(page, "unit-is-done").waitFor();
  await tap(page, "back");
  await tap(page, "tab-knowledge");
  await tap(page, "knowledge-quiz");
  await tap(page, "level-row");
  await tap(page, "quiz-option");
  await byId(page, "quiz-feedback").waitFor();
  await tap(page, "back");
  await tap(page, "tab-logbook");
  await byId(page, "period-score").waitFor();
  await page.reload();
  await byId(page, "today-amount").waitFor();
};

const useServices = async (page, expert) => {
  await tap(page, "open-settings");
  await tap(page, "consent-push");
  await tap(page, "back");
  await tap(page, "open-chat");
  await tap(page, "chat-agree");
  await say(page, QUESTION);
  await tap(expert, "queue-row");
  await say(expert, REPLY);
  await expectCount(page, "message", 2);
  await tap(page, "back");
  await tap(page, "open-workshops");
  await tap(page, "register");
  await fill(page, "nickname", NICKNAME);
  await tap(page, "confirm-registration");
  await tap(page, "cancel-registration");
  await tap(page, "confirm-cancel");
  await expectCount(page, "own-seat", 0);
  await tap(page, "back");
  await tap(page, "open-feedback");
  await tap(page, "rating-4");
  await fill(page, "feedback-text", FEEDBACK);
  await tap(page, "send-feedback");
  await expectText(page, "feedback-outcome", /has been sent/);
  await tap(page, "feedback-done");
};

test("a full journey sends no drink, progress or answer, logs no token or text, and keeps feedback anonymous", async (t) => {
  const app = await openApp(t);
  const { page, server } = app;
  const sockets = recordSockets(page);
  // Headless Chromium denies notifications, and the push registration would be skipped.
  await page.addInitScript(() => Object.defineProperty(Notification, "permission", { value: "granted" }));
  await page.reload();
  const [workshop] = (await server.request("GET", "/workshops")).body;

  await join(page, { target: 2150, startDate: START_DATE });
  await logAndLearn(page, DRINK);
  const CONTENT = "GET /content?code=DEMO&lang=en";
  assert.deepEqual(distinct((await callsOf(app)).map(({ route }) => route)), [CONTENT]);
  assert.deepEqual(sockets.urls, []);
  assert.deepEqual((await server.dump()).sessions, []);

  const expert = await openExpertView(t, { server });
  await useServices(page, expert.page);
  await logAndLearn(page, `${DRINK} II`);
  const stored = await server.dump();
  await tap(page, "open-settings");
  await tap(page, "delete-all");
  await Promise.all([page.waitForResponse("**/sessions/current"), tap(page, "delete-all-confirm")]);
  assert.deepEqual((await server.dump()).sessions, []);

  // Everything that left the device, down to each header and field.
  const calls = await callsOf(app);
  const seats = `/workshops/${workshop.id}/registrations`;
  assert.deepEqual(distinct(calls.map(shapeOf)), [
    "DELETE /sessions/current authorization",
    `DELETE ${seats}/${NICKNAME} authorization`,
    CONTENT,
    `${CONTENT} if-none-match`,
    "GET /workshops?lang=en&started=own authorization",
    "POST /feedback content-type idempotency-key rating text",
    "POST /sessions content-type deviceKey pseudonym",
    `POST ${seats}?lang=en authorization content-type nickname`,
    "PUT /chat/consent authorization",
    "PUT /push/registration authorization content-type lang from",
  ]);
  const callTo = (route) => calls.find((call) => call.route === route);
  const { deviceKey, pseudonym } = callTo("POST /sessions").body;
  const token = callTo("PUT /chat/consent").headers.authorization.replace("Bearer ", "");
  const { id, threadId } = sockets.sent.find(({ type }) => type === "send");
  assert.deepEqual(distinct(sockets.urls), [`${server.url.replace("http", "ws")}/chat?token=${token}`]);
  assert.deepEqual(
    sockets.sent.filter(({ type }) => type !== "history"),
    [{ type: "send", id, threadId, body: QUESTION }],
  );
  assert.deepEqual(
    distinct(sockets.sent.filter(({ type }) => type === "history").map((frame) => JSON.stringify(frame))),
    [JSON.stringify({ type: "history", threadId })],
  );
  assert.deepEqual(await callsOf(expert), []);

  const PRIVATE = ["rosehip", "cola", "Cola", START_DATE];
  expectAbsent("the traffic", [calls, sockets], PRIVATE);
  expectAbsent("the database", stored, [...PRIVATE, "DEMO", token, deviceKey, expert.code]);

  const logged = server.logs.map((line) => JSON.parse(line));
  const requestLines = logged.filter((line) => "route" in line);
  assert.ok(requestLines.some(({ route }) => route === "/feedback"));
  assert.deepEqual(distinct(requestLines.flatMap(Object.keys)), [
    "level",
    "method",
    "ms",
    "route",
    "status",
    "time",
  ]);
  const texts = [QUESTION, REPLY, NICKNAME, FEEDBACK];
  expectAbsent("the logs", logged, [
    ...PRIVATE,
    ...texts,
    "DEMO",
    "127.0.0.1",
    token,
    deviceKey,
    pseudonym,
    expert.code,
  ]);

  const feedback = callTo("POST /feedback");
  assert.deepEqual(feedback.body, { rating: 4, text: FEEDBACK });
  const others = calls.filter((call) => call !== feedback);
  expectAbsent("other traffic", [others, sockets], [feedback.headers["idempotency-key"]]);
  assert.equal(stored.feedback.length, 1);
  expectAbsent("stored feedback", stored.feedback, [stored.sessions[0].id, pseudonym, threadId]);
});
