import { KEPT_ON_SERVER_MS } from "../core/services/chatThread.js";

export const DAY_MS = 24 * 60 * 60 * 1000;

/** How long data is kept. The app's privacy notice and the docs quote these periods. */
export const KEPT_MS = {
  threadAfterLastMessage: KEPT_ON_SERVER_MS,
  seatsAfterStart: 30 * DAY_MS,
  sessionAfterLastUse: 180 * DAY_MS,
};
