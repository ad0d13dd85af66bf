import { SECTION_SHAPES } from "@drinking-habit/core/contentShape";

const SHAPES = { ...SECTION_SHAPES, etag: (etag) => typeof etag === "string" };
const WITHOUT_CACHE = {
  trainingUnits: [],
  glossary: [],
  videos: [],
  quizQuestions: [],
  drinks: [],
  workshops: [],
};

const parseSection = (section, json) => {
  try {
    const value = JSON.parse(json);
    return SHAPES[section](value) ? value : null;
  } catch {
    return null;
  }
};

export const cacheOf = (content) =>
  Object.fromEntries(Object.keys(SHAPES).map((section) => [section, JSON.stringify(content[section])]));

/** The cache's sections, each parsed on first use. A missing or damaged one is an empty list, or null. */
export const contentOf = (cache) => {
  const parsed = new Map();
  const read = (section) => {
    if (!parsed.has(section)) parsed.set(section, parseSection(section, cache[section]));
    return parsed.get(section);
  };
  const content = { isWhole: () => Object.keys(SHAPES).every((section) => read(section) !== null) };
  for (const section of Object.keys(SHAPES)) {
    Object.defineProperty(content, section, { get: () => read(section) ?? WITHOUT_CACHE[section] ?? null });
  }
  return content;
};
