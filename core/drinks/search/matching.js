import { isMinor } from "./query.js";
import { roleOf, termOf } from "./terms.js";
import { differOnlyAsAsked, hasRefusedTrace, otherNamesOf, wouldWorsen } from "./wishes.js";

// A candidate is { entry, phrase, score, untyped, unmet }: the drink, its phrase that fits best, the cost of that
// phrase's terms that were not typed, and the wanted things that the drink neither has nor honours.

const OTHER_PHRASE_SHARE = 0.8;
const BY_CHANCE_SHARE = 0.3;
const BONUS = { sameOrder: 0.5, sameSpelling: 0.2, sharedWithName: 0.25, sharedWithAlias: 0.05 };
const COST = { brand: 0.15, begunBrand: 1.2, variant: 0.5, otherName: 0.1, minorWord: 0.04 };
const MOST_BASES = 3;

const [SUGAR, FRUIT] = ["zucker", "frucht"].map(termOf);

const strengthIn = (terms, { accepts }) => {
  let strength = 0;
  for (const term of terms) strength = Math.max(strength, accepts.get(term) ?? 0);
  return strength;
};

export const honours = ({ drink, phrases }, want) => want.honours?.(drink, phrases[0].terms) ?? false;

const isTyped = (term, wanted) => wanted.some(({ accepts }) => accepts.has(term));

const isFlavour = ({ role }) => role === "fruit" || role === "flavour";

const candidateOf = (entry, wanted, naming, folded) => {
  const elsewhere = wanted.map((want) => {
    const strength = strengthIn(entry.terms, want);
    if (want.role === "qualifier") return strength > 0 || honours(entry, want) ? 1 : 0;
    if (want.role === "filler") return 0;
    return OTHER_PHRASE_SHARE * (!isFlavour(want) && honours(entry, want) ? 1 : strength);
  });
  const metByFigures = weightOf(
    wanted.filter((want, at) => elsewhere[at] > 0 && strengthIn(entry.terms, want) === 0),
  );
  let best = null;
  for (const phrase of entry.phrases) {
    const { terms, costs } = phrase;
    const named = naming.find((want) => strengthIn(terms, want) > 0);
    if (!named) continue;
    let [score, untyped] = [0, 0];
    wanted.forEach((want, at) => (score += want.weight * Math.max(strengthIn(terms, want), elsewhere[at])));
    terms.forEach((term, at) => {
      // Whoever has typed "oran" is on the way to the "saft" of "Orangensaft".
      const isAhead = named.ahead?.has(term) && named.accepts.has(terms[at - 1]);
      if (!isAhead && !isTyped(term, wanted)) untyped += costs[at];
    });
    const startsAt = (_, start) => terms.every((term, at) => wanted[start + at]?.accepts.has(term));
    if (terms.length > 1 && wanted.some(startsAt)) score += BONUS.sameOrder;
    // That a wine spritzer has no sugar does not make it the "Schorle ohne Zucker".
    if (untyped > 0) score -= metByFigures * (1 - BY_CHANCE_SHARE);
    if (phrase.folded === folded) score += BONUS.sameSpelling;
    if (phrase.isBrand) score -= named.isBegun || untyped > 0 ? COST.begunBrand : COST.brand;
    if (!best || score - untyped > best.score) best = { entry, phrase, score: score - untyped, untyped };
  }
  best.unmet = wanted.filter(
    (want, at) => elsewhere[at] === 0 && strengthIn(best.phrase.terms, want) === 0 && !honours(entry, want),
  );
  return best;
};

const weightOf = (wants) => wants.reduce((sum, { weight }) => sum + weight, 0);

const isAddition = (want) => Boolean(want.honours) || want.role === "plantMilk" || want.isBegun;

/** How much of `inherited` (term → worth) a phrase has; -Infinity if it says anything else, or nothing `gained`. */
const nearnessOf = ({ terms, isBrand }, inherited, gained, wanted) => {
  const otherNames = gained.flatMap(({ term }) => otherNamesOf(term));
  if (isBrand || !terms.some((term) => isTyped(term, gained) || otherNames.includes(term))) return -Infinity;
  let nearness = 0;
  for (const term of terms.filter((one) => roleOf(one) !== "filler")) {
    if (inherited.has(term)) nearness += inherited.get(term);
    else if (otherNames.includes(term)) nearness -= COST.otherName;
    else if (!isTyped(term, wanted)) nearness -= isMinor(roleOf(term)) ? COST.minorWord : Infinity;
  }
  return nearness;
};

