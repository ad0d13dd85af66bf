import { createHash } from "node:crypto";
import { readFileSync, renameSync, writeFileSync } from "node:fs";
import { basename, join, relative, sep } from "node:path";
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

const hashOf = (file, algorithm, encoding) =>
  createHash(algorithm).update(readFileSync(file)).digest(encoding);

const urlsOf = (name) =>
  filesIn(WEB_BUILD)
    .filter((file) => name.test(basename(file)))
    .map((file) => `/${relative(WEB_BUILD, file).replaceAll(sep, "/")}`);

const editPage = (from, to) => {
  const page = join(WEB_BUILD, "index.html");
  writeFileSync(page, readFileSync(page, "utf8").replace(from, to));
};

/** Gives start.js a name that can be cached for good, and tells it the names of the other parts. */
const linkStartScript = () => {
  const src = `/_expo/start-${hashOf(join(WEB_BUILD, "start.js"), "md5", "hex")}.js`;
  renameSync(join(WEB_BUILD, "start.js"), join(WEB_BUILD, src));
  const parts = Object.entries({
    main: /^index-\w+\.js$/,
    routes: /^routes-\w+\.js$/,
    worker: /^worker-\w+\.js$/,
    wasm: /\.wasm$/,
  });
  const attributes = parts.map(([part, name]) => `data-${part}="${urlsOf(name)[0]}"`).join(" ");
  editPage('src="/start.js"', `src="${src}" ${attributes}`);
};

/** The page then takes the fonts in while it waits for its script. */
const preloadFonts = () => {
  const links = urlsOf(/\.(woff2|ttf)$/).map(
    (url) => `<link rel="preload" href="${url}" as="font" crossorigin fetchpriority="low">`,
  );
  editPage("</body>", `${links.join("")}</body>`);
};

// A version is taken only if every file is the one that was built, and not another version's or a maintenance page.
const withIntegrity = (folder) => (entries) => ({
  manifest: entries.map((entry) => ({
    ...entry,
    integrity: `sha256-${hashOf(join(folder, entry.url), "sha256", "base64")}`,
  })),
});

export const writeServiceWorker = async (folder) => {
  const { generateSW } = await import("workbox-build");
  const { warnings } = await generateSW({
    swDest: join(folder, "sw.js"),
    globDirectory: folder,
    globPatterns: ["index.html", "favicon.ico", "_expo/**/*.js", "assets/**/*.{wasm,woff2,ttf}"],
    // Workbox skips folders with node_modules in their name by default, and Expo's assets lie in one.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 8_000_000,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    manifestTransforms: [withIntegrity(folder)],
    // Release 1.0 filled the default cache without that check, so nothing is taken over from it.
    cacheId: "checked",
    cleanupOutdatedCaches: true,
    navigateFallback: "index.html",
    navigateFallbackAllowlist: [/^\/(join\/[^/?]+\/?)?(\?|$)/],
    // An open page has all its files, so it runs on undisturbed until its next load.
    skipWaiting: true,
    clientsClaim: true,
    importScripts: ["notificationTaps.js"],
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The app would not start offline: ${warnings.join(" ")}`);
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
      linkStartScript();
      preloadFonts();
      await writeServiceWorker(WEB_BUILD);
      await Promise.all(
        filesIn(WEB_BUILD)
          .filter((file) => COMPRESSIBLE.test(file))
          .map(precompress),
      );
    },
  );
};
