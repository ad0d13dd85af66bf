// Contrast as WCAG 2.2 defines it. Colours are "#RRGGBB".

const WHITE = "#FFFFFF";
const BLACK = "#000000";
const TEXT_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

export const isColour = (value) => typeof value === "string" && /^#[0-9a-f]{6}$/i.test(value);

const channelsOf = (colour) => [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));

const colourOf = (channels) =>
  `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, "0")).join("")}`;

const luminanceOf = (colour) =>
  channelsOf(colour)
    .map((channel) => channel / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4))
    .reduce((sum, light, index) => sum + light * LUMINANCE_WEIGHTS[index], 0);

export const contrastOf = (one, other) => {
  const luminances = [one, other].map(luminanceOf);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

export const blend = (colour, towards, share) => {
  const targets = channelsOf(towards);
  return colourOf(channelsOf(colour).map((channel, index) => channel + (targets[index] - channel) * share));
};

/** White or black, whichever reads better. One of the two is readable on every colour. */
export const inkOn = (ground) => (contrastOf(WHITE, ground) >= contrastOf(BLACK, ground) ? WHITE : BLACK);

/** A shade of the ground for ornaments. It lies further from the ink, so text across it loses nothing. */
export const shadeOf = (ground) => blend(ground, inkOn(ground) === WHITE ? BLACK : WHITE, 0.14);

/** The colour, made only as much lighter or darker as text on this ground needs. */
export const readableOn = (ground, colour, contrast = TEXT_CONTRAST) => {
  const ink = inkOn(ground);
  for (let share = 0; share < 1; share += 0.05) {
    const candidate = blend(colour, ink, share);
    if (contrastOf(candidate, ground) >= contrast) return candidate;
  }
  return ink;
};
