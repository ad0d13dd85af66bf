import assert from "node:assert/strict";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { it } from "node:test";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { onSqlite } from "../testing/engines.js";
import { serverFor } from "../testing/forTest.js";
import { tempDir } from "../testing/tempDir.js";

const IMMUTABLE = "public, max-age=31536000, immutable";
const FILES = {
  "/index.html": ["text/html", "no-cache"],
  "/sw.js": ["javascript", "no-cache"],
  "/_expo/static/js/web/index-0a1b.js": ["javascript", IMMUTABLE],
  "/assets/__node_modules/@scope/sqlite/sqlite.0a1b.wasm": ["application/wasm", IMMUTABLE],
};

const webBuild = () => {
  const dir = tempDir();
  for (const name of Object.keys(FILES)) {
    const file = path.join(dir, name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, name);
    writeFileSync(`${file}.br`, brotliCompressSync(name));
    writeFileSync(`${file}.gz`, gzipSync(name));
  }
  return dir;
};

onSqlite((newDatabase) => {
  it("serves the web build precompressed, and lets only hashed files be cached for good", async (t) => {
    const server = await serverFor(t, newDatabase, { env: { WEB_DIR: webBuild() } });
    for (const [name, [type, caching]] of Object.entries(FILES)) {
      for (const [accepted, encoding] of Object.entries({ "gzip, br": "br", gzip: "gzip", identity: null })) {
        const { body, headers } = await server.request("GET", name, {
          headers: { "Accept-Encoding": accepted },
        });
        assert.deepEqual(
          [body, headers.get("content-encoding"), headers.get("cache-control")],
          [name, encoding, caching],
        );
        assert.ok(headers.get("content-type").includes(type), name);
      }
    }
    for (const url of ["/", "/join/DEMO", "/join/unknown/?from=poster"]) {
      const { body, headers } = await server.request("GET", url);
      assert.deepEqual([body, headers.get("cache-control")], ["/index.html", "no-cache"]);
    }
    const missing = await server.request("GET", "/_expo/static/js/web/index-old.js");
    assert.deepEqual([missing.status, missing.headers.get("cache-control")], [404, "no-store"]);
  });

  it("says what to do when there is no web build", async (t) => {
    const server = await serverFor(t, newDatabase, { env: { WEB_DIR: path.join(tempDir(), "missing") } });
    assert.match((await server.request("GET", "/")).body.message, /not built/);
  });

  it("gives /content the same security and CORS headers as every other route", async (t) => {
    const server = await serverFor(t, newDatabase);
    const { headers: expected, body } = await server.request("GET", "/health");
    assert.deepEqual(body, { status: "ok" });
    assert.equal(expected.get("access-control-allow-origin"), "*");
    assert.match(
      expected.get("content-security-policy"),
      /^default-src 'self';script-src 'self' 'wasm-unsafe-eval';/,
    );
    assert.doesNotMatch(expected.get("content-security-policy"), /https:|upgrade-insecure-requests/);

    const names = ["content-security-policy", "access-control-allow-origin"];
    for (const url of ["/content?code=DEMO", "/content?code=wrong"]) {
      const { headers } = await server.request("GET", url);
      for (const name of names) assert.equal(headers.get(name), expected.get(name), name);
    }
  });

  it("lets another origin send a token and an ETag", async (t) => {
    const server = await serverFor(t, newDatabase);
    const asked = "authorization,if-none-match";
    for (const url of ["/content?code=DEMO", "/chat/consent"]) {
      const { status, headers } = await server.request("OPTIONS", url, {
        headers: { Origin: "http://localhost:8081", "Access-Control-Request-Headers": asked },
      });
      assert.deepEqual([status, headers.get("access-control-allow-headers")], [204, asked]);
      assert.match(headers.get("access-control-allow-methods"), /PUT.*DELETE/);
    }
  });
});
