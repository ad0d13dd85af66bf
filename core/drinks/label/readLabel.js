import { LABEL_TEXT_MAX } from "../../limits.js";
import { roundKeepingClass } from "../quality.js";
import { findAmounts } from "./amounts.js";
import { findClaims } from "./claims.js";
import { findIngredients, hasKnownList, isAllKnown, isToBeMixed, mayHold } from "./ingredients.js";
import { without } from "./patterns.js";
import { plainLabel } from "./plainLabel.js";

// `plausible` is the most that is taken on a label's word, and `free` the most that a "free of" claim allows.
const FIGURES = {
  sugarG100: { amount: "sugarAmount", source: "addedSugar", claim: "sugarFree", plausible: 20, free: 0.5 },
  caffeineMg100: {
    amount: "caffeineAmount",
    source: "caffeineSource",
    claim: "caffeineFree",
    plausible: 150,
    free: 5,
  },
  alcoholPct: {
    amount: "alcoholAmount",
    source: "alcoholSource",
    claim: "alcoholFree",
    plausible: 60,
    free: 0.5,
  },
};

const ask = (reason) => ({ value: null, reason });

const exceeds = (a, b) => a.value - a.margin > (b.value + b.margin) * 1.05;

const statedValue = (field, readings, label) => {
  const { source, claim, plausible, free } = FIGURES[field];
  const best = readings.find(({ ml, unit }) => ml === 100 && unit !== "%") ?? readings[0];
  if (readings.some((other) => exceeds(other, best) || exceeds(best, other))) return ask("ambiguous");
  if (best.value > 0 && label.isToBeMixed) return { ...ask("toBeMixed"), amount: best.value };
  if (best.value > (label.found(claim).length > 0 ? free : plausible)) return ask("implausible");
  if (field === "sugarG100") {
    const carbohydrates = label.readings("carbohydrate");
    const isTooHigh = [...carbohydrates, ...label.readings("energy")].some((most) => exceeds(best, most));
    const isTooLow = label.found(source).length > 0 && best.value <= (carbohydrates[0]?.value ?? 0) / 4;
    if (isTooHigh || isTooLow) return ask("implausible");
  }
  return { value: roundKeepingClass(best.value), reason: "stated" };
};

const unclearValue = ([{ lone, readings }, ...others]) => {
  if (lone === undefined || readings.length > 0 || others.length > 0) return ask("ambiguous");
  // Only nothing is the same in any volume.
  return lone === 0 ? { value: 0, reason: "stated" } : { ...ask("volumeMissing"), amount: lone };
};

/** Asks, unless the label gives one clear and plausible amount, or rules the ingredient out. */
const valueOf = (field, label) => {
  const { amount, source, claim } = FIGURES[field];
  const [sources, claims] = [label.found(source), label.found(claim)];
  // Caffeine in per cent is what was added. Tea or guarana beside it bring more.
  const isOnlyAPart = ({ unit }) =>
    field === "caffeineMg100" && unit === "%" && sources.some(({ text }) => !text.includes("ffein"));
  const readings = label.readings(field).filter((reading) => !isOnlyAPart(reading));
  if (readings.length > 0) return statedValue(field, readings, label);
  if (label.found(amount).length > 0) return unclearValue(label.found(amount));
  if (sources.length > 0 || claims.some(({ removed }) => removed)) return ask("amountMissing");

  // Juice and milk bring their own sugar: no list rules it out, and "ohne Zucker" on them means none added.
  const isSugar = field === "sugarG100";
  const isSugarFree =
    label.hasKnownList || label.isAllKnown || claims.some(({ text }) => /fre[ie]|zero/.test(text));
  if (isSugar && (label.mayHold(field) || (claims.length > 0 && !isSugarFree))) return ask("amountMissing");
  if (claims.length > 0 && !claims.some(({ leavesTraces }) => leavesTraces))
    return { value: 0, reason: "claimedFree" };
  if (!isSugar && label.hasKnownList && !label.mayHold(field)) return { value: 0, reason: "noSource" };
  return ask(claims.length > 0 ? "amountMissing" : "unknown");
};

const sweetenerOf = (label) => {
  if (label.found("sweetener").length > 0) return true;
  const isRuledOut = label.hasKnownList && !label.mayHold("sweetener");
  return isRuledOut || label.found("sweetenerFree").length > 0 ? false : null;
};

/** In the label's order and its own words, each once. */
const findingsOf = (found, quote) => {
  const findings = found
    .filter(({ kind }) => kind !== "sweetenerFree")
    .sort((a, b) => a.start - b.start)
    .map((span) => ({ kind: span.kind, text: quote(span) }));
  const keyOf = ({ kind, text }) => `${kind} ${text.toLowerCase()}`;
  return [...new Map(findings.map((finding) => [keyOf(finding), finding])).values()];
};

/**
 * Reads a German or English ingredient list, nutrition table or both.
 * Returns { error: "tooLong" } or { findings, sweetener, sugarG100, caffeineMg100, alcoholPct }.
 * `sweetener` and each amount's `value` are null where the user must be asked; see docs/label-reader.md.
 */
export const readLabel = (text) => {
  if (text.length > LABEL_TEXT_MAX) return { error: "tooLong" };
  const { lines, quote } = plainLabel(text);
  const plain = lines.replace(/\n/g, " ");
  const { denials, claims } = findClaims(plain);
  const undenied = without(plain, denials);
  const amounts = findAmounts(without(lines, denials));
  const stated = amounts
    .filter(({ nutrient }) => nutrient in FIGURES)
    .map((amount) => ({ ...amount, kind: FIGURES[amount.nutrient].amount }));
  // The sugar row of a table is no added sugar.
  const found = [...claims, ...stated, ...findIngredients(without(undenied, stated))];
  const label = {
    found: (kind) => found.filter((finding) => finding.kind === kind),
    readings: (nutrient) =>
      amounts.flatMap((amount) => (amount.nutrient === nutrient ? amount.readings : [])),
    mayHold: (field) => mayHold(undenied, field),
    hasKnownList: hasKnownList(undenied),
    isAllKnown: isAllKnown(undenied),
    isToBeMixed: isToBeMixed(lines),
  };
  return {
    findings: findingsOf(found, quote),
    sweetener: sweetenerOf(label),
    ...Object.fromEntries(Object.keys(FIGURES).map((field) => [field, valueOf(field, label)])),
  };
};
