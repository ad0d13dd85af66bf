import { readDecimal } from "../../numbers.js";
import { INGREDIENT_MAX } from "../quality.js";
import { PER_BASIS, readBases } from "./bases.js";
import { ABOUT, anyOf, NUMBER, spansOf, without } from "./patterns.js";
import { CAFFEINE } from "./vocabulary.js";

const UNIT = "(?:mg\\b|g(?:r|ramm?s?)?\\b|%)";
const OTHER_NUTRIENT = "(?:kohlenhydrate|carbohydrates?|eiweiss|protein|fett|fat|salz|salt|taurine?|inosit)";
const WEIGHED = `${ABOUT}${NUMBER} ?${UNIT}`;
const UNITLESS = `${ABOUT}${NUMBER}(?![.,]?\\d| ?(?:${UNIT}|ml\\b|cl\\b|l\\b|kcal|kj))`;
// A basis with a colon after it heads the next block, and one after a per cent figure heads the table.
const OWN_BASIS = `(?:(?<!%)[ (]{0,2}(?!${PER_BASIS} ?:)${PER_BASIS})`;
const row = (cell) => `${cell}${OWN_BASIS}?(?:[ /()]{1,3}${cell}${OWN_BASIS}?){0,4}`;
const LEADS_TO_AMOUNT = `(?: (?:von|of|betragt|is))?(?:[ (]{0,2}${PER_BASIS})?[ :=(.-]{0,12}`;
// In "Zucker 10 g Eiweiß pro Flasche" the amount belongs to the word after it.
const NOT_OF_ANOTHER = `(?! ${OTHER_NUTRIENT}\\b(?![ :(.-]{1,12}[<\\d]))`;

/** The ways to write an amount of `name`: in a table row or after it, and before it as in "0,03 % Koffein". */
const statements = (name) => [
  `${name} ?(?:\\(m?g\\)|in m?g\\b|m?g\\b)[ :]{0,3}${row(UNITLESS)}`,
  `${name}${LEADS_TO_AMOUNT}${row(WEIGHED)}${NOT_OF_ANOTHER}`,
  `(?<!${OTHER_NUTRIENT}[ :<]{1,4}|[\\d.,])${WEIGHED} (?:of )?${name}(?![ :(]{1,3}${WEIGHED}${NOT_OF_ANOTHER})${OWN_BASIS}?`,
];

const SUGAR_ROW = "(?:davon|of which)[ :-]{1,4}(?:zucker|sugars?)";
const SUGAR = `\\b(?:${SUGAR_ROW}|(?:total )?(?<!added |zugesetzter )(?:(?:gesamt)?zucker(?:gehalt)?|sugars?(?: content)?))\\b`;
const CAFFEINE_CONTENT = `\\b${CAFFEINE}(?:[ -]?gehalt|haltig| content)`;
// The warning that EU law prescribes puts a whole sentence between the word and its amount.
const CAFFEINE_WARNING = `${CAFFEINE_CONTENT}[a-z .,:-]{0,110}(?:empfohlen|geeignet|women)[ .(]{0,3}${row(WEIGHED)}`;

const anyStatement = (alternatives) => new RegExp(anyOf(...alternatives), "g");

/** A drink can hold this much sugar in 100 ml; more, with no volume named, may be for a can or a powder. */
const PLAIN_SUGAR_MAX_G = 20;

const NUTRIENTS = [
  {
    kind: "sugarAmount",
    pattern: anyStatement([
      ...statements(SUGAR),
      `\\b${SUGAR_ROW}[ :]{1,3}${anyOf(row(WEIGHED), row(UNITLESS))}`,
    ]),
    // Per cent is a share of the recipe or of the reference intake, never the drink's sugar.
    factors: { g: 1, mg: 0.001 },
    max: INGREDIENT_MAX.sugarG100,
    maxWithoutVolume: PLAIN_SUGAR_MAX_G,
  },
  {
    kind: "caffeineAmount",
    pattern: anyStatement([CAFFEINE_WARNING, ...statements(`(?:${CAFFEINE_CONTENT}|\\b${CAFFEINE})\\b`)]),
    factors: { g: 1000, mg: 1, "%": 1000 },
    max: INGREDIENT_MAX.caffeineMg100,
    maxWithoutVolume: 0,
  },
];

