import { AMOUNT_ML } from "../../limits.js";
import { readMillilitres } from "../../numbers.js";
import { fold } from "../../search.js";

const byWord = (rows) =>
  new Map(rows.flatMap(([words, value]) => words.split(" ").map((word) => [fold(word), value])));

const SMALL_SERVING_ML = 100;

const fixed = (ml) => () => ml;
const upTo = (ml) => (drink) => (drink.category === "beer" ? drink.servingMl : Math.min(drink.servingMl, ml));

const bottle = ({ category, servingMl }) => {
  if (category === "wine" && servingMl < 330) return 750;
  if (servingMl <= SMALL_SERVING_ML) return servingMl;
  return ["beer", "wine", "soft", "spirits"].includes(category) ? Math.max(servingMl, 330) : 500;
};
const double = ({ category, servingMl }) =>
  category === "spirits" && servingMl <= SMALL_SERVING_ML ? 2 * servingMl : servingMl;
const can = ({ category, servingMl }) => ({ energy: servingMl, coffee: 250, beer: 500 })[category] ?? 330;

/** What each vessel holds of a drink. */
const VESSELS = byWord([
  ["glas gläser gläschen glaserl glass glasses", upTo(250)],
  ["tasse tassen tässchen cup cups", upTo(200)],
  ["becher pott haferl häferl mug mugs kännchen", fixed(300)],
  ["flasche flaschen fläschchen fl trinkflasche pulle buddel bottle bottles", bottle],
  ["dose dosen büchse can cans", can],
  ["portion portionen serving servings", (drink) => drink.servingMl],
  ["shots stamperl pinnchen", upTo(60)],
  ["doppelt doppelte doppelter doppelten double", double],
  ["schluck schlucke sip sips", fixed(30)],
  ["achtel achterl", fixed(125)],
  ["stange stangen piccolo", fixed(200)],
  ["viertel viertele vierterl viertelliter schoppen", fixed(250)],
  ["halbe halbliter seidla krug humpen", fixed(500)],
  ["pint pints", fixed(568)],
  ["maß kanne kannen thermoskanne karaffe pot jug", fixed(1000)],
]);

const SIZES = byWord([
  ["groß große großer großes großen gr large big grande venti xl", 1.5],
  ["mittel mittlere mittlerer mittleres mittleren tall", 1],
  ["klein kleine kleiner kleines kleinen kl small little", 2 / 3],
]);

const COUNTS = byWord([
  ["ein eine einen ne nen a an one", 1],
  ["zwei zwo zweimal two", 2],
  ["drei dreimal three", 3],
  ["vier four", 4],
  ["fünf five", 5],
  ["sechs six", 6],
  ["halb halbe halber halbes halben half 1/2 ½", 0.5],
  ["viertel quarter 1/4 ¼", 0.25],
  ["dreiviertel 3/4 ¾", 0.75],
  ["anderthalb eineinhalb", 1.5],
]);

export const MEASURE_WORDS = [...VESSELS.keys(), ...SIZES.keys()];

const MOST_SERVINGS = 12;
const MOST_LITRES = 2;
const LEAST_BARE_ML = 20;
const NUMBER = /^(\d+([.,]\d*)?|[.,]\d+)$/;
// Percentages and ratios stay whole, which keeps them in the name.
const TOKEN =
  /\d+(?:[.,]\d+)?\s*(?:%|prozent|percent)|\d+[:/]\d+|[.,]?\d+(?:[.,]\d+|[.,]$)?|[^\s\d()½¼¾]+|\S/gi;
const SEVERAL_VESSELS = /^(tassen|glaser|becher|cups|glasses|mugs|pints)$/;
const HAS_FAT_CONTENT = /milch|milk|kefir|joghurt/;

const millilitresOf = (number, unit) => {
  const perUnit = /^[a-z]/.test(unit) && readMillilitres(`1 ${unit}`).value;
  return perUnit ? (readMillilitres(`${number} ${unit}`).value ?? null) : null;
};

