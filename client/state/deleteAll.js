import { retireSession } from "../api/erasure";
import { withRequestsStopped } from "../api/http";
import { clearFiles } from "../device/files";
import { cancelDailyNotifications } from "../device/notifications";
import { clearSettings, readSetting, saveSetting } from "../device/settings";
import { wipeDatabase } from "../storage/database";

const UNFINISHED = "deletionUnfinished";

export const isDeletionUnfinished = async () => (await readSetting(UNFINISHED)) !== null;

/**
 * Deletes all that the device holds of the user. Run it through restart(), while the app is unmounted. Every step
 * can be repeated, and the mark goes last, with the settings, so that a run cut short is finished at the next start.
 */
export const deleteAll = () =>
  withRequestsStopped(async () => {
    // A full disk must not prevent deleting.
    await saveSetting(UNFINISHED, "yes").catch(() => {});
    await clearFiles();
    await cancelDailyNotifications();
    await wipeDatabase();
    await retireSession();
    await clearSettings();
  });
