import assert from "node:assert/strict";
import { after, before } from "node:test";
import { startTestServer } from "../../server/testing/testServer.js";
import { launchBrowser, newDevice, NOW } from "./browser.js";
import { join } from "./steps.js";

let browser;
before(async () => {
  browser = await launchBrowser();
});
after(() => browser.close());

/**
 * Opens the web build against the real server, both on a fake clock, and gives { page, server, requests }.
 * Options: `server` to share one, `env` for a new one, `time`, and those of newDevice. The test fails on any
 * uncaught error in the page (unless `expectsErrors`) and on any request to another origin.
 */
export const openApp = async (t, { server, env, time = NOW, expectsErrors, ...device } = {}) => {
  const ownServer = server ? null : await startTestServer({ env, time });
  server ??= ownServer;
  const page = await newDevice(browser, { time, ...device });
  const requests = [];
  const errors = [];
  page.context().on("request", (request) => requests.push(request));
  page.on("pageerror", (error) => errors.push(error.stack ?? String(error)));
  t.after(async () => {
    await page.context().close();
    await ownServer?.stop();
    const foreign = requests
      .map((request) => request.url())
      .filter((url) => /^(http|ws)/.test(url) && !url.startsWith(server.url));
    assert.deepEqual(foreign, []);
    if (!expectsErrors) assert.deepEqual(errors, []);
  });
  await page.goto(server.url);
  return { page, server, requests };
};

/** Like openApp, and goes through onboarding. `joining` holds the options of the join step. */
export const openJoinedApp = async (t, { joining, ...options } = {}) => {
  const app = await openApp(t, options);
  await join(app.page, joining);
  return app;
};
