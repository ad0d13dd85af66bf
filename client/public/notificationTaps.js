// Part of the service worker: passes a tap on a notification to the page, and opens the page if need be.

let waitingTap = null;

const passOn = async (tap) => {
  const [page] = await self.clients.matchAll({ type: "window" });
  if (page) {
    page.postMessage({ tap });
    return page.focus();
  }
  waitingTap = tap;
  return self.clients.openWindow("/");
};

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(passOn({ ...event.notification.data, drankIt: event.action === "drankIt" }));
});

self.addEventListener("message", ({ data, source }) => {
  if (data !== "listeningForTaps" || !waitingTap) return;
  source.postMessage({ tap: waitingTap });
  waitingTap = null;
});
