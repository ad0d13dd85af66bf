import { WebSocket } from "ws";
import { createQueue } from "../../core/queue.js";

const MAX_UNSENT_BYTES = 16 * 1024 * 1024;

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
    });
  }

  send(frame) {
    this.sendText(JSON.stringify(frame));
  }

  sendText(text) {
    // A reader that has stalled catches up from the database after reconnecting.
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else if (this.isOpen) this.socket.send(text);
  }

  refuse(refusal, ids) {
    this.send({ type: "error", ...refusal.toJSON(), ...ids });
    if (refusal.closeCode) this.socket.close(refusal.closeCode, refusal.code);
  }
}
