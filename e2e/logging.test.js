import assert from "node:assert/strict";
import { cpSync, readFileSync, writeFileSync } from "node:fs";
import { join as joinPath } from "node:path";
import { test } from "node:test";
import { ROOT } from "../scripts/run.js";
import { eventually } from "../server/testing/eventually.js";
import { tempDir } from "../server/testing/tempDir.js";
import { expectAccessible } from "./support/accessibility.js";
import { openJoinedApp } from "./support/app.js";
import { SMALL_PHONE } from "./support/browser.js";
import {
  byId,
  chooseDrink,
  expectCount,
  expectFocus,
  expectShown,
  expectText,
  expectValue,
  fill,
  logDrink,
  press,
  saveEntry,
  tap,
} from "./support/steps.js";

test("acceptance check 1: 500 ml of still water gives 500 of 1,500 and a score of 100", async (t) => {
  const { page } = await openJoinedApp(t);
  await expectText(page, "today-score", "–");
  await tap(page, "add-drink");
  await expectFocus(page, "drink-search");
  await page.keyboard.type("still");
  await expectText(page, "drink-option", "Still waterGreen");
  await expectAccessible(page);
  await tap(page, "drink-option");
  await expectAccessible(page);
  await saveEntry(page, { amount: 500 });
  await expectText(page, "today-amount", "500 / 1,500 ml");
  await expectText(page, "today-score", "100");
  await expectAccessible(page);
});

test("acceptance check 3: a future time and other bad input get a message, and no entry", async (t) => {
  const { page } = await openJoinedApp(t);
  await chooseDrink(page, "still water");
  for (const [fields, message] of [
    [{ time: "11:35" }, "This time is in the future."],
    [{ date: "2026-12-29" }, "You can add drinks up to seven days back."],
    [{ amount: "" }, "Please enter an amount."],
    [{ amount: "abc" }, "Please enter a number"],
    [{ amount: "-250" }, "Enter 10 to 2,000 ml."],
  ]) {
    await saveEntry(page, fields);
    await expectShown(page, message);
  }
  await page.reload();
  await expectText(page, "today-amount", "0 / 1,500 ml");
});

test("acceptance check 4: an entry is edited to 400 ml, deleted, and brought back", async (t) => {
  const { page } = await openJoinedApp(t);
  await tap(page, "quick-log");
  await tap(page, "tab-logbook");
  await tap(page, "entry-row");
  await saveEntry(page, { amount: 400 });
  await expectText(page, "period-amount", "400");
  await tap(page, "entry-row");
  await tap(page, "delete-entry");
  await expectText(page, "period-amount", "0");
  await expectShown(page, "deleted");
  await tap(page, "undo");
  await tap(page, "tab-home");
  await expectText(page, "today-amount", "400 / 1,500 ml");
});

test("one tap logs, sends nothing, and works and reloads with the server stopped", async (t) => {
  const { page, server, requests } = await openJoinedApp(t, { serviceWorkers: "allow" });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.waitForLoadState("networkidle");
  await server.stop();
  const sentBefore = requests.length;
  const chips = await byId(page, "quick-log").allTextContents();

  for (let taps = 0; taps < 3; taps++) await press(byId(page, "quick-log").last());
  await expectText(page, "today-amount", "450 / 1,500 ml");
  await tap(page, "undo");
  await expectText(page, "today-amount", "300 / 1,500 ml");
  assert.deepEqual(await byId(page, "quick-log").allTextContents(), chips);
  await logDrink(page, "sprudel", { amount: "0,7 l" });
  assert.deepEqual(
    requests.slice(sentBefore).map((request) => request.url()),
    [],
  );

  await page.reload();
  await expectText(page, "today-amount", "1,000 / 1,500 ml");
  await expectText(page, "quick-log", /^Filter coffee/);
  await tap(page, "tab-logbook");
  await expectCount(page, "entry-row", 3);
});

test("a double tap on Save makes one entry, and one's own bottle is offered next time", async (t) => {
  const { page } = await openJoinedApp(t);
  await chooseDrink(page, "tap water");
  await fill(page, "amount", 675);
  await byId(page, "save-entry").evaluate((button) => [button.click(), button.click()]);
  await expectText(page, "today-amount", "675 / 1,500 ml");
  await tap(page, "add-drink");
  await expectText(page, "drink-option", /^Tap water/);
  await tap(page, "drink-option");
  await expectValue(page, "amount", "675");
  await page.goBack();
  await expectCount(page, "today-entry", 1);
});

