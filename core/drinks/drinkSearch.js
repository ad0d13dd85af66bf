import { wordsOf } from "../search.js";
import { splitAmount } from "./search/amount.js";
import { indexDrinks } from "./search/drinkIndex.js";
import { byScore, candidatesFor, drinksNamedBy, honours } from "./search/matching.js";
import { createQueryReader, isMinor } from "./search/query.js";
import { isWithout } from "./search/terms.js";
import { wouldWorsen } from "./search/wishes.js";

const LONGEST_QUERY = 100;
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

/**
 * Indexes drinks once and returns `search(query, { ownIds })`, which reads a drink as people say it.
 * `ownIds` (an array or a set) are the drinks that the user logs; they and custom drinks lead among equals.
 *
 * It returns { matches, isSure, name, missingVariant }:
 * - `matches`, best first: [{ drink, amountMl, brand, alias, isCorrected, lacks }]. A query that names no drink
 *   gives all drinks. `amountMl` is null unless typed, and is not checked against the limits of an entry.
 *   `brand` or `alias` is the text that matched, where the name did not. `lacks` has the typed words that would
 *   change the class and that this drink does not honour.
 * - `isSure` is false when the matches are only the nearest drinks. There may be none.
 * - `name` is the query without its amount.
 * - `missingVariant` is the typed words, such as "alkoholfrei", for which the named drink has no variant; or null.
 */
export const createDrinkSearch = (drinks) => {
  const index = indexDrinks(drinks);
  const read = createQueryReader(index.vocabulary);

  return (query, { ownIds = [] } = {}) => {
    const { name, text, amountOf } = splitAmount(query.slice(0, LONGEST_QUERY), index.isPartOfName);
    const plainMatch = (drink) => ({
      drink,
      amountMl: amountOf(drink),
      brand: null,
      alias: null,
      isCorrected: false,
      lacks: [],
    });
    const wanted = read(text);
    const candidates = wanted.length > 0 ? candidatesFor(wanted, wordsOf(text).join(" "), index) : [];
    if (candidates.length === 0) {
      const saysNothing = ({ role, isCorrected }) => isMinor(role) && role !== "number" && !isCorrected;
      const namesNothing = wanted.length > 0 ? wanted.every(saysNothing) : name === "";
      return {
        matches: namesNothing ? drinks.map(plainMatch) : [],
        isSure: namesNothing,
        name,
        missingVariant: null,
      };
    }

    const own = new Set(ownIds);
    for (const candidate of candidates) {
      if (candidate.entry.drink.isCustom || own.has(candidate.entry.drink.id)) candidate.score += OWN_BONUS;
    }
    const [first] = candidates.sort(byScore);

    const named = drinksNamedBy(wanted, candidates);
    const lacking = ({ entry, unmet }) =>
      unmet.filter((want) => {
        if (want.isGuess || isMinor(want.role)) return false;
        return want.honours || (named.get(want) && wouldWorsen(entry.drink, named.get(want)));
      });
    // After a brand, unknown words are the name of a flavour.
    const unexplained = ({ phrase, untyped, unmet }) =>
      phrase.isBrand && untyped === 0
        ? unmet.filter(({ role }) => role === "kind")
        : unmet.filter((want) => !isMinor(want.role) && (want.isGuess || !named.get(want)));
    const wordsFor = (wants) => [...new Set(wants.map(({ typed }) => typed))];

    const matchOf = (candidate) => {
      const { entry, phrase, unmet } = candidate;
      const nameTerms = entry.phrases[0].terms;
      const saysMore = wanted.some(
        ({ accepts, role }) =>
          role !== "filler" &&
          phrase.terms.some((term) => accepts.has(term)) &&
          !nameTerms.some((term) => accepts.has(term)),
      );
      return {
        drink: entry.drink,
        amountMl: amountOf(entry.drink),
        brand: phrase.isBrand ? phrase.text : null,
        alias: saysMore && !phrase.isBrand ? phrase.text : null,
        isCorrected: wanted.some((want) => want.isCorrected && !unmet.includes(want)),
        lacks: unmet.length > 0 ? wordsFor(lacking(candidate)) : [],
      };
    };

    const missing = lacking(first);
    const isGuess = wanted.some((want) => want.isGuess && !first.unmet.includes(want));
    if (missing.length === 0 && unexplained(first).length === 0 && !isGuess) {
      const fitsAsWell = ({ unmet }) =>
        unmet.every((want) => isMinor(want.role) || first.unmet.includes(want));
      return {
        matches: candidates.filter(fitsAsWell).map(matchOf),
        isSure: true,
        name,
        missingVariant: null,
      };
    }

    let matches = candidates.slice(0, MOST_NEAREST).map(matchOf);
    if (missing.some(({ term }) => isWithout(term))) {
      const refusals = wanted.filter(({ term }) => isWithout(term));
      const drink = nearestHonouring(first.entry, refusals, index.entries)?.drink;
      if (drink) matches = [plainMatch(drink), ...matches.filter((match) => match.drink !== drink)];
    }
    return { matches, isSure: false, name, missingVariant: wordsFor(missing).join(" ") || null };
  };
};
