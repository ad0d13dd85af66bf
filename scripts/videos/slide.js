import { createRequire } from "node:module";
import { Resvg } from "@resvg/resvg-js";
import { DRINK_FIGURES } from "./drinkFigures.js";
import { PALETTE } from "./palette.js";
import { box, repeat, text } from "./svg.js";
import { SYMBOL_FIGURES } from "./symbolFigures.js";

const WIDTH = 1280;
const HEIGHT = 720;
const SAFE_WIDTH = 1160;
// 20 px and 14 px high on a phone that shows the video 320 px wide.
const HEADLINE_SIZE = 80;
const LABEL_SIZE = 56;
const FIGURE_GAP = 44;
const MAX_SCALE = 1.15;

const FIGURES = new Map(Object.entries({ ...DRINK_FIGURES, ...SYMBOL_FIGURES }));

const FONT_FILE = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf",
);

const open = (content) =>
  new Resvg(`<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${content}</svg>`, {
    font: { loadSystemFonts: false, fontFiles: [FONT_FILE] },
  });

const textWidth = (words, size) => open(text(words, WIDTH / 2, HEIGHT / 2, size)).getBBox().width;

/** Reads a row of figures, each with an optional label: "juice, plus, water=250 ml". */
const readPicture = (picture) =>
  picture.split(",").map((item) => {
    const [name, label] = item.split("=").map((part) => part.trim());
    const found = FIGURES.get(name);
    if (!found)
      throw new Error(`There is no figure "${name}". Choose from: ${[...FIGURES.keys()].join(", ")}.`);
    return { ...found, label, width: Math.max(found.width, label ? textWidth(label, LABEL_SIZE) : 0) };
  });

const drawPicture = (picture) => {
  const figures = readPicture(picture);
  const rowWidth = figures.reduce((sum, { width }) => sum + width + FIGURE_GAP, -FIGURE_GAP);
  const scale = Math.min(MAX_SCALE, SAFE_WIDTH / rowWidth);
  const floor = (figures.some(({ label }) => label) ? 400 : 420) + 140 * scale;
  let left = -rowWidth / 2;
  const row = figures.map(({ svg, label, width }) => {
    const centre = left + width / 2;
    left += width + FIGURE_GAP;
    return `<g transform="translate(${centre})">${svg}${label ? text(label, 0, 74, LABEL_SIZE, PALETTE.accent) : ""}</g>`;
  });
  return `<g transform="translate(${WIDTH / 2} ${floor}) scale(${scale})">${row.join("")}</g>`;
};

const BACKGROUND =
  box(0, 0, WIDTH, HEIGHT, 0, PALETTE.night) +
  `<path d="M0 300 Q320 230 640 290 T1280 270 V720 H0 Z" fill="${PALETTE.glow}" opacity="0.55"/>`;

const drawSteps = (index, count) =>
  repeat(count, (step) =>
    box(
      WIDTH / 2 + (step - count / 2) * 56 + 6,
      36,
      44,
      8,
      4,
      step <= index ? PALETTE.accent : PALETTE.panel,
    ),
  );

/** Lays out one slide, and returns a function that draws it as a PNG with its picture faded in from 0 to 1. */
export const layOutSlide = ({ headline, picture, index, count }) => {
  if (textWidth(headline, HEADLINE_SIZE) > SAFE_WIDTH) {
    throw new Error(`The headline "${headline}" does not fit on one line. Shorten it.`);
  }
  const still = BACKGROUND + drawSteps(index, count) + text(headline, WIDTH / 2, 150, HEADLINE_SIZE);
  const row = drawPicture(picture);
  return (opacity) => open(`${still}<g opacity="${opacity}">${row}</g>`).render().asPng();
};
