import express from "express";
import { Refusal } from "../errors.js";
import { logFailure, logRequests } from "../logging.js";
import { addressReader, warnOfUntrustedProxy } from "../rateLimits.js";
import { addContentRoutes } from "../routes/content.js";
import { addFeedbackRoutes } from "../routes/feedback.js";
import { addHealthRoutes } from "../routes/health.js";
import { addPosterRoutes } from "../routes/poster.js";
import { addPushRoutes } from "../routes/push.js";
import { addSessionRoutes } from "../routes/sessions.js";
import { addWebRoutes } from "../routes/web.js";
import { addWorkshopRoutes } from "../routes/workshops.js";
import { headerMiddleware } from "./headers.js";

const API_ROUTES = [
  addHealthRoutes,
  addContentRoutes,
  addPosterRoutes,
  addSessionRoutes,
  addPushRoutes,
  addWorkshopRoutes,
  addFeedbackRoutes,
];

const noStore = (req, res, next) => {
  res.setHeader("Cache-Control", "no-store");
  next();
};

// Express and its body parser mark the caller's mistakes with a 4xx status.
const refusalFor = (error) => {
  if (error instanceof Refusal) return error;
  if (error.type === "entity.too.large") return new Refusal("tooLarge");
  if (error.type === "entity.parse.failed") return new Refusal("invalidJson");
  if (error.status === 404) return new Refusal("notFound");
  if (error.status >= 400 && error.status < 500) {
    return Object.assign(new Refusal("invalidRequest"), { status: error.status });
  }
  return new Refusal("serverError");
};

// eslint-disable-next-line no-unused-vars -- Express knows an error handler by its four parameters.
const errorHandler = (logger) => (error, req, res, next) => {
  const refusal = refusalFor(error);
  if (refusal.code === "serverError") logFailure(logger, "request failed", error);
  if (res.headersSent) return void res.destroy();
  // A file handler may have set these before it failed.
  for (const name of ["Content-Encoding", "ETag", "Last-Modified"]) res.removeHeader(name);
  res.status(refusal.status).set("Cache-Control", "no-store").type("json").json(refusal);
};

/** Returns { app, addressOf }: the Express app, and who sent a request. */
export const createHandler = (shared) => {
  const { settings, content, logger } = shared;
  const app = express().set("trust proxy", settings.trustProxy).set("etag", false);
  const services = { ...shared, addressOf: addressReader(app) };

  if (settings.trustProxy === 0) app.use(warnOfUntrustedProxy(logger));
  app.use(logRequests(logger), headerMiddleware);
  app.use("/media", content.media);
  app.use(noStore);
  for (const addRoutes of API_ROUTES) addRoutes(app, services);
  addWebRoutes(app, services);
  app.use((req, res, next) => next(new Refusal("notFound")));
  app.use(errorHandler(logger));
  return { app, addressOf: services.addressOf };
};
