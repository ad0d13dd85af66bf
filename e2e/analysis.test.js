import assert from "node:assert/strict";
import { test } from "node:test";
import { expectAccessible } from "./support/accessibility.js";
import { openJoinedApp } from "./support/app.js";
import {
  byId,
  chooseDrink,
  expectCount,
  expectShown,
  expectText,
  fill,
  logDrink,
  saveEntry,
  scrollTo,
  tap,
} from "./support/steps.js";

test("the detail shows the portion and what decided, and a swap can be logged instead", async (t) => {
  const { page } = await openJoinedApp(t);
  await chooseDrink(page, "cola");
  await fill(page, "amount", 500);
  await tap(page, "open-drink-detail");
  await expectText(page, "portion", /Sugar54 g.*18 sugar cubes.*Caffeine55 mg/);
  await expectText(page, "scale-sugarG100", /This decides the class/);
  await expectText(page, "drink-source", /BLS 4\.0/);
  await expectCount(page, "swap", 3);
  await expectAccessible(page);
  await tap(page, "swap");
  await expectText(page, "entry-class", "Yellow");
  await saveEntry(page);
  await expectText(page, "today-entry", /^Light apple spritzer.*500 ml/);
});

test("the week shows its score, lever, intake, late caffeine and comparison, and a bar opens its day", async (t) => {
  const { page } = await openJoinedApp(t, { joining: { startDate: "2026-12-26" } });
  await tap(page, "tab-logbook");
  await expectText(page, "logbook-empty", /still empty/);
  await logDrink(page, "cola", { amount: 1000, date: "2026-12-31", time: "19:00" });
  await logDrink(page, "still water", { amount: 1500, date: "2027-01-05", time: "09:00" });
  await tap(page, "view-four-weeks");
  await expectShown(page, "Target met on 1 of 7 days.");
  await tap(page, "view-week");
  await expectText(page, "period-score", "60");
  await expectShown(page, "The average is over the 2 days with entries.");
  assert.match(
    await byId(page, "amount-chart").getAttribute("aria-label"),
    /^Target met on 1 of 7 days\. 31 Dec: 1,000 \/ 1,500/,
  );
  await expectAccessible(page);

  for (const [id, text] of [
    ["comparison", /Quality score0.*100/],
    ["lever", /instead of Cola.*Each week \d+ g less sugar/],
    ["intake-freeSugarG", /Daily average54 g.*Cola107 g/],
    ["late-caffeine", /110 mg of caffeine/],
    ["entry-row", /Still water/],
  ]) {
    await scrollTo(page, id);
    await expectText(page, id, text);
    await expectAccessible(page);
  }

  await page.mouse.wheel(0, -9000);
  await byId(page, "amount-chart").click({ position: { x: 20, y: 100 } });
  await expectText(page, "period-title", "31 Dec 2026");
  await expectText(page, "period-amount", "1,000");
  await expectCount(page, "logbook-streak", 0);
  assert.equal(await byId(page, "period-earlier").isDisabled(), true);
});
