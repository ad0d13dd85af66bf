import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));
export const CLIENT = join(ROOT, "client");

/** Runs a command to its end, and ends this process if it fails. */
export const run = (command, args, options = {}) => {
  const { status, error } = spawnSync(command, args, { cwd: ROOT, stdio: "inherit", ...options });
  if (status === 0) return;
  console.error(`Failed: ${[command, ...args].join(" ")}${error ? ` (${error.message})` : ""}`);
  process.exit(status ?? 1);
};

export const runNode = (args, options) => run(process.execPath, args, options);

/** Runs the command that an installed package offers under its own name. */
export const runTool = (name, args, options) => {
  const require = createRequire(join(CLIENT, "package.json"));
  const manifest = require.resolve(`${name}/package.json`);
  const { bin } = require(manifest);
  runNode([join(dirname(manifest), bin[name] ?? bin), ...args], options);
};

export const runExpo = (args) =>
  runTool("expo", args, { cwd: CLIENT, env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } });
