import assert from "node:assert/strict";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { it } from "node:test";
import { fileURLToPath } from "node:url";
import { onBothEngines } from "../testing/engines.js";
import { newEnv, serverFor } from "../testing/forTest.js";
import { tempDir } from "../testing/tempDir.js";
import { dumpDatabase, withDatabase } from "../testing/testServer.js";

const directory = fileURLToPath(new URL("../migrations", import.meta.url));

onBothEngines((newDatabase) => {
  it("keeps every row across a restart", async (t) => {
    const server = await serverFor(t, newDatabase);
    const anna = await server.newParticipant();
    await anna.say(anna.threadId, "Question");
    await server.book(anna.token, "sugar", "Kim");
    await server.request("POST", "/feedback", { body: { rating: 5 } });
    await server.addExpert();
    const before = await server.dump();
    for (const [table, rows] of Object.entries(before)) assert.equal(rows.length, 1, table);

    await server.stop();
    await server.start();
    assert.deepEqual(await server.dump(), before);
  });

  it("migrates down to nothing and up again", async () => {
    const env = await newEnv(newDatabase);
    const fresh = await dumpDatabase(env);
    await withDatabase(env, async (models, db) => {
      await db.migrate.rollback({ directory }, true);
      for (const table of Object.keys(fresh)) assert.equal(await db.schema.hasTable(table), false);
    });
    assert.deepEqual(await dumpDatabase(env), fresh);
  });

  it("undoes a failed migration as a whole", async () => {
    const env = await newEnv(newDatabase);
    await withDatabase(env, async (models, db) => {
      await db.migrate.rollback({ directory }, true);
      await db.schema.createTable("feedback", (table) => table.text("in_the_way"));
    });
    // A half-done migration would fail on its first table the second time.
    for (const attempt of ["first", "second"]) {
      await assert.rejects(dumpDatabase(env), /Cannot open .*feedback. already exists/s, attempt);
    }
  });

  it("refuses a database from a newer version", async () => {
    const env = await newEnv(newDatabase);
    await withDatabase(env, (models, db) =>
      db("knex_migrations").insert({ name: "999_future.js", batch: 2 }),
    );
    await assert.rejects(dumpDatabase(env), /Cannot open .*999_future\.js/);
  });
});

it("leaves a damaged SQLite file as it is", async () => {
  const env = { DATA_DIR: tempDir() };
  const file = path.join(env.DATA_DIR, "server.sqlite");
  writeFileSync(file, "Not a database, but somebody's data.");
  await assert.rejects(dumpDatabase(env), /Cannot open .*server\.sqlite: file is not a database/);
  assert.equal(readFileSync(file, "utf8"), "Not a database, but somebody's data.");
});
