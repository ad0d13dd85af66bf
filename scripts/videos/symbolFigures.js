import { PALETTE } from "./palette.js";
import { OUTLINE, area, box, dot, figure, line, outlined, repeat, text } from "./svg.js";

const tick = (x, y, size, colour) =>
  line(`M${x - size} ${y} l${size * 0.7} ${size * 0.7} l${size * 1.3} ${-size * 1.4}`, colour, size * 0.45);

const turned = (degrees, centreY, svg) => `<g transform="rotate(${degrees} 0 ${centreY})">${svg}</g>`;

/** A pile of sugar cubes, each row one shorter than the row below. */
const cubes = (...rows) =>
  figure(
    rows[0] * 58,
    ...rows.map((count, row) =>
      repeat(count, (index) => {
        const [x, y] = [(index - count / 2) * 58 + 3, -52 - row * 57];
        return box(x, y, 52, 52, 8, PALETTE.muted) + box(x, y, 52, 44, 8, PALETTE.foam);
      }),
    ),
  );

const ring = (share, colour, centre) => {
  const circle = `cx="0" cy="-125" r="108" fill="none" stroke-width="30"`;
  return figure(
    250,
    `<circle ${circle} stroke="#24344F"/>`,
    turned(
      -90,
      -125,
      `<circle ${circle} stroke="${colour}" stroke-linecap="round" stroke-dasharray="${share * 2 * Math.PI * 108} 999"/>`,
    ),
    centre,
  );
};

const week = (missedDay) =>
  figure(
    760,
    repeat(7, (day) => {
      const x = (day - 3) * 110;
      return day === missedDay
        ? `<circle cx="${x}" cy="-140" r="44" fill="none" stroke="${PALETTE.muted}" stroke-width="7"/>`
        : dot(x, -140, 48, PALETTE.accent) + tick(x, -140, 22, PALETTE.night);
    }),
  );

const bar = (height) => figure(240, box(-80, -height, 160, height, 16, PALETTE.accent));

const sign = (d) => figure(80, line(d, PALETTE.muted, 12));

export const SYMBOL_FIGURES = {
  green: figure(180, dot(0, -90, 90, PALETTE.green)),
  yellow: figure(
    200,
    `<path d="M0 -168 L90 -10 H-90 Z" fill="${PALETTE.yellow}" stroke="${PALETTE.yellow}" stroke-width="20" stroke-linejoin="round"/>`,
  ),
  red: figure(170, box(-85, -170, 170, 170, 18, PALETTE.red)),
  plus: sign("M-30 -100 H30 M0 -130 V-70"),
  equals: sign("M-30 -116 H30 M-30 -84 H30"),
  arrow: sign("M-34 -100 H34 m-28 -28 l28 28 l-28 28"),
  cube: cubes(1),
  "cubes-2": cubes(2),
  "cubes-8": cubes(4, 3, 1),
  "cubes-17": cubes(6, 5, 4, 2),
  sweetener: figure(
    150,
    box(-26, -206, 52, 36, 8, PALETTE.accent, OUTLINE),
    box(-62, -176, 124, 130, 22, PALETTE.panel, OUTLINE),
    text("E", 0, -84, 76, PALETTE.accent),
    repeat(3, (index) => dot(-38 + index * 38, -14, 13, PALETTE.foam)),
  ),
  apple: figure(
    190,
    line("M0 -150 Q0 -186 -14 -204", PALETTE.coffee, 10),
    area("M6 -172 Q16 -218 64 -212 Q56 -168 6 -172 Z", PALETTE.greenTea),
    area(
      "M0 -150 C60 -186 104 -140 90 -80 C78 -24 40 10 0 -8 C-40 10 -78 -24 -90 -80 C-104 -140 -60 -186 0 -150 Z",
      PALETTE.fruitTea,
    ),
  ),
  heart: figure(
    240,
    area("M0 -4 C-190 -120 -90 -274 0 -176 C90 -274 190 -120 0 -4 Z", PALETTE.fruitTea),
    line("M-72 -118 h40 l16 -32 l28 68 l18 -36 h42", PALETTE.foam, 10),
  ),
  clock: figure(
    230,
    `<circle cx="0" cy="-114" r="110" fill="${PALETTE.panel}" ${OUTLINE}/>`,
    repeat(12, (hour) => turned(hour * 30, -114, line("M0 -204 v10", PALETTE.muted, 6))),
    line("M0 -178 V-114 L44 -88", PALETTE.accent, 12),
  ),
  sun: figure(
    240,
    dot(0, -120, 62, PALETTE.sun),
    repeat(8, (ray) => turned(ray * 45, -120, line("M0 -232 v24", PALETTE.sun, 13))),
  ),
  moon: figure(
    210,
    area("M-10 -216 A106 106 0 1 0 104 -74 A92 92 0 0 1 -10 -216 Z", PALETTE.spritzer),
    dot(52, -170, 9, PALETTE.text),
    dot(92, -208, 6, PALETTE.text),
  ),
  screen: figure(
    300,
    box(-145, -240, 290, 186, 16, PALETTE.panel, OUTLINE),
    line("M-108 -196 h110", PALETTE.accent, 12),
    line("M-108 -150 h210 M-108 -108 h160", PALETTE.muted, 12),
    line("M0 -52 V-6 M-60 -5 H60", PALETTE.text, 10),
  ),
  helmet: figure(
    270,
    area("M-112 -34 A112 124 0 0 1 112 -34 Z", PALETTE.sun),
    box(-24, -174, 48, 112, 14, PALETTE.beer),
    box(-134, -40, 268, 38, 18, PALETTE.beer),
  ),
  plate: figure(
    310,
    `<circle cx="0" cy="-104" r="100" fill="${PALETTE.panel}" ${OUTLINE}/>`,
    `<circle cx="0" cy="-104" r="60" fill="none" stroke="${PALETTE.muted}" stroke-width="6"/>`,
    line("M-152 -200 v46 q0 20 18 20 t18 -20 v-46 M-134 -200 V-6"),
    outlined("M132 -6 V-200 Q160 -160 152 -104 H132", PALETTE.text),
  ),
  magnifier: figure(
    210,
    line("M34 -78 L92 -14", PALETTE.accent, 24),
    `<circle cx="-22" cy="-140" r="78" fill="${PALETTE.panel}" stroke="${PALETTE.text}" stroke-width="12"/>`,
    line("M-68 -144 a46 46 0 0 1 42 -42", PALETTE.muted),
  ),
  "half-ring": ring(
    0.5,
    PALETTE.accent,
    area("M0 -184 C70 -104 34 -72 0 -72 C-34 -72 -70 -104 0 -184 Z", PALETTE.accent),
  ),
  "full-ring": ring(1, PALETTE.accent, tick(0, -125, 44, PALETTE.text)),
  "score-75": ring(0.75, PALETTE.green, text("75", 0, -94, 88)),
  "short-bar": bar(70),
  "medium-bar": bar(160),
  "tall-bar": bar(260),
  "full-week": week(),
  "week-with-gap": week(3),
};
