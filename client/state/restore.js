import { dayOf } from "@drinking-habit/core/days";
import { refusalForSize } from "@drinking-habit/core/log/backup/readLog";
import { mergeFile, readRestoreFile, summaryOf } from "@drinking-habit/core/log/backup/restoreFile";
import { afterNextFrame } from "../device/frames";
import { readSchema, readTables, saveMerged } from "../storage/backup";
import { withDatabase, withLargeTransaction } from "../storage/database";
import { saveProfile } from "../storage/profile";
import { noteBackup } from "./backup";
import { useDrinks } from "./drinks";
import { newProfile } from "./profile";
import { dismissPrompt } from "./prompts";
import { invalidateStored } from "./queries";

/** Reports one step's progress as this part of the whole bar. */
const part = (onProgress, from, to) => (share) => onProgress(from + share * (to - from));

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve));

const readPicked = async (picked, onProgress) => {
  try {
    return (
      refusalForSize(picked.size) ??
      (await readRestoreFile(await picked.readBytes(), {
        schema: await withDatabase(readSchema),
        now: Date.now(),
        onProgress: (share) => {
          onProgress(share);
          return letScreenDraw();
        },
      }))
    );
  } finally {
    picked.release();
  }
};

/**
 * For a backup and a CSV file alike. Each function takes an `onProgress(share)` last.
 * - `check(picked)` takes a result of pickFile, and resolves with { problems } or { file, summary }.
 * - `restore(file)` adds all that the phone lacks, or nothing.
 * - `joinWith(file, choices)` does so before joining, together with a new profile.
 */
export const useRestore = () => {
  const known = useDrinks();

  const merge = async (db, file, onProgress) => {
    const schema = await readSchema(db);
    const phone = await readTables(db, schema, onProgress);
    const today = dayOf(new Date());
    const drinks = [...known.catalogue, ...known.customDrinks];
    return { schema, today, merged: mergeFile(file, phone, { schema, today, drinks }) };
  };

  // Merged afresh, as the day or the log may have changed since the summary.
  const write = async (db, file, onProgress) => {
    const { schema, merged } = await merge(db, file, part(onProgress, 0, 0.2));
    await saveMerged(db, schema, merged, part(onProgress, 0.2, 0.9));
  };

  return {
    check: async (picked, onProgress) => {
      const file = await readPicked(picked, part(onProgress, 0, 0.7));
      if (file.problems) return file;
      const { merged, today } = await withDatabase((db) => merge(db, file, part(onProgress, 0.7, 1)));
      return { file, summary: summaryOf(file, merged, today) };
    },
    restore: async (file, onProgress) => {
      await withLargeTransaction((db) => write(db, file, onProgress));
      // The screens that show the log are covered, so the result is drawn before they are.
      afterNextFrame(invalidateStored);
    },
    joinWith: async (file, choices, onProgress) => {
      const profile = await newProfile({ ...file.profile, ...choices });
      await withLargeTransaction(async (db) => {
        await saveProfile(db, profile);
        await write(db, file, onProgress);
      });
      // The data is safe by now. Without these two, Home merely repeats a prompt.
      if (!file.isLog)
        await Promise.allSettled([noteBackup(file.madeOn), dismissPrompt(file.profile.closedPrompts)]);
      await invalidateStored();
    },
  };
};
