import { spawn } from "node:child_process";
import { ensureDependencies } from "./install.js";
import { CLIENT, EXPO_ENV, ROOT, toolScript } from "./run.js";

// Runs the server, which restarts when its code changes, beside `expo start`, which gets this script's arguments.

ensureDependencies();

const dotenv = await import("dotenv");
dotenv.config({ quiet: true });
const { PORT, EXPO_PUBLIC_API_URL = `http://localhost:${PORT || 4000}` } = process.env;

const children = [
  spawn(process.execPath, ["--watch", "--watch-preserve-output", "server/server.js"], {
    cwd: ROOT,
    stdio: ["ignore", "inherit", "inherit"],
  }),
  spawn(process.execPath, [toolScript("expo"), "start", ...process.argv.slice(2)], {
    cwd: CLIENT,
    env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL },
    stdio: "inherit",
  }),
];

const stopBoth = () => children.forEach((child) => child.kill());

process.on("SIGINT", stopBoth).on("SIGTERM", stopBoth);
for (const child of children) {
  child.on("exit", (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
