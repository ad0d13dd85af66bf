import express from "express";
import { Refusal } from "../errors.js";
import { logWhenAnswered } from "../logging.js";
import { addressReader } from "../rateLimits.js";
import { addChatConsentRoutes } from "../routes/chatConsent.js";
import { contentRoute, isContentRequest } from "../routes/content.js";
import { addFeedbackRoutes } from "../routes/feedback.js";
import { addHealthRoutes } from "../routes/health.js";
import { addPushRoutes } from "../routes/push.js";
import { addSessionRoutes } from "../routes/sessions.js";
import { addWebRoutes } from "../routes/web.js";
import { addWorkshopRoutes } from "../routes/workshops.js";
import { headerMiddleware } from "./headers.js";
import { sendError } from "./sendError.js";

const API_ROUTES = [
  addHealthRoutes,
  addSessionRoutes,
  addPushRoutes,
  addChatConsentRoutes,
  addWorkshopRoutes,
  addFeedbackRoutes,
];

const contentPattern = () => "/content";
const expressPattern = (req) =>
  req.originalUrl.startsWith("/media/") ? "/media/*" : (req.route?.path ?? "/*");

const noStore = (req, res, next) => {
  res.setHeader("Cache-Control", "no-store");
  next();
};

/** Returns { handleRequest, addressOf }: the listener for node:http, and who sent a request. */
export const createHandler = (shared) => {
  const { settings, content, logger } = shared;
  const app = express().set("trust proxy", settings.trustProxy).set("etag", false);
  const services = { ...shared, addressOf: addressReader(app) };

  app.use(headerMiddleware);
  app.use("/media", content.media);
  app.use(noStore);
  for (const addRoutes of API_ROUTES) addRoutes(app, services);
  addWebRoutes(app, services);
  app.use((req, res, next) => next(new Refusal("notFound")));
  // eslint-disable-next-line no-unused-vars -- Express knows an error handler by its four parameters.
  app.use((error, req, res, next) => sendError(logger, res, error));

  const serveContent = contentRoute(services);
  const handleRequest = (req, res) => {
    // Every start of the app asks for the content, and Express would cost more than the answer itself.
    const isContent = isContentRequest(req);
    logWhenAnswered(logger, req, res, isContent ? contentPattern : expressPattern);
    if (isContent) serveContent(req, res);
    else app(req, res);
  };
  return { handleRequest, addressOf: services.addressOf };
};
