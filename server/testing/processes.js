import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { clientOf } from "./client.js";
import { tempDir } from "./tempDir.js";

const SERVER = fileURLToPath(new URL("../server.js", import.meta.url));
const ADMIN = fileURLToPath(new URL("../cli/admin.js", import.meta.url));

// A bare environment and an empty working folder keep the developer's own settings and .env out.
const launch = (script, args, env, { maxFileBlocks } = {}) => {
  const limit = maxFileBlocks ? ["/bin/sh", "-c", `ulimit -f ${maxFileBlocks}; exec "$@"`, "sh"] : [];
  const [program, ...rest] = [...limit, process.execPath, script, ...args];
  const child = spawn(program, rest, { env, cwd: tempDir() });
  const output = { stdout: "", stderr: "" };
  for (const name of Object.keys(output))
    child[name].setEncoding("utf8").on("data", (text) => (output[name] += text));
  const kill = () => child.kill("SIGKILL");
  process.once("exit", kill);
  const ended = once(child, "close").then(([status]) => {
    process.off("exit", kill);
    return { status, ...output };
  });
  return { child, output, ended };
};

/** Runs the admin command. Resolves to { status, stdout, stderr }. */
export const runAdmin = (env, ...args) => launch(ADMIN, args, env).ended;

/** Runs a server that is expected to end by itself. Resolves to { status, stdout, stderr }. */
export const runServerToEnd = (env) => launch(SERVER, [], env).ended;

/**
 * Starts a server process. It has all that clientOf gives, and url, pid, output and stop(signal).
 * `limits.maxFileBlocks` caps its files in blocks of 512 bytes, as a full disk would.
 */
export const spawnServer = async (env, limits) => {
  const { child, output, ended } = launch(SERVER, [], { PORT: "0", ...env }, limits);
  const url = await new Promise((resolve, reject) => {
    const look = () => {
      const [, address] = /running at (\S+)\n/.exec(output.stdout) ?? [];
      if (!address) return;
      child.stdout.off("data", look);
      resolve(address);
    };
    child.stdout.on("data", look);
    ended.then(({ stderr }) => reject(new Error(`The server ended before it listened:\n${stderr}`)));
  });

  const stop = (signal = "SIGTERM") => {
    child.kill(signal);
    return ended;
  };
  return { ...clientOf(url), url, pid: child.pid, output, stop };
};
