import { AccessHandlePoolVFS as FilePool } from "sqlite-file-system";

// Runs in SQLite's web worker, where metro.config.js puts it in place of expo-sqlite's own file system.

const SQLITE_IOERR = 10;
const POOL_SIZE = 6;
const RELEASE_WAIT_MS = 50;
const RELEASE_ATTEMPTS = 50;

// The pool lets a full disk throw straight through SQLite, which then stays inside its transaction: later writes
// report success and are never committed. As an error code, the failure is rolled back properly.
for (const method of ["jRead", "jWrite", "jTruncate", "jSync", "jFileSize", "jClose", "jDelete"]) {
  const original = FilePool.prototype[method];
  FilePool.prototype[method] = function (...args) {
    try {
      return original.apply(this, args);
    } catch {
      return SQLITE_IOERR;
    }
  };
}

// Safari uses the second name.
const isHeldElsewhere = ({ name }) => name === "NoModificationAllowedError" || name === "InvalidStateError";

/** One page at a time may hold the files, and one that has just been left takes a moment to let go. */
const takePool = async (name, sqlite) => {
  const attempts = [];
  while (attempts.length < RELEASE_ATTEMPTS) {
    const pool = new FilePool(name, sqlite);
    attempts.push(pool);
    try {
      await pool.isReady();
      return pool;
    } catch (error) {
      if (!isHeldElsewhere(error)) throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, RELEASE_WAIT_MS));
    // A failed attempt may have got some of the files, and may get more later.
    await Promise.all(attempts.map((attempt) => attempt.close()));
  }
  throw new Error("otherTab");
};

const create = async (name, sqlite) => {
  await navigator.storage.getDirectory().catch((error) => {
    throw error.name === "QuotaExceededError" ? error : new Error("privateWindow");
  });
  const pool = await takePool(name, sqlite);
  // The pool fills itself only when it is empty, so a first start that was cut short would leave it too small for good.
  await pool.addCapacity(POOL_SIZE - pool.getCapacity());
  return pool;
};

export const AccessHandlePoolVFS = { create };
