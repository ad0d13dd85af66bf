import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { FILE_BYTES_MAX } from "../limits.js";
import { collectProblems } from "../problems.js";

const utf8 = new TextDecoder("utf-8", { fatal: true });

/** The text of UTF-8 bytes with plain line ends, or null for any other bytes. */
export const textOf = (bytes) => {
  if (bytes.includes(0)) return null;
  try {
    return utf8.decode(bytes).replace(/\r\n?/g, "\n").normalize();
  } catch {
    return null;
  }
};

/** A text that changes whenever the file with these stats is saved. */
export const versionOf = ({ size, mtimeMs, ctimeMs }) => `${size}-${mtimeMs}-${ctimeMs}`;

/** Reads the files of a content folder by relative name. What cannot be read is reported and gives null. */
export const openFolder = (root) => {
  const { at, list } = collectProblems();

  /** What `read` makes of the full path. */
  const attempt = (name, read) => {
    try {
      return read(path.join(root, name));
    } catch (error) {
      if (error.code !== "ENOENT" && error.code !== "ENOTDIR") {
        at(name).error(
          `It cannot be read (${error.code}).`,
          "Close any program that has it open, and check that you may read it.",
        );
      }
      return null;
    }
  };

  /** The size in bytes, or null if there is no such file. */
  const sizeOf = (file) => {
    const stats = attempt(file, statSync);
    return stats?.isFile() ? stats.size : null;
  };

  const bytes = (file) => {
    const size = sizeOf(file);
    if (size === null) {
      at(file).error("The file is missing.", "Create it, or put it back under exactly this name.");
    } else if (size > FILE_BYTES_MAX) {
      at(file).error(
        `The file is larger than ${FILE_BYTES_MAX / 1024 / 1024} MB.`,
        "Check that it is the right file, and shorten it.",
      );
    } else {
      return attempt(file, readFileSync);
    }
    return null;
  };

  const text = (file) => {
    const content = bytes(file);
    if (content === null) return null;
    const decoded = textOf(content);
    if (decoded === null) {
      at(file).error(
        "The file is not saved as UTF-8 text, so its umlauts would be garbled.",
        'In your text editor, choose "Save as" with the encoding UTF-8.',
      );
    }
    return decoded;
  };

  const subfolders = (folder) =>
    (attempt(folder, readdirSync) ?? [])
      .filter((name) => !name.startsWith(".") && attempt(`${folder}/${name}`, statSync)?.isDirectory())
      .sort();

  return { at, problems: list, attempt, sizeOf, bytes, text, subfolders };
};
