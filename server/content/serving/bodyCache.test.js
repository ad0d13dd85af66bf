import assert from "node:assert/strict";
import { test } from "node:test";
import { createBodyCache } from "./bodyCache.js";

test("builds a body once, until newer ones push it out of the budget", async () => {
  const cache = createBodyCache(25);
  const built = [];
  const get = (name) =>
    cache.get(name, "identity", () => {
      built.push(name);
      return Buffer.alloc(10, name);
    });
  await Promise.all([get("a"), get("a"), get("b")]);
  await get("c");
  await get("b");
  assert.equal(String(await get("a")), "aaaaaaaaaa");
  assert.deepEqual(built, ["a", "b", "c", "a"]);
});

test("does not keep a failure", async () => {
  const cache = createBodyCache();
  await assert.rejects(cache.get("a", "identity", () => assert.fail("no memory")));
  assert.equal(String(await cache.get("a", "identity", () => Buffer.from("body"))), "body");
});
