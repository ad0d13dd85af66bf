import { dayOf } from "@drinking-habit/core/days";

// One long timer would run late after the computer has slept.
const CHECK_EVERY_MS = 15_000;
const TAG = "daily-quiz";

const taps = new EventTarget();
let timer;
let onShow;

const findWorker = () => navigator.serviceWorker?.getRegistration();

const show = async (title, body) => {
  const options = { body: body ?? "", tag: TAG, renotify: true, icon: "/favicon.ico" };
  // Browsers on phones show notifications through a service worker only; public/notificationTaps.js takes its taps.
  const worker = await findWorker();
  if (worker?.active) return worker.showNotification(title, options);
  onShow = new Notification(title, options);
  onShow.onclick = () => {
    window.focus();
    onShow.close();
    taps.dispatchEvent(new Event("tap"));
  };
};

export const NEEDS_OPEN_PAGE = true;

export const readNotificationPermission = async () => {
  if (!window.Notification) return "unsupported";
  return Notification.permission === "granted" ? "granted" : "denied";
};

export const askNotificationPermission = async () => {
  await window.Notification?.requestPermission();
  return readNotificationPermission();
};

// A page cannot link to the browser's settings.
export const openNotificationSettings = null;

export const scheduleDailyNotifications = async (title, upcoming) => {
  let waiting = upcoming;
  clearInterval(timer);
  timer = setInterval(() => {
    const now = new Date();
    const due = waiting.find(({ date, at }) => at <= now && date === dayOf(now));
    waiting = waiting.filter(({ at }) => at > now);
    // The permission may have been withdrawn meanwhile.
    if (due) show(title, due.tip).catch(() => {});
  }, CHECK_EVERY_MS);
};

export const cancelDailyNotifications = async () => {
  clearInterval(timer);
  onShow?.close();
  const worker = await findWorker();
  for (const notification of (await worker?.getNotifications?.()) ?? []) notification.close();
};

export const onNotificationOpen = (handler) => {
  const listening = new AbortController();
  const { signal } = listening;
  taps.addEventListener("tap", () => handler(), { signal });
  navigator.serviceWorker?.addEventListener("message", ({ data }) => data === "tap" && handler(), { signal });
  navigator.serviceWorker?.controller?.postMessage("listeningForTaps");
  return () => listening.abort();
};
