import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";

/** Runs `make` unless `stampFile` says that it has run for these same inputs (strings or buffers). */
export const unlessUpToDate = async (stampFile, inputs, make) => {
  const fingerprint = inputs.reduce((hash, input) => hash.update(input), createHash("sha256")).digest("hex");
  if (existsSync(stampFile) && readFileSync(stampFile, "utf8") === fingerprint) return;
  await make();
  writeFileSync(stampFile, fingerprint);
};
