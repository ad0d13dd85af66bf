import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { ensureDebianPackage } from "./systemPackages.js";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

export const findChromium = () =>
  process.env.CHROMIUM ??
  NAMES.flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name))).find(
    existsSync,
  );

export const ensureChromium = () => {
  if (ensureDebianPackage("chromium", findChromium)) return;
  console.error(
    "The browser tests need Chromium. Install it, or set CHROMIUM to the path of Chrome or Chromium.",
  );
  process.exit(1);
};
