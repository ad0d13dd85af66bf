import { z } from "zod";
import { chatStatus } from "../../core/services/chatHours.js";
import { Refusal } from "../errors.js";
import { fields, readInput } from "../inputs.js";
import { logFailure } from "../logging.js";

const SIGN_IN_MS = 10_000;
const MAX_WAITING_FRAMES = 200;
const INTERNAL_ERROR = 1011;

const frameSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("send"), id: fields.id, threadId: fields.id, body: fields.chatBody }),
  z.object({ type: z.literal("history"), threadId: fields.id, after: z.int().min(0).default(0) }),
  z.object({ type: z.literal("close"), threadId: fields.id, lastSeq: z.int().min(0) }),
  z.object({ type: z.literal("signIn"), code: z.string() }),
]);

// The ids of a frame, however broken the rest is, so that the app can tell which message was refused.
const echoedId = fields.id.optional().catch(undefined);
const frameIds = z.object({ id: echoedId, threadId: echoedId }).catch({});

const parseJson = (data) => {
  try {
    return JSON.parse(data.toString());
  } catch {
    throw new Refusal("invalidFrame", "The frame is not valid JSON.");
  }
};

const readFrame = (json) => readInput(frameSchema, json, "invalidFrame");

/** Returns a function that tells whether any programme's chat is open. The server does not know whose it is. */
const createHoursCheck = ({ content, now }) => {
  // Working out a week of slots takes milliseconds, so each answer is kept until its next change.
  let known = new WeakMap();
  let lastAskedAt = -Infinity;

  const isOpen = (programme, date) => {
    if (!(known.get(programme.chatHours)?.until > date.getTime())) {
      const status = chatStatus(programme, date);
      const change = status.isOpen ? status.closesAt : status.nextSlot?.from;
      known.set(programme.chatHours, { isOpen: status.isOpen, until: change?.getTime() ?? Infinity });
    }
    return known.get(programme.chatHours).isOpen;
  };

  return () => {
    const date = now();
    const wasClockSetBack = date.getTime() < lastAskedAt;
    if (wasClockSetBack) known = new WeakMap();
    lastAskedAt = date.getTime();
    return content.programmes().some((programme) => isOpen(programme, date));
  };
};

/** Returns a function that takes a new socket through signing in and then answers its frames. */
export const createFrameHandler = (services, hub) => {
  const { models, limiters, logger } = services;
  const isChatOpen = createHoursCheck(services);

  const refuse = (peer, error, ids) => {
    if (error instanceof Refusal) return peer.refuse(error, ids);
    logFailure(logger, "chat frame failed", error);
    peer.refuse(new Refusal("serverError"), ids);
    if (!peer.author) peer.socket.close(INTERNAL_ERROR);
  };

  const isValidExpert = async (id) => (await models.experts.keepValid([id])).length > 0;

  const signInParticipant = async (peer, token) => {
    const { id, hasChatConsent } = await models.sessions.authenticate(token);
    if (await limiters.participantFrames.take(id)) throw new Refusal("flooded");
    if (!hasChatConsent) throw new Refusal("noConsent");
    if (!peer.isOpen) return;
    peer.author = { role: "participant", id };
    hub.addParticipant(peer);
    peer.send({ type: "ready", role: "participant" });
  };

  const signInExpert = async (peer, frame, address) => {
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
    close: async (author, { threadId, lastSeq }) => {
      if (author.role !== "expert") throw new Refusal("invalidFrame", "Only an expert can close a thread.");
      return { type: "closed", threadId, isClosed: await models.threads.close(threadId, lastSeq) };
    },
    signIn: () => {
      throw new Refusal("invalidFrame", "This socket is already signed in.");
    },
  };

  const handleFrame = async (peer, data, address) => {
    const { author } = peer;
    let json;
    try {
      json = parseJson(data);
      if (!author) return await signInExpert(peer, readFrame(json), address);
      const isExpert = author.role === "expert";
      const limiter = isExpert ? limiters.expertFrames : limiters.participantFrames;
      if (await limiter.take(author.id)) throw new Refusal("tooManyRequests");
      if (isExpert && !(await isValidExpert(author.id))) throw new Refusal("invalidCode");
      const frame = readFrame(json);
      peer.send(await answers[frame.type](author, frame));
    } catch (error) {
      refuse(peer, error, frameIds.parse(json));
    }
  };

  const awaitSignIn = (peer) => {
    const refuseUnlessSignedIn = () => peer.author || peer.refuse(new Refusal("invalidCode"));
    const timer = setTimeout(() => peer.enqueue(refuseUnlessSignedIn), SIGN_IN_MS);
    peer.socket.once("close", () => clearTimeout(timer));
  };

  return (peer, { token, address }) => {
    if (token === null) awaitSignIn(peer);
    else peer.enqueue(() => signInParticipant(peer, token).catch((error) => refuse(peer, error)));

    peer.socket.on("message", (data) => {
      if (!peer.isOpen) return;
      if (peer.waitingSteps > MAX_WAITING_FRAMES) peer.refuse(new Refusal("flooded"));
      else peer.enqueue(() => handleFrame(peer, data, address));
    });
  };
};
