import assert from "node:assert/strict";
import { test } from "node:test";
import { eventually } from "../server/testing/eventually.js";
import { expectAccessible } from "./support/accessibility.js";
import { deploy, openProfile, startProxy } from "./support/deploy.js";
import { byId, expectShown, expectText, fill, join, tap } from "./support/steps.js";

const retry = (page) => page.getByRole("button", { name: "Try again" }).click();

const joinAndLog = async (page) => {
  await join(page);
  await tap(page, "quick-log");
  await expectText(page, "today-amount", /^250 /);
};

const BACK_SOON = "<h1>Back soon</h1>";
const CACHED_PAGE = { "Content-Type": "text/html", "Cache-Control": "max-age=600" };

const answerWith = (status) => (res) => res.writeHead(status, CACHED_PAGE).end(BACK_SOON);

test("the HTML alone shows name and progress, and SQLite loads beside the main script", async (t) => {
  const proxy = await startProxy(t, await deploy(t));
  const page = await openProfile(t);
  proxy.route = (path) => path.includes("/index-") && (() => {});
  await page.goto(proxy.url, { waitUntil: "commit" });
  await page.getByRole("heading", { name: "Drinking Habit Training", exact: true }).waitFor();
  await page.getByRole("progressbar").waitFor();
  await eventually(() => assert.ok(proxy.paths.some((path) => path.endsWith(".wasm"))));
  await expectAccessible(page);
});

test("a part that fails to load gives a message and a retry that works, and so does a 502 at Join", async (t) => {
  const proxy = await startProxy(t, await deploy(t));
  const page = await openProfile(t);
  const session = await page.context().newCDPSession(page);
  for (const part of ["/index-", "/worker-", ".wasm"]) {
    for (const status of [502, 200]) {
      await session.send("Network.clearBrowserCache");
      proxy.route = (path) => path.includes(part) && answerWith(status);
      await page.goto(proxy.url);
      await byId(page, "fault").getByText("could not be loaded completely").waitFor();
      proxy.route = null;
      await retry(page);
      await byId(page, "programme-code").waitFor();
    }
  }

  proxy.route = () => answerWith(502);
  await fill(page, "programme-code", "DEMO");
  await tap(page, "join");
  await expectShown(page, /server is not/);
  proxy.route = null;
  await joinAndLog(page);
});

test("without the second download drinks are logged, and a waiting screen opens once it arrives", async (t) => {
  const proxy = await startProxy(t, await deploy(t));
  const page = await openProfile(t, { serviceWorkers: "block" });
  const session = await page.context().newCDPSession(page);
  const startWithout = async (status) => {
    await session.send("Network.clearBrowserCache");
    proxy.route = (path) =>
      path.includes("/routes-") &&
      ((res) => res.writeHead(status, status === 200 ? CACHED_PAGE : {}).end(BACK_SOON));
    await page.goto(proxy.url);
  };

  await startWithout(200);
  await expectText(page, "fault", /could not be loaded/);
  await expectAccessible(page);
  proxy.route = null;
  await retry(page);
  await join(page);

  for (const [control, shown] of [
    ["tab-logbook", "entry-row"],
    ["open-settings", "export-csv"],
  ]) {
    await startWithout(502);
    for (const id of ["add-drink", "drink-option", "save-entry"]) await tap(page, id);
    await byId(page, "undo").waitFor();
    await tap(page, control);
    await expectText(page, "fault", /could not be loaded/);
    proxy.route = null;
    await byId(page, shown).first().waitFor();
  }
});

test("leaving for another site locks nobody out, by the address or by Back", async (t) => {
  const server = await deploy(t);
  const page = await openProfile(t);
  await page.goto(server.url);
  await joinAndLog(page);
  const otherSite = `${server.url.replace("127.0.0.1", "localhost")}/health`;
  for (let visit = 0; visit < 8; visit++) {
    await page.goto(otherSite);
    if (visit % 4 === 3) await page.goBack({ waitUntil: "commit" });
    else await page.goto(server.url);
    await expectText(page, "today-amount", /^250 /);
  }
});

test("storage that was only half created, or had no room, works at the next start", async (t) => {
  const server = await deploy(t);
  const page = await openProfile(t);
  await page.goto(`${server.url}/health`);
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle("expo-sqlite", { create: true });
    await pool.getFileHandle("first-of-six", { create: true });
  });
  await page.goto(server.url);
  await joinAndLog(page);

  const origin = server.url.replace("127.0.0.1", "localhost");
  const session = await page.context().newCDPSession(page);
  await session.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: 1_500_000 });
  await page.goto(origin);
  await expectText(page, "fault", /free storage/);
  await session.send("Storage.overrideQuotaForOrigin", { origin });
  await retry(page);
  await joinAndLog(page);
});

test("a window without a private file system names that cause", async (t) => {
  const server = await deploy(t);
  const page = await openProfile(t);
  // As in Firefox's private window.
  const refusal = `navigator.storage.getDirectory = () => Promise.reject(new DOMException("", "SecurityError"));`;
  await page.context().route("**/worker-*.js", async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({ contentType: "text/javascript", body: refusal + script });
  });
  await page.goto(server.url);
  await expectText(page, "fault", /private window/);
});
