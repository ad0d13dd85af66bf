import assert from "node:assert/strict";
import test from "node:test";
import { backupText, sampleBackup } from "../core/log/backup/testing/backups.js";
import { entryAt, exported } from "../core/log/backup/testing/logs.js";
import { eventually } from "../server/testing/eventually.js";
import { expectAccessible } from "./support/accessibility.js";
import { openApp, openJoinedApp } from "./support/app.js";
import { exportBackup, joinWithBackup, pickFile } from "./support/backup.js";
import { byId, expectCount, expectShown, expectText, fill, logDrink, tap } from "./support/steps.js";

const SAMPLE = sampleBackup("2027-01-06");
const FILE = backupText(SAMPLE);

// From Home through every screen with figures: the taps, and an element that is there once the screen has loaded.
const TOUR = [
  [["tab-training"], "units-done"],
  [["open-finish"], "finish-units"],
  [["back", "view-plan"], "moment-week"],
  [["view-challenges"], "run-row"],
  [["tab-logbook"], "entry-row"],
  [["view-week"], "amount-chart"],
  [["view-four-weeks"], "period-score"],
  [["tab-knowledge", "knowledge-quiz"], "level-row"],
  [["tab-home", "open-settings", "open-my-drinks"], "archived-drink"],
  [["back", "back"], "challenge-progress"],
];

/** The text in front, once it has stopped changing. A long list draws its rows bit by bit, so those are left out. */
const settledText = async (page) => {
  const read = () =>
    page.evaluate(() =>
      [
        ...document.querySelectorAll(
          "#root [dir]:not([inert] *, [data-testid=entry-row] *, [data-testid=day-heading] *)",
        ),
      ]
        .map((element) => element.textContent)
        .join("|"),
    );
  const seen = [];
  await eventually(async () => {
    seen.unshift(await read());
    assert.equal(seen[0], seen[3]);
  });
  return seen[0];
};

test("a 29-day user moves to a new browser, and every screen shows the same figures", async (t) => {
  const { page, server } = await openApp(t, { locale: "de-DE" });
  await joinWithBackup(page, FILE);
  await logDrink(page, "cola", { amount: 250 });
  await tap(page, "dismiss-prompt");
  await tap(page, "open-settings");
  await tap(page, "consent-chat");
  await fill(page, "daily-target", 2600);
  await tap(page, "save-target");
  await tap(page, "open-language");
  await tap(page, "language-en");
  await expectShown(page, "Your data");
  const { name, text } = await exportBackup(page);
  assert.equal(name, "drinking-habit-backup-2027-01-06.json");
  assert.doesNotMatch(text, /consent|pseudonym|token|deviceKey|chat|seats/i);

  const { page: other } = await openApp(t, { server, locale: "de-DE" });
  await pickFile(other, text, "restore-backup");
  await expectText(
    other,
    "restore-summary",
    /9\. Dez\. 2026Einträge117Eigene Getränke3Erledigte Einheiten24/,
  );
  await expectAccessible(other);
  await tap(other, "restore-confirm");
  await expectShown(other, "choose them afresh");
  assert.equal(await byId(other, "consent-chat").getAttribute("aria-checked"), "false");
  await tap(other, "consent-continue");
  await expectText(other, "today-amount", /^2,700 \/ 2,600/);

  // Only the old browser starts anew, so the new one has to show everything without that.
  await page.reload();
  for (const [taps, loaded] of TOUR) {
    for (const device of [page, other]) {
      for (const id of taps) await tap(device, id);
      await byId(device, loaded).first().waitFor();
    }
    await eventually(async () => {
      const [before, after] = await Promise.all([page, other].map(settledText));
      assert.match(before, /\d/);
      assert.equal(after, before);
    });
  }
  await tap(other, "open-settings");
  assert.equal((await exportBackup(other)).text, text);
});

