import { isDay } from "./days.js";

const text = (value) => typeof value === "string";
const amount = (value) => Number.isFinite(value) && value >= 0;
const flag = (value) => typeof value === "boolean";
const day = (value) => text(value) && isDay(value);
const listOf = (isItem) => (value) => Array.isArray(value) && value.every(isItem);
const optional = (is) => (value) => value == null || is(value);
const textOrNull = (value) => value === null || text(value);
const recordOf = (fields) => {
  const keys = Object.keys(fields);
  return (value) =>
    typeof value === "object" && value !== null && keys.every((key) => fields[key](value[key]));
};

/** The same `rule` under the name of every reference value. */
export const eachReference = (rule) => ({
  freeSugarDayG: rule,
  freeSugarBetterDayG: rule,
  caffeineDayMg: rule,
  caffeineNearBedtimeMg: rule,
  alcoholLowRiskWeekG: rule,
  alcoholRiskyWeekG: rule,
});

/** For each section of the content file, whether a value has the shape that the app relies on. */
export const SECTION_SHAPES = {
  language: text,
  programme: recordOf({
    code: text,
    timeZone: text,
    chatHours: listOf(recordOf({ weekday: amount, from: text, to: text })),
    certificate: optional(recordOf({ minUnits: amount })),
  }),
  sponsor: recordOf({
    id: text,
    name: text,
    description: text,
    contactText: text,
    offers: optional(listOf(recordOf({ title: text, text, validUntil: optional(day) }))),
    questions: optional(listOf(recordOf({ question: text, answer: text }))),
    contacts: optional(
      listOf(
        recordOf({
          label: text,
          phone: optional(text),
          email: optional(text),
          url: optional(text),
          hours: optional(text),
        }),
      ),
    ),
    legalLinks: optional(listOf(recordOf({ label: text }))),
  }),
  trainingUnits: listOf(
    recordOf({
      week: amount,
      day: amount,
      title: text,
      body: text,
      task: text,
      tool: optional(text),
      figure: optional(text),
      note: optional(text),
    }),
  ),
  challenges: optional(
    listOf(
      recordOf({
        id: text,
        title: text,
        text,
        measure: text,
        bound: amount,
        fromTime: optional(text),
        beforeTime: optional(text),
        daysToWin: amount,
      }),
    ),
  ),
  glossary: listOf(recordOf({ id: text, term: text, letter: text, body: text, relatedIds: listOf(text) })),
  videos: listOf(
    recordOf({ id: text, title: text, durationSec: amount, url: text, isSilent: optional(flag) }),
  ),
  quizQuestions: listOf(
    recordOf({
      id: text,
      level: amount,
      text,
      options: listOf(text),
      correctIndex: amount,
      tip: text,
      tipAlsoAnswers: optional(listOf(text)),
    }),
  ),
  drinks: listOf(
    recordOf({
      id: text,
      name: text,
      aliases: listOf(text),
      category: text,
      servingMl: amount,
      sugarG100: amount,
      milkSugarG100: amount,
      caffeineMg100: amount,
      alcoholPct: amount,
      sweetener: flag,
      brands: optional(listOf(text)),
      swapIds: optional(listOf(text)),
    }),
  ),
  workshops: listOf(recordOf({ id: text, topic: text, startsAt: text })),
  references: recordOf(eachReference(recordOf({ value: amount, source: text }))),
  legal: optional(
    recordOf({
      imprint: textOrNull,
      controller: textOrNull,
      dataProtectionOfficer: textOrNull,
      accessibility: textOrNull,
    }),
  ),
};

export const isContent = recordOf(SECTION_SHAPES);
