import { mkdirSync } from "node:fs";
import path from "node:path";

const PRAGMAS = ["journal_mode = WAL", "synchronous = FULL", "foreign_keys = ON", "secure_delete = ON"];

const MAX_KEPT_STATEMENTS = 200;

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

/** SQLite serves one server process, so events only have to reach this one. */
export const sqliteEngine = (dataDir) => {
  const filename = path.join(dataDir, "server.sqlite");
  let onCommitted = null;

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
    // secure_delete zeroes the pages, but the write-ahead log still holds their old versions.
    wipeDeleted: (db) => db.raw("pragma wal_checkpoint(truncate)"),
  };
};
