import assert from "node:assert/strict";
import { test } from "node:test";
import { eventually } from "../server/testing/eventually.js";
import { runAdmin } from "../server/testing/processes.js";
import { expectAccessible } from "./support/accessibility.js";
import { openJoinedApp } from "./support/app.js";
import { openExpertView, say, signInExpert } from "./support/chat.js";
import { byId, expectCount, expectShown, expectText, fill, tap, press } from "./support/steps.js";

const expectThread = (page, bodies) =>
  eventually(async () => assert.deepEqual(await byId(page, "message-body").allTextContents(), bodies));

const expectOnServer = (server, bodies) =>
  eventually(async () =>
    assert.deepEqual(
      (await server.dump()).messages.map(({ body }) => body),
      bodies,
    ),
  );

test("acceptance check 8: outside the hours the input is disabled and the next slot is shown", async (t) => {
  const time = "2027-01-08T17:00:00+01:00";
  const { page, server } = await openJoinedApp(t, { time, joining: { code: "MUSTER" } });
  await tap(page, "open-chat");
  await expectText(page, "chat-hours", /Mon–Fri 09:00–12:00, 14:00–17:00$/);
  await expectText(page, "chat-emergency", /112.*116117/);
  await expectCount(page, "chat-input", 0);
  await expectAccessible(page);
  assert.deepEqual((await server.dump()).sessions, []);

  const connected = page.waitForEvent("websocket").then((socket) => socket.waitForEvent("framereceived"));
  await tap(page, "chat-agree");
  await expectText(page, "chat-closed", /Next slot: Monday,? 11 January, 09:00–12:00/);
  assert.ok(await byId(page, "chat-input").isDisabled());
  assert.ok(await byId(page, "chat-send").isDisabled());
  await expectAccessible(page);

  // The jump would time out a connection that is still being made.
  await connected;
  await page.clock.fastForward(64 * 3_600_000);
  await expectCount(page, "chat-closed", 0);
  await say(page, "Good morning");
  await expectText(page, "message-status", "Sent");
});

test("acceptance check 9: a message fails offline, is sent on retry and appears in the expert queue", async (t) => {
  const { page, server } = await openJoinedApp(t, { joining: { chat: true } });
  const { page: expert } = await openExpertView(t, { server });
  const question = "Does <b>coffee</b> count? ☕";
  await tap(page, "open-chat");
  const pseudonym = await byId(page, "pseudonym").textContent();

  await page.context().setOffline(true);
  await expectText(page, "no-connection", /No connection/);
  await say(page, question);
  await expectText(page, "message-status", "Failed");
  await expectAccessible(page);
  await page.context().setOffline(false);
  await expectCount(page, "no-connection", 0);
  await expectCount(expert, "queue-empty", 1);
  await tap(page, "retry-message");
  await expectText(page, "message-status", "Sent");
  await expectText(expert, "queue-row", new RegExp(`${pseudonym}.*<b>coffee</b>`));
  await expectAccessible(expert);

  await tap(expert, "queue-row");
  await say(expert, "Yes.");
  await expectThread(page, [question, "Yes."]);
  await expectAccessible(expert);

  // Both sides outlive a restart of the server, and a reply waits for someone who is away.
  await server.stop();
  await expectCount(expert, "no-connection", 1);
  await server.start();
  await say(page, "And tea?");
  await expectThread(expert, [question, "Yes.", "And tea?"]);
  await page.reload();
  await say(expert, "That too.");
  await expectOnServer(server, [question, "Yes.", "And tea?", "That too."]);
  await tap(page, "open-chat");
  await expectThread(page, [question, "Yes.", "And tea?", "That too."]);
  await tap(expert, "back");
  await expectCount(expert, "queue-empty", 1);

  // A withdrawal that cannot reach the server gets there after a restart.
  await tap(page, "back");
  await tap(page, "open-settings");
  await page.route("**/chat/consent", (route) => route.abort());
  await tap(page, "consent-chat");
  await Promise.all([page.waitForEvent("requestfailed"), tap(page, "confirm-withdrawal")]);
  await page.goto("about:blank");
  await page.unrouteAll();
  assert.equal((await server.dump()).messages.length, 4);
  await page.goto(server.url);
  await expectOnServer(server, []);
  await expectCount(expert, "answered-row", 0);
  await tap(page, "open-chat");
  await expectCount(page, "chat-agree", 1);
  await expectCount(page, "message", 4);
});

