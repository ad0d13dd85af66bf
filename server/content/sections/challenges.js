import { CHALLENGE_DAYS } from "../../../core/coach/challenges.js";
import { MEASURES } from "../../../core/coach/dayRules.js";
import { TARGET_ML } from "../../../core/limits.js";
import { checkIds } from "../reading/crossChecks.js";
import { fault, group, id, oneOf, optional, time, translated, wholeNumber } from "../reading/fields.js";
import { readYamlList } from "../reading/yamlFile.js";

const FILE = "challenges.yaml";
const PERCENTAGES = ["targetPct", "score"];

const boundKeyOf = (measure) => (MEASURES[measure].isLimit ? "atMost" : "atLeast");

const checkRule = ({ measure, from, before, ...bounds }, context) => {
  const report = (key, ...problem) => context.addIssue({ code: "custom", path: [key], ...fault(...problem) });
  const key = boundKeyOf(measure);
  const otherKey = key === "atMost" ? "atLeast" : "atMost";

  if (bounds[otherKey] !== null) report(otherKey, `does not go with ${measure}`, `Use "${key}" alone.`);
  else if (bounds[key] === null) report(key, "is missing", "Write the bound in digits.");
  else if (PERCENTAGES.includes(measure) && bounds[key] > 100)
    report(key, "is above 100", `${measure} is in per cent. Write 100 or less.`);
  if (before !== null && before <= (from ?? "00:00"))
    report("before", "leaves no time of the day", 'Write a time after "from", on the same day.');
};

const challenge = group({
  id,
  title: translated,
  text: translated,
  measure: oneOf(Object.keys(MEASURES), "a measure"),
  atLeast: optional(wholeNumber(1, TARGET_ML.max)),
  atMost: optional(wholeNumber(0, 1000)),
  from: optional(time),
  before: optional(time),
  days: wholeNumber(1, CHALLENGE_DAYS),
}).superRefine(checkRule);

export const readChallenges = (folder) => {
  const entries = (folder.sizeOf(FILE) !== null && readYamlList(folder, FILE)) || [];
  checkIds(entries);
  return entries.map((entry) => entry.parse(challenge));
};

export const challengesIn = (language, challenges) =>
  challenges.map((item) => ({
    id: item.id,
    title: item.title[language],
    text: item.text[language],
    measure: item.measure,
    bound: item[boundKeyOf(item.measure)],
    fromTime: item.from,
    beforeTime: item.before,
    daysToWin: item.days,
  }));
