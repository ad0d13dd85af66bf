import { ipKeyGenerator, MemoryStore } from "express-rate-limit";
import { hashOf } from "./secrets.js";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

// The limits per address leave room for 2,000 colleagues who join from one office within an hour.
export const RATES = {
  sessionRequests: { limit: 120, windowMs: MINUTE_MS },
  participantFrames: { limit: 120, windowMs: MINUTE_MS },
  expertFrames: { limit: 600, windowMs: MINUTE_MS },
  newSessions: { limit: 6000, windowMs: HOUR_MS },
  feedback: { limit: 3000, windowMs: HOUR_MS },
  workshopLists: { limit: 20_000, windowMs: HOUR_MS },
  wrongProgrammeCodes: { limit: 3000, windowMs: HOUR_MS },
  wrongExpertCodes: { limit: 100, windowMs: 10 * MINUTE_MS },
};

const secondsUntil = (date) => Math.max(1, Math.ceil((date.getTime() - Date.now()) / 1000));

// express-rate-limit's store, without its middleware, serves the socket too.
const createLimiter = ({ limit, windowMs }) => {
  const store = new MemoryStore();
  store.init({ windowMs });

  return {
    /** Counts one use. Resolves to the seconds to wait, or 0 within the limit. */
    take: async (key) => {
      const { totalHits, resetTime } = await store.increment(key);
      return totalHits > limit ? secondsUntil(resetTime) : 0;
    },
    /** Counts a wrong code once, however often it comes: apps keep asking with a code that was retired. */
    takeGuess: async (key, code) => {
      const { totalHits } = await store.increment(hashOf(`${key} ${code}`));
      if (totalHits === 1) await store.increment(key);
    },
    /** What the next take would resolve to. */
    peek: async (key) => {
      const uses = await store.get(key);
      return uses?.totalHits >= limit && uses.resetTime > Date.now() ? secondsUntil(uses.resetTime) : 0;
    },
    close: () => store.shutdown(),
  };
};

export const createLimiters = (rates) =>
  Object.fromEntries(Object.entries(rates).map(([name, rate]) => [name, createLimiter(rate)]));

/** Returns a function that names a request's sender, by Express's own proxy rules, also outside Express. */
export const addressReader =
  (app) =>
  ({ headers, socket }) =>
    ipKeyGenerator(
      Object.create(app.request, { headers: { value: headers }, socket: { value: socket } }).ip ?? "",
    );

const PROXY_HEADERS = ["x-forwarded-for", "x-forwarded-proto", "x-real-ip", "forwarded"];

export const warnOfUntrustedProxy = (logger) => {
  let hasWarned = false;
  return (req, res, next) => {
    if (!hasWarned && PROXY_HEADERS.some((name) => name in req.headers)) {
      hasWarned = true;
      logger.warn(
        "A request came through a proxy, but TRUST_PROXY is not set, so all users share one address's rate " +
          "limits. Set TRUST_PROXY to the number of proxies, and have them send X-Forwarded-For.",
      );
    }
    next();
  };
};
