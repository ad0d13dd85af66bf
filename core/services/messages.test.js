import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { readChatBody, readFeedbackText, readNickname } from "./messages.js";

test("chat text is trimmed, may have several lines, and must not be blank", () => {
  assert.deepEqual(readChatBody("  Hallo\r\n\tdu "), { value: "Hallo\r\n\tdu" });
  assert.deepEqual(readChatBody(" \n "), { error: "blank" });
});

test("lengths count characters, so an emoji is one", () => {
  for (const [read, max] of [
    [readChatBody, 2000],
    [readFeedbackText, 1000],
    [readNickname, 30],
  ]) {
    assert.deepEqual(read("🍵".repeat(max)), { value: "🍵".repeat(max) });
    assert.deepEqual(read("a".repeat(max + 1)), { error: "tooLong" });
  }
});

test("control characters and half emojis are refused", () => {
  for (const read of [readChatBody, readFeedbackText, readNickname]) {
    for (const text of ["a\0b", "a\x1b[2J", "a\x9bb", "a\ud83c"]) {
      assert.deepEqual(read(text), { error: "badCharacters" });
    }
  }
  assert.deepEqual(readNickname("two\nlines"), { error: "badCharacters" });
});

test("feedback may have no text", () => assert.deepEqual(readFeedbackText("  "), { value: "" }));

test("every accepted nickname survives as the last segment of a URL", () => {
  const nicknames = fc.oneof(fc.string16bits(), fc.stringOf(fc.constantFrom(..."./%2e ")));
  const survives = (text) => {
    const { value } = readNickname(text);
    if (value === undefined) return;
    const { pathname } = new URL(`http://localhost/seats/${encodeURIComponent(value)}`);
    assert.equal(decodeURIComponent(pathname.split("/").at(-1)), value);
  };
  fc.assert(fc.property(nicknames, survives), { seed: 1, numRuns: 500, examples: [["."], [" .. "]] });
});
