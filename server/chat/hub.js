import { createQueue } from "../../core/queue.js";
import { Refusal } from "../errors.js";
import { logFailure } from "../logging.js";

const MAX_SOCKETS_PER_SESSION = 10;
const REVOCATION_CHECK_MS = 1000;

/** Carries the database's events to the sockets of this process. */
export const createHub = ({ models, logger }, onMissedEvents) => {
  const participants = new Map();
  const experts = new Set();

  // One event at a time, so that an older state of a thread never overtakes a newer one.
  const queue = createQueue();
  const inTurn = (work) =>
    queue(work).catch((error) => {
      logFailure(logger, "chat delivery failed", error);
      onMissedEvents();
    });

  const broadcast = (peers, frame) => {
    const text = JSON.stringify(frame);
    for (const peer of peers) peer.sendText(text);
  };

  const handlers = {
    message: async ({ seq, sender, sessionId }) => {
      const isAwaited = sender === "expert" && participants.has(sessionId);
      if (!isAwaited && experts.size === 0) return;
      const found = await models.messages.findWithThread(seq);
      if (!found) return;
      const readers = isAwaited ? [...(participants.get(sessionId) ?? []), ...experts] : experts;
      broadcast(readers, { type: "message", ...found.message });
      broadcast(experts, { type: "thread", ...found.thread });
    },
    threadClosed: async ({ threadId }) => {
      const thread = experts.size > 0 && (await models.threads.find(threadId));
      if (thread) broadcast(experts, { type: "thread", ...thread });
    },
    threadErased: ({ threadId }) => broadcast(experts, { type: "threadErased", threadId }),
    dismissed: ({ sessionId, why }) => {
      for (const peer of participants.get(sessionId) ?? []) peer.refuse(new Refusal(why));
    },
  };

  // The admin command is another process, and SQLite cannot tell this one about its changes.
  const closeRevoked = async () => {
    const peers = [...experts];
    if (peers.length === 0) return;
    const valid = await models.experts.keepValid(peers.map((peer) => peer.author.id));
    for (const peer of peers) if (!valid.includes(peer.author.id)) peer.refuse(new Refusal("invalidCode"));
  };
  const revocationCheck = setInterval(() => inTurn(closeRevoked), REVOCATION_CHECK_MS);

  return {
    onEvent: (event) => inTurn(() => handlers[event.type](event)),

    addParticipant: (peer) => {
      const others = participants.get(peer.author.id) ?? [];
      if (others.length >= MAX_SOCKETS_PER_SESSION) throw new Refusal("flooded");
      participants.set(peer.author.id, [...others, peer]);
    },

    addExpert: (peer) =>
      inTurn(async () => {
        const threads = await models.threads.queue();
        if (!peer.isOpen) return;
        experts.add(peer);
        peer.send({ type: "ready", role: "expert" });
        peer.send({ type: "queue", threads });
      }),

    remove: (peer) => {
      if (experts.delete(peer) || peer.author?.role !== "participant") return;
      const others = (participants.get(peer.author.id) ?? []).filter((other) => other !== peer);
      if (others.length > 0) participants.set(peer.author.id, others);
      else participants.delete(peer.author.id);
    },

    close: () => {
      clearInterval(revocationCheck);
      return queue(() => {});
    },
  };
};
