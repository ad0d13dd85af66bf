import { dayOf, isDay } from "@drinking-habit/core/days";
import { createQueue } from "@drinking-habit/core/queue";
import { onNotificationOpen } from "../device/notifications";
import { request, RequestError } from "./http";
import { existingToken, requestInSession } from "./session";

const PATH = "/push/registration";

const inTurn = createQueue();

const fetchSchedule = async ({ pseudonym, language }) => {
  const body = { lang: language, from: dayOf(new Date()) };
  const { status, data } = await requestInSession(pseudonym, "PUT", PATH, { body });
  if (!Array.isArray(data) || !data.every((message) => isDay(message?.date))) {
    throw new RequestError("badResponse", status);
  }
  return data;
};

// Never opens a session: without a valid one, the server holds nothing to withdraw.
const withdraw = async () => {
  const token = await existingToken();
  if (!token) return;
  await request("DELETE", PATH, { token }).catch((error) => {
    if (error.code !== "invalidToken") throw error;
  });
};

/**
 * The daily push. The server knows the device by the session of its device key. Calls reach it in order and can be
 * repeated; one whose `signal` is aborted while it waits is dropped, so the latest choice wins.
 */
export const PushGateway = {
  /** Takes { pseudonym, language, signal }, and resolves with the server's one message a day, [{ date, tip }]. */
  register: (choice) => inTurn(() => !choice.signal.aborted && fetchSchedule(choice)),

  unregister: ({ signal }) => inTurn(() => !signal.aborted && withdraw()),

  /** Calls `handler` when a notification is tapped, also one that started the app. Returns the way to stop. */
  onOpen: onNotificationOpen,
};
