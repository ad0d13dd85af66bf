import { realpathSync, statSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { Command } from "commander";
import dotenv from "dotenv";
import { QUALITIES, qualityOf } from "../../core/drinks/quality.js";
import { compileContent } from "../content/compileContent.js";
import { describeProblems, errorsOf } from "../content/problems.js";

const SHIPPED_CONTENT = fileURLToPath(new URL("../../content", import.meta.url));

const counted = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;

const classesOf = (drinks) =>
  QUALITIES.map(
    (quality) => `${drinks.filter((drink) => qualityOf(drink) === quality).length} ${quality}`,
  ).join(", ");

const inventoryOf = (content) =>
  [
    counted(content.programmes.length, "programme"),
    counted(content.sponsors.length, "sponsor"),
    counted(content.trainingUnits.length, "training unit"),
    counted(content.challenges.length, "challenge"),
    counted(content.glossary.length, "keyword"),
    counted(content.quizQuestions.length, "quiz question"),
    counted(content.videos.length, "video"),
    counted(content.workshops.length, "workshop"),
  ].join(", ");

/** Prints the report on a content folder (by default the one that the server uses) and returns the exit code. */
export const checkContent = (folder, { env = process.env, print = console.log } = {}) => {
  // npm runs scripts in the project's root, and keeps the folder that the editor was in as INIT_CWD.
  const contentDir = folder
    ? path.resolve(env.INIT_CWD ?? "", folder)
    : path.resolve(env.CONTENT_DIR || SHIPPED_CONTENT);
  if (!statSync(contentDir, { throwIfNoEntry: false })?.isDirectory()) {
    print(`${contentDir} is not a folder. Name the folder that holds drinks.csv.`);
    return 1;
  }

  const { content, drinks, problems } = compileContent(contentDir);
  const errors = errorsOf(problems).length;
  print(`Checking ${contentDir}\n`);
  if (problems.length > 0) print(`${describeProblems(problems)}\n`);
  print(`${counted(drinks.length, "drink")}: ${classesOf(drinks)}`);
  if (content) print(inventoryOf(content));
  const verdict = content ? "The content can go live." : "Nothing goes live until the errors are fixed.";
  print(`${counted(errors, "error")}, ${counted(problems.length - errors, "warning")}. ${verdict}`);
  return content ? 0 : 1;
};

/** The "content:check" command, to run alone or to mount with addCommand. */
export const checkContentCommand = () =>
  new Command("content:check")
    .description("Reports every problem in a content folder.")
    .argument("[folder]", "the content folder; by default CONTENT_DIR, or else the project's own")
    .action((folder) => {
      dotenv.config({ quiet: true });
      process.exitCode = checkContent(folder);
    });

if (process.argv[1] && realpathSync(process.argv[1]) === fileURLToPath(import.meta.url)) {
  checkContentCommand().parse();
}
