import { useSyncExternalStore } from "react";
import { withDatabase, withTransaction } from "../storage/database";

const NOT_READ = { stored: null, hasFailed: false };

/**
 * Stored data that the start must not wait for. `read(db)` runs when the first screen asks, and its result is
 * forgotten when the last one leaves, so none of it outlives "delete all data".
 */
export const createStoredTopic = (read) => {
  const listeners = new Set();
  let state = NOT_READ;

  const publish = (next) => {
    state = listeners.size > 0 ? next : NOT_READ;
    for (const listener of listeners) listener();
  };
  const show = (stored) => publish({ stored, hasFailed: false });
  const reload = () => withDatabase(read).then(show, () => publish({ stored: null, hasFailed: true }));

  const subscribe = (listener) => {
    listeners.add(listener);
    if (listeners.size === 1) reload();
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) state = NOT_READ;
    };
  };

  return {
    /** { stored (null until it is read), hasFailed } */
    useStored: () => useSyncExternalStore(subscribe, () => state),
    reload,
    /** Runs `write(db)` in a transaction, and shows the result once it is committed. */
    change: (write) =>
      withTransaction(async (db) => {
        await write(db);
        return read(db);
      }).then(show),
  };
};
