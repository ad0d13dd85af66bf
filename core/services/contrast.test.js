import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { contrastOf, inkOn, isColour, readableOn, shadeOf } from "./contrast.js";

const colour = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, "0")}`);

test("gives the known WCAG ratios", () => {
  assert.equal(contrastOf("#000000", "#FFFFFF").toFixed(2), "21.00");
  assert.equal(contrastOf("#FFFFFF", "#767676").toFixed(2), "4.54");
  assert.equal(contrastOf("#0000FF", "#FFFFFF").toFixed(2), "8.59");
});

test("a colour is six hex digits and nothing else", () => {
  assert.equal(isColour("#0b6E6B"), true);
  for (const value of [null, "red", "#fff", "#0B6E6B; x", ["#0B6E6B"]]) assert.equal(isColour(value), false);
});

test("text is readable on every brand colour and its shade, and every brand colour can be made readable", () => {
  fc.assert(
    fc.property(colour, colour, (ground, brand) => {
      assert.ok(contrastOf(inkOn(ground), ground) >= 4.5);
      assert.ok(contrastOf(inkOn(ground), shadeOf(ground)) >= 4.5);
      assert.ok(contrastOf(readableOn(ground, brand), ground) >= 4.5);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("a colour that is readable stays as it is", () => {
  assert.equal(readableOn("#050816", "#ffd500"), "#ffd500");
});