/** What a variant may keep of a drink. The terms of its name are worth most. */
const inheritedFrom = ({ terms, phrases: [name] }, fromAliases) =>
  new Map(
    [...(fromAliases ? terms : name.terms)]
      .filter((term) => !isMinor(roleOf(term)) && (term !== SUGAR || name.terms.includes(term)))
      .map((term) => [term, name.terms.includes(term) ? BONUS.sharedWithName : BONUS.sharedWithAlias]),
  );

/**
 * The drinks that are `base` with what it leaves open: "Limonade ohne Zucker" for Fanta and "zero". A brand
 * takes any other word too: "Krombacher Radler", "Bacardi Cola".
 */
const variantsOf = (base, wanted, index) => {
  const { phrase } = base;
  const { drink, terms, phrases } = base.entry;
  // A brand of orange juice makes apple juice too.
  const hasOtherFruits =
    phrase.isBrand && phrases[0].terms.some((term) => term === FRUIT || roleOf(term) === "fruit");
  const isOtherFruit = (want) => hasOtherFruits && want.role === "fruit" && !terms.has(want.term);
  const isOpen = (want) => base.unmet.includes(want) || isOtherFruit(want);
  const open = wanted.filter(
    (want) => isOpen(want) && !want.isGuess && (want.isBegun || !isMinor(want.role)),
  );
  const onlyAdds = open.every(isAddition);
  if (!onlyAdds && !phrase.isBrand) return [];

  const inherited = inheritedFrom(base.entry, !open.every(isOtherFruit));
  const isMixedFromBase = (other) =>
    (other.drink.alcoholPct > 0 || !wouldWorsen(other.drink, drink)) &&
    other.phrases.some(
      (its) =>
        its.terms.some((term) => inherited.has(term) && !isTyped(term, open)) &&
        open.every((want) => strengthIn(its.terms, want) > 0),
    );
  const isAkin = (other) => {
    if (other.drink.category !== drink.category) return !onlyAdds && isMixedFromBase(other);
    return !onlyAdds || differOnlyAsAsked(drink, other.drink, (term) => isTyped(term, open));
  };

  return index
    .entriesWith(open.flatMap(({ term, accepts }) => [...accepts.keys(), ...otherNamesOf(term)]))
    .filter((entry) => !entry.drink.isCustom && isAkin(entry))
    .flatMap((entry) => {
      const meets = (want) => {
        const isNamed = isOtherFruit(want) ? entry.terms.has(want.term) : strengthIn(entry.terms, want) > 0;
        if (!isFlavour(want)) return isNamed || honours(entry, want);
        // "Volvic Zitrone" is a product, and "Volvic mit Zitrone" has a slice in it.
        return isNamed && (want.isAdded || !phrase.isBrand || honours(entry, want));
      };
      const gained = open.filter(meets);
      const nearness = Math.max(...entry.phrases.map((its) => nearnessOf(its, inherited, gained, wanted)));
      if (nearness === -Infinity) return [];
      const unmet = wanted.filter(
        (want) => (base.unmet.includes(want) || want.honours) && !meets(want) && !honours(entry, want),
      );
      const lost = unmet.filter((want) => !base.unmet.includes(want));
      const gain = gained.reduce((sum, want) => sum + want.weight * (strengthIn(entry.terms, want) || 1), 0);
      return [
        {
          ...base,
          entry,
          unmet,
          isVariant: true,
          score: base.score + gain - weightOf(lost) + nearness - COST.variant,
        },
      ];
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
  const asBase = ({ score, unmet }) => score + weightOf(unmet.filter((want) => want.honours));
  const bases = direct
    .filter(({ untyped }, place) => place === 0 || untyped === 0)
    .sort((a, b) => asBase(b) - asBase(a))
    .slice(0, MOST_BASES);

  const best = new Map(direct.map((candidate) => [candidate.entry, candidate]));
  for (const variant of bases.flatMap((base) => variantsOf(base, wanted, index))) {
    if (!(best.get(variant.entry)?.score >= variant.score)) best.set(variant.entry, variant);
  }
  return [...best.values()]
    .filter(({ entry }) => !wanted.some((want) => hasRefusedTrace(entry.drink, want)))
    .sort(byScore);
};

/** For each wanted thing, the drink that it names by itself, if any: rum in "Kakao mit Rum". */
export const drinksNamedBy = (wanted, candidates) =>
  new Map(
    wanted
      .filter(({ role }) => role !== "colour")
      .map((want) => [
        want,
        candidates.find(
          ({ phrase, untyped, isVariant }) =>
            !isVariant && untyped === 0 && strengthIn(phrase.terms, want) === 1,
        )?.entry.drink,
      ]),
  );
