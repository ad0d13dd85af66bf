import { openDatabaseAsync } from "expo-sqlite";
import { connect } from "./connection";
import { migrate } from "./migrate";
import migrations from "./migrations";

// The web's file system offers WAL only with an exclusive lock. FULL makes a commit survive a power cut.
const SETTINGS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;`;

const open = async () => {
  const db = connect(await openDatabaseAsync("drinking-habit.db"));
  await db.exec(SETTINGS);
  await migrate(db, migrations);
  return db;
};

let opening = null;
let queue = Promise.resolve();

/** Runs `task(db)` after all earlier tasks, so nothing sees or joins another task's open transaction. */
export const withDatabase = (task) => {
  const result = queue.then(async () => {
    opening ??= open().catch((error) => {
      opening = null;
      throw error;
    });
    return task(await opening);
  });
  queue = result.catch(() => {});
  return result;
};

/** Like withDatabase, for several writes that count all or not at all. */
export const withTransaction = (task) => withDatabase((db) => db.inTransaction(task));

/** Empties every table and leaves no trace of the rows in the file or its journal. */
export const wipeDatabase = () =>
  withDatabase(async (db) => {
    const tables = await db.all("SELECT name FROM sqlite_master WHERE type = 'table'");
    await db.inTransaction(() => db.exec(tables.map(({ name }) => `DELETE FROM "${name}";`).join("")));
    await db.exec("PRAGMA wal_checkpoint(TRUNCATE)");
  });
