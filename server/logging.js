import pino from "pino";

export const createLogger = (level) =>
  pino({ level, base: null }, pino.destination({ sync: false, minLength: 4096, periodicFlush: 250 }));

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
