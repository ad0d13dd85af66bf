import { WebSocketServer } from "ws";
import { MAX_BODY_BYTES } from "../inputs.js";
import { createFrameHandler } from "./frames.js";
import { startHeartbeat } from "./heartbeat.js";
import { createHub } from "./hub.js";
import { Peer } from "./Peer.js";

const GOING_AWAY = 1001;
const SERVICE_RESTART = 1012;
const CLOSE_HANDSHAKE_MS = 2000;

const tokenOf = ({ url }) => new URLSearchParams(url.split("?")[1]).get("token");

// Without a listener, an oversized or malformed frame would end the process. ws closes the socket itself.
const ignore = () => {};

/** Serves the WebSocket at /chat. Resolves to a function that stops it. */
export const startChat = async (httpServer, services) => {
  const { database, logger, addressOf } = services;
  const peers = new Set();

  // Every client fetches what it has missed when it reconnects.
  const onMissedEvents = () => {
    logger.warn("chat events may have been missed; asking all sockets to reconnect");
    for (const peer of peers) peer.socket.close(SERVICE_RESTART);
  };
  let hub = null;
  const unsubscribe = await database.subscribe({ onEvent: (event) => hub?.onEvent(event), onMissedEvents });
  hub = createHub(services, onMissedEvents);
  const handleFrames = createFrameHandler(services, hub);
  const heartbeat = startHeartbeat();

  const onConnection = (socket, req) => {
    const peer = new Peer(socket);
    peers.add(peer);
    heartbeat.add(peer);
    socket.on("error", ignore);
    socket.on("close", () => {
      peers.delete(peer);
      hub.remove(peer);
    });
    const token = tokenOf(req);
    handleFrames(peer, { token, address: token === null ? addressOf(req) : null });
  };

  const sockets = new WebSocketServer({
    noServer: true,
    path: "/chat",
    maxPayload: MAX_BODY_BYTES,
    closeTimeout: CLOSE_HANDSHAKE_MS,
    clientTracking: false,
  });
  httpServer.on("upgrade", (req, socket, head) => sockets.handleUpgrade(req, socket, head, onConnection));

  return async () => {
    sockets.close();
    heartbeat.stop();
    // Frames that have arrived are still stored and acked.
    await Promise.all([...peers].map((peer) => peer.enqueue(() => peer.socket.close(GOING_AWAY))));
    await unsubscribe();
    await hub.close();
  };
};
