import { once } from "node:events";
import { appendFileSync, cpSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { createServer, request } from "node:http";
import { join } from "node:path";
import { chromium } from "playwright-core";
import { WEB_BUILD, writeServiceWorker } from "../../scripts/buildWeb.js";
import { PATIENCE_MS } from "../../server/testing/eventually.js";
import { tempDir } from "../../server/testing/tempDir.js";
import { startTestServer } from "../../server/testing/testServer.js";
import { DEVICE, LAUNCH, NOW } from "./browser.js";

/** A page in a profile on disk, with what other tests turn off: service workers and the back/forward cache. */
export const openProfile = async (t, options) => {
  const context = await chromium.launchPersistentContext(tempDir(), {
    ...LAUNCH,
    ...DEVICE,
    ignoreDefaultArgs: ["--disable-back-forward-cache"],
    ...options,
  });
  t.after(() => context.close());
  context.setDefaultTimeout(PATIENCE_MS);
  await context.clock.install({ time: new Date(NOW) });
  return context.pages()[0];
};

/** A copy of the web build whose main script has another name, and sets `window.release` to this digit. */
const buildRelease = async (release) => {
  const folder = tempDir();
  cpSync(WEB_BUILD, folder, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const html = readFileSync(join(folder, "index.html"), "utf8");
  const [main] = html.match(/[\w/]+index-\w+\.js/);
  const renamed = main.replace(/-\w+/, `-${String(release).repeat(32)}`);
  renameSync(join(folder, main), join(folder, renamed));
  appendFileSync(join(folder, renamed), `\nwindow.release = ${release};`);
  writeFileSync(join(folder, "index.html"), html.replaceAll(main, renamed));
  await writeServiceWorker(folder);
  return folder;
};

/** Starts a server with the web build, or with a later release of it. */
export const deploy = async (t, release) => {
  const server = await startTestServer({
    time: NOW,
    env: release && { WEB_DIR: await buildRelease(release) },
  });
  t.after(server.stop);
  return server;
};

/**
 * A proxy in front of `proxy.server`. `proxy.route(path)` may give another server for a request, or a function that
 * answers it. `proxy.paths` lists what was asked for.
 */
export const startProxy = async (t, server) => {
  const proxy = { server, route: null, paths: [] };
  const listener = createServer((req, res) => {
    proxy.paths.push(req.url);
    const target = proxy.route?.(req.url) || proxy.server;
    if (typeof target === "function") return target(res);
    const relay = (answer) => answer.pipe(res.writeHead(answer.statusCode, answer.headers));
    req
      .pipe(request(target.url + req.url, { method: req.method, headers: req.headers }, relay))
      .on("error", () => res.destroy());
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");
  t.after(() => listener.close().closeAllConnections());
  return Object.assign(proxy, { url: `http://127.0.0.1:${listener.address().port}` });
};
