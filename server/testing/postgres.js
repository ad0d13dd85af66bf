import { execFile, execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import pg from "pg";
import { eventually } from "./eventually.js";

const DEBIAN_DIR = "/usr/lib/postgresql";

export const NO_POSTGRES =
  "PostgreSQL is not installed, so NOTHING WAS RUN ON POSTGRESQL. Put initdb on the PATH.";

const findBinDir = () => {
  const versions = existsSync(DEBIAN_DIR) ? readdirSync(DEBIAN_DIR).sort((a, b) => b - a) : [];
  return [
    ...versions.map((version) => path.join(DEBIAN_DIR, version, "bin")),
    ...(process.env.PATH ?? "").split(path.delimiter),
  ].find((dir) => ["initdb", "postgres"].every((program) => existsSync(path.join(dir, program))));
};

export const hasPostgres = () => findBinDir() !== undefined;

// PostgreSQL refuses to run as root.
const unprivilegedUser = () => {
  const idOfNobody = (flag) => Number(execFileSync("id", [flag, "nobody"]));
  return process.getuid() === 0 ? { uid: idOfNobody("-u"), gid: idOfNobody("-g") } : {};
};

/** Runs one statement on a connection of its own, and returns the rows. */
export const queryOnce = async (connectionString, sql) => {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
};

/**
 * Starts a throwaway PostgreSQL on a Unix socket in its own folder, so it needs no port.
 * Resolves to { createDatabase() -> URL, stop() }. Commits reach the disk only if isDurable.
 */
export const startPostgres = async ({ isDurable = false } = {}) => {
  const binDir = findBinDir();
  if (!binDir) throw new Error(NO_POSTGRES);
  const dir = mkdtempSync(path.join(tmpdir(), "pg-"));
  const user = unprivilegedUser();
  if (user.uid) chownSync(dir, user.uid, user.gid);
  const options = { ...user, cwd: dir };

  const initArgs = ["-D", dir, "-U", "test", "--auth=trust", "--encoding=UTF8", "--locale=C", "--no-sync"];
  await promisify(execFile)(path.join(binDir, "initdb"), initArgs, options);
  const args = ["-D", dir, "-k", dir, "-p", "5432", "-c", "listen_addresses=", "-c", `fsync=${isDurable}`];
  const child = spawn(path.join(binDir, "postgres"), args, { ...options, stdio: "ignore" });
  const exited = once(child, "exit");
  const kill = () => child.kill("SIGQUIT");
  process.once("exit", kill);

  const urlOf = (name) => `postgres://test@localhost:5432/${name}?host=${encodeURIComponent(dir)}`;
  await eventually(() => queryOnce(urlOf("postgres"), "select 1"));

  let databases = 0;
  return {
    createDatabase: async () => {
      const name = `test_${(databases += 1)}`;
      await queryOnce(urlOf("postgres"), `create database ${name}`);
      return urlOf(name);
    },
    stop: async () => {
      process.off("exit", kill);
      kill();
      await exited;
      rmSync(dir, { recursive: true, force: true });
    },
  };
};
