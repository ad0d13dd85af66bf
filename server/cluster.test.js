import assert from "node:assert/strict";
import { it } from "node:test";
import { onPostgres } from "./testing/engines.js";
import { eventually } from "./testing/eventually.js";
import { newEnv, processFor, serverFor } from "./testing/forTest.js";
import { queryOnce } from "./testing/postgres.js";
import { dumpDatabase, withDatabase } from "./testing/testServer.js";

onPostgres((newDatabase) => {
  it("lets processes that start together share chat, seats and erasure", async (t) => {
    const env = await newEnv(newDatabase);
    const servers = await Promise.all([processFor(t, env), processFor(t, env)]);
    const [left, right] = servers;
    const expert = await right.signInExpert(await withDatabase(env, ({ experts }) => experts.add("Kim")));
    const anna = await left.newParticipant();

    // At 8,000 bytes, this text would not fit into a notification.
    const body = "🍵".repeat(2000);
    await anna.say(anna.threadId, body);
    assert.equal((await expert.next("message")).body, body);
    await expert.say(anna.threadId, "Reply");
    assert.equal((await anna.next("message")).body, "Reply");

    const tokens = await Promise.all(Array.from({ length: 200 }, () => left.newSession()));
    const answers = await Promise.all(
      tokens.map((token, index) => servers[index % 2].book(token, "sugar", "Kim")),
    );
    assert.equal(answers.filter(({ status }) => status === 201).length, 10);
    assert.equal(answers.filter(({ status }) => status === 409).length, 190);

    await right.request("DELETE", "/chat/consent", { token: anna.token });
    assert.equal(await anna.closed, 4403);
    for (const server of servers) assert.doesNotMatch((await server.stop()).stdout, /failed/);
  });

  it("migrates once, and purges once, when several servers start in the same moment", async (t) => {
    const env = await newDatabase();
    const startFour = (time) => Promise.all([1, 2, 3, 4].map(() => serverFor(t, async () => env, { time })));

    const [first] = await startFour("2027-01-01");
    assert.equal((await queryOnce(env.DATABASE_URL, "select * from knex_migrations")).length, 1);
    for (const nickname of ["Anna", "Ben"]) await first.book(await first.newSession(), "sugar", nickname);

    const later = await startFour("2028-01-01");
    const { sessions, workshops } = await dumpDatabase(first.env);
    assert.deepEqual([sessions, workshops[0].registered], [[], 0]);
    assert.doesNotMatch(later.flatMap(({ logs }) => logs).join(""), /failed/);
  });

  it("recovers from losing its connections, and has clients fetch what they missed", async (t) => {
    const server = await serverFor(t, newDatabase);
    const code = await server.addExpert();
    const anna = await server.newParticipant();
    await anna.say(anna.threadId, "Before");

    await queryOnce(
      server.env.DATABASE_URL,
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()",
    );
    assert.equal(await anna.closed, 1012);
    await eventually(async () => assert.equal((await server.request("GET", "/health")).status, 200));

    const expert = await server.signInExpert(code);
    assert.equal(expert.queue[0].preview, "Before");
    await (await server.connect(anna.token)).say(anna.threadId, "After");
    assert.equal((await expert.next("message")).body, "After");
  });
});
