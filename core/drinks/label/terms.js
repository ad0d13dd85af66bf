import { readMillilitres } from "../../numbers.js";
import { anyOf, spansOf } from "./patterns.js";
import { ALCOHOL, CAFFEINE } from "./vocabulary.js";

export const NUMBER = "\\d+(?:[.,]\\d+){0,2}";
export const BELOW = "(?:<|unter|weniger als|less than|bis zu|up to|max\\.?)";
export const ALCOHOL_NAME = `(?:${ALCOHOL}(?:[ -]?gehalt| content| by volume)?|al[ck]|abv)\\b`;

const OF_WHICH = "(?:davon|of which|dont|di cui|waarvan|de los cuales)[\\s:-]{1,4}";
const SUGARS = "(?:zucker(?:arten)?|sugars?|sucres|zuccheri|suikers|azucares)";
const HIGH = "(?:erhohte[mnr]|high) ";

/** Names that can only mean all that is in the drink, whatever stands before them. */
export const TOTAL = new RegExp(`^${anyOf(OF_WHICH, HIGH, "total ")}`);

const NAMES = {
  sugarG100: `(?:${OF_WHICH}|total |gesamt|rest)?${SUGARS}(?:gehalt| content)?`,
  // The warning that EU law prescribes puts a whole sentence between the name and its amount.
  caffeineMg100: `(?:${HIGH})?${CAFFEINE}(?:[ -]?gehalt|haltig| content)?(?:[\\s.,:-]{1,3}(?:fur|nicht|not)\\s[a-z\\s,-]{0,90}(?:empfohlen|geeignet|women))?`,
  alcoholPct: ALCOHOL_NAME,
  carbohydrate: "kohlenhydrate|(?:total )?carbohydrates?|glucides|carboidrati|koolhydraten",
  energy: "energie|energy|brennwert",
  other: `(?:${OF_WHICH})?(?:(?:ges[a-z.]* )?fettsauren|saturates)|fett|fat|ballaststoffe|fib(?:re|er)|eiweiss|protein|salz|salt|natrium|sodium|taurine?`,
};

// A name may be repeated in other languages, and may carry its row's unit.
const nameTerm = (name) => `(?:${name})\\b(?: ?/\\s?(?:${name})\\b){0,5}(?: ?\\(m?g\\)| in m?g\\b)?`;

const AMOUNT = `(?:${BELOW} ?)?${NUMBER}(?: ?(?:%|(?:mg|g|gramm|grams?|kcal|kj)\\b))?`;

const MEASURE = `${NUMBER}[ -](?:[mcd]?l|liter|litre|fl\\.? ?oz)\\b`;
const SIZE = `(?:${NUMBER} fl\\.? ?oz[ .(/]{1,3})?${MEASURE}`;
const HELPING =
  "(?:portion|serving|glas|glass|tasse|cup|shot|dose|can|flasche|bottle|packung|container|becher)";
const ONE = "(?:(?:1|eine?[mr]?|diese[mrs]?|one|a|each|this) )?";
const PER = "(?:pro|je|per|pour|par)\\b";
const LEAD = `(?:${PER}|in\\b|auf\\b|nahrwert[a-z]*(?: fur)?|/)`;
const CONTAINS = "(?:enthalt(?:en)?|contains?)\\b";
const VOLUME = anyOf(
  `(?:${LEAD}:? ?)?${ONE}${anyOf(
    `${HELPING}(?:sgrosse| size)?\\b(?:[ :=(]{1,4}(?:(?:a|zu|von|of|1 ${HELPING})[ (]{1,2})?${SIZE}\\)?)?`,
    `${SIZE}(?:[ -]${HELPING}\\b(?![ (]{1,2}${MEASURE}))?`,
  )}(?: ${CONTAINS})?`,
  `${LEAD} ?(?:100 g|l|liter|litre)\\b`,
  // Whatever else an amount is "per", or whatever "contains" it, is a volume of unknown size.
  `${PER}(?: [a-z]+)?|${CONTAINS}|100 g\\b`,
);

/** What may stand beside a figure without changing its meaning. */
const FILLER = anyOf(
  "(?:nahrwert[a-z]*|nutrition(?:al)?|facts|information|durchschnittlich[a-z]*|typical)\\b",
  "(?:average|values?|amount|getrank|aroma|flavou?ring|naturliches|von|of|betragt|nur|only|etwa|about)\\b",
  "(?:ca|approx)\\b\\.?|% ?(?:rm|ri|nrv|dv)\\b|:\\n|\\.{2,}|\\.(?= ?\\()|[ :=()\\[\\]/%-]",
);

const TERMS = [
  ["?", "(?:\\d/\\d|halbe[mnrs]?|half a) [a-z]+|(?<= )[.,]\\d+"],
  ["", "(?:\\d+ )?servings? per container"],
  ["V", `${VOLUME}(?: ?:)?`],
  ...Object.entries(NAMES).map(([nutrient, name]) => ["N", nameTerm(name), nutrient]),
  ["A", AMOUNT],
  ["", FILLER],
  [",", "[,;]\\s?"],
  [".", "[.!…]"],
  ["\n", "\\n"],
  ["L", "(?:zutaten|ingredients)\\b"],
  ["?", "[a-z#]+|[^]"],
];
const ANY_TERM = new RegExp(TERMS.map(([, pattern]) => `(${pattern})`).join("|"), "g");

const MEASURES = new RegExp(MEASURE, "g");
const HELPING_WORD = new RegExp(`\\b${HELPING}`);
// Any other volume on its own is the size of the pack.
const HEADS_A_TABLE = new RegExp(`^${LEAD}|^100 ml|size|grosse|${CONTAINS}`);

const millilitresIn = (text) => {
  const measure = text.match(MEASURES)?.pop();
  return measure && readMillilitres(measure.replace("-", " "), { min: 1 }).value;
};

/** "Per serving" has a size if the label gives a serving exactly one. */
const withSizes = (terms) => {
  const volumes = terms.filter(({ sign }) => sign === "V");
  const sizes = new Map();
  for (const volume of volumes) {
    const [ml, helping] = [millilitresIn(volume.text), volume.text.match(HELPING_WORD)?.[0]];
    if (ml && helping) sizes.set(helping, (sizes.get(helping) ?? ml) === ml ? ml : NaN);
    Object.assign(volume, { ml, helping, canHead: HEADS_A_TABLE.test(volume.text) });
  }
  for (const volume of volumes) {
    volume.ml ??= /^\D*\b(?:l|liter|litre)\b/.test(volume.text) ? 1000 : sizes.get(volume.helping) || null;
  }
  return terms;
};

/**
 * Cuts a label into terms { sign, start, end, text }. The signs are N for a `nutrient`'s name, A for an amount,
 * V for a volume of `ml` (null if unknown), L for the ingredient list's heading, comma, point, line break,
 * and ? for anything else.
 */
export const termsOf = (plain) =>
  withSizes(
    spansOf(plain, ANY_TERM).flatMap(({ groups, ...span }) => {
      const [sign, , nutrient] = TERMS[groups.findIndex(Boolean)];
      return sign ? { ...span, sign, nutrient } : [];
    }),
  );
