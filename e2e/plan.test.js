import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { eventually } from "../server/testing/eventually.js";
import { expectAccessible } from "./support/accessibility.js";
import { openJoinedApp } from "./support/app.js";
import { jumpTo, openWithNotifications, shownOn } from "./support/notifications.js";
import {
  byId,
  expectCount,
  expectShown,
  expectText,
  fill,
  join,
  logDrink,
  saveEntry,
  tap,
} from "./support/steps.js";

const taps = async (page, ...ids) => {
  for (const id of ids) await tap(page, id);
};

const expectAll = (page, id, expected) =>
  eventually(async () => assert.deepEqual(await byId(page, id).allTextContents(), expected));

const expectLine = (page, line) => expectText(page, "coach-line", line);

/** Every distinct request but those for the app's own files: its address, and the names in its body. */
const callsOf = (requests) => {
  const calls = requests
    .filter((request) => request.url().startsWith("http"))
    .map((request) => {
      const { pathname, search } = new URL(request.url());
      return [request.method(), pathname + search, ...Object.keys(request.postDataJSON() ?? {})].join(" ");
    });
  return [...new Set(calls)].filter((call) => !/^GET \/([^?]+\.\w+)?$/.test(call)).sort();
};

test("a week of night shifts, of which the server learns nothing", async (t) => {
  const { page, requests } = await openWithNotifications(t, "granted", { time: "2027-01-04T14:00:00+01:00" });
  await join(page, { target: 1600, push: true });
  await taps(page, "tab-training", "view-plan", "reminders", "open-my-day", "shift-night");
  await expectText(page, "move-tip", "Move the daily quiz to 17:00");
  await expectAccessible(page);
  await taps(page, "save-plan", "propose-plan");
  await expectText(page, "proposed-amount", "1,600");
  await taps(page, "take-plan", "tab-home");
  await expectLine(page, "Your moment: After I get up");
  await tap(page, "coach-offer");
  await expectText(page, "today-amount", /^250/);

  await jumpTo(page, "04T20:00");
  await page.waitForFunction(() => window.shown.at(-1)?.title === "With my meal");
  await page.evaluate(() => window.shown.at(-1).onclick());
  await saveEntry(page);
  await expectText(page, "today-amount", /^500/);

  // 100 ml an hour from 00:00 to 06:00 and from 14:00: 1,550 ml at 23:30, of which 650 are drunk.
  await jumpTo(page, "04T23:30");
  await logDrink(page, "filter coffee", { amount: 150 });
  await expectLine(page, /900 ml/);
  await jumpTo(page, "05T04:00");
  await logDrink(page, "filter coffee", { amount: 150 });
  await expectLine(page, /good sleep at 07:00/);
  const { length: shownBeforeSleep } = await shownOn(page);
  await jumpTo(page, "05T10:00");
  await expectLine(page, "Time to rest; your day begins at 14:00.");
  await expectCount(page, "coach-offer", 0);
  assert.equal((await shownOn(page)).length, shownBeforeSleep);

  for (const day of ["05", "06", "08", "09", "10"]) {
    await jumpTo(page, `${day}T20:00`);
    await expectLine(page, "Your moment: With my meal");
    await tap(page, "coach-offer");
    await expectLine(page, /pace/);
  }
  // The moments are at 00:45, 02:45, 05:00, 14:15, 17:15, 20:00 and 22:30.
  await taps(page, "tab-training", "view-plan");
  await expectAll(page, "moment-week", [
    "0 of 7",
    "0 of 7",
    "0 of 7",
    "1 of 7",
    "0 of 7",
    "6 of 7",
    "0 of 6",
  ]);
  await expectAccessible(page);

  // Moving, deleting and back-filling an entry each correct the moments.
  await taps(page, "tab-home", "today-entry");
  await saveEntry(page, { time: "18:00" });
  await taps(page, "tab-training", "view-plan");
  await expectAll(page, "moment-week", [
    "0 of 7",
    "0 of 7",
    "0 of 7",
    "1 of 7",
    "1 of 7",
    "5 of 6",
    "0 of 6",
  ]);
  await taps(page, "tab-home", "today-entry", "delete-entry", "tab-training", "view-plan");
  await expectText(page, "kept-today", "0");
  await taps(page, "log-moment", "save-entry");
  await expectText(page, "moment-status", "00:45 · kept");

  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "save-calendar")]);
  const calendar = await readFile(await download.path(), "utf8");
  assert.equal(calendar.match(/BEGIN:VALARM/g).length, 7);
  assert.doesNotMatch(calendar, /meal|water|drink/i);

  // Back on days the moments move along, and the week keeps what was kept.
  await jumpTo(page, "11T06:00");
  await taps(page, "open-my-day", "shift-day", "save-plan");
  await expectText(page, "moment-status", "07:15 · open");
  await expectText(page, "kept-in-week", "5");

  assert.deepEqual(callsOf(requests), [
    "GET /content?code=DEMO&lang=en",
    "POST /sessions deviceKey pseudonym",
    "PUT /push/registration lang from",
  ]);
});

test("office days: a dry spell, a glass, a moment, a swap, a doctor's limit and a welcome back", async (t) => {
  const { page, requests } = await openJoinedApp(t, { time: "2027-01-04T20:00:00+01:00" });
  for (const [amount, time] of [
    [330, "09:00"],
    [330, "12:30"],
    [500, "18:00"],
  ])
    await logDrink(page, "cola", { amount, time });

  await jumpTo(page, "05T13:00");
  await expectLine(page, /600 ml/);
  await taps(page, "tab-training", "view-plan", "add-glass", "save-plan");
  await expectShown(page, "Please give the glass a name.");
  await fill(page, "glass-name", "Office mug");
  await fill(page, "glass-amount", "0,32 l");
  await taps(page, "save-plan", "add-moment");
  await fill(page, "moment-cue", "Before each <b>meeting</b>");
  await taps(page, "moment-has-time", "moment-drink");
  await fill(page, "drink-search", "peppermint tea");
  await byId(page, "drink-search").press("Enter");
  await tap(page, "amount-glass");
  await expectAccessible(page);
  await taps(page, "back", "dialog-cancel", "save-plan", "log-moment");
  await expectText(page, "moment-row", /^Any time · keptBefore each <b>meeting<\/b>320 ml Peppermint tea/);

  // 1,500 less 320, in steps of 50.
  await tap(page, "propose-plan");
  await expectText(page, "dry-spell", /^From 13:00 to 18:00/);
  await expectText(page, "proposed-amount", "1,200");
  await expectAccessible(page);
  await taps(page, "take-plan", "begin-swap");
  await logDrink(page, "cola", { amount: 200, time: "09:00" });
  await expectText(page, "swap-before", "1,160");
  await expectText(page, "swap-since", "200");
  const [better] = (await byId(page, "swap-pair").getAttribute("aria-label")).split(" instead of ");

  await taps(page, "open-my-day", "condition-isPregnant", "condition-hasFluidLimit", "save-plan", "tab-home");
  await byId(page, "quick-log").filter({ hasText: better }).filter({ hasText: "330" }).waitFor();
  await expectText(page, "today-caffeine", /200/);
  await expectLine(page, /agreed with your doctor/);
  await expectCount(page, "coach-offer", 0);

  await jumpTo(page, "09T09:00");
  await expectText(page, "home-prompt", /Good to have you back/);
  await tap(page, "welcome-unit");
  await byId(page, "mark-done").waitFor();
  await taps(page, "back", "welcome-fill-in");
  await expectShown(page, /6 Jan/);
  assert.deepEqual(callsOf(requests), ["GET /content?code=DEMO&lang=en"]);
});
