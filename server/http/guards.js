import express from "express";
import { Refusal } from "../errors.js";
import { MAX_BODY_BYTES } from "../inputs.js";
import { refuseIfWaiting } from "./sendError.js";

export const jsonBody = express.json({ limit: MAX_BODY_BYTES, type: () => true });

export const limitByAddress = (limiter, addressOf) => async (req, res, next) => {
  refuseIfWaiting(res, await limiter.take(addressOf(req)));
  next();
};

/** Sets req.session from the bearer token, and counts the request against that session. */
export const requireSession =
  ({ models, limiters }) =>
  async (req, res, next) => {
    const [, token] = /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? "") ?? [];
    if (!token) throw new Refusal("invalidToken");
    req.session = await models.sessions.authenticate(token);
    refuseIfWaiting(res, await limiters.sessionRequests.take(req.session.id));
    next();
  };
