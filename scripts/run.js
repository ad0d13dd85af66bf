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

/** The script of the command that an installed package offers under its own name. */
export const toolScript = (name) => {
  const require = createRequire(join(CLIENT, "package.json"));
  const manifest = require.resolve(`${name}/package.json`);
  const { bin } = require(manifest);
  return join(dirname(manifest), bin[name] ?? bin);
};

export const runTool = (name, args, options) => runNode([toolScript(name), ...args], options);

/** Expo's commands contact no service of Expo's. */
export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export const runExpo = (args) => runTool("expo", args, { cwd: CLIENT, env: EXPO_ENV });
