const { execFileSync, spawn } = require("node:child_process");
const { mkdtempSync } = require("node:fs");
const { tmpdir } = require("node:os");
const { join } = require("node:path");

const ROOT = join(__dirname, "../..");

/** Starts the real server for the whole-app tests, and points the app at it. */
module.exports = async () => {
  execFileSync(process.execPath, [join(ROOT, "scripts/bundleCatalogue.js")]);
  const dataDir = mkdtempSync(join(tmpdir(), "drinking-habit-jest-"));
  const server = spawn(process.execPath, [join(ROOT, "server/server.js")], {
    env: { PORT: "0", DATA_DIR: dataDir },
    cwd: dataDir,
    stdio: ["ignore", "pipe", "inherit"],
  });
  globalThis.testServer = { server, dataDir };
  process.env.TEST_SERVER_DATA_DIR = dataDir;
  process.env.EXPO_PUBLIC_API_URL = await new Promise((resolve, reject) => {
    server.on("exit", () => reject(new Error("The server did not start.")));
    server.stdout.on("data", (output) => {
      const [, url] = /running at (\S+)/.exec(output) ?? [];
      if (url) resolve(url);
    });
  });
};
