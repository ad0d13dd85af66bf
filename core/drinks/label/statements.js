import { isInBrackets, spansOf } from "./patterns.js";
import { termsOf, TOTAL } from "./terms.js";

// The patterns here run over the signs of a label's terms: "je 100 ml: Zucker 4 g" is "VNA".
// A small v is a volume that belongs to one amount, as in "4 g/100 ml".

const ROW = /Nv?(?:Av?)+/g;
const REVERSED_ROW = /Av?Nv?/g;

const signsOf = (terms) => terms.map(({ sign }) => sign).join("");

/** A scan may put each name and each amount on a line of its own. */
const withCellsJoined = (terms) => {
  const breaks = spansOf(signsOf(terms), /^(?:N|A+)\n(?=(?:N|A+V?)$)/gm).map(({ end }) => end - 1);
  return terms.filter((_, index) => !breaks.includes(index));
};

const withOwnVolumes = (terms) => {
  const signs = `${signsOf(terms)}.`;
  return terms.flatMap((term, at) => {
    if (term.sign !== "V" || !/[NA]/.test(signs.charAt(at - 1))) return term;
    const own = { ...term, sign: "v" };
    if (term.text.startsWith("/") || /(?<!A)NVA$/.test(signs.slice(Math.max(0, at - 2), at + 2))) return own;
    if (term.text.endsWith(":")) return term;
    // Between two rows it could belong to either, so neither has a known volume.
    return /[NA]/.test(signs[at + 1]) ? [own, term].map((either) => ({ ...either, ml: null })) : own;
  });
};

/** The volumes that head the table in which a row stands. */
const columnsOf = (terms, signs, row, isTotal) => {
  const end = signs.lastIndexOf("V", row.start) + 1;
  const between = signs.slice(end, row.start + 1);
  // A row leaves the table after a full stop, or when it alone has its amount first.
  const isApart = /\.|^[^A]*N[^]*A$/.test(between);
  // "Je 100 ml Sirup" is not the drink, and a volume left over after the row may be the one that is meant.
  const isInDoubt = /^\?|L/.test(between) || /^[,\n]V(?:\.|\n?$)/.test(signs.slice(row.end));
  if (end === 0 || isInDoubt || (isApart && !isTotal)) return [];
  let start = end;
  while (/[V\n]/.test(signs.charAt(start - 1))) start -= 1;
  const volumes = terms.slice(start, end).filter(({ sign }) => sign === "V");
  const first = volumes.findIndex(({ canHead }) => canHead);
  // A title that is repeated, as in two languages, still heads one column.
  return first < 0 ? [] : [...new Set(volumes.slice(first).map(({ ml }) => ml))];
};

/** False if a word that is not understood touches the row: "added sugar 2 g", "guarana (1 % caffeine)". */
const standsAlone = (plain, terms, signs, row, name) => {
  const [before, after] = [signs.slice(0, row.start), signs.slice(row.end)];
  // What follows may be the row of an unknown nutrient, but no loose word and no amount without a name.
  if (/^\?(?!\?{0,2}A)|^,Av(?!N)/.test(after)) return false;
  if (TOTAL.test(name.text)) return row.text[0] === "N" || !after.startsWith("?");
  if (isInBrackets(plain, name.start)) return false;
  // "A coffee (200 ml) contains" speaks of something else; "lemonade per 100 ml" does not.
  if (before.endsWith("?V")) return !/enthalt|contain/.test(terms[row.start - 1].text);
  // Sugar among the ingredients is only what was added.
  if (name.nutrient === "sugarG100") return !/L|\?[A,]{0,6}$/.test(before.split(/[.V]/).pop());
  return !before.endsWith("?");
};

/** A row's amounts with their volumes. With more or fewer amounts than columns, none has a volume. */
const cellsOf = (rowTerms, columns) => {
  const amounts = rowTerms.filter(({ sign }) => sign === "A");
  // Beside a weight, per cent is a share of the reference intake.
  const weighed = amounts.filter(({ text }) => !/%|kj/.test(text));
  const cells = weighed.length > 0 ? weighed : amounts;
  const own = rowTerms.filter(({ sign }) => sign === "v").map(({ ml }) => ml);
  const volumes = own.length > 0 ? own : columns;
  return cells.map(({ text }, at) => ({ text, ml: volumes.length === cells.length ? volumes[at] : null }));
};

/**
 * Each nutrient that the label names beside an amount, as { nutrient, name, start, end, text, cells: [{ text, ml }] }.
 * It has cells only if it is beyond doubt which amounts are its own, and that they are the drink's.
 */
export const findStatements = (plain) => {
  const terms = withOwnVolumes(withCellsJoined(termsOf(plain)));
  const signs = signsOf(terms);

  return spansOf(signs, /[NAv]+/g).flatMap((run) => {
    // Names and amounts must pair up in one direction, with none left over.
    const pairing = [ROW, REVERSED_ROW].find((pattern) => run.text.replace(pattern, "") === "");
    return spansOf(run.text, pairing ?? /NA+|AN(?!A)/g).map(({ start, end, text }) => {
      const row = { start: run.start + start, end: run.start + end, text };
      const rowTerms = terms.slice(row.start, row.end);
      const name = rowTerms.find(({ sign }) => sign === "N");
      const span = { start: rowTerms[0].start, end: terms[row.end - 1].end };
      const isClear = pairing && standsAlone(plain, terms, signs, row, name);
      return {
        ...span,
        text: plain.slice(span.start, span.end),
        nutrient: name.nutrient,
        name: name.text,
        cells: isClear ? cellsOf(rowTerms, columnsOf(terms, signs, row, TOTAL.test(name.text))) : [],
      };
    });
  });
};
