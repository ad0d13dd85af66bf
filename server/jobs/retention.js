import { setImmediate as yieldToRequests } from "node:timers/promises";
import cron from "node-cron";
import { logFailure } from "../logging.js";

// Short transactions let chat messages in between.
const BATCH_SIZE = 100;

const updateStartTimes = async ({ models, content }) => {
  const scheduled = new Map(content.workshops().map(({ id, startsAt }) => [id, new Date(startsAt)]));
  for (const { id, startsAt } of await models.seats.counts()) {
    const moved = scheduled.get(id);
    if (moved && moved.getTime() !== startsAt.getTime()) await models.seats.reschedule(id, moved);
  }
};

/** Erases the threads, seats and sessions whose time is up. */
const purge = async (services, isStopped) => {
  const { database, models, now } = services;
  // A postponed workshop must keep its seats.
  await updateStartTimes(services);
  for (const model of [models.threads, models.seats, models.sessions]) {
    const eraseBatch = () => database.exclusively((trx) => model.eraseExpired(trx, BATCH_SIZE, now()));
    while (!isStopped() && (await eraseBatch()) === BATCH_SIZE) await yieldToRequests();
  }
  await database.wipeDeleted();
};

/** Purges now and every hour. Resolves after the first purge, to a function that stops the job. */
export const startRetention = async (services) => {
  let isStopped = false;
  let running;
  const run = () =>
    (running = purge(services, () => isStopped).catch((error) =>
      logFailure(services.logger, "purge failed", error),
    ));

  await run();
  const task = cron.schedule("17 * * * *", run, { noOverlap: true });
  return async () => {
    isStopped = true;
    await task.destroy();
    await running;
  };
};
