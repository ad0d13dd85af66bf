import { LABEL_TEXT_MAX } from "../../limits.js";
import { ingredientQuality } from "../quality.js";
import { findAlcoholAmounts } from "./alcoholAmounts.js";
import { findClaims } from "./claims.js";
import { findIngredients, hasIngredientList, mayHold } from "./ingredients.js";
import { agree, findNutrientAmounts } from "./nutrientAmounts.js";
import { without } from "./patterns.js";
import { plainLabel } from "./plainLabel.js";

const KINDS = {
  sugarG100: { amount: "sugarAmount", source: "addedSugar", claim: "sugarFree" },
  caffeineMg100: { amount: "caffeineAmount", source: "caffeineSource", claim: "caffeineFree" },
  alcoholPct: { amount: "alcoholAmount", source: "alcoholSource", claim: "alcoholFree" },
};

const ask = (reason) => ({ value: null, reason });

const ofKind = (found, kind) => found.filter((finding) => finding.kind === kind);

const statedValue = (field, amounts) => {
  const values = amounts.map(({ value }) => value).filter((value) => value !== undefined);
  const quality = (value) => ingredientQuality({ [field]: value }, field);
  const same = (value) => agree(value, values[0]) && quality(value) === quality(values[0]);
  return values.length > 0 && values.every(same) ? { value: values[0], reason: "stated" } : ask("ambiguous");
};

const valueOf = (field, { found, hasList, undenied }) => {
  const amounts = ofKind(found, KINDS[field].amount);
  if (amounts.length > 0) return statedValue(field, amounts);

  const claims = ofKind(found, KINDS[field].claim);
  const hasSource = ofKind(found, KINDS[field].source).length > 0 || claims.some((claim) => claim.removed);
  if (hasSource) return ask("amountMissing");
  if (claims.length > 0 && !claims.some((claim) => claim.leavesTraces))
    return { value: 0, reason: "claimedFree" };
  // Juice and milk bring their own sugar, so an ingredient list never rules sugar out.
  if (field === "sugarG100") return ask(hasList ? "amountMissing" : "unknown");
  if (hasList && !mayHold(undenied, field)) return { value: 0, reason: "noSource" };
  return ask(claims.length > 0 ? "amountMissing" : "unknown");
};

const sweetenerOf = ({ found, hasList }) => {
  if (ofKind(found, "sweetener").length > 0) return true;
  return hasList || ofKind(found, "sweetenerFree").length > 0 ? false : null;
};

/** In the label's order and its own words, each once. */
const findingsOf = (found, quote) => {
  const findings = found
    .filter(({ kind }) => kind !== "sweetenerFree")
    .sort((a, b) => a.start - b.start)
    .map(({ kind, value, ...span }) => ({
      kind,
      text: quote(span),
      ...(value === undefined ? {} : { value }),
    }));
  const keyOf = ({ kind, text, value }) => `${kind} ${text.toLowerCase()} ${value}`;
  return [...new Map(findings.map((finding) => [keyOf(finding), finding])).values()];
};

/**
 * Reads a German or English ingredient list, nutrition table or both.
 * Returns { error: "tooLong" } or { findings, sweetener, sugarG100, caffeineMg100, alcoholPct }.
 * `sweetener` and each amount's `value` are null where the user must be asked; see docs/label-reader.md.
 */
export const readLabel = (text) => {
  if (text.length > LABEL_TEXT_MAX) return { error: "tooLong" };
  const { plain, quote } = plainLabel(text);
  const { denials, claims } = findClaims(plain);
  const undenied = without(plain, denials);
  const amounts = [...findNutrientAmounts(undenied), ...findAlcoholAmounts(plain)];
  // Caffeine with an amount is still named as a source; the sugar row of a table is no added sugar.
  const rows = amounts.filter(({ kind, value }) => kind !== "caffeineAmount" || value === 0);
  const found = [...claims, ...amounts, ...findIngredients(without(undenied, rows))];
  const label = { found, undenied, hasList: hasIngredientList(undenied) };
  return {
    findings: findingsOf(found, quote),
    sweetener: sweetenerOf(label),
    ...Object.fromEntries(Object.keys(KINDS).map((field) => [field, valueOf(field, label)])),
  };
};
