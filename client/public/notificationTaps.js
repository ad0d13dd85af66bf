// Part of the service worker: passes a tap on a notification to the page, and opens the page if need be.

let isTapWaiting = false;

const passOnTap = async () => {
  const [page] = await self.clients.matchAll({ type: "window" });
  if (page) {
    page.postMessage("tap");
    return page.focus();
  }
  isTapWaiting = true;
  return self.clients.openWindow("/");
};

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(passOnTap());
});

self.addEventListener("message", ({ data, source }) => {
  if (data !== "listeningForTaps" || !isTapWaiting) return;
  isTapWaiting = false;
  source.postMessage("tap");
});
