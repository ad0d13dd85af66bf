import { createQueue } from "@drinking-habit/core/queue";
import { openDatabaseAsync } from "expo-sqlite";
import { storageStarted } from "../device/storage";
import { connect } from "./connection";
import { migrate } from "./migrate";
import migrations from "./migrations";

const AUTO_CHECKPOINT = "PRAGMA wal_autocheckpoint = 100";

// The web's file system offers WAL only with an exclusive lock, which must come before the first read.
// FULL makes a commit survive a power cut.
// On the web each read or write of a page is costly, so pages are large and the cache (64 MB at most) holds a restore.
const SETTINGS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA page_size = 32768;
  PRAGMA cache_size = -65536;
  ${AUTO_CHECKPOINT};
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;`;

const SETTLED_MS = 1000;

const emptyJournal = (db) => db.exec("PRAGMA wal_checkpoint(TRUNCATE)");

// Should this fail, the journal still holds everything.
const tidy = () =>
  withDatabase((db) => db.exec(AUTO_CHECKPOINT).then(() => emptyJournal(db))).catch(() => {});

const open = async () => {
  await storageStarted();
  const db = connect(await openDatabaseAsync("drinking-habit.db"));
  await db.exec(SETTINGS);
  await migrate(db, migrations);
  // The database is never closed, so each start reads the whole journal.
  setTimeout(tidy, SETTLED_MS);
  return db;
};

let opening = null;
const opened = () =>
  (opening ??= open().catch((error) => {
    opening = null;
    throw error;
  }));

const inTurn = createQueue();
// The reads at the end of the queue, which later ones may still join.
let waiting = null;

/** Runs `task(db)` after all earlier tasks, so nothing sees or joins another task's open transaction. */
export const withDatabase = (task) => {
  waiting = null;
  return inTurn(async () => task(await opened()));
};

const queueReads = (reads) =>
  inTurn(async () => {
    waiting = null;
    const db = await opened();
    const results = reads.map(async (read) => read(db));
    await Promise.allSettled(results);
    return results;
  });

/** Like withDatabase, for a task that only reads. Neighbouring reads share a turn, and so their trips. */
export const withReading = async (read) => {
  if (!waiting) {
    const reads = [];
    waiting = { reads, results: queueReads(reads) };
  }
  const place = waiting.reads.push(read) - 1;
  return (await waiting.results)[place];
};

/** Like withDatabase, for several writes that count all or not at all. */
export const withTransaction = (task) => withDatabase((db) => db.inTransaction(task));

/** A transaction of many rows. It resolves on the commit; the journal is emptied after the caller's next queries. */
export const withLargeTransaction = (task) => {
  const result = withDatabase(async (db) => {
    await db.exec("PRAGMA wal_autocheckpoint = 0");
    return db.inTransaction(task);
  });
  const tidyLater = () => setTimeout(tidy);
  result.then(tidyLater, tidyLater);
  return result;
};

/** Empties every table and leaves no trace of the rows in the file or its journal. */
export const wipeDatabase = () =>
  withDatabase(async (db) => {
    const tables = await db.all("SELECT name FROM sqlite_master WHERE type = 'table'");
    await db.inTransaction(() => db.exec(tables.map(({ name }) => `DELETE FROM "${name}";`).join("")));
    await emptyJournal(db);
  });
