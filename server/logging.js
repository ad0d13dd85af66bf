import pino from "pino";

const MAX_UNWRITTEN_BYTES = 1024 * 1024;

/**
 * Logs to stdout, and drops the lines that it cannot take: on a full disk, or in a pipe that nobody reads.
 * pino's own destination would retry them for ever, and hang the process.
 */
export const createLogger = (level) => {
  const { stdout } = process;
  stdout.on("error", () => {});
  const write = (line) => stdout.writableLength < MAX_UNWRITTEN_BYTES && stdout.write(line);
  return pino({ level, base: null }, { write });
};

/** Logs where an error came from, but not its message, which may quote what a user wrote. */
export const logFailure = (logger, what, error) => {
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length);
  logger.error({ name: error.name, code: error.code, at: frames?.match(/(?<=^ {4}at ).+/gm) }, what);
};

/** Logs the route's pattern, never its URL, which may hold a code or a nickname. */
export const logRequests = (logger) => (req, res, next) => {
  const startedAt = performance.now();
  res.on("finish", () => {
    const route = req.originalUrl.startsWith("/media/") ? "/media/*" : (req.route?.path ?? "/*");
    const ms = Math.round(performance.now() - startedAt);
    logger.info({ method: req.method, route, status: res.statusCode, ms });
  });
  next();
};
