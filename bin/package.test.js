import assert from "node:assert/strict";
import { execFileSync, spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { isBuiltin } from "node:module";
import { join, posix } from "node:path";
import { test } from "node:test";
import { ROOT } from "../scripts/run.js";

const read = (file) => readFileSync(join(ROOT, file), "utf8");
const manifest = JSON.parse(read("package.json"));
const COMMAND = manifest.bin["drinking-habit-training"];

const importsOf = (file) =>
  [...read(file).matchAll(/(?:^import |^(?:import|export|\}) .*?\bfrom |\bimport\()"([^"]+)"/gm)].map(
    ([, name]) => name,
  );

test("the package holds all that the command imports, its content, and no tests", () => {
  const listing = execFileSync("npm", ["pack", "--dry-run", "--json", "--ignore-scripts"], {
    cwd: ROOT,
    shell: process.platform === "win32",
    stdio: "pipe",
  });
  const packed = JSON.parse(listing)[0].files.map(({ path }) => path);

  const needed = new Set([COMMAND]);
  for (const file of needed) {
    assert.ok(packed.includes(file), `${file} is not packed`);
    for (const name of importsOf(file).filter((name) => !isBuiltin(name))) {
      if (name.startsWith(".")) needed.add(posix.join(posix.dirname(file), name));
      else assert.ok(/^(@[^/]+\/)?[^/]+/.exec(name)[0] in manifest.dependencies, `${file} needs ${name}`);
    }
  }
  assert.ok(needed.has("core/drinks/quality.js"));
  assert.ok(packed.includes("content/drinks.csv"));
  assert.ok(packed.some((file) => file.endsWith(".mp4")));
  assert.deepEqual(
    packed.filter((file) => /\.test\.js$|\/testing\/|^(client|e2e|bench|data)\//.test(file)),
    [],
  );
});

test("the command offers its tools, and starts no server for a mistyped one", () => {
  const run = (...args) => spawnSync(process.execPath, [join(ROOT, COMMAND), ...args], { encoding: "utf8" });
  assert.match(run("admin", "expert", "--help").stdout, /drinking-habit-training admin expert/);
  assert.match(run("content:check").stdout, /The content can go live/);
  const { status, stderr } = run("admn");
  assert.equal(status, 1);
  assert.match(stderr, /content:check/);
});

test("an install in a checkout builds nothing", () => {
  const { status, stderr } = spawnSync(process.execPath, [join(ROOT, "scripts/prepare.js")], {
    env: { npm_command: "ci" },
    encoding: "utf8",
  });
  assert.deepEqual({ status, stderr }, { status: 0, stderr: "" });
});
