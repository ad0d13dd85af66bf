import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays } from "../core/days.js";
import { TOOLS } from "../core/learning/unitTools.js";
import { expectAccessible } from "./support/accessibility.js";
import { openJoinedApp } from "./support/app.js";
import { restoreCsv } from "./support/backup.js";
import {
  byId,
  expectCount,
  expectShown,
  expectText,
  fill,
  logDrink,
  saveEntry,
  scrollTo,
  tap,
} from "./support/steps.js";

const START = "2027-01-04";
const dateOf = (day) => addDays(START, day - 1);
const eveningOf = (day) => `${dateOf(day)}T21:00:00+01:00`;

const goToDay = async (page, day) => {
  await page.clock.setSystemTime(new Date(eveningOf(day)));
  await page.reload();
};

const INGREDIENTS = { Water: "green,0,0,0", Cola: "red,10.7,11,0", Beer: "red,0,0,5" };

/** Logs the same drinks, { name: ml }, at noon of the programme's days `first` to `last`. */
const logDays = async (page, first, last, drinks) => {
  const rows = [
    "date,time,utc_offset,drink,amount_ml,quality,sugar_g_100ml,caffeine_mg_100ml,alcohol_pct,sweetener,target_ml",
  ];
  for (let day = first; day <= last; day++) {
    for (const [name, ml] of Object.entries(drinks))
      rows.push(`${dateOf(day)},12:00,+01:00,${name},${ml},${INGREDIENTS[name]},no,1500`);
  }
  await tap(page, "open-settings");
  await restoreCsv(page, rows.join("\n"));
  await page.reload();
};

const openChallenges = async (page) => {
  await tap(page, "tab-training");
  await tap(page, "view-challenges");
};

