// See public/start.js.
export const storageStarted = async () => window.sqliteStarted;

// Only the message of an error leaves SQLite's worker; storage/webFileSystem.js puts the cause there.
export const storageFaultOf = (error) =>
  window.isSecureContext ? (/otherTab|privateWindow/.exec(error.message)?.[0] ?? "storage") : "insecure";

/** expo-sqlite's worker stays unusable after a failed start, so only a reload helps. */
export const retryOpening = () => window.location.reload();
