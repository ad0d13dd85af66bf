import { randomUUID } from "node:crypto";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

// Raise the number whenever the shape of compiled content changes, so that an old copy is never misread.
const FILE = "last-good-content.v1.json";

/** The JSON one sponsor at a time, because all their logos in one string would double the server's memory. */
function* jsonPieces({ sponsors, ...rest }) {
  yield '{"sponsors":[';
  for (const [index, sponsor] of sponsors.entries())
    yield `${index > 0 ? "," : ""}${JSON.stringify(sponsor)}`;
  yield `],${JSON.stringify(rest).slice(1)}`;
}

/** Replaces the copy in one step, so neither a crash nor another process can see half of it. */
export const saveLastGood = async (dataDir, content) => {
  const file = path.join(dataDir, FILE);
  const draft = `${file}.${randomUUID()}.tmp`;
  await mkdir(dataDir, { recursive: true });
  try {
    // Private, because it holds the programme codes and the registrants' links.
    await writeFile(draft, jsonPieces(content), { flush: true, mode: 0o600 });
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
};

/** The copy, or null if there is no usable one. */
export const loadLastGood = (dataDir) =>
  readFile(path.join(dataDir, FILE), "utf8")
    .then(JSON.parse)
    .catch(() => null);
