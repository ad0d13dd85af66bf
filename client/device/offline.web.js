/** Keeps the app's files for starts without a network, and asks the browser not to evict the log. */
export const keepAvailableOffline = () => {
  if (!__DEV__) navigator.serviceWorker?.register("/sw.js").catch(() => {});
  navigator.storage?.persist?.().catch(() => {});
};
