import { isMinor } from "./terms.js";

const OTHER_PHRASE_SHARE = 0.8;
// That some drink happens to have no sugar does not make it the "Schorle ohne Zucker".
const BY_CHANCE_SHARE = 0.3;
const BONUS = { sameOrder: 0.5, sameSpelling: 0.2 };
const COST = { brand: 0.15, begunBrand: 1.2, restOfWord: 0.1 };

export const strengthIn = (terms, { accepts }) => {
  let strength = 0;
  for (const term of terms) strength = Math.max(strength, accepts.get(term) ?? 0);
  return strength;
};

export const isTyped = (term, wanted) => wanted.some(({ accepts }) => accepts.has(term));

export const honours = ({ drink, phrases }, want) => want.honours?.(drink, phrases[0].terms) ?? false;

export const isFlavour = ({ role }) => role === "fruit" || role === "flavour";

export const weightOf = (wants) => wants.reduce((sum, { weight }) => sum + weight, 0);

export const byScore = (a, b) =>
  b.score - a.score || a.entry.rank - b.entry.rank || a.entry.position - b.entry.position;

// One letter matches half the catalogue, so scoring looks terms up by number, in plain loops.
const highest = (table, numbers) => {
  let value = 0;
  for (let at = 0; at < numbers.length; at++) if (table[numbers[at]] > value) value = table[numbers[at]];
  return value;
};

const isInTypedOrder = (numbers, strengths) => {
  for (let start = 0; start + numbers.length <= strengths.length; start++) {
    if (numbers.every((number, at) => strengths[start + at][number] > 0)) return true;
  }
  return false;
};

/** "Zero" and "kalt" choose among drinks, and name some only where nothing else was typed. */
const namingAmong = (wanted) =>
  [
    wanted.filter(({ role, isGuess }) => !isMinor(role) && role !== "qualifier" && !isGuess),
    wanted.filter(({ role }) => !isMinor(role) && role !== "qualifier"),
    wanted.filter(({ role }) => role !== "filler"),
  ].find((wants) => wants.length > 0) ?? wanted;

/**
 * The drinks that the query names, if only in part: [{ entry, phrase, score, untyped, unmet }]. `phrase` is the
 * one that fits best, `untyped` the cost of its terms that were not typed, and `unmet` the wanted things that the
 * drink neither has nor honours. `folded` is the query's words.
 */
export const candidatesFor = (wanted, folded, index) => {
  const namingTerms = namingAmong(wanted).flatMap(({ accepts }) => [...accepts]);
  const naming = index.tableOf(namingTerms);
  const strengths = wanted.map(({ accepts }) => index.tableOf(accepts));
  const typed = index.tableOf(wanted.flatMap(({ accepts }) => [...accepts]));
  const begun = index.tableOf(wanted.flatMap(({ accepts, isBegun }) => (isBegun ? [...accepts] : [])));
  const ahead = index.tableOf(Array.from(wanted.at(-1)?.ahead ?? [], (term) => [term, 1]));
  const weights = wanted.map(({ weight }) => weight);
  const last = strengths.at(-1);

  const untypedIn = (numbers) => {
    let cost = 0;
    for (let at = 0; at < numbers.length; at++) {
      // Whoever has typed "oran" is on the way to the "saft" of "Orangensaft".
      const isAhead = at > 0 && ahead[numbers[at]] > 0 && last[numbers[at - 1]] > 0;
      if (typed[numbers[at]] === 0) cost += isAhead ? COST.restOfWord : index.costs[numbers[at]];
    }
    return cost;
  };

  return index.entriesWith(namingTerms.map(([term]) => term)).map((entry) => {
    // How well the drink's other phrases, or its figures, meet each wanted thing.
    let byFigures = 0;
    const elsewhere = wanted.map((want, at) => {
      const strength = want.role === "filler" ? 0 : highest(strengths[at], entry.numbers);
      const isHonoured = !isFlavour(want) && honours(entry, want);
      if (isHonoured && strength === 0) byFigures += weights[at];
      return (want.role === "qualifier" ? 1 : OTHER_PHRASE_SHARE) * (isHonoured ? 1 : strength);
    });

    const best = { entry, phrase: null, score: -Infinity, untyped: 0, unmet: null };
    for (const phrase of entry.phrases) {
      const { numbers } = phrase;
      if (highest(naming, numbers) === 0) continue;
      const untyped = untypedIn(numbers);
      let score = untyped > 0 ? -untyped - byFigures * (1 - BY_CHANCE_SHARE) : 0;
      for (let at = 0; at < weights.length; at++) {
        score += weights[at] * Math.max(highest(strengths[at], numbers), elsewhere[at]);
      }
      if (numbers.length > 1 && isInTypedOrder(numbers, strengths)) score += BONUS.sameOrder;
      if (phrase.folded === folded) score += BONUS.sameSpelling;
      if (phrase.isBrand) score -= untyped > 0 || highest(begun, numbers) > 0 ? COST.begunBrand : COST.brand;
      if (score <= best.score) continue;
      best.phrase = phrase;
      best.score = score;
      best.untyped = untyped;
    }
    best.unmet = wanted.filter(
      (want, at) =>
        elsewhere[at] === 0 && highest(strengths[at], best.phrase.numbers) === 0 && !honours(entry, want),
    );
    return best;
  });
};
