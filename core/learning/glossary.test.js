import assert from "node:assert/strict";
import { test } from "node:test";
import { createGlossarySearch, whyFound } from "./glossary.js";

const SWEETENERS = {
  term: "Süßungsmittel",
  aliases: ["Aspartam"],
  body: "Dieser Rat gilt nicht für Menschen mit **Diabetes**. Nutz sie nur als Schritt zu Ungesüßtem.",
};
const ALCOHOL = { term: "Alkohol", body: "[Beratung](https://hilfe.example/zucker) ist anonym." };
const DIABETES = { term: "Diabetes", body: "Frag in der Arztpraxis." };
const search = createGlossarySearch([ALCOHOL, SWEETENERS, DIABETES]);

test("a word in the text is found after the terms, through Markdown but not in a link's address", () => {
  assert.deepEqual(search("diabetes"), [DIABETES, SWEETENERS]);
  assert.deepEqual(search("berat"), [ALCOHOL]);
  assert.deepEqual(search("zucker"), []);
});

test("one or two letters look at terms and aliases only, since nearly every text holds them", () => {
  assert.deepEqual(search("nu"), []);
  assert.deepEqual(search("nut"), [SWEETENERS]);
});

test("a row says why it was found, unless its term does", () => {
  assert.deepEqual(whyFound(SWEETENERS, "suessung"), {});
  assert.deepEqual(whyFound(SWEETENERS, "Süßungsmitel"), {});
  assert.deepEqual(whyFound(SWEETENERS, "aspar"), { alias: "Aspartam" });
  assert.deepEqual(whyFound(SWEETENERS, "süß diabetes"), {
    excerpt: "… Rat gilt nicht für Menschen mit Diabetes",
  });
  assert.deepEqual(whyFound(ALCOHOL, "anonym"), { excerpt: "Beratung ist anonym" });
  assert.deepEqual(whyFound(SWEETENERS, "nutz"), { excerpt: "Nutz sie nur als Schritt …" });
});
