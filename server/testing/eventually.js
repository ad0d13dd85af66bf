import { setTimeout as sleep } from "node:timers/promises";

/** How long a test waits for anything. Only a failing test waits that long. */
export const PATIENCE_MS = 30_000;

/** Repeats check until it stops throwing, and returns its result. */
export const eventually = async (check) => {
  const deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(20);
    }
  }
};
