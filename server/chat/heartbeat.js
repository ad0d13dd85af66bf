const PING_EVERY_MS = 30_000;
// Pinging thousands of sockets at once would hold up the messages behind them, so they take turns.
const GROUPS = 300;

/** Pings each added peer every 30 seconds, and drops one that has not answered by the next ping. */
export const startHeartbeat = () => {
  const groups = Array.from({ length: GROUPS }, () => new Set());
  let added = 0;
  let ticks = 0;

  const timer = setInterval(() => {
    for (const peer of groups[ticks++ % GROUPS]) {
      if (!peer.hasAnsweredPing) peer.socket.terminate();
      else peer.socket.ping();
      peer.hasAnsweredPing = false;
    }
  }, PING_EVERY_MS / GROUPS);

  return {
    add: (peer) => {
      const group = groups[added++ % GROUPS].add(peer);
      peer.socket.on("pong", () => (peer.hasAnsweredPing = true));
      peer.socket.on("close", () => group.delete(peer));
    },
    stop: () => clearInterval(timer),
  };
};
