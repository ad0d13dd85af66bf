import { eachReference } from "../../../core/contentShape.js";
import { fault, group, positiveNumber, translated } from "../reading/fields.js";
import { readYaml } from "../reading/yamlFile.js";

const reference = group({ value: positiveNumber, source: translated });

const notAbove = (lower, upper) => [
  (references) => references[lower].value <= references[upper].value,
  { path: [lower], ...fault(`is higher than "${upper}"`, "Check whether the two values are swapped.") },
];

const references = group(eachReference(reference))
  .refine(...notAbove("freeSugarBetterDayG", "freeSugarDayG"))
  .refine(...notAbove("caffeineNearBedtimeMg", "caffeineDayMg"))
  .refine(...notAbove("alcoholLowRiskWeekG", "alcoholRiskyWeekG"));

export const readReferences = (folder) => readYaml(folder, "references.yaml")?.parse(references);

export const referencesIn = (language, all) =>
  Object.fromEntries(
    Object.entries(all).map(([name, { value, source }]) => [name, { value, source: source[language] }]),
  );
