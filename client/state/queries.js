import { focusManager, notifyManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { createContext, useContext, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { backoffMs } from "../api/backoff";
import { onConnectionChange } from "../device/connection";
import { withReading, withTransaction } from "../storage/database";

onlineManager.setEventListener(onConnectionChange);
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener("change", (state) => setFocused(state === "active"));
  return () => subscription.remove();
});
// The default timer would show each result a frame late.
notifyManager.setScheduler(queueMicrotask);

/** A request can still fail when this is true. */
export const useIsOnline = () =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

/** Nothing goes stale by itself or waits for a network, since most data is the phone's own. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", staleTime: Infinity, retry: false, retryDelay: backoffMs },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

/** The options for reading from SQLite. `data` is undefined for a moment; a failure shows the fault page. */
export const storedQuery = (queryKey, read) => ({
  queryKey,
  queryFn: () => withReading(read),
  gcTime: Infinity,
  throwOnError: true,
  meta: { isStored: true },
});

/**
 * The options for work that has to reach the server. `sync(signal)` runs at once and again when its key changes or
 * is invalidated. A failure is retried with backoff, while there is a network.
 */
export const syncQuery = (queryKey, sync) => ({
  queryKey,
  queryFn: async ({ signal }) => (await sync(signal)) ?? null,
  networkMode: "offlineFirst",
  retry: true,
  gcTime: 0,
});

/** Reads the queries whose keys start with these names again. */
export const invalidate = (...names) =>
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => names.includes(queryKey[0]) });

export const SharedQueries = createContext(null);

/** The data of the four queries that nearly every component reads. An observer in each would cost a third of a tap. */
export const useSharedQueries = () => useContext(SharedQueries);

/** Reads everything in SQLite again. */
export const invalidateStored = () =>
  queryClient.invalidateQueries({ predicate: ({ meta }) => Boolean(meta?.isStored) });

/** Runs `write(db)` in a transaction. Resolves once it is committed and the queries of these names show it. */
export const commit = async (names, write) => {
  const result = await withTransaction(write);
  await invalidate(...names);
  return result;
};
