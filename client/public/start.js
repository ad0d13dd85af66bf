// Runs before the app's own script has arrived. It looks after the loading page, and gets SQLite ready meanwhile.
{
  const QUIET_MS = 1000;
  const splash = document.getElementById("splash");
  // The build fills these in. Under the dev server, expo-sqlite starts its worker by itself.
  const { main, routes, worker: workerUrl, wasm } = document.currentScript.dataset;

  // A maintenance page may lie in the browser's cache under a script's name, and a plain reload would keep it.
  // Without a server this rejects, as the browser's error page would be of less use than ours.
  window.reloadApp = async () => {
    // eslint-disable-next-line no-restricted-globals -- These are the app's own files.
    const renew = async (url) => (await fetch(url, { cache: "no-cache" })).blob();
    await Promise.all([main, routes, workerUrl, wasm].map(renew));
    location.reload();
  };

  const showFailure = () => {
    splash.dataset.state = "failed";
    splash.querySelector("[role=alert]").dataset.testid = "fault";
    splash.querySelector("form").onsubmit = (event) => {
      event.preventDefault();
      splash.dataset.state = "loading";
      window.reloadApp().catch(showFailure);
    };
  };

  // expo-sqlite neither shows its worker nor notices when it fails to load, so it is handed this one.
  const startSqlite = (resolve, reject) => {
    const { Worker } = window;
    const worker = new Worker(workerUrl);
    window.Worker = function () {
      window.Worker = Worker;
      return worker;
    };

    // With its first request the worker loads the WebAssembly and takes hold of the database's files.
    worker.postMessage({
      type: "open",
      data: { nativeDatabaseId: -1, databasePath: ":memory:", options: {} },
    });
    worker.onerror = showFailure;
    worker.onmessage = ({ data: { error } }) => {
      worker.onmessage = null;
      if (!error) resolve();
      else if (/wasm|WebAssembly/.test(error.message)) showFailure();
      else reject(error);
    };

    // In the back/forward cache the page would keep those files, and lock the next visit out.
    addEventListener("pagehide", () => worker.terminate());
    addEventListener("pageshow", ({ persisted }) => persisted && location.reload());
  };

  splash.dataset.state = "loading";
  splash.hidden = true;
  setTimeout(() => (splash.hidden = false), QUIET_MS - performance.now());
  if (!/^de\b/i.test(navigator.language)) {
    document.documentElement.lang = "en";
    document.querySelector("link[rel=manifest]").href = "/manifest.en.json";
  }
  // The main script did not arrive, or something else did in its place.
  addEventListener(
    "error",
    ({ target, filename }) => (target.src ?? filename)?.endsWith(main) && showFailure(),
    true,
  );
  // The browser makes its offer once, perhaps before the app runs.
  addEventListener("beforeinstallprompt", (offer) => {
    offer.preventDefault();
    window.installOffer = offer;
  });

  if (workerUrl) {
    window.sqliteStarted = new Promise(startSqlite);
    // The app shows this failure once it is there.
    window.sqliteStarted.catch(() => {});
  }
}
