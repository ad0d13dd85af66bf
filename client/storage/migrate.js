/** Applies each missing migration in a transaction of its own, so a failure leaves the data as it was. */
export const migrate = async (db, migrations) => {
  const { user_version: version } = await db.one("PRAGMA user_version");
  if (version > migrations.length) throw new Error("The database was written by a newer version of the app.");
  for (let next = version + 1; next <= migrations.length; next++) {
    await db.inTransaction(() => db.exec(`${migrations[next - 1]}; PRAGMA user_version = ${next}`));
  }
};
