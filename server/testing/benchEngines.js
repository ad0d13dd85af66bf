import { ensurePostgres, startPostgres } from "./postgres.js";
import { tempDir } from "./tempDir.js";

/** Runs measure({ engine, newEnv }) on SQLite, then on a durable PostgreSQL. Resolves to both results. */
export const measureOnBothEngines = async (measure) => {
  const results = [await measure({ engine: "SQLite", newEnv: async () => ({ DATA_DIR: tempDir() }) })];
  if (!ensurePostgres()) return results;

  const postgres = await startPostgres({ isDurable: true });
  try {
    const newEnv = async () => ({ DATA_DIR: tempDir(), DATABASE_URL: await postgres.createDatabase() });
    return [...results, await measure({ engine: "PostgreSQL", newEnv })];
  } finally {
    await postgres.stop();
  }
};
