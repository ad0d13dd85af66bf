import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";

/** The files at or below `path` in a fixed order, without the files and folders that `skipped` matches. */
export const filesIn = (path, skipped) => {
  if (skipped?.test(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name), skipped));
};