test("in Settings a bad file changes nothing, a good one merges once, and the start date can be corrected", async (t) => {
  const { page } = await openJoinedApp(t, { joining: { target: 1200 } });
  await logDrink(page, "still water", { amount: 100 });
  await tap(page, "open-settings");
  await expectText(page, "export-backup", /No backup yet/);
  for (const [content, cause] of [
    [FILE.slice(0, 9000), /cut off/],
    [FILE.replace(",500,", ",600,"), /damaged/],
    [FILE.replace('"version": 1', '"version": 999'), /newer version/],
    ['{"steps": 8000}', /neither a backup/],
  ]) {
    await pickFile(page, content);
    await expectText(page, "restore-problem", cause);
  }

  await pickFile(page, FILE);
  await expectText(page, "restore-summary", /Entries\+116/);
  await tap(page, "restore-confirm");
  await expectText(page, "restore-result", /116 entries restored/);
  await expectText(page, "open-start-date", /6 Jan 2027/);
  await pickFile(page, FILE);
  await tap(page, "restore-confirm");
  await expectText(page, "restore-result", /Nothing was added/);
  await tap(page, "take-start-date");
  await expectText(page, "open-start-date", /9 Dec 2026/);

  await tap(page, "open-start-date");
  await fill(page, "start-date", "2020-01-01");
  await expectShown(page, /Please pick a day/);
  await fill(page, "start-date", "2026-12-12");
  await expectText(page, "start-date-effect", "Today is day 26 of 28.");
  await expectAccessible(page);
  await tap(page, "save-start-date");
  await expectText(page, "open-start-date", /12 Dec 2026/);
  await tap(page, "back");
  await expectText(page, "today-amount", /^2,550 \/ 1,200/);
  await expectText(page, "streak", "12");
  await tap(page, "tab-training");
  await expectText(page, "units-done", /24/);
});

test("a backup with a retired code still restores, and Home suggests the next one at most monthly", async (t) => {
  const closedPrompts = [`finish-${SAMPLE.profile.startDate}`, `recap-${SAMPLE.profile.startDate}-4`];
  const profile = { ...SAMPLE.profile, programmeCode: "GONE", closedPrompts };
  const { page } = await openApp(t);
  await pickFile(page, backupText({ ...SAMPLE, madeOn: "2027-01-05", profile }), "restore-backup");
  await tap(page, "restore-confirm");
  await expectText(page, "restore-code-reason", /GONE, is no longer valid/);
  await expectAccessible(page);
  await fill(page, "programme-code", "muster");
  await tap(page, "join");
  await tap(page, "consent-continue");
  await expectText(page, "today-amount", /^2,450 \/ 2,000/);

  await tap(page, "open-backup");
  await expectText(page, "backup-left-out", /Chat and workshop bookings.*Consents/);
  await exportBackup(page);
  await expectShown(page, "Last backup: 6 Jan 2027");
  await expectAccessible(page);
  await tap(page, "back");
  await expectCount(page, "home-prompt", 0);
  await tap(page, "open-settings");
  await expectText(page, "open-change-code", /MUSTER/);
});

test("a CSV file restores before joining, and an entry from a wrong clock can be reached and deleted", async (t) => {
  const { page } = await openApp(t);
  await fill(page, "programme-code", "DEMO");
  const log = exported([entryAt(1, "2027-01-04T09:00"), entryAt(2, "2028-01-05T09:00")]);
  await pickFile(page, log, "restore-backup");
  await expectText(page, "restore-summary", /Dated in the future: 1 entry/);
  await tap(page, "restore-confirm");
  await expectText(page, "restore-code-reason", /no programme code/);
  await tap(page, "join");
  await tap(page, "consent-continue");
  await expectText(page, "programme-day", /Day 3/);
  await tap(page, "tab-logbook");
  await tap(page, "show-future");
  await tap(page, "entry-row");
  await tap(page, "delete-entry");
  await byId(page, "logbook-empty").waitFor();
});
