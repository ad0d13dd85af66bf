import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { tipFor } from "../../core/learning/tips.js";
import { onBothEngines } from "../testing/engines.js";
import { serverFor } from "../testing/forTest.js";

onBothEngines((newDatabase) => {
  it("gives the same device its session back under a new token, and a namesake nothing", async (t) => {
    const server = await serverFor(t, newDatabase);
    const identity = { deviceKey: randomUUID(), pseudonym: "Calm Otter" };
    const old = await server.newSession(identity);
    await server.book(old, "sugar", "Kim");
    const seenBy = (token) => server.request("GET", "/workshops", { token });

    assert.equal((await seenBy(await server.newSession(identity))).body[0].nickname, "Kim");
    assert.equal((await seenBy(old)).status, 401);
    assert.equal((await seenBy(await server.newSession({ pseudonym: "Calm Otter" }))).body[0].nickname, null);
  });

  it("answers a push registration with one tip a day for 60 days, the same as the app works out", async (t) => {
    const server = await serverFor(t, newDatabase, { time: "2027-03-01T23:30:00Z" });
    const token = await server.newSession();
    const isRegistered = async () => (await server.dump()).sessions[0].push_consent_at !== null;
    assert.equal(await isRegistered(), false);

    const { body: schedule } = await server.request("PUT", "/push/registration", {
      token,
      body: { lang: "en" },
    });
    assert.deepEqual([schedule[0].date, schedule.at(-1).date], ["2027-03-02", "2027-04-30"]);
    assert.equal(new Set(schedule.map(({ date }) => date)).size, 60);
    const { quizQuestions } = (await server.request("GET", "/content?code=DEMO&lang=en")).body;
    const tips = quizQuestions.map(({ tip }) => tip);
    for (const { date, tip } of schedule) assert.equal(tip, tipFor(date, tips));
    assert.equal(await isRegistered(), true);

    const { body: german } = await server.request("PUT", "/push/registration", {
      token,
      body: { from: "2027-03-01" },
    });
    assert.deepEqual(german[1], { date: "2027-03-02", tip: schedule[0].tip.replace("Tip", "Tipp") });

    assert.equal((await server.request("DELETE", "/push/registration", { token })).status, 204);
    assert.equal(await isRegistered(), false);
  });
});
