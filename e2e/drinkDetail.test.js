import { test } from "node:test";
import { expectAccessible } from "./support/accessibility.js";
import { openJoinedApp } from "./support/app.js";
import { byId, chooseDrink, expectCount, expectText, fill, press, saveEntry, tap } from "./support/steps.js";

const pick = async (page, search) => {
  await fill(page, "drink-search", search);
  await byId(page, "drink-search").press("Enter");
};

test("a swap logs the amount that its saving is for, keeps the typed time, and never replaces an entry", async (t) => {
  const { page } = await openJoinedApp(t);
  await chooseDrink(page, "vodka");
  await fill(page, "taken-time", "08:15");
  await tap(page, "open-drink-detail");
  await expectText(page, "scale-alcoholPct", /This decides the colour/);
  await expectAccessible(page);
  const swap = byId(page, "swap")
    .filter({ hasText: /\d{3}\sml/ })
    .first();
  const [, promisedMl] = (await swap.textContent()).match(/(\d+)\sml.*less alcohol/);
  await press(swap);
  await saveEntry(page);
  await expectText(page, "today-entry", new RegExp(`${promisedMl} ml`));
  await expectText(page, "today-entry", /08:15/);

  await tap(page, "today-entry");
  await tap(page, "open-drink-detail");
  await tap(page, "log-this");
  await saveEntry(page);
  await expectCount(page, "today-entry", 2);
});

test("a drink is looked up and compared without being logged", async (t) => {
  const { page } = await openJoinedApp(t);
  await tap(page, "tab-knowledge");
  await tap(page, "open-look-up");
  await pick(page, "mate soda");
  await expectText(page, "varies", /both sides of a threshold/);
  await tap(page, "back");
  await expectAccessible(page);

  await pick(page, "cola");
  await tap(page, "portion-500");
  await expectText(page, "portion", /Sugar54 g.*Caffeine55 mg.*18 sugar cubes/);
  await expectText(page, "drink-source", /BLS 4\.0/);
  await expectCount(page, "varies", 0);

  await tap(page, "open-compare");
  await press(byId(page, "compare-slot").last());
  await pick(page, "filter coffee");
  await expectText(page, "compare-caffeineMg100", "Caffeine11 mg45 mg");
  await tap(page, "compare-perServing");
  await expectText(page, "compare-caffeineMg100", "Caffeine36 mg90 mg");
  await expectAccessible(page);
  await expectCount(page, "log-this", 2);

  for (const shown of ["portion", "drink-search", "open-look-up"]) {
    await tap(page, "back");
    await byId(page, shown).waitFor();
  }
  await tap(page, "tab-home");
  await expectText(page, "today-score", "–");
});
