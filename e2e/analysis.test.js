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

const figures = (page) =>
  Promise.all(["custom-sugar", "custom-caffeine", "custom-alcohol"].map((id) => byId(page, id).inputValue()));

const pick = async (page, search) => {
  await fill(page, "drink-search", search);
  await byId(page, "drink-search").press("Enter");
};

test("acceptance check 2: a custom drink with 8 g of sugar is red, and half the amount gives a score of 50", async (t) => {
  const { page } = await openJoinedApp(t);
  await tap(page, "add-drink");
  await tap(page, "new-custom-drink");
  await fill(page, "custom-name", "Syrup water");
  await tap(page, "save-custom");
  await expectShown(page, "Please check: Sugar.");
  await fill(page, "custom-sugar", "8");
  await expectText(page, "custom-class", "Red");
  await expectShown(page, "8 g of sugar per 100 ml, which is above the limit of 5 g.");
  await expectAccessible(page);
  await tap(page, "save-custom");
  await expectText(page, "entry-class", "Red");
  await saveEntry(page, { amount: 250 });
  await logDrink(page, "still water", { amount: 250 });
  await expectText(page, "today-score", "50");

  const editSugar = async (sugar, answer) => {
    await chooseDrink(page, "syrup water");
    await tap(page, "edit-custom-drink");
    await fill(page, "custom-sugar", sugar);
    await tap(page, "save-custom");
    await tap(page, answer);
    await tap(page, "close-sheet");
  };
  await editSugar("0,5", "keep-past");
  await expectText(page, "today-score", "50");
  await editSugar("0", "correct-past");
  await expectText(page, "today-score", "100");

  await chooseDrink(page, "syrup water");
  await tap(page, "edit-custom-drink");
  await tap(page, "archive-custom");
  await expectShown(page, "Nothing found");
  await tap(page, "close-sheet");
  await expectText(page, "today-amount", "500 / 1,500 ml");
});

test("catalogue, mix, serving and label each fill the form, and a missing amount is asked for", async (t) => {
  const { page } = await openJoinedApp(t);
  await tap(page, "add-drink");
  await tap(page, "new-custom-drink");
  await tap(page, "open-catalogue-start");
  await pick(page, "filter coffee");
  await expectText(page, "custom-class", "Red");
  assert.deepEqual(await figures(page), ["0", "45", "0"]);

  await tap(page, "open-mix");
  await tap(page, "mix-add");
  await pick(page, "filter coffee");
  await fill(page, "mix-amount", 195);
  await tap(page, "mix-more-sugar");
  await tap(page, "mix-more-sugar");
  await expectAccessible(page);
  await tap(page, "apply-figures");
  assert.deepEqual(await figures(page), ["4", "43.88", "0"]);

  await tap(page, "open-per-serving");
  await fill(page, "serving-ml", "0,25 l");
  await fill(page, "serving-sugarG100", "12,5");
  await fill(page, "serving-caffeineMg100", "80");
  await expectAccessible(page);
  await tap(page, "apply-figures");
  assert.deepEqual(await figures(page), ["5", "32", "0"]);

  await tap(page, "open-label-reader");
  await fill(
    page,
    "label-text",
    "Zutaten: Wasser, Zucker, Säuerungsmittel E 330, Süßungsmittel E 955, Koffein (0,03 %)",
  );
  await expectText(page, "label-findings", /Sweetener.*E 955/);
  await expectText(page, "label-questions", /Sugar in g per 100 ml/);
  await expectAccessible(page);
  await tap(page, "apply-figures");
  assert.deepEqual(await figures(page), ["", "30", "0"]);
  assert.equal(await byId(page, "custom-sweetener").getAttribute("aria-checked"), "true");
  await tap(page, "save-custom");
  await expectShown(page, "Please enter a value, even if it is 0.");

  await tap(page, "back");
  await expectAccessible(page);
  await tap(page, "dialog-cancel");
  assert.equal(await byId(page, "custom-name").inputValue(), "Filter coffee");
});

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
