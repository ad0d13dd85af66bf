import { join } from "node:path";
import Database from "better-sqlite3";
import pino from "pino";
import { openDatabase } from "../database/openDatabase.js";
import { createModels } from "../models/index.js";
import { readSettings } from "../settings.js";
import { startServer } from "../startServer.js";
import { clientOf } from "./client.js";
import { tempDir } from "./tempDir.js";

/** Runs work(models, db) on a connection of its own to the database that the environment names. */
export const withDatabase = async (env, work, now = () => new Date()) => {
  const database = await openDatabase(readSettings(env));
  try {
    return await work(createModels(database, now), database.db);
  } finally {
    await database.close();
  }
};

const TABLES = ["sessions", "threads", "messages", "experts", "workshops", "seats", "feedback"];

const dumpWith = async (rowsOf) =>
  Object.fromEntries(await Promise.all(TABLES.map(async (table) => [table, await rowsOf(table)])));

/** Every row of every table, by table name. */
export const dumpDatabase = (env) => withDatabase(env, (models, db) => dumpWith(db));

// Opening SQLite as the server does takes the write lock, which can fail a write of a server in this same thread.
const dumpBesideServer = async (env) => {
  if (env.DATABASE_URL) return dumpDatabase(env);
  const sqlite = new Database(join(env.DATA_DIR, "server.sqlite"), { readonly: true });
  try {
    return await dumpWith((table) => sqlite.prepare(`SELECT * FROM ${table}`).all());
  } finally {
    sqlite.close();
  }
};

/**
 * The real server in this process, on a free port and with a new data folder, unless `env` says otherwise.
 * It has all that clientOf gives, and:
 *   url, env, logs (the lines logged so far)
 *   setTime(date)     stops the clock at that instant; it is the real clock until then, or starts at `time`
 *   stop(), start()   the same port and data again
 *   addExpert(name)   resolves to a new expert code
 *   dump()            every row of every table
 */
export const startTestServer = async ({ env: givenEnv, time, rates } = {}) => {
  const env = { PORT: "0", DATA_DIR: tempDir(), ...givenEnv };
  const logs = [];
  const logger = pino({ base: null }, { write: (line) => logs.push(line) });
  let fixedTime = time;
  const now = () => (fixedTime === undefined ? new Date() : new Date(fixedTime));

  let server;
  const start = async () => {
    server = await startServer(readSettings(env), { now, logger, rates });
    env.PORT = new URL(server.url).port;
  };
  await start();

  return {
    ...clientOf(server.url),
    url: server.url,
    env,
    logs,
    setTime: (date) => (fixedTime = date),
    start,
    stop: () => server.close(),
    addExpert: (name = "Expert") => withDatabase(env, ({ experts }) => experts.add(name)),
    dump: () => dumpBesideServer(env),
  };
};
