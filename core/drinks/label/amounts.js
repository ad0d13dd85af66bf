import { readDecimal } from "../../numbers.js";
import { isInBrackets, mentions, spansOf, without } from "./patterns.js";
import { findStatements } from "./statements.js";
import { ALCOHOL_NAME, BELOW, NUMBER } from "./terms.js";
import { ALCOHOL_SOURCES } from "./vocabulary.js";

/** What one of each unit that a nutrient can have is worth. Energy is read as the sugar that would give it. */
const UNITS = {
  sugarG100: { g: 1 },
  caffeineMg100: { mg: 1, g: 1000, "%": 1000 },
  alcoholPct: { "%": 1 },
  carbohydrate: { g: 1 },
  energy: { kcal: 1 / 4 },
};

/** "Below 0.5" is the law's sugar-free and alcohol-free. Any other bound is no figure. */
const BELOW_A_HALF = { sugarG100: 0, carbohydrate: 0.5, alcoholPct: 0.5 };

const CELL = new RegExp(`(${BELOW})? ?(${NUMBER}) ?(%|mg|g|kcal)?`);
const MAY_BE_MISREAD = /^[1-9]\d{0,2}[.,]\d{3}$|^0\d/;

/** A cell per 100 ml, if it can be read. `margin` is how far the label's rounding may have moved it. */
const readCell = ({ text, ml }, { nutrient, name }) => {
  const [, below, number, unit = /\bm?g\b|%/.exec(name)?.[0]] = CELL.exec(text);
  const factor = UNITS[nutrient]?.[unit] * (unit === "%" ? 1 : 100 / ml);
  const stated = readDecimal(number).value * factor;
  const value = below ? (stated === 0.5 ? BELOW_A_HALF[nutrient] : NaN) : stated;
  if (!Number.isFinite(value) || MAY_BE_MISREAD.test(number)) return [];
  const margin = below ? 0.5 : (0.5 * factor) / 10 ** (number.split(/[.,]/)[1]?.length ?? 0);
  return { value, margin, unit, ml };
};

const BY_VOLUME = "(?:% ?(?:by |alc[./ ]{1,3})?vol(?:ume)?\\b|% ?abv\\b|vol[ .-]{0,3}%|volumenprozent)";
const STRENGTH = new RegExp(`(?:\\b${ALCOHOL_NAME}[ .:(]{0,3})?(?:${BELOW} ?)?${NUMBER} ?${BY_VOLUME}`, "g");
// Beer and wine without any alcohol carry a bare "0,0 %".
const ZERO_STRENGTH = /(?<![\d.,])0[.,]0 ?%(?! ?[a-z])/g;

const MADE_WITH = /\b(?:mit|aus|zu|with|from|enthalt|contains|zutaten|ingredients)\b/;
const STANDS_APART = /(?:^|\n|[.,;] |vol |\d [mc]?l[ /-]+)$/;
const ONLY_A_TITLE = /^[a-z\d\s#&'-]*(?:[a-z]{2}|\d{4})[ (-]+$/;
const NEXT_ITEM = /^[^a-z\n]{0,10},\s?(?!enthalt|contains)[a-z]/;

/** The drink's strength stands apart or after its name. In "mit Rum (40 % vol)" it is the rum's. */
const isDrinksStrength = (plain, { start, end, text }) => {
  const before = plain.slice(0, start);
  const after = plain.slice(end);
  const isInTheList = /\b(?:zutaten|ingredients)[^.]*$/.test(before) && /^[^a-z.]*[a-z]{3}/.test(after);
  if (isInTheList || NEXT_ITEM.test(after) || /\b\d, $/.test(before)) return false;
  if (ONLY_A_TITLE.test(before) && !MADE_WITH.test(before)) return !mentions(after, STRENGTH);
  const isApart = STANDS_APART.test(before) && !MADE_WITH.test(before.split(/\. |\n/).pop());
  return !isInBrackets(plain, start) && (isApart || text.startsWith("a"));
};

const findStrengths = (plain) => {
  const isOfABeer = ({ start }) => mentions(plain.slice(Math.max(0, start - 25), start), ALCOHOL_SOURCES);
  return [...spansOf(plain, STRENGTH), ...spansOf(plain, ZERO_STRENGTH).filter(isOfABeer)].map((span) => ({
    ...span,
    nutrient: "alcoholPct",
    name: "%",
    cells: isDrinksStrength(plain, span) ? [span] : [],
  }));
};

/**
 * The label's amounts as { nutrient, start, end, readings: [{ value, margin, unit, ml }] }, with values per 100 ml.
 * An amount has no readings if its name, number or volume is in doubt. `lone` is its one number, whatever the volume.
 */
export const findAmounts = (plain) => {
  const strengths = findStrengths(plain);
  return [...strengths, ...findStatements(without(plain, strengths, ","))]
    .filter(({ nutrient, text }) => nutrient !== "sugarG100" || /\bg/.test(text) || !text.includes("%"))
    .map(({ cells, ...statement }) => ({
      ...statement,
      readings: cells.flatMap((cell) => readCell(cell, statement)),
      lone: cells.length === 1 ? readCell({ ...cells[0], ml: 100 }, statement).value : undefined,
    }));
};