test("29 days of an office worker who drinks too little and too much cola, of which the server learns nothing", async (t) => {
  const { page, requests } = await openJoinedApp(t, { time: eveningOf(1) });
  const NOTE = 'A bottle <b>by</b> the "screen"';
  await tap(page, "open-daily-task");
  await expectText(page, "unit-figure", /no entries for this yet/);

  await goToDay(page, 7);
  await logDays(page, 1, 7, { Water: 300, Cola: 800 });
  await tap(page, "tab-training");
  await tap(page, "open-todays-unit");
  await expectText(page, "best-day", /1,100 ml · quality score 27/);
  await fill(page, "unit-note", "x".repeat(1001));
  await expectShown(page, /at most 1,000 characters/);
  await fill(page, "unit-note", NOTE);
  await tap(page, "back");
  await tap(page, "dialog-cancel");
  await tap(page, "mark-done");
  await expectText(page, "unit-is-done", "Done");

  await goToDay(page, 8);
  await tap(page, "open-recap");
  await expectText(page, "week-freeSugarG", "Sugar86g");
  await expectText(page, "next-step", /86 g of sugar a day: Cola/);
  await tap(page, "back");
  await openChallenges(page);
  await expectText(page, "proposed-challenge", /At most 25 g of free sugar.*Your average lately: 86 g/);
  await expectAccessible(page);
  await tap(page, "start-challenge");
  await expectText(page, "challenge-state", "Challenge · day 1 of 7");

  await goToDay(page, 12);
  await logDays(page, 8, 11, { Water: 1000, Cola: 200 });
  await expectText(page, "challenge-progress", "4 of 5 days won");

  // Filling in, editing and deleting one entry each correct both the challenge and the recap.
  await goToDay(page, 15);
  const expectWeek = async (daysWon, amount) => {
    await tap(page, "tab-home");
    await expectText(page, "challenge-progress", `${daysWon} of 5 days won`);
    await expectCount(page, "badge", daysWon === 5 ? 1 : 0);
    await tap(page, "tab-training");
    await tap(page, "open-recap");
    await expectText(page, "week-amountMl", amount);
    await tap(page, "back");
  };
  const openYesterdaysEntry = async () => {
    await tap(page, "tab-logbook");
    await byId(page, "period-title").waitFor();
    if ((await byId(page, "period-today").count()) === 0) await tap(page, "period-earlier");
    await scrollTo(page, "entry-row");
    await tap(page, "entry-row");
  };
  await logDrink(page, "water", { amount: 700, date: dateOf(14) });
  await expectWeek(4, "Amount1,100mlwas 1,100 mlas before");
  await openYesterdaysEntry();
  await saveEntry(page, { amount: 750 });
  await expectWeek(5, "Amount1,110mlwas 1,100 ml+10 ml");
  await openYesterdaysEntry();
  await tap(page, "delete-entry");
  await expectWeek(4, "Amount1,200mlwas 1,100 ml+100 ml");
  await logDrink(page, "water", { amount: 1500, date: dateOf(13) });

  await openChallenges(page);
  await expectText(page, "challenge-result", /Week before \(0 of 7\)86 gChallenge \(5 of 7\)17 g/);
  await expectAccessible(page);
  await tap(page, "repeat-challenge");
  await expectCount(page, "challenge-row", 0);
  await tap(page, "start-challenge");
  await tap(page, "give-up-challenge");
  await tap(page, "confirm-give-up");
  await expectText(page, "run-row", /Ended early/);

  await goToDay(page, 22);
  await tap(page, "tab-training");
  await tap(page, "open-recap");
  await expectShown(page, "Nothing is logged in this week");

  await goToDay(page, 29);
  await logDays(page, 22, 27, { Water: 1500, Cola: 100 });
  await tap(page, "open-finish");
  await expectText(page, "week-amountMl", "Amount1,600mlwas 1,100 ml+500 ml");
  await expectText(page, "week-freeSugarG", "Sugar11gwas 86 g−75 g");
  await expectText(page, "finish-units", "1 / 28Units");
  await expectText(page, "finish-days", /^18 \/ 28/);
  await expectText(page, "finish-badges", /^1/);
  await expectText(page, "finish-note", NOTE);
  await expectText(page, "finish-habit", /daily targetOn 6 of 7 days/);
  await expectCount(page, "finish-habit", 3);
  await expectAccessible(page);

  await goToDay(page, 36);
  await tap(page, "tab-training");
  await expectText(page, "open-recap", /week 5/);
  await tap(page, "open-finish");
  await expectText(page, "finish-note", NOTE);

  const withData = requests
    .filter((request) => request.method() !== "GET" || new URL(request.url()).search !== "")
    .map((request) => `${request.method()} ${request.url().replace(/^.*?\/\/[^/]+/, "")}`);
  assert.deepEqual([...new Set(withData)], ["GET /content?code=DEMO&lang=en"]);
  for (const request of requests)
    assert.doesNotMatch(
      request.url() + JSON.stringify(request.headers()),
      /challenge|sugar|bottle|recap|finish/i,
    );
});

test("someone who drinks heavily is sent to a doctor, and is not proposed a sudden stop", async (t) => {
  const { page } = await openJoinedApp(t, { time: eveningOf(8), joining: { startDate: START } });
  await logDays(page, 1, 7, { Water: 1500, Beer: 1000 });
  await tap(page, "open-recap");
  await expectText(page, "alcohol-advice", /276 g of alcohol.*see a doctor.*0221 892031/);
  await tap(page, "back");
  await openChallenges(page);
  await expectText(page, "alcohol-advice", /276 g of alcohol.*see a doctor.*0221 892031/);
  await expectText(page, "proposed-challenge", /^(?!.*alcohol)/);
});

test("every tool that a unit names opens from its task", async (t) => {
  const { page, server } = await openJoinedApp(t, { time: eveningOf(1) });
  const { trainingUnits } = await (await fetch(`${server.url}/content?code=DEMO&lang=en`)).json();
  const dayByTool = new Map(trainingUnits.map(({ tool }, index) => [tool, index + 1]));
  for (const tool of TOOLS) {
    await goToDay(page, dayByTool.get(tool));
    await tap(page, "open-daily-task");
    await tap(page, "open-tool");
    await expectCount(page, "unit-task", 0);
    await expectCount(page, "fault", 0);
  }
});
