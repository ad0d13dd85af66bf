import assert from "node:assert/strict";
import { test } from "node:test";
import { Resvg } from "@resvg/resvg-js";
import { svg } from "../testing/contentFolder.js";
import { cleanSvg } from "./cleanSvg.js";

const SQUARE = '<rect width="9" height="9"/>';
const OUTSIDE = "https://other.example/x";

const doubling = Array.from(
  { length: 30 },
  (_, level) => `<g id="l${level}"><use href="#l${level + 1}"/><use href="#l${level + 1}"/></g>`,
).join("");

for (const [name, source] of Object.entries({
  "a script": svg(`<script>alert(1)</script>${SQUARE}`),
  "a script behind a prefix": svg(
    `<s:script xmlns:s="http://www.w3.org/2000/svg">alert(1)</s:script>${SQUARE}`,
  ),
  "an event handler": svg(SQUARE, 'onload="alert(1)"'),
  "embedded HTML": svg(`<foreignObject><p xmlns="http://www.w3.org/1999/xhtml">x</p></foreignObject>`),
  "a link": svg(`<a href="javascript:alert(1)">${SQUARE}</a>`),
  "an animated attribute": svg(`<use href="#a"><set attributeName="href" to="${OUTSIDE}"/></use>`),
  "a remote image": svg(`<image xlink:href="${OUTSIDE}"/>`),
  "an SVG inside an image": svg('<image href="data:image/svg+xml;base64,AAAA"/>'),
  "a remote shape": svg(`<use xmlns:z="http://www.w3.org/1999/xlink" z:href="${OUTSIDE}#a"/>`),
  "a remote fill": svg(`<rect fill="URL( '${OUTSIDE}' )"/>`),
  "an imported style": svg(`<style>@import "${OUTSIDE}";</style>`),
  "an escaped url": svg(`<rect style="fill:\\75rl(${OUTSIDE})"/>`),
  "a url split by a comment": svg(`<style>a{fill:u<!-- -->r<![CDATA[l]]>&#40;${OUTSIDE})}</style>`),
  "another function that loads": svg(`<style>a{background:-webkit-image-set("${OUTSIDE}" 1x)}</style>`),
  "an external entity": `<!DOCTYPE svg [<!ENTITY x SYSTEM "${OUTSIDE}">]>${svg("<text>&x;</text>")}`,
  "shapes that multiply": svg(doubling),
  "a shape that uses itself": svg('<g id="a"><use href="#a"/></g>'),
  "endless nesting": svg("<g>".repeat(20_000) + "</g>".repeat(20_000)),
  "a file cut short": svg(SQUARE).slice(0, -9),
  "another kind of document": "<html><body/></html>",
})) {
  test(`refuses ${name}`, () => {
    assert.deepEqual(Object.keys(cleanSvg(source)), ["fault"]);
  });
}

test("leaves out whatever is not part of the drawing", () => {
  const source = `<?xml version="1.0"?><?xml-stylesheet href="${OUTSIDE}"?><!DOCTYPE svg SYSTEM "${OUTSIDE}">${svg(
    `<!-- note --><title>Logo</title><script xmlns="http://www.w3.org/1999/xhtml" src="${OUTSIDE}"/>${SQUARE}`,
    `xml:base="${OUTSIDE}"`,
  )}`;
  assert.equal(
    cleanSvg(source).svg,
    `<svg viewBox="0 0 9 9" xmlns="http://www.w3.org/2000/svg">${SQUARE}</svg>`,
  );
});

test("an exported logo draws the same pixels after cleaning", () => {
  const source = svg(
    `<metadata><x:editor xmlns:x="urn:editor"/></metadata>
    <defs>
      <style><![CDATA[ .a { fill: url(#fade) } g > .b { fill: rgb(200, 0, 40); clip-path: url(#half) } ]]></style>
      <linearGradient id="stops"><stop stop-color="#06c"/><stop offset="1" style="stop-color:#0c6"/></linearGradient>
      <linearGradient id="fade" xlink:href="#stops" gradientTransform="rotate(40)"/>
      <clipPath id="half"><rect width="4" height="9"/></clipPath>
      <circle id="dot" r="1" fill="#fff"/>
    </defs>
    <g id="Layer (1)" data-name="Layer 1"><rect class="a" width="9" height="9"/><circle class="b" cx="4" cy="4" r="3"/></g>
    <use xlink:href="#dot" transform="translate (7 7)"/>`,
  );
  const pixelsOf = (text) =>
    new Resvg(text, { fitTo: { mode: "width", value: 45 }, font: { loadSystemFonts: false } }).render()
      .pixels;
  assert.ok(new Set(pixelsOf(source)).size > 20);
  assert.ok(pixelsOf(cleanSvg(source).svg).equals(pixelsOf(source)));
});

test("adds the namespace and viewBox that a viewer needs", () => {
  const { svg: cleaned } = cleanSvg(`<svg width="20px" height="10">${SQUARE}</svg>`);
  assert.match(cleaned, /viewBox="0 0 20 10" xmlns="http:\/\/www.w3.org\/2000\/svg"/);
});
