// Vessels stand on the middle line x = 0 of this box, and are seen a little from above.
export const VIEW_BOX = "-32 0 64 64";
const TILT = 0.17;

const steam = (x, y) => `M${x} ${y}c-2.6-2.6 2.6-4.4 0-7.4`;
const stem = (top, foot) =>
  `M0 ${top}V56M${-foot} 59.4Q-1 58.6 0 55Q1 58.6 ${foot} 59.4Q0 61.4 ${-foot} 59.4`;
const saucer = (radius, y) => `M${-radius} ${y}Q0 ${y + radius * 0.36} ${radius} ${y}`;

/**
 * `wall`: the right side from bottom to rim, as radius and y in turn; its corners get rounded.
 * `levels`: the liquid's y when empty and when full. `trim`: lines beside the body. `head`: the height of foam.
 */
const SHAPES = {
  glass: { wall: [13, 57, 17, 11], levels: [53, 17] },
  tall: { wall: [10.5, 58, 13, 14], levels: [54.5, 19], trim: "M0.5 47L6.5 7.5q.4-2.2 2.6-2.8L16 3" },
  mug: {
    wall: [0, 59.5, 10, 59.3, 15.5, 57, 15.5, 48, 15.5, 20],
    levels: [59.5, 26],
    trim: `M15.5 28h3c10 0 10 19 0 19h-3${steam(-5, 12)}${steam(5, 12)}`,
  },
  cup: {
    wall: [0, 55, 9, 54.8, 18.5, 46, 19, 24],
    levels: [55, 30.5],
    trim: `M18.8 30.5c11-3 11 13-1.6 11.5${saucer(23, 55)}${steam(-8, 16)}${steam(0, 14)}${steam(8, 16)}`,
  },
  espresso: {
    wall: [0, 55, 7, 54.8, 13, 49, 13.5, 31],
    levels: [55, 36],
    trim: `M13.4 36c8.5-2 8.5 10-1.3 9.5${saucer(18, 56)}${steam(0, 23)}`,
  },
  bottle: {
    wall: [0, 61.5, 8, 61.3, 12, 60, 12, 54, 12, 32, 12, 25, 4.5, 18, 4.5, 13, 4.5, 8],
    levels: [61.5, 17],
    trim: "M-5.5 8V4.5q0-1.5 1.5-1.5h8q1.5 0 1.5 1.5V8z",
  },
  can: {
    wall: [0, 60, 9, 59.8, 14, 57, 14, 51, 14, 18, 14, 14, 11.5, 11, 11.5, 9],
    levels: [60, 16],
    trim: "M-2 9h3l5-5.5M-13.3 14.5q13.3 4.5 26.6 0",
    isFizzy: true,
  },
  beer: {
    wall: [15, 57, 14, 9],
    levels: [53, 19],
    trim: "M14.3 20h5.7q6 0 6 6v12q0 8-11.2 9",
    head: 8,
    isFizzy: true,
  },
  wine: { wall: [0, 39, 12, 38, 18, 24, 12, 5], levels: [39, 13], trim: stem(39, 11) },
  flute: { wall: [0, 43, 6, 41, 9.5, 25, 7.5, 4], levels: [43, 9], trim: stem(43, 9), isFizzy: true },
  shot: { wall: [9.5, 58, 13, 25], levels: [51, 30] },
  cocktail: {
    wall: [0, 39, 21, 14],
    levels: [39, 19],
    trim: `${stem(39, 11)}M2 29L13.5 8a2.6 2.6 0 1 0-.01-.005`,
  },
};

// Across the liquid from -1 to 1, down it from 0 to 1, and the radius.
const BUBBLES = [
  [0.4, 0.26, 1.3],
  [-0.05, 0.42, 0.9],
  [0.5, 0.56, 0.9],
  [0.1, 0.74, 1.2],
];

const between = (from, to, share) => from + (to - from) * share;
const short = (number) => Math.round(number * 100) / 100;

/** Chaikin's corner cutting: each pass replaces a corner by two gentler ones. */
const rounded = (points, passes = 3) => {
  if (passes === 0) return points;
  const towards = (point, other) => point.map((value, axis) => between(value, other[axis], 0.25));
  const cut = points
    .slice(1, -1)
    .flatMap((point, i) => [towards(point, points[i]), towards(point, points[i + 2])]);
  return rounded([points[0], ...cut, points.at(-1)], passes - 1);
};

const wallOf = ({ wall }) => rounded(wall.flatMap((radius, i) => (i % 2 ? [] : [[radius, wall[i + 1]]])));

const radiusAt = (wall, y) => {
  const above = wall.findIndex((point, index) => index > 0 && point[1] <= y);
  const [[r0, y0], [r1, y1]] = [wall[above - 1], wall[above]];
  return between(r0, r1, (y - y0) / (y1 - y0));
};

const slice = (wall, bottom, top) => [
  [radiusAt(wall, bottom), bottom],
  ...wall.filter(([, y]) => y < bottom && y > top),
  [radiusAt(wall, top), top],
];

const through = (points) => points.map((point) => point.map(short).join(" ")).join("L");
const arcTo = (x, y, tilt = TILT) =>
  `A${short(Math.abs(x))} ${short(Math.abs(x) * tilt)} 0 0 0 ${through([[x, y]])}`;

/** The outline of a wall turned about the middle line. */
const solid = (wall) => {
  const left = wall.map(([radius, y]) => [-radius, y]).reverse();
  return `M${through(wall)}${arcTo(...left[0])}L${through(left)}${arcTo(...wall[0])}Z`;
};

const disc = (point) => solid([point]);

const dot = (x, y, radius) => `M${through([[x, y - radius]])}a${radius} ${radius} 0 1 0 .01 0Z`;

/** A streak of light that follows the left wall. */
const gleam = (wall, bottom, top) => {
  if (bottom - top < 4) return "";
  const side = (share) => slice(wall, bottom, top).map(([radius, y]) => [-radius * share, y]);
  const [outer, inner] = [side(0.74), side(0.56).reverse()];
  return `M${through(outer)}A.1 .1 0 0 1 ${through(inner)}A.1 .1 0 0 1 ${through([outer[0]])}Z`;
};

/** SVG paths of a vessel that is `fill` (0 to 1) full: its `body` and `lines`, the `liquid` and the `light` on it. */
export const vesselPaths = (vessel, fill) => {
  const { levels, trim = "", head = 0, isFizzy } = SHAPES[vessel];
  const wall = wallOf(SHAPES[vessel]);
  const body = solid(wall);
  const lines = body + disc(wall.at(-1)) + trim;
  if (!(fill > 0)) return { body, lines };

  const floor = levels[0];
  // Even a sip shows.
  const level = between(...levels, between(0.16, 1, Math.min(1, fill)));
  const bubbles = (isFizzy && floor - level > 12 ? BUBBLES : []).map(([across, down, radius]) => {
    const y = between(level, floor, down);
    return dot(across * radiusAt(wall, y), y, radius);
  });
  return {
    body,
    lines,
    liquid: solid(slice(wall, floor, level)),
    light: solid(slice(wall, level, level - head)) + gleam(wall, floor - 5, level + 6.5) + bubbles.join(""),
  };
};
