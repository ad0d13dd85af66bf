import { PALETTE } from "./palette.js";

export const OUTLINE = `stroke="${PALETTE.text}" stroke-width="8" stroke-linecap="round" stroke-linejoin="round"`;

export const line = (d, colour = PALETTE.text, width = 8) =>
  `<path d="${d}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const area = (d, colour) => `<path d="${d}" fill="${colour}"/>`;

export const outlined = (d, colour = PALETTE.panel) => `<path d="${d}" fill="${colour}" ${OUTLINE}/>`;

export const dot = (x, y, radius, colour) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${colour}"/>`;

export const box = (x, y, width, height, radius, colour, extra = "") =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${colour}" ${extra}/>`;

const escapeText = (words) => words.replaceAll("&", "&amp;").replaceAll("<", "&lt;");

export const text = (words, x, y, size, colour = PALETTE.text) =>
  `<text x="${x}" y="${y}" font-family="Inter" font-weight="700" font-size="${size}" text-anchor="middle" fill="${colour}">${escapeText(words)}</text>`;

export const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join("");

/** A figure stands on y = 0, is centred on x = 0 and is at most 300 high. */
export const figure = (width, ...parts) => ({ width, svg: parts.join("") });
