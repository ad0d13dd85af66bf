/** The cached content as { section: JSON text or null }. Sections are parsed one by one, when a screen needs them. */
export const readContentCache = async (db, sections) => {
  const read = async (section) => [
    section,
    await db.value("SELECT json FROM content WHERE section = ?", [section]),
  ];
  return Object.fromEntries(await Promise.all(sections.map(read)));
};

export const saveContentSection = (db, section, json) =>
  db.run("INSERT OR REPLACE INTO content (section, json) VALUES (?, ?)", [section, json]);

/** Needs a transaction. */
export const replaceContentCache = async (db, cache) => {
  await db.run("DELETE FROM content");
  for (const [section, json] of Object.entries(cache)) await saveContentSection(db, section, json);
};
