import { correctionsOf, wordsOf } from "../../search.js";
import { joinNegations, roleOf, termOf, termsOfWord } from "./terms.js";
import { wishOf } from "./wishes.js";

const MOST_WORDS = 10;
const SHORTEST_PART = 3;
// Too many short words are one letter apart for a correction to be certain.
const SURE_CORRECTION_FROM = 5;
const LEAST_LIKENESS = 0.45;

const WEIGHTS = { kind: 4, fruit: 2.5, flavour: 2.5, incidental: 0.6, filler: 0.05 };
const USUAL_WEIGHT = 3;
const ADDITION_SHARE = 0.7;
const STRENGTH = { whole: 1, anyFruit: 0.5, partOfWord: 0.3 };

const [WITH, FRUIT] = ["mit", "frucht"].map(termOf);

export const isMinor = (role) => role === "incidental" || role === "filler" || role === "number";

/** Parts for a word that may be any of several: the terms that they all start with, then one of the next. */
const anyOf = (readings, marks) => {
  const parts = [];
  for (let at = 0; readings.length > 0 && readings.every((terms) => at < terms.length); at++) {
    const [term, ...others] = new Set(readings.map((terms) => terms[at]));
    parts.push({ term, others, ...marks });
    if (others.length > 0) break;
  }
  return parts.length > 0 ? parts : null;
};

/** The words that share most pairs of letters with this one. */
const mostAlike = (word, words) => {
  const pairs = [...new Set(Array.from(word.slice(1), (_, at) => word.slice(at, at + 2)))];
  let best = { likeness: LEAST_LIKENESS, words: [] };
  for (const other of words) {
    let shared = other[0] === word[0] ? 1 : 0;
    for (const pair of pairs) if (other.includes(pair)) shared += 1;
    const likeness = (2 * shared) / (word.length + other.length);
    if (likeness > best.likeness) best = { likeness, words: [other] };
    else if (likeness === best.likeness) best.words.push(other);
  }
  return best.words;
};

/**
 * `vocabulary` maps each known word to its terms. The returned `read(text)` gives the things that a text asks
 * for: [{ term, typed, role, weight, accepts: Map(term → strength), honours?, isCorrected?, isGuess? }].
 */
export const createQueryReader = (vocabulary) => {
  const words = [...vocabulary.keys()];
  const knownTerms = new Set([...vocabulary.values()].flat());
  const among = (found, marks) =>
    anyOf(
      found.map((word) => vocabulary.get(word)),
      marks,
    );

  const asKnown = (word) => {
    const terms = termsOfWord(word);
    const isKnown = terms.every((term) => knownTerms.has(term) || roleOf(term) !== "name");
    return isKnown ? anyOf([terms]) : null;
  };
  const asBegun = (word) =>
    among(
      words.filter((known) => known.startsWith(word)),
      { isBegun: true },
    );
  const asMistyped = (word) =>
    among(correctionsOf(word, words), { isCorrected: true, isGuess: word.length < SURE_CORRECTION_FROM });
  const asRunTogether = (word) => {
    for (let cut = word.length - 2; cut >= SHORTEST_PART; cut--) {
      const [start, rest] = [word.slice(0, cut), word.slice(cut)];
      const first = asKnown(start);
      const others = first && (vocabulary.has(rest) ? asKnown(rest) : asRunTogether(rest));
      if (others && [...first, ...others].every(({ term }) => term === WITH || roleOf(term) !== "filler")) {
        return [...first, ...others];
      }
    }
    return null;
  };
  const asGuess = (word) => {
    const terms = termsOfWord(word);
    const alike = terms.length === 1 && among(mostAlike(word, words), { isCorrected: true, isGuess: true });
    return alike || anyOf([terms]);
  };
  const readWord = (word) =>
    asKnown(word) ?? asBegun(word) ?? asMistyped(word) ?? asRunTogether(word) ?? asGuess(word);

  const partsOf = (text) => {
    const typedWords = text
      .split(/\s+/)
      .flatMap((typed) => wordsOf(typed).map((word) => ({ word, typed: typed.replace(/^\(|[,.)]+$/g, "") })))
      .slice(0, MOST_WORDS);
    const parts = [];
    for (let at = 0; at < typedWords.length; at++) {
      let { word, typed } = typedWords[at];
      // One word typed as two: "Rock Star".
      if (vocabulary.has(word + typedWords[at + 1]?.word)) {
        const second = typedWords[++at];
        word += second.word;
        if (second.typed !== typed) typed += ` ${second.typed}`;
      }
      const read = readWord(word);
      parts.push(...read.map((part) => ({ ...part, typed, word: read.length === 1 ? word : null })));
    }
    return joinNegations(parts);
  };

  /** "Gin" may be the start of "Ginger", and "Brand" the end of "Obstbrand". */
  const longerWords = (word) =>
    words.filter((known) => known.startsWith(word) || (word.length > SHORTEST_PART && known.endsWith(word)));

  return (text) => {
    const parts = partsOf(text);
    const additionsFrom = parts.findIndex(({ term }) => term === WITH);
    return parts.map((part, at) => {
      const terms = part.isListed ? [part.term] : [part.term, ...part.others];
      const roles = terms.map(roleOf);
      // A begun word that may become "ohne" or "groß" must not spoil the match.
      const role = terms.length === 1 ? roles[0] : (parts.length > 1 && roles.find(isMinor)) || "name";
      const accepts = new Map();
      if (parts.length === 1 && part.word) {
        const longer = longerWords(part.word).map((known) => vocabulary.get(known));
        for (const [term] of longer.filter((its) => !its.includes(part.term))) {
          accepts.set(term, STRENGTH.partOfWord);
        }
      }
      if (role === "fruit") accepts.set(FRUIT, STRENGTH.anyFruit);
      for (const term of terms) accepts.set(term, STRENGTH.whole);
      if (accepts.size > 1)
        for (const term of accepts.keys()) if (roleOf(term) === "filler") accepts.delete(term);

      const weight = (terms.length === 1 && WEIGHTS[role]) || USUAL_WEIGHT;
      return {
        ...part,
        role,
        accepts,
        weight: additionsFrom > 0 && at > additionsFrom ? weight * ADDITION_SHARE : weight,
        honours: terms.length === 1 ? wishOf(part.term) : undefined,
      };
    });
  };
};
