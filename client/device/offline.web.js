import { useSyncExternalStore } from "react";

const CHECK_EVERY_MS = 30 * 60_000;

const { serviceWorker } = navigator;

let isKept = false;
let newVersion = null;

const register = () => {
  let hadVersion = serviceWorker.controller !== null;
  serviceWorker.addEventListener("controllerchange", () => {
    if (hadVersion) newVersion = { arrivedAt: Date.now(), start: () => window.location.reload() };
    hadVersion = true;
    window.dispatchEvent(new Event("newversion"));
  });

  // A browser looks for a new version only when a page loads, and an installed app stays open for days.
  // Registering again makes up for a first attempt that failed.
  const check = () =>
    serviceWorker
      .register("/sw.js")
      .then((registration) => registration.update())
      .catch(() => {});
  document.addEventListener("visibilitychange", () => document.hidden || check());
  window.addEventListener("online", check);
  setInterval(check, CHECK_EVERY_MS);
  check();
};

/** Keeps the app's files for starts without a network, and asks the browser not to evict the log. */
export const keepAvailableOffline = () => {
  if (isKept) return;
  isKept = true;
  if (serviceWorker && !__DEV__) register();
  navigator.storage.persist?.().catch(() => {});
};

const subscribe = (onChange) => {
  window.addEventListener("newversion", onChange);
  return () => window.removeEventListener("newversion", onChange);
};

export const useNewVersion = () => useSyncExternalStore(subscribe, () => newVersion);
