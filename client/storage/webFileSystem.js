import { AccessHandlePoolVFS } from "sqlite-file-system";

// Runs in SQLite's web worker, where metro.config.js puts it in place of expo-sqlite's own file system.
// That one lets a full disk throw straight through SQLite, which then stays inside its transaction: later writes
// report success and are never committed. As an error code, the failure is rolled back properly.
const SQLITE_IOERR = 10;

for (const method of ["jRead", "jWrite", "jTruncate", "jSync", "jFileSize", "jClose", "jDelete"]) {
  const original = AccessHandlePoolVFS.prototype[method];
  AccessHandlePoolVFS.prototype[method] = function (...args) {
    try {
      return original.apply(this, args);
    } catch {
      return SQLITE_IOERR;
    }
  };
}

export { AccessHandlePoolVFS };
