import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { linksOfContact, splitContacts } from "./contacts.js";
import { isAllowedLink } from "./links.js";

const urlsIn = (text) => splitContacts(text).flatMap(({ url }) => url ?? []);

const expectUrls = (examples) => {
  for (const [text, ...urls] of examples) assert.deepEqual(urlsIn(text), urls, text);
};

test("finds phone numbers as people write them", () =>
  expectUrls([
    ["Ruf an: +49 30 23125 100.", "tel:+493023125100"],
    ["+49 (0)30 23125-100", "tel:+493023125100"],
    ["+49 (30) 23125 100", "tel:+493023125100"],
    ["(030) 23125 100", "tel:03023125100"],
    ["Tel.030/23125100", "tel:03023125100"],
    ["040 / 66969 – 100", "tel:04066969100"],
    ["030\u00a023125\u00a0100", "tel:03023125100"],
    ["Nachts hilft die 116 117", "tel:116117"],
    ["030 23125 100 / 040 66969 100", "tel:03023125100", "tel:04066969100"],
    ["030 23125 100\n040 66969 100", "tel:03023125100", "tel:04066969100"],
  ]));

test("keeps hours and prices out of the number before them", () => {
  for (const rest of [
    "8-18 Uhr",
    "08:00–18:00",
    "– 24 Stunden",
    "24/7",
    "(14 Cent pro Minute)",
    "am Montag",
    "365 Tage im Jahr",
    "– 365 Tage im Jahr",
    "7 days a week",
    "an 365 Tagen",
    "montags bis freitags",
    "oder per E-Mail",
    "to reach us",
  ]) {
    assert.deepEqual(urlsIn(`030 23125 100 ${rest}`), ["tel:03023125100"], rest);
  }
});

test("links no number whose last digits may belong to the words after it", () => {
  for (const rest of [
    "14 Cent pro Minute",
    "0,14 € pro Minute",
    "100 % kostenlos",
    "52 Wochen im Jahr",
    "5 Tage die Woche",
    "12 months a year",
    "8 bis 18 Uhr",
    "8-18 täglich",
    "9 am to 5 pm",
    "9am",
    "24-Stunden-Hotline",
    "10115 Berlin",
  ]) {
    const urls = urlsIn(`030 23125 200 ${rest}`);
    assert.ok(
      urls.every((url) => url === "tel:03023125200"),
      `${rest}: ${urls}`,
    );
  }
  expectUrls([
    ["030 23125200 Kundenservice", "tel:03023125200"],
    ["030 23125-200 Kundenservice", "tel:03023125200"],
  ]);
});

test("takes no date, time, postcode or account number for a phone number", () =>
  expectUrls([
    ["Ab 01.02.2027 oder 01/02/2027, 08:00-18:00 Uhr"],
    ["Hauptstraße 5, 01067 Dresden"],
    ["IBAN DE02 0000 0000 0000 0000 00"],
    ["Nummer A012345678, Betriebsnummer 12345678"],
  ]));

test("finds mail and web addresses without the marks around them", () =>
  expectUrls([
    ["E-Mail:service@kasse.example.", "mailto:service@kasse.example"],
    ["<jörg.b+bgf@post.kasse.example>", "mailto:jörg.b+bgf@post.kasse.example"],
    ["(siehe https://kasse.example/a?b=030123456).", "https://kasse.example/a?b=030123456"],
    ["„www.kasse.example“, gern", "https://www.kasse.example"],
    ["Mehr auf example.org/kurse!", "https://example.org/kurse"],
    ["z.B. bzw.der Rest"],
  ]));

test("links no address that the app may not open, nor a part of one", () =>
  expectUrls([
    ["http://www.kasse.example"],
    ["javascript:alert(1)"],
    ["https://kasse.example@other.example"],
    ["www.grüne-kasse.example"],
  ]));

test("the pieces always make up the text, and every link is allowed", () => {
  const part = fc.constantFrom(
    ..."0 30 +49 ( ) / - . : @ www. https:// a ü de kasse.example".split(" "),
    " ",
    "\n",
  );
  fc.assert(
    fc.property(fc.array(part, { maxLength: 30, size: "max" }), (parts) => {
      const pieces = splitContacts(parts.join(""));
      assert.equal(pieces.map(({ text }) => text).join(""), parts.join(""));
      assert.ok(pieces.every(({ url }) => url === null || isAllowedLink(url)));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("a service contact offers only what it has and the app may open", () => {
  assert.deepEqual(
    linksOfContact({ phone: "030 / 23125 100", email: null, url: "https://www.kasse.example/" }),
    [
      { text: "030 / 23125 100", url: "tel:03023125100" },
      { text: "kasse.example", url: "https://www.kasse.example/" },
    ],
  );
  assert.deepEqual(linksOfContact({ phone: "none", email: "nobody", url: "javascript:alert(1)" }), []);
});
