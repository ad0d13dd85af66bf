import assert from "node:assert/strict";
import { it } from "node:test";
import { onBothEngines, onSqlite } from "./testing/engines.js";
import { newEnv, processFor } from "./testing/forTest.js";
import { runServerToEnd } from "./testing/processes.js";
import { tempDir } from "./testing/tempDir.js";
import { dumpDatabase } from "./testing/testServer.js";

const idsOf = (items) => items.map(({ id }) => id);

/** Participants who each have many messages on their way, the first of them acked. */
const busyParticipants = async (server) => {
  const participants = await Promise.all(Array.from({ length: 5 }, () => server.newParticipant()));
  for (const { send, threadId } of participants) {
    for (let index = 0; index < 100; index += 1)
      send({ type: "send", id: `${threadId}-${index}`, threadId, body: "Hi" });
  }
  await Promise.all(participants.map(({ next }) => next("ack")));
  return participants;
};

const ackedIds = (participants) =>
  idsOf(participants.flatMap(({ received }) => received.filter(({ type }) => type === "ack")));

onBothEngines((newDatabase) => {
  it("loses no acked message when it is killed", async (t) => {
    const env = await newEnv(newDatabase);
    const server = await processFor(t, env);
    const participants = await busyParticipants(server);
    await server.stop("SIGKILL");
    await Promise.all(participants.map(({ closed }) => closed));

    const restarted = await processFor(t, env);
    for (const participant of participants) {
      const { messages } = await (await restarted.connect(participant.token)).history(participant.threadId);
      const acked = ackedIds([participant]);
      assert.deepEqual(idsOf(messages).slice(0, acked.length), acked);
    }
  });

  it("stops gracefully: acks what it has stored, says goodbye and writes its log", async (t) => {
    const env = await newEnv(newDatabase);
    const server = await processFor(t, env);
    const participants = await busyParticipants(server);

    const { status, stdout, stderr } = await server.stop("SIGTERM");
    assert.deepEqual([status, stderr], [0, ""]);
    assert.equal(stdout.match(/"route":"\/chat\/consent"/g).length, participants.length);
    for (const { closed } of participants) assert.equal(await closed, 1001);
    assert.deepEqual(idsOf((await dumpDatabase(env)).messages).sort(), ackedIds(participants).sort());
  });
});

onSqlite((newDatabase) => {
  it("prints how to begin, and gives one clear line for each reason that it cannot start", async (t) => {
    const env = await newEnv(newDatabase);
    const server = await processFor(t, env);
    assert.match(
      server.output.stdout,
      /at http:\/\/127\.0\.0\.1:\d+\nSample programme code: DEMO\n.*expert add NAME/,
    );

    const faults = [
      [{ PORT: new URL(server.url).port }, /^Port \d+ is already in use.*\n$/],
      [{ PORT: "eighty" }, /^PORT must be a number.*\n$/],
      [
        { DATABASE_URL: `postgres://me:hunter2@localhost/db?host=${tempDir()}` },
        /^Cannot open .*DATABASE_URL.*\n$/,
      ],
      [{ CONTENT_DIR: tempDir() }, /^The content in .* has errors/],
    ];
    const failsWith = async ([changes, message]) => {
      const { status, stderr } = await runServerToEnd({ ...env, PORT: "0", DATA_DIR: tempDir(), ...changes });
      assert.equal(status, 1);
      assert.match(stderr, message);
      assert.doesNotMatch(stderr, /hunter2|node_modules/);
    };
    await Promise.all(faults.map(failsWith));
  });
});
