const { execFileSync, spawn } = require("node:child_process");
const { mkdtempSync } = require("node:fs");
const { tmpdir } = require("node:os");
const { join } = require("node:path");

const ROOT = join(__dirname, "../..");

/** A Wednesday morning in Berlin, at which the server's clock and the app's begin. */
const NOW = "2027-01-06T10:30:00+01:00";

const SCRIPT = `
  import { startTestServer } from "./server/testing/testServer.js";
  const server = await startTestServer({ env: process.env, time: () => Date.parse("${NOW}") + performance.now() });
  process.once("SIGTERM", server.stop);
  console.log(server.url);`;

/** Starts the real server for the whole-app tests, and points the app at it. */
module.exports = async () => {
  execFileSync(process.execPath, [join(ROOT, "scripts/bundleCatalogue.js")]);
  const dataDir = mkdtempSync(join(tmpdir(), "drinking-habit-jest-"));
  const server = spawn(process.execPath, ["--input-type=module", "--eval", SCRIPT], {
    env: { DATA_DIR: dataDir },
    cwd: ROOT,
    stdio: ["ignore", "pipe", "inherit"],
  });
  globalThis.testServer = { server, dataDir };
  process.env.TEST_NOW = NOW;
  process.env.TEST_SERVER_DATA_DIR = dataDir;
  process.env.EXPO_PUBLIC_API_URL = await new Promise((resolve, reject) => {
    server.on("exit", () => reject(new Error("The server did not start.")));
    server.stdout.once("data", (url) => resolve(String(url).trim()));
  });
};
