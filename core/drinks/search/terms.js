import { fold } from "../../search.js";
import { MEASURE_WORDS } from "./amount.js";
import * as words from "./words.js";

// Names and queries are both reduced to terms, so that "Apfelsäfte", "Apfel Saft" and "apple juice" are equal.

// Cut like the others, these would mean something else: "Beere", "Port", "Spritz", "Hafer" …
const UNCUT = /^(beer|porter|spritzer|gespritzter|haferl|appler|kirschwasser|obstwasser)s?$/;

/** A folded word without its ending, and without what is often misspelt: double letters, c or k. */
export const stemOf = (word) =>
  UNCUT.exec(word)?.[1] ??
  word
    .replace(".", ",")
    .replace(/^(.{3,}?)(?:chen|lein|erl)$/, "$1")
    .replace(/^(.{2,}[^s])s$/, "$1")
    .replace(/c/g, "k")
    .replace(/([a-z])\1+/g, "$1")
    .replace(/^(.{3,}?)(?:e[nrm]?){1,2}$/, "$1");

export const termOf = (word) => (word.startsWith("-") ? without(termOf(word.slice(1))) : stemOf(fold(word)));

export const without = (term) => `-${term}`;
export const isWithout = (term) => term.startsWith("-");

const MEANINGS = new Map(
  Object.entries(words.SYNONYMS).flatMap(([meaning, synonyms]) =>
    synonyms.split(/\s+/).map((synonym) => [termOf(synonym), meaning.split(" ").map(termOf)]),
  ),
);

const ENDS = [...words.KINDS, ...words.COMPOUND_ENDS].map(fold).join("|");
const COMPOUND = new RegExp(`^(.{3,}?)(${ENDS})(?:e|e?n|s|chen)?$`);
const FREE_OF = /^(.{3,})(?:frei|free)(?:e[nrms]?)?$/;

/** The terms of one folded word: several for a compound. */
export const termsOfWord = (word) => {
  const stem = stemOf(word);
  if (MEANINGS.has(stem)) return MEANINGS.get(stem);
  const freeOf = FREE_OF.exec(word);
  if (freeOf) return termsOfWord(freeOf[1]).map(without);
  const parts = UNCUT.test(word) ? null : COMPOUND.exec(word);
  return parts ? [...termsOfWord(parts[1]), ...termsOfWord(parts[2])] : [stem];
};

const ROLES = new Map(
  Object.entries({
    incidental: [...words.INCIDENTAL, ...MEASURE_WORDS],
    filler: words.FILLERS,
    kind: words.KINDS,
    fruit: words.FRUITS,
    flavour: words.FLAVOURS,
    colour: words.COLOUR_WORDS,
    plantMilk: words.PLANT_MILKS,
    qualifier: ["zero", "light"],
  }).flatMap(([role, list]) => list.map((word) => [termsOfWord(fold(word))[0], role])),
);

/** "kind", "fruit", "flavour", "colour", "plantMilk", "qualifier", "incidental", "filler", "number" or "name". */
export const roleOf = (term) =>
  ROLES.get(term) ?? (isWithout(term) ? "qualifier" : /^\d/.test(term) ? "number" : "name");

export const isMinor = (role) => role === "incidental" || role === "filler" || role === "number";

const [AND, WITHOUT, FREE, ZERO, ALCOHOL] = ["und", "ohne", "frei", "zero", "alkohol"].map(termOf);
const CAN_BE_FREE_OF = ["zucker", "koffein", "alkohol", "laktose", "milch", "fett", "fat"].map(termOf);

export const mayNegate = (term) => term === WITHOUT || term === FREE || term === ZERO;

/**
 * Joins what is said in several words, "ohne Milch und Zucker", "sugar free" or "zero sugar", into terms with
 * a minus. `parts` are [{ term, … }], as query.js describes them; a name's have only `term`.
 */
export const joinNegations = (parts) => {
  const joined = [];
  const negate = (part, typed) => joined.push({ ...part, term: without(part.term), others: [], typed });
  for (const part of parts) {
    const last = joined.at(-1);
    const isNegated =
      last?.term === WITHOUT ||
      (last?.term === AND && joined.length > 1 && joined.at(-2).isRefused) ||
      (last?.term === ZERO && CAN_BE_FREE_OF.includes(part.term));
    if (isNegated && !isWithout(part.term) && roleOf(part.term) !== "filler") {
      const term =
        [part.term, ...(part.others ?? [])].find((one) => CAN_BE_FREE_OF.includes(one)) ?? part.term;
      negate({ ...part, term, isRefused: true }, `${joined.pop().typed} ${part.typed}`);
    } else if (last?.isRefused && part.continuesWord) {
      negate({ ...part, isRefused: true }, last.typed);
    } else if (part.term !== FREE) {
      joined.push(part);
    } else if (CAN_BE_FREE_OF.includes(last?.term)) {
      negate(joined.pop(), last.typed === part.typed ? part.typed : `${last.typed} ${part.typed}`);
    } else {
      negate({ ...part, term: ALCOHOL }, part.typed);
    }
  }
  return joined;
};
