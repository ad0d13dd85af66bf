import { randomBytes } from "node:crypto";
import { fileURLToPath } from "node:url";
import knex from "knex";
import { OperatorError } from "../errors.js";

const MIGRATIONS = { directory: fileURLToPath(new URL("../migrations", import.meta.url)) };

// Knex would print to the console; its errors reach the caller anyway.
const SILENT = { warn: () => {}, error: () => {}, deprecate: () => {}, debug: () => {} };

const WRITE_CHECK_HOLDS_MS = 10_000;
// More than any request writes, so that the check never fits where a request does not.
const WRITE_CHECK_BYTES = 64 * 1024;

// Only reads, so that opening a migrated database takes no lock. Knex's own list would create a missing table.
const isMigrated = async (db) => {
  if (!(await db.schema.hasTable("knex_migrations"))) return false;
  const [, pending] = await db.migrate.list(MIGRATIONS);
  return pending.length === 0;
};

/** Returns a function that rejects while the database cannot grow. A pass holds until any query fails. */
const createWriteCheck = (db, exclusively) => {
  let holdsUntil = 0;
  let running = null;
  db.on("query-error", () => (holdsUntil = 0));

  const check = async () => {
    // A new table, since PostgreSQL would find room in an old one on a full disk.
    await exclusively(async (trx) => {
      await trx.schema.createTable("write_check", (table) => table.binary("filler"));
      await trx("write_check").insert({ filler: randomBytes(WRITE_CHECK_BYTES) });
      await trx.schema.dropTable("write_check");
    });
    holdsUntil = performance.now() + WRITE_CHECK_HOLDS_MS;
  };
  return async () => {
    if (performance.now() > holdsUntil) await (running ??= check().finally(() => (running = null)));
  };
};

/**
 * Opens and migrates the database. Everything in which SQLite and PostgreSQL differ sits in the engine:
 * { label, config, takeLock(trx), publish(trx, event), subscribe(handlers), wipeDeleted(db) }.
 */
export const openDatabase = async ({ dataDir, databaseUrl }) => {
  const engine = databaseUrl
    ? (await import("./postgres.js")).postgresEngine(databaseUrl)
    : (await import("./sqlite.js")).sqliteEngine(dataDir);
  // Knex would otherwise copy bound values, such as chat text, into its errors.
  const db = knex({ ...engine.config, compileSqlOnError: false, log: SILENT });

  /** Runs work in a transaction while no other process runs any through this function. */
  const exclusively = (work) =>
    db.transaction(async (trx) => {
      await engine.takeLock(trx);
      return work(trx);
    });

  try {
    if (!(await isMigrated(db))) await exclusively((trx) => trx.migrate.latest(MIGRATIONS));
  } catch (error) {
    await db.destroy();
    const reason = error.message || error.code;
    throw new OperatorError(`Cannot open ${engine.label}: ${reason}`, { cause: error });
  }

  return {
    db,
    exclusively,
    checkWritable: createWriteCheck(db, exclusively),
    publish: engine.publish,
    subscribe: engine.subscribe,
    wipeDeleted: () => engine.wipeDeleted(db),
    close: () => db.destroy(),
  };
};