const PART = new RegExp(`(${PER_BASIS})|(${NUMBER}) ?(${UNIT})?`, "g");
const ANY_NUTRIENT = anyOf(SUGAR, CAFFEINE, OTHER_NUTRIENT);
const WITH_OWN_BASIS = new RegExp(`\\b(?!100 g)${NUMBER} m?g(?: (?:of )?${ANY_NUTRIENT})?${OWN_BASIS}`, "g");
const MAY_BE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** The amounts of one statement in the nutrient's unit, each with the words of its own basis if it has one. */
const cellsOf = (statement, { factors }) => {
  const rowUnit = /\bmg\b/.test(statement) ? "mg" : "g";
  const cells = [];
  let leadingBasis;
  for (const [, basis, number, unit = rowUnit] of statement.matchAll(PART)) {
    if (basis && cells.length > 0) cells[cells.length - 1].basis = basis;
    else if (basis) leadingBasis = basis;
    else {
      const amount = MAY_BE_THOUSANDS.test(number) ? NaN : readDecimal(number).value;
      const key = unit[0] === "g" ? "g" : unit;
      const basisOfUnit = key === "%" ? "100 ml" : leadingBasis;
      cells.push({ unit: key, amount: amount * factors[key], basis: basisOfUnit });
    }
  }
  const weighed = cells.filter(({ unit }) => unit !== "%");
  return weighed.length > 0 ? weighed : cells.filter(({ unit }) => unit in factors);
};

/** Pairs each cell with its basis; a row with more or fewer cells than columns gets none. */
const withBases = (cells, columns, basisOf, isRow) => {
  if (cells.some(({ basis }) => basis)) {
    return cells.filter(({ basis }) => basis).map(({ amount, basis }) => ({ amount, ...basisOf(basis) }));
  }
  // EU law makes 100 ml the basis of a nutrition table, so a lone row is read like one by weight.
  const assumed = isRow || cells[0].amount === 0 ? [{ ml: 100, byWeight: true }] : [];
  const bases = columns.length > 0 ? columns : assumed;
  return bases.length === cells.length ? cells.map(({ amount }, at) => ({ amount, ...bases[at] })) : [];
};

/** Labels round their figures, so two statements of one amount may differ a little. */
export const agree = (a, b) => Math.abs(a - b) <= Math.max(0.5, 0.06 * Math.max(a, b));

const per100Ml = (readings, { max, maxWithoutVolume }) => {
  const byVolume = readings.filter(({ ml, byWeight }) => ml && !byWeight);
  const usable =
    byVolume.length > 0 ? byVolume : readings.filter(({ ml, amount }) => ml && amount <= maxWithoutVolume);
  const values = usable.map(({ amount, ml }) => Number(((amount * 100) / ml).toFixed(2)));
  const exact = usable.findIndex(({ ml }) => ml === 100);
  const value = values[Math.max(exact, 0)];
  return value <= max && values.every((other) => agree(value, other)) ? value : undefined;
};

/**
 * Stated amounts of sugar and caffeine, as { kind, start, end, value } per 100 ml.
 * The value is undefined where the label does not make clear what the amount refers to.
 */
export const findNutrientAmounts = (plain) => {
  const { basisOf, columnsAt } = readBases(plain, without(plain, spansOf(plain, WITH_OWN_BASIS)));
  return NUTRIENTS.flatMap((nutrient) =>
    spansOf(plain, nutrient.pattern).flatMap((span) => {
      const cells = cellsOf(span.text, nutrient);
      if (cells.length === 0) return [];
      const isRow = /^[a-z]/.test(span.text);
      const value = per100Ml(withBases(cells, columnsAt(span.start), basisOf, isRow), nutrient);
      // Takes in the bracket that closes "Koffein (0,03 %)".
      const end = plain[span.end] === ")" && /\([^)]*$/.test(span.text) ? span.end + 1 : span.end;
      return [{ kind: nutrient.kind, start: span.start, end, value }];
    }),
  );
};
