import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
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

/** Every row of every table, by table name. */
export const dumpDatabase = (env) =>
  withDatabase(env, async (models, db) =>
    Object.fromEntries(await Promise.all(TABLES.map(async (table) => [table, await db(table)]))),
  );

/** The raw bytes of a server's SQLite files, as text. */
export const bytesOnDisk = ({ env }) =>
  readdirSync(env.DATA_DIR)
    .filter((name) => name.startsWith("server.sqlite"))
    .map((name) => readFileSync(join(env.DATA_DIR, name), "latin1"))
    .join("");

/**
 * The real server in this process, on a free port and with a new data folder, unless `env` says otherwise.
 * It has all that clientOf gives, and:
 *   url, env, logs (the lines logged so far)
 *   setTime(date)     stops the clock at that instant; until then it shows `time`, an instant or a function
 *   stop(), start()   the same port and data again
 *   addExpert(name)   resolves to a new expert code
 *   dump()            every row of every table
 */
export const startTestServer = async ({ env: givenEnv, time = Date.now, rates } = {}) => {
  const env = { PORT: "0", DATA_DIR: tempDir(), ...givenEnv };
  const logs = [];
  const logger = pino({ base: null }, { write: (line) => logs.push(line) });
  const now = () => new Date(typeof time === "function" ? time() : time);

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
    setTime: (date) => (time = date),
    start,
    stop: () => server.close(),
    addExpert: (name = "Expert") => withDatabase(env, ({ experts }) => experts.add(name)),
    dump: () => dumpDatabase(env),
  };
};
