import assert from "node:assert/strict";
import { test } from "node:test";
import { layOutSlide } from "./slide.js";

const slide = (changes) =>
  layOutSlide({ headline: "Wasser", picture: "water", index: 0, count: 3, ...changes });

test("a slide is a 720p PNG, also with markup characters in its text", () => {
  const png = slide({ headline: "Tee & <Saft>", picture: "juice=< 5 g, plus, water" })(1);
  assert.deepEqual([png.readUInt32BE(16), png.readUInt32BE(20)], [1280, 720]);
});

test("the headline, the labels and the fade all change what is drawn", () => {
  const plain = slide()(1);
  assert.ok(plain.equals(slide()(1)));
  assert.ok(!plain.equals(slide({ headline: "Water" })(1)));
  assert.ok(!plain.equals(slide()(0.5)));
  assert.ok(!slide({ picture: "water=1" })(1).equals(slide({ picture: "water=2" })(1)));
});

test("a headline that would be cut off is refused", () => {
  assert.throws(
    () => slide({ headline: "Eine Überschrift, die viel zu lang für eine Zeile ist" }),
    /Shorten it/,
  );
});

test("an unknown figure is refused with the figures that exist", () => {
  assert.throws(() => slide({ picture: "water, teapot" }), /no figure "teapot".*bottle/);
});
