/** 0 before any level has been kept. */
export const readKeptLevel = async (db) =>
  (await db.all("SELECT max(level) AS level FROM unlockedLevels"))[0].level ?? 0;

export const keepLevel = (db, level) =>
  db.run("INSERT OR IGNORE INTO unlockedLevels (level) VALUES (?)", [level]);
