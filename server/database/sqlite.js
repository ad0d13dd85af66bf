import { mkdirSync } from "node:fs";
import path from "node:path";

const PRAGMAS = ["journal_mode = WAL", "synchronous = FULL", "foreign_keys = ON", "secure_delete = ON"];

const MAX_KEPT_STATEMENTS = 200;
const CHECKPOINT_RETRY_MS = 1000;

// Knex compiles every query anew, and each statement holds native memory until a full garbage collection.
const reuseStatements = (connection) => {
  const compile = connection.prepare.bind(connection);
  const statements = new Map();
  connection.prepare = (sql) => {
    // Some pragmas act while they are compiled.
    if (/^pragma/i.test(sql)) return compile(sql);
    if (statements.size >= MAX_KEPT_STATEMENTS) statements.clear();
    if (!statements.has(sql)) statements.set(sql, compile(sql));
    return statements.get(sql);
  };
};

const prepareConnection = (connection, done) => {
  try {
    for (const pragma of PRAGMAS) connection.pragma(pragma);
    reuseStatements(connection);
    done();
  } catch (error) {
    connection.close();
    done(error);
  }
};

// Waiting for another process's reader would hold up every request, since SQLite runs on the main thread.
const tryCheckpoint = (connection) => {
  const timeoutMs = connection.pragma("busy_timeout", { simple: true });
  try {
    connection.pragma("busy_timeout = 0");
    return !connection.pragma("wal_checkpoint(truncate)")[0].busy;
  } catch {
    // The disk is full, or a retry came in the middle of a transaction.
    return false;
  } finally {
    connection.pragma(`busy_timeout = ${timeoutMs}`);
  }
};

/** SQLite serves one server process, so events only have to reach this one. */
export const sqliteEngine = (dataDir) => {
  const filename = path.join(dataDir, "server.sqlite");
  let onCommitted = null;
  let retry;

  // secure_delete zeroes the pages, but the write-ahead log still holds their old versions.
  const emptyLog = (connection) => {
    clearTimeout(retry);
    if (!connection.open || tryCheckpoint(connection)) return;
    retry = setTimeout(emptyLog, CHECKPOINT_RETRY_MS, connection).unref();
  };

  return {
    label: `the database ${filename}`,
    config: {
      client: "better-sqlite3",
      connection: () => {
        mkdirSync(dataDir, { recursive: true, mode: 0o700 });
        return { filename };
      },
      useNullAsDefault: true,
      pool: { min: 1, max: 1, afterCreate: prepareConnection },
    },
    // Any write takes the file's write lock, and waits for it as long as nothing was read before.
    takeLock: (trx) => trx.raw("pragma user_version = 1"),
    publish: async (trx, event) => {
      trx.executionPromise.then(
        () => onCommitted?.(event),
        () => {},
      );
    },
    subscribe: async ({ onEvent }) => {
      onCommitted = onEvent;
      return async () => (onCommitted = null);
    },
    wipeDeleted: async (db) => {
      const connection = await db.client.acquireConnection();
      emptyLog(connection);
      await db.client.releaseConnection(connection);
    },
  };
};