/** What the words from `at` on say of the amount: { length, ml | count | vessel | size }, or null. */
const readAt = (words, at, isPartOfName) => {
  const [word, next = "", third = ""] = words.slice(at);
  const isNumber = NUMBER.test(word);
  const number = isNumber ? Number(word.replace(",", ".")) : COUNTS.get(word);

  if (isNumber) {
    const long = third && millilitresOf(word, `${next} ${third}`);
    const ml = long || millilitresOf(word, next);
    if (ml) return { length: long ? 3 : 2, ml };
    if (/^(\d\/\d|[½¼¾])$/.test(next) && COUNTS.has(next))
      return { length: 2, count: number + COUNTS.get(next) };
    if (/^(x|×|mal)$/.test(next)) return { length: 2, count: number };
  }
  if (/^[x×]$/.test(word) && /^\d+$/.test(next) && Number(next) <= MOST_SERVINGS) {
    return { length: 2, count: Number(next) };
  }
  if (/^(liter|litre)s?$/.test(word) || (word === "l" && COUNTS.has(words[at - 1]))) {
    return { length: 1, ml: 1000 };
  }
  if (isNumber && /[.,]/.test(word)) {
    if (number > 1 && SEVERAL_VESSELS.test(next)) return { length: 1, count: number };
    const isFat = (number >= 1 || number === 0.1) && words.some((other) => HAS_FAT_CONTENT.test(other));
    const isLitres = number > 0 && number <= MOST_LITRES && !isFat;
    return isLitres ? { length: next === "er" ? 2 : 1, ml: Math.round(number * 1000) } : null;
  }
  if (number === undefined && !VESSELS.has(word) && !SIZES.has(word)) return null;
  // At the end, "gr" is the start of "grün".
  if (!isNumber && word.length <= 2 && next === "") return null;
  if (isPartOfName(word, next) || isPartOfName(words[at - 1], word)) return null;

  // "Eine Halbe" is a vessel, and "eine halbe Tasse" is half of one.
  const countsNext = COUNTS.has(word) && (VESSELS.has(next) || /^(l|liter|litre)$/.test(next));
  if (VESSELS.has(word) && !countsNext) return { length: 1, vessel: VESSELS.get(word) };
  if (SIZES.has(word)) return { length: 1, size: SIZES.get(word) };
  if (number >= LEAST_BARE_ML) return { length: next === "er" ? 2 : 1, ml: number };
  return number > 0 && number <= MOST_SERVINGS ? { length: 1, count: number } : null;
};

const sized = (ml, size, { category }) => {
  if (size === 1) return ml;
  if (category === "beer" && ml <= 500) return size > 1 ? 500 : Math.min(ml, 300);
  const step = ml > SMALL_SERVING_ML ? 50 : 10;
  return Math.round((ml * size) / step) * step;
};

/**
 * Takes the amount out of a query. `isPartOfName(word, nextWord)` keeps "7 Up" and "Kleiner Feigling" whole.
 * Returns `name` (the query without its amount), `text` (to search for: it keeps the vessels, since "Maß"
 * names a drink too) and `amountOf(drink)`, which gives millilitres, or null if no amount was typed.
 */
export const splitAmount = (query, isPartOfName) => {
  const tokens = [...query.matchAll(TOKEN)];
  const words = tokens.map(([token]) => fold(token).replace(/([a-z])[.,]+$/, "$1"));
  const amount = { count: 1 };
  let [name, text, isAddition] = ["", "", false];

  for (let at = 0; at < tokens.length;) {
    const found = readAt(words, at, isPartOfName);
    let end = at + (found?.length ?? 1);
    // In "Kaffee mit 2 Zucker" the number is the sugar's.
    const isAmount = found && (!isAddition || words.slice(end).every((word) => word === ")"));
    if (isAmount && words[end] === "of") end += 1;
    const piece = query.slice(tokens[at].index, tokens[end]?.index);
    if (isAmount) Object.assign(amount, found, { count: amount.count * (found.count ?? 1) });
    name += isAmount ? " " : piece;
    text += found && !found.vessel ? " " : piece;
    isAddition ||= words[at] === "mit" || words[at] === "with";
    at = end;
  }

  const { ml, count, vessel, size } = amount;
  const isTyped = Boolean(ml || vessel || size) || count !== 1;
  return {
    name: name
      .replace(/\(\s*\)/g, "")
      .replace(/\s+/g, " ")
      .replace(/^[ ,]+|[ ,]+$/g, ""),
    text,
    amountOf: ({ category, servingMl }) => {
      if (!isTyped) return null;
      // A custom drink need not have a serving.
      const drink = { category, servingMl: servingMl ?? AMOUNT_ML.default };
      return Math.round(count * (ml ?? sized(vessel?.(drink) ?? drink.servingMl, size ?? 1, drink)));
    },
  };
};
