import assert from "node:assert/strict";
import { test } from "node:test";
import { SECTION_SHAPES } from "../contentShape.js";
import { currentOffers, initialsOf, isEmbeddedPicture, shortcutsOf } from "./sponsor.js";

test("initials", () => {
  for (const [name, initials] of [
    ["Musterkasse Nord", "MN"],
    ["Kasse für Ärzte und Pflege", "KÄ"],
    ["BKK Beispiel", "BKK"],
    ["beispiel-kasse", "BK"],
    ["„U\u0308berall“", "Ü"],
    ["…", ""],
  ]) {
    assert.equal(initialsOf(name), initials);
  }
});

test("an offer shows on its last day and is gone the day after", () => {
  const offers = [{ validUntil: "2027-01-05" }, { validUntil: "2027-01-06" }, { validUntil: null }];
  assert.deepEqual(currentOffers({ offers }, "2027-01-06"), offers.slice(1));
  assert.deepEqual(currentOffers({}, "2027-01-06"), []);
});

test("only an embedded PNG, JPEG or SVG is a logo", () => {
  for (const type of ["png", "jpeg", "svg+xml"])
    assert.ok(isEmbeddedPicture(`data:image/${type};base64,AAAA`));
  for (const url of [null, "", "/logo.png", "https://kasse.example/logo.png", "data:text/html;base64,AAAA"]) {
    assert.equal(isEmbeddedPicture(url), false);
  }
});

test("a shortcut uses what a service contact states, and only then what the contact text holds", () => {
  const shortcuts = shortcutsOf({
    contactText: "Fax 030 23125 999, a@kasse.example oder www.kasse.example",
    contacts: [{ phone: "030 23125 100", email: "c@kasse.example" }],
  });
  assert.deepEqual(
    shortcuts.map(({ url }) => url),
    ["tel:03023125100", "mailto:c@kasse.example", "https://www.kasse.example"],
  );
  assert.deepEqual(shortcutsOf({ contactText: "Komm vorbei." }), []);
});

test("a sponsor's optional parts may be missing, but not malformed", () => {
  const plain = { id: "a", name: "A", logoUrl: null, description: "", contactText: "" };
  assert.equal(SECTION_SHAPES.sponsor(plain), true);
  for (const part of [
    { offers: "none" },
    { offers: [{ title: "A", text: "B", validUntil: "soon" }] },
    { questions: [{ question: "Why?" }] },
    { contacts: [{ label: "A", phone: 30 }] },
    { legalLinks: [null] },
  ]) {
    assert.equal(SECTION_SHAPES.sponsor({ ...plain, ...part }), false);
  }
});
