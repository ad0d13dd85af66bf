import assert from "node:assert/strict";
import { test } from "node:test";
import { Resvg } from "@resvg/resvg-js";
import { compileWith, edited, JPEG, sponsorFiles, svg } from "../testing/contentFolder.js";

const LOGO = "sponsors/alpha/logo.svg";
const PNG = new Resvg(svg('<rect width="9" height="9"/>'), { font: { loadSystemFonts: false } })
  .render()
  .asPng();

const paddedTo = (size) => Buffer.concat([PNG], size);

test("a logo's type comes from its bytes, whatever its name", (t) => {
  for (const [type, bytes] of Object.entries({ png: PNG, jpeg: JPEG })) {
    const { content } = compileWith(t, { [LOGO]: bytes });
    assert.equal(content.sponsors[0].logoUrl, `data:image/${type};base64,${bytes.toString("base64")}`);
  }
});

for (const [name, changes, expected] of [
  ["a missing logo", { [LOGO]: null }, /not in this folder/],
  [
    "a logo in another folder",
    edited("sponsors/alpha/sponsor.yaml", "logo.svg", "../beta/logo.svg"),
    /not in this folder/,
  ],
  ["a cut PNG", { [LOGO]: PNG.subarray(0, -20) }, /cut short/],
  ["a cut JPEG", { [LOGO]: JPEG.subarray(0, -2) }, /cut short/],
  ["another format", { [LOGO]: "GIF89a" }, /not a PNG/],
  ["an SVG with a script", { [LOGO]: svg("<script>alert(1)</script>") }, /<script>/],
]) {
  test(`${name} gives a warning and no logo`, (t) => {
    const { content, report } = compileWith(t, changes);
    assert.equal(content.sponsors[0].logoUrl, null);
    assert.equal(report.length, 1);
    assert.match(report[0], expected);
  });
}

test("a logo may have 512 KB and no more", (t) => {
  assert.deepEqual(compileWith(t, { [LOGO]: paddedTo(512 * 1024) }).report, []);
  assert.match(compileWith(t, { [LOGO]: paddedTo(512 * 1024 + 1) }).report[0], /^error .*513 KB, and 512 KB/);
});

test("an offer's picture is checked and embedded like a logo, and an offer needs none", (t) => {
  const offers = ["", ", picture: offer.png", ", picture: gone.png", ", picture: script.svg"]
    .map((picture) => `  - { title: A, text: B${picture} }\n`)
    .join("");
  const { content, report } = compileWith(t, {
    ...sponsorFiles("alpha", `offers:\n${offers}`),
    "sponsors/alpha/offer.png": PNG,
    "sponsors/alpha/script.svg": svg("<script>alert(1)</script>"),
  });
  assert.deepEqual(
    content.sponsors[0].offers.map(({ pictureUrl }) => pictureUrl),
    [null, `data:image/png;base64,${PNG.toString("base64")}`, null, null],
  );
  assert.equal(report.length, 2);
  for (const line of report) assert.match(line, /^warning .*the offer is shown without one/);
});
