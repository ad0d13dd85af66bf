// One long timer would run late after the computer has slept.
const CHECK_EVERY_MS = 15_000;

const taps = new EventTarget();
let waiting = [];
let timer;
let shownByPage = [];

const findWorker = () => navigator.serviceWorker?.getRegistration();

const show = async ({ id, title, body, momentId }, labels) => {
  const options = { body: body ?? "", tag: id, data: { id, momentId }, icon: "/favicon.ico" };
  // Only a service worker can show a button, or anything on a phone; public/notificationTaps.js takes its taps.
  const worker = await findWorker();
  if (worker?.active) {
    const actions = momentId ? [{ action: "drankIt", title: labels.drankIt }] : [];
    return worker.showNotification(title, { ...options, actions });
  }
  const notification = new Notification(title, options);
  shownByPage.push(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    taps.dispatchEvent(new MessageEvent("message", { data: { tap: options.data } }));
  };
};

export const NEEDS_OPEN_PAGE = true;

export const readNotificationPermission = async () => {
  if (!window.Notification) return "unsupported";
  return Notification.permission === "granted" ? "granted" : "denied";
};

export const askNotificationPermission = async () => window.Notification?.requestPermission();

// A page cannot link to the browser's settings.
export const openNotificationSettings = null;

export const setNotifications = async ({ wanted, labels }) => {
  const has = (list, id) => list.some((notification) => notification.id === id);
  const showDue = () => {
    const now = Date.now();
    const due = waiting.filter(({ at, until }) => at <= now && now < until);
    waiting = waiting.filter(({ at }) => at > now);
    // The permission may have been withdrawn meanwhile.
    for (const notification of due) show(notification, labels).catch(() => {});
  };
  waiting = wanted.filter(({ id, at }) => at > Date.now() || has(waiting, id));
  clearInterval(timer);
  if (waiting.length > 0) timer = setInterval(showDue, CHECK_EVERY_MS);

  const shownByWorker = (await (await findWorker())?.getNotifications?.()) ?? [];
  for (const shown of [...shownByPage, ...shownByWorker]) if (!has(wanted, shown.tag)) shown.close();
  shownByPage = shownByPage.filter(({ tag }) => has(wanted, tag));
};

export const cancelNotifications = () => setNotifications({ wanted: [] });

export const onNotificationOpen = (handler) => {
  const listening = new AbortController();
  for (const source of [taps, navigator.serviceWorker]) {
    source?.addEventListener("message", ({ data }) => data?.tap && handler(data.tap), {
      signal: listening.signal,
    });
  }
  navigator.serviceWorker?.controller?.postMessage("listeningForTaps");
  return () => listening.abort();
};
