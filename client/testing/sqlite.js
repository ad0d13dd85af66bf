import Database from "better-sqlite3";

// better-sqlite3's errors come from outside Jest's realm, where `instanceof Error` fails.
const attempt = async (work) => {
  try {
    return work();
  } catch (error) {
    throw new Error(error.message);
  }
};

const bindable = (value) => (typeof value === "boolean" ? Number(value) : value);

/** The part of expo-sqlite's database that the app uses, on real SQLite. `raw` is for a test's own queries. */
export const openTestDatabase = (file = ":memory:") => {
  const raw = new Database(file);
  return {
    raw,
    execAsync: (sql) => attempt(() => void raw.exec(sql)),
    prepareAsync: (sql) =>
      attempt(() => {
        const statement = raw.prepare(sql);
        let rows;
        return {
          finalizeAsync: async () => {},
          executeAsync: (params) =>
            attempt(() => {
              if (!statement.reader) return statement.run(params.map(bindable));
              // As in SQLite, a second run moves the one cursor.
              rows = statement.all(params.map(bindable)).map((row) => ({ ...row }));
              return {
                getAllAsync: async () => rows,
                getFirstAsync: async () => rows[0],
                resetAsync: async () => {},
              };
            }),
        };
      }),
  };
};

/** The database that the app opens in this test file. */
export const appDatabase = openTestDatabase();
