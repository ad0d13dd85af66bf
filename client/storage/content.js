/** The cached content as { section: JSON text }. Sections are parsed one by one, when a screen needs them. */
export const readContentCache = async (db) => {
  const rows = await db.all("SELECT section, json FROM content");
  return Object.fromEntries(rows.map(({ section, json }) => [section, json]));
};

export const saveContentSection = (db, section, json) =>
  db.run("INSERT OR REPLACE INTO content (section, json) VALUES (?, ?)", [section, json]);

/** Needs a transaction. */
export const replaceContentCache = async (db, cache) => {
  await db.run("DELETE FROM content");
  for (const [section, json] of Object.entries(cache)) await saveContentSection(db, section, json);
};
