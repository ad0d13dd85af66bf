import { INGREDIENTS, ingredientQuality, QUALITIES, RED_ABOVE } from "../quality.js";
import { isWithout, roleOf, termOf } from "./terms.js";

// Words such as "zero" or "mit Milch" ask for figures, so a drink can honour them without having them in its name.

// What labels may call "zuckerfrei" and "alkoholfrei", and what is left in decaffeinated coffee.
const TRACE = { sugarG100: 0.5, alcoholPct: 0.5, caffeineMg100: 1 };
const ALCOHOLIC = ["beer", "wine", "spirits"];
const PLAIN_UNLESS_FLAVOURED = ["coffee", "milk", "plant"];

const hasFreeSugar = (drink) => drink.sugarG100 - drink.milkSugarG100 > TRACE.sugarG100;
const hasCaffeine = (drink) => drink.caffeineMg100 > TRACE.caffeineMg100;
const hasAlcohol = (drink) => drink.alcoholPct > TRACE.alcoholPct;
const hasMilk = (drink) => drink.milkSugarG100 > 0;
const isSugary = (drink) => drink.sugarG100 > RED_ABOVE.sugarG100;

const byTerm = (record) => new Map(Object.entries(record).map(([word, value]) => [termOf(word), value]));

const TESTS = byTerm({
  zucker: isSugary,
  süßstoff: (drink) => drink.sweetener,
  koffein: hasCaffeine,
  alkohol: hasAlcohol,
  milch: hasMilk,
  sahne: hasMilk,
  schuss: (drink) => hasAlcohol(drink) || hasMilk(drink),
  "-zucker": (drink) => !hasFreeSugar(drink),
  "-zuckerzusatz": (drink) => !hasFreeSugar(drink) || ["juice", "spritzer", "plant"].includes(drink.category),
  "-süßstoff": (drink) => !drink.sweetener,
  "-koffein": (drink) => !hasCaffeine(drink),
  "-alkohol": (drink) => !hasAlcohol(drink),
  "-milch": (drink) => !hasMilk(drink),
  zero: (drink) => drink.alcoholPct === 0 && (ALCOHOLIC.includes(drink.category) || !hasFreeSugar(drink)),
  light: (drink) => drink.alcoholPct === 0 && !hasFreeSugar(drink),
});

const takesFlavour = (drink) =>
  drink.sweetener ||
  (drink.category === "water"
    ? hasFreeSugar(drink)
    : isSugary(drink) || !PLAIN_UNLESS_FLAVOURED.includes(drink.category));

/** `honours(drink, termsOfItsName)` for a term that asks for something in a drink; else undefined. */
export const wishOf = (term) => {
  if (TESTS.has(term)) return TESTS.get(term);
  if (isWithout(term)) return (_, nameTerms) => !nameTerms.includes(term.slice(1));
  return ["fruit", "flavour"].includes(roleOf(term)) ? takesFlavour : undefined;
};

const [ZERO, NO_SUGAR, NO_ALCOHOL] = ["zero", "-zucker", "-alkohol"].map(termOf);

/** "Alkoholfrei" allows a trace, and "ohne Alkohol" does not. */
export const hasRefusedTrace = (drink, { term, isRefused }) =>
  Boolean(isRefused) && term === NO_ALCOHOL && drink.alcoholPct > 0 && !hasAlcohol(drink);

const ALSO_CALLED = byTerm({
  zero: [NO_SUGAR, NO_ALCOHOL],
  light: [NO_SUGAR, ZERO],
  "-zucker": [ZERO],
  "-zuckerzusatz": [NO_SUGAR, ZERO],
  "-alkohol": [ZERO],
});

/** The qualifiers under which the catalogue may list what this one asks for. */
export const otherNamesOf = (term) => ALSO_CALLED.get(term) ?? [];

const TRAITS = [
  [hasCaffeine, ["koffein", "-koffein"].map(termOf)],
  [hasAlcohol, ["alkohol", "-alkohol", "zero", "schuss"].map(termOf)],
  [hasMilk, ["milch", "-milch", "sahne"].map(termOf)],
];

/** Whether two drinks agree in caffeine, alcohol and milk, but for what `isAsked(term)` asks to change. */
export const differOnlyAsAsked = (drink, variant, isAsked) =>
  TRAITS.every(([has, terms]) => has(drink) === has(variant) || terms.some(isAsked));

const gradeOf = (drink, ingredient) => QUALITIES.indexOf(ingredientQuality(drink, ingredient));

/** Whether pouring `other` into `drink` could give one of its ingredients a worse class. */
export const wouldWorsen = (drink, other) =>
  INGREDIENTS.some((ingredient) => gradeOf(other, ingredient) > gradeOf(drink, ingredient));
