import { z } from "zod";
import { daysFrom, isDay } from "../../core/days.js";
import { tipFor } from "../../core/learning/tips.js";
import { jsonBody, requireSession } from "../http/guards.js";
import { fields, readInput } from "../inputs.js";
import { germanDayOf } from "../today.js";

const SCHEDULE_DAYS = 60;

const firstDay = z
  .string()
  .refine((day) => day.startsWith("2") && isDay(day), "must be a day such as 2027-01-06");
const registration = z.object({ lang: fields.lang, from: firstDay.optional() });

export const addPushRoutes = (app, services) => {
  const { models, content, now } = services;

  app.put("/push/registration", requireSession(services), jsonBody, async (req, res) => {
    const { lang, from = germanDayOf(now()) } = readInput(registration, req.body ?? {});
    await models.sessions.setPushConsent(req.session.id, true);
    const tips = content.tips(lang);
    res.json(daysFrom(from, SCHEDULE_DAYS).map((date) => ({ date, tip: tipFor(date, tips) })));
  });

  app.delete("/push/registration", requireSession(services), async (req, res) => {
    await models.sessions.setPushConsent(req.session.id, false);
    res.sendStatus(204);
  });
};
