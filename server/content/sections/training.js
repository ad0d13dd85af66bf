import { FIGURES, TOOLS } from "../../../core/learning/unitTools.js";
import { checkReference, checkUnique } from "../reading/crossChecks.js";
import { group, id, oneOf, optional, translated, wholeNumber } from "../reading/fields.js";
import { readMarkdownFiles } from "../reading/markdown.js";
import { readYamlList } from "../reading/yamlFile.js";

const FILE = "training/units.yaml";
const WEEKS = 4;
const DAYS = 7;

const unit = group({
  week: wholeNumber(1, WEEKS),
  day: wholeNumber(1, DAYS),
  title: translated,
  task: translated,
  tool: optional(oneOf(TOOLS, "a tool")),
  figure: optional(oneOf(FIGURES, "a figure")),
  note: optional(translated),
  videoId: optional(id),
});

const nameOf = (week, day) => `week${week}-day${day}`;

const ALL_NAMES = Array.from({ length: WEEKS * DAYS }, (_, index) =>
  nameOf(Math.floor(index / DAYS) + 1, (index % DAYS) + 1),
);

/** The name of an entry's text files, or "" if its week or day is at fault. */
const nameOfEntry = (entry) => {
  const name = nameOf(Number(entry.at("week").text), Number(entry.at("day").text));
  return ALL_NAMES.includes(name) ? name : "";
};

export const readTraining = (folder, videoIds) => {
  const entries = readYamlList(folder, FILE);
  if (entries === null) return [];

  const names = checkUnique(entries, "week and day", nameOfEntry);
  const missing = ALL_NAMES.filter((name) => !names.has(name));
  if (missing.length > 0) {
    folder.at(FILE).warn(`These days have no unit: ${missing.join(", ")}.`, "Add an entry for each.");
  }
  return entries
    .map((entry) => {
      checkReference(entry.at("videoId"), videoIds, { what: "video", where: "videos/videos.yaml" });
      const name = nameOfEntry(entry);
      return { ...entry.parse(unit), body: name && readMarkdownFiles(folder, `training/${name}`) };
    })
    .sort((a, b) => a.week - b.week || a.day - b.day);
};

export const trainingIn = (language, units) =>
  units.map(({ week, day, title, body, videoId, task, tool, figure, note }) => ({
    week,
    day,
    title: title[language],
    body: body[language],
    videoId,
    task: task[language],
    tool: tool ?? undefined,
    figure: figure ?? undefined,
    note: note?.[language],
  }));
