import assert from "node:assert/strict";
import { test } from "node:test";
import { createSearch } from "./search.js";

const search = createSearch(
  [
    { name: "Mineralwasser" },
    { name: "Wassermelonensaft" },
    { name: "Stilles Wasser" },
    { name: "Sprudel", aliases: ["Wasser mit Kohlensäure", "Sparkling water"] },
    { name: "Körperwasser" },
    { name: "Weißbier (0,0 %)" },
    { name: "Café Crème" },
  ],
  ({ name }) => name,
);
const found = (query) => search(query).map(({ name }) => name);

test("whole words rank before word starts, and those before other matches", () => {
  assert.deepEqual(found("wasser"), [
    "Stilles Wasser",
    "Sprudel",
    "Wassermelonensaft",
    "Mineralwasser",
    "Körperwasser",
  ]);
});

test("case, accents, umlaut spellings and word order do not matter", () => {
  for (const query of ["Kör", "koerper", "KORPER", "Körper".normalize("NFD")])
    assert.deepEqual(found(query), ["Körperwasser"]);
  assert.deepEqual(found("weissbier"), ["Weißbier (0,0 %)"]);
  assert.deepEqual(found("creme cafe"), ["Café Crème"]);
  assert.deepEqual(found("water spark"), ["Sprudel"]);
});

test("a blank query finds everything, and pattern characters are plain text", () => {
  assert.equal(found("  ").length, 7);
  assert.deepEqual(found(".*"), []);
});

test("one typing error is forgiven, but not in a word that exists", () => {
  for (const query of ["Sprudl", "Spurdel", "Sprudell", "Dprudel"])
    assert.deepEqual(found(query), ["Sprudel"]);
  assert.deepEqual(found("stiles wassr"), ["Stilles Wasser"]);
  assert.deepEqual(found("water"), ["Sprudel"]);
  assert.deepEqual(found("Spardol"), []);
});

test("matches in the body come after all matches in a title", () => {
  const entries = [
    { term: "Schlaf", body: "Spätes Koffein stört." },
    { term: "Durst", body: "Ein Signal." },
    { term: "Entkoffeiniert", body: "" },
  ];
  const inTexts = createSearch(
    entries,
    ({ term }) => term,
    ({ body }) => body,
  );
  assert.deepEqual(inTexts("koffein"), [entries[2], entries[0]]);
  assert.deepEqual(inTexts("schlaf koffein"), [entries[0]]);
});
