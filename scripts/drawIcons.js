import { writeFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";

const DROP = "M512 330c58 72 118 142 118 222a118 118 0 0 1-236 0c0-80 60-150 118-222z";

const mark = ({ track, arc, drop }) => `
  <circle cx="512" cy="512" r="280" fill="none" stroke="${track}" stroke-width="52"/>
  <circle cx="512" cy="512" r="280" fill="none" stroke="${arc}" stroke-width="52" stroke-linecap="round"
    stroke-dasharray="1320 1760" transform="rotate(-90 512 512)"/>
  <path d="${DROP}" fill="${drop}"/>`;

const COLOURED = `
  <linearGradient id="water" x2="0" y2="1"><stop stop-color="#7DD3FC"/><stop offset="1" stop-color="#0EA5E9"/></linearGradient>
  ${mark({ track: "#172036", arc: "#34D399", drop: "url(#water)" })}`;

const draw = (name, width, viewBox, shapes) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${shapes}</svg>`;
  const png = new Resvg(svg, { fitTo: { mode: "width", value: width } }).render().asPng();
  writeFileSync(new URL(`../client/${name}.png`, import.meta.url), png);
};

// The ring lies within the middle 80 %, which is what a mask leaves of a web app's icon.
const drawIcon = (name, width) =>
  draw(name, width, "112 112 800 800", `<rect width="1024" height="1024" fill="#050816"/>${COLOURED}`);

drawIcon("assets/icon", 1024);
for (const width of [180, 192, 512]) drawIcon(`public/icons/${width}`, width);
// Android crops an adaptive icon to its middle 61 %.
draw("assets/mark", 1024, "0 0 1024 1024", COLOURED);
draw("assets/notification", 96, "192 192 640 640", mark({ track: "none", arc: "#fff", drop: "#fff" }));
