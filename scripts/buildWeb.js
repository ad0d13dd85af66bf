import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { filesIn } from "./files.js";
import { unlessUpToDate } from "./fingerprint.js";
import { ROOT, runExpo } from "./run.js";

export const WEB_BUILD = join(ROOT, "dist/web");

const NOT_SOURCE = /(^|[\\/])(node_modules|testing|ios|android|\.expo|catalogue\.json|.*\.test\.js)$/;
const COMPRESSIBLE = /\.(js|html|wasm|ttf|json)$/;

const precompress = async (file) => {
  const bytes = readFileSync(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  writeFileSync(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
};

const refuseCommonChunk = () => {
  const chunk = filesIn(WEB_BUILD).find((file) => /__common-\w+\.js$/.test(file));
  if (!chunk) return;
  throw new Error(
    `SQLite's worker needs the modules in ${chunk} and cannot load them. ` +
      "Require them in client/navigation/loadLaterParts.web.js.",
  );
};

const writeServiceWorker = async () => {
  const { generateSW } = await import("workbox-build");
  await generateSW({
    swDest: join(WEB_BUILD, "sw.js"),
    globDirectory: WEB_BUILD,
    globPatterns: ["index.html", "favicon.ico", "_expo/**/*.js", "assets/**/*.{wasm,woff2,ttf}"],
    // Workbox skips folders with node_modules in their name by default, and Expo's assets lie in one.
    globIgnores: [],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    clientsClaim: true,
    importScripts: ["notificationTaps.js"],
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
};

/** Builds the web app into dist/web unless its sources are unchanged. */
export const ensureWebBuild = () => {
  const sources = ["client", "core", "content/drinks.csv", "package-lock.json", "scripts/buildWeb.js"]
    .flatMap((path) => filesIn(join(ROOT, path), NOT_SOURCE))
    .map((file) => readFileSync(file));
  return unlessUpToDate(
    join(WEB_BUILD, ".built"),
    [...sources, process.env.EXPO_PUBLIC_API_URL ?? ""],
    async () => {
      console.error("Building the web app …");
      runExpo(["export", "--platform", "web", "--output-dir", WEB_BUILD]);
      refuseCommonChunk();
      await writeServiceWorker();
      await Promise.all(
        filesIn(WEB_BUILD)
          .filter((file) => COMPRESSIBLE.test(file))
          .map(precompress),
      );
    },
  );
};
