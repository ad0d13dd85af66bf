import { byScore, honours, isFlavour, isTyped, strengthIn, weightOf } from "./scoring.js";
import { isMinor, roleOf, termOf } from "./terms.js";
import { differOnlyAsAsked, otherNamesOf, wouldWorsen } from "./wishes.js";

const WORTH = { sharedWithName: 0.25, sharedWithAlias: 0.05 };
const COST = { variant: 0.5, otherName: 0.1, minorWord: 0.04 };
const MOST_BASES = 3;

const [SUGAR, FRUIT] = ["zucker", "frucht"].map(termOf);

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
      .map((term) => [term, name.terms.includes(term) ? WORTH.sharedWithName : WORTH.sharedWithAlias]),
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
  if (open.length === 0 || (!onlyAdds && !phrase.isBrand)) return [];

  const inherited = inheritedFrom(
    base.entry,
    open.some(({ role }) => role !== "fruit"),
  );
  // Only a mix leaves the category: "Wodka Red Bull", "Kaffee mit Oatly".
  const isBrandAdded = wanted.some((want) => want.isAdded && !isOpen(want));
  const isMixedFromBase = (other) =>
    (other.drink.alcoholPct > 0 || (isBrandAdded && !wouldWorsen(other.drink, drink))) &&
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

/** The candidates, joined by the variants of those that the query names best. */
export const withVariants = (candidates, wanted, index) => {
  const top = candidates.reduce(
    (best, candidate) => (byScore(candidate, best) < 0 ? candidate : best),
    candidates[0],
  );
  const variants = candidates
    .filter((candidate) => candidate === top || candidate.untyped === 0)
    .map((base) => ({
      base,
      entry: base.entry,
      score: base.score + weightOf(base.unmet.filter((want) => want.honours)),
    }))
    .sort(byScore)
    .slice(0, MOST_BASES)
    .flatMap(({ base }) => variantsOf(base, wanted, index));
  if (variants.length === 0) return candidates;

  const best = new Map();
  for (const candidate of [...candidates, ...variants]) {
    if (candidate.score > (best.get(candidate.entry)?.score ?? -Infinity))
      best.set(candidate.entry, candidate);
  }
  return [...best.values()];
};
