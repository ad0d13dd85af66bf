import { PALETTE } from "./palette.js";
import { OUTLINE, area, box, dot, figure, line, outlined, repeat, text } from "./svg.js";

const BUBBLES = [
  [-22, -44, 6],
  [18, -70, 8],
  [-12, -104, 7],
  [26, -128, 5],
]
  .map(([x, y, radius]) => dot(x, y, radius, "#FFFFFFB0"))
  .join("");

const STRAW = line("M8 -40 L40 -250 L78 -268", PALETTE.text, 10);

const glass = (colour, { level = 165, extra = "" } = {}) => {
  const halfWidth = 41 + level * 0.085;
  return figure(
    160,
    outlined("M-74 -210 H74 L57 -16 Q56 -4 44 -4 H-44 Q-56 -4 -57 -16 Z"),
    area(
      `M${-halfWidth} ${-level} q${halfWidth / 2} -12 ${halfWidth} 0 t${halfWidth} 0 L43 -18 H-43 Z`,
      colour,
    ),
    extra,
  );
};

const steam = (count, y) =>
  repeat(count, (index) => line(`M${(index - count / 2) * 38} ${y} q-14 -16 0 -32 t0 -32`, PALETTE.muted, 7));

const mug = (colour, extra = "") =>
  figure(
    200,
    line("M52 -128 h10 a34 38 0 0 1 0 76 h-10", PALETTE.text, 10),
    outlined("M-94 -160 H54 V-40 Q54 -4 18 -4 H-58 Q-94 -4 -94 -40 Z"),
    area("M-80 -132 H40 V-42 Q40 -18 16 -18 H-56 Q-80 -18 -80 -42 Z", colour),
    steam(3, -186),
    extra,
  );

const TEA_TAG = line("M-36 -160 V-100", PALETTE.foam, 4) + box(-54, -100, 36, 44, 6, PALETTE.foam);

const bottle = (colour) =>
  figure(
    130,
    outlined(
      "M-26 -262 V-240 Q-58 -222 -58 -186 V-28 Q-58 -4 -34 -4 H34 Q58 -4 58 -28 V-186 Q58 -222 26 -240 V-262 Z",
    ),
    area("M-44 -180 q22 -12 44 0 t44 0 V-32 Q44 -18 30 -18 H-30 Q-44 -18 -44 -32 Z", colour),
    box(-34, -296, 68, 34, 8, colour, OUTLINE),
    repeat(3, (index) => line(`M8 ${-140 + index * 42} h22`, PALETTE.foam, 6)),
  );

export const DRINK_FIGURES = {
  water: glass(PALETTE.accent),
  "last-sip": glass(PALETTE.accent, { level: 55 }),
  juice: glass(PALETTE.juice, {
    extra: dot(-62, -214, 28, PALETTE.juice) + dot(-62, -214, 17, PALETTE.spritzer),
  }),
  spritzer: glass(PALETTE.spritzer, { extra: BUBBLES.replaceAll("#FFFFFFB0", PALETTE.juice) }),
  lemonade: glass(PALETTE.lemonade, { extra: BUBBLES + STRAW }),
  cola: glass(PALETTE.cola, { extra: BUBBLES + STRAW }),
  milk: glass(PALETTE.foam),
  bottle: bottle(PALETTE.accent),
  "lemonade-bottle": bottle(PALETTE.lemonade),
  coffee: mug(PALETTE.coffee),
  "black-tea": mug(PALETTE.blackTea, TEA_TAG),
  "green-tea": mug(PALETTE.greenTea, TEA_TAG),
  "fruit-tea": mug(PALETTE.fruitTea, TEA_TAG),
  espresso: figure(
    170,
    line("M44 -92 h6 a20 22 0 0 1 0 44 h-12", PALETTE.text, 9),
    outlined("M-62 -108 H44 V-66 Q44 -22 0 -22 H-18 Q-62 -22 -62 -66 Z"),
    area("M-48 -88 H30 V-66 Q30 -36 0 -36 H-18 Q-48 -36 -48 -66 Z", PALETTE.coffee),
    line("M-80 -5 H66", PALETTE.text, 10),
    steam(2, -132),
  ),
  "energy-drink": figure(
    130,
    outlined("M-42 -236 H42 L56 -212 V-24 L44 -4 H-44 L-56 -24 V-212 Z", PALETTE.can),
    line("M-56 -208 H56 M-56 -28 H56", PALETTE.text, 6),
    area("M12 -184 L-30 -108 H-4 L-12 -52 L30 -132 H4 Z", PALETTE.sun),
  ),
  beer: figure(
    200,
    line("M52 -170 h16 q26 0 26 26 v56 q0 26 -26 26 h-16", PALETTE.text, 10),
    outlined("M-90 -210 H52 V-24 Q52 -4 32 -4 H-70 Q-90 -4 -90 -24 Z"),
    box(-76, -200, 114, 182, 10, PALETTE.beer),
    repeat(3, (index) => line(`M${-50 + index * 31} -146 V-50`, PALETTE.spritzer, 7)),
    repeat(4, (index) => dot(-73 + index * 36, -212 - (index % 3 ? 12 : 0), 29, PALETTE.foam)),
  ),
  wine: figure(
    150,
    outlined("M-52 -256 H52 Q92 -122 0 -108 Q-92 -122 -52 -256 Z"),
    area("M-49 -192 H49 Q52 -130 0 -122 Q-52 -130 -49 -192 Z", PALETTE.wine),
    line("M0 -108 V-6 M-46 -5 H46"),
  ),
  label: figure(
    230,
    box(-110, -280, 220, 276, 18, PALETTE.foam),
    text("100 ml", 0, -218, 48, PALETTE.night),
    line("M-84 -196 H84", PALETTE.night, 5),
    box(-96, -132, 192, 42, 10, PALETTE.accent),
    repeat(4, (row) =>
      line(`M-80 ${-157 + row * 46 - (row > 1 ? (row - 1) * 6 : 0)} h92 m36 0 h32`, PALETTE.panel, 11),
    ),
  ),
};
