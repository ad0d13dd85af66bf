import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { closeSync, existsSync, openSync } from "node:fs";
import path from "node:path";
import { text } from "node:stream/consumers";
import { it } from "node:test";
import Database from "better-sqlite3";
import { openDatabase } from "./database/openDatabase.js";
import { onBothEngines, onSqlite } from "./testing/engines.js";
import { eventually } from "./testing/eventually.js";
import { newEnv, processFor, serverFor } from "./testing/forTest.js";
import { runAdmin } from "./testing/processes.js";
import { seedSessions, seedThreads } from "./testing/seed.js";
import { tempDir } from "./testing/tempDir.js";
import { bytesOnDisk, withDatabase } from "./testing/testServer.js";

const FULL_DISK = "/dev/full";

const otherConnection = (t, { DATA_DIR }) => {
  const sqlite = new Database(path.join(DATA_DIR, "server.sqlite"));
  t.after(() => sqlite.close());
  return sqlite;
};

it("drops log lines when their disk is full, and goes on", { skip: !existsSync(FULL_DISK) }, async () => {
  const script = `
    import { setTimeout as sleep } from "node:timers/promises";
    import { createLogger } from ${JSON.stringify(import.meta.resolve("./logging.js"))};
    const logger = createLogger("info");
    for (let line = 0; line < 20; line += 1) await sleep(1, logger.info("x".repeat(5000)));
    console.error("still running");`;
  const stdout = openSync(FULL_DISK, "w");
  const options = { stdio: ["ignore", stdout, "pipe"], timeout: 30_000, killSignal: "SIGKILL" };
  const child = spawn(process.execPath, ["--input-type=module", "-e", script], options);
  closeSync(stdout);
  const [stderr, [status]] = await Promise.all([text(child.stderr), once(child, "close")]);
  assert.deepEqual([stderr, status], ["still running\n", 0]);
});

it("passes the write check again once a full database has room", async (t) => {
  const { db, checkWritable, close } = await openDatabase({ dataDir: tempDir() });
  t.after(close);
  await db.raw("pragma max_page_count = 1");
  await assert.rejects(checkWritable(), { code: "SQLITE_FULL" });
  await db.raw("pragma max_page_count = 1000");
  await checkWritable();
});

onBothEngines((newDatabase) => {
  it("runs an admin command that only reads while another process holds the write lock", async () => {
    const env = await newEnv(newDatabase);
    const database = await openDatabase({ dataDir: env.DATA_DIR, databaseUrl: env.DATABASE_URL });
    const commands = ["expert list", "workshop list", "feedback export"];
    const runs = await database
      .exclusively(() => Promise.all(commands.map((line) => runAdmin(env, ...line.split(" ")))))
      .finally(database.close);
    for (const { status, stderr } of runs) assert.equal(status, 0, stderr);
  });
});

onSqlite((newDatabase) => {
  it("says at /health that the database cannot grow", async (t) => {
    const server = await processFor(t, await newEnv(newDatabase), { maxFileBlocks: 1000 });
    assert.equal((await server.request("GET", "/health")).status, 200);
    const feedback = { body: { rating: 3, text: "ü".repeat(1000) } };
    await eventually(async () =>
      assert.equal((await server.request("POST", "/feedback", feedback)).status, 500),
    );

    const { status, body } = await server.request("GET", "/health");
    assert.deepEqual([status, body.error], [503, "databaseNotWritable"]);
    assert.equal((await server.request("GET", "/content?code=DEMO")).status, 200);
  });

  it("does not wait for another reader on delete-all, and wipes the text once that reader is done", async (t) => {
    const server = await serverFor(t, newDatabase);
    const participants = await Promise.all(Array.from({ length: 8 }, () => server.newParticipant()));
    for (const { say, threadId } of participants) await say(threadId, "Private question");
    const reader = otherConnection(t, server.env).exec("BEGIN; SELECT * FROM messages");

    // Waiting for the reader would take five seconds each time.
    const tooLate = AbortSignal.timeout(30_000);
    for (const { token } of participants) {
      assert.equal((await server.request("DELETE", "/sessions/current", { token })).status, 204);
      tooLate.throwIfAborted();
    }
    reader.exec("COMMIT");
    await eventually(() => assert.doesNotMatch(bytesOnDisk(server), /Private question/));
  });

  it("closes sockets that ask for history and never read, and outlives them on a small heap", async (t) => {
    const env = await newEnv(newDatabase);
    const sessions = await withDatabase(env, async (models, db) => {
      const seeded = await seedSessions(db, 4);
      await seedThreads(db, seeded, 200);
      await db("messages").update({ body: "€".repeat(2000) });
      return seeded;
    });
    const server = await processFor(t, { ...env, NODE_OPTIONS: "--max-old-space-size=128" });
    const connect = async ({ token, threadId }) => ({ ...(await server.connect(token)), threadId });
    const readers = await Promise.all(sessions.flatMap((session) => Array(10).fill(session)).map(connect));
    const stall = ({ socket, send, closed, threadId }) => {
      socket.pause();
      for (let asked = 0; asked < 10; asked += 1) send({ type: "history", threadId });
      // Unasked pongs satisfy the heartbeat, and writing is how a paused socket learns that it was closed.
      const pongs = setInterval(() => socket.pong(), 100);
      return closed.finally(() => clearInterval(pongs));
    };
    // A busy server finds all the requests waiting at once.
    process.kill(server.pid, "SIGSTOP");
    const closings = readers.map(stall);
    process.kill(server.pid, "SIGCONT");
    await Promise.all(closings);

    const [{ token, threadId }] = sessions;
    assert.equal((await (await server.connect(token)).history(threadId)).messages.length, 200);
  });
});
