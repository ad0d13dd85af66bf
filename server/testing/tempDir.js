import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

let root;

/** A new empty folder, which is removed when the process exits. */
export const tempDir = () => {
  if (!root) {
    root = mkdtempSync(path.join(tmpdir(), "drinking-habit-"));
    process.once("exit", () => rmSync(root, { recursive: true, force: true }));
  }
  return mkdtempSync(path.join(root, "dir-"));
};
