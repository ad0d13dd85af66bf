import { z } from "zod";
import { quoted } from "../problems.js";
import { checkIds } from "../reading/crossChecks.js";
import * as fields from "../reading/fields.js";
import { readYamlList } from "../reading/yamlFile.js";

const FILE = "quiz.yaml";
const LEVELS = [1, 2, 3, 4, 5];

const option = fields
  .group({ ...fields.TRANSLATIONS, correct: fields.optional(fields.yesOrNo, false) })
  .transform(({ correct, ...text }) => ({ text: fields.withGermanFallback(text), correct }));

const question = fields.group({
  id: fields.id,
  level: fields.wholeNumber(1, LEVELS.length),
  text: fields.translated,
  options: z
    .array(option)
    .refine(
      (options) => options.length >= 2,
      fields.fault("has fewer than two answers", "Add another answer."),
    )
    .refine(
      (options) => options.filter(({ correct }) => correct).length === 1,
      fields.fault("must have exactly one correct answer", 'Give "correct: true" to one answer only.'),
    ),
  tip: fields.translated,
  tipAlsoAnswers: fields.optionalList(fields.id),
});

export const readQuiz = (folder) => {
  const entries = readYamlList(folder, FILE);
  if (entries === null) return [];
  const ids = checkIds(entries);
  for (const place of entries.flatMap((entry) => entry.at("tipAlsoAnswers").items())) {
    if (!ids.has(place.text))
      place.warn(`There is no question with the id ${quoted(place.text)}.`, "Correct it, or remove it here.");
  }
  const levels = new Set(entries.map((entry) => Number(entry.at("level").text)));
  const empty = LEVELS.filter((level) => !levels.has(level));
  if (empty.length > 0) {
    folder.at(FILE).warn(`These levels have no question: ${empty.join(", ")}.`, "Add questions for them.");
  }
  return entries.map((entry) => entry.parse(question));
};

export const quizIn = (language, questions) =>
  questions.map(({ id, level, text, options, tip, tipAlsoAnswers }) => ({
    id,
    level,
    text: text[language],
    options: options.map((answer) => answer.text[language]),
    correctIndex: options.findIndex(({ correct }) => correct),
    tip: tip[language],
    tipAlsoAnswers,
  }));
