import assert from "node:assert/strict";
import test from "node:test";
import { entryAt, exported, uuid } from "../core/log/backup/testing/logs.js";
import { eventually } from "../server/testing/eventually.js";
import { expectAccessible } from "./support/accessibility.js";
import { openJoinedApp } from "./support/app.js";
import { exportCsv, restoreCsv } from "./support/backup.js";
import { byId, expectCount, expectText, fill, join, tap } from "./support/steps.js";
import { tracesInBrowser, tracesOnServer } from "./support/stores.js";

const DRINK = "Oma Hildes Kräutertee";
const MESSAGE = "My kidneys worry me";
const NICKNAME = "Sprudelkim";

// Enough rows to fill many of the database's pages.
const LOG = exported(
  Array.from({ length: 600 }, (_, index) =>
    entryAt(index, "2027-01-06T08:00", { name: DRINK, drinkId: "custom-hilde", amountMl: 10 }),
  ),
);

const stored = (page) => page.evaluate(() => ({ ...localStorage }));
const sessionsOf = async (server) => (await server.dump()).sessions;

/** A user with data in every store, left in Settings. Gives the texts by which that data can be found. */
const openUsedApp = async (t, options) => {
  const { page, server } = await openJoinedApp(t, { joining: { chat: true }, ...options });
  await tap(page, "open-chat");
  await fill(page, "chat-input", MESSAGE);
  await tap(page, "chat-send");
  await eventually(async () => assert.equal((await server.dump()).messages.length, 1));
  await tap(page, "back");
  await tap(page, "open-workshops");
  await tap(page, "register");
  await fill(page, "nickname", NICKNAME);
  await tap(page, "confirm-registration");
  await byId(page, "own-seat").waitFor();
  await tap(page, "back");
  await tap(page, "open-settings");
  await tap(page, "open-language");
  await tap(page, "language-en");
  await restoreCsv(page, LOG);
  await exportCsv(page);

  const { "secret.token": token, "secret.deviceKey": deviceKey } = await stored(page);
  const [{ pseudonym }] = await sessionsOf(server);
  const traces = [DRINK, uuid(599), MESSAGE, NICKNAME, pseudonym, deviceKey, token];
  const found = [...(await tracesInBrowser(page, traces)), ...(await tracesOnServer(server, traces))].join();
  for (const trace of traces) assert.ok(found.includes(trace), `the search can find ${trace}`);
  return { page, server, traces, token };
};

const deleteAll = async (page) => {
  await tap(page, "delete-all");
  await tap(page, "delete-all-confirm");
  await byId(page, "programme-code").waitFor();
};

const expectNothingLeft = async ({ page, server, traces }) => {
  await eventually(async () => assert.deepEqual(await stored(page), {}));
  assert.deepEqual(await tracesInBrowser(page, traces), []);
  assert.deepEqual(await tracesOnServer(server, traces), []);
  const { sessions, threads, messages, seats } = await server.dump();
  assert.deepEqual([sessions, threads, messages, seats], [[], [], [], []]);
};

const expectEmptyLogbook = async (page) => {
  await expectText(page, "today-amount", "0 / 1,500 ml");
  await tap(page, "tab-logbook");
  await byId(page, "logbook-empty").waitFor();
  await expectCount(page, "entry-row", 0);
};

test("acceptance check 12: delete-all leaves nothing in any store, and the Logbook is empty after re-joining", async (t) => {
  const app = await openUsedApp(t, { serviceWorkers: "allow" });
  const { page } = app;
  await page.evaluate(() => navigator.serviceWorker.ready);
  await tap(page, "delete-all");
  await expectAccessible(page);
  await tap(page, "dialog-cancel");
  assert.notDeepEqual(await tracesInBrowser(page, [DRINK]), []);

  await deleteAll(page);
  await expectNothingLeft(app);
  await join(page);
  await expectEmptyLogbook(page);
});

test("acceptance check 12: offline, the token alone is kept until the server has erased the session", async (t) => {
  const app = await openUsedApp(t);
  const { page, server, traces, token } = app;
  await page.context().setOffline(true);
  await deleteAll(page);
  assert.deepEqual(await stored(page), { "secret.pendingErasures": JSON.stringify([{ token }]) });
  assert.deepEqual(await tracesInBrowser(page, traces), [`localStorage: ${token}`]);
  assert.equal((await sessionsOf(server)).length, 1);

  await page.context().setOffline(false);
  await expectNothingLeft(app);
  await join(page);
  await expectEmptyLogbook(page);
});

test("a session whose token never arrived is erased too, also after re-joining, and the new one stays", async (t) => {
  const { page, server } = await openJoinedApp(t);
  // The server opens the session, and the answer is held back.
  await page.route("**/sessions", (route) => void route.fetch(), { times: 1 });
  await page.route("**/sessions/current", (route) => route.abort());
  await tap(page, "open-settings");
  await tap(page, "consent-chat");
  await eventually(async () => assert.equal((await sessionsOf(server)).length, 1));
  const [old] = await sessionsOf(server);

  await deleteAll(page);
  await join(page, { chat: true });
  await eventually(async () => assert.equal((await sessionsOf(server)).length, 2));
  await page.unroute("**/sessions/current");
  await page.reload();

  await eventually(async () => assert.ok(!("secret.pendingErasures" in (await stored(page)))));
  const [{ id }, ...others] = await sessionsOf(server);
  assert.deepEqual(others, []);
  assert.notEqual(id, old.id);
});
