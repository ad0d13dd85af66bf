import { startLogExport } from "@drinking-habit/core/log/backup/exportLog";
import { dayOf } from "@drinking-habit/core/days";
import { deviceNumberFormat } from "../device/numberFormat";
import { withDatabase } from "../storage/database";
import { readTargets } from "../storage/targets";
import { forEachEntryPage } from "../storage/wholeLog";

/** The log as CSV: { day, text, count }. It reads the database alone, so it also works after the screens crashed. */
export const buildExport = (onProgress) =>
  withDatabase(async (db) => {
    const file = startLogExport({ targets: await readTargets(db), ...deviceNumberFormat() });
    const count = await forEachEntryPage(db, (entries, shareDone) => {
      file.add(entries);
      onProgress(shareDone);
    });
    return { day: dayOf(new Date()), text: file.text(), count };
  });
