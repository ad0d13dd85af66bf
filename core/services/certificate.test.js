import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { certificatePeriod, certificateStatus, readName } from "./certificate.js";
import { certificatePage } from "./certificatePage.js";

test("a certificate is earned from the programme's number of units", () => {
  const programme = { certificate: { minUnits: 20 } };
  assert.deepEqual(certificateStatus(programme, 19), { minUnits: 20, missingUnits: 1, isEarned: false });
  assert.deepEqual(certificateStatus(programme, 20), { minUnits: 20, missingUnits: 0, isEarned: true });
  for (const without of [null, {}, { certificate: null }]) assert.equal(certificateStatus(without, 28), null);
});

test("its dates end on day 28, or today if that is earlier", () => {
  assert.deepEqual(certificatePeriod("2027-03-10", "2027-06-01"), { from: "2027-03-10", to: "2027-04-06" });
  assert.equal(certificatePeriod("2027-03-10", "2027-03-30").to, "2027-03-30");
});

test("a name keeps its letters, on one line", () => {
  assert.deepEqual(readName(" Ays\u0327e\n Yılmaz-Łukasz "), { value: "Ayşe Yılmaz-Łukasz" });
  assert.deepEqual(readName(" \t"), { error: "blank" });
  assert.deepEqual(readName("a".repeat(101)), { error: "tooLong" });
});

test("no text of a participant or a sponsor adds markup to the page", () => {
  const texts = { programmeName: String, countOf: String, units: String };
  const marksWith = (text) => {
    const sponsor = { name: `A ${text}`, logoUrl: `data:image/png;base64,${text}`, brandColor: text };
    const page = certificatePage(
      { name: text, code: text, sponsor, doneCount: 1, unitCount: 2 },
      texts,
      "de",
    );
    return page.replace(/[^<>"']/g, "");
  };
  const part = fc.constantFrom("<b>", "&", '"', "'", "</style>", "a", " ");
  fc.assert(
    fc.property(fc.array(part, { minLength: 1 }), (parts) => marksWith(parts.join("")) === marksWith("a")),
    { seed: 1 },
  );
});
