import { readdir, stat } from "node:fs/promises";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { versionOf } from "./reading/folder.js";

const POLL_MS = 1000;
const SETTLE_MS = 250;

// sponsors/<id>/<file> is as deep as content goes.
const LEVELS = 3;

/** A text that changes whenever a file under `target` is saved, added or removed. */
export const fingerprintOf = async (target, levels = LEVELS) => {
  try {
    const stats = await stat(target);
    if (!stats.isDirectory()) return versionOf(stats);
    const names = levels === 0 ? [] : (await readdir(target)).filter((name) => !name.startsWith("."));
    const describe = async (name) => `${name}(${await fingerprintOf(path.join(target, name), levels - 1)})`;
    return (await Promise.all(names.map(describe))).join();
  } catch (error) {
    return error.code;
  }
};

/**
 * Calls `onChange` once the folder differs from `fingerprint` and has come to rest, so that a file is not read
 * while it is being saved. It polls, since change events miss network shares, mounts and swapped links.
 * Returns a function that stops watching and resolves when `onChange` has finished.
 */
export const watchFolder = (folder, fingerprint, onChange) => {
  const stopper = new AbortController();
  const pause = (ms) => sleep(ms, true, { signal: stopper.signal, ref: false }).catch(() => false);

  const watch = async () => {
    let [handled, previous] = [fingerprint, fingerprint];
    while (await pause(previous === handled ? POLL_MS : SETTLE_MS)) {
      const current = await fingerprintOf(folder);
      if (current !== handled && current === previous) {
        handled = current;
        await onChange();
      }
      previous = current;
    }
  };

  const watching = watch();
  return () => {
    stopper.abort();
    return watching;
  };
};
