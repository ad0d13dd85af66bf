import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { readSettings } from "./settings.js";

test("a checkout listens on loopback and keeps its data beside the code", () => {
  assert.deepEqual(readSettings({ PORT: " ", DATABASE_URL: "" }, "/srv/app"), {
    port: 4000,
    host: "127.0.0.1",
    publicUrl: undefined,
    dataDir: "/srv/app/data",
    contentDir: "/srv/app/content",
    webDir: "/srv/app/dist/web",
    databaseUrl: undefined,
    trustProxy: 0,
    logLevel: "info",
  });
});

test("an installed package keeps its data outside the package", () => {
  const { dataDir } = readSettings({}, "/usr/lib/node_modules/drinking-habit-training");
  assert.equal(path.basename(dataDir), "drinking-habit-training");
  assert.doesNotMatch(dataDir, /node_modules/);
});

test("every bad setting is named, and no password is repeated", () => {
  const env = {
    PORT: "65536",
    DATABASE_URL: "mysql://me:hunter2@localhost/db",
    TRUST_PROXY: "true",
    LOG_LEVEL: "loud",
  };
  assert.throws(
    () => readSettings(env),
    ({ message }) => {
      assert.deepEqual(message.match(/^\w+/gm), Object.keys(env));
      return !message.includes("hunter2");
    },
  );
});
