import assert from "node:assert/strict";
import test from "node:test";
import Papa from "papaparse";
import { entryAt, exported } from "../core/log/backup/testing/logs.js";
import { DAY_MS, KEPT_MS } from "../server/periods.js";
import { expectAccessible } from "./support/accessibility.js";
import { openApp, openJoinedApp } from "./support/app.js";
import { exportCsv, pickFile, restoreCsv } from "./support/backup.js";
import {
  expectCount,
  expectShown,
  expectText,
  expectValue,
  fill,
  join,
  logDrink,
  tap,
} from "./support/steps.js";

const AWKWARD_NAMES = ['Tee, "süß"; kalt', "=1+1"];

const TWO_MET_DAYS = exported([
  entryAt(1, "2027-01-04T09:00", { amountMl: 1500 }),
  entryAt(2, "2027-01-05T09:00", {
    amountMl: 1000,
    name: AWKWARD_NAMES[0],
    drinkId: "custom-tea",
    sugarG100: 5.1,
  }),
  entryAt(3, "2027-01-05T23:50", {
    amountMl: 500,
    name: AWKWARD_NAMES[1],
    drinkId: "custom-sum",
    sweetener: true,
  }),
]);

const expectFigures = async (page) => {
  await tap(page, "back");
  await expectText(page, "today-amount", /^750 \/ 2[.,]000 ml$/);
  await expectText(page, "today-score", "67");
  await expectText(page, "streak", "2");
  await tap(page, "tab-logbook");
  await tap(page, "view-four-weeks");
  await expectText(page, "period-score", "53");
  await tap(page, "tab-home");
};

test("a new target counts from today, and an export restores the same log on another device, once", async (t) => {
  const { page, server } = await openJoinedApp(t, { locale: "de-DE" });
  await logDrink(page, "stilles wasser", { amount: 500 });
  await logDrink(page, "cola", { amount: 250 });
  await tap(page, "open-settings");
  await restoreCsv(page, TWO_MET_DAYS);
  await fill(page, "daily-target", 900);
  await tap(page, "save-target");
  await expectShown(page, "Möglich sind 1.000 bis 4.000 ml.");
  await fill(page, "daily-target", "2 l");
  await tap(page, "save-target");
  await expectShown(page, /Ab heute ist dein Tagesziel 2\.000/);

  await tap(page, "open-language");
  await tap(page, "language-en");
  await expectShown(page, "Export log");
  const { name, text } = await exportCsv(page);
  await expectAccessible(page);
  await expectFigures(page);

  assert.equal(name, "drink-log-2027-01-06.csv");
  assert.ok(text.startsWith("\uFEFFdate;time;"), "the device's separator, whatever the app's language");
  const rows = Papa.parse(text, { header: true, delimiter: ";", skipEmptyLines: true }).data;
  assert.deepEqual(rows.map((row) => [row.drink, row.sugar_g_100ml, row.target_ml]).slice(1, 4), [
    [AWKWARD_NAMES[0], "5,1", "1500"],
    ["'=1+1", "0", "1500"],
    ["Stilles Wasser", "0", "2000"],
  ]);

  const { page: other } = await openJoinedApp(t, {
    server,
    locale: "de-DE",
    time: "2027-01-06T18:00:00+01:00",
  });
  await tap(other, "open-settings");
  await pickFile(other, text);
  await expectText(other, "restore-summary", /Einträge\+5Eigene Getränke\+2/);
  await expectAccessible(other);
  await tap(other, "restore-confirm");
  await expectText(other, "restore-result", /5 Einträge wiederhergestellt/);
  await expectValue(other, "daily-target", "2000");
  await restoreCsv(other, text);
  await expectText(other, "restore-result", /Nichts hinzugefügt/);
  assert.equal((await exportCsv(other)).text, text);
  await expectFigures(other);

  await tap(other, "add-drink");
  await fill(other, "drink-search", "tee süß kalt");
  await expectText(other, "drink-option", new RegExp(AWKWARD_NAMES[0]));
});

test("a faulty or cancelled restore adds nothing, and names row and cause", async (t) => {
  const { page } = await openJoinedApp(t);
  await tap(page, "open-settings");

  await pickFile(page, TWO_MET_DAYS.replace(",1000,", ",9000,"));
  await expectText(page, "restore-problem", /Row 3, column amount_ml, “9000”.*from 10 to 2,000/);
  await expectAccessible(page);
  await pickFile(page, TWO_MET_DAYS.slice(0, TWO_MET_DAYS.indexOf("custom-sum") + 8));
  await expectText(page, "restore-problem", /Row 4.*cut off/);
  await pickFile(page, "Something else");
  await expectText(page, "restore-problem", /neither a backup nor a CSV export/);
  await pickFile(page, "date,steps\n2027-01-05,8000");
  await expectCount(page, "restore-problem", 5);
  await tap(page, "more-problems");
  await expectCount(page, "restore-problem", 9);
  await pickFile(page, Buffer.from(TWO_MET_DAYS, "latin1"));
  await expectText(page, "restore-problem", /CSV UTF-8/);
  await pickFile(page, TWO_MET_DAYS);
  await tap(page, "dialog-cancel");

  await tap(page, "export-csv");
  await expectText(page, "export-result", /nothing to export/);

  await restoreCsv(page, TWO_MET_DAYS);
  await expectCount(page, "export-result", 0);
});

test("the privacy notice opens before joining and quotes the server's periods; credits and language", async (t) => {
  const days = (period) => KEPT_MS[period] / DAY_MS;
  const { page } = await openApp(t);
  await tap(page, "open-privacy");
  await expectShown(page, `${days("threadAfterLastMessage")} days after the last message`);
  await expectShown(page, `${days("seatsAfterStart")} days after the workshop starts`);
  await expectShown(page, `${days("sessionAfterLastUse")} days after the last use`);
  await expectAccessible(page);
  await tap(page, "back");

  await join(page);
  await tap(page, "open-settings");
  await tap(page, "open-credits");
  await expectShown(page, "Max Rubner-Institut");
  await expectAccessible(page);
  await tap(page, "back");
  await tap(page, "open-language");
  await tap(page, "language-de");
  await expectShown(page, "Einstellungen");

  await page.reload();
  await tap(page, "open-settings");
  await tap(page, "open-privacy");
  await expectShown(page, `${days("threadAfterLastMessage")} Tage nach der letzten Nachricht`);
  await expectShown(page, `${days("seatsAfterStart")} Tage nach Beginn`);
  await expectShown(page, `${days("sessionAfterLastUse")} Tage nach der letzten Nutzung`);
});
