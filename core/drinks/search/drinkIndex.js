import { wordsOf } from "../../search.js";
import { MEASURE_WORDS } from "./amount.js";
import { joinNegations, mayNegate, roleOf, termsOfWord } from "./terms.js";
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
 * An entry is { drink, phrases, terms, numbers, rank, position }. Its phrases are its name, then its aliases and
 * brands. `terms` are those of name, aliases and category, and `numbers` their places in a `tableOf`. `rank` is
 * its place in its category, where the editor puts everyday drinks first.
 */
export const indexDrinks = (drinks) => {
  const vocabulary = new Map();
  const learn = (word) => vocabulary.get(word) ?? vocabulary.set(word, termsOfWord(word)).get(word);
  wordsOf(GENERAL_WORDS).forEach(learn);

  const byTerm = new Map();
  const costs = [];
  const recordOf = (term) => {
    if (!byTerm.has(term)) {
      byTerm.set(term, { number: costs.length, entries: [] });
      costs.push(COST_UNTYPED[roleOf(term)] ?? USUAL_COST);
    }
    return byTerm.get(term);
  };

  const phraseOf = (text, isBrand, entry) => {
    const words = wordsOf(text);
    let terms = words.length === 1 ? learn(words[0]) : [].concat(...words.map(learn));
    if (terms.some(mayNegate)) {
      const parts = words.flatMap((word) => learn(word).map((term, at) => ({ term, continuesWord: at > 0 })));
      terms = joinNegations(parts).map(({ term }) => term);
    }
    const numbers = terms.map((term) => {
      const { number, entries } = recordOf(term);
      if (entries[entries.length - 1] !== entry) entries.push(entry);
      if (!isBrand) entry.terms.add(term);
      return number;
    });
    return { text, isBrand, folded: words.join(" "), terms, numbers };
  };

  const counts = new Map();
  const entries = drinks.map((drink, position) => {
    const { name, aliases = [], brands = [], category } = drink;
    const rank = counts.get(category) ?? 0;
    counts.set(category, rank + 1);
    const entry = { drink, rank, position, terms: new Set(category ? learn(category) : []) };
    entry.phrases = [...new Set([name, ...aliases, ...brands])].map((text) =>
      phraseOf(text, text !== name && brands.includes(text), entry),
    );
    entry.numbers = [...entry.terms].map((term) => recordOf(term).number);
    return entry;
  });

  /** [term, value] pairs as an array by the terms' numbers; 0 for all other terms. */
  const tableOf = (pairs) => {
    const table = new Float32Array(costs.length);
    for (const [term, value] of pairs) if (byTerm.has(term)) table[byTerm.get(term).number] = value;
    return table;
  };

  const entriesWith = (terms) => {
    const isFound = new Uint8Array(entries.length);
    for (const term of terms)
      for (const { position } of byTerm.get(term)?.entries ?? []) isFound[position] = 1;
    return entries.filter((_, position) => isFound[position]);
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

  return { entries, vocabulary, costs, tableOf, entriesWith, isPartOfName };
};
