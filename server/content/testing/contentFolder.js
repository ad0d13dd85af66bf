import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { compileContent } from "../compileContent.js";

export const NOW = new Date("2027-01-06T08:00:00Z");

export const DRINKS_HEADER =
  "id,name_de,name_en,aliases,category,serving_ml,sugar_g_100ml,milk_sugar_g_100ml,caffeine_mg_100ml,alcohol_pct,sweetener,source";

export const drinksCsv = (...rows) => `${[DRINKS_HEADER, ...rows].join("\n")}\n`;

export const svg = (inside, attributes = "") =>
  `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" viewBox="0 0 9 9" ${attributes}>${inside}</svg>`;

// The markers of a JPEG: its start, the start of its picture data, and its end.
export const JPEG = Buffer.from("ffd8ffe00002ffda000200ffd9", "hex");

const box = (name, inside = "") => {
  const bytes = Buffer.concat([Buffer.from(`size${name}`), Buffer.from(inside)]);
  bytes.writeUInt32BE(bytes.length);
  return bytes;
};

/** The structure of an MP4 file, which ends in `pictures`. */
export const mp4 = (pictures, { hasSound } = {}) =>
  Buffer.concat([
    box("ftyp", "isom"),
    ["minf", "mdia", "trak", "moov"].reduce(
      (inside, name) => box(name, inside),
      Buffer.concat([box(hasSound ? "smhd" : "vmhd"), box("stbl")]),
    ),
    box("mdat", pictures),
  ]);

export const LEGAL_FILES = Object.fromEntries(
  ["imprint", "controller", "data-protection-officer", "accessibility"].flatMap((name) =>
    ["de", "en"].map((language) => [`legal/${name}.${language}.md`, `${name} ${language}`]),
  ),
);

export const sponsorFiles = (id, more = "") => ({
  [`sponsors/${id}/sponsor.yaml`]: `name: Kasse ${id}\nlogo: logo.svg\ncontactText: { de: Ruf an, en: Call us }\n${more}`,
  [`sponsors/${id}/description.de.md`]: `Über ${id}\n`,
  [`sponsors/${id}/description.en.md`]: `About ${id}\n`,
  [`sponsors/${id}/logo.svg`]: svg('<path d="M0 0h9v9z"/>'),
});

const UNITS = [1, 2, 3, 4].flatMap((week) => [1, 2, 3, 4, 5, 6, 7].map((day) => ({ week, day })));

const reference = ([name, value]) => `${name}: { value: ${value}, source: { de: Quelle, en: Source } }\n`;

/** A small content folder without errors or warnings. */
export const SOUND_FILES = {
  "drinks.csv": drinksCsv(
    "water,Wasser,Water,Sprudel|Selters,water,250,0,0,0,0,no,Label",
    "tea,Grüner Tee,Green tea,,tea,200,0,0,12,0,no,Label",
    "cola,Cola,Cola,,soft,330,10.6,0,11,0,no,Label",
  ),
  "programmes.yaml": `- code: ALPHA
  sponsorId: alpha
  chatHours: [{ weekday: Montag, from: 9:00, to: 24:00 }]
- code: beta
  sponsorId: beta
  chatHours: []
  review: { by: Reviewer, on: 2026-12-01 }
`,
  ...LEGAL_FILES,
  ...sponsorFiles("alpha"),
  ...sponsorFiles("beta"),
  "training/units.yaml": UNITS.map(
    ({ week, day }) => `- { week: ${week}, day: ${day}, title: Titel, task: Aufgabe, videoId: intro }\n`,
  ).join(""),
  ...Object.fromEntries(
    UNITS.flatMap(({ week, day }) =>
      ["de", "en"].map((language) => [
        `training/week${week}-day${day}.${language}.md`,
        `${language} ${week}.${day}`,
      ]),
    ),
  ),
  "glossary.yaml": `- id: caffeine
  term: { de: Koffein, en: Caffeine }
  body: { de: Macht wach., en: Wakes you up. }
  relatedIds: [apples]
- id: apples
  term: { de: Äpfel, en: Apples }
  aliases: [Obst]
  body: Text
`,
  "quiz.yaml": [1, 2, 3, 4, 5]
    .map(
      (level) => `- id: q${level}
  level: ${level}
  text: Frage
  options:
    - { de: Null, en: Zero }
    - { de: Eins, en: One, correct: true }
  tip: { de: Tipp ${level}, en: Tip ${level} }
`,
    )
    .join(""),
  "videos/videos.yaml": `- id: intro
  title: Intro
  scenes:
    - { seconds: 4, caption: { de: Hallo, en: Hello }, picture: glass }
    - { seconds: 5.5, caption: Ende }
`,
  "videos/intro.de.mp4": mp4("deutsch"),
  "videos/intro.en.mp4": mp4("english"),
  "videos/intro.de.jpg": JPEG,
  "videos/intro.en.jpg": JPEG,
  "workshops.yaml": `- id: desk
  topic: { de: Schreibtisch, en: Desk }
  every: Tuesday
  time: 12:15
  capacity: 10
  joinInfo: Online
  link: https://meet.example/registrants
`,
  "references.yaml": Object.entries({
    freeSugarDayG: 50,
    freeSugarBetterDayG: 25,
    caffeineDayMg: 400,
    caffeineNearBedtimeMg: 100,
    alcoholLowRiskWeekG: 27,
    alcoholRiskyWeekG: 81,
  })
    .map(reference)
    .join(""),
};

/** Writes files by relative name; null removes one. */
export const writeFiles = (folder, files) => {
  for (const [name, content] of Object.entries(files)) {
    const file = path.join(folder, name);
    mkdirSync(path.dirname(file), { recursive: true });
    if (content === null) rmSync(file, { force: true });
    else writeFileSync(file, content);
  }
};

/** A folder that is removed after the test. */
export const scratchFolder = (t) => {
  const folder = mkdtempSync(path.join(tmpdir(), "content-"));
  t.after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
};

export const contentFolder = (t, changes = {}) => {
  const folder = scratchFolder(t);
  writeFiles(folder, { ...SOUND_FILES, ...changes });
  return folder;
};

/** The change that replaces some text in one of the sound files. */
export const edited = (file, from, to) => ({ [file]: SOUND_FILES[file].replace(from, to) });

/** Compiles the sound folder with these changes. `report` has one line for each problem. */
export const compileWith = (t, changes) => {
  const result = compileContent(contentFolder(t, changes), NOW);
  const lineOf = ({ severity, file, line, cause, remedy }) =>
    `${severity} ${file}:${line ?? ""} ${cause} ${remedy}`;
  return { ...result, report: result.problems.map(lineOf) };
};
