import { createQueue } from "@drinking-habit/core/queue";

/** Plain queries on an expo-sqlite database. Statements stay prepared: on the web each step is a trip to a worker. */
export const connect = (database) => {
  const statements = new Map();
  const queues = new Map();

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

  // A statement has one cursor, so its next run must wait until this one has been read.
  const inTurn = (sql, params, read) => {
    if (!queues.has(sql)) queues.set(sql, createQueue());
    return queues.get(sql)(() => execute(sql, params, read));
  };

  let batch = null;

  /** A query's single value. Those asked for in the same tick share one statement, and so its trips. */
  const value = async (sql, params = []) => {
    batch ??= {
      queries: [],
      rows: Promise.resolve().then(() => {
        const { queries } = batch;
        batch = null;
        const columns = queries.map((query, place) => `(${query.sql}) AS value${place}`);
        return connection.all(
          `SELECT ${columns.join(", ")}`,
          queries.flatMap((query) => query.params),
        );
      }),
    };
    const place = batch.queries.push({ sql, params }) - 1;
    return (await batch.rows)[0][`value${place}`];
  };

  const connection = {
    value,
    exec: (sql) => database.execAsync(sql),
    run: (sql, params = []) => inTurn(sql, params, ({ changes }) => changes),
    all: (sql, params = []) => inTurn(sql, params, (result) => result.getAllAsync()),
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
