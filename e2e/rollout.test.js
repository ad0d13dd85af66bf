import assert from "node:assert/strict";
import { test } from "node:test";
import { Resvg } from "@resvg/resvg-js";
import jsQR from "jsqr";
import { contentFolder, edited, SOUND_FILES } from "../server/content/testing/contentFolder.js";
import { eventually } from "../server/testing/eventually.js";
import { expectAccessible } from "./support/accessibility.js";
import { openApp, openJoinedApp } from "./support/app.js";
import { byId, expectCount, expectShown, expectText, fill, join, tap } from "./support/steps.js";
import { tracesInBrowser } from "./support/stores.js";

const pagesOf = async (page) =>
  (await page.pdf({ preferCSSPageSize: true })).toString("latin1").match(/\/Type\s*\/Page\b/g).length;

/** Reads the QR code from a picture of the whole sheet, as a camera would. */
const scan = async (sheet) => {
  const { width, height } = await sheet.boundingBox();
  const picture = `data:image/png;base64,${(await sheet.screenshot()).toString("base64")}`;
  const size = `width="${Math.round(width)}" height="${Math.round(height)}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}><image href="${picture}" ${size}/></svg>`;
  const image = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  return jsQR(new Uint8ClampedArray(image.pixels), image.width, image.height).data;
};

test("the poster's QR code leads to joining with no typing, and later changes nothing", async (t) => {
  const { page, server } = await openApp(t, {
    serviceWorkers: "allow",
    viewport: { width: 860, height: 1300 },
  });
  const expectPlainAddress = () => eventually(() => assert.equal(page.url(), `${server.url}/`));
  await page.goto(`${server.url}/join/DEMO/poster`);
  await expectAccessible(page);
  assert.equal(await pagesOf(page), 1);

  await page.goto(await scan(page.getByRole("main")));
  await expectText(page, "sponsor-name", "Quellental Beispielkasse");
  await byId(page, "sponsor-logo").locator("img").waitFor();
  await expectAccessible(page);
  await tap(page, "join");
  await tap(page, "consent-continue");
  await expectPlainAddress();
  await tap(page, "open-sponsor");
  await byId(page, "sponsor-description").waitFor();
  await page.goBack();
  await byId(page, "today-amount").waitFor();
  await expectPlainAddress();

  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.goto(`${server.url}/join/MUSTER`);
  await expectText(page, "open-sponsor", /Quellental/);
  await expectPlainAddress();

  await page.goto(`${server.url}/join/MUSTER/poster?lang=en`);
  await page.getByRole("heading", { name: "Scan to start" }).waitFor();
  assert.ok(await page.evaluate(() => navigator.serviceWorker.controller !== null));
});

test("a wrong invitation says so until its code is edited, and the legal texts stay offline", async (t) => {
  const { page, server } = await openApp(t);
  await page.goto(`${server.url}/join/DEM`);
  await expectShown(page, "We do not know this code.");
  await fill(page, "programme-code", "DEMO");
  await page.getByText("We do not know this code.").waitFor({ state: "detached" });

  await server.stop();
  await tap(page, "open-legal");
  await byId(page, "reload-legal").waitFor();
  await server.start();
  await tap(page, "reload-legal");
  await expectText(page, "legal-accessibility", /Report a barrier/);
  assert.match(await byId(page, "legal-imprint").textContent(), /Musterstraße 1\n12345 Musterstadt/);
  await expectAccessible(page);

  await page.reload();
  await byId(page, "join").waitFor();
  await server.stop();
  await tap(page, "open-privacy");
  await expectText(page, "legal-controller", /Beispielwerk Gesundheit GmbH/);
  await server.start();
});

test("changing the code changes the sponsor and keeps the log", async (t) => {
  const { page, server } = await openJoinedApp(t);
  await tap(page, "quick-log");
  await expectText(page, "today-amount", /^250/);
  await server.stop();
  await tap(page, "open-settings");
  await tap(page, "open-legal");
  await expectText(page, "legal-imprint", /Beispielwerk/);
  await tap(page, "back");

  await tap(page, "open-change-code");
  const change = async (code, expected) => {
    await fill(page, "programme-code", code);
    await tap(page, "change-code");
    await expectShown(page, expected);
  };
  await change("MUSTER", "No connection.");
  await server.start();
  await change("WRONG", "We do not know this code.");
  await expectText(page, "current-code", "Your code: DEMO");
  await change(" muster ", "Your code: MUSTER");
  await expectAccessible(page);

  await page.reload();
  await expectText(page, "open-sponsor", /Musterkasse Nord/);
  await expectText(page, "today-amount", /^250/);
});

test("the certificate is earned by units, fills one page, and leaves its name nowhere", async (t) => {
  const name = 'Ayşe Yılmaz-Łukasz <b>&" von und zu Württemberg-Hohenzollern';
  const folder = contentFolder(t, {
    "programmes.yaml": SOUND_FILES["programmes.yaml"].replace("\n", "\n  certificate: { minUnits: 1 }\n"),
    ...edited("sponsors/alpha/sponsor.yaml", "Kasse alpha", `'Kasse <b>&"'`),
  });
  const { page, requests } = await openApp(t, { env: { CONTENT_DIR: folder } });
  await page.addInitScript(() => (window.print = () => (window.top.printed = window.frameElement.srcdoc)));
  await join(page, { code: "ALPHA", startDate: "2027-01-04" });
  const openCertificate = async () => {
    await tap(page, "open-sponsor");
    await tap(page, "open-certificate");
  };

  await openCertificate();
  await expectText(page, "certificate-progress", /^1 more unit to your certificate/);
  await expectCount(page, "make-certificate", 0);
  for (const id of ["to-training", "unit-row", "mark-done", "back", "tab-home"]) await tap(page, id);

  await openCertificate();
  await tap(page, "make-certificate");
  await expectShown(page, "Please enter your name.");
  await expectAccessible(page);
  const earlier = requests.length;
  await fill(page, "certificate-name", name);
  await tap(page, "make-certificate");
  const printed = await (await page.waitForFunction(() => window.printed)).jsonValue();
  await tap(page, "back");
  await page.locator("iframe").waitFor({ state: "detached" });
  assert.deepEqual(
    requests
      .slice(earlier)
      .map((request) => request.url())
      .filter((url) => url.startsWith("http")),
    [],
  );
  assert.deepEqual(await tracesInBrowser(page, ["Hohenzollern"]), []);

  const sheet = await page.context().newPage();
  await sheet.setContent(printed);
  assert.equal(await pagesOf(sheet), 1);
  const text = await sheet.getByRole("main").textContent();
  for (const part of [
    name,
    'Kasse <b>&"',
    "4 Jan 2027 – 6 Jan 2027",
    "1 of 28 units",
    "my own declaration",
  ]) {
    assert.ok(text.includes(part), part);
  }
});
