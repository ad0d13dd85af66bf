import { wordsOf } from "../search.js";
import { splitAmount } from "./search/amount.js";
import { indexDrinks } from "./search/drinkIndex.js";
import { createQueryReader } from "./search/query.js";
import { byScore, candidatesFor, honours, strengthIn } from "./search/scoring.js";
import { isMinor, isWithout } from "./search/terms.js";
import { withVariants } from "./search/variants.js";
import { hasRefusedTrace, wouldWorsen } from "./search/wishes.js";

const LONGEST_QUERY = 100;
const MOST_MATCHES = 100;
const MOST_NEAREST = 6;
// Less than any word of a name costs, so "Cola" stays cola for someone who logs the sugar-free one.
const OWN_BONUS = 0.4;

/** The drink nearest to this one that honours the wishes: one of its swaps, or else of its category. */
const nearestHonouring = ({ drink }, wishes, entries) => {
  const fitting = entries.filter((entry) => wishes.every((want) => honours(entry, want)));
  const swaps = (drink.swapIds ?? []).flatMap((id) => fitting.filter((entry) => entry.drink.id === id));
  const isAlike = (entry) => entry.drink.category === drink.category;
  return swaps.find(isAlike) ?? swaps[0] ?? fitting.find(isAlike) ?? fitting[0];
};

/** The drink that a wanted thing names by itself, if any: rum in "Kakao mit Rum". */
const drinkNamedBy = (want, candidates) =>
  want.role === "colour" || isMinor(want.role)
    ? undefined
    : candidates.find(({ phrase, untyped }) => untyped === 0 && strengthIn(phrase.terms, want) === 1)?.entry
        .drink;

/** The unmet things that would change the class. */
const lackingIn = ({ entry, unmet }, named) =>
  unmet.filter(
    (want) =>
      !want.isGuess && (want.honours || (named.get(want) && wouldWorsen(entry.drink, named.get(want)))),
  );

/** Whether all that was typed is understood. After a brand, unknown words are the name of a flavour. */
const explainsAll = ({ phrase, untyped, unmet }, wanted, named) =>
  wanted.every((want) => {
    if (!unmet.includes(want)) return !want.isGuess;
    if (phrase.isBrand && untyped === 0) return want.role !== "kind";
    return !want.isGuess && (isMinor(want.role) || named.get(want));
  });

const aliasOf = ({ entry, phrase }, wanted) => {
  const has = ({ terms }, { accepts }) => terms.some((term) => accepts.has(term));
  const saysMore = (want) => want.role !== "filler" && has(phrase, want) && !has(entry.phrases[0], want);
  return !phrase.isBrand && phrase !== entry.phrases[0] && wanted.some(saysMore) ? phrase.text : null;
};

const wordsFor = (wants) => [...new Set(wants.map(({ typed }) => typed))];

const plainMatch = (drink, amountMl) => ({
  drink,
  amountMl,
  brand: null,
  alias: null,
  isCorrected: false,
  lacks: [],
});

const ranked = (candidates, wanted, own) => {
  for (const candidate of candidates) {
    if (candidate.entry.drink.isCustom || own.has(candidate.entry.drink.id)) candidate.score += OWN_BONUS;
  }
  return candidates
    .filter(({ entry }) => !wanted.some((want) => hasRefusedTrace(entry.drink, want)))
    .sort(byScore);
};

const find = (query, own, { index, read }) => {
  const { name, text, amountOf } = splitAmount(query.slice(0, LONGEST_QUERY), index.isPartOfName);
  const wanted = read(text);
  const direct = candidatesFor(wanted, wordsOf(text).join(" "), index);
  if (direct.length === 0) {
    const saysNothing = ({ role, isCorrected }) => isMinor(role) && role !== "number" && !isCorrected;
    const isSure = wanted.length > 0 ? wanted.every(saysNothing) : name === "";
    const matches = isSure ? index.entries.map(({ drink }) => plainMatch(drink, amountOf(drink))) : [];
    return { matches, isSure, name, missingVariant: null };
  }

  const named = new Map(wanted.map((want) => [want, drinkNamedBy(want, direct)]));
  const candidates = ranked(wanted.length > 1 ? withVariants(direct, wanted, index) : direct, wanted, own);
  const matchOf = (candidate) => ({
    drink: candidate.entry.drink,
    amountMl: amountOf(candidate.entry.drink),
    brand: candidate.phrase.isBrand ? candidate.phrase.text : null,
    alias: aliasOf(candidate, wanted),
    isCorrected: wanted.some((want) => want.isCorrected && !candidate.unmet.includes(want)),
    lacks: candidate.unmet.length > 0 ? wordsFor(lackingIn(candidate, named)) : [],
  });

  const [first = direct[0]] = candidates;
  const missing = lackingIn(first, named);
  if (candidates.length > 0 && missing.length === 0 && explainsAll(first, wanted, named)) {
    const fitsAsWell = ({ unmet }) => unmet.every((want) => isMinor(want.role) || first.unmet.includes(want));
    return {
      matches: candidates.filter(fitsAsWell).slice(0, MOST_MATCHES).map(matchOf),
      isSure: true,
      name,
      missingVariant: null,
    };
  }

  let matches = candidates.slice(0, MOST_NEAREST).map(matchOf);
  const refusals = wanted.filter(({ term, others }) => isWithout(term) && others.length === 0);
  if (refusals.some((want) => missing.includes(want))) {
    const drink = nearestHonouring(first.entry, refusals, index.entries)?.drink;
    if (drink)
      matches = [plainMatch(drink, amountOf(drink)), ...matches.filter((match) => match.drink !== drink)];
  }
  return { matches, isSure: false, name, missingVariant: wordsFor(missing).join(" ") || null };
};

/**
 * Returns `search(query, { ownIds })`, which reads a drink as people say it. The index is built
 * once, for the first query that is not blank.
 * `ownIds` (an array or a set) are the drinks that the user logs; they and custom drinks lead among equals.
 *
 * It returns { matches, isSure, name, missingVariant }:
 * - `matches`, the best 100: [{ drink, amountMl, brand, alias, isCorrected, lacks }]. A query that names no drink
 *   gives all drinks. `amountMl` is null unless typed, and is not checked against the limits of an entry.
 *   `brand` or `alias` is the text that matched, where the name did not. `lacks` has the typed words that would
 *   change the class and that this drink does not honour.
 * - `isSure` is false when the matches are only the nearest drinks. There may be none.
 * - `name` is the query without its amount.
 * - `missingVariant` is the typed words, such as "alkoholfrei", for which the named drink has no variant; or null.
 */
export const createDrinkSearch = (drinks) => {
  let index, read;
  return (query, { ownIds = [] } = {}) => {
    if (query.trim() === "") {
      return {
        matches: drinks.map((drink) => plainMatch(drink, null)),
        isSure: true,
        name: "",
        missingVariant: null,
      };
    }
    index ??= indexDrinks(drinks);
    read ??= createQueryReader(index.vocabulary);
    return find(query, new Set(ownIds), { index, read });
  };
};
