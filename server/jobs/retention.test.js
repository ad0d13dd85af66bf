import assert from "node:assert/strict";
import { it } from "node:test";
import { DAY_MS } from "../periods.js";
import { onBothEngines } from "../testing/engines.js";
import { serverFor } from "../testing/forTest.js";
import { WORKSHOP, writeYaml } from "../testing/smallContent.js";
import { withDatabase } from "../testing/testServer.js";

const START = Date.parse("2027-01-06T11:00:00Z");
const onDay = (days) => START + days * DAY_MS;

const restartAt = async (server, time) => {
  await server.stop();
  server.setTime(time);
  await server.start();
  return server.dump();
};

onBothEngines((newDatabase) => {
  it("deletes a thread 30 days after its last message, from either side", async (t) => {
    const server = await serverFor(t, newDatabase, { time: START });
    const anna = await server.newParticipant();
    await anna.say(anna.threadId, "Question");
    server.setTime(onDay(10));
    await (await server.signInExpert(await server.addExpert())).say(anna.threadId, "Reply");

    assert.equal((await restartAt(server, onDay(40) - 1)).messages.length, 2);
    const { threads, messages, sessions } = await restartAt(server, onDay(40));
    assert.deepEqual([threads, messages, sessions.length], [[], [], 1]);

    const again = await server.connect(anna.token);
    assert.equal((await again.say(anna.threadId, "New question")).seq, 3);
  });

  it("erases a session after 180 days without use, with its seat", async (t) => {
    const server = await serverFor(t, newDatabase, { time: START });
    const [idle, active] = [await server.newSession(), await server.newSession()];
    await server.book(idle, "sugar", "Idle");
    const list = (token) => server.request("GET", "/workshops", { token });
    server.setTime(onDay(179));
    await list(active);

    server.setTime(onDay(180));
    assert.equal((await list(idle)).status, 401);
    const { sessions, seats } = await restartAt(server, onDay(180));
    assert.deepEqual([sessions.length, seats], [1, []]);
    assert.equal((await list(active)).body[0].registered, 0);
  });

  it("works through more than one batch", async (t) => {
    const server = await serverFor(t, newDatabase, { time: START });
    const rows = Array.from({ length: 250 }, (_, index) => String(index)).map((id) => ({
      id,
      device_key_hash: id,
      token_hash: id,
      pseudonym: id,
      last_used_at: START,
    }));
    await withDatabase(server.env, (models, db) => db("sessions").insert(rows));
    assert.deepEqual((await restartAt(server, onDay(180))).sessions, []);
  });

  it("deletes nicknames 30 days after the workshop, counted from its postponed start", async (t) => {
    const workshops = [{ ...WORKSHOP, date: "2027-01-07" }];
    const server = await serverFor(t, newDatabase, { time: START, content: { workshops } });
    await server.book(await server.newSession(), "sugar", "Kim");
    writeYaml(server.env.CONTENT_DIR, "workshops.yaml", [{ ...WORKSHOP, date: "2027-02-25" }]);

    assert.equal((await restartAt(server, onDay(45))).seats.length, 1);
    assert.equal((await restartAt(server, onDay(80) - 1)).seats.length, 1);
    const { seats, workshops: counts } = await restartAt(server, onDay(80));
    assert.deepEqual([seats, counts], [[], []]);
  });
});
