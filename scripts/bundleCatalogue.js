import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { compileCatalogue } from "../server/content/compileCatalogue.js";
import { describeProblems, errorsOf } from "../server/content/problems.js";

// Writes the catalogue that the app bundles.

const root = fileURLToPath(new URL("..", import.meta.url));
const target = path.join(root, "client/assets/catalogue.json");

const { catalogue, problems } = compileCatalogue(path.join(root, "content"));
if (catalogue === null) {
  console.error(describeProblems(errorsOf(problems)));
  process.exitCode = 1;
} else {
  const json = JSON.stringify(catalogue);
  // An untouched file keeps the web build fresh.
  if (!existsSync(target) || readFileSync(target, "utf8") !== json) {
    mkdirSync(path.dirname(target), { recursive: true });
    writeFileSync(target, json);
  }
}
