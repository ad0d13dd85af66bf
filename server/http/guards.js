import express from "express";
import { normaliseCode } from "../content/sections/programmes.js";
import { Refusal } from "../errors.js";
import { MAX_BODY_BYTES } from "../inputs.js";

export const jsonBody = express.json({ limit: MAX_BODY_BYTES, type: () => true });

const refuseIfWaiting = (res, seconds) => {
  if (seconds === 0) return;
  res.set("Retry-After", seconds);
  throw new Refusal("tooManyRequests");
};

export const limitByAddress = (limiter, addressOf) => async (req, res, next) => {
  refuseIfWaiting(res, await limiter.take(addressOf(req)));
  next();
};

/** Refuses unless codeOf(req) is a programme's code. Every route that tells right codes from wrong needs it. */
export const requireProgrammeCode =
  ({ content, limiters, addressOf }, codeOf) =>
  async (req, res, next) => {
    const [address, code] = [addressOf(req), codeOf(req)];
    refuseIfWaiting(res, await limiters.wrongProgrammeCodes.peek(address));
    if (content.hasCode(code)) return next();
    await limiters.wrongProgrammeCodes.takeGuess(address, normaliseCode(String(code)));
    throw new Refusal("unknownCode");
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
