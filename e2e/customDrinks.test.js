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
  expectValue,
  fill,
  logDrink,
  press,
  saveEntry,
  tap,
} from "./support/steps.js";

const expectFigures = async (page, values) => {
  for (const [index, id] of ["custom-sugar", "custom-caffeine", "custom-alcohol"].entries())
    await expectValue(page, id, values[index]);
};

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
  await expectShown(page, "Syrup water archived");
  await tap(page, "close-sheet");
  await expectText(page, "today-amount", "500 / 1,500 ml");
});

test("catalogue, mix, serving and label each fill the form, and a missing amount is asked for", async (t) => {
  const { page } = await openJoinedApp(t);
  await tap(page, "add-drink");
  await tap(page, "new-custom-drink");
  await tap(page, "open-catalogue-start");
  await pick(page, "cappuccino");
  await expectValue(page, "custom-milk-sugar", "3.3");
  await tap(page, "open-catalogue-start");
  await pick(page, "filter coffee");
  await expectValue(page, "custom-name", "Filter coffee");
  await expectText(page, "custom-class", "Red");
  await expectFigures(page, ["0", "45", "0"]);

  await tap(page, "open-mix");
  await tap(page, "mix-add");
  await pick(page, "filter coffee");
  await fill(page, "mix-amount", 195);
  await tap(page, "mix-more-sugar");
  await tap(page, "mix-more-sugar");
  await expectAccessible(page);
  await tap(page, "apply-figures");
  await expectFigures(page, ["4", "43.88", "0"]);
  await expectValue(page, "custom-serving", "200");

  await tap(page, "open-per-serving");
  await fill(page, "serving-ml", "0,33 l");
  await tap(page, "apply-figures");
  await expectShown(page, "Please check: Sugar, Caffeine.");
  await fill(page, "serving-sugarG100", "16,5");
  await fill(page, "serving-caffeineMg100", "105,6");
  await expectAccessible(page);
  await tap(page, "apply-figures");
  await expectFigures(page, ["5", "32", "0"]);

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
  await expectFigures(page, ["", "30", "0"]);
  assert.equal(await byId(page, "custom-sweetener").getAttribute("aria-checked"), "true");
  await tap(page, "save-custom");
  await expectShown(page, "Please enter a value, even if it is 0.");

  await tap(page, "back");
  await expectAccessible(page);
  await tap(page, "dialog-cancel");
  await expectValue(page, "custom-name", "Filter coffee + Sugar");

  await fill(page, "custom-sugar", "4");
  await fill(page, "custom-caffeine", "80 mg/can");
  await expectShown(page, "This unit does not fit here.");
  await fill(page, "custom-caffeine", "0,04 %");
  await expectShown(page, "That is 40 mg per 100 ml.");
  await tap(page, "save-custom");
  await expectText(page, "entry-class", "Red");
  await expectValue(page, "amount", "330");
});

test("a label's questions are asked afresh for each text, and it has no class while one is open", async (t) => {
  const { page } = await openJoinedApp(t);
  await tap(page, "add-drink");
  await tap(page, "new-custom-drink");
  await tap(page, "open-label-reader");
  await fill(page, "label-text", "Nutrition Facts\nTotal Sugars 12g");
  await fill(page, "label-sugarG100", "8 fl oz");
  await fill(page, "label-caffeineMg100", "0");
  await fill(page, "label-alcoholPct", "0");
  await tap(page, "apply-figures");
  await expectShown(page, "Please answer the question about sweetener.");
  await expectCount(page, "label-class", 0);
  await tap(page, "label-no-sweetener");
  await expectText(page, "label-findings", /Sugar5\.07 g/);
  await expectText(page, "label-class", "Red");

  await fill(page, "label-text", "Tasty and fresh");
  await expectValue(page, "label-sugarG100", "");
  await expectText(page, "label-findings", /(Not known.*){4}/);
  await expectCount(page, "label-class", 0);

  await fill(page, "label-text", "Himbeersirup. Zutaten: Zucker, Himbeersaft. Je 100 ml: Zucker 68 g");
  await fill(page, "label-water", "7");
  await tap(page, "apply-figures");
  await expectFigures(page, ["8.5", "0", "0"]);
});

test("a rename leaves past ingredients alone, names stay distinct, and an archived drink comes back", async (t) => {
  const { page } = await openJoinedApp(t);
  const create = async (name) => {
    await tap(page, "new-custom-drink");
    await fill(page, "custom-name", name);
    await fill(page, "custom-sugar", "0");
    await tap(page, "vessel-mug");
    await tap(page, "colour-pink");
    await tap(page, "save-custom");
  };
  const edit = async (id, text, answer) => {
    await tap(page, "edit-custom-drink");
    await fill(page, id, text);
    await tap(page, "save-custom");
    await tap(page, answer);
  };
  await tap(page, "add-drink");
  await create("Quorbel");
  await saveEntry(page);
  await chooseDrink(page, "quorbel");
  await edit("custom-sugar", "9", "keep-past");
  await edit("custom-name", "Grandma's", "correct-past");
  await tap(page, "edit-custom-drink");
  await tap(page, "archive-custom");

  await tap(page, "new-custom-drink");
  await tap(page, "open-archive");
  await create("Grandma's");
  await tap(page, "archived-drink");
  await expectCount(page, "my-drink", 2);
  await expectAccessible(page);
  await press(byId(page, "my-drink").last());
  await expectValue(page, "custom-name", "Grandma's (2)");
  for (const id of ["vessel-mug", "colour-pink"]) assert.equal(await byId(page, id).isChecked(), true);
  await fill(page, "custom-name", "grandma's");
  await expectShown(page, "One of your drinks has this name already.");

  await page.reload();
  await expectText(page, "today-score", "100");
  await tap(page, "tab-logbook");
  await expectText(page, "entry-row", /Grandma's/);
});

test("a brand starts from its kind's values, and a unit's label reader works with no sheet beneath", async (t) => {
  const { page } = await openJoinedApp(t, { joining: { startDate: "2026-12-26" } });
  await chooseDrink(page, "0,5 pepsi");
  await tap(page, "enter-label");
  await expectValue(page, "custom-name", "Pepsi");
  await fill(page, "custom-sugar", "4,6");
  await tap(page, "save-custom");
  await expectText(page, "entry-class", "Yellow");
  await expectValue(page, "amount", "500");
  await saveEntry(page);

  await tap(page, "tab-training");
  await press(byId(page, "unit-row").filter({ hasText: "Reading labels" }));
  await tap(page, "open-tool");
  await fill(page, "label-text", "Zutaten: Wasser, Zucker. Je 100 ml: Zucker 8 g");
  await tap(page, "apply-figures");
  await expectValue(page, "custom-sugar", "8");
  await fill(page, "custom-name", "Brause");
  await tap(page, "save-custom");
  await expectShown(page, "Brause saved");
  await expectCount(page, "mark-done", 1);
});
