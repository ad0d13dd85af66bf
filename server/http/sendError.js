import { Refusal } from "../errors.js";
import { logFailure } from "../logging.js";

// Express and its body parser mark the caller's mistakes with a 4xx status.
const refusalFor = (error) => {
  if (error instanceof Refusal) return error;
  if (error.type === "entity.too.large") return new Refusal("tooLarge");
  if (error.type === "entity.parse.failed") return new Refusal("invalidJson");
  if (error.status === 404) return new Refusal("notFound");
  if (error.status >= 400 && error.status < 500) {
    return Object.assign(new Refusal("invalidRequest"), { status: error.status });
  }
  return null;
};

// A file handler may have set these before it failed.
const FILE_HEADERS = ["Content-Encoding", "ETag", "Last-Modified"];

/** Answers with the error as JSON. It needs no Express. */
export const sendError = (logger, res, error) => {
  const refusal = refusalFor(error) ?? new Refusal("serverError");
  if (refusal.code === "serverError") logFailure(logger, "request failed", error);
  if (res.headersSent) {
    res.destroy();
    return;
  }
  const body = JSON.stringify(refusal);
  for (const name of FILE_HEADERS) res.removeHeader(name);
  res.writeHead(refusal.status, {
    "Content-Type": "application/json; charset=utf-8",
    "Content-Length": Buffer.byteLength(body),
    "Cache-Control": "no-store",
  });
  res.end(body);
};

/** Refuses the request when a limiter has asked it to wait. */
export const refuseIfWaiting = (res, seconds) => {
  if (seconds === 0) return;
  res.setHeader("Retry-After", seconds);
  throw new Refusal("tooManyRequests");
};
