import { openApp } from "./app.js";

/** A test cannot answer the browser's question or tap a real notification, so it puts its own in their place. */
export const openWithNotifications = async (t, answer, options) => {
  const app = await openApp(t, options);
  await app.page.addInitScript((answer) => {
    window.shown = [];
    window.Notification = class {
      static get permission() {
        return sessionStorage.getItem("permission") ?? "default";
      }
      static async requestPermission() {
        if (this.permission === "default") sessionStorage.setItem("permission", answer);
      }
      constructor(title, options) {
        window.shown.push(Object.assign(this, { title }, options));
      }
      close() {}
    };
    ServiceWorkerRegistration.prototype.showNotification = async (title, options) =>
      window.shown.push({ title, ...options, isFromWorker: true });
  }, answer);
  await app.page.reload();
  return app;
};

export const shownOn = (page) => page.evaluate(() => JSON.parse(JSON.stringify(window.shown)));

/** Jumps to a minute after a moment in January 2027, such as "07T10:00", and lets the page's timers notice. */
export const jumpTo = async (page, dayAndTime) => {
  await page.clock.setSystemTime(new Date(`2027-01-${dayAndTime}:00+01:00`));
  await page.clock.fastForward(60_000);
};
