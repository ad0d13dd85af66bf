import { readMillilitres } from "../../numbers.js";
import { anyOf, NUMBER, spansOf } from "./patterns.js";

// A basis is what an amount refers to: { ml } for a volume, { ml: 100, byWeight: true } for 100 g,
// and { ml: null } for a portion whose size the label does not give.

const PACK = "(?:dose|flasche|packung|becher|can|bottle|pack|carton)";
const PORTION = "(?:portion(?:sgrosse)?|glas|tasse|serving(?: size)?|glass|cup|shot)";
const HELPING = `${anyOf(PACK, PORTION)}\\b`;
const VOLUME = `${NUMBER} (?:ml|cl|l|liter|litre)\\b`;
const PER = "(?:\\b(?:pro|je|per|in|auf) |/ ?)";
const SIZE_OF_HELPING = `[ :=(]{1,4}(?:(?:a|zu|von|mit|of|1 ${HELPING}|${NUMBER} fl\\.? oz)[ .(]{1,3})?${VOLUME}\\)?`;
// In "pro Portion 100 ml" the 100 ml head the next column.
const SIZED_HELPING = `${HELPING}(?! 100 ml)${SIZE_OF_HELPING}`;
const ANY_HELPING = anyOf(`${VOLUME}[ -]${HELPING}`, SIZED_HELPING, HELPING);

/** Matches "pro 100 ml", "/l", "per can (250 ml)". */
export const PER_BASIS = `${PER}(?:(?:1|einer|one) )?${anyOf(
  `${VOLUME}(?:-${HELPING}| ${HELPING}(?!${SIZE_OF_HELPING}))?`,
  ANY_HELPING,
  `${NUMBER} (?:fl\\.? )?oz\\b|tablette\\b|tablet\\b|beutel\\b|sachet\\b|scoop\\b`,
  "100 g\\b|(?:l|liter|litre)\\b",
)}`;

const COLUMN = new RegExp(
  anyOf(
    PER_BASIS,
    `\\b${ANY_HELPING}(?= (?:enthalt|contains)\\b)`,
    `\\b${SIZED_HELPING}`,
    `\\b${VOLUME}|\\b100 g\\b|\\b${PORTION}\\b`,
  ),
  "g",
);
const BARE_VOLUME = new RegExp(`^(?!100 ml)${VOLUME}$`);
const HEADER_GAP_MAX = 30;

const volumeIn = (text) => {
  const [volume] = new RegExp(VOLUME).exec(text) ?? [];
  return (volume && readMillilitres(volume, { min: 1 }).value) ?? null;
};

const onlyVolume = (plain, pattern) => {
  const volumes = new Set(spansOf(plain, new RegExp(`\\b${pattern}`, "g")).map(({ text }) => volumeIn(text)));
  volumes.delete(100);
  return volumes.size === 1 ? [...volumes][0] : null;
};

/** Runs of column titles that stand close together, with no table value between them. */
const headersOf = (plain, columns) => {
  const runs = [];
  columns.forEach((column, index) => {
    const gap = index > 0 ? plain.slice(columns[index - 1].end, column.start) : null;
    if (gap === null || gap.length > HEADER_GAP_MAX || /\d|nahrwert|nutrition/.test(gap)) runs.push([]);
    runs[runs.length - 1].push(column);
  });
  // A volume on its own is the size of the pack.
  return runs.filter((run) => run.some(({ text }) => !BARE_VOLUME.test(text)));
};

/**
 * Reads what the label's amounts refer to. `tableText` is the label without amounts that carry their own basis.
 * `basisOf(words)` reads one basis; `columnsAt(position)` gives those of the table that a position lies in.
 */
export const readBases = (plain, tableText) => {
  const portionMl = onlyVolume(plain, `${PORTION}${SIZE_OF_HELPING}`);
  const packMl =
    onlyVolume(plain, `${PACK}${SIZE_OF_HELPING}`) ?? (portionMl ? null : onlyVolume(plain, VOLUME));

  const basisOf = (text) => {
    if (/\d (?:ml|cl|l|liter|litre)\b/.test(text)) return { ml: volumeIn(text) };
    if (/100 g/.test(text)) return { ml: 100, byWeight: true };
    if (/\b(?:l|liter|litre)\b/.test(text)) return { ml: 1000 };
    if (new RegExp(`\\b${PACK}\\b`).test(text)) return { ml: packMl };
    return { ml: new RegExp(`\\b${PORTION}\\b`).test(text) ? portionMl : null };
  };

  // A title that is repeated, as in two languages, still heads one column.
  const distinctBases = (run) => [
    ...new Map(run.map(({ text }) => basisOf(text)).map((basis) => [JSON.stringify(basis), basis])).values(),
  ];
  const headers = headersOf(tableText, spansOf(tableText, COLUMN)).map((run) => ({
    start: run[0].start,
    bases: distinctBases(run),
  }));

  const headerAt = Array(plain.length).fill(headers[0]);
  headers.forEach((header, index) => headerAt.fill(header, header.start, headers[index + 1]?.start));

  return { basisOf, columnsAt: (position) => headerAt[position]?.bases ?? [] };
};
