import assert from "node:assert/strict";
import { test } from "node:test";
import { expectAccessible } from "./support/accessibility.js";
import { openJoinedApp } from "./support/app.js";
import { byId, chooseDrink, expectShown, expectText, saveEntry, tap, press } from "./support/steps.js";

const todayMl = async (page) =>
  Number((await byId(page, "today-amount").textContent()).split("/")[0].replace(/\D/g, ""));

test("closing the page in the middle of writes loses nothing that was shown", async (t) => {
  const { page, server } = await openJoinedApp(t);
  // Each new total sets off more taps, so writes are always under way, however fast the machine is.
  await byId(page, "quick-log")
    .first()
    .evaluate((chip) => {
      const tapThrice = () => [1, 2, 3].forEach(() => chip.click());
      const total = document.querySelector('[data-testid="today-amount"]');
      new MutationObserver(tapThrice).observe(total, { characterData: true, childList: true, subtree: true });
      tapThrice();
    });
  await expectText(page, "today-amount", /^\d,\d{3}|^\d\d,/);
  const shown = await todayMl(page);
  const reopened = await page.context().newPage();
  await page.close();
  await reopened.goto(server.url);
  const stored = await todayMl(reopened);
  assert.ok(stored >= shown && stored % 250 === 0, `${stored} ml stored, ${shown} ml shown`);
});

test("a second tab gets a notice, and takes over once the first is closed", async (t) => {
  const { page, server } = await openJoinedApp(t);
  await tap(page, "quick-log");
  await expectText(page, "today-amount", "250 / 1,500 ml");
  const second = await page.context().newPage();
  await second.goto(server.url);
  await expectText(second, "fault", /Already open in another tab/);
  await expectAccessible(second);
  await page.close();
  await press(second.getByRole("button", { name: "Try again" }));
  await expectText(second, "today-amount", "250 / 1,500 ml");
});

test("a full disk is reported, the form keeps its values, and saving works once there is room", async (t) => {
  const { page } = await openJoinedApp(t);
  await tap(page, "quick-log");
  await chooseDrink(page, "still water");
  const [worker] = page.workers();
  await worker.evaluate(() => {
    const { prototype } = self.FileSystemSyncAccessHandle;
    const { write } = prototype;
    self.isFull = true;
    prototype.write = function (...args) {
      if (self.isFull) throw new DOMException("The disk is full.", "QuotaExceededError");
      return write.apply(this, args);
    };
  });
  await saveEntry(page, { amount: 675 });
  await expectShown(page, "That could not be saved.");
  await worker.evaluate(() => (self.isFull = false));
  await saveEntry(page);
  await expectText(page, "today-amount", "925 / 1,500 ml");
  await page.reload();
  await expectText(page, "today-amount", "925 / 1,500 ml");
});

test("a hanging server, a captive portal and a later 404 leave the cached content in use", async (t) => {
  const { page } = await openJoinedApp(t);
  for (const answer of [
    (route) => route.fulfill({ json: { drinks: "none" } }),
    (route) => route.fulfill({ status: 404, json: { error: "unknownCode" } }),
    () => {},
  ]) {
    await page.unrouteAll();
    await page.route("**/content?*", answer);
    await Promise.all([page.waitForRequest("**/content?*"), page.reload()]);
    await expectText(page, "open-sponsor", /Quellental/);
  }
  await tap(page, "quick-log");
  await expectText(page, "today-amount", "250 / 1,500 ml");
});

test("a render error offers the export and a restart", async (t) => {
  const { page } = await openJoinedApp(t, { expectsErrors: true });
  await page.evaluate(() => {
    // An entry row formats its time with this.
    const { toISOString } = Date.prototype;
    Date.prototype.toISOString = () => {
      throw new Error("A render error.");
    };
    window.mend = () => (Date.prototype.toISOString = toISOString);
  });
  await tap(page, "quick-log");
  await expectText(page, "fault", /Something went wrong/);
  await page.evaluate(() => window.mend());
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "export-csv")]);
  assert.match(
    String(Buffer.concat(await (await download.createReadStream()).toArray())),
    /Still water,250,green/,
  );
  await press(page.getByRole("button", { name: "Try again" }));
  await expectText(page, "today-amount", "250 / 1,500 ml");
});
