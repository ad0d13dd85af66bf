import assert from "node:assert/strict";
import { test } from "node:test";
import { expectAccessible } from "./support/accessibility.js";
import { openJoinedApp } from "./support/app.js";
import { NOW } from "./support/browser.js";
import { byId, expectCount, expectShown, expectText, logDrink, scrollTo, tap } from "./support/steps.js";

const reopenAt = async (page, time) => {
  await page.clock.setSystemTime(new Date(time));
  await page.reload();
};

const expectCards = async (page, cards) => {
  for (const [id, text] of Object.entries(cards)) await scrollTo(page, id, text);
  await expectAccessible(page);
};

test("the week shows its score, scale, comparison, lever, intake and late caffeine, and a bar opens its day", async (t) => {
  const { page } = await openJoinedApp(t, { joining: { startDate: "2026-12-26" } });
  await tap(page, "tab-logbook");
  await expectText(page, "logbook-empty", /still empty/);
  await tap(page, "view-week");
  await expectText(page, "period-amount", "–");
  await logDrink(page, "cola", { amount: 1000, date: "2026-12-31", time: "19:00" });
  await logDrink(page, "still water", { amount: 1500, date: "2027-01-05", time: "09:00" });
  await tap(page, "view-four-weeks");
  await expectShown(page, "Target met on 1 of 7 days.");
  await tap(page, "view-week");
  await expectText(page, "period-title", "31 Dec – 6 Jan");
  await expectText(page, "period-score", "60");
  await expectShown(page, "The average is over the 2 days with entries.");
  assert.match(
    await byId(page, "amount-chart").getAttribute("aria-label"),
    /^Target met on 1 of 7 days\. 31 Dec: 1,000 \/ 1,500/,
  );
  await expectCards(page, { "chart-scale": "500 ml1,000 ml1,500 ml" });
  await expectCards(page, {
    comparison: /the last 5 days.*Quality score0.*100/,
    lever: /ColaRed.*Each week \d+ g less sugar/,
    "intake-freeSugarG": /54 g a day.*Above the reference value.*Cola1,000 ml107 g/,
  });
  await expectCards(page, { "late-caffeine": /110 mg of caffeine/, "entry-row": /Still water/ });

  await scrollTo(page, "amount-chart");
  await byId(page, "amount-chart").click({ position: { x: 20, y: 100 } });
  await expectText(page, "period-title", "31 Dec 2026");
  await expectText(page, "period-amount", "1,000");
  await expectCount(page, "logbook-streak", 0);
  assert.equal(await byId(page, "period-earlier").isDisabled(), true);
  await tap(page, "period-today");
  await expectText(page, "period-title", "Today");
});

test("Home's figures lead to their drinks, a night counts whole, and pregnancy changes the references", async (t) => {
  const { page } = await openJoinedApp(t);
  await logDrink(page, "filter coffee", { amount: 200, date: "2027-01-05", time: "23:30" });
  await logDrink(page, "filter coffee", { amount: 200, time: "00:30" });
  await logDrink(page, "filter coffee", { amount: 245 });
  await logDrink(page, "pils", { amount: 680 });
  await tap(page, "today-caffeine");
  await expectText(page, "intake", /^Caffeine200 mg.*at most 400 mg/);
  await expectText(page, "intake-source", /^Filter coffee445 ml200 mg/);
  await expectText(page, "late-caffeine", /5 Jan: 180 mg of caffeine between 17:00 and 05:00/);
  await expectAccessible(page);
  await tap(page, "back");
  await tap(page, "tab-logbook");
  await tap(page, "view-four-weeks");
  await expectCards(page, {
    "intake-alcoholG": /26\.8 g a week.*with entries: 5 Jan – 6 Jan.*best to drink no alcohol.*Under 27 g/,
  });

  // After a risky week the lever leaves alcohol alone, and the card points to a doctor.
  await logDrink(page, "pils", { amount: 2000 });
  await tap(page, "view-day");
  await expectText(page, "period-title", "Today");
  await expectCards(page, { "alcohol-advice": /106 g of alcohol.*0221 892031/ });
  await tap(page, "view-week");
  await expectText(page, "period-title", "31 Dec – 6 Jan");
  await expectCards(page, { lever: /Filter coffee.*less caffeine/, "alcohol-advice": /0221 892031/ });

  await tap(page, "tab-training");
  await tap(page, "view-plan");
  for (const id of ["open-my-day", "condition-isPregnant", "save-plan"]) await tap(page, id);
  await tap(page, "tab-logbook");
  await expectCards(page, { "intake-alcoholG": /none at all/ });
  await expectCount(page, "alcohol-band", 0);
  await tap(page, "tab-home");
  await tap(page, "today-caffeine");
  await expectText(page, "intake", /^Caffeine200\.3 mg.*Above the reference value.*at most 200 mg/);
});

test("an entry made with the clock ahead can be reached and deleted, and a day too old offers no logging", async (t) => {
  const { page } = await openJoinedApp(t);
  await logDrink(page, "still water");
  await reopenAt(page, "2028-01-06T10:30:00+01:00");
  await logDrink(page, "cola");
  await tap(page, "tab-logbook");
  await tap(page, "view-four-weeks");
  await expectText(page, "period-title", "10 Dec – 6 Jan");
  await tap(page, "period-earlier");
  await expectText(page, "logbook-empty", /seven days/);
  await expectCount(page, "log-for-day", 0);
  await tap(page, "previous-entry");
  await expectText(page, "period-title", "6 Jan 2027");
  await tap(page, "period-later");
  await expectText(page, "logbook-empty", /seven days/);
  await expectCount(page, "log-for-day", 0);

  await reopenAt(page, NOW);
  await tap(page, "tab-logbook");
  await expectCount(page, "show-future", 1);
  await tap(page, "period-later");
  await expectText(page, "period-title", "6 Jan 2028");
  await tap(page, "entry-row");
  await tap(page, "delete-entry");
  await expectCount(page, "logbook-empty", 1);
  await tap(page, "period-earlier");
  await expectText(page, "entry-row", /Still water/);
  await expectCount(page, "show-future", 0);
});

test("the covered logbook does not draw the day that another screen has read", async (t) => {
  const { page } = await openJoinedApp(t);
  await tap(page, "quick-log");
  await page.getByTestId("view-day").waitFor({ state: "attached" });
  await tap(page, "today-sugar");
  await expectText(page, "intake-amount", /0/);
  await tap(page, "back");
  await expectText(page, "today-amount", /^250 /);
  assert.equal(await page.getByTestId("period-title").count(), 0);
  await tap(page, "tab-logbook");
  await expectCount(page, "entry-row", 1);
});
