import { once } from "node:events";
import { createServer } from "node:http";
import { isIPv6 } from "node:net";
import { startChat } from "./chat/startChat.js";
import { openContent } from "./content/openContent.js";
import { openDatabase } from "./database/openDatabase.js";
import { OperatorError } from "./errors.js";
import { createHandler } from "./http/createHandler.js";
import { startRetention } from "./jobs/retention.js";
import { createLogger } from "./logging.js";
import { createModels } from "./models/index.js";
import { createLimiters, RATES } from "./rateLimits.js";

// Longer than the 60 s for which common proxies keep an idle connection, so that they close it first.
const KEEP_ALIVE_MS = 65_000;
const REQUEST_TIMEOUT_MS = 30_000;
const SHUTDOWN_GRACE_MS = 5000;
const IDLE_SWEEP_MS = 20;

const listen = async (server, { port, host }) => {
  try {
    await once(server.listen({ port, host, backlog: 4096 }), "listening");
  } catch (error) {
    throw new OperatorError(
      error.code === "EADDRINUSE"
        ? `Port ${port} is already in use. Stop what is using it, or set PORT to another number.`
        : `Cannot listen on HOST ${host} and PORT ${port}: ${error.message}`,
    );
  }
  const shownHost = host === "0.0.0.0" || host === "::" ? "localhost" : host;
  return `http://${isIPv6(shownHost) ? `[${shownHost}]` : shownHost}:${server.address().port}`;
};

/** Stops accepting, and gives the requests in flight a few seconds to finish. */
const drain = async (server) => {
  const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(sweep);
  clearTimeout(deadline);
};

/**
 * Starts the whole server with settings from readSettings. `now` returns a Date, `logger` is a pino logger,
 * and `rates` replaces entries of RATES. Resolves to { url, hasCode(code), close() }.
 */
export const startServer = async (settings, options = {}) => {
  const { now = () => new Date(), logger = createLogger(settings.logLevel), rates } = options;
  const cleanUps = [];
  let closing;
  const closeInReverse = async () => {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
  };
  const close = () => (closing ??= closeInReverse());

  try {
    const database = await openDatabase(settings);
    cleanUps.push(database.close);
    const { contentDir, dataDir } = settings;
    const content = await openContent({ contentDir, dataDir, logger, now }).catch((error) => {
      throw new OperatorError(error.message, { cause: error });
    });
    cleanUps.push(() => content.close());
    const limiters = createLimiters({ ...RATES, ...rates });
    cleanUps.push(...Object.values(limiters).map((limiter) => limiter.close));

    const services = {
      settings,
      now,
      logger,
      database,
      content,
      limiters,
      models: createModels(database, now),
      // A function, since the port may be known only once the server listens.
      publicUrl: () => settings.publicUrl ?? url,
    };
    cleanUps.push(await startRetention(services));

    const { app, addressOf } = createHandler(services);
    const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_TIMEOUT_MS }, app);
    const stopChat = await startChat(server, { ...services, addressOf });
    cleanUps.push(() => Promise.all([drain(server), stopChat()]));

    const url = await listen(server, settings);
    return { url, hasCode: (code) => content.hasCode(code), close };
  } catch (error) {
    await close();
    throw error;
  }
};
