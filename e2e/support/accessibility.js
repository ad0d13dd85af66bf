import assert from "node:assert/strict";
import axe from "axe-core";
import { eventually } from "../../server/testing/eventually.js";

const check = async (page) => {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ["violations"], preload: false }),
  );
  // Of a control that a list's edge cuts, axe reads only some of the words. The next check sees it whole.
  const mismatch = violations.find(({ id }) => id === "label-content-name-mismatch");
  if (mismatch) {
    const [selector] = mismatch.nodes[0].target;
    await page.evaluate((cut) => document.querySelector(cut)?.scrollIntoView({ block: "nearest" }), selector);
  }
  assert.deepEqual(
    violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
    [],
  );
  assert.ok(
    await page.evaluate(() => document.documentElement.scrollWidth <= window.innerWidth),
    "wider than the window",
  );
};

/**
 * Fails on any axe-core violation that lasts, and on a page that stays wider than its window. While a dialog or a
 * screen opens, it lacks its role or its contrast for a moment.
 */
export const expectAccessible = (page) => eventually(() => check(page));