test("an expert's draft stays with its thread, and signing out or a revoked code ends the view", async (t) => {
  const { page, server, code } = await openExpertView(t, { viewport: { width: 1100, height: 700 } });
  for (const pseudonym of ["Isar-1000", "Elbe-2000"]) {
    const participant = await server.newParticipant({ pseudonym });
    await participant.say(participant.threadId, `Question from ${pseudonym}`);
    await participant.close();
  }
  const select = async (pseudonym) => {
    await press(byId(page, "queue-row").filter({ hasText: pseudonym }));
    await expectThread(page, [`Question from ${pseudonym}`]);
    return byId(page, "chat-input").inputValue();
  };

  await select("Isar-1000");
  await fill(page, "chat-input", "For Isar only");
  assert.equal(await select("Elbe-2000"), "");
  assert.equal(await select("Isar-1000"), "For Isar only");
  await expectAccessible(page);
  assert.deepEqual(await page.evaluate(() => ({ ...localStorage, ...sessionStorage })), {});

  await tap(page, "expert-sign-out");
  await tap(page, "discard");
  await signInExpert(page, "wrong");
  await expectShown(page, "This code is not valid.");
  await expectAccessible(page);
  await signInExpert(page, ` ${code} `);
  assert.equal(await select("Isar-1000"), "");

  await runAdmin(server.env, "expert", "revoke", "Expert");
  await expectShown(page, "Your code has been revoked.");
  await expectCount(page, "message", 0);
});

for (const locale of ["en-GB", "de-DE"]) {
  const said = (en, de) => (locale === "de-DE" ? de : en);

  test(`a reply shows on Home, a thank-you is closed, and a withdrawal says what it does (${locale})`, async (t) => {
    const { page, server } = await openJoinedApp(t, { locale, joining: { chat: true } });
    const { page: expert } = await openExpertView(t, { locale, server });
    await tap(page, "open-chat");
    await say(page, "Tea?");
    await tap(expert, "queue-row");
    await tap(page, "back");
    await say(expert, "Yes.");
    await expectText(page, "open-chat", said(/1 new reply/, /1 neue Antwort/));
    await byId(page, "open-chat").scrollIntoViewIfNeeded();
    await expectAccessible(page);

    // Neither a reconnect nor leaving the view costs the expert the answered thread.
    await expert.context().setOffline(true);
    await expectCount(expert, "no-connection", 1);
    await expert.context().setOffline(false);
    await expectCount(expert, "no-connection", 0);
    await expectThread(expert, ["Tea?", "Yes."]);
    await tap(expert, "back");
    await expectCount(expert, "answered-row", 1);
    await expert.goBack();
    await tap(expert, "open-expert");
    await tap(expert, "answered-row");

    await tap(page, "open-chat");
    await say(page, "Danke");
    await expectThread(expert, ["Tea?", "Yes.", "Danke"]);
    await expectAccessible(expert);
    await tap(expert, "close-thread");
    await expectCount(expert, "queue-empty", 1);
    await expectText(expert, "answered-row", said(/Closed/, /Geschlossen/));

    await page.context().setOffline(true);
    await say(page, "And milk?");
    await tap(page, "discard-message");
    await expectShown(page, said("It may have arrived", "Sie kann trotzdem angekommen sein"));
    await expectAccessible(page);
    await tap(page, "discard");
    await tap(page, "back");
    await expectText(page, "open-chat", /^\D+$/);
    await tap(page, "open-settings");
    await tap(page, "consent-chat");
    await expectAccessible(page);
    await tap(page, "confirm-withdrawal");
    await expectText(page, "erasure-pending", said(/not yet erased/, /noch nicht gelöscht/));
    await tap(page, "back");
    await tap(page, "open-chat");
    await expectThread(page, ["Tea?", "Yes.", "Danke"]);
    const statuses = await byId(page, "message-status").allTextContents();
    assert.deepEqual(statuses, said(["Sent", "Withdrawn"], ["Gesendet", "Zurückgezogen"]));
    await expectCount(page, "erasure-pending", 1);
    await expectAccessible(page);
    await page.context().setOffline(false);
    await expectCount(page, "erasure-pending", 0);
    await expectOnServer(server, []);
    await expectCount(expert, "answered-row", 0);

    const talker = await server.newParticipant();
    for (let number = 1; number <= 70; number++) await talker.say(talker.threadId, `Message ${number}`);
    await talker.close();
    await tap(expert, "queue-row");
    const topOf = async (body) => (await expert.getByText(body, { exact: true }).boundingBox()).y;
    await eventually(async () => assert.ok((await topOf("Message 21")) < 0));
    await expert.mouse.move(150, 300);
    await expert.mouse.wheel(0, -10_000);
    await eventually(async () => assert.ok((await byId(expert, "earlier-messages").boundingBox()).y > 0));
    const before = await topOf("Message 21");
    await tap(expert, "earlier-messages");
    await expectCount(expert, "message", 70);
    await eventually(async () => assert.ok(Math.abs((await topOf("Message 21")) - before) < 2));
  });
}
