import pg from "pg";

const CHANNEL = "chat_events";
const LOCK_KEY = 4_711_028;
const CONNECT_TIMEOUT_MS = 5000;
const RELISTEN_MS = 500;

// Instants and counts are 64-bit integers, which pg returns as text and SQLite as numbers.
const types = {
  getTypeParser: (oid, format) =>
    oid === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(oid, format),
};

/** Listens on a connection of its own. After losing it, listens again and calls onMissedEvents. */
const listen = async (connection, { onEvent, onMissedEvents }) => {
  let client;
  let retry;
  let isStopped = false;

  const connect = async () => {
    client = new pg.Client({ ...connection, application_name: CHANNEL });
    // "end" follows every error, and is handled below.
    client.on("error", () => {});
    client.on("notification", ({ payload }) => onEvent(JSON.parse(payload)));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once("end", reconnectSoon);
  };

  const reconnectSoon = () => {
    if (!isStopped) retry = setTimeout(() => connect().then(onMissedEvents, reconnectSoon), RELISTEN_MS);
  };

  await connect();
  return async () => {
    isStopped = true;
    clearTimeout(retry);
    await client.end();
  };
};

/** PostgreSQL serves any number of processes. It sends an event to all of them when its transaction commits. */
export const postgresEngine = (connectionString) => {
  const connection = {
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  };

  return {
    label: "the database in DATABASE_URL",
    config: { client: "pg", connection, pool: { min: 0, max: 10 }, acquireConnectionTimeout: 15_000 },
    takeLock: (trx) => trx.raw("select pg_advisory_xact_lock(?)", [LOCK_KEY]),
    publish: (trx, event) => trx.raw("select pg_notify(?, ?)", [CHANNEL, JSON.stringify(event)]),
    subscribe: (handlers) => listen(connection, handlers),
    // Autovacuum reclaims deleted rows.
    wipeDeleted: async () => {},
  };
};
