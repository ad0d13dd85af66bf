import assert from "node:assert/strict";
import { EventEmitter } from "node:events";
import { test } from "node:test";
import { startHeartbeat } from "./heartbeat.js";
import { Peer } from "./Peer.js";

test("drops a socket that stops answering pings, and keeps one that answers", (t) => {
  t.mock.timers.enable({ apis: ["setInterval"] });
  const heartbeat = startHeartbeat();
  t.after(heartbeat.stop);
  const [alive, silent] = [true, false].map((doesAnswer) => {
    const socket = new EventEmitter();
    socket.ping = () => (socket.isPongDue = doesAnswer);
    socket.terminate = t.mock.fn(() => socket.emit("close"));
    heartbeat.add(new Peer(socket));
    return socket;
  });

  for (let round = 0; round < 4; round += 1) {
    t.mock.timers.tick(30_000);
    for (const socket of [alive, silent]) if (socket.isPongDue) socket.emit("pong");
  }
  assert.deepEqual([alive.terminate.mock.callCount(), silent.terminate.mock.callCount()], [0, 1]);
});
