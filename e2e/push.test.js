import assert from "node:assert/strict";
import { test } from "node:test";
import { eventually } from "../server/testing/eventually.js";
import { expectAccessible } from "./support/accessibility.js";
import { jumpTo, openWithNotifications, shownOn } from "./support/notifications.js";
import { byId, expectCount, expectShown, expectText, fill, join, tap } from "./support/steps.js";

const expectNext = (page, dayAndTime) =>
  page.waitForFunction(
    (at) => JSON.parse(localStorage.getItem("push"))?.booked.find((next) => next.at > Date.now())?.at === at,
    Date.parse(`2027-01-${dayAndTime}:00+01:00`),
  );

const expectRegistered = (server, isRegistered) =>
  eventually(async () => {
    const { sessions } = await server.dump();
    assert.deepEqual(
      sessions.map((session) => session.push_consent_at !== null),
      [isRegistered],
    );
  });

test("acceptance check 7: no push in two days without consent; with consent, the next one arrives", async (t) => {
  const { page, server } = await openWithNotifications(t, "granted");
  await join(page);
  await jumpTo(page, "07T10:00");
  await jumpTo(page, "08T10:00");
  await tap(page, "open-settings");
  await expectShown(page, "notifications show only while this page is open");
  assert.deepEqual(await shownOn(page), []);
  assert.deepEqual((await server.dump()).sessions, []);

  await tap(page, "consent-push");
  await expectRegistered(server, true);
  await expectNext(page, "09T10:00");
  await expectAccessible(page);
  await jumpTo(page, "09T10:00");
  await page.waitForFunction(() => window.shown.length > 0);
  const [{ title, body }] = await shownOn(page);
  assert.equal(title, "Your daily quiz");

  await fill(page, "push-time", "15:00");
  await expectNext(page, "10T15:00");
  await jumpTo(page, "09T15:00");
  await page.evaluate(() => window.shown[0].onclick());
  await expectText(page, "daily-tip", body.replace(/\s+/g, " "));
  await tap(page, "back");

  await page.context().setOffline(true);
  await tap(page, "consent-push");
  await expectCount(page, "push-time", 0);
  await jumpTo(page, "10T15:00");
  await page.context().setOffline(false);
  await expectRegistered(server, false);
  assert.equal((await shownOn(page)).length, 1);
});

test("a denied permission shows the hint on Consent and in Settings, and registers nothing", async (t) => {
  const { page, server } = await openWithNotifications(t, "denied");
  await fill(page, "programme-code", "DEMO");
  await tap(page, "join");
  await tap(page, "consent-push");
  await expectText(page, "push-denied", /Allow them in the site settings/);
  await expectAccessible(page);
  await tap(page, "consent-continue");
  await tap(page, "open-settings");
  await byId(page, "push-denied").waitFor();
  assert.deepEqual((await server.dump()).sessions, []);

  await page.evaluate(() => sessionStorage.setItem("permission", "granted"));
  await tap(page, "push-remedy");
  await expectRegistered(server, true);
  await expectCount(page, "push-denied", 0);
});

test("with a service worker, it shows the notifications and passes on a tap, and a button once", async (t) => {
  const { page } = await openWithNotifications(t, "granted", { serviceWorkers: "allow" });
  await join(page, { push: true });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await expectNext(page, "07T10:00");
  await jumpTo(page, "07T10:00");
  await page.waitForFunction(() => window.shown[0]?.isFromWorker);

  const [worker] = page.context().serviceWorkers();
  const click = ({ data }, action) =>
    worker.evaluate(
      ([data, action]) => {
        const members = {
          notification: { data, close() {} },
          action,
          waitUntil: (work) => work.catch(() => {}),
        };
        self.dispatchEvent(Object.assign(new Event("notificationclick"), members));
      },
      [data, action],
    );
  await click((await shownOn(page))[0], "");
  await byId(page, "daily-tip").waitFor();

  for (const id of [
    "back",
    "tab-training",
    "view-plan",
    "reminders",
    "propose-plan",
    "take-plan",
    "tab-home",
  ])
    await tap(page, id);
  // The tips make room for the reminders.
  await page.waitForFunction(() => JSON.parse(localStorage.getItem("push")).booked.length <= 30);
  await jumpTo(page, "07T12:30");
  await page.waitForFunction(() => window.shown.length === 2);
  const [, reminder] = await shownOn(page);
  assert.equal(reminder.actions[0].title, "Drank it");
  await click(reminder, reminder.actions[0].action);
  await click(reminder, reminder.actions[0].action);
  await expectText(page, "today-amount", /^250/);
  await tap(page, "undo");
  await expectText(page, "today-amount", /^0/);
});
