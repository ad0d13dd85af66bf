import { wordsOf } from "../../search.js";
import { MEASURE_WORDS } from "./amount.js";
import { joinNegations, roleOf, termsOfWord } from "./terms.js";
import { COLOUR_WORDS, FILLERS, FLAVOURS, FRUITS, INCIDENTAL, KINDS, SYNONYMS } from "./words.js";

const GENERAL_WORDS = [
  ...[
    KINDS,
    FRUITS,
    FLAVOURS,
    COLOUR_WORDS,
    INCIDENTAL,
    FILLERS,
    MEASURE_WORDS,
    ...Object.entries(SYNONYMS),
  ].flat(),
  "zuckerfrei sugarfree zuckerzusatz koffeinfrei alkoholfrei sahne schuss",
].join(" ");

// What a term of a name costs when it was not typed. It makes the plain drink come first.
const COST_UNTYPED = { kind: 1.5, number: 0.6, filler: 0 };
const USUAL_COST = 1;

/**
 * An entry is { drink, phrases, terms, rank }. Its phrases are its name, aliases and brands, in that order;
 * `terms` are those of name, aliases and category; `rank` is its place in its category, where the editor
 * puts everyday drinks first.
 */
export const indexDrinks = (drinks) => {
  const vocabulary = new Map();
  const learn = (word) => vocabulary.get(word) ?? vocabulary.set(word, termsOfWord(word)).get(word);
  wordsOf(GENERAL_WORDS).forEach(learn);

  const phraseOf = (text, isBrand) => {
    const words = wordsOf(text);
    const parts = [];
    for (const word of words) for (const term of learn(word)) parts.push({ term });
    const terms = joinNegations(parts).map(({ term }) => term);
    const costs = terms.map((term) => COST_UNTYPED[roleOf(term)] ?? USUAL_COST);
    return { text, isBrand, folded: words.join(" "), terms, costs };
  };

  const byTerm = new Map();
  const counts = new Map();
  const entries = drinks.map((drink, position) => {
    const { name, aliases = [], brands = [] } = drink;
    const texts = [...new Set([name, ...aliases, ...brands])];
    const phrases = texts.map((text) => phraseOf(text, text !== name && brands.includes(text)));
    const rank = counts.get(drink.category) ?? 0;
    counts.set(drink.category, rank + 1);
    const entry = {
      drink,
      phrases,
      terms: new Set(drink.category ? learn(drink.category) : []),
      rank,
      position,
    };
    for (const { terms, isBrand } of phrases) {
      for (const term of terms) {
        if (!isBrand) entry.terms.add(term);
        if (!byTerm.has(term)) byTerm.set(term, []);
        if (byTerm.get(term).at(-1) !== entry) byTerm.get(term).push(entry);
      }
    }
    return entry;
  });

  const entriesWith = (terms) => {
    const found = new Set();
    for (const term of terms) for (const entry of byTerm.get(term) ?? []) found.add(entry);
    return [...found];
  };

  /** Whether a drink's name or brand has these two words in a row. The second may be half typed. */
  const isPartOfName = (word, next) =>
    Boolean(next) &&
    entriesWith(vocabulary.get(word) ?? []).some(({ drink, phrases }) =>
      phrases.some(
        ({ folded, isBrand }) =>
          (isBrand || drink.isCustom || !FILLERS.includes(word)) && ` ${folded}`.includes(` ${word} ${next}`),
      ),
    );

  return { entries, vocabulary, entriesWith, isPartOfName };
};
