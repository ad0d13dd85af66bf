import { fileURLToPath } from "node:url";
import knex from "knex";
import { OperatorError } from "../errors.js";

const MIGRATIONS = { directory: fileURLToPath(new URL("../migrations", import.meta.url)) };

// Knex would print to the console; its errors reach the caller anyway.
const SILENT = { warn: () => {}, error: () => {}, deprecate: () => {}, debug: () => {} };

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
    await exclusively((trx) => trx.migrate.latest(MIGRATIONS));
  } catch (error) {
    await db.destroy();
    const reason = error.message || error.code;
    throw new OperatorError(`Cannot open ${engine.label}: ${reason}`, { cause: error });
  }

  return {
    db,
    exclusively,
    publish: engine.publish,
    subscribe: engine.subscribe,
    wipeDeleted: () => engine.wipeDeleted(db),
    close: () => db.destroy(),
  };
};
