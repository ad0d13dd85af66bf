import { html } from "../html.js";
import { blend, inkOn, isColour, readableOn, shadeOf } from "./contrast.js";
import { initialsOf, isEmbeddedPicture } from "./sponsor.js";

// What the poster and the certificate share: the sponsor's colours and logo on white paper.

const PAPER = "#FFFFFF";
const UNBRANDED = "#075985";

/** `ink` reads on `brand` and `shade`; `accent`, `text` and `muted` read on paper and on `wash`. */
export const paperColoursOf = ({ brandColor }) => {
  const brand = isColour(brandColor) ? brandColor : UNBRANDED;
  const wash = blend(brand, PAPER, 0.91);
  const accent = readableOn(wash, brand);
  return { brand, wash, accent, ink: inkOn(brand), shade: shadeOf(brand), text: "#111827", muted: "#4B5563" };
};

/** Those colours as CSS variables. */
export const paperStyleOf = (sponsor) =>
  Object.entries(paperColoursOf(sponsor))
    .map(([name, colour]) => `--${name}: ${colour};`)
    .join(" ");

export const logoOf = ({ logoUrl, name }) =>
  isEmbeddedPicture(logoUrl)
    ? html`<img class="logo" src="${logoUrl}" alt="" />`
    : html`<span class="initials" aria-hidden="true">${initialsOf(name)}</span>`;

/** A style that shrinks a text beyond `length` characters, so that it keeps to about the same area. */
export const fitted = (text, length) =>
  `font-size: ${Math.min(1, Math.sqrt(length / text.length)).toFixed(2)}em`;
