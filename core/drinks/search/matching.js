import { INGREDIENTS, ingredientQuality, QUALITIES } from "../quality.js";
import { isMinor } from "./query.js";
import { roleOf, termsOfWord } from "./terms.js";
import { differOnlyAsAsked } from "./wishes.js";

// A candidate is { entry, phrase, score, untyped, unmet }: the drink, its phrase that fits best, the cost of that
// phrase's terms that were not typed, and the wanted things that the drink neither has nor honours.

const OTHER_PHRASE_SHARE = 0.8;
const BONUS = { sameOrder: 0.5, sameSpelling: 0.2, sharedWithBase: 0.1 };
const COST = { brand: 0.15, begunBrand: 1.2, variant: 0.5, unaskedQualifier: 0.15 };
const MOST_BASES = 3;

const strengthIn = (terms, { accepts }) => {
  let strength = 0;
  for (const term of terms) strength = Math.max(strength, accepts.get(term) ?? 0);
  return strength;
};

export const honours = ({ drink, phrases }, want) => want.honours?.(drink, phrases[0].terms) ?? false;

const isTyped = (term, wanted) => wanted.some(({ accepts }) => accepts.has(term));

const candidateOf = (entry, wanted, naming, folded) => {
  const elsewhere = wanted.map((want) => {
    const strength = strengthIn(entry.terms, want);
    if (want.role === "qualifier") return strength > 0 || honours(entry, want) ? 1 : 0;
    return strength * OTHER_PHRASE_SHARE;
  });
  let best = null;
  for (const phrase of entry.phrases) {
    const { terms, costs } = phrase;
    const named = naming.find((want) => strengthIn(terms, want) > 0);
    if (!named) continue;
    let [score, untyped] = [0, 0];
    wanted.forEach((want, at) => (score += want.weight * Math.max(strengthIn(terms, want), elsewhere[at])));
    terms.forEach((term, at) => (untyped += isTyped(term, wanted) ? 0 : costs[at]));
    if (wanted.length > 1 && terms.length === wanted.length) {
      if (terms.every((term, at) => wanted[at].accepts.has(term))) score += BONUS.sameOrder;
    }
    if (phrase.folded === folded) score += BONUS.sameSpelling;
    if (phrase.isBrand) score -= named.isBegun || untyped > 0 ? COST.begunBrand : COST.brand;
    if (!best || score - untyped > best.score) best = { entry, phrase, score: score - untyped, untyped };
  }
  best.unmet = wanted.filter(
    (want, at) => elsewhere[at] === 0 && strengthIn(best.phrase.terms, want) === 0 && !honours(entry, want),
  );
  return best;
};

const isAddition = (want) => Boolean(want.honours) || want.role === "plantMilk" || want.isBegun;

/**
 * The drinks that are `base` with what it leaves unmet: "Limonade ohne Zucker" for Fanta and "zero". Such a
 * drink has a name made only of the base's terms, typed terms and qualifiers.
 */
const variantsOf = (base, wanted, index) => {
  const open = base.unmet.filter((want) => !want.isGuess && (want.isBegun || !isMinor(want.role)));
  const onlyAdds = open.every(isAddition);
  if (open.length === 0 || !(onlyAdds || base.phrase.isBrand)) return [];
  const { drink, terms: baseTerms } = base.entry;
  const [categoryTerm] = termsOfWord(drink.category ?? "");
  const openTerms = open.flatMap(({ accepts }) => [...accepts.keys()]);
  const ownTerms = [...baseTerms].filter((term) => !isMinor(roleOf(term)));

  return index.entriesWith(onlyAdds ? ownTerms : openTerms).flatMap((entry) => {
    const isSameCategory = entry.drink.category === drink.category;
    if (entry.drink.isCustom || (onlyAdds && !isSameCategory)) return [];
    if (onlyAdds && !differOnlyAsAsked(drink, entry.drink, (term) => isTyped(term, open))) return [];
    const meets = (want) => strengthIn(entry.terms, want) > 0 || honours(entry, want);
    const gained = open.filter(meets);
    if (gained.length === 0) return [];

    const likenesses = entry.phrases.flatMap(({ terms, isBrand }) => {
      const foreign = terms.filter((term) => !baseTerms.has(term) && !isTyped(term, wanted)).map(roleOf);
      const qualifiers = foreign.filter((role) => role === "qualifier").length;
      const shared = terms.filter((term) => ownTerms.includes(term));
      const fits =
        !isBrand &&
        foreign.every((role) => ["qualifier", "filler", "number"].includes(role)) &&
        (shared.length > 0 || (isSameCategory && base.phrase.isBrand)) &&
        gained.some((want) => strengthIn(terms, want) > 0 || (want.role === "qualifier" && qualifiers > 0));
      const specific = shared.filter((term) => term !== categoryTerm).length;
      return fits ? [specific * BONUS.sharedWithBase - qualifiers * COST.unaskedQualifier] : [];
    });
    if (likenesses.length === 0) return [];

    const unmet = wanted.filter((want) => (base.unmet.includes(want) || want.honours) && !meets(want));
    const weightOf = (wants) => wants.reduce((sum, { weight }) => sum + weight, 0);
    const score =
      base.score + weightOf(base.unmet) - weightOf(unmet) + Math.max(...likenesses) - COST.variant;
    return [{ ...base, entry, score, unmet }];
  });
};

export const byScore = (a, b) =>
  b.score - a.score || a.entry.rank - b.entry.rank || a.entry.position - b.entry.position;

/** The drinks that have some of what is wanted, best first. `folded` is the query's words. */
export const candidatesFor = (wanted, folded, index) => {
  // "Zero" and "kalt" choose among drinks, and name some only where nothing else was typed.
  const naming = [
    wanted.filter(({ role, isGuess }) => !isMinor(role) && role !== "qualifier" && !isGuess),
    wanted.filter(({ role }) => !isMinor(role) && role !== "qualifier"),
    wanted.filter(({ role }) => role !== "filler"),
    wanted,
  ].find((wants) => wants.length > 0);
  const direct = index
    .entriesWith(naming.flatMap(({ accepts }) => [...accepts.keys()]))
    .map((entry) => candidateOf(entry, wanted, naming, folded))
    .sort(byScore);
  const bases = direct.filter(({ untyped }, place) => place === 0 || untyped === 0).slice(0, MOST_BASES);

  const best = new Map(direct.map((candidate) => [candidate.entry, candidate]));
  for (const variant of bases.flatMap((base) => variantsOf(base, wanted, index))) {
    if (!(best.get(variant.entry)?.score >= variant.score)) best.set(variant.entry, variant);
  }
  return [...best.values()].sort(byScore);
};

/** For each wanted thing, the drink that it names by itself, if any: rum in "Kakao mit Rum". */
export const drinksNamedBy = (wanted, candidates) =>
  new Map(
    wanted.map((want) => [
      want,
      candidates.find(({ phrase, untyped }) => untyped === 0 && strengthIn(phrase.terms, want) === 1)?.entry
        .drink,
    ]),
  );

const gradeOf = (drink, ingredient) => QUALITIES.indexOf(ingredientQuality(drink, ingredient));

/** Whether pouring `other` into `drink` could give one of its ingredients a worse class. */
export const wouldWorsen = (drink, other) =>
  INGREDIENTS.some((ingredient) => gradeOf(other, ingredient) > gradeOf(drink, ingredient));
