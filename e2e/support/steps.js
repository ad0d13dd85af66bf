import assert from "node:assert/strict";
import { setTimeout as delay } from "node:timers/promises";
import { eventually } from "../../server/testing/eventually.js";

/** The element with this test id on the screen in front; covered screens stay in the page. */
export const byId = (page, id) => page.locator(`[data-testid="${id}"]:not([inert] *)`);

const lastPresses = new WeakMap();

/** Clicks as a person does who means a new tap: the app takes a quick second one at the same spot for a slip. */
export const press = async (locator) => {
  const page = locator.page();
  await locator.click({ trial: true });
  const box = await locator.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const last = lastPresses.get(page);
  const isNear = last && Math.hypot(x - last.x, y - last.y) < 80;
  if (isNear) await delay(Math.max(0, last.at + 350 - performance.now()));
  await locator.click();
  lastPresses.set(page, { x, y, at: performance.now() });
};

export const tap = (page, id) => press(byId(page, id).first());

export const fill = (page, id, text) => byId(page, id).fill(String(text));

const assertText = (content, expected) => {
  const text = content.replace(/\s+/g, " ").trim();
  if (expected instanceof RegExp) assert.match(text, expected);
  else assert.equal(text, expected);
};

/** Waits until the first element with this id has exactly this text, or text that matches this pattern. */
export const expectText = (page, id, expected) =>
  eventually(async () => assertText(await byId(page, id).first().textContent(), expected));

export const expectCount = (page, id, count) =>
  eventually(async () => assert.equal(await byId(page, id).count(), count));

export const expectValue = (page, id, value) =>
  eventually(async () => assert.equal(await byId(page, id).inputValue(), value));

export const expectFocus = (page, id) => byId(page, id).and(page.locator(":focus")).waitFor();

/** Waits until the screen in front, a dialog or a toast shows this text. */
export const expectShown = (page, text) =>
  page.getByText(text).and(page.locator(":not([inert] *)")).first().waitFor();

export const join = async (page, { code = "DEMO", target, startDate, push, chat } = {}) => {
  await fill(page, "programme-code", code);
  await tap(page, "join");
  if (push) await tap(page, "consent-push");
  if (chat) await tap(page, "consent-chat");
  if (target !== undefined) await fill(page, "daily-target", target);
  if (startDate) {
    await tap(page, "pick-start-date");
    await fill(page, "start-date", startDate);
  }
  await tap(page, "consent-continue");
  await byId(page, "today-amount").waitFor();
};

/** Opens the sheet and picks the best match for the search. */
export const chooseDrink = async (page, search) => {
  await tap(page, "add-drink");
  await fill(page, "drink-search", search);
  await byId(page, "drink-search").press("Enter");
  await byId(page, "amount").waitFor();
};

export const saveEntry = async (page, { amount, date, time } = {}) => {
  if (amount !== undefined) await fill(page, "amount", amount);
  if (date) await fill(page, "taken-date", date);
  if (time) await fill(page, "taken-time", time);
  await tap(page, "save-entry");
};

export const logDrink = async (page, search, fields) => {
  await chooseDrink(page, search);
  await saveEntry(page, fields);
  await byId(page, "save-entry").waitFor({ state: "detached" });
};

// Runs in the page. At its end the list starts again, since on a busy machine it skips rows that pass quickly.
const scrollOn = async () => {
  const list = document
    .elementsFromPoint(100, 300)
    .find((element) => /auto|scroll/.test(getComputedStyle(element).overflowY));
  const before = list.scrollTop;
  list.scrollTop += 150;
  if (list.scrollTop === before) list.scrollTop = 0;
  await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));
};

/** Scrolls through a long list until it has drawn an element with this id, and with the `expected` text. */
export const scrollTo = (page, id, expected = /^/) =>
  eventually(async () => {
    const texts = await byId(page, id).allTextContents();
    if (texts.length > 0) return assertText(texts[0], expected);
    await page.evaluate(scrollOn);
    assert.fail(`${id} is not in the list`);
  });
