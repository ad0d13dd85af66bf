import { html, raw } from "../html.js";
import { blend, inkOn, isColour, readableOn, shadeOf } from "./contrast.js";
import { initialsOf, isEmbeddedLogo } from "./sponsor.js";

// What the poster and the certificate share: the sponsor's colours and logo on white paper.

const PAPER = "#FFFFFF";
const UNBRANDED = "#075985";

/** CSS variables. `ink` reads on `brand` and `shade`; `accent` reads on paper and on `wash`. */
export const paperColoursOf = ({ brandColor }) => {
  const brand = isColour(brandColor) ? brandColor : UNBRANDED;
  const wash = blend(brand, PAPER, 0.91);
  const colours = { brand, wash, ink: inkOn(brand), shade: shadeOf(brand), accent: readableOn(wash, brand) };
  const variables = Object.entries({ ...colours, text: "#111827", muted: "#4B5563" });
  return raw(variables.map(([name, colour]) => `--${name}: ${colour};`).join(" "));
};

export const logoOf = ({ logoUrl, name }) =>
  isEmbeddedLogo(logoUrl)
    ? html`<img class="logo" src="${logoUrl}" alt="" />`
    : html`<span class="initials" aria-hidden="true">${initialsOf(name)}</span>`;

/** A style that shrinks a text beyond `length` characters, so that it keeps to about the same area. */
export const fitted = (text, length) =>
  `font-size: ${Math.min(1, Math.sqrt(length / text.length)).toFixed(2)}em`;