test("midnight starts a new day, and a backfill recomputes the streak", async (t) => {
  const { page } = await openJoinedApp(t, { time: "2027-01-05T23:50:00+01:00" });
  await logDrink(page, "still water", { amount: 500 });
  await page.clock.fastForward("11:00");
  await expectText(page, "today-amount", "0 / 1,500 ml");
  await expectText(page, "today-score", "–");
  await expectText(page, "programme-day", "Week 1 · Day 2 of 28");

  await chooseDrink(page, "still water");
  await saveEntry(page, { amount: 1000, time: "23:40" });
  await tap(page, "meant-yesterday");
  await saveEntry(page);
  await expectShown(page, "logged (Tue 5 Jan)");
  await expectText(page, "streak", "1");
  await logDrink(page, "pils", { amount: 1500 });
  await expectText(page, "streak", "2");
  await expectCount(page, "target-met", 0);

  // The seven-day limit is for new times only.
  await page.clock.fastForward(9 * 24 * 3_600_000);
  await tap(page, "tab-logbook");
  for (let days = 0; days < 9; days++) await tap(page, "period-earlier");
  await expectText(page, "period-amount", "1,500");
  await tap(page, "entry-row");
  await saveEntry(page, { amount: 330 });
  await expectText(page, "period-amount", "330");
});

test("a catalogue edit changes new entries, and not the logged ones", async (t) => {
  const contentDir = tempDir();
  cpSync(joinPath(ROOT, "content"), contentDir, { recursive: true });
  const { page, server } = await openJoinedApp(t, { env: { CONTENT_DIR: contentDir } });
  await tap(page, "quick-log");
  await expectText(page, "today-score", "100");

  const catalogue = joinPath(contentDir, "drinks.csv");
  writeFileSync(catalogue, readFileSync(catalogue, "utf8").replace(",water,250,0,", ",water,250,6,"));
  await eventually(async () => {
    const { drinks } = await (await fetch(`${server.url}/content?code=DEMO`)).json();
    assert.equal(drinks[0].sugarG100, 6);
  });
  await page.reload();
  await expectText(page, "quick-log", /^Still water.*Red$/);
  await expectText(page, "today-score", "100");
});

test("the core job works by keyboard alone", async (t) => {
  const { page } = await openJoinedApp(t);
  const tabTo = async (id) => {
    for (let presses = 0; presses < 60; presses++) {
      await page.keyboard.press("Tab");
      if (await page.evaluate((wanted) => document.activeElement.dataset.testid === wanted, id)) return;
    }
    assert.fail(`Tab never reaches ${id}`);
  };
  await tabTo("add-drink");
  await page.keyboard.press("Enter");
  await expectFocus(page, "drink-search");
  await page.keyboard.type("herbal tea\n");
  await byId(page, "amount").waitFor();
  await tabTo("amount-preset");
  await page.keyboard.press("Space");
  await tabTo("save-entry");
  await page.keyboard.press("Enter");
  await expectText(page, "today-amount", "150 / 1,500 ml");
});

test("on a small phone, Undo covers neither ring nor Settings, and does not follow to the next screen", async (t) => {
  const { page } = await openJoinedApp(t, { viewport: SMALL_PHONE });
  await tap(page, "quick-log");
  const box = (id) => byId(page, id).first().boundingBox();
  await eventually(async () => {
    const [undo, settings] = await Promise.all(["undo", "open-settings"].map(box));
    const ring = await page.getByRole("img", { name: /^Today/ }).boundingBox();
    assert.ok(undo.y >= 0 && undo.y + undo.height <= ring.y && undo.x + undo.width <= settings.x);
  });
  await tap(page, "open-settings");
  await expectCount(page, "undo", 0);
});

test("a toast that is sliding in lets taps through to the tab bar", async (t) => {
  const { page } = await openJoinedApp(t);
  await byId(page, "open-sponsor").waitFor();
  const pointerEvents = await byId(page, "quick-log")
    .first()
    .evaluate(
      (chip) =>
        new Promise((resolve) => {
          new MutationObserver(() => {
            const undo = document.querySelector('[data-testid="undo"]');
            if (undo) resolve(getComputedStyle(undo).pointerEvents);
          }).observe(document.body, { childList: true, subtree: true });
          chip.click();
        }),
    );
  assert.equal(pointerEvents, "none");
  await tap(page, "undo");
  await expectText(page, "today-amount", "0 / 1,500 ml");
});

test("at 200 % text on a small phone, Save is in view and nothing is cut off", async (t) => {
  const { page } = await openJoinedApp(t, {
    viewport: SMALL_PHONE,
    textScale: 2,
    locale: "de-DE",
  });
  await expectAccessible(page);
  await chooseDrink(page, "apfelschorle");
  await eventually(async () => {
    const save = await byId(page, "save-entry").boundingBox();
    assert.ok(save.y >= 0 && save.y + save.height <= 568);
  });
  await expectAccessible(page);
  await saveEntry(page, { amount: 500 });
  await expectText(page, "today-amount", "500 / 1.500 ml");
});
