import { dayOf, isDay } from "@drinking-habit/core/days";
import { planPush } from "@drinking-habit/core/coach/pushPlan";
import { createQueue } from "@drinking-habit/core/queue";
import {
  cancelDailyNotifications,
  onNotificationOpen,
  scheduleDailyNotifications,
} from "../device/notifications";
import { readSetting, saveSetting } from "../device/settings";
import { request, RequestError } from "./http";
import { existingToken, requestInSession } from "./session";

const PATH = "/push/registration";

// `schedule` is the server's last answer, `booked` the last plan, and `mayBeRegistered` calls for an unregistration.
const NO_RECORD = { schedule: [], booked: [], mayBeRegistered: false };

// Two lines of work, so that a slow server never holds up a change on the device.
const onDevice = createQueue();
const onServer = createQueue();

const readRecord = async () => JSON.parse(await readSetting("push")) ?? NO_RECORD;

/** Stores `changes` and the plan that follows from them, and hands that plan to `apply`. */
const replan = ({ time, signal }, changes, apply) =>
  onDevice(async () => {
    const stored = await readRecord();
    if (signal.aborted) return;
    const record = { ...stored, ...changes };
    const { upcoming, booked } = planPush({ ...record, time, now: new Date() });
    await saveSetting("push", JSON.stringify({ ...record, booked }));
    if (!signal.aborted) await apply?.(upcoming);
  });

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
 * The daily push. The server knows the device by the session of its device key. `register` and `unregister` do
 * their part on the device first, reject if the server's part fails, and can be repeated. Aborting `signal` drops
 * what is left of a call, so that a later choice wins.
 */
export const PushGateway = {
  /** `choice` is { pseudonym, language, title, time, signal }. */
  register: async (choice) => {
    const schedule = (upcoming) => scheduleDailyNotifications(choice.title, upcoming);
    await replan(choice, { mayBeRegistered: true }, schedule);
    const fresh = await onServer(() => !choice.signal.aborted && fetchSchedule(choice));
    await replan(choice, { schedule: fresh }, schedule);
  },

  unregister: async ({ signal }) => {
    const [{ mayBeRegistered }] = await Promise.all([onDevice(readRecord), cancelDailyNotifications()]);
    if (!mayBeRegistered) return;
    await replan({ signal }, { schedule: [] });
    await onServer(() => !signal.aborted && withdraw());
    await replan({ signal }, { mayBeRegistered: false });
  },

  /** Calls `handler` when a notification is tapped, also one that started the app. Returns the way to stop. */
  onOpen: onNotificationOpen,
};
