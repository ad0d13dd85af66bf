import { dayOf } from "@drinking-habit/core/days";
import { RESTORE_MAX } from "@drinking-habit/core/limits";
import { writeBackup } from "@drinking-habit/core/log/backup/backupFile";
import { startLogExport } from "@drinking-habit/core/log/backup/exportLog";
import { useQuery } from "@tanstack/react-query";
import { deviceNumberFormat } from "../device/numberFormat";
import { readSetting, saveSetting } from "../device/settings";
import { readSchema, readTables } from "../storage/backup";
import { withDatabase } from "../storage/database";
import { readProfile } from "../storage/profile";
import { readTargets } from "../storage/targets";
import { forEachEntryPage } from "../storage/wholeLog";
import { readDismissed } from "./prompts";
import { invalidate, queryClient } from "./queries";

const LAST_BACKUP = "lastBackup";

const isAboutThisDevice = (promptId) => /^(install|newVersion)/.test(promptId);

const BUILDERS = {
  csv: async (db, day, onProgress) => {
    const file = startLogExport({ targets: await readTargets(db), ...deviceNumberFormat() });
    const count = await forEachEntryPage(db, (entries, shareDone) => {
      file.add(entries);
      onProgress(shareDone);
    });
    return count > 0 && { text: file.text(), count };
  },
  backup: async (db, day, onProgress) => {
    const stored = await readProfile(db);
    if (!stored) return null;
    const profile = {
      ...stored,
      language: await readSetting("language"),
      closedPrompts: (await readDismissed()).filter((id) => !isAboutThisDevice(id)),
    };
    const schema = await readSchema(db);
    const tables = await readTables(db, schema, onProgress);
    return { text: writeBackup({ madeOn: day, profile, tables }, schema), count: tables.entries.length };
  },
};

// No UTF-16 unit takes more than three bytes, so only a very long text has to be measured.
const isTooLarge = ({ text, count }) =>
  count > RESTORE_MAX.rows ||
  (text.length * 3 > RESTORE_MAX.bytes && new TextEncoder().encode(text).length > RESTORE_MAX.bytes);

/**
 * The file of this `kind`, "backup" or "csv": { day, text, count } or { refusal }, which includes any file that could
 * not be restored. It reads only what is stored, so it also works after the screens crashed.
 */
export const buildFile = async (kind, onProgress) => {
  const day = dayOf(new Date());
  const file = await withDatabase((db) => BUILDERS[kind](db, day, onProgress));
  if (!file) return { refusal: "nothingToExport" };
  return isTooLarge(file) ? { refusal: "tooLargeToExport" } : { ...file, day };
};

/** Calls the listener whenever an entry changes. Returns the function that stops it. */
export const onLogChange = (listener) =>
  queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === "invalidate" && query.queryKey[0] === "entries") listener();
  });

/** The day of the last backup: null if there was none, and undefined until it is read. */
export const useLastBackup = () =>
  useQuery({ queryKey: [LAST_BACKUP], queryFn: () => readSetting(LAST_BACKUP) }).data;

export const noteBackup = async (day) => {
  await saveSetting(LAST_BACKUP, day);
  await invalidate(LAST_BACKUP);
};
