export const readThreadId = async (db) => (await db.all("SELECT id FROM chatThread"))[0]?.id ?? null;

/** Needs a transaction. */
export const replaceThreadId = async (db, id) => {
  await db.run("DELETE FROM chatThread");
  await db.run("INSERT INTO chatThread (id) VALUES (?)", [id]);
};
