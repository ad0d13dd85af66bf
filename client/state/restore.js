import { planRestore } from "@drinking-habit/core/log/backup/planRestore";
import { readLog, refusalForSize } from "@drinking-habit/core/log/backup/readLog";
import { dayOf } from "@drinking-habit/core/days";
import { readCustomDrinks, saveCustomDrinks } from "../storage/customDrinks";
import { withDatabase, withLargeTransaction } from "../storage/database";
import { readTargets, replaceTargets } from "../storage/targets";
import { forEachEntryPage, saveEntriesInPages } from "../storage/wholeLog";
import { useDrinks } from "./drinks";
import { invalidate } from "./queries";

// Of the progress bar: the rest is for comparing with the log, and for the commit.
const READING_SHARE = 0.7;
const WRITING_SHARE = 0.8;

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve));

const readFile = async (file, onProgress) => {
  try {
    return (
      refusalForSize(file.size) ?? (await readLog(await file.readBytes(), { now: Date.now(), onProgress }))
    );
  } finally {
    file.release();
  }
};

const planFor = async (db, log, drinks, onProgress) => {
  const entries = [];
  await forEachEntryPage(db, (page, shareDone) => {
    entries.push(...page);
    onProgress(shareDone);
  });
  const targets = await readTargets(db);
  const customDrinkIds = (await readCustomDrinks(db)).map(({ id }) => id);
  return planRestore(log, { entries, targets, customDrinkIds, drinks, today: dayOf(new Date()) });
};

/**
 * `check(file, onProgress)` takes a file from pickFile and resolves with { problems } or { log, preview }.
 * `restore(log, onProgress)` adds all of it or nothing, and resolves with the number of new entries.
 */
export const useRestore = () => {
  const { catalogue, customDrinks } = useDrinks();
  const drinks = [...catalogue, ...customDrinks];

  return {
    check: async (file, onProgress) => {
      const log = await readFile(file, (share) => {
        onProgress(share * READING_SHARE);
        return letScreenDraw();
      });
      if (log.problems) return log;
      const onCompared = (share) => onProgress(READING_SHARE + share * (1 - READING_SHARE));
      const { preview } = await withDatabase((db) => planFor(db, log, drinks, onCompared));
      return { log, preview };
    },
    restore: async (log, onProgress) => {
      const added = await withLargeTransaction(async (db) => {
        // Planned afresh, as the day or the log may have changed since the preview.
        const plan = await planFor(db, log, drinks, () => {});
        await saveCustomDrinks(
          db,
          plan.customDrinks.map((drink) => ({ ...drink, archived: false })),
        );
        await saveEntriesInPages(db, plan.entries, (share) => onProgress(share * WRITING_SHARE));
        await replaceTargets(db, plan.targets);
        return plan.entries.length;
      });
      await invalidate("entries", "profile", "customDrinks");
      return added;
    },
  };
};
