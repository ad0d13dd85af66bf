import assert from "node:assert/strict";
import { test } from "node:test";
import { expectAccessible } from "./support/accessibility.js";
import { openApp } from "./support/app.js";
import { byId, expectShown, expectText, fill, tap } from "./support/steps.js";

test("each way that joining can fail has its message, and a retry gets through", async (t) => {
  const { page } = await openApp(t);
  await tap(page, "join");
  await expectShown(page, "Please enter your programme code.");
  await expectAccessible(page);
  await fill(page, "programme-code", "WRONG");
  await tap(page, "join");
  await expectShown(page, "We do not know this code.");
  await fill(page, "programme-code", " demo ");

  const joinWith = async (answer) => {
    await page.unrouteAll();
    await page.route("**/content?*", answer);
    await tap(page, "join");
  };
  await joinWith((route) => route.abort());
  await expectShown(page, "No connection.");
  await expectText(page, "join", "Try again");
  await joinWith((route) => route.fulfill({ contentType: "text/html", body: "<h1>Hotel Wi-Fi</h1>" }));
  await expectShown(page, "did not come from our server");
  await Promise.all([page.waitForRequest("**/content?*"), joinWith(() => {})]);
  await page.clock.fastForward(10_500);
  await expectShown(page, "The server is not answering");
  await joinWith((route) => route.continue());
  await byId(page, "consent-continue").waitFor();
});

test("consents start off, target and start date are checked, and Home counts down", async (t) => {
  const { page, server } = await openApp(t, { locale: "de-DE" });
  await fill(page, "programme-code", "MUSTER");
  await tap(page, "join");
  for (const id of ["consent-push", "consent-chat"])
    assert.equal(await byId(page, id).getAttribute("aria-checked"), "false");
  await fill(page, "daily-target", "999");
  await tap(page, "pick-start-date");
  await fill(page, "start-date", "2027-06-01");
  await tap(page, "consent-continue");
  await expectShown(page, "Möglich sind 1.000 bis 4.000 ml.");
  await expectShown(page, "Bitte wähle einen Tag");
  await expectAccessible(page);

  await fill(page, "daily-target", "2 l");
  await fill(page, "start-date", "2027-01-09");
  await tap(page, "consent-continue");
  await expectText(page, "programme-day", "Start in 3 Tagen");
  await tap(page, "quick-log");
  await expectText(page, "today-amount", "250 / 2.000 ml");
  assert.deepEqual((await server.dump()).sessions, []);
});
