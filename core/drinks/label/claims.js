import { anyOf, mentions, spansOf, words } from "./patterns.js";
import { ALCOHOL, CAFFEINE, SWEETENER_CLASS } from "./vocabulary.js";

const SUGAR = "(?:zucker|sugars?)";

const NEGATOR =
  "(?:ohne|kein(?:e[mnrs]?|erlei)?|frei von|without|no|free (?:from|of)|zero|null|(?<![.,]|g[ (])0(?:[.,]0)? ?%(?! [a-z]+[ :(]{1,2}[<\\d]))";
// These narrow a denial: "ohne künstliche Süßstoffe" leaves room for stevia, "no added sugar" for fruit sugar.
const QUALIFIER = anyOf(
  "zusatz (?:von|an)|(?:zugesetzt|zusatzlich|kunstlich|raffiniert|synthetisch)e[mnrs]?",
  "added|artificial|refined",
);
const ADDED = "(?:[ -]{0,3}zusatze?| added| zugesetzt| hinzugefugt| gesusst| hergestellt)";
const DENIED = anyOf(
  `[a-z]*${SUGAR}|${SWEETENER_CLASS}|${CAFFEINE}|${ALCOHOL}|aspartame?|stevia|sucralose|kaffee|coffee`,
  "[a-z]*stoffen?|farb ?-|aromen|gluten|la[ck]tose|kalorien|fett|taurine?",
  "colou?r(?:ing)?s|flavou?r(?:ing)?s|preservatives|additives|calories",
);
const ITEM = `(?:${QUALIFIER} ){0,2}${DENIED}(?:${ADDED}|-)?(?![a-z])`;
const AND = " ?(?:und|oder|sowie|and|or|&|/) ?";
// A denial runs over commas only when "und" or "or" closes the list: "ohne Zucker, Koffein 0,03 %" denies sugar alone.
const DENIAL = words(`${NEGATOR} ${ITEM}(?:(?:, ?${ITEM}){0,5}(?:${AND}${ITEM}){1,3})?`);

const FREE_OF = words(
  `(?:${SUGAR}|${CAFFEINE}|${ALCOHOL}|${SWEETENER_CLASS}|aspartame?)(?: ?- ?(?:und|and) [a-z]+)?` +
    "[ -]?(?:frei(?:e[mnrs]?)?|free)(?! (?:von|from|of)\\b)",
  `(?:${SUGAR}|${CAFFEINE}|${ALCOHOL}|${SWEETENER_CLASS}) ?: ?(?:keine?r?|nein|none|no)(?! ?[a-z]*(?:angabe|data))`,
  "sugarless|non[ -]?alcoholic",
);

/** Made by taking the ingredient out, which always leaves some in. */
const REMOVED = words("ent[ck]offeiniert[a-z]*|decaf(?:feinated)?|entalkoholisiert[a-z]*|de-?alcoholi[sz]ed");

const TOPICS = {
  sugarFree: words(`${SUGAR}(?:frei[a-z]*|free|less)?`),
  caffeineFree: new RegExp(`${CAFFEINE}|decaf`),
  alcoholFree: new RegExp(ALCOHOL),
  sweetenerFree: new RegExp(SWEETENER_CLASS),
};

const NARROWED = new RegExp(`${QUALIFIER}|${ADDED}`);
// A hyphen stands for the end of a later word: "ohne Zucker- und Farbstoffzusatz".
const NARROWED_SUGAR = new RegExp(`${QUALIFIER} .*${SUGAR}|${SUGAR}${ADDED}| ${SUGAR}-`);
const ALLOWS_HALF_A_PER_CENT = /frei|free|non/;

// "Nicht koffeinfrei", "fast ohne Zucker", "auch als zuckerfreie Sorte".
const HEDGE =
  /\b(?:nicht|not|fast|nahezu|praktisch|almost|virtually|auch|also|try|probier[a-z]*)\b[^.,]*$|\d ?% $/;

const isNarrowed = (kind, text) => (kind === "sugarFree" ? NARROWED_SUGAR : NARROWED).test(text);

const claimsIn = (span, removed) =>
  Object.keys(TOPICS)
    .filter((kind) => mentions(span.text, TOPICS[kind]) && !isNarrowed(kind, span.text))
    .map((kind) => ({
      ...span,
      kind,
      removed,
      leavesTraces: removed || (kind === "alcoholFree" && ALLOWS_HALF_A_PER_CENT.test(span.text)),
    }));

/**
 * What the label says is not in the drink. `denials` are all such words, which must not be read as ingredients;
 * `claims` are those that deny a whole ingredient, as { kind, start, end, removed, leavesTraces }.
 */
export const findClaims = (plain) => {
  const isMeant = ({ start }) => !HEDGE.test(plain.slice(Math.max(0, start - 40), start));
  const absent = [...spansOf(plain, DENIAL), ...spansOf(plain, FREE_OF)].filter(isMeant);
  const removed = spansOf(plain, REMOVED);
  return {
    denials: [...absent, ...removed],
    claims: [
      ...absent.flatMap((span) => claimsIn(span, false)),
      ...removed.flatMap((span) => claimsIn(span, true)),
    ],
  };
};
