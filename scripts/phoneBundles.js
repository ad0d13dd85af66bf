import { mkdtempSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { filesIn } from "./files.js";
import { runExpo } from "./run.js";

/** Exports the iOS and Android bundles with these extra flags, and gives [{ platform, bytes }]. */
export const exportPhoneBundles = (flags = []) => {
  const output = mkdtempSync(join(tmpdir(), "drinking-habit-bundles-"));
  // Hermes's compiler is not built for Linux on Arm.
  const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
  runExpo([
    "export",
    "--platform",
    "ios",
    "--platform",
    "android",
    "--output-dir",
    output,
    ...bytecode,
    ...flags,
  ]);
  const sizes = ["ios", "android"].map((platform) => {
    const bundle = filesIn(join(output, "_expo/static/js", platform)).find((file) => !file.endsWith(".map"));
    return { platform, bytes: statSync(bundle).size };
  });
  rmSync(output, { recursive: true });
  return sizes;
};
