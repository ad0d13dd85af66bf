import { withTransaction } from "../storage/database";
import { readProfile } from "../storage/profile";

/**
 * Like withTransaction, but it rejects once the profile is gone. An answer from the server can arrive after
 * "delete all data", and must not leave a row behind.
 */
export const withDataOf = (profileId, task) =>
  withTransaction(async (db) => {
    if ((await readProfile(db))?.id !== profileId) throw new Error("The profile has been deleted.");
    return task(db);
  });
