import { Refusal } from "../errors.js";
import { logFailure } from "../logging.js";
import { idsOf, parseJson, readFrame } from "./frames.js";
import { openingHours } from "./openingHours.js";

const SIGN_IN_MS = 10_000;
const MAX_WAITING_FRAMES = 200;
const INTERNAL_ERROR = 1011;

/** Returns a function that takes a new socket through signing in and then answers its frames. */
export const conversations = (services, hub) => {
  const { models, limiters, logger } = services;
  const isChatOpen = openingHours(services);

  const refuse = (peer, error, ids) => {
    if (error instanceof Refusal) return peer.refuse(error, ids);
    logFailure(logger, "chat frame failed", error);
    peer.refuse(new Refusal("serverError"), ids);
    if (!peer.author) peer.socket.close(INTERNAL_ERROR);
  };

  const isValidExpert = async (id) => (await models.experts.keepValid([id])).length > 0;

  const admitParticipant = async (peer, token) => {
    const { id, hasChatConsent } = await models.sessions.authenticate(token);
    if (await limiters.participantFrames.take(id)) throw new Refusal("flooded");
    if (!hasChatConsent) throw new Refusal("noConsent");
    if (!peer.isOpen) return;
    peer.author = { role: "participant", id };
    hub.addParticipant(peer);
    peer.send({ type: "ready", role: "participant" });
  };

  const admitExpert = async (peer, frame, address) => {
    if (await limiters.wrongExpertCodes.peek(address)) throw new Refusal("flooded");
    const id = frame.type === "signIn" ? models.experts.idOfCode(frame.code) : null;
    if (!id || !(await isValidExpert(id))) {
      await limiters.wrongExpertCodes.take(address);
      throw new Refusal("invalidCode");
    }
    peer.author = { role: "expert", id };
    await hub.addExpert(peer);
  };

  const answers = {
    send: async (author, draft) => {
      // Experts may finish their answers after closing time, and a resent message is acked at any time.
      const message =
        author.role === "expert" || isChatOpen()
          ? await models.messages.store(author, draft)
          : await models.messages.findSent(author, draft);
      if (!message) throw new Refusal("chatClosed");
      const { id, threadId, sentAt, seq } = message;
      return { type: "ack", id, threadId, sentAt, seq };
    },
    history: async (author, frame) => ({
      type: "history",
      threadId: frame.threadId,
      ...(await models.messages.page(author, frame)),
    }),
    signIn: () => {
      throw new Refusal("invalidFrame", "This socket is already signed in.");
    },
  };

  const handleFrame = async (peer, data, address) => {
    const { author } = peer;
    let json;
    try {
      json = parseJson(data);
      if (!author) return await admitExpert(peer, readFrame(json), address);
      const isExpert = author.role === "expert";
      const limiter = isExpert ? limiters.expertFrames : limiters.participantFrames;
      if (await limiter.take(author.id)) throw new Refusal("tooManyRequests");
      if (isExpert && !(await isValidExpert(author.id))) throw new Refusal("invalidCode");
      const frame = readFrame(json);
      peer.send(await answers[frame.type](author, frame));
    } catch (error) {
      refuse(peer, error, idsOf(json));
    }
  };

  const awaitSignIn = (peer) => {
    const dismissStranger = () => peer.author || peer.refuse(new Refusal("invalidCode"));
    const timer = setTimeout(() => peer.enqueue(dismissStranger), SIGN_IN_MS);
    peer.socket.once("close", () => clearTimeout(timer));
  };

  return (peer, { token, address }) => {
    if (token === null) awaitSignIn(peer);
    else peer.enqueue(() => admitParticipant(peer, token).catch((error) => refuse(peer, error)));

    peer.socket.on("message", (data) => {
      if (!peer.isOpen) return;
      if (peer.waitingSteps > MAX_WAITING_FRAMES) peer.refuse(new Refusal("flooded"));
      else peer.enqueue(() => handleFrame(peer, data, address));
    });
  };
};
