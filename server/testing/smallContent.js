import { cpSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { stringify } from "yaml";
import { tempDir } from "./tempDir.js";

const SAMPLE_DIR = fileURLToPath(new URL("../../content", import.meta.url));

const slots = (weekdays, from, to) => weekdays.map((weekday) => ({ weekday, from, to }));
const WORKING_DAYS = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday"];
export const OFFICE_HOURS = slots(WORKING_DAYS, "09:00", "17:00");
const ALL_HOURS = slots([...WORKING_DAYS, "Saturday", "Sunday"], "00:00", "24:00");

export const WORKSHOP = {
  id: "sugar",
  topic: { de: "Zucker", en: "Sugar" },
  date: "2099-03-10",
  time: "12:00",
  capacity: 10,
  joinInfo: { de: "Per Video", en: "By video" },
  link: "https://workshops.example/sugar",
};

const question = (number) => ({
  id: `question-${number}`,
  level: number,
  text: `Frage ${number}`,
  options: [{ de: "Ja", correct: true }, { de: "Nein" }],
  tip: { de: `Tipp ${number}`, en: `Tip ${number}` },
});

export const writeYaml = (dir, file, value) => {
  mkdirSync(path.dirname(path.join(dir, file)), { recursive: true });
  writeFileSync(path.join(dir, file), stringify(value, { aliasDuplicateObjects: false }));
};

/** A content folder that compiles in a moment, with the programme DEMO. Returns its path. */
export const smallContent = ({ chatHours = ALL_HOURS, workshops = [WORKSHOP] } = {}) => {
  const dir = tempDir();
  for (const name of ["legal", "references.yaml", "sponsors/quellental"]) {
    cpSync(path.join(SAMPLE_DIR, name), path.join(dir, name), { recursive: true });
  }
  const firstDrinks = readFileSync(path.join(SAMPLE_DIR, "drinks.csv"), "utf8").split("\n").slice(0, 4);
  writeFileSync(path.join(dir, "drinks.csv"), firstDrinks.join("\n"));
  writeYaml(dir, "programmes.yaml", [{ code: "DEMO", sponsorId: "quellental", chatHours }]);
  writeYaml(dir, "workshops.yaml", workshops);
  writeYaml(dir, "quiz.yaml", [1, 2, 3].map(question));
  for (const file of ["glossary.yaml", "training/units.yaml", "videos/videos.yaml"]) writeYaml(dir, file, []);
  return dir;
};
