const { execFileSync } = require("node:child_process");
const { readFileSync } = require("node:fs");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

// Every bundle carries the catalogue, whichever Expo command makes it.
execFileSync(process.execPath, [path.join(__dirname, "../scripts/bundleCatalogue.js")], { stdio: "inherit" });

const config = getDefaultConfig(__dirname);

// expo-sqlite's web worker loads SQLite as WebAssembly; the web fonts are WOFF2.
config.resolver.assetExts.push("wasm", "woff2");

// SQLite's worker gets its file system through storage/webFileSystem.js, which says why.
const REDIRECTS = new Map([
  ["./wa-sqlite/AccessHandlePoolVFS", path.join(__dirname, "storage/webFileSystem.js")],
  [
    "sqlite-file-system",
    path.join(
      path.dirname(require.resolve("expo-sqlite/package.json")),
      "web/wa-sqlite/AccessHandlePoolVFS.js",
    ),
  ],
]);
config.resolver.resolveRequest = (context, name, platform) =>
  REDIRECTS.has(name)
    ? { type: "sourceFile", filePath: REDIRECTS.get(name) }
    : context.resolveRequest(context, name, platform);

// Metro's cache does not notice a change to Babel's settings, or to the list that they read.
config.cacheVersion = ["babel.config.js", "components/index.js"]
  .map((file) => readFileSync(path.join(__dirname, file), "utf8"))
  .join();

// A module is evaluated when it is first used. Metro's own import transform would load every default import at once.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
