import { randomUUID } from "node:crypto";
import { z } from "zod";
import { RATINGS } from "../../core/services/messages.js";
import { jsonBody, limitByAddress } from "../http/guards.js";
import { fields, readInput } from "../inputs.js";

const body = z.object({ rating: z.literal(RATINGS), text: fields.feedbackText.default("") });
const headers = z.object({ "idempotency-key": fields.randomKey.default(() => randomUUID()) });

export const addFeedbackRoutes = (app, { models, limiters, addressOf }) => {
  app.post("/feedback", limitByAddress(limiters.feedback, addressOf), jsonBody, async (req, res) => {
    const key = readInput(headers, req.headers)["idempotency-key"];
    await models.feedback.add({ key, ...readInput(body, req.body) });
    res.status(201).json({ status: "sent" });
  });
};
