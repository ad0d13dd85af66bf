import { z } from "zod";
import { Refusal } from "../errors.js";
import { jsonBody, limitByAddress, requireSession } from "../http/guards.js";
import { fields, readInput } from "../inputs.js";

const query = z.object({ lang: fields.lang, started: z.literal("own").optional() });
const booking = z.object({ nickname: fields.nickname });

export const addWorkshopRoutes = (app, services) => {
  const { models, content, limiters, addressOf, now } = services;
  const withSession = requireSession(services);
  const anonymously = limitByAddress(limiters.workshopLists, addressOf);
  const withOptionalSession = (req, res, next) =>
    (req.headers.authorization ? withSession : anonymously)(req, res, next);

  const upcoming = () => content.workshops().filter(({ startsAt }) => Date.parse(startsAt) > now().getTime());
  const findUpcoming = (id) => upcoming().find((workshop) => workshop.id === id);

  const describe = async (workshops, session, lang) => {
    const counts = new Map((await models.seats.counts()).map(({ id, registered }) => [id, registered]));
    const ownSeats = session ? await models.seats.heldBy(session.id) : new Map();
    return workshops.map(({ id, topic, startsAt, capacity, joinInfo, link }) => ({
      id,
      topic: topic[lang],
      startsAt,
      capacity,
      registered: counts.get(id) ?? 0,
      joinInfo: joinInfo[lang],
      nickname: ownSeats.get(id)?.nickname ?? null,
      link: ownSeats.has(id) ? link : null,
    }));
  };

  app.get("/workshops", withOptionalSession, async (req, res) => {
    const { lang, started } = readInput(query, req.query);
    const listed = upcoming();
    const ownIds = started && req.session ? (await models.seats.heldBy(req.session.id)).keys() : [];
    const ownStarted = [...ownIds]
      .filter((id) => !listed.some((workshop) => workshop.id === id))
      .flatMap((id) => content.findWorkshop(id) ?? [])
      .sort((a, b) => a.startsAt.localeCompare(b.startsAt));
    res.json(await describe([...ownStarted, ...listed], req.session, lang));
  });

  app.post("/workshops/:id/registrations", withSession, jsonBody, async (req, res) => {
    const { lang } = readInput(query, req.query);
    const { nickname } = readInput(booking, req.body);
    const workshop = findUpcoming(req.params.id);
    if (!workshop) throw new Refusal("unknownWorkshop");
    const isNew = await models.seats.book(req.session.id, workshop, nickname);
    const [described] = await describe([workshop], req.session, lang);
    res.status(isNew ? 201 : 200).json(described);
  });

  app.delete("/workshops/:id/registrations/:nickname", withSession, async (req, res) => {
    const { id } = req.params;
    const { nickname } = readInput(booking, req.params);
    const seat = (await models.seats.heldBy(req.session.id)).get(id);
    if (seat?.nickname !== nickname) throw new Refusal("notRegistered");
    // A workshop that has left the schedule has either started or been withdrawn by the editor.
    if (!findUpcoming(id) && seat.startsAt <= now()) throw new Refusal("workshopStarted");
    await models.seats.cancel(req.session.id, id);
    res.sendStatus(204);
  });
};
