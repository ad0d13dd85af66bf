import assert from "node:assert/strict";
import { it } from "node:test";
import { onBothEngines } from "../testing/engines.js";
import { eventually } from "../testing/eventually.js";
import { serverFor } from "../testing/forTest.js";
import { WORKSHOP, writeYaml } from "../testing/smallContent.js";

const STARTS_AT = "2099-03-10T11:00:00.000Z";

const firstWorkshop = async (server, token) =>
  (await server.request("GET", "/workshops?lang=en", { token })).body[0];

onBothEngines((newDatabase) => {
  it("shows the nickname and the link only to the session that holds the seat", async (t) => {
    const server = await serverFor(t, newDatabase);
    const [anna, ben] = [await server.newSession(), await server.newSession()];
    const booked = await server.book(anna, "sugar", " Kim ");
    assert.deepEqual([booked.status, booked.body.topic, booked.body.link], [201, "Zucker", WORKSHOP.link]);

    const open = {
      id: "sugar",
      topic: "Sugar",
      startsAt: STARTS_AT,
      capacity: 10,
      registered: 1,
      joinInfo: "By video",
    };
    assert.deepEqual(await firstWorkshop(server, anna), { ...open, nickname: "Kim", link: WORKSHOP.link });
    assert.deepEqual(await firstWorkshop(server, ben), { ...open, nickname: null, link: null });
    assert.deepEqual(await firstWorkshop(server), { ...open, nickname: null, link: null });
  });

  it("gives exactly 10 of 200 simultaneous bookings a seat", async (t) => {
    const server = await serverFor(t, newDatabase);
    const tokens = await Promise.all(Array.from({ length: 200 }, () => server.newSession()));
    const answers = await Promise.all(tokens.map((token) => server.book(token, "sugar", "Kim")));

    const winners = tokens.filter((token, index) => answers[index].status === 201);
    assert.equal(winners.length, 10);
    assert.equal(
      answers.filter(({ status, body }) => status === 409 && body.error === "workshopFull").length,
      190,
    );
    assert.equal((await server.dump()).seats.length, 10);
    assert.equal((await firstWorkshop(server)).registered, 10);

    assert.equal((await server.book(winners[0], "sugar", "Kim")).status, 200);
    await server.cancel(winners[0], "sugar", "Kim");
    assert.equal((await server.book(await server.newSession(), "sugar", "Late")).status, 201);
  });

  it("counts one seat a session, however often it books or cancels at once", async (t) => {
    const server = await serverFor(t, newDatabase);
    await server.book(await server.newSession(), "sugar", "Other");
    const token = await server.newSession();
    const fiveTimes = (act) => Promise.all(Array.from({ length: 5 }, () => act(token, "sugar", "Kö/%?# 🍵")));

    assert.deepEqual(
      (await fiveTimes(server.book)).map(({ status }) => status).sort(),
      [200, 200, 200, 200, 201],
    );
    assert.equal((await firstWorkshop(server)).registered, 2);
    await fiveTimes(server.cancel);
    assert.equal((await firstWorkshop(server)).registered, 1);
  });

  it("lets nobody cancel another's seat, even under the same nickname", async (t) => {
    const server = await serverFor(t, newDatabase);
    const [anna, ben] = [await server.newSession(), await server.newSession()];
    await server.book(anna, "sugar", "Kim");

    assert.equal((await server.cancel(ben, "sugar", "Kim")).body.error, "notRegistered");
    assert.equal((await server.cancel(undefined, "sugar", "Kim")).status, 401);
    await server.book(ben, "sugar", "Kim");
    assert.equal((await server.cancel(ben, "sugar", "Kim")).status, 204);
    assert.equal((await server.cancel(ben, "sugar", "Kim")).status, 404);

    const { nickname, registered } = await firstWorkshop(server, anna);
    assert.deepEqual([nickname, registered], ["Kim", 1]);
  });

  it("allows cancelling up to the start", async (t) => {
    const server = await serverFor(t, newDatabase, { time: Date.parse(STARTS_AT) - 1 });
    const [anna, ben] = [await server.newSession(), await server.newSession()];
    await server.book(anna, "sugar", "Anna");
    await server.book(ben, "sugar", "Ben");
    assert.equal((await server.cancel(anna, "sugar", "Anna")).status, 204);

    server.setTime(STARTS_AT);
    const { status, body } = await server.cancel(ben, "sugar", "Ben");
    assert.deepEqual([status, body.error], [409, "workshopStarted"]);
    assert.equal((await server.book(anna, "sugar", "Anna")).body.error, "unknownWorkshop");
    assert.equal(await firstWorkshop(server), undefined);
  });

  it("adds one's own started workshops on request, with the current link, until they are removed", async (t) => {
    const series = { ...WORKSHOP, id: "desk", date: undefined, every: "Tuesday", time: "11:45" };
    const content = { workshops: [WORKSHOP, series] };
    const server = await serverFor(t, newDatabase, { content, time: "2099-03-09T12:00Z" });
    const [anna, ben] = [await server.newSession(), await server.newSession()];
    for (const id of ["sugar", "desk-2099-03-10"]) await server.book(anna, id, "Anna");
    server.setTime(STARTS_AT);
    const started = async (token, query = "?started=own") =>
      (await server.request("GET", `/workshops${query}`, { token })).body
        .filter(({ startsAt }) => startsAt <= STARTS_AT)
        .map(({ id, link }) => `${id} ${link}`);

    assert.deepEqual(await started(anna), [`desk-2099-03-10 ${WORKSHOP.link}`, `sugar ${WORKSHOP.link}`]);
    assert.deepEqual([await started(ben), await started(), await started(anna, "")], [[], [], []]);

    const link = "https://workshops.example/new";
    writeYaml(server.env.CONTENT_DIR, "workshops.yaml", [
      { ...WORKSHOP, link },
      { ...series, except: ["2099-03-10"] },
    ]);
    await eventually(async () => assert.deepEqual(await started(anna), [`sugar ${link}`]));
  });

  it("keeps the seats when an editor changes the workshop", async (t) => {
    const server = await serverFor(t, newDatabase);
    await server.book(await server.newSession(), "sugar", "Anna");
    writeYaml(server.env.CONTENT_DIR, "workshops.yaml", [{ ...WORKSHOP, time: "15:00", capacity: 1 }]);

    await eventually(async () => assert.equal((await firstWorkshop(server)).capacity, 1));
    assert.equal((await firstWorkshop(server)).registered, 1);
    assert.equal((await server.book(await server.newSession(), "sugar", "Ben")).status, 409);
  });
});
