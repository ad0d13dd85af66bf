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
  saveEntry,
  tap,
} from "./support/steps.js";

/** Two taps at a control's middle. Their time stamps lie 150 ms apart, whatever `between` has to wait for. */
const doubleTap = async (page, id, between) => {
  const control = byId(page, id).first();
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const tapAt = (timeStamp) =>
    page.evaluate(
      ([clientX, clientY, value]) => {
        const event = new MouseEvent("click", { clientX, clientY, bubbles: true });
        document
          .elementFromPoint(clientX, clientY)
          .dispatchEvent(Object.defineProperty(event, "timeStamp", { value }));
      },
      [x + width / 2, y + height / 2, timeStamp],
    );
  const start = Date.now();
  await tapAt(start);
  await between();
  await tapAt(start + 150);
};

test("a drink is typed as it is said, and Home shows what it brought", async (t) => {
  const { page } = await openJoinedApp(t, { locale: "de-DE" });
  await tap(page, "add-drink");
  await fill(page, "drink-search", "0,5 Cola");
  await expectText(page, "drink-option", "Cola 500 mlRot");
  await tap(page, "drink-option");
  await saveEntry(page);
  await expectText(page, "today-amount", "500 / 1.500 ml");
  await expectText(page, "today-sugar", "54 / 50 g");
  await expectText(page, "today-caffeine", "55 / 400 mg");
  await expectCount(page, "today-alcohol", 0);

  await chooseDrink(page, "2 Espresso");
  await tap(page, "serving-more");
  await expectText(page, "servings", "3 Portionen");
  await tap(page, "close-sheet");
  await tap(page, "dialog-cancel");
  await tap(page, "back");
  await expectValue(page, "drink-search", "2 Espresso");
  await fill(page, "drink-search", "Xyzzy");
  await expectText(page, "new-custom-drink", /„Xyzzy“ anlegen$/);
  await fill(page, "drink-search", "Krombacher");
  await expectText(page, "drink-option", "Pils wie KrombacherRot");
  await tap(page, "drink-option");
  await expectText(page, "typical-values", /Krombacher kann abweichen/);
  await expectText(page, "servings", "1 Portion");
  await expectAccessible(page);
  await saveEntry(page);
  await expectText(page, "today-alcohol", "13 g");

  await logDrink(page, "halber Liter Wasser");
  await expectCount(page, "target-met", 0);
  await tap(page, "log-again");
  await expectText(page, "today-amount", "1.830 / 1.500 ml");
  await expectCount(page, "target-met", 1);
  await expectAccessible(page);

  // Under a doctor's limit, more is nothing to praise.
  for (const id of ["tab-training", "view-plan", "open-my-day", "condition-hasFluidLimit", "save-plan"])
    await tap(page, id);
  await tap(page, "tab-home");
  await expectCount(page, "target-met", 0);
});

test("an entry being edited takes a correction, keeps it through Undo, and is not replaced by a swap", async (t) => {
  const { page } = await openJoinedApp(t);
  await tap(page, "add-drink");
  await tap(page, "new-custom-drink");
  await fill(page, "custom-name", "W".repeat(60));
  await fill(page, "custom-sugar", 25);
  await tap(page, "save-custom");
  await saveEntry(page, { amount: 200 });
  await expectText(page, "today-sugar", "50 / 50 g");

  const correct = async (sugar, answer) => {
    await tap(page, "today-entry");
    await expectAccessible(page);
    await tap(page, "edit-custom-drink");
    await fill(page, "custom-sugar", sugar);
    await tap(page, "save-custom");
    await tap(page, answer);
  };
  await correct("2,5", "correct-past");
  await saveEntry(page, { amount: 400 });
  await expectText(page, "today-sugar", "10 / 50 g");
  await expectShown(page, "Changed");
  await tap(page, "undo");
  await expectText(page, "today-sugar", "5 / 50 g");
  await correct("8", "keep-past");
  await saveEntry(page);
  await expectText(page, "today-sugar", "16 / 50 g");

  await tap(page, "today-entry");
  await tap(page, "open-drink-detail");
  await tap(page, "swap");
  await saveEntry(page);
  await expectCount(page, "today-entry", 2);
});

test("a double tap acts on one screen only, yet a chip takes both taps", async (t) => {
  const { page } = await openJoinedApp(t, { viewport: { width: 360, height: 740 } });
  await doubleTap(page, "quick-log", () => byId(page, "undo").click({ trial: true }));
  await expectText(page, "today-amount", "500 / 1,500 ml");

  await doubleTap(page, "add-drink", () => byId(page, "new-custom-drink").waitFor());
  await doubleTap(page, "drink-option", () => byId(page, "amount").waitFor());
  await doubleTap(page, "save-entry", () => byId(page, "add-drink").waitFor());
  await expectText(page, "today-amount", "750 / 1,500 ml");

  await tap(page, "open-daily-task");
  await doubleTap(page, "mark-done", () => byId(page, "undo-unit").waitFor());
  await tap(page, "back");
  await tap(page, "tab-training");
  await expectText(page, "units-done", /^1\b/);
});

test("Home's chips follow the hour, and entries the language", async (t) => {
  const { page } = await openJoinedApp(t, { time: "2027-01-06T20:00:00+01:00" });
  await logDrink(page, "red wine");
  await expectText(page, "quick-log", /^Dry red wine/);
  await page.evaluate(() => localStorage.setItem("language", "de"));
  await page.reload();
  await expectText(page, "today-entry", /^Rotwein/);
  await page.clock.fastForward("12:00:00");
  await expectText(page, "quick-log", /^Stilles Wasser/);
  assert.doesNotMatch((await byId(page, "quick-log").allTextContents()).join(), /Rotwein/);
});
