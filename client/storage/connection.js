import { createQueue } from "@drinking-habit/core/queue";

/** Plain queries on an expo-sqlite database. Statements stay prepared: on the web each step is a trip to a worker. */
export const connect = (database) => {
  const statements = new Map();
  // A statement has one cursor, so a second run must wait until the first has been read.
  const inTurn = createQueue();

  const execute = async (sql, params, read) => {
    if (!statements.has(sql)) statements.set(sql, await database.prepareAsync(sql));
    const statement = statements.get(sql);
    try {
      return await read(await statement.executeAsync(params));
    } catch (error) {
      // A statement that failed repeats its error when it is reset or finalised.
      statements.delete(sql);
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  };

  const connection = {
    exec: (sql) => inTurn(() => database.execAsync(sql)),
    run: (sql, params = []) => inTurn(() => execute(sql, params, ({ changes }) => changes)),
    all: (sql, params = []) => inTurn(() => execute(sql, params, (result) => result.getAllAsync())),
    inTransaction: async (task) => {
      await connection.exec("BEGIN");
      try {
        const result = await task(connection);
        await connection.exec("COMMIT");
        return result;
      } catch (error) {
        // After a full disk SQLite has rolled back by itself, and the first error is the one that matters.
        await connection.exec("ROLLBACK").catch(() => {});
        throw error;
      }
    },
  };
  return connection;
};
