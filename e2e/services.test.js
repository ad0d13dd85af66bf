import assert from "node:assert/strict";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { eventually } from "../server/testing/eventually.js";
import { smallContent, WORKSHOP, writeYaml } from "../server/testing/smallContent.js";
import { expectAccessible } from "./support/accessibility.js";
import { openJoinedApp } from "./support/app.js";
import { byId, expectCount, expectShown, expectText, fill, tap, press } from "./support/steps.js";

const listed = async (server) => (await server.request("GET", "/workshops?lang=en")).body;

test("acceptance check 10: with 10 of 10 seats taken the register button is disabled", async (t) => {
  const { page, server } = await openJoinedApp(t);
  const workshops = await listed(server);
  const index = workshops.findIndex(({ capacity }) => capacity === 10);
  const book = async () => server.book(await server.newSession(), workshops[index].id, "Sam");
  const card = byId(page, "workshop").nth(index);
  for (let seat = 0; seat < 9; seat++) await book();

  await tap(page, "open-workshops");
  await card.getByText("1 of 10 seats free").waitFor();
  assert.equal((await server.dump()).sessions.length, 9, "looking opens no session");
  await press(card.getByTestId("register"));
  await fill(page, "nickname", "Kim");
  await book();
  await tap(page, "confirm-registration");
  await expectShown(page, "Someone has just taken the last seat.");
  await card.getByText("Fully booked").waitFor();
  assert.ok(await card.getByTestId("register").isDisabled());

  await page.reload();
  await tap(page, "open-workshops");
  await card.getByText("Fully booked").waitFor();
  assert.ok(await card.getByTestId("register").isDisabled());
  await expectAccessible(page);
});

test("a seat can be given up until the start, and its link outlasts the start", async (t) => {
  const { page, server } = await openJoinedApp(t);
  const [{ capacity, startsAt }] = await listed(server);
  const register = async () => {
    await fill(page, "nickname", "Jörg/2");
    await tap(page, "confirm-registration");
    await expectText(page, "own-seat", /registered as Jörg\/2/);
    await expectText(page, "free-seats", `${capacity - 1} of ${capacity} seats free`);
  };

  await tap(page, "open-workshops");
  await tap(page, "register");
  await tap(page, "confirm-registration");
  await expectShown(page, "Please enter a nickname.");
  await expectCount(page, "workshop-link", 0);
  await expectAccessible(page);
  await register();
  await tap(page, "cancel-registration");
  await tap(page, "confirm-cancel");
  await expectText(page, "free-seats", `${capacity} of ${capacity} seats free`);
  assert.deepEqual((await server.dump()).seats, []);

  await tap(page, "register");
  await register();
  await page.context().setOffline(true);
  await expectText(page, "no-connection", /No connection/);
  assert.ok(await byId(page, "register").first().isDisabled());
  assert.ok(await byId(page, "cancel-registration").isDisabled());
  await page.context().setOffline(false);

  server.setTime(startsAt);
  await page.clock.setSystemTime(new Date(startsAt));
  await page.reload();
  await tap(page, "open-workshops");
  await byId(page, "register").first().waitFor();
  await expectText(page, "workshop", /has started/);
  await expectCount(page, "cancel-registration", 0);
  await tap(page, "workshop-link");
  await expectText(page, "link-address", /^https:/);
});

test("feedback waits offline, counts once when an answer is lost, and is not held up by a refusal", async (t) => {
  const { page, server } = await openJoinedApp(t);
  const texts = async () => (await server.dump()).feedback.map(({ text }) => text);
  const longest = "💧".repeat(1000);

  await tap(page, "open-feedback");
  await page.context().setOffline(true);
  await fill(page, "feedback-text", `${longest}!`);
  await tap(page, "send-feedback");
  await expectShown(page, "Please choose from 1");
  await expectShown(page, "Please shorten the text to 1,000 characters.");
  await expectAccessible(page);
  for (const text of ["refused", longest]) {
    await tap(page, "rating-4");
    await fill(page, "feedback-text", text);
    await tap(page, "send-feedback");
    await expectText(page, "feedback-outcome", /No connection/);
    await tap(page, "feedback-done");
    await tap(page, "open-feedback");
  }
  assert.deepEqual(await texts(), []);

  let tries = 0;
  await page.route("**/feedback", async (route) => {
    if (route.request().postDataJSON().text === "refused") return route.continue({ postData: "{}" });
    const response = await route.fetch();
    await (++tries === 1 ? route.abort() : route.fulfill({ response }));
  });
  await page.context().setOffline(false);
  await expectText(page, "feedback-item", /4 out of 5 · Sent/);
  await expectShown(page, "Not accepted");
  await expectAccessible(page);
  assert.equal(tries, 2);
  assert.deepEqual(await texts(), [longest]);
});

