import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import path from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { contentFolder, edited } from "../content/testing/contentFolder.js";
import { checkContent } from "./checkContent.js";

const COMMAND = fileURLToPath(new URL("checkContent.js", import.meta.url));

const run = (folder, env = {}) => {
  const lines = [];
  const exitCode = checkContent(folder, { env, print: (line) => lines.push(line) });
  return { exitCode, output: lines.join("\n") };
};

test("counts the drinks in each class, and passes with warnings", (t) => {
  const { exitCode, output } = run(undefined, {
    CONTENT_DIR: contentFolder(t, { "videos/intro.en.jpg": null }),
  });
  assert.equal(exitCode, 0);
  assert.match(output, /3 drinks: 1 green, 1 yellow, 1 red/);
  assert.match(output, /0 errors, 1 warning\./);
});

test("says so if the folder does not exist", (t) => {
  const { exitCode, output } = run(path.join(contentFolder(t), "nowhere"));
  assert.equal(exitCode, 1);
  assert.match(output, /nowhere is not a folder/);
});

test("the command finds a folder from where npm was called, and fails on errors", (t) => {
  const folder = contentFolder(t, edited("drinks.csv", "10.6", "10. Jun"));
  const { status, stdout } = spawnSync(process.execPath, [COMMAND, path.basename(folder)], {
    env: { INIT_CWD: path.dirname(folder) },
    encoding: "utf8",
  });
  assert.equal(status, 1);
  assert.match(
    stdout,
    /Error in drinks.csv, row 4\n.*turned into a date.\n {2}Fix: Format the column as text/,
  );
});

test("the command checks the folder that the server's .env names", (t) => {
  const folder = contentFolder(t, { ".env": "CONTENT_DIR=." });
  const { stdout } = spawnSync(process.execPath, [COMMAND], { cwd: folder, env: {}, encoding: "utf8" });
  assert.match(stdout, /^3 drinks/m);
});
