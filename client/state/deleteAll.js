import { useQuery } from "@tanstack/react-query";
import { eraseRetiredSessions, retireSession } from "../api/erasure";
import { withRequestsStopped } from "../api/http";
import { clearFiles } from "../device/files";
import { cancelNotifications } from "../device/notifications";
import { clearSettings, readSetting, saveSetting } from "../device/settings";
import { wipeDatabase } from "../storage/database";
import { useProfile } from "./profile";
import { syncQuery } from "./queries";
import { useRestart } from "./startup";

const UNFINISHED = "deletionUnfinished";

/**
 * Deletes all that the device holds of the user. Run it through restart(), while the app is unmounted. Every step
 * can be repeated, and the mark goes last, with the settings, so that a run cut short is finished at the next start.
 */
export const deleteAll = () =>
  withRequestsStopped(async () => {
    // A full disk must not prevent deleting.
    await saveSetting(UNFINISHED, "yes").catch(() => {});
    await clearFiles();
    await cancelNotifications();
    await wipeDatabase();
    await retireSession();
    await clearSettings();
  });

/** What is left of an earlier user: a deletion that was cut short, notifications, and sessions on the server. */
export const useDeletionFollowUp = () => {
  const restart = useRestart();
  const profileId = useProfile()?.id ?? null;
  useQuery(
    syncQuery(["deletionFollowUp", profileId], async (signal) => {
      if ((await readSetting(UNFINISHED)) !== null) return restart(deleteAll);
      // Whoever installs the app again may never join.
      if (profileId === null && !signal.aborted) await retireSession();
      // A transfer from an old Android phone brings its scheduled notifications along, but not its consent.
      await Promise.all([profileId === null && cancelNotifications(), eraseRetiredSessions()]);
    }),
  );
};
