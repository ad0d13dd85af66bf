import { requireSession } from "../http/guards.js";

export const addChatConsentRoutes = (app, services) => {
  const { sessions } = services.models;

  app.put("/chat/consent", requireSession(services), async (req, res) => {
    await sessions.giveChatConsent(req.session.id);
    res.sendStatus(204);
  });

  app.delete("/chat/consent", requireSession(services), async (req, res) => {
    await sessions.withdrawChatConsent(req.session.id);
    res.sendStatus(204);
  });
};
