import { randomUUID } from "node:crypto";
import { copyFile, mkdir, readdir, readFile, rename, rm, stat, utimes, writeFile } from "node:fs/promises";
import path from "node:path";
import { versionOf } from "./reading/folder.js";

// An earlier release's copy lacks the newer keys. Raise the number if a key changes its meaning.
const FILE = "last-good-content.v1.json";
const MEDIA_FOLDER = "last-good-media";
const DRAFT = ".tmp";

/** Replaces a file in one step, so neither a crash nor another process can see half of it. */
const replace = async (file, write) => {
  const draft = `${file}.${randomUUID()}${DRAFT}`;
  try {
    await write(draft);
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
};

/** Where the copy of one version of a video or thumbnail lies. */
export const mediaCopyOf = (dataDir, { name, version }) =>
  path.resolve(dataDir, MEDIA_FOLDER, `${version}-${name}`);

export class ChangedSinceCheck extends Error {}

const saveMedia = async (dataDir, source, media) => {
  const copy = mediaCopyOf(dataDir, media);
  if ((await stat(copy).catch(() => null))?.size === media.size) return;
  await replace(copy, async (draft) => {
    const failure = await copyFile(source, draft).catch((error) => error);
    const stats = await stat(source).catch(() => null);
    if (!stats || versionOf(stats) !== media.version)
      throw new ChangedSinceCheck(`${source} is being saved.`);
    if (failure) throw failure;
    // The ETag is made from this time, and must be the same on every server.
    await utimes(draft, stats.atime, stats.mtime);
  });
};

/** The JSON one sponsor at a time, because all their logos in one string would double the server's memory. */
function* jsonPieces({ sponsors, ...rest }) {
  yield '{"sponsors":[';
  for (const [index, sponsor] of sponsors.entries())
    yield `${index > 0 ? "," : ""}${JSON.stringify(sponsor)}`;
  yield `],${JSON.stringify(rest).slice(1)}`;
}

/** Keeps checked content and its media beyond the editor's reach. `sourceOf` gives a media file's path. */
export const saveLastGood = async (dataDir, content, sourceOf) => {
  await mkdir(path.join(dataDir, MEDIA_FOLDER), { recursive: true });
  await Promise.all(content.mediaCopies.map((media) => saveMedia(dataDir, sourceOf(media.name), media)));
  // Private, because it holds the programme codes and the registrants' links.
  await replace(path.join(dataDir, FILE), (draft) =>
    writeFile(draft, jsonPieces(content), { flush: true, mode: 0o600 }),
  );
};

/** Removes the copies of all media but these. */
export const pruneMedia = async (dataDir, media) => {
  const kept = new Set(media.map((entry) => mediaCopyOf(dataDir, entry)));
  const folder = path.resolve(dataDir, MEDIA_FOLDER);
  const files = (await readdir(folder)).map((name) => path.join(folder, name));
  const unused = files.filter((file) => !kept.has(file) && !file.endsWith(DRAFT));
  await Promise.all(unused.map((file) => rm(file, { force: true })));
};

/** The copy, or null if there is no usable one. */
export const loadLastGood = (dataDir) =>
  readFile(path.join(dataDir, FILE), "utf8")
    .then(JSON.parse)
    .catch(() => null);
