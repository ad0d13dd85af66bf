import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { isAllowedLink } from "./links.js";

test("allows https, mailto and tel", () => {
  for (const url of [
    "https://kasse.example",
    "HTTPS://www.kasse.example:8443/über-uns?a=b@c#top",
    "mailto:service@kasse.example?subject=Frage",
    "tel:+49-30-23125-100",
    "tel:116117",
  ]) {
    assert.equal(isAllowedLink(url), true, url);
  }
});

test("refuses other schemes, relative links and disguised addresses", () => {
  for (const url of [
    "http://kasse.example",
    "javascript:alert(1)//https://kasse.example",
    " https://kasse.example",
    "data:text/html,hello",
    "//kasse.example",
    "/impressum",
    "https://",
    "https://kasse.example@other.example",
    "https://kasse.example\\@other.example",
    "https://k\u0430sse.example",
    "https://kasse.example/\u202egpj.exe",
    "https://kasse.example\njavascript:alert(1)",
    "mailto:",
    "tel:*21*123#",
    "",
    null,
  ]) {
    assert.equal(isAllowedLink(url), false, String(url));
  }
});

test("a URL parser sees the same scheme and no credentials in any allowed link", () => {
  const pieces = [
    "https:",
    "//",
    "mailto:",
    "tel:",
    "a",
    ".",
    "b.c",
    "@",
    ":",
    "/",
    "\\",
    "1",
    "?",
    "#",
    "\t",
  ];
  const urls = fc.tuple(
    fc.constantFrom("https://", "mailto:", "tel:", ""),
    fc.stringOf(fc.constantFrom(...pieces)),
  );
  fc.assert(
    fc.property(urls, (parts) => {
      const text = parts.join("");
      if (!isAllowedLink(text) || !URL.canParse(text)) return;
      const { protocol, username } = new URL(text);
      assert.ok(["https:", "mailto:", "tel:"].includes(protocol));
      assert.equal(username, "");
    }),
    { seed: 1, numRuns: 3000 },
  );
});
