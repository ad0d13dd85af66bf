import assert from "node:assert/strict";
import { test } from "node:test";
import { devices } from "playwright-core";
import { eventually } from "../server/testing/eventually.js";
import { expectAccessible } from "./support/accessibility.js";
import { openApp } from "./support/app.js";
import { deploy, openProfile, startProxy } from "./support/deploy.js";
import { chooseDrink, expectCount, expectText, fill, join, saveEntry, tap } from "./support/steps.js";

const openCachedApp = async (t, url) => {
  const page = await openProfile(t);
  await page.goto(url);
  await join(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
  return page;
};

const expectRelease = async (page, release, amount) => {
  await eventually(async () => assert.equal(await page.evaluate(() => window.release), release));
  await expectText(page, "today-amount", amount);
};

/** Has the browser look for a new version, and resolves with the state in which that version ends. */
const update = (page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    return new Promise((resolve) => {
      registration.onupdatefound = () => {
        const worker = registration.installing;
        worker.onstatechange = () => /activated|redundant/.test(worker.state) && resolve(worker.state);
      };
      registration.update();
    });
  });

test("the app is installable, offers it after the first drink, and leaves the server its own pages", async (t) => {
  const server = await deploy(t);
  const page = await openCachedApp(t, server.url);
  const session = await page.context().newCDPSession(page);
  assert.deepEqual(await session.send("Page.getInstallabilityErrors"), { installabilityErrors: [] });

  await page.waitForFunction(() => window.installOffer);
  await expectCount(page, "install-app", 0);
  await tap(page, "quick-log");
  // Headless Chromium would cancel its dialog at once, and then make a new offer.
  await page.evaluate(() => {
    window.installOffer.prompt = () => (window.isDialogOpen = true);
  });
  await tap(page, "install-app");
  await page.waitForFunction(() => window.isDialogOpen);
  await expectCount(page, "install-app", 0);

  for (const path of ["/legal", "/join/DEMO/poster"]) {
    const response = await page.goto(server.url + path);
    assert.deepEqual([response.status(), response.fromServiceWorker()], [200, false]);
  }
  await server.stop();
  await page.goto(`${server.url}/join/DEMO?from=poster`);
  await expectText(page, "today-amount", /^250 /);
});

test("an open app refuses a mixed deploy, and takes a whole one with a tap and with its log", async (t) => {
  const [first, second] = [await deploy(t, 1), await deploy(t, 2)];
  const proxy = await startProxy(t, first);
  const page = await openCachedApp(t, proxy.url);
  await tap(page, "quick-log");
  await expectRelease(page, 1, /^250 /);

  const maintenance = (res) => res.writeHead(200, { "Content-Type": "text/html" }).end("Back soon");
  proxy.server = second;
  for (const route of [
    (path) => path === "/index.html" && first,
    (path) => path.includes("/index-") && maintenance,
  ]) {
    proxy.route = route;
    assert.equal(await update(page), "redundant");
    await page.reload();
    await expectRelease(page, 1, /^250 /);
  }

  await chooseDrink(page, "still water");
  await fill(page, "amount", 330);
  proxy.route = null;
  await page.evaluate(() => (navigator.serviceWorker.oncontrollerchange = () => (window.hasArrived = true)));
  await eventually(async () => {
    await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    assert.ok(await page.evaluate(() => window.hasArrived));
  });
  await expectCount(page, "start-new-version", 0);
  await saveEntry(page);
  await expectRelease(page, 1, /^580 /);
  await expectAccessible(page);

  await second.stop();
  await tap(page, "start-new-version");
  await expectRelease(page, 2, /^580 /);
  await expectCount(page, "start-new-version", 0);
});

test("iOS Safari advises installing before joining, and later leads through a backup", async (t) => {
  const { page } = await openApp(t, { userAgent: devices["iPhone 15"].userAgent });
  await fill(page, "programme-code", "demo");
  await expectText(page, "install-first", /Add to Home Screen.*DEMO/);
  await expectAccessible(page);

  await join(page);
  await tap(page, "quick-log");
  await tap(page, "install-app");
  await expectText(page, "install-steps", /backup.*Add to Home Screen.*Restore a backup/);
  await expectAccessible(page);
  await tap(page, "install-backup");
  await Promise.all([page.waitForEvent("download"), tap(page, "export-backup")]);
});
