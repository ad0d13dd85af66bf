/** 0 before any level has been kept. */
export const readKeptLevel = (db) => db.value("SELECT ifnull(max(level), 0) FROM unlockedLevels");

export const keepLevel = (db, level) =>
  db.run("INSERT OR IGNORE INTO unlockedLevels (level) VALUES (?)", [level]);