for (const locale of ["en-GB", "de-DE"]) {
  const said = (en, de) => (locale === "de-DE" ? de : en);

  test(`a booking outlives lost answers and follows the editor's changes (${locale})`, async (t) => {
    const sugar = { ...WORKSHOP, date: "2028-06-14" };
    const sleep = { ...WORKSHOP, id: "sleep", topic: { de: "Schlaf", en: "Sleep" }, date: "2028-07-01" };
    const env = { CONTENT_DIR: smallContent({ workshops: [sugar, sleep] }) };
    const { page, server } = await openJoinedApp(t, { env, locale });
    let capacity = WORKSHOP.capacity;
    const edit = async (...workshops) => {
      capacity += 1;
      writeYaml(
        env.CONTENT_DIR,
        "workshops.yaml",
        workshops.map((workshop) => ({ ...workshop, capacity })),
      );
      await eventually(async () => assert.equal((await listed(server)).at(-1).capacity, capacity));
    };
    const book = async () => {
      await tap(page, "register");
      await fill(page, "nickname", "Kim");
      await tap(page, "confirm-registration");
    };

    await tap(page, "open-workshops");
    await expectText(page, "workshop", said(/14 Jun 2028, 12:00/, /14\. Juni 2028, 12:00/));
    await page.route("**/registrations?*", (route) => route.fetch().then(() => route.abort()));
    await book();
    await expectShown(page, said("Your seat is booked.", "Dein Platz ist gebucht."));
    await expectCount(page, "booking-failure", 0);

    // With the list out of reach too, the app says that it cannot know yet.
    await page.route("**/workshops?*", (route) => route.abort());
    await book();
    await expectText(page, "booking-failure", said(/No answer came/, /Es kam keine Antwort/));
    await page.unrouteAll();
    await tap(page, "reload-workshops");
    await expectCount(page, "own-seat", 2);
    await expectCount(page, "booking-failure", 0);

    const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "workshop-calendar")]);
    assert.match(
      await text(await download.createReadStream()),
      /DTSTART:20280614T100000Z.*SUMMARY:Workshop\r/s,
    );
    await expectAccessible(page);

    await page.reload();
    await expectText(
      page,
      "open-workshops",
      said(/Booked: Sugar .*2028, 12:00/, /Gebucht: Zucker .*2028, 12:00/),
    );
    await page.context().setOffline(true);
    await tap(page, "open-workshops");
    await expectText(page, "free-seats", said("No connection", "Keine Verbindung"));
    await expectCount(page, "own-seat", 2);
    await expectAccessible(page);
    await page.context().setOffline(false);

    const moved = { ...sugar, date: "2027-01-06", time: "11:00" };
    await edit(moved);
    await page.reload();
    await expectText(
      page,
      "open-workshops",
      said(/Moved: Sugar .*2027, 11:00/, /Verschoben: Zucker .*2027, 11:00/),
    );
    await byId(page, "open-workshops").scrollIntoViewIfNeeded();
    await expectAccessible(page);
    await tap(page, "open-workshops");
    await expectText(page, "workshop-change", /2027, 11:00.*2028, 12:00/);
    await expectShown(page, said(/Sleep.*has been cancelled/, /Schlaf.*fällt aus/));
    await expectAccessible(page);
    for (const left of [1, 0]) {
      await tap(page, "dismiss-change");
      await expectCount(page, "workshop-change", left);
    }

    server.setTime("2027-01-06T11:05:00+01:00");
    await edit({ ...moved, link: "https://workshops.example/new" }, { ...sleep, id: "other" });
    await tap(page, "workshop-link");
    await expectText(page, "link-address", "https://workshops.example/new");
  });
}
