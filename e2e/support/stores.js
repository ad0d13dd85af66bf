import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

// Runs in the page.
const readBrowserStores = async () => {
  const stores = {
    localStorage: JSON.stringify(localStorage),
    sessionStorage: JSON.stringify(sessionStorage),
    cookies: document.cookie,
    history: JSON.stringify(history.state),
    files: "",
    caches: "",
  };
  const readFolder = async (folder) => {
    for await (const handle of folder.values()) {
      if (handle.kind === "directory") await readFolder(handle);
      else stores.files += await (await handle.getFile()).text();
    }
  };
  await readFolder(await navigator.storage.getDirectory());
  for (const name of await caches.keys()) {
    const cache = await caches.open(name);
    for (const request of await cache.keys())
      stores.caches += request.url + (await (await cache.match(request)).text());
  }
  return stores;
};

const placesOf = (stores, traces) =>
  Object.entries(stores).flatMap(([store, text]) =>
    traces.filter((trace) => text.includes(trace)).map((trace) => `${store}: ${trace}`),
  );

/** Where the browser holds any of these texts, as "store: text". The database's files are read as raw bytes. */
export const tracesInBrowser = async (page, traces) => {
  const { origins } = await page.context().storageState({ indexedDB: true });
  const indexedDB = JSON.stringify(origins.map((origin) => origin.indexedDB));
  return placesOf({ ...(await page.evaluate(readBrowserStores)), indexedDB }, traces);
};

/** Like tracesInBrowser, for the server's tables, database files and logs. */
export const tracesOnServer = async (server, traces) => {
  const folder = server.env.DATA_DIR;
  const files = readdirSync(folder)
    .filter((name) => name.includes(".sqlite"))
    .map((name) => readFileSync(join(folder, name), "utf8"));
  const stores = {
    files: files.join(""),
    tables: JSON.stringify(await server.dump()),
    logs: server.logs.join(""),
  };
  return placesOf(stores, traces);
};
