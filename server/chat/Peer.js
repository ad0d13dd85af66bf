import { setImmediate as nextLoopTurn } from "node:timers/promises";
import { WebSocket } from "ws";
import { createQueue } from "../../core/queue.js";

const MAX_UNSENT_BYTES = 16 * 1024 * 1024;
const MAX_UNSENT_MS = 10_000;

// The frames that wait for their readers, oldest first. The limit is for all sockets together, as the memory is.
const unsent = new Set();
let unsentBytes = 0;

/**
 * Closes the socket if the frame waits too long, or is the oldest when too much waits. A reader that was only
 * slow catches up from the database after reconnecting. Returns the function to call once the frame has left.
 */
const watchUnsent = (socket, bytes) => {
  const release = () => {
    clearTimeout(timer);
    if (unsent.delete(drop)) unsentBytes -= bytes;
  };
  const drop = () => {
    release();
    socket.terminate();
  };
  const timer = setTimeout(drop, MAX_UNSENT_MS);
  unsent.add(drop);
  unsentBytes += bytes;
  for (const dropOldest of unsent) {
    if (unsentBytes <= MAX_UNSENT_BYTES) break;
    dropOldest();
  }
  return release;
};

/** One chat socket, and who is behind it. A class, so that thousands of them share their methods. */
export class Peer {
  /** { role: "participant" | "expert", id }, once known. */
  author = null;
  waitingSteps = 0;
  hasAnsweredPing = true;
  #inTurn = createQueue();

  constructor(socket) {
    this.socket = socket;
  }

  get isOpen() {
    return this.socket.readyState === WebSocket.OPEN;
  }

  /** Runs a step, which must not throw, after the earlier ones. It is dropped once the socket closes. */
  enqueue(step) {
    this.waitingSteps += 1;
    return this.#inTurn(async () => {
      if (this.isOpen) await step();
      this.waitingSteps -= 1;
      // SQLite answers at once. Without this, a burst would hold up other sockets and free none of its answers.
      await nextLoopTurn();
    });
  }

  send(frame) {
    this.sendText(JSON.stringify(frame));
  }

  sendText(text) {
    if (!this.isOpen) return;
    let release;
    this.socket.send(text, () => release?.());
    if (this.socket.bufferedAmount > 0) release = watchUnsent(this.socket, Buffer.byteLength(text));
  }

  refuse(refusal, ids) {
    this.send({ type: "error", ...refusal.toJSON(), ...ids });
    if (refusal.closeCode) this.socket.close(refusal.closeCode, refusal.code);
  }
}
