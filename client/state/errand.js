import { createQueue } from "@drinking-habit/core/queue";
import { backoffMs } from "../api/backoff";

/** A task that has to get done: `run()` starts it after any earlier run, and a failure is retried with backoff. */
export const createErrand = (task) => {
  const inTurn = createQueue();
  let isStopped = false;
  let failures = 0;
  let timer;

  const run = () => {
    const result = inTurn(() => {
      clearTimeout(timer);
      if (isStopped) throw new Error("The errand was stopped.");
      return task();
    });
    result.then(
      () => (failures = 0),
      () => {
        if (!isStopped) timer = setTimeout(run, backoffMs(failures++));
      },
    );
    return result;
  };

  const stop = () => {
    isStopped = true;
    clearTimeout(timer);
  };

  return { run, stop };
};
