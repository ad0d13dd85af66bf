import { z } from "zod";
import { jsonBody, limitByAddress, requireSession } from "../http/guards.js";
import { fields, readInput } from "../inputs.js";

const newSession = z.object({ deviceKey: fields.randomKey, pseudonym: fields.pseudonym });

export const addSessionRoutes = (app, services) => {
  const { models, limiters, addressOf } = services;

  app.post("/sessions", limitByAddress(limiters.newSessions, addressOf), jsonBody, async (req, res) => {
    res.status(201).json({ token: await models.sessions.open(readInput(newSession, req.body)) });
  });

  app.delete("/sessions/current", requireSession(services), async (req, res) => {
    await models.sessions.erase(req.session.id);
    res.sendStatus(204);
  });

  app.put("/chat/consent", requireSession(services), async (req, res) => {
    await models.sessions.giveChatConsent(req.session.id);
    res.sendStatus(204);
  });

  app.delete("/chat/consent", requireSession(services), async (req, res) => {
    await models.sessions.withdrawChatConsent(req.session.id);
    res.sendStatus(204);
  });
};
