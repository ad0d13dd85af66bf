import { correctionsOf, wordsOf } from "../../search.js";
import { groupBy } from "../intake.js";
import { isMinor, joinNegations, roleOf, stemOf, termOf, termsOfWord } from "./terms.js";
import { wishOf } from "./wishes.js";

const MOST_WORDS = 10;
const LONGEST_WORD = 32;
const SHORTEST_PART = 3;
// Too many short words are one letter apart for a correction to be certain.
const SURE_CORRECTION_FROM = 5;
const LEAST_LIKENESS = 0.55;

const WEIGHTS = { kind: 4, fruit: 2.5, flavour: 2.5, colour: 2.5, incidental: 0.6, filler: 0.05 };
const USUAL_WEIGHT = 3;
const ADDITION_SHARE = 0.7;
const STRENGTH = { whole: 1, rarerReading: 0.92, anyFruit: 0.5, partOfWord: 0.3 };

const [WITH, FRUIT] = ["mit", "frucht"].map(termOf);

/** Parts for a word that may be any of several: the terms that they all start with, then one of the next, the commonest first. */
const anyOf = (readings, marks) => {
  const parts = [];
  for (let at = 0; readings.length > 0 && readings.every((terms) => at < terms.length); at++) {
    const groups = [...groupBy(readings, (terms) => terms[at])].sort((a, b) => b[1].length - a[1].length);
    const [term, ...others] = groups.map(([first]) => first);
    parts.push({ term, others, ...marks });
    if (others.length > 0) break;
  }
  return parts.length > 0 ? parts : null;
};

/** Those of `words` that share most pairs of letters with this one. */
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
 * for. Each has its `term` (and the `others` that a begun or mistyped word may mean), the words as `typed`, a `role`
 * and a `weight`; `accepts` maps the terms that satisfy it to how well, and `honours` tests a drink's figures.
 */
export const createQueryReader = (vocabulary) => {
  const words = [...vocabulary.keys()];
  const stems = words.map(stemOf);
  const wordsWith = (found) => found.map((stem) => words[stems.indexOf(stem)]);
  const knownTerms = new Set([...vocabulary.values()].flat());
  const among = (found, marks) =>
    anyOf(
      found.map((word) => vocabulary.get(word)),
      marks,
    );

  const asKnown = (word) => {
    const terms = termsOfWord(word);
    const isKnown = (term) =>
      roleOf(term) === "number" || (term.length > 1 && knownTerms.has(term.replace("-", "")));
    return vocabulary.has(word) || terms.every(isKnown) ? anyOf([terms]) : null;
  };
  const asBegun = (word) => {
    const found = words.filter((known) => known.startsWith(word));
    return among(found, { isBegun: true, ahead: new Set(found.flatMap((known) => vocabulary.get(known))) });
  };
  const asMistyped = (word) => {
    const parts =
      among(correctionsOf(word, words)) ??
      (word.length > SURE_CORRECTION_FROM ? among(wordsWith(correctionsOf(stemOf(word), stems))) : null);
    const isLikely = ({ term }) =>
      word.length >= SURE_CORRECTION_FROM || ["kind", "qualifier"].includes(roleOf(term));
    return parts?.map((part) => ({ ...part, isCorrected: true, isGuess: !isLikely(part) }));
  };
  const asRunTogether = (word) => {
    if (word.length > LONGEST_WORD) return null;
    for (let cut = word.length - 2; cut >= SHORTEST_PART; cut--) {
      const [start, rest] = [word.slice(0, cut), word.slice(cut)];
      const first = asKnown(start);
      const others =
        first &&
        (rest.length >= SHORTEST_PART || vocabulary.has(rest)) &&
        (asKnown(rest) ?? asRunTogether(rest));
      if (others && [...first, ...others].every(({ term }) => term === WITH || roleOf(term) !== "filler")) {
        return [...first, ...others];
      }
    }
    return null;
  };
  const asGuess = (word) => {
    const terms = termsOfWord(word);
    const alike =
      terms.length === 1 &&
      among(wordsWith(mostAlike(stemOf(word), stems)), { isCorrected: true, isGuess: true });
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
      const mayGoOn =
        at === typedWords.length - 1 &&
        /^\D/.test(word) &&
        (word.length < SHORTEST_PART || !vocabulary.has(word));
      const read = (mayGoOn && asBegun(word)) || readWord(word);

      parts.push(...read.map((part, place) => ({ ...part, typed, word, continuesWord: place > 0 })));
    }
    return joinNegations(parts);
  };

  /** "Gin" may be the start of "Ginger", and "Brand" the end of "Obstbrand". */
  const longerWords = (word) =>
    words.filter((known) => known.startsWith(word) || (word.length > SHORTEST_PART && known.endsWith(word)));

  const roleAmong = (parts, { term, others, word }) => {
    // A begun word that may become "ohne" or "groß" must not spoil the match.
    if (others.length > 0) return (parts.length > 1 && [term, ...others].map(roleOf).find(isMinor)) || "name";
    // "Eis" is no trifle in "Eistee".
    const namesDrink = vocabulary.get(word)?.some((its) => !isMinor(roleOf(its)));
    return namesDrink && roleOf(term) === "incidental" ? "name" : roleOf(term);
  };

  return (text) => {
    const parts = partsOf(text);
    const additionsFrom = parts.findIndex(({ term }) => term === WITH);
    return parts.map((part, at) => {
      const isCertain = part.others.length === 0;
      const role = roleAmong(parts, part);
      const accepts = new Map();
      let { ahead } = part;
      if (parts.length === 1 && !part.isRefused) {
        const longer = longerWords(part.word).map((known) => vocabulary.get(known));
        if (role !== "kind") ahead = new Set(longer.flat());
        for (const [term] of longer.filter((its) => !its.includes(part.term))) {
          accepts.set(term, STRENGTH.partOfWord);
        }
      }
      if (role === "fruit") accepts.set(FRUIT, STRENGTH.anyFruit);
      // A letter or two may become anything, so the order of the catalogue decides.
      const otherStrength = part.word.length < SHORTEST_PART ? STRENGTH.whole : STRENGTH.rarerReading;
      for (const term of part.others) accepts.set(term, otherStrength);
      accepts.set(part.term, STRENGTH.whole);
      if (accepts.size > 1) {
        for (const term of accepts.keys()) if (roleOf(term) === "filler") accepts.delete(term);
      }

      const isAdded = additionsFrom > 0 && at > additionsFrom;
      const weight = (isCertain && WEIGHTS[role]) || USUAL_WEIGHT;
      return {
        ...part,
        role,
        accepts,
        ahead,
        isAdded,
        weight: isAdded ? weight * ADDITION_SHARE : weight,
        honours: isCertain ? wishOf(part.term) : undefined,
      };
    });
  };
};
