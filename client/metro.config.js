const { execFileSync } = require("node:child_process");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

// Every bundle carries the catalogue, whichever Expo command makes it.
execFileSync(process.execPath, [path.join(__dirname, "../scripts/bundleCatalogue.js")], { stdio: "inherit" });

const config = getDefaultConfig(__dirname);

// expo-sqlite's web worker loads SQLite as WebAssembly; the web fonts are WOFF2.
config.resolver.assetExts.push("wasm", "woff2");

// A module is evaluated when it is first used, not at start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
